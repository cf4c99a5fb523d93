import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ToastStack } from './ToastStack';

type Props = {
  /** The safe-area inset, for a screen that has neither a footer nor the tab bar. */
  bottomInset?: number;
  children: ReactNode;
};

/** The area between a screen's header and footer. Toasts appear at its bottom edge. */
export function ScreenBody({ bottomInset = 0, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1">
      {children}
      {isFocused && <ToastStack bottomInset={bottomInset} />}
    </View>
  );
}
