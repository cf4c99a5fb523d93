import type { ReactElement } from 'react';

import { LiveResultFooter } from './LiveResultFooter';
import { OfferFields } from './OfferFields';
import { useDraftSlice } from './useDraftSlice';
import { useOpenResult } from './useOpenResult';
import { useAppContext } from '../../hooks/useAppContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore, useSimulationStore } from '../../hooks/useStores';
import { validateDraft } from '../../lib/form/validateDraft';
import type { Offer } from '../../lib/simulation/simulation';
import { DiscardSheet } from '../ui/DiscardSheet';
import { FormLayout } from '../ui/FormLayout';
import { NavigationHeader } from '../ui/NavigationHeader';
import { Screen } from '../ui/Screen';

export function SimulationFormScreen(): ReactElement {
  const { getText } = useLocalizer();
  const product = useDraftSlice((draft) => draft.product);
  const draftId = useDraftSlice((draft) => draft.id);
  const isSaved = useSimulationStore((state) => state.simulations.some(({ id }) => id === draftId));
  const draftStore = useAppContext().stores.draft;
  const openResult = useOpenResult();
  const discardGuard = useDiscardGuard(useDraftStore((state) => state.hasUnsavedInput));
  const { failedSubmitCount, submitForm } = useFormSubmit((offer: Offer) => {
    discardGuard.disableGuard();
    openResult(offer);
  });

  function submitDraft(): void {
    const { draft } = draftStore.getState();
    submitForm(draft && validateDraft(draft).value);
  }

  return (
    <Screen>
      <NavigationHeader title={getText(`products.${product}.title`)} />
      <FormLayout
        failedSubmitCount={failedSubmitCount}
        footer={<LiveResultFooter onCalculate={submitDraft} />}
      >
        <OfferFields product={product} />
      </FormLayout>
      <DiscardSheet guard={discardGuard} isNewSimulation={!isSaved} />
    </Screen>
  );
}
