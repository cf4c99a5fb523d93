import { buildOffer } from '../../dev/builders';
import { calculateLoan } from '../../lib/loan/calculateLoan';
import type { LoanTerms } from '../../lib/loan/types';

/** Calculates 10,000,000 pesos at 24 % AE over 12 months, changed by `overrides`. */
export function calculateOffer(overrides: Partial<LoanTerms> = {}, usuryCapAE = 29.27) {
  return calculateLoan(buildOffer(overrides), usuryCapAE);
}
