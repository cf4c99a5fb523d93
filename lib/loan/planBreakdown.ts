import { sumBy } from './arithmetic';
import type { PaymentPlan } from './buildPaymentPlan';
import { MONTHS_PER_YEAR } from './calendar';
import type { ScheduleRow } from './types';

export const MONEY_COLUMNS = [
  'openingBalance',
  'interest',
  'principal',
  'fees',
  'extra',
  'installment',
  'closingBalance',
] as const;
type MoneyColumn = (typeof MONEY_COLUMNS)[number];

export type LoanYear = Readonly<{
  /** 1 for rows 1 to 12. */
  yearNumber: number;
  rows: readonly ScheduleRow[];
}>;

export const COST_CATEGORIES = ['principal', 'interest', 'fees'] as const;
export type CostSplit = Readonly<Record<(typeof COST_CATEGORIES)[number], number>>;

export function listLoanYears(rows: readonly ScheduleRow[]): LoanYear[] {
  const yearCount = Math.ceil(rows.length / MONTHS_PER_YEAR);
  return Array.from({ length: yearCount }, (_, index) => ({
    yearNumber: index + 1,
    rows: rows.slice(index * MONTHS_PER_YEAR, (index + 1) * MONTHS_PER_YEAR),
  }));
}

/** Returns null for the balance columns, whose sum has no meaning. */
export function sumColumn(rows: readonly ScheduleRow[], column: MoneyColumn): number | null {
  if (column === 'openingBalance' || column === 'closingBalance') return null;
  return sumBy(rows, (row) => row[column]);
}

/** Returns the balance after `month` installments: 0 once the loan is repaid. */
export function getBalance(rows: readonly ScheduleRow[], month: number): number {
  return rows.at(month)?.openingBalance ?? 0;
}

/** Returns the balance at the disbursement and after each row. The index is the month. */
export function listBalances(rows: readonly ScheduleRow[]): number[] {
  return [...rows.map((row) => row.openingBalance), 0];
}

/** Returns the fees that are paid on top of the installments, which repay the financed ones. */
export function getUnfinancedFeeTotal(plan: PaymentPlan): number {
  return plan.totalFees - plan.upfrontFees.financed;
}

/** Returns the extra payment that every month includes. The last row pays only what is left. */
export function getMonthlyExtra({ rows }: PaymentPlan): number {
  return rows.length > 2 ? Math.min(...rows.slice(0, -1).map((row) => row.extra)) : 0;
}

/** Returns the first installment plus the extra payment of every month. */
export function getMonthlyPayment(plan: PaymentPlan): number {
  return plan.installment + getMonthlyExtra(plan);
}

/**
 * Splits `plan.totalPaid` by loan year. Month-0 fees belong to year 1. A financed fee is repaid
 * through the principal column, so it is deducted from the earliest principal to count once.
 */
export function listYearlyCosts(plan: PaymentPlan): CostSplit[] {
  let undeductedFees = plan.upfrontFees.financed;
  return listLoanYears(plan.rows).map(({ yearNumber, rows }) => {
    const repaidBalance = sumBy(rows, (row) => row.principal + row.extra);
    const deduction = Math.min(undeductedFees, repaidBalance);
    undeductedFees -= deduction;
    return {
      principal: repaidBalance - deduction,
      interest: sumBy(rows, (row) => row.interest),
      fees: sumBy(rows, (row) => row.fees) + (yearNumber === 1 ? plan.totalUpfrontFees : 0),
    };
  });
}
