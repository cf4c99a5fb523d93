import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { ANIMATION_DURATIONS_MS } from '../../constants/theme';

const DRAW_IN_KEYFRAMES: CSSAnimationKeyframes = { from: { width: '0%' }, to: { width: '100%' } };

type Props = { width: number; height: number; children: ReactNode };

/** An SVG that draws in from the left when it mounts. */
export function ChartCanvas({ width, height, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View className="pointer-events-none" style={{ width, height }}>
      <Animated.View
        style={{
          overflow: 'hidden',
          animationName: isMotionReduced ? 'none' : DRAW_IN_KEYFRAMES,
          animationDuration: ANIMATION_DURATIONS_MS.chart,
        }}
      >
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </Animated.View>
    </View>
  );
}
