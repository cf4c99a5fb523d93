import { formatIsoDate, parseIsoDate } from '../loan/calendar';
import type { IsoDate } from '../loan/types';

const MS_PER_DAY = 86_400_000;
const NOON_HOUR = 12;

/** The range that the date pickers offer. */
export const MIN_PICKER_DATE: IsoDate = '1980-01-01';
export const MAX_PICKER_DATE: IsoDate = '2099-12-31';

/** Returns the calendar date of `date` in the device's time zone, unlike `toISOString`. */
export function getLocalIsoDate(date: Date): IsoDate {
  return formatIsoDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns local noon, which no daylight saving transition moves to another day. */
export function createLocalDate(isoDate: IsoDate): Date {
  const { year, month, day } = parseIsoDate(isoDate);
  return new Date(year, month - 1, day, NOON_HOUR);
}

export function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_DAY;
}
