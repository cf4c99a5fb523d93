// The schedule tracks the principal part of the installment, not the installment A itself.
// `A − interest` cancels to rounding noise at high rates and long terms; these forms do not.

import type { AmortizationSystem } from './types';

/** Returns the monthly growth of the principal part, as a fraction. */
export function getPrincipalGrowthRate(system: AmortizationSystem, monthlyRate: number): number {
  return system === 'CONSTANT_PRINCIPAL' ? 0 : monthlyRate;
}

/** Returns the first of the principal parts that repay `balance` in `remainingMonths`. */
export function getPrincipalPart(
  balance: number,
  growthRate: number,
  remainingMonths: number,
): number {
  if (growthRate === 0) return balance / remainingMonths;
  return (balance * growthRate) / Math.expm1(remainingMonths * Math.log1p(growthRate));
}

/** Returns the fractional number of months that a SHORTEN_TERM payment of `extra` removes. */
export function getMonthsSaved(extra: number, growthRate: number, nextPrincipal: number): number {
  if (growthRate === 0) return extra / nextPrincipal;
  return Math.log1p((extra * growthRate) / nextPrincipal) / Math.log1p(growthRate);
}
