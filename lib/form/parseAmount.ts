import type { FieldResult } from './fieldResult';
import { findCharacterError } from './findCharacterError';
import { normalizeWhitespace } from './normalizeWhitespace';

const CURRENCY_PREFIX_PATTERN = /^(COP|COL|USD|US)? ?\$? ?/i;
const CURRENCY_SUFFIX_PATTERN = / ?(COP|USD|M\/CTE|pesos|d[oó]lares|dollars|\$)$/i;
const ALLOWED_CHARACTERS = /^[\d.,'‘’´ ]+$/;
/** A separator before at most two final digits is decimal; before three it groups thousands. */
const DECIMAL_PART = /([.,])(\d{0,2})$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'‘’´ ]\d{3})+$/;
const LONG_DECIMAL_PART = /^[^.]*\.\d{3,}$|^[^,]*,\d{3,}$/;

function isValidIntegerPart(text: string): boolean {
  if (/^\d*$/.test(text)) return true;
  // Colombians mark millions with an apostrophe (10'000.000), so it combines with any separator.
  const groupSeparators = new Set(text.match(/[., ]/g));
  return GROUPED_DIGITS.test(text) && groupSeparators.size <= 1;
}

/**
 * Parses typed or pasted money into minor units. Both separators are accepted in both roles,
 * because the keypad follows the device's region and not the app's language.
 */
export function parseAmount(text: string): FieldResult {
  const numberText = normalizeWhitespace(text)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  const characterError = findCharacterError(numberText, ALLOWED_CHARACTERS);
  if (characterError) return characterError;

  const [, decimalSeparator = '', decimalDigits = ''] = DECIMAL_PART.exec(numberText) ?? [];
  const integerPart = numberText.replace(DECIMAL_PART, '');
  const isSeparatorAmbiguous = decimalDigits !== '' && integerPart.includes(decimalSeparator);
  if (isSeparatorAmbiguous || !isValidIntegerPart(integerPart)) {
    return {
      errorCode: LONG_DECIMAL_PART.test(numberText) ? 'TOO_MANY_DECIMALS' : 'INVALID_GROUPING',
    };
  }

  const value = Number(integerPart.replace(/\D/g, '') + decimalDigits.padEnd(2, '0'));
  return Number.isSafeInteger(value) ? { value } : { errorCode: 'AMOUNT_OUT_OF_RANGE' };
}
