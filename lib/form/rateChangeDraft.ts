import { combineFieldResults, getValueOrNull, type FormResult } from './fieldResult';
import { validateMonth, validateRate } from './fieldValidators';
import type { Localizer } from '../i18n/localizer';
import type { RateChange, RateType } from '../loan/types';
import { createId } from '../simulation/createId';

type RateChangeDraft = Readonly<{
  id: string;
  fromMonthText: string;
  rateText: string;
  rateType: RateType;
}>;

export function createEmptyRateChangeDraft(rateType: RateType): RateChangeDraft {
  return { id: createId(), fromMonthText: '', rateText: '', rateType };
}

export function createDraftFromRateChange(
  change: RateChange,
  localizer: Localizer,
): RateChangeDraft {
  return {
    id: change.id,
    fromMonthText: String(change.fromMonth),
    rateText: localizer.formatPercentInput(change.rateValue),
    rateType: change.rateType,
  };
}

export function validateRateChangeDraft(
  draft: RateChangeDraft,
  termMonths: number,
  existingChanges: readonly RateChange[],
): FormResult<RateChange, 'fromMonth' | 'rate'> {
  const fromMonth = validateMonth(draft.fromMonthText, 1, termMonths);
  const isDuplicate = existingChanges.some(
    (change) => change.id !== draft.id && change.fromMonth === getValueOrNull(fromMonth),
  );
  const { value: fields, errors } = combineFieldResults<{ fromMonth: number; rate: number }>({
    fromMonth: isDuplicate ? { errorCode: 'DUPLICATE_RATE_CHANGE' } : fromMonth,
    rate: validateRate(draft.rateText, draft.rateType),
  });
  if (fields === null) return { value: null, errors };

  const { id, rateType } = draft;
  return { value: { id, fromMonth: fields.fromMonth, rateType, rateValue: fields.rate }, errors };
}
