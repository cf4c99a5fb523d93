import { combineFieldResults, type FormResult } from './fieldResult';
import { validateAmount, validateMonth, validateToMonth } from './fieldValidators';
import type { Localizer } from '../i18n/localizer';
import type { ExtraPayment, ExtraPaymentMode } from '../loan/types';
import { createId } from '../simulation/createId';

type ExtraPaymentDraft = Readonly<{
  id: string;
  amountText: string;
  fromMonthText: string;
  toMonthText: string;
  intervalMonths: number | null;
  mode: ExtraPaymentMode;
}>;

export function createEmptyExtraPaymentDraft(): ExtraPaymentDraft {
  return {
    id: createId(),
    amountText: '',
    fromMonthText: '1',
    toMonthText: '',
    intervalMonths: null,
    mode: 'SHORTEN_TERM',
  };
}

export function createDraftFromExtraPayment(
  payment: ExtraPayment,
  localizer: Localizer,
): ExtraPaymentDraft {
  return {
    id: payment.id,
    amountText: localizer.formatAmountInput(payment.amount),
    fromMonthText: String(payment.month),
    toMonthText: String(payment.toMonth ?? ''),
    intervalMonths: payment.intervalMonths,
    mode: payment.mode,
  };
}

export function validateExtraPaymentDraft(
  draft: ExtraPaymentDraft,
  termMonths: number,
): FormResult<ExtraPayment, 'amount' | 'fromMonth' | 'toMonth'> {
  const { id, mode, intervalMonths } = draft;
  const fromMonth = validateMonth(draft.fromMonthText, 1, termMonths);
  const { value: fields, errors } = combineFieldResults({
    amount: validateAmount(draft.amountText),
    fromMonth,
    toMonth: validateToMonth(
      intervalMonths === null ? '' : draft.toMonthText,
      fromMonth,
      termMonths,
    ),
  });
  if (fields === null) return { value: null, errors };

  const { amount, fromMonth: month, toMonth } = fields;
  return { value: { id, month, amount, mode, intervalMonths, toMonth }, errors };
}
