import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { LatestSimulationCard } from './LatestSimulationCard';
import { MarketChip } from './MarketChip';
import { RecentSimulations } from './RecentSimulations';
import { BRAND_MARK_SEGMENTS } from '../../constants/brandMark';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useSettingsStore, useSimulationStore } from '../../hooks/useStores';
import { RingChart } from '../charts/RingChart';
import { CapRow } from '../settings/CapRow';
import { OutdatedCapBanner } from '../settings/OutdatedCapBanner';
import { Button, type ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { LargeTitle } from '../ui/LargeTitle';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { Section } from '../ui/Section';
import { Caption } from '../ui/Typography';

const BRAND_MARK_SIZE = { diameter: 132, thickness: 12 };

export function HomeScreen(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const marketCode = useSettingsStore((state) => state.settings.marketCode);
  const simulations = useSimulationStore((state) => state.simulations);
  const newSimulationAction: ButtonProps = {
    label: getText('common.newSimulation'),
    icon: 'add',
    onPress: () => pushRoute('/product-picker'),
  };

  return (
    <Screen>
      <ScreenBody>
        <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
          <LargeTitle
            title={getText('tabs.home')}
            subtitle={getText('home.subtitle')}
            action={<MarketChip />}
          />
          <OutdatedCapBanner marketCode={marketCode} />
          {simulations.length === 0 ? (
            <EmptyState
              icon="calculator-outline"
              illustration={<RingChart segments={BRAND_MARK_SEGMENTS} size={BRAND_MARK_SIZE} />}
              title={getText('home.emptyTitle')}
              message={getText('home.emptyMessage')}
              action={newSimulationAction}
            />
          ) : (
            <>
              <LatestSimulationCard simulation={simulations[0]} />
              <Button {...newSimulationAction} />
              <RecentSimulations simulations={simulations} />
            </>
          )}
          <Section title={getText('usury.title')}>
            <RowGroup>
              <CapRow marketCode={marketCode} />
            </RowGroup>
          </Section>
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon name="lock-closed-outline" size={14} color="textTertiary" />
            <Caption className="shrink">{getText('home.privacy')}</Caption>
          </View>
        </ScrollView>
      </ScreenBody>
    </Screen>
  );
}
