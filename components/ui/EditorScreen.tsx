import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { FormLayout } from './FormLayout';
import { SheetHeader } from './SheetHeader';
import { SheetProvider } from './SheetProvider';
import { SheetSurface } from './SheetSurface';
import { BACKDROP_OPACITY } from '../../constants/theme';
import type { EditorControls } from '../../hooks/useEditorForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenRouter } from '../../hooks/useScreenRouter';

// A tall phone keeps the header of the screen underneath in view.
const MIN_TALL_WINDOW_HEIGHT = 750;
const HEADER_HEIGHT = 64;

type Props<Value> = {
  form: EditorControls<Value>;
  title: string;
  submitLabel: string;
  /** Shown above the submit button. */
  summary?: ReactNode;
  /** Called with a valid value only. */
  onSubmit: (value: Value) => void;
  children: ReactNode;
};

/** A modal route that looks like a sheet. It is always tall, which leaves room for the keyboard. */
export function EditorScreen<Value>({
  form,
  title,
  submitLabel,
  summary,
  onSubmit,
  children,
}: Props<Value>): ReactElement {
  const insets = useSafeAreaInsets();
  const uncoveredHeight = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 0 : HEADER_HEIGHT;
  const { goBack } = useScreenRouter();
  const { failedSubmitCount, submitForm } = useFormSubmit(onSubmit);
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(goBack);

  return (
    <SheetProvider>
      <Pressable
        aria-hidden
        className="absolute inset-0 bg-black"
        style={{ opacity: BACKDROP_OPACITY }}
        onPress={goBack}
      />
      <Animated.View
        entering={SlideInDown}
        style={{ flex: 1, marginTop: insets.top + uncoveredHeight }}
        onAccessibilityEscape={goBack}
      >
        <SheetSurface />
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false}>
            <SheetHeader title={title} onClose={goBack} />
          </View>
        </GestureDetector>
        <FormLayout
          failedSubmitCount={failedSubmitCount}
          footer={
            <>
              {summary}
              <Button label={submitLabel} onPress={() => submitForm(form.value)} />
            </>
          }
        >
          {children}
        </FormLayout>
      </Animated.View>
      <DiscardSheet guard={form.discardGuard} />
    </SheetProvider>
  );
}
