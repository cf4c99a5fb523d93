import { clampValue, sumBy } from '../loan/arithmetic';

const MAX_BAR_GAP = 8;
const MAX_BAR_WIDTH = 96;
const MAX_CORNER_RADIUS = 4;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1.5;

type PlotSize = Readonly<{ width: number; height: number }>;
type Rectangle = PlotSize & Readonly<{ x: number; y: number }>;

function buildRoundedRectanglePath({ x, y, width, height }: Rectangle): string {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 4, height / 2);
  const [left, top, r, innerWidth, innerHeight] = [
    x + radius,
    y,
    radius,
    width - 2 * radius,
    height - 2 * radius,
  ].map((length) => length.toFixed(2));
  const corner = `a${r},${r} 0 0 1`;
  return (
    `M${left},${top}h${innerWidth}${corner} ${r},${r}v${innerHeight}${corner} -${r},${r}` +
    `h-${innerWidth}${corner} -${r},-${r}v-${innerHeight}${corner} ${r},-${r}z`
  );
}

/**
 * Returns the path of each segment, indexed like `stacks`: by bar, then by layer from the bottom.
 * A value of 0 has an empty path.
 */
export function buildBarPaths(stacks: readonly (readonly number[])[], plot: PlotSize): string[][] {
  const slotWidth = plot.width / stacks.length;
  const width = Math.min(slotWidth - Math.min(MAX_BAR_GAP, slotWidth / 4), MAX_BAR_WIDTH);
  const maxTotal = Math.max(...stacks.map((stack) => sumBy(stack, (value) => value)));
  const scalableHeight = plot.height - stacks[0].length * (SEGMENT_GAP + MIN_SEGMENT_HEIGHT);

  return stacks.map((stack, barIndex) => {
    const x = barIndex * slotWidth + (slotWidth - width) / 2;
    let bottom = plot.height;
    return stack.map((value) => {
      if (value === 0) return '';
      const height = Math.max((value / maxTotal) * scalableHeight, MIN_SEGMENT_HEIGHT);
      const y = bottom - height;
      bottom = y - SEGMENT_GAP;
      return buildRoundedRectanglePath({ x, y, width, height });
    });
  });
}

export function findBarIndex(x: number, plotWidth: number, barCount: number): number {
  return clampValue(Math.floor((x / plotWidth) * barCount), 0, barCount - 1);
}
