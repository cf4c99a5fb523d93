import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader } from './SheetHeader';
import { SetContentCoveredContext } from './SheetProvider';
import { SheetSurface } from './SheetSurface';
import { Typography } from './Typography';
import { BACKDROP_OPACITY, SCREEN_GUTTER } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import type { Disclosure } from '../../hooks/useDisclosure';

type Props = {
  disclosure: Disclosure;
  title: string;
  message?: string;
  /** True for native content that handles vertical drags itself, such as picker wheels. */
  hasOwnGestures?: boolean;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel={null}
      accessibilityHint={null}
      accessibilityRole={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
    />
  );
}

function MountedSheet({
  disclosure,
  title,
  message,
  hasOwnGestures,
  children,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactElement {
  const { isOpen, onClose } = disclosure;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasAnimated, setHasAnimated] = useState(false);
  const setIsContentCovered = useContext(SetContentCoveredContext);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    modalRef.current?.present();
    setIsContentCovered(true);
    return () => setIsContentCovered(false);
  }, [isOpen, setIsContentCovered]);

  // BottomSheetModal stalls when it is dismissed before its opening animation starts.
  useEffect(() => {
    if (!isOpen && hasAnimated) modalRef.current?.dismiss();
  }, [isOpen, hasAnimated]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default groups the whole sheet into one element, with an English label.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={insets.top + SCREEN_GUTTER}
      enableContentPanningGesture={!hasOwnGestures}
      handleComponent={null}
      backgroundComponent={SheetSurface}
      backdropComponent={SheetBackdrop}
      onAnimate={() => setHasAnimated(true)}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView onAccessibilityEscape={onClose}>
        <SheetHeader title={title} onClose={onClose} />
        <View
          className="gap-3 px-4"
          // A closing sheet takes no touches, so that a double tap chooses once.
          style={{
            paddingBottom: insets.bottom + SCREEN_GUTTER,
            pointerEvents: isOpen ? 'auto' : 'none',
          }}
        >
          {message !== undefined && (
            <Typography variant="body" color="textSecondary" className="pb-1">
              {message}
            </Typography>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet for a choice or an explanation. Each opening mounts a new BottomSheetModal,
 * because one that receives `dismiss()` after a swipe has closed it never presents again.
 */
export function Sheet(props: Props): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  if (props.disclosure.isOpen && !isMounted) setIsMounted(true);

  function handleDismiss(): void {
    props.disclosure.onClose();
    setIsMounted(false);
  }

  return isMounted ? <MountedSheet {...props} onDismiss={handleDismiss} /> : null;
}
