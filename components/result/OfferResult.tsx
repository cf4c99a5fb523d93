import { useMemo, type ReactElement } from 'react';

import { ResultBody } from './ResultBody';
import { ResultFooter } from './ResultFooter';
import type { SaveStatus } from './types';
import { useFormActions } from './useFormActions';
import { useSaveOffer } from './useSaveOffer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { describeOffer } from '../../lib/descriptions/describeOffer';
import { analyzeOffer } from '../../lib/simulation/analyzeOffer';
import type { Offer } from '../../lib/simulation/simulation';
import { DiscardSheet } from '../ui/DiscardSheet';
import { IconButton } from '../ui/IconButton';
import { NavigationHeader } from '../ui/NavigationHeader';
import { Screen } from '../ui/Screen';

type Props = { offer: Offer; saveStatus: SaveStatus };

export function OfferResult({ offer, saveStatus }: Props): ReactElement {
  const localizer = useMarketLocalizer(offer.marketCode);
  const { getText, roundingIncrement } = localizer;
  const analysis = useMemo(
    () => analyzeOffer(offer, roundingIncrement),
    [offer, roundingIncrement],
  );
  const hasUnsavedInput = useDraftStore((state) => state.hasUnsavedInput);
  const clearUnsavedOffer = useDraftStore((state) => state.clearUnsavedOffer);
  const discardGuard = useDiscardGuard(
    saveStatus !== 'SAVED' && hasUnsavedInput,
    clearUnsavedOffer,
  );
  const saveOffer = useSaveOffer(offer, saveStatus);
  const { editOffer, duplicateOffer } = useFormActions(offer, discardGuard);

  return (
    <Screen>
      <NavigationHeader
        title={offer.name}
        subtitle={describeOffer(offer, localizer)}
        action={
          <IconButton
            icon="copy-outline"
            label={getText('result.duplicate')}
            // Unsaved edits go to the copy, and leave the stored original as it is.
            onPress={saveStatus === 'NEW' ? () => saveOffer(duplicateOffer) : duplicateOffer}
          />
        }
      />
      <ResultBody analysis={analysis} localizer={localizer} />
      <ResultFooter
        analysis={analysis}
        localizer={localizer}
        saveStatus={saveStatus}
        saveOffer={saveOffer}
        onEdit={editOffer}
      />
      <DiscardSheet
        guard={discardGuard}
        isNewSimulation={saveStatus === 'NEW'}
        onEdit={editOffer}
      />
    </Screen>
  );
}
