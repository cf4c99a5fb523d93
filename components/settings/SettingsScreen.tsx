import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AboutRow } from './AboutRow';
import { CapRow } from './CapRow';
import { PreferenceRows } from './PreferenceRows';
import { useLocalizer } from '../../hooks/useLocalizer';
import { MARKET_CODES } from '../../lib/market/markets';
import { LargeTitle } from '../ui/LargeTitle';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { Section } from '../ui/Section';

export function SettingsScreen(): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Screen>
      <ScreenBody>
        <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
          <LargeTitle title={getText('tabs.settings')} />
          <Section title={getText('settings.preferences')}>
            <PreferenceRows />
          </Section>
          <Section title={getText('usury.title')}>
            <RowGroup>
              {MARKET_CODES.map((marketCode) => (
                <CapRow key={marketCode} marketCode={marketCode} showsMarketName />
              ))}
            </RowGroup>
          </Section>
          <Section title={getText('settings.app')}>
            <RowGroup>
              <AboutRow />
            </RowGroup>
          </Section>
        </ScrollView>
      </ScreenBody>
    </Screen>
  );
}
