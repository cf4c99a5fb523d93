import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartSegment } from './RingChart';
import { usePalette } from '../../hooks/usePalette';
import { sumBy } from '../../lib/loan/arithmetic';

type Props = { segments: readonly ChartSegment[] };

export function ProportionBar({ segments }: Props): ReactElement {
  const palette = usePalette();
  const total = sumBy(segments, (segment) => segment.value);
  return (
    <View className="flex-row gap-0.5">
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            className="h-2 min-w-1 rounded-full"
            style={{ flexGrow: (value / total) * 100, backgroundColor: palette[color] }}
          />
        ))}
    </View>
  );
}
