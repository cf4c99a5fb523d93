import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferResult } from './OfferResult';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useDraftStore, useSimulationStore } from '../../hooks/useStores';
import { MessageScreen } from '../ui/MessageScreen';

export function ResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { getText } = useLocalizer();
  const { openTab } = useScreenRouter();
  const unsavedOffer = useDraftStore((state) => state.unsavedOffer);
  const savedSimulation = useSimulationStore((state) =>
    state.simulations.find((simulation) => simulation.id === id),
  );

  if (unsavedOffer && unsavedOffer.id === id) {
    return <OfferResult offer={unsavedOffer} saveStatus={savedSimulation ? 'EDITED' : 'NEW'} />;
  }
  if (savedSimulation) return <OfferResult offer={savedSimulation} saveStatus="SAVED" />;
  return (
    <MessageScreen
      icon="document-outline"
      title={getText('result.notFoundTitle')}
      message={getText('result.notFoundMessage')}
      action={{ label: getText('common.goHome'), onPress: () => openTab('/') }}
    />
  );
}
