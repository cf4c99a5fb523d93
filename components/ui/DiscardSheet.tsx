import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocalizer } from '../../hooks/useLocalizer';

type Props = { guard: DiscardGuard; isNewSimulation?: boolean };

export function DiscardSheet({ guard, isNewSimulation }: Props): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Sheet
      disclosure={guard.confirmation}
      title={getText('discard.title')}
      message={getText(isNewSimulation ? 'discard.simulationMessage' : 'discard.changesMessage')}
    >
      <Button label={getText('discard.stay')} onPress={guard.confirmation.onClose} />
      <Button label={getText('discard.leave')} variant="danger" onPress={guard.confirmDiscard} />
    </Sheet>
  );
}
