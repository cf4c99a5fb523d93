import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useComparisonStore } from '../../hooks/useStores';
import { MIN_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import { Button } from '../ui/Button';

export function SelectionFooter(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const selectedCount = useComparisonStore((state) => state.selectedIds.length);
  const cancelSelection = useComparisonStore((state) => state.cancelSelection);
  const canCompare = selectedCount >= MIN_COMPARISON_SIZE;
  useBackButton(useIsFocused(), cancelSelection);

  return (
    <View className="border-t border-border px-4 py-3">
      <Button
        label={
          canCompare
            ? getText('history.compareCount', { count: selectedCount })
            : getText('compare.title')
        }
        variant={canCompare ? 'primary' : 'unavailable'}
        onPress={() => pushRoute('/compare')}
      />
    </View>
  );
}
