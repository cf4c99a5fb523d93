import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from './useAppContext';
import { getLocalIsoDate } from '../lib/dates/localDate';
import type { IsoDate } from '../lib/loan/types';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the local date, and reads it again when the app returns to the foreground. */
export function useToday(): IsoDate {
  const { clock } = useAppContext().services;
  return useSyncExternalStore(subscribeToAppState, () => getLocalIsoDate(clock.getCurrentTime()));
}
