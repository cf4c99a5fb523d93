// Expected figures were computed from the formulas in docs/calculations.md with 80-digit decimals.

import { buildRateChange } from '../../../dev/builders';
import { calculateOffer } from '../../support/calculateOffer';

describe('a fixed installment', () => {
  const LOANS = [
    { amount: 10_000_000_00, rateType: 'AE', rateValue: 24, termMonths: 12, expected: 934_525_09 },
    { amount: 100_000_00, rateType: 'AE', rateValue: 0, termMonths: 48, expected: 2_083_33 },
    { amount: 427_500_00, rateType: 'AN', rateValue: 3.875, termMonths: 360, expected: 2_010_26 },
    { amount: 200_000_00, rateType: 'AN', rateValue: 6, termMonths: 360, expected: 1_199_10 },
    { amount: 300_000_00, rateType: 'AN', rateValue: 6.875, termMonths: 360, expected: 1_970_79 },
  ] as const;

  it.each(LOANS)('is $expected for $amount at $rateValue % $rateType', ({ expected, ...terms }) => {
    expect(calculateOffer(terms).summary.installment).toBeCloseTo(expected, 0);
  });

  it.each(LOANS)('takes exactly $termMonths rows at $rateValue % $rateType', (terms) => {
    expect(calculateOffer(terms).rows).toHaveLength(terms.termMonths);
  });

  it('stays within one minor unit at the largest amount, rate and term', () => {
    const installments = calculateOffer({ amount: 1e13, rateValue: 200, termMonths: 360 }).rows.map(
      (row) => row.installment,
    );

    expect(Math.max(...installments) - Math.min(...installments)).toBeLessThan(1);
  });
});

it('repays equal parts of principal under CONSTANT_PRINCIPAL', () => {
  const { rows } = calculateOffer({
    amount: 300_00,
    rateType: 'MN',
    rateValue: 10,
    termMonths: 3,
    amortizationSystem: 'CONSTANT_PRINCIPAL',
  });

  expect(rows.map((row) => row.installment)).toEqual([130_00, 120_00, 110_00]);
});

it.each([
  { startDate: '2027-01-31', expected: ['2027-02-28', '2027-03-31', '2027-04-30'] },
  { startDate: '2027-11-30', expected: ['2027-12-30', '2028-01-30', '2028-02-29'] },
  { startDate: '2099-12-29', expected: ['2100-01-29', '2100-02-28', '2100-03-29'] },
])('clamps the due dates after $startDate to the end of each month', ({ startDate, expected }) => {
  expect(calculateOffer({ startDate, termMonths: 3 }).rows.map((row) => row.date)).toEqual(
    expected,
  );
});

describe('a rate change', () => {
  it('recomputes the installment from its month', () => {
    const { rows } = calculateOffer({
      rateChanges: [buildRateChange({ fromMonth: 7, rateValue: 30 })],
    });

    expect(rows[6].installment).toBeCloseTo(947_277_55, 0);
  });

  it('is reflected in the APR', () => {
    const { summary } = calculateOffer({
      rateChanges: [buildRateChange({ fromMonth: 7, rateValue: 30 })],
    });

    expect(summary.aprPercent).toBeCloseTo(25.53, 2);
  });

  it('replaces the base rate in month 1', () => {
    const { summary } = calculateOffer({
      rateValue: 90,
      rateChanges: [buildRateChange({ fromMonth: 1, rateValue: 24 })],
    });

    expect(summary.installment).toBeCloseTo(934_525_09, 0);
  });
});
