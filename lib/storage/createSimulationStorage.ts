import { z } from 'zod';

import { createStoredDocument } from './createStoredDocument';
import { simulationSchema } from './schemas';
import type { KeyValueStore } from '../platform/types';
import { sortSimulationsByUpdatedAt, type Simulation } from '../simulation/simulation';

/** Android's AsyncStorage writes a value above about 2 MB, and then cannot read it. */
const MAX_BYTE_COUNT = 1_800_000;

export type SimulationStorage = {
  /** Returns the valid simulations, most recently updated first. */
  list(): Promise<Simulation[]>;
  get(id: string): Promise<Simulation | null>;
  /** Adds `simulation`, or replaces the one with its id. The caller sets the timestamps. */
  save(simulation: Simulation): Promise<void>;
  remove(id: string): Promise<void>;
  /** Undoes `remove`. It is exempt from the size limit, because the record was already stored. */
  restore(simulation: Simulation): Promise<void>;
};

function hasId(record: unknown, id: string): boolean {
  return typeof record === 'object' && record !== null && 'id' in record && record.id === id;
}

function omitRecord(records: unknown[], id: string): unknown[] {
  return records.filter((record) => !hasId(record, id));
}

export function createSimulationStorage(store: KeyValueStore): SimulationStorage {
  // Updates treat records as opaque, so that one that fails validation is hidden but kept.
  const storedRecords = createStoredDocument(store, {
    key: 'simulations',
    dataSchema: z.array(z.unknown()),
    emptyData: [],
  });

  async function listSimulations(): Promise<Simulation[]> {
    const records = await storedRecords.readData();
    return sortSimulationsByUpdatedAt(
      records.flatMap((record) => simulationSchema.safeParse(record).data ?? []),
    );
  }

  async function writeSimulation(simulation: Simulation, maxByteCount?: number): Promise<void> {
    // An invalid record would be hidden by the next read, so the write fails instead.
    const record = simulationSchema.parse(simulation);
    await storedRecords.updateData(
      (records) => [record, ...omitRecord(records, record.id)],
      maxByteCount,
    );
  }

  return {
    list: listSimulations,
    get: async (id) => (await listSimulations()).find((simulation) => simulation.id === id) ?? null,
    save: (simulation) => writeSimulation(simulation, MAX_BYTE_COUNT),
    remove: (id) => storedRecords.updateData((records) => omitRecord(records, id)),
    restore: (simulation) => writeSimulation(simulation),
  };
}
