import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDisclosure, type Disclosure } from './useDisclosure';

export type DiscardGuard = Readonly<{
  confirmation: Disclosure;
  /** Completes the navigation that the guard interrupted. */
  confirmDiscard: () => void;
  /** Allows navigation away from the screen without confirmation. */
  disableGuard: () => void;
}>;

/** Asks before the back button or the back swipe closes a screen that has unsaved work. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const pendingActionRef = useRef<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
    } else {
      pendingActionRef.current = action;
      confirmation.onOpen();
    }
  });

  return {
    confirmation,
    confirmDiscard() {
      const pendingAction = pendingActionRef.current;
      if (pendingAction === null) return;
      pendingActionRef.current = null;
      confirmation.onClose();
      navigation.dispatch(pendingAction);
      onDiscard?.();
    },
    disableGuard() {
      isDisabledRef.current = true;
      confirmation.onClose();
    },
  };
}
