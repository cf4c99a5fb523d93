import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BalanceOverlayCard } from './BalanceOverlayCard';
import { ComparisonTable } from './ComparisonTable';
import { useComparisonColumns } from './useComparisonColumns';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useComparisonStore, useSimulationStore } from '../../hooks/useStores';
import { createComparisonNotice } from '../../lib/descriptions/createComparisonNotice';
import { hasMixedCurrencies, MIN_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { NavigationHeader } from '../ui/NavigationHeader';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

export function CompareScreen(): ReactElement {
  const { getText } = useLocalizer();
  const { openTab } = useScreenRouter();
  const insets = useSafeAreaInsets();
  const columns = useComparisonColumns();
  const savedCount = useSimulationStore((state) => state.simulations.length);
  const startSelection = useComparisonStore((state) => state.startSelection);

  function openSelection(): void {
    if (savedCount >= MIN_COMPARISON_SIZE) startSelection();
    openTab('/history');
  }

  return (
    <Screen>
      <NavigationHeader
        title={getText('compare.title')}
        action={
          <IconButton
            icon="checkbox-outline"
            label={getText('compare.change')}
            onPress={openSelection}
          />
        }
      />
      <ScreenBody bottomInset={insets.bottom}>
        <ScrollView>
          <View className="gap-4 px-4 pb-6 pt-1" style={{ marginBottom: insets.bottom }}>
            {columns.length < MIN_COMPARISON_SIZE ? (
              <EmptyState
                icon="git-compare-outline"
                title={getText('compare.tooFewTitle')}
                message={getText('compare.tooFewMessage')}
                action={{ label: getText('compare.openHistory'), onPress: openSelection }}
              />
            ) : (
              <>
                <Banner notice={createComparisonNotice(columns)} />
                {hasMixedCurrencies(columns) && (
                  <Banner
                    notice={{
                      tone: 'warning',
                      title: getText('compare.mixedCurrencies'),
                      message: getText('compare.mixedCurrenciesDetail'),
                    }}
                  />
                )}
                <ComparisonTable columns={columns} />
                <BalanceOverlayCard columns={columns} />
              </>
            )}
          </View>
        </ScrollView>
      </ScreenBody>
    </Screen>
  );
}
