import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { ANIMATION_DURATIONS_MS, MAX_LABEL_FONT_SCALE } from '../../constants/theme';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === selectedValue);
  const segmentPercent = 100 / options.length;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="rounded-2xl border border-border bg-surface p-[3px]"
    >
      <View className="flex-row items-center">
        <Animated.View
          style={{
            position: 'absolute',
            top: 0,
            bottom: 0,
            left: `${selectedIndex * segmentPercent}%`,
            width: `${segmentPercent}%`,
            transitionProperty: isMotionReduced ? 'none' : 'left',
            transitionDuration: ANIMATION_DURATIONS_MS.control,
          }}
        >
          <View className="flex-1 rounded-xl border border-border bg-surfaceRaised" />
        </Animated.View>
        {options.map((option, index) => (
          <View key={option.label} className="flex-1">
            <Touchable
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={index === selectedIndex}
              className="items-center justify-center"
              hasHaptics
              onPress={() => onSelect(option.value)}
            >
              <Typography
                variant="captionStrong"
                color={index === selectedIndex ? 'textPrimary' : 'textTertiary'}
                className="text-center"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {option.label}
              </Typography>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}
