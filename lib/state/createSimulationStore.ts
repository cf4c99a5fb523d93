import { createStore, type StoreApi } from 'zustand';

import { calculateLoan } from '../loan/calculateLoan';
import type { Clock } from '../platform/types';
import { sortSimulationsByUpdatedAt, type Offer, type Simulation } from '../simulation/simulation';
import type { SimulationStorage } from '../storage/createSimulationStorage';

/** A write changes the state only after it succeeds, and rejects otherwise. */
export type SimulationState = Readonly<{
  /** Most recently updated first. */
  simulations: readonly Simulation[];
  loadSimulations: () => Promise<void>;
  writeOffer: (offer: Offer, usuryCapAE: number) => Promise<void>;
  removeSimulation: (id: string) => Promise<void>;
  restoreSimulation: (simulation: Simulation) => Promise<void>;
}>;

function omitSimulation(simulations: readonly Simulation[], id: string): Simulation[] {
  return simulations.filter((simulation) => simulation.id !== id);
}

function upsertSimulation(
  simulations: readonly Simulation[],
  simulation: Simulation,
): Simulation[] {
  return sortSimulationsByUpdatedAt([simulation, ...omitSimulation(simulations, simulation.id)]);
}

export function createSimulationStore(
  storage: SimulationStorage,
  clock: Clock,
): StoreApi<SimulationState> {
  return createStore<SimulationState>((set, get) => ({
    simulations: [],

    async loadSimulations() {
      set({ simulations: await storage.list() });
    },

    async writeOffer(offer, usuryCapAE) {
      // An empty list may be a read that failed at launch, so read it again.
      if (get().simulations.length === 0) await get().loadSimulations();

      const updatedAt = clock.getCurrentTime().toISOString();
      const createdAt = get().simulations.find(({ id }) => id === offer.id)?.createdAt ?? updatedAt;
      const resultSummary = calculateLoan(offer, usuryCapAE).summary;
      const simulation: Simulation = { ...offer, createdAt, updatedAt, resultSummary };
      await storage.save(simulation);
      set({ simulations: upsertSimulation(get().simulations, simulation) });
    },

    async removeSimulation(id) {
      await storage.remove(id);
      set({ simulations: omitSimulation(get().simulations, id) });
    },

    async restoreSimulation(simulation) {
      await storage.restore(simulation);
      set({ simulations: upsertSimulation(get().simulations, simulation) });
    },
  }));
}
