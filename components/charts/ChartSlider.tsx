import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampValue } from '../../lib/loan/arithmetic';
import { playSelectionHaptic } from '../../lib/platform/playSelectionHaptic';

/** A drag that moves this far sideways first belongs to the chart; any other scrolls the screen. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type ChartSelection = {
  /** The chart's name, and the selected value, as a screen reader speaks them. */
  label: string;
  valueText: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

type Props = ChartSelection & {
  maxIndex: number;
  getIndexAtX: (x: number) => number;
  children: ReactNode;
};

/** Selects an index of a chart by tap, by drag, or by a screen reader's step gestures. */
export function ChartSlider({
  label,
  valueText,
  selectedIndex,
  maxIndex,
  getIndexAtX,
  onSelect,
  children,
}: Props): ReactElement {
  function selectIndex(index: number): void {
    if (index === selectedIndex) return;
    playSelectionHaptic();
    onSelect(index);
  }

  function selectPoint({ x }: { x: number }): void {
    selectIndex(getIndexAtX(x));
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectIndex(clampValue(selectedIndex + step, 0, maxIndex));
  }

  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onStart(selectPoint)
    .onUpdate(selectPoint);
  const tap = Gesture.Tap().runOnJS(true).onStart(selectPoint);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // role="slider" gives VoiceOver no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        collapsable={false}
        onAccessibilityAction={stepSelection}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
