import type { StoreApi } from 'zustand';

import { createComparisonStore, type ComparisonState } from './createComparisonStore';
import { createDraftStore, type DraftState } from './createDraftStore';
import { createSettingsStore, type SettingsState } from './createSettingsStore';
import { createSimulationStore, type SimulationState } from './createSimulationStore';
import { createToastStore, type ToastState } from './createToastStore';
import type { PlatformServices } from '../platform/types';
import { createStorage } from '../storage/createStorage';

export type Stores = Readonly<{
  comparison: StoreApi<ComparisonState>;
  draft: StoreApi<DraftState>;
  settings: StoreApi<SettingsState>;
  simulation: StoreApi<SimulationState>;
  toast: StoreApi<ToastState>;
}>;

export function createStores({ keyValueStore, clock }: PlatformServices): Stores {
  const storage = createStorage(keyValueStore);
  return {
    comparison: createComparisonStore(),
    draft: createDraftStore(),
    settings: createSettingsStore(storage),
    simulation: createSimulationStore(storage, clock),
    toast: createToastStore(),
  };
}
