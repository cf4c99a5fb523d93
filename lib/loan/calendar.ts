import type { IsoDate } from './types';

export const MONTHS_PER_YEAR = 12;

const FEBRUARY = 2;
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** '00' to '31', indexed by value: a schedule formats two such numbers in every row. */
const PADDED_NUMBERS = Array.from({ length: 32 }, (_, value) => String(value).padStart(2, '0'));

/** `month` is 1 for January. */
export function parseIsoDate(date: IsoDate): { year: number; month: number; day: number } {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function formatIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${PADDED_NUMBERS[month]}-${PADDED_NUMBERS[day]}`;
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns the dates 1 to `monthCount` months after `startDate`, clamped to each month's end. */
export function listDueDates(startDate: IsoDate, monthCount: number): IsoDate[] {
  const start = parseIsoDate(startDate);
  const dueDates: IsoDate[] = [];
  let { year, month } = start;
  while (dueDates.length < monthCount) {
    month += 1;
    if (month > MONTHS_PER_YEAR) {
      month = 1;
      year += 1;
    }
    const lastDay = month === FEBRUARY && isLeapYear(year) ? 29 : DAYS_PER_MONTH[month - 1];
    dueDates.push(formatIsoDate(year, month, Math.min(start.day, lastDay)));
  }
  return dueDates;
}
