import * as fc from 'fast-check';

import { sumBy } from '../../../lib/loan/arithmetic';
import { convertRate } from '../../../lib/loan/rates';
import {
  amountArbitrary,
  offerArbitrary,
  plainOfferArbitrary,
} from '../../fixtures/loanArbitraries';
import { calculateOffer } from '../../support/calculateOffer';

const FIXED_POINT_SCALE = 10n ** 60n;

/** The textbook recurrence, principal = installment − interest, in 60-digit fixed point. */
function listReferenceBalances(amount: number, monthlyBasisPoints: number, termMonths: number) {
  const rate = BigInt(monthlyBasisPoints);
  const growth = (10_000n + rate) ** BigInt(termMonths);
  let balance = BigInt(amount) * FIXED_POINT_SCALE;
  const installment =
    (balance * rate * growth) / (10_000n * (growth - 10_000n ** BigInt(termMonths)));
  return Array.from({ length: termMonths }, () => {
    balance -= installment - (balance * rate) / 10_000n;
    return Number(balance) / Number(FIXED_POINT_SCALE);
  });
}

it('repays the opening balance with principal and extra payments', () => {
  fc.assert(
    fc.property(offerArbitrary, (offer) => {
      const { rows } = calculateOffer(offer);

      expect(sumBy(rows, (row) => row.principal + row.extra)).toBeCloseTo(
        rows[0].openingBalance,
        0,
      );
    }),
  );
});

it('reaches a balance of exactly 0 within the term', () => {
  fc.assert(
    fc.property(offerArbitrary, (offer) => {
      const { rows } = calculateOffer(offer);

      expect(rows.length).toBeLessThanOrEqual(offer.termMonths);
      expect(rows.at(-1)?.closingBalance).toBe(0);
    }),
  );
});

it('gives a fixed-rate loan without fees an APR equal to its AE', () => {
  fc.assert(
    fc.property(plainOfferArbitrary, (offer) => {
      expect(calculateOffer(offer).summary.aprPercent).toBeCloseTo(convertRate(offer, 'AE'), 6);
    }),
  );
});

it('finds a finite APR for every valid loan', () => {
  fc.assert(
    fc.property(offerArbitrary, (offer) =>
      Number.isFinite(calculateOffer(offer).summary.aprPercent),
    ),
  );
});

it('keeps every balance within half a minor unit of an exact calculation', () => {
  const basisPoints = fc.integer({ min: 1, max: 958 });
  fc.assert(
    fc.property(
      amountArbitrary,
      basisPoints,
      fc.integer({ min: 1, max: 360 }),
      (amount, monthlyBasisPoints, termMonths) => {
        const expected = listReferenceBalances(amount, monthlyBasisPoints, termMonths);

        const { rows } = calculateOffer({
          amount,
          rateType: 'MN',
          rateValue: monthlyBasisPoints / 100,
          termMonths,
        });

        const errors = rows.map((row, index) => Math.abs(row.closingBalance - expected[index]));
        expect(Math.max(...errors)).toBeLessThanOrEqual(0.5);
      },
    ),
  );
});
