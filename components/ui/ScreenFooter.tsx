import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const FOOTER_PADDING = 12;

type Props = { children: ReactNode };

/** The docked bar that holds a screen's main action. */
export function ScreenFooter({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-background px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
    >
      {children}
    </View>
  );
}
