import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode };

/** One card around several rows, with a hairline between each pair. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={clsx('border-border', index > 0 && 'border-t')}>{child}</View>
      ))}
    </View>
  );
}
