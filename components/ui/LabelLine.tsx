import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { action?: ReactNode; children: ReactNode };

/** Puts `action` opposite a label. Negative margins absorb most of the action's 44-point height. */
export function LabelLine({ action, children }: Props): ReactNode {
  if (!action) return children;
  return (
    <View className="-mb-2.5 -mt-3.5 flex-row flex-wrap items-center justify-between gap-x-3">
      {children}
      {action}
    </View>
  );
}
