import type { LineStyle } from '../charts/SeriesLines';

/** One style for each compared offer. They differ in dashes as well as in colour. */
export const COMPARISON_LINE_STYLES: readonly LineStyle[] = [
  { color: 'seriesBlue' },
  { color: 'seriesPink', dashPattern: '7 6' },
  { color: 'textPrimary', dashPattern: '1 5' },
];
