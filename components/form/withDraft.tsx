import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useDraftStore } from '../../hooks/useStores';
import type { SimulationDraft } from '../../lib/form/simulationDraft';

export type DraftScreenProps = { simulationDraft: SimulationDraft };

/** Hands the open draft to a screen. A deep link has none, and starts at the product picker. */
export function withDraft(DraftScreen: ComponentType<DraftScreenProps>): ComponentType {
  return function DraftRoute(): ReactElement {
    const draft = useDraftStore((state) => state.draft);
    return draft ? <DraftScreen simulationDraft={draft} /> : <Redirect href="/product-picker" />;
  };
}
