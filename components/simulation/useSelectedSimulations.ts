import { useMemo } from 'react';

import { useComparisonStore, useSimulationStore } from '../../hooks/useStores';
import type { Simulation } from '../../lib/simulation/simulation';

/** Returns the simulations chosen for comparison, in the order in which they were chosen. */
export function useSelectedSimulations(): Simulation[] {
  const selectedIds = useComparisonStore((state) => state.selectedIds);
  const simulations = useSimulationStore((state) => state.simulations);
  return useMemo(
    () => selectedIds.flatMap((id) => simulations.find((simulation) => simulation.id === id) ?? []),
    [selectedIds, simulations],
  );
}
