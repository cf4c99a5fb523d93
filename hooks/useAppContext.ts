import { createContext, useContext } from 'react';

import type { PlatformServices } from '../lib/platform/types';
import type { Stores } from '../lib/state/createStores';

type AppContextValue = Readonly<{ services: PlatformServices; stores: Stores }>;

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null)
    throw new Error('AppContext is null: render the component inside ServicesProvider');
  return value;
}
