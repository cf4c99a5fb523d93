import type { FieldError } from './fieldResult';

const LEADING_MINUS_SIGN = /^[-−–]/;

/** The checks that every numeric field starts with. `numberText` has its unit removed. */
export function findCharacterError(numberText: string, allowedPattern: RegExp): FieldError | null {
  if (numberText === '') return { errorCode: 'EMPTY' };
  if (LEADING_MINUS_SIGN.test(numberText)) return { errorCode: 'NEGATIVE' };
  const isNumeric = allowedPattern.test(numberText) && /\d/.test(numberText);
  return isNumeric ? null : { errorCode: 'INVALID_CHARACTERS' };
}
