import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { MONEY_COLUMNS, sumColumn, type LoanYear } from '../loan/planBreakdown';
import type { RateChange } from '../loan/types';

const ROW_MARKERS = ['rateChange', 'extra'] as const;
export type RowMarker = (typeof ROW_MARKERS)[number];

/** `cells` follow MONEY_COLUMNS. */
export type ScheduleLine = Readonly<{
  period: number;
  date: string;
  markers: readonly RowMarker[];
  cells: readonly string[];
}>;

export type YearTable = Readonly<{
  lines: readonly ScheduleLine[];
  totalLabel: string;
  /** Empty strings in the balance columns. */
  totalCells: readonly string[];
}>;

/** Formats one loan year of the table, for Result and the PDF. */
export function describeLoanYear(
  { yearNumber, rows }: LoanYear,
  rateChanges: readonly RateChange[],
  { getText, formatDate, formatTableAmount }: MarketLocalizer,
): YearTable {
  const rateChangeMonths = new Set(rateChanges.map((change) => change.fromMonth));
  const lines = rows.map((row) => {
    const hasMarker = { rateChange: rateChangeMonths.has(row.period), extra: row.extra > 0 };
    return {
      period: row.period,
      date: formatDate(row.date),
      markers: ROW_MARKERS.filter((marker) => hasMarker[marker]),
      cells: MONEY_COLUMNS.map((column) => formatTableAmount(row[column])),
    };
  });
  const totals = MONEY_COLUMNS.map((column) => sumColumn(rows, column));
  return {
    lines,
    totalLabel: getText('table.yearTotal', { year: yearNumber }),
    totalCells: totals.map((total) => (total === null ? '' : formatTableAmount(total))),
  };
}

/** Returns the markers that a legend for `lines` must explain. */
export function listUsedMarkers(lines: readonly ScheduleLine[]): RowMarker[] {
  return ROW_MARKERS.filter((marker) => lines.some((line) => line.markers.includes(marker)));
}
