import { useStore, type StoreApi } from 'zustand';

import { useAppContext } from './useAppContext';
import type { Stores } from '../lib/state/createStores';

type StoreHook<State> = <Slice>(selectSlice: (state: State) => Slice) => Slice;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useStoreSlice(selectSlice) {
    return useStore(getStore(useAppContext().stores), selectSlice);
  };
}

export const useComparisonStore = createStoreHook((stores) => stores.comparison);
export const useDraftStore = createStoreHook((stores) => stores.draft);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSimulationStore = createStoreHook((stores) => stores.simulation);
export const useToastStore = createStoreHook((stores) => stores.toast);
