import { buildFee } from '../../../dev/builders';
import type { Fee } from '../../../lib/loan/types';
import { calculateOffer } from '../../support/calculateOffer';

/** Opening balances of 300, 200 and 100; interest of 30, 20 and 10. */
const SMALL_LOAN = {
  amount: 300_00,
  rateType: 'MN',
  rateValue: 10,
  termMonths: 3,
  amortizationSystem: 'CONSTANT_PRINCIPAL',
} as const;

it.each<[Partial<Fee>, number[]]>([
  [{ kind: 'FIXED_MONTHLY', value: 5_00 }, [5_00, 5_00, 5_00]],
  [{ kind: 'FIXED_MONTHLY', value: 5_00, fromMonth: 2, toMonth: 2 }, [0, 5_00, 0]],
  [{ kind: 'PCT_BALANCE', value: 1 }, [3_00, 2_00, 1_00]],
  [{ kind: 'PCT_INTEREST', value: 50 }, [15_00, 10_00, 5_00]],
  [{ kind: 'ONE_TIME', value: 7_00, fromMonth: 2 }, [0, 7_00, 0]],
  [{ kind: 'ONE_TIME_PCT', value: 5, minimumAmount: 10_00 }, [15_00, 0, 0]],
  [{ kind: 'ONE_TIME_PCT', value: 1, minimumAmount: 10_00 }, [10_00, 0, 0]],
])('charges %j as %j', (fee, expected) => {
  const { rows } = calculateOffer({ ...SMALL_LOAN, fees: [buildFee(fee)] });

  expect(rows.map((row) => row.fees)).toEqual(expected);
});

describe.each([
  { isFinanced: false, expectedBalance: 300_00 },
  { isFinanced: true, expectedBalance: 330_00 },
])('a month-0 fee with isFinanced $isFinanced', ({ isFinanced, expectedBalance }) => {
  const fees = [buildFee({ kind: 'ONE_TIME', value: 30_00, fromMonth: 0, isFinanced })];
  const { rows, summary } = calculateOffer({ ...SMALL_LOAN, rateValue: 0, fees });

  it(`opens with a balance of ${expectedBalance}`, () => {
    expect(rows[0].openingBalance).toBe(expectedBalance);
  });

  it('counts once in the totals', () => {
    expect(summary).toMatchObject({ totalFees: 30_00, totalPaid: 330_00 });
  });
});

// Computed with 80-digit decimals.
it.each<[Partial<Fee>, number]>([
  [{ kind: 'FIXED_MONTHLY', value: 10_000_00 }, 26.55],
  [{ kind: 'ONE_TIME', value: 300_000_00, fromMonth: 0 }, 31.46],
])('includes %j in an APR of %d', (fee, expected) => {
  expect(calculateOffer({ fees: [buildFee(fee)] }).summary.aprPercent).toBeCloseTo(expected, 2);
});
