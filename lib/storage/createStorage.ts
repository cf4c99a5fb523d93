import { z } from 'zod';

import { createSimulationStorage, type SimulationStorage } from './createSimulationStorage';
import { createStoredDocument } from './createStoredDocument';
import { settingsSchema } from './schemas';
import {
  BUNDLED_MARKET_RULES,
  isSupersededByBundledRule,
  marketRuleSchema,
  type MarketRule,
  type MarketRules,
} from '../market/marketRules';
import { MARKET_CODES, type MarketCode } from '../market/markets';
import type { KeyValueStore } from '../platform/types';
import type { Settings } from '../settings/settings';

/** Saves of rules and settings merge into the stored value, so they erase no other entry. */
export type AppStorage = SimulationStorage & {
  /** Also copies in each bundled rule that is missing, or newer than an unedited stored one. */
  loadMarketRules(): Promise<MarketRules>;
  saveMarketRules(changes: Partial<MarketRules>): Promise<void>;
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
};

type StoredEntries = Record<string, unknown>;

const ENTRIES_DEFINITION = { dataSchema: z.record(z.unknown()), emptyData: {} };

function resolveMarketRule(entries: StoredEntries, code: MarketCode): MarketRule {
  const storedRule = marketRuleSchema.safeParse(entries[code]).data;
  const isUsable = storedRule?.code === code && !isSupersededByBundledRule(storedRule);
  return isUsable ? storedRule : BUNDLED_MARKET_RULES[code];
}

/** An entry that fails validation is kept as it is. */
function mergeBundledRules(entries: StoredEntries): StoredEntries {
  const mergedEntries: StoredEntries = { ...BUNDLED_MARKET_RULES, ...entries };
  for (const code of MARKET_CODES) {
    const isValid = marketRuleSchema.safeParse(entries[code]).success;
    if (isValid) mergedEntries[code] = resolveMarketRule(entries, code);
  }
  return mergedEntries;
}

export function createStorage(store: KeyValueStore): AppStorage {
  const storedRules = createStoredDocument<StoredEntries>(store, {
    key: 'marketRules',
    ...ENTRIES_DEFINITION,
  });
  const storedSettings = createStoredDocument<StoredEntries>(store, {
    key: 'settings',
    ...ENTRIES_DEFINITION,
  });

  return {
    ...createSimulationStorage(store),

    async loadMarketRules() {
      // The app must start on a full disk: the bundled rules apply whether or not the copy succeeds.
      await storedRules.updateData(mergeBundledRules).catch(() => undefined);
      const entries = await storedRules.readData();
      return { CO: resolveMarketRule(entries, 'CO'), US: resolveMarketRule(entries, 'US') };
    },
    saveMarketRules: (changes) => storedRules.updateData((entries) => ({ ...entries, ...changes })),

    loadSettings: async () => settingsSchema.parse(await storedSettings.readData()),
    saveSettings: (changes) => storedSettings.updateData((entries) => ({ ...entries, ...changes })),
  };
}
