import { useState, type ReactElement, type ReactNode } from 'react';

import { AppContext } from '../../hooks/useAppContext';
import type { PlatformServices } from '../../lib/platform/types';
import { createStores } from '../../lib/state/createStores';

type Props = { services: PlatformServices; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactElement {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  return <AppContext value={value}>{children}</AppContext>;
}
