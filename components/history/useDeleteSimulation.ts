import { useLocalizer } from '../../hooks/useLocalizer';
import { useComparisonStore, useSimulationStore, useToastStore } from '../../hooks/useStores';
import type { Simulation } from '../../lib/simulation/simulation';

const UNDO_TIMEOUT_MS = 5000;

/** Returns a function that deletes `simulation`, and shows a toast of its own to undo that. */
export function useDeleteSimulation(simulation: Simulation): () => Promise<void> {
  const { getText } = useLocalizer();
  const removeSimulation = useSimulationStore((state) => state.removeSimulation);
  const restoreSimulation = useSimulationStore((state) => state.restoreSimulation);
  const deselectId = useComparisonStore((state) => state.deselectId);
  const addToast = useToastStore((state) => state.addToast);
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  async function undoDeletion(): Promise<void> {
    try {
      await restoreSimulation(simulation);
    } catch {
      // The toast holds the only copy of the simulation, so it stays until a retry succeeds.
      const action = { label: getText('history.retry'), onPress: undoDeletion };
      addToast({
        key: simulation.id,
        kind: 'error',
        message: getText('common.saveFailed'),
        timeoutMs: null,
        action,
      });
    }
  }

  return async function deleteSimulation() {
    try {
      await removeSimulation(simulation.id);
    } catch {
      return addStatusToast('error', getText('history.deleteFailed'));
    }
    deselectId(simulation.id);
    addToast({
      key: simulation.id,
      kind: 'deletion',
      message: getText('history.deleted', { name: simulation.name }),
      timeoutMs: UNDO_TIMEOUT_MS,
      action: { label: getText('history.undo'), onPress: undoDeletion },
    });
  };
}
