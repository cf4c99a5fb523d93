/** Zero-width spaces and direction marks, which text copied from a web page or a chat carries. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Trims `text`, and replaces each run of any kind of whitespace with one space. */
export function normalizeWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}
