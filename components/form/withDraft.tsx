import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useDraftStore } from '../../hooks/useStores';

/** Guards a screen that needs the open draft. A deep link has none, and starts at the picker. */
export function withDraft(DraftScreen: ComponentType): ComponentType {
  return function DraftRoute(): ReactElement {
    const hasDraft = useDraftStore((state) => state.draft !== null);
    return hasDraft ? <DraftScreen /> : <Redirect href="/product-picker" />;
  };
}
