import { getInitialLoanState } from './buildSchedule';
import { isOneTimeKind, sumFeeCharges } from './fees';
import type { LoanTerms } from './types';

/** Returns the installment and the recurring fees of row 1, without building the schedule. */
export function getFirstPayment(terms: LoanTerms): { installment: number; recurringFees: number } {
  const { balance, monthlyRate, nextPrincipal } = getInitialLoanState(terms);
  const interest = balance * monthlyRate;
  const fees = terms.fees.filter((fee) => !isOneTimeKind(fee.kind));
  const basis = { period: 1, openingBalance: balance, interest };
  return {
    installment: nextPrincipal + interest,
    recurringFees: sumFeeCharges({ amount: terms.amount, fees }, basis),
  };
}
