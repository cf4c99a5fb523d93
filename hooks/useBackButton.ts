import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './useAppContext';

/** While `isEnabled`, Android's back button calls `onPress` and does not navigate. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useAppContext().services;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.interceptPresses(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
