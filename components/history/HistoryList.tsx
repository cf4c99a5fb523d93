import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { HistoryItem } from './HistoryItem';
import type { SearchProps } from './NameSearchInput';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSimulationStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { indexSimulations, searchHistory, type HistoryEntry } from '../../lib/simulation/history';
import { EmptyState } from '../ui/EmptyState';

/** The mounted part of the list, in screen heights. */
const WINDOW_SIZE = 5;
const ROWS_PER_SCREEN = 8;

function renderEntry({ item }: ListRenderItemInfo<HistoryEntry>): ReactElement {
  return <HistoryItem {...item} />;
}

export const HistoryList = memo(function HistoryList({
  query,
  onQueryChange,
}: SearchProps): ReactElement {
  const { getText } = useLocalizer();
  const today = useToday();
  const simulations = useSimulationStore((state) => state.simulations);
  const searchIndex = useMemo(() => indexSimulations(simulations, today), [simulations, today]);
  const entries = searchHistory(searchIndex, query);
  const unmatchedCount = simulations.length - entries.length;

  return (
    <FlatList
      // New matches start at the top, and mount one screen of rows before the rest. Neither a
      // deletion nor a keystroke that keeps the same matches changes the key.
      key={unmatchedCount}
      data={entries}
      keyExtractor={(entry) => entry.simulation.id}
      renderItem={renderEntry}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN / 2}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The bottom padding lets the last row scroll clear of a toast.
      contentContainerClassName="px-4 pb-20"
      ListEmptyComponent={
        <View className="pt-2">
          <EmptyState
            icon="search-outline"
            title={getText('history.noMatchTitle')}
            message={getText('history.noMatchMessage')}
            action={{
              label: getText('home.seeAll'),
              variant: 'secondary',
              onPress: () => onQueryChange(''),
            }}
          />
        </View>
      }
    />
  );
});
