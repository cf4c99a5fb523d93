import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

type ScreenRouter = Readonly<{
  pushRoute: (href: Href) => void;
  replaceRoute: (href: Href) => void;
  /** Closes every screen above the tabs, and selects the tab at `href`. */
  openTab: (href: Href) => void;
  goBack: () => void;
}>;

/** Navigates only while the calling screen has focus, so that a double tap navigates once. */
export function useScreenRouter(): ScreenRouter {
  const navigation = useNavigation();
  return useMemo(() => {
    function runNavigation(dispatchAction: () => void): void {
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      dispatchAction();
    }
    return {
      pushRoute: (href) => runNavigation(() => router.push(href)),
      replaceRoute: (href) => runNavigation(() => router.replace(href)),
      openTab: (href) => runNavigation(() => router.dismissTo(href)),
      goBack: () => runNavigation(() => router.back()),
    };
  }, [navigation]);
}
