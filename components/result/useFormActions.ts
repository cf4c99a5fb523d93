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
import { createCopyIdentity } from '../../lib/simulation/createCopyIdentity';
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
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const { selectedIds, replaceSelection } = useComparisonStore((state) => state);
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  function editOffer(): void {
    discardGuard.disableGuard();
    openDraft(createDraftFromOffer(offer, localizer));
    replaceRoute('/simulation-form');
  }

  function duplicateOffer(): void {
    editOffer();
    updateDraft(createCopyIdentity(offer, [offer, ...simulations]));
    // With the original selected, Compare on the copy opens at once.
    if (!selectedIds.includes(offer.id)) replaceSelection([offer.id]);
    addStatusToast('success', localizer.getText('result.duplicated'));
  }

  return { editOffer, duplicateOffer };
}
