import { clampValue, sumBy } from '../loan/arithmetic';

const MAX_BAR_GAP = 8;
const MAX_BAR_WIDTH = 96;
const MAX_CORNER_RADIUS = 4;
const LAYER_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1.5;

type PlotSize = Readonly<{ width: number; height: number }>;
type BarSpan = Readonly<{ x: number; width: number }>;

export function getBarSpan(barIndex: number, plotWidth: number, barCount: number): BarSpan {
  const slotWidth = plotWidth / barCount;
  const width = Math.min(slotWidth - Math.min(MAX_BAR_GAP, slotWidth / 4), MAX_BAR_WIDTH);
  return { x: barIndex * slotWidth + (slotWidth - width) / 2, width };
}

export function findBarIndex(x: number, plotWidth: number, barCount: number): number {
  return clampValue(Math.floor((x / plotWidth) * barCount), 0, barCount - 1);
}

function buildSegmentPath({ x: left, width }: BarSpan, top: number, bottom: number): string {
  const right = left + width;
  const radius = Math.min(MAX_CORNER_RADIUS, width / 4, (bottom - top) / 2);
  const corner = `A${radius},${radius} 0 0 1`;
  return [
    `M${left + radius},${top}`,
    `H${right - radius} ${corner} ${right},${top + radius}`,
    `V${bottom - radius} ${corner} ${right - radius},${bottom}`,
    `H${left + radius} ${corner} ${left},${bottom - radius}`,
    `V${top + radius} ${corner} ${left + radius},${top} Z`,
  ].join(' ');
}

/** `stacks` has one entry for each bar, from the bottom layer up. Returns one path for each layer. */
export function buildLayerPaths(stacks: readonly (readonly number[])[], plot: PlotSize): string[] {
  const layerPaths = stacks[0].map(() => '');
  const maxTotal = Math.max(...stacks.map((stack) => sumBy(stack, (value) => value)));
  const scalableHeight = plot.height - layerPaths.length * (LAYER_GAP + MIN_SEGMENT_HEIGHT);

  for (const [barIndex, stack] of stacks.entries()) {
    const span = getBarSpan(barIndex, plot.width, stacks.length);
    let bottom = plot.height;
    for (const [layerIndex, value] of stack.entries()) {
      if (value === 0) continue;
      const top = bottom - Math.max((value / maxTotal) * scalableHeight, MIN_SEGMENT_HEIGHT);
      layerPaths[layerIndex] += buildSegmentPath(span, top, bottom);
      bottom = top - LAYER_GAP;
    }
  }
  return layerPaths;
}
