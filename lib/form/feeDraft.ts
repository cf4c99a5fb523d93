import { combineFieldResults, type FormResult } from './fieldResult';
import {
  isBlankText,
  validateAmount,
  validateMonth,
  validateName,
  validateOptionalAmount,
  validatePercent,
  validateToMonth,
} from './fieldValidators';
import type { Localizer } from '../i18n/localizer';
import { DISBURSEMENT_MONTH, isOneTimeKind, isPercentKind } from '../loan/fees';
import type { Fee, FeeKind } from '../loan/types';
import { createId } from '../simulation/createId';

/** How a one-time fee is paid. The first two are charged at the disbursement. */
export const FEE_TIMINGS = ['WITHHELD', 'FINANCED', 'WITH_INSTALLMENT'] as const;
export type FeeTiming = (typeof FEE_TIMINGS)[number];

export type FeeDraft = Readonly<{
  id: string;
  label: string;
  kind: FeeKind;
  valueText: string;
  minimumAmountText: string;
  timing: FeeTiming;
  fromMonthText: string;
  toMonthText: string;
}>;

type FeeFieldName = 'label' | 'value' | 'minimumAmount' | 'fromMonth' | 'toMonth';

export function getFeeTiming(fee: Fee): FeeTiming {
  if (fee.fromMonth !== DISBURSEMENT_MONTH) return 'WITH_INSTALLMENT';
  return fee.isFinanced ? 'FINANCED' : 'WITHHELD';
}

export function isChargedAtDisbursement({ kind, timing }: FeeDraft): boolean {
  return isOneTimeKind(kind) && timing !== 'WITH_INSTALLMENT';
}

export function createEmptyFeeDraft(): FeeDraft {
  return {
    id: createId(),
    label: '',
    kind: 'FIXED_MONTHLY',
    valueText: '',
    minimumAmountText: '',
    timing: 'WITHHELD',
    fromMonthText: '1',
    toMonthText: '',
  };
}

export function createDraftFromFee(fee: Fee, localizer: Localizer): FeeDraft {
  const { formatAmountInput, formatPercentInput } = localizer;
  return {
    id: fee.id,
    label: fee.label,
    kind: fee.kind,
    valueText: isPercentKind(fee.kind)
      ? formatPercentInput(fee.value)
      : formatAmountInput(fee.value),
    minimumAmountText: fee.minimumAmount ? formatAmountInput(fee.minimumAmount) : '',
    timing: getFeeTiming(fee),
    fromMonthText: String(Math.max(fee.fromMonth, 1)),
    toMonthText: String(fee.toMonth ?? ''),
  };
}

/** Validates only the fields that `draft.kind` and `draft.timing` show. The label is optional. */
export function validateFeeDraft(
  draft: FeeDraft,
  termMonths: number,
): FormResult<Fee, FeeFieldName> {
  const { id, kind, timing } = draft;
  const isOneTime = isOneTimeKind(kind);
  const fromMonth = isChargedAtDisbursement(draft)
    ? { value: DISBURSEMENT_MONTH }
    : validateMonth(draft.fromMonthText, 1, termMonths);

  const { value: fields, errors } = combineFieldResults({
    label: isBlankText(draft.label) ? { value: '' } : validateName(draft.label),
    value: isPercentKind(kind) ? validatePercent(draft.valueText) : validateAmount(draft.valueText),
    minimumAmount: validateOptionalAmount(kind === 'ONE_TIME_PCT' ? draft.minimumAmountText : ''),
    fromMonth,
    toMonth: validateToMonth(isOneTime ? '' : draft.toMonthText, fromMonth, termMonths),
  });
  if (fields === null) return { value: null, errors };

  const minimumAmount = fields.minimumAmount > 0 ? fields.minimumAmount : null;
  const isFinanced = isOneTime && timing === 'FINANCED';
  return { value: { ...fields, id, kind, minimumAmount, isFinanced }, errors };
}
