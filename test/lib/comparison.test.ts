import { buildOffer } from '../../dev/builders';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { flagBestValues, summarizeComparison } from '../../lib/simulation/comparison';
import type { Offer } from '../../lib/simulation/simulation';

/** Compares offer A, 10,000,000 at 24 % AE over 12 months, with a variation B. */
function summarizeAgainstBase(overrides: Partial<Offer>) {
  const offers = [buildOffer({ name: 'A' }), buildOffer({ name: 'B', ...overrides })];
  return summarizeComparison(
    offers.map((offer) => ({ offer, plan: buildPaymentPlan(offer, 100) })),
  );
}

it.each<[Partial<Offer>, object]>([
  [{ rateValue: 0 }, { kind: 'LOWEST_TOTAL', name: 'B', savings: 1_214_301_00 }],
  [{ termMonths: 24 }, { kind: 'LOWEST_TOTAL', name: 'A' }],
  [
    { rateValue: 20, termMonths: 24 },
    { kind: 'SPLIT', lowestTotalName: 'A', lowestAprName: 'B' },
  ],
  [
    { rateValue: 20, amount: 20_000_000_00 },
    { kind: 'LOWEST_APR', name: 'B', reason: 'AMOUNTS_DIFFER' },
  ],
  [
    { rateValue: 25, currency: 'USD' },
    { kind: 'LOWEST_APR', name: 'A', reason: 'CURRENCIES_DIFFER' },
  ],
  [{}, { kind: 'TIE' }],
])('summarizes B with %j as %j', (overrides, expected) => {
  expect(summarizeAgainstBase(overrides)).toMatchObject(expected);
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
