import { MARKET_DEFAULTS, type DecimalCount, type MarketCode } from '../market/markets';

export const LANGUAGE_SETTINGS = ['system', 'es', 'en'] as const;
export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;

export type Settings = Readonly<{
  language: (typeof LANGUAGE_SETTINGS)[number];
  marketCode: MarketCode;
  decimals: DecimalCount;
  theme: (typeof THEME_SETTINGS)[number];
}>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  marketCode: 'CO',
  decimals: MARKET_DEFAULTS.CO.decimals,
  theme: 'dark',
};
