import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import {
  useComparisonStore,
  useDraftStore,
  useSimulationStore,
  useToastStore,
} from '../../hooks/useStores';
import { createDraftFromOffer } from '../../lib/form/simulationDraft';
import { createId } from '../../lib/simulation/createId';
import { createUniqueName } from '../../lib/simulation/createUniqueName';
import type { Offer } from '../../lib/simulation/simulation';

type FormActions = Readonly<{
  editOffer: () => void;
  /** Requires a saved offer. */
  duplicateOffer: () => void;
}>;

/** The two actions that replace Result with the form. */
export function useFormActions(offer: Offer, discardGuard: DiscardGuard): FormActions {
  const localizer = useLocalizer();
  const { replaceRoute } = useScreenRouter();
  const simulations = useSimulationStore((state) => state.simulations);
  const openDraft = useDraftStore((state) => state.openDraft);
  const startComparisonWith = useComparisonStore((state) => state.startComparisonWith);
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  function openForm(formOffer: Offer): void {
    discardGuard.disableGuard();
    openDraft(createDraftFromOffer(formOffer, localizer));
    replaceRoute('/simulation-form');
  }

  return {
    editOffer: () => openForm(offer),
    duplicateOffer() {
      startComparisonWith(offer.id);
      openForm({
        ...offer,
        id: createId(),
        name: createUniqueName(offer.name, [offer, ...simulations]),
      });
      addStatusToast('success', localizer.getText('result.duplicated'));
    },
  };
}
