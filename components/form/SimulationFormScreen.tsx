import type { ReactElement } from 'react';

import { LiveResultFooter } from './LiveResultFooter';
import { OfferFields } from './OfferFields';
import { OptionalSections } from './OptionalSections';
import { useOpenResult } from './useOpenResult';
import type { DraftScreenProps } from './withDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFieldErrors } from '../../hooks/useFieldErrors';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { validateDraft } from '../../lib/form/validateDraft';
import { DiscardSheet } from '../ui/DiscardSheet';
import { FormLayout } from '../ui/FormLayout';
import { NavigationHeader } from '../ui/NavigationHeader';
import { Screen } from '../ui/Screen';

export function SimulationFormScreen({ simulationDraft: draft }: DraftScreenProps): ReactElement {
  const localizer = useMarketLocalizer(draft.marketCode);
  const openResult = useOpenResult();
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const discardGuard = useDiscardGuard(useDraftStore((state) => state.hasUnsavedInput));
  const { value: offer, errors } = validateDraft(draft);
  const { getValidation, failedSubmitCount, reportFailedSubmit } = useFieldErrors(
    errors,
    localizer,
  );
  const form = { draft, localizer, updateDraft, getValidation };

  function submitForm(): void {
    if (offer === null) {
      reportFailedSubmit();
    } else {
      discardGuard.disableGuard();
      openResult(offer);
    }
  }

  return (
    <Screen>
      <NavigationHeader title={localizer.getText(`products.${draft.product}.title`)} />
      <FormLayout
        failedSubmitCount={failedSubmitCount}
        footer={
          <LiveResultFooter
            draft={draft}
            offer={offer}
            localizer={localizer}
            onCalculate={submitForm}
          />
        }
      >
        <OfferFields form={form} />
        <OptionalSections draft={draft} errors={errors} />
      </FormLayout>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
