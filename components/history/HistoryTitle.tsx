import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useComparisonStore, useSimulationStore } from '../../hooks/useStores';
import { MIN_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import { Chip } from '../ui/Chip';
import { LargeTitle } from '../ui/LargeTitle';

export function HistoryTitle(): ReactElement {
  const { getText } = useLocalizer();
  const simulationCount = useSimulationStore((state) => state.simulations.length);
  const { isSelecting, startSelection, cancelSelection } = useComparisonStore((state) => state);
  const title = getText('tabs.history');

  if (isSelecting) {
    return (
      <LargeTitle
        title={title}
        subtitle={getText('history.selectPrompt')}
        action={<Chip label={getText('common.cancel')} onPress={cancelSelection} />}
      />
    );
  }
  return (
    <LargeTitle
      title={title}
      subtitle={getText('history.count', { count: simulationCount })}
      action={
        simulationCount >= MIN_COMPARISON_SIZE && (
          <Chip
            label={getText('compare.title')}
            icon="git-compare-outline"
            onPress={startSelection}
          />
        )
      }
    />
  );
}
