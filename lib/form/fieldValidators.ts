// Each validator parses one field and checks its range. An empty required field gets the range
// error, whose message says what is allowed.

import { isFieldError, type FieldError, type FieldResult } from './fieldResult';
import { normalizeWhitespace } from './normalizeWhitespace';
import { parseAmount } from './parseAmount';
import { parsePercent } from './parsePercent';
import { MAX_AMOUNT_MINOR_UNITS, MAX_FEE_PERCENT, MAX_RATE_AE } from '../loan/limits';
import { isRateAboveCap } from '../loan/rateCap';
import type { RateType } from '../loan/types';
import { PRODUCT_RULES, type Product } from '../simulation/products';
import { MAX_NAME_LENGTH } from '../simulation/simulation';

const MONTH_UNIT_SUFFIX = / ?(mes(es)?|cuotas?|months?)$/i;

export function isBlankText(text: string): boolean {
  return normalizeWhitespace(text) === '';
}

function checkRange(
  result: FieldResult,
  isInRange: (value: number) => boolean,
  rangeError: FieldError,
): FieldResult {
  if (isFieldError(result)) return result.errorCode === 'EMPTY' ? rangeError : result;
  return isInRange(result.value) ? result : rangeError;
}

function validateMonthCount(
  text: string,
  rangeError: Extract<FieldError, { minimum: number }>,
): FieldResult {
  const digits = normalizeWhitespace(text).replace(MONTH_UNIT_SUFFIX, '');
  const value = Number(digits);
  const isValid =
    /^\d+$/.test(digits) && value >= rangeError.minimum && value <= rangeError.maximum;
  return isValid ? { value } : rangeError;
}

export function validateAmount(text: string): FieldResult {
  const isInRange = (amount: number): boolean => amount > 0 && amount <= MAX_AMOUNT_MINOR_UNITS;
  return checkRange(parseAmount(text), isInRange, { errorCode: 'AMOUNT_OUT_OF_RANGE' });
}

/** A blank field is 0. */
export function validateOptionalAmount(text: string): FieldResult {
  if (isBlankText(text)) return { value: 0 };
  const isInRange = (amount: number): boolean => amount <= MAX_AMOUNT_MINOR_UNITS;
  return checkRange(parseAmount(text), isInRange, { errorCode: 'AMOUNT_OUT_OF_RANGE' });
}

export function validatePercent(text: string): FieldResult {
  const isInRange = (percent: number): boolean => percent <= MAX_FEE_PERCENT;
  return checkRange(parsePercent(text), isInRange, { errorCode: 'PERCENT_OUT_OF_RANGE' });
}

export function validateRate(text: string, rateType: RateType): FieldResult {
  const isInRange = (rateValue: number): boolean =>
    !isRateAboveCap({ rateType, rateValue }, MAX_RATE_AE);
  return checkRange(parsePercent(text), isInRange, { errorCode: 'RATE_OUT_OF_RANGE', rateType });
}

export function validateCap(text: string): FieldResult {
  const isInRange = (capAE: number): boolean => capAE > 0 && capAE <= MAX_RATE_AE;
  return checkRange(parsePercent(text), isInRange, { errorCode: 'CAP_OUT_OF_RANGE' });
}

export function validateTerm(text: string, product: Product): FieldResult {
  const { minTermMonths: minimum, maxTermMonths: maximum } = PRODUCT_RULES[product];
  return validateMonthCount(text, { errorCode: 'TERM_OUT_OF_RANGE', minimum, maximum });
}

export function validateMonth(text: string, minimum: number, maximum: number): FieldResult {
  return validateMonthCount(text, { errorCode: 'MONTH_OUT_OF_RANGE', minimum, maximum });
}

/** Validates the inclusive end of a range of months. A blank field is null: the last row. */
export function validateToMonth(
  text: string,
  fromMonth: FieldResult,
  termMonths: number,
): FieldResult<number | null> {
  if (isBlankText(text)) return { value: null };
  return validateMonth(text, isFieldError(fromMonth) ? 1 : fromMonth.value, termMonths);
}

export function validateName(text: string): FieldResult<string> {
  const name = normalizeWhitespace(text);
  return name !== '' && name.length <= MAX_NAME_LENGTH
    ? { value: name }
    : { errorCode: 'NAME_LENGTH' };
}
