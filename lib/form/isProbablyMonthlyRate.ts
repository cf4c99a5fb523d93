import type { Rate } from '../loan/types';
import type { MarketCode } from '../market/markets';

const MIN_PLAUSIBLE_ANNUAL_PERCENT = 4;

/** Colombian lenders often quote a monthly rate, which understates the cost when read as annual. */
export function isProbablyMonthlyRate(
  { rateType, rateValue }: Rate,
  marketCode: MarketCode,
): boolean {
  return (
    marketCode === 'CO' &&
    rateType !== 'MN' &&
    rateValue > 0 &&
    rateValue < MIN_PLAUSIBLE_ANNUAL_PERCENT
  );
}
