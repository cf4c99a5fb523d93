import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useDraftStore } from '../../hooks/useStores';

/** Redirects a deep link to the product picker when no draft has been opened. */
export function withDraft(DraftScreen: ComponentType): ComponentType {
  return function DraftRoute(): ReactElement {
    const hasDraft = useDraftStore((state) => state.draft !== null);
    return hasDraft ? <DraftScreen /> : <Redirect href="/product-picker" />;
  };
}
