import type { ReactElement } from 'react';

import { useMarketChoice } from './useMarketChoice';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useSettingsStore } from '../../hooks/useStores';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../../lib/settings/settings';
import { RowGroup } from '../ui/RowGroup';
import { SelectRow } from '../ui/SelectRow';

const DECIMAL_COUNTS = [0, 2] as const;
const EXAMPLE_NUMBER = 1234567.89;

export function PreferenceRows(): ReactElement {
  const { getText, formatNumber } = useLocalizer();
  const settings = useSettingsStore((state) => state.settings);
  const saveSettings = useSaveSettings();
  const marketChoice = useMarketChoice();

  return (
    <RowGroup>
      <SelectRow
        icon="language-outline"
        label={getText('settings.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: getText(`settings.languages.${value}`),
        }))}
        selectedValue={settings.language}
        onSelect={(language) => saveSettings({ language })}
      />
      <SelectRow icon="location-outline" {...marketChoice} />
      <SelectRow
        icon="contrast-outline"
        label={getText('settings.theme')}
        options={THEME_SETTINGS.map((value) => ({
          value,
          label: getText(`settings.themes.${value}`),
        }))}
        selectedValue={settings.theme}
        onSelect={(theme) => saveSettings({ theme })}
      />
      <SelectRow
        icon="calculator-outline"
        label={getText('settings.decimals')}
        options={DECIMAL_COUNTS.map((value) => ({
          value,
          label: getText(`settings.decimalCounts.${value}`),
          description: getText('formats.money', { number: formatNumber(EXAMPLE_NUMBER, value) }),
        }))}
        selectedValue={settings.decimals}
        onSelect={(decimals) => saveSettings({ decimals })}
      />
    </RowGroup>
  );
}
