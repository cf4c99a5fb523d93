import {
  DarkTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../hooks/usePalette';

const EDITOR_ROUTE_NAMES = [
  'fee-editor',
  'rate-change-editor',
  'extra-payment-editor',
  'rate-finder',
  'amount-finder',
  'cap-editor',
];

export function StackNavigator(): ReactElement {
  const { background } = usePalette();
  const isMotionReduced = useReducedMotion();
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    // A swipe across a chart moves its marker, so only a swipe from the edge goes back.
    fullScreenGestureEnabled: false,
  };
  const editorOptions: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
    animation: isMotionReduced ? 'none' : 'fade',
  };

  return (
    <NavigationThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        {EDITOR_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} options={editorOptions} />
        ))}
      </Stack>
    </NavigationThemeProvider>
  );
}
