import { findRootByBisection, findRootByNewton, type Evaluation } from './rootFinding';

/** The outflows of an interest-free loan can sum to slightly less than its amount. */
const ZERO_RATE_TOLERANCE = 1e-12;

/** Evaluates Σ outflow[k] / (1 + rate)^(k + 1) − netAmount and its derivative by Horner's method. */
function evaluateNetPresentValue(
  netAmount: number,
  outflows: readonly number[],
  rate: number,
): Evaluation {
  const discount = 1 / (1 + rate);
  let polynomial = 0;
  let polynomialDerivative = 0;
  for (let index = outflows.length - 1; index >= 0; index--) {
    polynomialDerivative = polynomialDerivative * discount + polynomial;
    polynomial = polynomial * discount + outflows[index];
  }
  return {
    value: polynomial * discount - netAmount,
    derivative: -(polynomial + polynomialDerivative * discount) * discount * discount,
  };
}

/**
 * Returns the monthly rate, as a fraction, at which `outflows` (months 1, 2, …) are worth
 * `netAmount` at month 0, or null when no rate of 0 or more is.
 *
 * `initialRate` must not exceed the root. The present value is convex and decreasing in the rate,
 * so Newton's method cannot overshoot from there.
 */
export function solveIrr(
  netAmount: number,
  outflows: readonly number[],
  initialRate: number = 0,
): number | null {
  if (netAmount <= 0) return null;

  const evaluateAt = (rate: number): Evaluation =>
    evaluateNetPresentValue(netAmount, outflows, rate);
  const newtonRoot = findRootByNewton(evaluateAt, initialRate);
  if (newtonRoot !== null && newtonRoot >= -ZERO_RATE_TOLERANCE) return Math.max(newtonRoot, 0);
  return findRootByBisection(evaluateAt, 0, 1);
}
