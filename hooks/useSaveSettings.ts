import { useLocalizer } from './useLocalizer';
import { useSettingsStore, useToastStore } from './useStores';
import type { Settings } from '../lib/settings/settings';

/** Returns a function that saves settings, and tells the user when the write fails. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { getText } = useLocalizer();
  const saveSettings = useSettingsStore((state) => state.saveSettings);
  const addStatusToast = useToastStore((state) => state.addStatusToast);
  return (changes) =>
    saveSettings(changes).catch(() => addStatusToast('error', getText('common.saveFailed')));
}
