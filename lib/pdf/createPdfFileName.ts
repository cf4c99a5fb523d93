const FALLBACK_BASE_NAME = 'Cuotalia';
/** Matches characters other than digits, hyphens and Latin letters. */
const UNSAFE_CHARACTERS = /[^0-9A-Za-zÀ-ÖØ-öø-ž-]+/g;

export function createPdfFileName(simulationName: string): string {
  const baseName = simulationName.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  return `${baseName || FALLBACK_BASE_NAME}.pdf`;
}
