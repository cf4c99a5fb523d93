import { createStore, type StoreApi } from 'zustand';

import { MAX_COMPARISON_SIZE } from '../simulation/comparison';

export type ComparisonState = Readonly<{
  selectedIds: readonly string[];
  /** True while History shows checkboxes. */
  isSelecting: boolean;
  startSelection: () => void;
  cancelSelection: () => void;
  /** Has no effect when `id` is already selected, or the selection is full. */
  selectId: (id: string) => void;
  deselectId: (id: string) => void;
  replaceSelection: (selectedIds: readonly string[]) => void;
}>;

export function createComparisonStore(): StoreApi<ComparisonState> {
  return createStore<ComparisonState>((set, get) => ({
    selectedIds: [],
    isSelecting: false,

    startSelection: () => set({ isSelecting: true }),
    cancelSelection: () => set({ isSelecting: false, selectedIds: [] }),
    selectId(id) {
      const { selectedIds } = get();
      if (selectedIds.includes(id) || selectedIds.length >= MAX_COMPARISON_SIZE) return;
      set({ selectedIds: [...selectedIds, id] });
    },
    replaceSelection: (selectedIds) => set({ selectedIds }),
    deselectId: (id) =>
      set({ selectedIds: get().selectedIds.filter((selectedId) => selectedId !== id) }),
  }));
}
