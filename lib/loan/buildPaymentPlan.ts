import { sumBy } from './arithmetic';
import { calculateLoan } from './calculateLoan';
import { getLifetimeFeeCharge, getUpfrontFees, type UpfrontFees } from './fees';
import { roundToIncrement } from './money';
import { roundSchedule } from './roundSchedule';
import type { Fee, LoanTerms, ScheduleRow } from './types';

type FeeTotal = Readonly<{ fee: Fee; total: number }>;

/** A loan as it is displayed: every amount is rounded, and the totals are the rows' sums. */
export type PaymentPlan = Readonly<{
  rows: readonly ScheduleRow[];
  amount: number;
  amountReceived: number;
  upfrontFees: UpfrontFees;
  totalUpfrontFees: number;
  installment: number;
  /** The first installment plus the fees of row 1. */
  firstPayment: number;
  totalInterest: number;
  totalFees: number;
  totalExtra: number;
  totalPaid: number;
  /** One entry for each fee; the totals sum to `totalFees`. */
  feeTotals: readonly FeeTotal[];
  aprPercent: number | null;
  finalTerm: number;
}>;

/** Splits `roundedTotal` in proportion to `exactTotals`, in multiples of `roundingIncrement`. */
function allocateFeeTotals(
  exactTotals: readonly FeeTotal[],
  roundedTotal: number,
  roundingIncrement: number,
): FeeTotal[] {
  const exactTotal = sumBy(exactTotals, ({ total }) => total);
  const scale = exactTotal === 0 ? 0 : roundedTotal / exactTotal;
  let exactSum = 0;
  let allocatedSum = 0;
  return exactTotals.map(({ fee, total }) => {
    exactSum += total;
    const allocation = roundToIncrement(exactSum * scale, roundingIncrement) - allocatedSum;
    allocatedSum += allocation;
    return { fee, total: allocation };
  });
}

/** Returns the rows and totals of `terms`, rounded to `roundingIncrement` minor units. */
export function buildPaymentPlan(terms: LoanTerms, roundingIncrement: number): PaymentPlan {
  // A plan holds no usury status, so it needs no cap and stays valid when the cap is edited.
  const { rows: exactRows, summary } = calculateLoan(terms, Infinity);
  const rows = roundSchedule(exactRows, roundingIncrement);
  const amount = roundToIncrement(terms.amount, roundingIncrement);
  const installment = roundToIncrement(summary.installment, roundingIncrement);
  const financed = rows[0].openingBalance - amount;
  const withheld = roundToIncrement(getUpfrontFees(terms).withheld, roundingIncrement);
  const totalInterest = sumBy(rows, (row) => row.interest);
  const totalUpfrontFees = financed + withheld;
  const totalFees = totalUpfrontFees + sumBy(rows, (row) => row.fees);
  const exactFeeTotals = terms.fees.map((fee) => ({
    fee,
    total: getLifetimeFeeCharge(fee, terms.amount, exactRows),
  }));

  return {
    rows,
    amount,
    amountReceived: amount - withheld,
    upfrontFees: { financed, withheld },
    totalUpfrontFees,
    installment,
    firstPayment: installment + rows[0].fees,
    totalInterest,
    totalFees,
    totalExtra: sumBy(rows, (row) => row.extra),
    totalPaid: amount + totalInterest + totalFees,
    feeTotals: allocateFeeTotals(exactFeeTotals, totalFees, roundingIncrement),
    aprPercent: summary.aprPercent,
    finalTerm: summary.finalTerm,
  };
}
