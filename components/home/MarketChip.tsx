import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettingsStore } from '../../hooks/useStores';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { getMarketCurrency } from '../../lib/market/marketRules';
import { useMarketChoice } from '../settings/useMarketChoice';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

export function MarketChip(): ReactElement {
  const { getText } = useLocalizer();
  const sheet = useDisclosure();
  const marketChoice = useMarketChoice();
  const marketCode = useSettingsStore((state) => state.settings.marketCode);
  const market = joinDetails(
    getText(`markets.${marketCode}.shortName`),
    getMarketCurrency(marketCode),
  );
  return (
    <>
      <Chip
        aria-label={getText('home.changeMarket', { market })}
        label={market}
        icon="location-outline"
        onPress={sheet.onOpen}
      />
      <OptionSheet disclosure={sheet} {...marketChoice} />
    </>
  );
}
