// Expected figures were computed from the formulas in docs/calculations.md with 80-digit decimals.

import { buildExtraPayment, buildRateChange } from '../../../dev/builders';
import { calculateOffer } from '../../support/calculateOffer';

it('pays only the remaining balance in the last row after SHORTEN_TERM', () => {
  const { rows } = calculateOffer({ extraPayments: [buildExtraPayment({ mode: 'SHORTEN_TERM' })] });

  expect(rows).toHaveLength(9);
  expect(rows[8].installment).toBeCloseTo(298_998_46, 0);
});

it('recomputes the installment for the same term after LOWER_INSTALLMENT', () => {
  const { rows } = calculateOffer({
    extraPayments: [buildExtraPayment({ mode: 'LOWER_INSTALLMENT' })],
  });

  expect(rows).toHaveLength(12);
  expect(rows[3].installment).toBeCloseTo(570_325_58, 0);
});

it('keeps the shortened end through a later rate change', () => {
  const { rows } = calculateOffer({
    extraPayments: [buildExtraPayment()],
    rateChanges: [buildRateChange()],
  });

  expect(rows).toHaveLength(9);
  expect(rows[6].installment).toBeCloseTo(940_623_21, 0);
});

it('applies SHORTEN_TERM before LOWER_INSTALLMENT within one month', () => {
  const extraPayments = [
    buildExtraPayment({ amount: 1_000_000_00, mode: 'LOWER_INSTALLMENT' }),
    buildExtraPayment({ amount: 2_000_000_00, mode: 'SHORTEN_TERM' }),
  ];

  const { rows } = calculateOffer({ extraPayments });

  expect(rows).toHaveLength(10);
  expect(rows[3].installment).toBeCloseTo(770_513_20, 0);
});

it('charges 36.085 dollars of interest on 1,000 at 1 % MN with 300 extra in month 1', () => {
  const extraPayments = [buildExtraPayment({ month: 1, amount: 300_00 })];

  const { summary } = calculateOffer({
    currency: 'USD',
    amount: 1_000_00,
    rateType: 'MN',
    rateValue: 1,
    extraPayments,
  });

  expect(summary.finalTerm).toBe(9);
  expect(summary.totalInterest).toBeCloseTo(3608.5, 1);
});

it.each([12, 88])('adds no row for a floating-point residue over %d months', (termMonths) => {
  const extraPayments = [buildExtraPayment({ month: 1, amount: 500_000_00 })];

  expect(
    calculateOffer({ amount: 1_000_000_00, rateValue: 0, termMonths, extraPayments }).rows,
  ).toHaveLength(termMonths / 2);
});

it('limits an extra payment to the balance', () => {
  const extraPayments = [buildExtraPayment({ month: 2, amount: 5_000_00 })];

  const { rows } = calculateOffer({ amount: 1_200_00, rateValue: 0, extraPayments });

  expect(rows.map((row) => row.extra)).toEqual([0, 1_000_00]);
});

it.each([
  { intervalMonths: 1, toMonth: 4, expected: [2, 3, 4] },
  { intervalMonths: 6, toMonth: 14, expected: [2, 8, 14] },
  { intervalMonths: 12, toMonth: null, expected: [2, 14, 26] },
])(
  'recurs every $intervalMonths months through toMonth $toMonth',
  ({ expected, ...recurrence }) => {
    const extraPayments = [buildExtraPayment({ month: 2, amount: 1_000_00, ...recurrence })];

    const { rows } = calculateOffer({ termMonths: 36, extraPayments });

    expect(rows.filter((row) => row.extra > 0).map((row) => row.period)).toEqual(expected);
  },
);
