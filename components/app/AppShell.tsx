import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { StackNavigator } from './StackNavigator';
import { ThemeRoot } from './ThemeRoot';
import { useAppReady } from './useAppReady';
import { LanguageContext } from '../../hooks/useLocalizer';
import { useSettingsStore } from '../../hooks/useStores';
import { resolveLanguage } from '../../lib/i18n/language';
import { SheetProvider } from '../ui/SheetProvider';

export function AppShell(): ReactElement | null {
  const isReady = useAppReady();
  const languageSetting = useSettingsStore((state) => state.settings.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LanguageContext value={resolveLanguage(languageSetting, deviceLanguageCodes)}>
      <ThemeRoot>
        <KeyboardProvider preload={false}>
          <SheetProvider>
            <StackNavigator />
          </SheetProvider>
        </KeyboardProvider>
      </ThemeRoot>
    </LanguageContext>
  );
}
