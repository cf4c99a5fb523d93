import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardToolbar,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorScrollContext, useErrorScroll } from './errorScroll';
import { KeyboardControls } from './KeyboardControls';
import { ScreenBody } from './ScreenBody';
import { FOOTER_PADDING, ScreenFooter } from './ScreenFooter';
import { HasFailedSubmitContext } from '../../hooks/useFieldValidation';

/** Keeps the rest of the focused field, and the message under it, above the footer. */
const CARET_BOTTOM_OFFSET = 48;

type Props = {
  /** Each increase scrolls to the first field that shows an error. */
  failedSubmitCount: number;
  footer: ReactNode;
  children: ReactNode;
};

/** Scrolling fields over a footer that stays above the keyboard. */
export function FormLayout({ failedSubmitCount, footer, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, invalidViews } = useErrorScroll(failedSubmitCount);
  // The keyboard covers the bottom inset, so the footer's padding for it slides behind the keyboard.
  const coveredPadding = Math.max(useSafeAreaInsets().bottom - FOOTER_PADDING, 0);

  return (
    <ErrorScrollContext value={invalidViews}>
      <ScreenBody>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          enabled={isFocused}
          bottomOffset={footerHeight - coveredPadding + CARET_BOTTOM_OFFSET}
          keyboardShouldPersistTaps="handled"
        >
          {/* The group keeps Previous and Next out of the screen under a modal. */}
          <KeyboardToolbar.Group>
            <View ref={contentRef} collapsable={false} className="gap-5 px-4 pb-6 pt-2">
              <HasFailedSubmitContext value={failedSubmitCount > 0}>
                {children}
              </HasFailedSubmitContext>
            </View>
          </KeyboardToolbar.Group>
        </KeyboardAwareScrollView>
      </ScreenBody>
      <KeyboardStickyView
        enabled={isFocused}
        offset={{ opened: coveredPadding }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {footer}
          {isFocused && <KeyboardControls />}
        </ScreenFooter>
      </KeyboardStickyView>
    </ErrorScrollContext>
  );
}
