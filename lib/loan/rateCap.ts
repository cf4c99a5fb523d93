import { roundToDecimals } from './arithmetic';
import { convertRate } from './rates';
import type { Rate, RateType } from './types';

/** Caps are published with two decimals. */
const CAP_DECIMAL_COUNT = 2;
const CAP_RESOLUTION = 10 ** -CAP_DECIMAL_COUNT;

/** Compares an AE rate as entered, and any other rate at the precision of a published cap. */
export function isRateAboveCap(rate: Rate, capAE: number): boolean {
  if (rate.rateType === 'AE') return rate.rateValue > capAE;
  return roundToDecimals(convertRate(rate, 'AE'), CAP_DECIMAL_COUNT) > capAE;
}

/** Expresses `capAE` in `rateType`, rounded so that the result is itself within the cap. */
export function convertCap(capAE: number, rateType: RateType): Rate {
  const cap: Rate = { rateType: 'AE', rateValue: capAE };
  if (rateType === 'AE') return cap;

  const nearestValue = roundToDecimals(convertRate(cap, rateType), CAP_DECIMAL_COUNT);
  const nearestRate = { rateType, rateValue: nearestValue };
  if (!isRateAboveCap(nearestRate, capAE)) return nearestRate;
  return { rateType, rateValue: roundToDecimals(nearestValue - CAP_RESOLUTION, CAP_DECIMAL_COUNT) };
}
