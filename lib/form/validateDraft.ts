import { getLoanAmount, validateDownPayment } from './downPayment';
import { combineFieldResults, type FieldResult, type FormResult } from './fieldResult';
import {
  validateAmount,
  validateName,
  validateOptionalAmount,
  validateRate,
  validateTerm,
} from './fieldValidators';
import { getLastEventMonth, type SimulationDraft } from './simulationDraft';
import { getUpfrontFees } from '../loan/fees';
import { isEventOutsideTerm, type EventListName, type LoanEvent } from '../loan/loanEvents';
import type { Fee } from '../loan/types';
import { getMarketCurrency } from '../market/marketRules';
import { ADVANCE_FEE_ID, type Offer } from '../simulation/simulation';

export type DraftFieldName =
  'amount' | 'downPayment' | 'rate' | 'term' | 'advanceFee' | 'name' | EventListName;

function validateEvents<Event extends LoanEvent>(
  events: readonly Event[],
  draft: SimulationDraft,
): FieldResult<readonly Event[]> {
  const lastMonth = getLastEventMonth(draft);
  return events.some((event) => isEventOutsideTerm(event, lastMonth))
    ? { errorCode: 'EVENT_OUTSIDE_TERM', minimum: 1, maximum: lastMonth }
    : { value: events };
}

function validateFees(draft: SimulationDraft): FieldResult<readonly Fee[]> {
  const amount = getLoanAmount(draft);
  if (amount !== null && getUpfrontFees({ amount, fees: draft.fees }).withheld >= amount) {
    return { errorCode: 'WITHHELD_FEES_TOO_LARGE' };
  }
  return validateEvents(draft.fees, draft);
}

/** Its label is empty because it is translated when displayed. */
function createAdvanceFee(value: number): Fee {
  return {
    id: ADVANCE_FEE_ID,
    kind: 'ONE_TIME',
    label: '',
    value,
    fromMonth: 1,
    toMonth: null,
    minimumAmount: null,
    isFinanced: false,
  };
}

export function validateDraft(draft: SimulationDraft): FormResult<Offer, DraftFieldName> {
  const { value: fields, errors } = combineFieldResults({
    amount: validateAmount(draft.amountText),
    downPayment: validateDownPayment(draft),
    rate: validateRate(draft.rateText, draft.rateType),
    term: validateTerm(draft.termText, draft.product),
    advanceFee: validateOptionalAmount(draft.advanceFeeText),
    name: validateName(draft.name),
    fees: validateFees(draft),
    rateChanges: validateEvents(draft.rateChanges, draft),
    extraPayments: validateEvents(draft.extraPayments, draft),
  });
  if (fields === null) return { value: null, errors };

  const isMortgage = draft.product === 'MORTGAGE';
  const offer: Offer = {
    id: draft.id,
    name: fields.name,
    product: draft.product,
    marketCode: draft.marketCode,
    currency: getMarketCurrency(draft.marketCode),
    amount: fields.amount - fields.downPayment,
    propertyValue: isMortgage ? fields.amount : null,
    downPayment: isMortgage ? fields.downPayment : null,
    startDate: draft.startDate,
    rateType: draft.rateType,
    rateValue: fields.rate,
    termMonths: fields.term,
    amortizationSystem: draft.amortizationSystem,
    fees:
      fields.advanceFee > 0 ? [createAdvanceFee(fields.advanceFee), ...fields.fees] : fields.fees,
    rateChanges: fields.rateChanges,
    extraPayments: fields.extraPayments,
  };
  return { value: offer, errors };
}
