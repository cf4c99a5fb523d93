import type { RateType } from '../loan/types';

export const MARKET_CODES = ['CO', 'US'] as const;
export type MarketCode = (typeof MARKET_CODES)[number];

export type DecimalCount = 0 | 2;

type MarketDefaults = Readonly<{ rateType: RateType; decimals: DecimalCount }>;

export const MARKET_DEFAULTS: Record<MarketCode, MarketDefaults> = {
  CO: { rateType: 'AE', decimals: 0 },
  US: { rateType: 'AN', decimals: 2 },
};
