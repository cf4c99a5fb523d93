import { getValueOrNull, isFieldError, type FieldResult } from './fieldResult';
import { isBlankText, validateAmount, validateOptionalAmount } from './fieldValidators';
import { parsePercent } from './parsePercent';
import type { SimulationDraft } from './simulationDraft';
import type { Localizer } from '../i18n/localizer';
import { roundToDecimals } from '../loan/arithmetic';
import { CASH_UNITS, MINOR_UNITS_PER_MAJOR_UNIT, roundToIncrement } from '../loan/money';
import { getMarketCurrency } from '../market/marketRules';

const CONVERTED_PERCENT_DECIMAL_COUNT = 8;

export type DownPaymentDraft = Pick<
  SimulationDraft,
  'amountText' | 'downPaymentText' | 'downPaymentUnit' | 'marketCode'
>;

/** Returns the typed value in its own unit: minor units or percent. A blank field is 0. */
function parseDownPayment({ downPaymentText, downPaymentUnit }: DownPaymentDraft): FieldResult {
  if (downPaymentUnit === 'AMOUNT' || isBlankText(downPaymentText)) {
    return validateOptionalAmount(downPaymentText);
  }
  const percent = parsePercent(downPaymentText);
  return isFieldError(percent) || percent.value < 100
    ? percent
    : { errorCode: 'DOWN_PAYMENT_TOO_LARGE' };
}

function getCashUnit(draft: DownPaymentDraft): number {
  return CASH_UNITS[getMarketCurrency(draft.marketCode)];
}

/** Returns the down payment in minor units; 0 while the property value is invalid. */
export function validateDownPayment(draft: DownPaymentDraft): FieldResult {
  const parsed = parseDownPayment(draft);
  if (isFieldError(parsed)) return parsed;
  const propertyValue = getValueOrNull(validateAmount(draft.amountText));
  if (propertyValue === null) return { value: 0 };

  const value =
    draft.downPaymentUnit === 'AMOUNT'
      ? parsed.value
      : roundToIncrement((propertyValue * parsed.value) / 100, getCashUnit(draft));
  return value < propertyValue ? { value } : { errorCode: 'DOWN_PAYMENT_TOO_LARGE' };
}

/** Returns the amount field less any down payment, or null while either is invalid. */
export function getLoanAmount(draft: DownPaymentDraft): number | null {
  const price = getValueOrNull(validateAmount(draft.amountText));
  const downPayment = getValueOrNull(validateDownPayment(draft));
  return price === null || downPayment === null ? null : price - downPayment;
}

/** The inverse of `getLoanAmount`: returns the amount field's value that lends `loanAmount`. */
export function addDownPayment(draft: DownPaymentDraft, loanAmount: number): number {
  const downPayment = getValueOrNull(parseDownPayment(draft)) ?? 0;
  if (draft.downPaymentUnit === 'AMOUNT') return loanAmount + downPayment;
  return roundToIncrement(loanAmount / (1 - downPayment / 100), getCashUnit(draft));
}

/**
 * Returns the text of the same down payment in the other unit. An amount below 100 is kept as
 * typed: it is a percentage entered before its unit was chosen.
 */
export function convertDownPaymentText(draft: DownPaymentDraft, localizer: Localizer): string {
  const propertyValue = getValueOrNull(validateAmount(draft.amountText));
  const downPayment = getValueOrNull(validateDownPayment(draft));
  if (!propertyValue || !downPayment) return draft.downPaymentText;
  if (draft.downPaymentUnit === 'PERCENT') return localizer.formatAmountInput(downPayment);
  if (downPayment < 100 * MINOR_UNITS_PER_MAJOR_UNIT) return draft.downPaymentText;
  return localizer.formatPercentInput(
    roundToDecimals((downPayment / propertyValue) * 100, CONVERTED_PERCENT_DECIMAL_COUNT),
  );
}
