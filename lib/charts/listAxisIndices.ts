/** Returns the indices to label: both ends, and the middle when an index falls exactly on it. */
export function listAxisIndices(maxIndex: number): number[] {
  return maxIndex % 2 === 0 ? [0, maxIndex / 2, maxIndex] : [0, maxIndex];
}
