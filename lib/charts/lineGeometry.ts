import { area, line } from 'd3-shape';

import { clampValue } from '../loan/arithmetic';

/** Leaves room for the marker at the edges of the plot. */
const PLOT_INSET = 7;

export type LineScale = Readonly<{
  maxIndex: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
  /** The inverse of `getX`, limited to the plotted range. */
  getIndex: (x: number) => number;
}>;

type Series = Readonly<{ values: readonly number[] }>;

/** Fits every series into the plot. The y axis starts at 0. */
export function createLineScale(
  series: readonly Series[],
  width: number,
  height: number,
): LineScale {
  const maxIndex = Math.max(...series.map(({ values }) => values.length - 1));
  const maxValue = Math.max(...series.map(({ values }) => Math.max(...values)));
  const stepWidth = (width - 2 * PLOT_INSET) / maxIndex;
  const unitHeight = maxValue > 0 ? (height - 2 * PLOT_INSET) / maxValue : 0;
  return {
    maxIndex,
    getX: (index) => PLOT_INSET + index * stepWidth,
    getY: (value) => height - PLOT_INSET - value * unitHeight,
    getIndex: (x) => clampValue(Math.round((x - PLOT_INSET) / stepWidth), 0, maxIndex),
  };
}

export function buildLinePath(values: readonly number[], { getX, getY }: LineScale): string {
  return line<number>((_, index) => getX(index), getY)(values) ?? '';
}

export function buildAreaPath(values: readonly number[], { getX, getY }: LineScale): string {
  return area<number>((_, index) => getX(index), getY(0), getY)(values) ?? '';
}
