import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

/** Fades the right edge of a card's content, to show that it scrolls sideways. */
export function OverflowGradient(): ReactElement {
  const { surface } = usePalette();
  const gradientId = useId();
  return (
    <View className="pointer-events-none absolute bottom-0 right-0 top-0 w-4">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={surface} stopOpacity={0} />
            <Stop offset="1" stopColor={surface} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
