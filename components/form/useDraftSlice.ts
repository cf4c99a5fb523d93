import { useShallow } from 'zustand/shallow';

import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import type { FieldError } from '../../lib/form/fieldResult';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import { validateDraft, type DraftFieldName } from '../../lib/form/validateDraft';
import type { MarketLocalizer } from '../../lib/i18n/marketLocalizer';

/** Subscribes to part of the open draft, and re-renders only when that part shallowly changes. */
export function useDraftSlice<Slice>(selectSlice: (draft: SimulationDraft) => Slice): Slice {
  return useDraftStore(
    useShallow(({ draft }) => {
      if (draft === null) throw new Error('draft is null: wrap the route in withDraft');
      return selectSlice(draft);
    }),
  );
}

export function useSimulationDraft(): SimulationDraft {
  return useDraftSlice((draft) => draft);
}

export function useDraftError(fieldName: DraftFieldName): FieldError | undefined {
  return useDraftSlice((draft) => validateDraft(draft).errors[fieldName]);
}

export function useDraftLocalizer(): MarketLocalizer {
  const marketCode = useDraftSlice((draft) => draft.marketCode);
  return useMarketLocalizer(marketCode);
}
