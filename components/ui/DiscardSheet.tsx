import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocalizer } from '../../hooks/useLocalizer';

type Props = { guard: DiscardGuard; isNewSimulation?: boolean; onEdit?: () => void };

export function DiscardSheet({ guard, isNewSimulation, onEdit }: Props): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Sheet
      disclosure={guard.confirmation}
      title={getText('discard.title')}
      message={getText(isNewSimulation ? 'discard.simulationMessage' : 'discard.changesMessage')}
    >
      <Button label={getText('discard.stay')} onPress={guard.confirmation.onClose} />
      {onEdit && <Button label={getText('discard.edit')} variant="secondary" onPress={onEdit} />}
      <Button label={getText('discard.leave')} variant="danger" onPress={guard.confirmDiscard} />
    </Sheet>
  );
}
