import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_GUTTER } from '../../constants/theme';

/** The views of a form's fields that currently show an error. */
export const ErrorScrollContext = createContext<Set<View> | null>(null);

type ErrorScroll = Readonly<{
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  invalidViews: Set<View>;
}>;

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_, y) => resolve(y)));
}

/** Scrolls to the topmost invalid field after each failed submit. */
export function useErrorScroll(failedSubmitCount: number): ErrorScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidViews] = useState(() => new Set<View>());
  const isMotionReduced = useReducedMotion();

  // The fields' effects run before this one, so `invalidViews` is complete.
  useEffect(() => {
    const content = contentRef.current;
    if (failedSubmitCount === 0 || invalidViews.size === 0 || content === null) return;
    void Promise.all([...invalidViews].map((view) => measureTopOffset(view, content))).then(
      (offsets) => {
        const y = Math.max(Math.min(...offsets) - SCREEN_GUTTER, 0);
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      },
    );
  }, [failedSubmitCount, invalidViews, isMotionReduced]);

  return { scrollViewRef, contentRef, invalidViews };
}

/** Returns the ref for a field's view, which `useErrorScroll` scrolls to while `hasError`. */
export function useErrorScrollTarget(hasError: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const invalidViews = useContext(ErrorScrollContext);

  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || view === null) return undefined;
    invalidViews?.add(view);
    return () => void invalidViews?.delete(view);
  }, [hasError, invalidViews]);

  return viewRef;
}
