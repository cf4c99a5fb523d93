import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { PALETTES } from '../../constants/theme';
import { ColorSchemeContext } from '../../hooks/usePalette';
import { useSettingsStore } from '../../hooks/useStores';

const CSS_VARIABLES = { dark: vars(PALETTES.dark), light: vars(PALETTES.light) };

type Props = { children: ReactNode };

export function ThemeRoot({ children }: Props): ReactElement {
  const theme = useSettingsStore((state) => state.settings.theme);
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'system' ? deviceScheme : theme;
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';

  // The keyboard, the date dialog and the share sheet follow the native appearance.
  useEffect(() => nativeColorScheme.set(theme), [theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <View className="flex-1 overflow-hidden" style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
