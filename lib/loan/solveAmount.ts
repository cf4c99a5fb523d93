import { getFirstPayment } from './getFirstPayment';
import { CASH_UNITS } from './money';
import type { LoanTerms } from './types';

/**
 * Returns the amount, to the nearest cash unit, whose first installment plus recurring fees
 * equals `monthlyBudget`; 0 when the fees alone exceed it. `terms.amount` is ignored.
 */
export function solveAmount(terms: LoanTerms, monthlyBudget: number): number {
  const cashUnit = CASH_UNITS[terms.currency];
  const isWithinBudget = (unitCount: number): boolean => {
    // Tests the smallest amount that rounds to `unitCount`.
    const payment = getFirstPayment({ ...terms, amount: (unitCount - 0.5) * cashUnit });
    return payment.installment + payment.recurringFees <= monthlyBudget;
  };

  // Binary search. The upper bound exceeds even an interest-free loan without fees.
  let affordableCount = 0;
  let unaffordableCount = Math.ceil((monthlyBudget * terms.termMonths) / cashUnit) + 1;
  while (unaffordableCount - affordableCount > 1) {
    const midpoint = Math.floor((affordableCount + unaffordableCount) / 2);
    if (isWithinBudget(midpoint)) affordableCount = midpoint;
    else unaffordableCount = midpoint;
  }
  return affordableCount * cashUnit;
}
