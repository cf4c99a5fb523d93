/** Advance widths in em of Inter's tabular figures, rounded up over the weights in use. */
const CHARACTER_WIDTHS_EM: readonly [RegExp, number][] = [
  [/[.,\s]/g, 0.275],
  [/[\d$]/g, 0.655],
  [/[a-z]/g, 0.62],
  [/[A-LN-V]/g, 0.75],
];
const WIDEST_CHARACTER_EM = 1.03;

type Font = Readonly<{ fontSize: number; letterSpacing: number }>;

/**
 * Returns the width of a formatted number on one line, erring on the wide side. Amounts and table
 * columns are sized from it before layout, so that no digit is ever cut.
 */
export function estimateTextWidth(text: string, { fontSize, letterSpacing }: Font): number {
  let widthEm = 0;
  let unmatchedCount = text.length;
  for (const [pattern, characterWidthEm] of CHARACTER_WIDTHS_EM) {
    const matchCount = text.match(pattern)?.length ?? 0;
    widthEm += matchCount * characterWidthEm;
    unmatchedCount -= matchCount;
  }
  widthEm += unmatchedCount * WIDEST_CHARACTER_EM;
  return Math.ceil(widthEm * fontSize + text.length * letterSpacing) + 1;
}
