import { createContext, useContext, useMemo } from 'react';

import { useSettingsStore } from './useStores';
import type { Language } from '../lib/i18n/language';
import { LOCALIZERS, type Localizer } from '../lib/i18n/localizer';
import { createMarketLocalizer, type MarketLocalizer } from '../lib/i18n/marketLocalizer';
import type { MarketCode } from '../lib/market/markets';

export const LanguageContext = createContext<Language>('en');

export function useLocalizer(): Localizer {
  return LOCALIZERS[useContext(LanguageContext)];
}

export function useMarketLocalizer(marketCode: MarketCode): MarketLocalizer {
  const localizer = useLocalizer();
  const settings = useSettingsStore((state) => state.settings);
  return useMemo(
    () => createMarketLocalizer(localizer, marketCode, settings),
    [localizer, marketCode, settings],
  );
}
