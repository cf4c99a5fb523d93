import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../../hooks/useLocalizer';
import { BarButton } from '../ui/BarButton';

const TAB_DEFINITIONS = [
  { name: 'index', labelKey: 'tabs.home', icon: 'home' },
  { name: 'history', labelKey: 'tabs.history', icon: 'time' },
  { name: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

/** VoiceOver has no tab trait: it announces the buttons of a tab bar as tabs. */
const TAB_ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', item: 'button' } as const)
    : ({ bar: 'tablist', item: 'tab' } as const);

function DockedTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { getText } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <View
      accessibilityRole={TAB_ROLES.bar}
      className="flex-row border-t border-border bg-background pt-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TAB_DEFINITIONS.map(({ name, labelKey, icon }, index) => {
        const isSelected = index === state.index;
        return (
          <View key={name} className="flex-1">
            <BarButton
              role={TAB_ROLES.item}
              aria-selected={isSelected}
              icon={isSelected ? icon : `${icon}-outline`}
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              label={getText(labelKey)}
              hasHaptics
              onPress={() => navigation.navigate(name)}
            />
          </View>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <DockedTabBar {...props} />}>
      {TAB_DEFINITIONS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
