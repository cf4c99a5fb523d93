/** Matches an accessible name that is `text`, or whose first comma-separated part is. */
export function createNamePattern(text: string) {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedText}(,|$)`);
}
