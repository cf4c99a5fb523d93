import { buildSchedule } from './buildSchedule';
import { getUpfrontFees } from './fees';
import { findRateAboveCap } from './rateCap';
import { getMonthlyRate, getRateValue, listAppliedRates } from './rates';
import { solveIrr } from './solveIrr';
import type { LoanTerms, ScheduleRow, Summary } from './types';

type LoanResult = Readonly<{ rows: ScheduleRow[]; summary: Summary }>;

/** Returns the unrounded schedule and summary of validated `terms`. */
export function calculateLoan(terms: LoanTerms, usuryCapAE: number): LoanResult {
  const rows = buildSchedule(terms);
  const upfrontFees = getUpfrontFees(terms);
  const appliedRates = listAppliedRates(terms, rows.length);

  let totalInterest = 0;
  let totalFees = upfrontFees.financed + upfrontFees.withheld;
  const outflows = new Array<number>(rows.length);
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    totalInterest += row.interest;
    totalFees += row.fees;
    outflows[index] = row.installment + row.fees + row.extra;
  }

  // Fees only add cost, so the IRR is at least the lowest rate charged.
  const lowestMonthlyRate = Math.min(...appliedRates.map(getMonthlyRate));
  const monthlyIrr = solveIrr(terms.amount - upfrontFees.withheld, outflows, lowestMonthlyRate);

  const summary: Summary = {
    installment: rows[0].installment,
    totalPaid: terms.amount + totalInterest + totalFees,
    totalInterest,
    totalFees,
    aprPercent: monthlyIrr === null ? null : getRateValue(monthlyIrr, 'AE'),
    finalTerm: rows.length,
    exceedsCap: findRateAboveCap(terms, rows.length, usuryCapAE) !== undefined,
  };
  return { rows, summary };
}
