import { convertRate, listAppliedRates, roundRatePercent } from './rates';
import type { LoanTerms, Rate, RateType } from './types';

/** Caps are published with two decimals. */
const CAP_RESOLUTION = 0.01;

/** Compares an AE rate as entered, and any other rate at the precision of a published cap. */
export function isRateAboveCap(rate: Rate, capAE: number): boolean {
  if (rate.rateType === 'AE') return rate.rateValue > capAE;
  return roundRatePercent(convertRate(rate, 'AE')) > capAE;
}

/** Expresses `capAE` in `rateType`, rounded so that the result is itself within the cap. */
export function convertCap(capAE: number, rateType: RateType): Rate {
  const cap: Rate = { rateType: 'AE', rateValue: capAE };
  if (rateType === 'AE') return cap;

  const nearestValue = roundRatePercent(convertRate(cap, rateType));
  const nearestRate = { rateType, rateValue: nearestValue };
  if (!isRateAboveCap(nearestRate, capAE)) return nearestRate;
  return { rateType, rateValue: roundRatePercent(nearestValue - CAP_RESOLUTION) };
}

export function findRateAboveCap(
  terms: LoanTerms,
  finalTerm: number,
  capAE: number,
): Rate | undefined {
  return listAppliedRates(terms, finalTerm).find((rate) => isRateAboveCap(rate, capAE));
}
