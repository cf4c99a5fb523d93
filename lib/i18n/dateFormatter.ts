import type { GetText } from './catalogue';
import { MONTHS_PER_YEAR, parseIsoDate } from '../loan/calendar';
import type { IsoDate } from '../loan/types';

/** Lenders quote shorter terms in months, and longer ones in years. */
const YEAR_FORMAT_THRESHOLD_MONTHS = 120;

export type DateFormatter = Readonly<{
  /** "Jan 8, 2027" */
  formatDate: (date: IsoDate) => string;
  /** "Jan 2027" */
  formatMonth: (date: IsoDate) => string;
  /** "January 2027" */
  formatLongMonth: (date: IsoDate) => string;
  /** "6 years 7 months" */
  formatDuration: (monthCount: number) => string;
  /** "48 months", "30 years" */
  formatTerm: (termMonths: number) => string;
}>;

export function createDateFormatter(getText: GetText): DateFormatter {
  const shortMonthNames = getText('formats.shortMonths').split(' ');
  const longMonthNames = getText('formats.longMonths').split(' ');

  function formatMonthAndYear(date: IsoDate, monthNames: string[]): string {
    const { year, month } = parseIsoDate(date);
    return `${monthNames[month - 1]}\u00a0${year}`;
  }

  function formatDuration(monthCount: number): string {
    const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
    const remainingMonths = monthCount % MONTHS_PER_YEAR;
    const years = getText('formats.yearCount', { count: yearCount });
    const months = getText('formats.monthCount', { count: remainingMonths });
    if (yearCount === 0) return months;
    return remainingMonths === 0 ? years : `${years} ${months}`;
  }

  return {
    formatDate(date) {
      const { year, month, day } = parseIsoDate(date);
      return getText('formats.date', { year, month: shortMonthNames[month - 1], day });
    },
    formatMonth: (date) => formatMonthAndYear(date, shortMonthNames),
    formatLongMonth: (date) => formatMonthAndYear(date, longMonthNames),
    formatDuration,
    formatTerm: (termMonths) =>
      termMonths < YEAR_FORMAT_THRESHOLD_MONTHS
        ? getText('formats.monthCount', { count: termMonths })
        : formatDuration(termMonths),
  };
}
