import * as fc from 'fast-check';

import { buildFee, buildOffer } from '../../../dev/builders';
import { buildPaymentPlan } from '../../../lib/loan/buildPaymentPlan';
import { findRootByBisection } from '../../../lib/loan/rootFinding';
import { solveAmount } from '../../../lib/loan/solveAmount';
import { solveIrr } from '../../../lib/loan/solveIrr';
import { solveRate } from '../../../lib/loan/solveRate';
import { plainOfferArbitrary } from '../../fixtures/loanArbitraries';

describe('solveIrr', () => {
  it.each([
    { netAmount: 0, outflows: [100] },
    { netAmount: 100, outflows: [] },
    { netAmount: 100, outflows: [0, 0] },
    { netAmount: 100, outflows: [40, 40] },
    { netAmount: 100, outflows: [NaN] },
  ])('returns null for netAmount $netAmount and outflows $outflows', ({ netAmount, outflows }) => {
    expect(solveIrr(netAmount, outflows)).toBeNull();
  });

  it('returns 0 when the outflows fall short by floating-point error alone', () => {
    expect(solveIrr(1, Array(10).fill(0.1))).toBe(0);
  });
});

describe('findRootByBisection', () => {
  const evaluateParabola = (x: number) => ({ value: x * x - 2, derivative: 2 * x });

  it('converges between bounds of opposite sign', () => {
    expect(findRootByBisection(evaluateParabola, 0, 2)).toBeCloseTo(Math.SQRT2, 9);
  });

  it('returns null between bounds of the same sign', () => {
    expect(findRootByBisection(evaluateParabola, 0, 1)).toBeNull();
  });
});

describe('solveRate', () => {
  it('finds 70.63 % AE behind 12 payments of 165,000 on 1,500,000', () => {
    expect(solveRate(buildOffer({ amount: 1_500_000_00 }), 165_000_00, 100)).toBeCloseTo(70.63, 2);
  });

  it('finds a rate at which the total is 12 × 165,000', () => {
    const offer = buildOffer({ amount: 1_500_000_00 });

    const rateValue = solveRate(offer, 165_000_00, 100) ?? NaN;

    expect(buildPaymentPlan({ ...offer, rateValue }, 100).totalPaid).toBe(1_980_000_00);
  });

  it('returns null when the payments total less than the amount', () => {
    expect(solveRate(buildOffer({ amount: 1_500_000_00 }), 100_000_00, 100)).toBeNull();
  });

  it('returns 0 for an interest-free installment that was rounded down', () => {
    expect(solveRate(buildOffer({ amount: 1_000_000_00 }), 83_333_00, 100)).toBe(0);
  });

  it('returns a rate that reproduces any displayed installment', () => {
    const frenchOffers = plainOfferArbitrary.filter(
      (offer) => offer.amortizationSystem === 'FRENCH' && offer.amount > 1_000,
    );
    fc.assert(
      fc.property(frenchOffers, (offer) => {
        const { installment } = buildPaymentPlan(offer, 1);

        const rateValue = solveRate(offer, installment, 1) ?? NaN;

        expect(buildPaymentPlan({ ...offer, rateValue }, 1).installment).toBe(installment);
      }),
    );
  });
});

describe('solveAmount', () => {
  // The present values of 500,000 and 490,000 a month, computed with 60-digit decimals.
  it.each([
    { monthlyFee: 0, expected: 13_144_729_00 },
    { monthlyFee: 10_000_00, expected: 12_881_834_00 },
    { monthlyFee: 500_001_00, expected: 0 },
  ])(
    'finds $expected for a budget of 500,000 with a monthly fee of $monthlyFee',
    ({ monthlyFee, expected }) => {
      const terms = buildOffer({ termMonths: 36, fees: [buildFee({ value: monthlyFee })] });

      expect(solveAmount(terms, 500_000_00)).toBe(expected);
    },
  );

  it('solves the largest budget over the longest term', () => {
    const terms = buildOffer({ currency: 'USD', rateValue: 0, termMonths: 360 });

    expect(solveAmount(terms, 1e13)).toBe(360e13);
  });
});
