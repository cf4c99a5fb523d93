import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

type Props = {
  /** The narrowest width of each child, at the default text size. */
  minWidths: readonly number[];
  /** True for whole fields, which stack with the form's own spacing. */
  hasFieldSpacing?: boolean;
  children: ReactNode;
};

/** Lays children side by side, and stacks them on a narrow screen or with large text. */
export function Columns({ minWidths, hasFieldSpacing, children }: Props): ReactElement {
  const fontScale = useFontScale('control');
  return (
    <View className={clsx('flex-row flex-wrap gap-x-2', hasFieldSpacing ? 'gap-y-5' : 'gap-y-2')}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View className="shrink grow" style={{ flexBasis: minWidths[index] * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
