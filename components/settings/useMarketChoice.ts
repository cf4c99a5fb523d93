import { useLocalizer } from '../../hooks/useLocalizer';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettingsStore } from '../../hooks/useStores';
import { MARKET_CODES, MARKET_DEFAULTS, type MarketCode } from '../../lib/market/markets';
import type { ChoiceProps } from '../ui/choice';

/** The market sheet of Home and Settings. Changing the market also resets the decimals. */
export function useMarketChoice(): ChoiceProps<MarketCode> & { message: string } {
  const { getText } = useLocalizer();
  const saveSettings = useSaveSettings();
  const selectedValue = useSettingsStore((state) => state.settings.marketCode);
  return {
    label: getText('settings.market'),
    message: getText('settings.marketMessage'),
    options: MARKET_CODES.map((marketCode) => ({
      value: marketCode,
      label: getText(`markets.${marketCode}.name`),
      description: getText(`markets.${marketCode}.currencyName`),
    })),
    selectedValue,
    onSelect: (marketCode) =>
      saveSettings({ marketCode, decimals: MARKET_DEFAULTS[marketCode].decimals }),
  };
}
