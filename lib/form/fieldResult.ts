import type { RateType } from '../loan/types';

export type FieldError = Readonly<
  | {
      errorCode:
        | 'EMPTY'
        | 'NEGATIVE'
        | 'INVALID_CHARACTERS'
        | 'INVALID_GROUPING'
        | 'TOO_MANY_DECIMALS'
        | 'MULTIPLE_SEPARATORS'
        | 'AMOUNT_OUT_OF_RANGE'
        | 'PERCENT_OUT_OF_RANGE'
        | 'CAP_OUT_OF_RANGE'
        | 'NAME_LENGTH'
        | 'DOWN_PAYMENT_TOO_LARGE'
        | 'DUPLICATE_RATE_CHANGE'
        | 'WITHHELD_FEES_TOO_LARGE'
        | 'PAYMENTS_BELOW_AMOUNT'
        | 'BUDGET_TOO_SMALL'
        | 'BUDGET_TOO_LARGE';
    }
  | { errorCode: 'RATE_OUT_OF_RANGE'; rateType: RateType }
  | {
      errorCode: 'TERM_OUT_OF_RANGE' | 'MONTH_OUT_OF_RANGE' | 'EVENT_OUTSIDE_TERM';
      minimum: number;
      maximum: number;
    }
>;

export type FieldResult<Value = number> = Readonly<{ value: Value }> | FieldError;

type FieldErrors<FieldName extends PropertyKey> = Partial<Record<FieldName, FieldError>>;

/** `value` is null exactly when `errors` has an entry. */
export type FormResult<Value, FieldName extends PropertyKey> = Readonly<{
  value: Value | null;
  errors: FieldErrors<FieldName>;
}>;

export function isFieldError(result: FieldResult<unknown>): result is FieldError {
  return 'errorCode' in result;
}

export function getValueOrNull<Value>(result: FieldResult<Value>): Value | null {
  return isFieldError(result) ? null : result.value;
}

/** Turns one result for each field into either every value or every error, by field name. */
export function combineFieldResults<Values extends object>(results: {
  [Name in keyof Values]: FieldResult<Values[Name]>;
}): FormResult<Values, keyof Values> {
  const values: Partial<Values> = {};
  const errors: FieldErrors<keyof Values> = {};
  for (const name in results) {
    const result: FieldResult<Values[typeof name]> = results[name];
    if (isFieldError(result)) errors[name] = result;
    else values[name] = result.value;
  }
  // True exactly when `errors` is empty; it narrows the type without an assertion.
  const hasEveryValue = (candidate: Partial<Values>): candidate is Values =>
    Object.keys(results).every((name) => name in candidate);
  return { value: hasEveryValue(values) ? values : null, errors };
}
