import { buildExtraPayment, buildFee, buildRateChange } from '../../../dev/builders';
import { buildSampleSimulations } from '../../../dev/sampleSimulations';
import {
  createDraftFromOffer,
  createEmptyDraft,
  type SimulationDraft,
} from '../../../lib/form/simulationDraft';
import { validateDraft } from '../../../lib/form/validateDraft';
import { LOCALIZERS } from '../../../lib/i18n/localizer';

type Changes = Partial<SimulationDraft>;

function validateChanges(changes: Changes) {
  const draft = createEmptyDraft({
    product: 'PERSONAL_LOAN',
    marketCode: 'CO',
    name: 'Loan',
    startDate: '2027-01-08',
  });
  return validateDraft({
    ...draft,
    amountText: '1000',
    rateText: '24',
    termText: '12',
    ...changes,
  });
}

it.each<Changes>([
  { amountText: '0.01' },
  { amountText: '100,000,000,000' },
  { rateText: '0' },
  { rateText: '200' },
  { rateText: '9.58', rateType: 'MN' },
  { rateText: '115.04', rateType: 'AN' },
  { termText: '1' },
  { termText: '120 meses' },
  { product: 'INSTALLMENT_CARD', termText: '48' },
  { product: 'MORTGAGE', termText: '360', downPaymentText: '999.99' },
  { name: 'x'.repeat(60) },
])('accepts the limit %j', (changes) => {
  expect(validateChanges(changes).errors).toEqual({});
});

it.each<[Changes, string, string]>([
  [{ amountText: '' }, 'amount', 'AMOUNT_OUT_OF_RANGE'],
  [{ amountText: '0' }, 'amount', 'AMOUNT_OUT_OF_RANGE'],
  [{ amountText: '100,000,000,000.01' }, 'amount', 'AMOUNT_OUT_OF_RANGE'],
  [{ rateText: '200.01' }, 'rate', 'RATE_OUT_OF_RANGE'],
  [{ rateText: '9.59', rateType: 'MN' }, 'rate', 'RATE_OUT_OF_RANGE'],
  [{ termText: '0' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ termText: '121' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ termText: '1.5' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ product: 'CASH_ADVANCE', termText: '49' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ product: 'MORTGAGE', termText: '11' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ product: 'MORTGAGE', termText: '361' }, 'term', 'TERM_OUT_OF_RANGE'],
  [{ product: 'MORTGAGE', downPaymentText: '1000' }, 'downPayment', 'DOWN_PAYMENT_TOO_LARGE'],
  [
    { product: 'MORTGAGE', downPaymentText: '100', downPaymentUnit: 'PERCENT' },
    'downPayment',
    'DOWN_PAYMENT_TOO_LARGE',
  ],
  [{ name: '  ' }, 'name', 'NAME_LENGTH'],
  [{ name: 'x'.repeat(61) }, 'name', 'NAME_LENGTH'],
])('rejects %j under %s as %s', (changes, fieldName, errorCode) => {
  expect(validateChanges(changes).errors).toEqual({
    [fieldName]: expect.objectContaining({ errorCode }),
  });
});

it.each([
  ['fees', buildFee({ toMonth: 13 })],
  ['rateChanges', buildRateChange({ fromMonth: 13 })],
  ['extraPayments', buildExtraPayment({ month: 13 })],
])('rejects %s after the term', (listName, event) => {
  expect(validateChanges({ [listName]: [event] }).errors).toMatchObject({
    [listName]: { errorCode: 'EVENT_OUTSIDE_TERM' },
  });
});

it('rejects withheld fees that reach the amount', () => {
  const fees = [buildFee({ kind: 'ONE_TIME_PCT', value: 100, fromMonth: 0 })];

  expect(validateChanges({ fees }).errors).toEqual({
    fees: { errorCode: 'WITHHELD_FEES_TOO_LARGE' },
  });
});

it.each<Changes>([
  { downPaymentText: '300' },
  { downPaymentText: '30', downPaymentUnit: 'PERCENT' },
])('subtracts the down payment %j from the property value', (changes) => {
  const offer = validateChanges({ product: 'MORTGAGE', ...changes }).value;

  expect(offer).toMatchObject({ propertyValue: 1_000_00, downPayment: 300_00, amount: 700_00 });
});

it('keeps one month-1 fee when a cash advance is edited and validated again', () => {
  const offer = validateChanges({ product: 'CASH_ADVANCE', advanceFeeText: '7' }).value;

  const editedOffer = offer && validateDraft(createDraftFromOffer(offer, LOCALIZERS.en)).value;

  expect(editedOffer?.fees).toEqual([
    expect.objectContaining({ kind: 'ONE_TIME', fromMonth: 1, value: 7_00 }),
  ]);
});

it.each(buildSampleSimulations(new Date(0)))(
  'returns $name unchanged from its own draft',
  (simulation) => {
    const offer = validateDraft(createDraftFromOffer(simulation, LOCALIZERS.es)).value;

    expect(offer).toEqual({
      ...simulation,
      createdAt: undefined,
      updatedAt: undefined,
      resultSummary: undefined,
    });
  },
);
