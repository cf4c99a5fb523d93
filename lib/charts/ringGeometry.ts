import { arc, pie, type PieArcDatum } from 'd3-shape';

import { sumBy } from '../loan/arithmetic';

const FULL_TURN = 2 * Math.PI;
const PAD_ANGLE = 0.028;
/** Keeps a very small value visible between its gaps. */
const MIN_SEGMENT_SHARE = 0.006;

export type RingSize = Readonly<{ diameter: number; thickness: number }>;

function layOutSegments(values: readonly number[]): PieArcDatum<number>[] {
  const minValue = sumBy(values, (value) => value) * MIN_SEGMENT_SHARE;
  const padAngle = values.length > 1 ? PAD_ANGLE : 0;
  return pie<number>().sort(null).padAngle(padAngle)(
    values.map((value) => Math.max(value, minValue)),
  );
}

/** Returns one path for each value, clockwise from the top, around the origin. */
export function buildRingPaths(
  values: readonly number[],
  { diameter, thickness }: RingSize,
): string[] {
  const outerRadius = diameter / 2;
  const innerRadius = outerRadius - thickness;
  return layOutSegments(values).map(
    (segment) => arc()({ ...segment, innerRadius, outerRadius }) ?? '',
  );
}

/**
 * Returns the index of the segment in the direction of `point`, which is relative to the ring's
 * top left corner, or null for a point in the middle of the ring.
 */
export function findSegmentIndex(
  values: readonly number[],
  diameter: number,
  point: Readonly<{ x: number; y: number }>,
): number | null {
  const radius = diameter / 2;
  const offsetX = point.x - radius;
  const offsetY = point.y - radius;
  if (Math.hypot(offsetX, offsetY) < radius / 2) return null;

  const angle = (Math.atan2(offsetX, -offsetY) + FULL_TURN) % FULL_TURN;
  return layOutSegments(values).find((segment) => angle <= segment.endAngle)?.index ?? null;
}
