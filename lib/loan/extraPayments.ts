import { CASH_UNITS, roundToIncrement } from './money';
import type { Currency, ExtraPaymentMode, LoanTerms } from './types';

export type ExtraAmounts = Record<ExtraPaymentMode, number>;

/** Expands recurrences and sums each month's extra payments by mode. The index is the month. */
export function indexExtraAmounts(terms: LoanTerms): (ExtraAmounts | undefined)[] {
  const amountsByMonth = new Array<ExtraAmounts | undefined>(terms.termMonths + 1).fill(undefined);
  for (const payment of terms.extraPayments) {
    const lastMonth = payment.intervalMonths
      ? (payment.toMonth ?? terms.termMonths)
      : payment.month;
    for (let month = payment.month; month <= lastMonth; month += payment.intervalMonths || 1) {
      const amounts = amountsByMonth[month] ?? { SHORTEN_TERM: 0, LOWER_INSTALLMENT: 0 };
      amounts[payment.mode] += payment.amount;
      amountsByMonth[month] = amounts;
    }
  }
  return amountsByMonth;
}

/**
 * Returns how far the displayed balance of `period` can be below the exact one: half a cash unit
 * for each rounded installment, half for the interest carry, and whatever rounding took off
 * `startingBalance`. An extra payment that leaves no more than this closes the loan.
 */
export function getPayoffTolerance(
  period: number,
  startingBalance: number,
  currency: Currency,
): number {
  const cashUnit = CASH_UNITS[currency];
  const hiddenFraction = Math.max(startingBalance - roundToIncrement(startingBalance, cashUnit), 0);
  return ((period + 1) / 2) * cashUnit + hiddenFraction;
}
