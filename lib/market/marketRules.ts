import { z } from 'zod';

import { MARKET_CODES, type MarketCode } from './markets';
import bundledRules from '../../constants/marketRules.json';
import { countDaysBetween } from '../dates/localDate';
import { MAX_RATE_AE } from '../loan/limits';
import { CURRENCIES, type Currency, type IsoDate } from '../loan/types';

const MAX_CAP_AGE_DAYS = 45;

export const marketRuleSchema = z.object({
  code: z.enum(MARKET_CODES),
  currency: z.enum(CURRENCIES),
  usuryCapAE: z.number().positive().max(MAX_RATE_AE),
  capEffectiveDate: z.string().date(),
  userEdited: z.boolean(),
});

export type MarketRule = Readonly<z.infer<typeof marketRuleSchema>>;
export type MarketRules = Readonly<Record<MarketCode, MarketRule>>;

export const BUNDLED_MARKET_RULES: MarketRules = {
  CO: marketRuleSchema.parse({ ...bundledRules.CO, userEdited: false }),
  US: marketRuleSchema.parse({ ...bundledRules.US, userEdited: false }),
};

export function getMarketCurrency(marketCode: MarketCode): Currency {
  return BUNDLED_MARKET_RULES[marketCode].currency;
}

export function isCapOutdated(rule: MarketRule, today: IsoDate): boolean {
  return countDaysBetween(rule.capEffectiveDate, today) > MAX_CAP_AGE_DAYS;
}

/** A newer bundled cap replaces a stored one, unless the user edited it. */
export function isSupersededByBundledRule(storedRule: MarketRule): boolean {
  const bundledDate = BUNDLED_MARKET_RULES[storedRule.code].capEffectiveDate;
  return !storedRule.userEdited && bundledDate > storedRule.capEffectiveDate;
}
