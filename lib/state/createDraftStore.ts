import { createStore, type StoreApi } from 'zustand';

import type { SimulationDraft } from '../form/simulationDraft';
import type { Offer } from '../simulation/simulation';

/** Holds the most recently opened draft, and the unsaved offer that Result shows. */
export type DraftState = Readonly<{
  draft: SimulationDraft | null;
  /** The calculated offer, until it is saved or discarded. */
  unsavedOffer: Offer | null;
  /** True once the user has entered something that is not in storage. */
  hasUnsavedInput: boolean;
  openDraft: (draft: SimulationDraft) => void;
  updateDraft: (changes: Partial<SimulationDraft>) => void;
  /** Hands the draft's offer to Result. */
  submitOffer: (offer: Offer) => void;
  /** Replaces the offer on Result with a changed one. */
  reviseOffer: (offer: Offer) => void;
  /** Has no effect when a revision replaced `offer` while it was being written. */
  markOfferSaved: (offer: Offer) => void;
  clearUnsavedOffer: () => void;
}>;

export function createDraftStore(): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => ({
    draft: null,
    unsavedOffer: null,
    hasUnsavedInput: false,

    openDraft(draft) {
      const hasUnsavedInput = get().hasUnsavedInput && get().unsavedOffer?.id === draft.id;
      set({ draft, hasUnsavedInput });
    },
    updateDraft: (changes) =>
      set(({ draft }) => ({ draft: draft && { ...draft, ...changes }, hasUnsavedInput: true })),
    submitOffer: (offer) => set({ unsavedOffer: offer }),
    reviseOffer: (offer) => set({ unsavedOffer: offer, hasUnsavedInput: true }),
    markOfferSaved(offer) {
      if (get().unsavedOffer === offer) get().clearUnsavedOffer();
    },
    clearUnsavedOffer: () => set({ unsavedOffer: null, hasUnsavedInput: false }),
  }));
}
