import { useCallback } from 'react';

import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useDraftStore } from '../../hooks/useStores';

/** Returns a function that opens the saved version of a simulation on Result. */
export function useOpenSimulation(): (id: string) => void {
  const { pushRoute } = useScreenRouter();
  const clearUnsavedOffer = useDraftStore((state) => state.clearUnsavedOffer);
  return useCallback(
    (id) => {
      clearUnsavedOffer();
      pushRoute({ pathname: '/result', params: { id } });
    },
    [clearUnsavedOffer, pushRoute],
  );
}
