import { z } from 'zod';

import type { KeyValueStore } from '../platform/types';

const SCHEMA_VERSION = 1;
const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** One versioned JSON value under one key. */
type StoredDocument<Data> = {
  /** Resolves to the empty data when the value is missing, unreadable or unparseable. */
  readData(): Promise<Data>;
  /**
   * Reads, transforms and writes the value, after every earlier update has settled. Rejects
   * without writing when the read fails or the result exceeds `maxByteCount`.
   */
  updateData(transformData: (data: Data) => Data, maxByteCount?: number): Promise<void>;
};

type DocumentDefinition<Data> = { key: string; dataSchema: z.ZodType<Data>; emptyData: Data };

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Copies `text` to the first free `<key>.backup.<n>`, so that no earlier backup is replaced. */
async function writeBackup(store: KeyValueStore, key: string, text: string): Promise<void> {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKey = `${key}.backup.${backupNumber}`;
    const backupText = await store.getItem(backupKey);
    if (backupText === text) return;
    if (backupText === null) return store.setItem(backupKey, text);
  }
}

function assertByteCount(key: string, text: string, maxByteCount: number): void {
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > maxByteCount) {
    throw new RangeError(
      `key "${key}": byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`,
    );
  }
}

export function createStoredDocument<Data>(
  store: KeyValueStore,
  { key, dataSchema, emptyData }: DocumentDefinition<Data>,
): StoredDocument<Data> {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  /** Returns null when `text` is not JSON of this version and shape. */
  function parseData(text: string): Data | null {
    try {
      return dataSchema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      return null;
    }
  }

  async function readDataForUpdate(): Promise<Data> {
    const text = await store.getItem(key);
    if (text === null) return emptyData;
    const data = parseData(text);
    if (data === null) await writeBackup(store, key, text);
    return data ?? emptyData;
  }

  return {
    async readData() {
      await lastUpdate;
      const text = await store.getItem(key).catch(() => null);
      return text === null ? emptyData : (parseData(text) ?? emptyData);
    },

    updateData(transformData, maxByteCount) {
      const update = lastUpdate.then(async () => {
        const text = serializeDocument(transformData(await readDataForUpdate()));
        if (maxByteCount !== undefined) assertByteCount(key, text, maxByteCount);
        await store.setItem(key, text);
      });
      // The caller receives the rejection; the queue continues after it.
      lastUpdate = update.catch(() => undefined);
      return update;
    },
  };
}
