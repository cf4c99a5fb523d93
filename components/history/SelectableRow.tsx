import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useComparisonStore } from '../../hooks/useStores';
import { MAX_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import type { Simulation } from '../../lib/simulation/simulation';
import { SimulationRow } from '../simulation/SimulationRow';
import { SelectionMark } from '../ui/SelectionMark';

type Props = { simulation: Simulation };

export function SelectableRow({ simulation }: Props): ReactElement {
  const isSelected = useComparisonStore((state) => state.selectedIds.includes(simulation.id));
  const isSelectionFull = useComparisonStore(
    (state) => state.selectedIds.length === MAX_COMPARISON_SIZE,
  );
  const toggleId = useComparisonStore((state) => (isSelected ? state.deselectId : state.selectId));
  return (
    <SimulationRow
      role="checkbox"
      aria-checked={isSelected}
      disabled={isSelectionFull && !isSelected}
      simulation={simulation}
      leading={<SelectionMark isSelected={isSelected} />}
      hasHaptics
      onPress={() => {
        // The search keyboard would cover the Compare button.
        Keyboard.dismiss();
        toggleId(simulation.id);
      }}
    />
  );
}
