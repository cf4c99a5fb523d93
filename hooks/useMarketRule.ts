import { useSettingsStore } from './useStores';
import type { MarketRule } from '../lib/market/marketRules';
import type { MarketCode } from '../lib/market/markets';

export function useMarketRule(marketCode: MarketCode): MarketRule {
  return useSettingsStore((state) => state.marketRules[marketCode]);
}
