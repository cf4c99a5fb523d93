import type { FieldResult } from './fieldResult';
import { findCharacterError } from './findCharacterError';
import { normalizeWhitespace } from './normalizeWhitespace';

const PERCENT_SIGN = /^% ?| ?%$/;
const ALLOWED_CHARACTERS = /^[\d.,]+$/;

/** Parses a typed or pasted percentage. Its one separator, point or comma, is always decimal. */
export function parsePercent(text: string): FieldResult {
  const numberText = normalizeWhitespace(text).replace(PERCENT_SIGN, '');
  const characterError = findCharacterError(numberText, ALLOWED_CHARACTERS);
  if (characterError) return characterError;

  const parts = numberText.split(/[.,]/);
  if (parts.length > 2) return { errorCode: 'MULTIPLE_SEPARATORS' };

  const value = Number(parts.join('.'));
  return Number.isFinite(value) ? { value } : { errorCode: 'PERCENT_OUT_OF_RANGE' };
}
