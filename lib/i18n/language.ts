import type { Settings } from '../settings/settings';

export type Language = 'en' | 'es';

function isLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'es';
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find(isLanguage) ?? 'en';
}
