import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { registerTap } from './registerTap';
import { ANIMATION_DURATIONS_MS } from '../../constants/theme';
import { playSelectionHaptic } from '../../lib/platform/playSelectionHaptic';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.75;
/** A scroll that starts on the control cancels the press within this delay. */
const PRESS_DELAY_MS = 50;

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  onPress: () => void;
  /** True for a control that selects something. */
  hasHaptics?: boolean;
};

/** The base of every control: at least 44 points high. It ignores the second tap of a double tap. */
export function Touchable({
  className,
  hasHaptics,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isDoubleTapRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    isDoubleTapRef.current = registerTap(nativeEvent).isDoubleTap;
    setIsPressed(!isDoubleTapRef.current);
  }

  function handlePress(): void {
    if (isDoubleTapRef.current) {
      // A screen reader's activation has no press-in to reset the flag.
      isDoubleTapRef.current = false;
      return;
    }
    if (hasHaptics) playSelectionHaptic();
    onPress();
  }

  return (
    <Animated.View
      style={{
        opacity: isPressed ? PRESSED_OPACITY : 1,
        transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
        transitionProperty: 'transform',
        transitionDuration: ANIMATION_DURATIONS_MS.press,
      }}
    >
      <Pressable
        role="button"
        unstable_pressDelay={PRESS_DELAY_MS}
        {...pressableProps}
        className={clsx('min-h-11 min-w-11', className)}
        onPress={handlePress}
        onPressIn={handlePressIn}
        onPressOut={() => setIsPressed(false)}
      />
    </Animated.View>
  );
}
