import type { IsoDate } from './types';

export const MONTHS_PER_YEAR = 12;

const FEBRUARY = 2;
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** '00' to '31', indexed by value. */
const PADDED_NUMBERS = Array.from({ length: 32 }, (_, value) => String(value).padStart(2, '0'));

/** `month` is 1 for January. */
export function parseIsoDate(date: IsoDate): { year: number; month: number; day: number } {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Returns the "-MM-DD" that follows the year in an ISO date. */
function formatMonthDay(month: number, day: number): string {
  return `-${PADDED_NUMBERS[month]}-${PADDED_NUMBERS[day]}`;
}

export function formatIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}${formatMonthDay(month, day)}`;
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns the dates 1 to `monthCount` months after `startDate`, clamped to each month's end. */
export function listDueDates(startDate: IsoDate, monthCount: number): IsoDate[] {
  const start = parseIsoDate(startDate);
  // Every year has the same twelve due days, except for February in a leap year.
  const monthDays = DAYS_PER_MONTH.map((dayCount, index) =>
    formatMonthDay(index + 1, Math.min(start.day, dayCount)),
  );
  const leapFebruaryDay = formatMonthDay(FEBRUARY, Math.min(start.day, 29));

  const dueDates = new Array<IsoDate>(monthCount);
  let { year, month } = start;
  for (let index = 0; index < monthCount; index++) {
    month += 1;
    if (month > MONTHS_PER_YEAR) {
      month = 1;
      year += 1;
    }
    const monthDay =
      month === FEBRUARY && isLeapYear(year) ? leapFebruaryDay : monthDays[month - 1];
    dueDates[index] = `${year}${monthDay}`;
  }
  return dueDates;
}
