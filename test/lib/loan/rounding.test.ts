import * as fc from 'fast-check';

import { buildExtraPayment } from '../../../dev/builders';
import { sumBy } from '../../../lib/loan/arithmetic';
import { buildPaymentPlan, type PaymentPlan } from '../../../lib/loan/buildPaymentPlan';
import { CASH_UNITS } from '../../../lib/loan/money';
import { listYearlyCosts, MONEY_COLUMNS } from '../../../lib/loan/planBreakdown';
import { roundSchedule } from '../../../lib/loan/roundSchedule';
import type { Offer } from '../../../lib/simulation/simulation';
import { offerArbitrary } from '../../fixtures/loanArbitraries';
import { calculateOffer } from '../../support/calculateOffer';

function assertForEveryPlan(
  assertPlan: (plan: PaymentPlan, offer: Offer, increment: number) => void,
) {
  fc.assert(
    fc.property(offerArbitrary, (offer) => {
      const increment = CASH_UNITS[offer.currency];
      assertPlan(buildPaymentPlan(offer, increment), offer, increment);
    }),
  );
}

it.each([
  { terms: { amount: 1_000_00, rateValue: 0, termMonths: 3 }, expected: [333_00, 333_00, 334_00] },
  { terms: { amount: 10_000_000_00 }, expected: [...Array(11).fill(934_525_00), 934_526_00] },
])('absorbs the rounding of $terms.amount in the last row', ({ terms, expected }) => {
  const rows = roundSchedule(calculateOffer(terms).rows, 100);

  expect(rows.map((row) => row.installment)).toEqual(expected);
});

it('makes every cell a non-negative multiple of the increment', () => {
  assertForEveryPlan(({ rows }, _, increment) => {
    const cells = rows.flatMap((row) => MONEY_COLUMNS.map((column) => row[column]));

    expect(cells.filter((cell) => cell < 0 || cell % increment !== 0)).toEqual([]);
  });
});

it('makes interest and principal add up to the installment', () => {
  assertForEveryPlan(({ rows }) => {
    expect(rows.filter((row) => row.interest + row.principal !== row.installment)).toEqual([]);
  });
});

it('derives each closing balance from its own row', () => {
  assertForEveryPlan(({ rows }) => {
    expect(
      rows.filter((row) => row.openingBalance - row.principal - row.extra !== row.closingBalance),
    ).toEqual([]);
  });
});

it('carries each closing balance to the next row, down to 0', () => {
  assertForEveryPlan(({ rows }) => {
    expect(
      rows.filter((row, index) => row.closingBalance !== (rows[index + 1]?.openingBalance ?? 0)),
    ).toEqual([]);
  });
});

it('keeps total interest within one increment of the exact total', () => {
  assertForEveryPlan((plan, offer, increment) => {
    expect(
      Math.abs(plan.totalInterest - calculateOffer(offer).summary.totalInterest),
    ).toBeLessThanOrEqual(increment);
  });
});

it('makes the rows and the withheld fees add up to totalPaid', () => {
  assertForEveryPlan(({ rows, upfrontFees, totalPaid }) => {
    expect(
      sumBy(rows, (row) => row.installment + row.fees + row.extra) + upfrontFees.withheld,
    ).toBe(totalPaid);
  });
});

it('makes the totals of each fee add up to totalFees', () => {
  assertForEveryPlan(({ feeTotals, totalFees }) => {
    expect(sumBy(feeTotals, ({ total }) => total)).toBe(totalFees);
  });
});

it('counts a financed fee once in the yearly costs', () => {
  assertForEveryPlan((plan) => {
    const years = listYearlyCosts(plan);

    expect(sumBy(years, (year) => year.principal)).toBe(plan.amount);
    expect(sumBy(years, (year) => year.fees)).toBe(plan.totalFees);
  });
});

it('closes the loan when the displayed balance is paid', () => {
  assertForEveryPlan(({ rows }, offer) => {
    const { period, closingBalance } = rows[Math.floor(rows.length / 2)];
    const payoff = buildExtraPayment({ month: period, amount: closingBalance });

    const { summary } = calculateOffer({
      ...offer,
      extraPayments: [...offer.extraPayments, payoff],
    });

    expect(summary.finalTerm).toBe(period);
  });
});

it('closes the loan when the displayed balance of an amount with centavos is paid', () => {
  const terms = { amount: 7_794_351_003_25, rateValue: 176.27, termMonths: 3 };
  const { closingBalance } = roundSchedule(calculateOffer(terms).rows, 100)[1];

  const { summary } = calculateOffer({
    ...terms,
    extraPayments: [buildExtraPayment({ month: 2, amount: closingBalance })],
  });

  expect(summary.finalTerm).toBe(2);
});
