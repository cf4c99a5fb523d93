import { buildOffer } from '../../dev/builders';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { flagBestValues, summarizeComparison } from '../../lib/simulation/comparison';
import type { Offer } from '../../lib/simulation/simulation';

/** Compares offer A, 10,000,000 at 24 % AE over 12 months, with variations B and C. */
function summarizeAgainstBase(...variations: Partial<Offer>[]) {
  const offers = [{}, ...variations].map((overrides, index) =>
    buildOffer({ name: 'ABC'[index], ...overrides }),
  );
  return summarizeComparison(
    offers.map((offer) => ({ offer, plan: buildPaymentPlan(offer, 100) })),
  );
}

it.each<[Partial<Offer>, object]>([
  [{ rateValue: 0 }, { kind: 'LOWEST_TOTAL', bestOffer: { name: 'B' }, savings: 1_214_301_00 }],
  [{ termMonths: 24 }, { kind: 'LOWEST_TOTAL', bestOffer: { name: 'A' } }],
  [
    { rateValue: 20, termMonths: 24 },
    { kind: 'SPLIT', bestOffer: { name: 'A' }, lowestAprOffer: { name: 'B' } },
  ],
  [
    { rateValue: 20, amount: 20_000_000_00 },
    { kind: 'LOWEST_APR', bestOffer: { name: 'B' }, reason: 'AMOUNTS_DIFFER' },
  ],
  [
    { rateValue: 25, currency: 'USD' },
    { kind: 'LOWEST_APR', bestOffer: { name: 'A' }, reason: 'CURRENCIES_DIFFER' },
  ],
])('summarizes B with %j as %j', (overrides, expected) => {
  expect(summarizeAgainstBase(overrides)).toMatchObject(expected);
});

it('returns null for identical offers', () => {
  expect(summarizeAgainstBase({})).toBeNull();
});

it('returns SPLIT when two totals tie below the offer with the lowest APR', () => {
  expect(summarizeAgainstBase({}, { rateValue: 23, termMonths: 60 })).toMatchObject({
    kind: 'SPLIT',
    bestOffer: { name: 'A' },
    lowestAprOffer: { name: 'C' },
  });
});

it.each([
  { values: [2, 1, 3], expected: [false, true, false] },
  { values: [1.001, 1.002, 3], expected: [true, true, false] },
  { values: [1.001, 1.002], expected: [false, false] },
  { values: [null, 2], expected: [false, true] },
])('flags the best of $values, as displayed, as $expected', ({ values, expected }) => {
  expect(
    flagBestValues(values.map((value) => ({ value, text: value?.toFixed(2) ?? '—' }))),
  ).toEqual(expected);
});
