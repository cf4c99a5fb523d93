import { roundToDecimals } from './arithmetic';
import { getInitialLoanState } from './buildSchedule';
import { getFirstPayment } from './getFirstPayment';
import { getRateValue } from './rates';
import { solveIrr } from './solveIrr';
import type { LoanTerms } from './types';

const MIN_DECIMAL_COUNT = 2;
const MAX_DECIMAL_COUNT = 14;

/**
 * Returns the rate, in `terms.rateType`, of a loan repaid in fixed payments of `installment`, or
 * null when they total less than the balance. `terms.rateValue` is ignored. The rate has the
 * fewest decimals that reproduce the sum of the installments at `roundingIncrement`.
 */
export function solveRate(
  terms: LoanTerms,
  installment: number,
  roundingIncrement: number,
): number | null {
  const fixedTerms: LoanTerms = { ...terms, amortizationSystem: 'FRENCH', rateChanges: [] };
  const outflows = new Array<number>(terms.termMonths).fill(installment);
  const getInstallmentError = (rateValue: number): number =>
    Math.abs(getFirstPayment({ ...fixedTerms, rateValue }).installment - installment);

  // An interest-free installment that was rounded down totals slightly less than the balance.
  if (getInstallmentError(0) < roundingIncrement / 2) return 0;
  const monthlyRate = solveIrr(getInitialLoanState(fixedTerms).balance, outflows);
  if (monthlyRate === null) return null;

  const exactValue = getRateValue(monthlyRate, terms.rateType);
  for (let decimalCount = MIN_DECIMAL_COUNT; decimalCount <= MAX_DECIMAL_COUNT; decimalCount++) {
    const rateValue = roundToDecimals(exactValue, decimalCount);
    if (getInstallmentError(rateValue) * terms.termMonths < roundingIncrement / 2) return rateValue;
  }
  return exactValue;
}
