import { createStore, type StoreApi } from 'zustand';

import { BUNDLED_MARKET_RULES, type MarketRule, type MarketRules } from '../market/marketRules';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { AppStorage } from '../storage/createStorage';

/** A save changes the state only after its write succeeds, and rejects otherwise. */
export type SettingsState = Readonly<{
  settings: Settings;
  marketRules: MarketRules;
  loadSettings: () => Promise<void>;
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
  saveMarketRule: (rule: MarketRule) => Promise<void>;
}>;

export function createSettingsStore(storage: AppStorage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set) => ({
    settings: DEFAULT_SETTINGS,
    marketRules: BUNDLED_MARKET_RULES,

    async loadSettings() {
      const [settings, marketRules] = await Promise.all([
        storage.loadSettings(),
        storage.loadMarketRules(),
      ]);
      set({ settings, marketRules });
    },

    async saveSettings(changes) {
      await storage.saveSettings(changes);
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },

    async saveMarketRule(rule) {
      await storage.saveMarketRules({ [rule.code]: rule });
      set(({ marketRules }) => ({ marketRules: { ...marketRules, [rule.code]: rule } }));
    },
  }));
}
