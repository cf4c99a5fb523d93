import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { HistoryList } from './HistoryList';
import { HistoryTitle } from './HistoryTitle';
import { NameSearchInput } from './NameSearchInput';
import { SelectionFooter } from './SelectionFooter';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useComparisonStore, useSimulationStore } from '../../hooks/useStores';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

function EmptyHistory(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  return (
    <ScrollView contentContainerClassName="px-4 pb-6 pt-2">
      <EmptyState
        icon="time-outline"
        title={getText('history.emptyTitle')}
        message={getText('history.emptyMessage')}
        action={{
          label: getText('common.newSimulation'),
          icon: 'add',
          onPress: () => pushRoute('/product-picker'),
        }}
      />
    </ScrollView>
  );
}

export function HistoryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // The list renders after the keystroke is drawn, so typing never waits for it.
  const deferredQuery = useDeferredValue(query);
  const isEmpty = useSimulationStore((state) => state.simulations.length === 0);
  const isSelecting = useComparisonStore((state) => state.isSelecting);

  return (
    <Screen>
      <View className="gap-4 px-4 pb-2">
        <HistoryTitle />
        {!isEmpty && <NameSearchInput query={query} onQueryChange={setQuery} />}
      </View>
      <ScreenBody>
        {isEmpty ? (
          <EmptyHistory />
        ) : (
          <HistoryList query={deferredQuery} onQueryChange={setQuery} />
        )}
      </ScreenBody>
      {isSelecting && <SelectionFooter />}
    </Screen>
  );
}
