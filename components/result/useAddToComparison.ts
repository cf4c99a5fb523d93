import type { SaveStatus } from './types';
import type { SaveOffer } from './useSaveOffer';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useComparisonStore, useSimulationStore, useToastStore } from '../../hooks/useStores';
import { joinPhrases } from '../../lib/i18n/joinTexts';
import { MAX_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import { createCopyIdentity } from '../../lib/simulation/createCopyIdentity';
import type { Offer, Simulation } from '../../lib/simulation/simulation';
import { useSelectedSimulations } from '../simulation/useSelectedSimulations';

export type AddToComparisonOptions = { offer: Offer; saveStatus: SaveStatus; saveOffer: SaveOffer };

type AddToComparison = Readonly<{
  otherSimulations: readonly Simulation[];
  /** Opens when the selection is full. */
  replaceSheet: Disclosure;
  addOffer: () => void;
  /** Saves an edited offer as a new simulation, and compares it with its stored version. */
  addOfferAsCopy: () => void;
  replaceSimulation: (replacedId: string) => void;
}>;

export function useAddToComparison({
  offer,
  saveStatus,
  saveOffer,
}: AddToComparisonOptions): AddToComparison {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const replaceSheet = useDisclosure();
  const simulations = useSimulationStore((state) => state.simulations);
  const replaceSelection = useComparisonStore((state) => state.replaceSelection);
  const addStatusToast = useToastStore((state) => state.addStatusToast);
  const otherSimulations = useSelectedSimulations().filter(({ id }) => id !== offer.id);
  const otherIds = otherSimulations.map(({ id }) => id);

  // Runs after the save; `saveStatus` is the value from before it.
  function setComparedIds(ids: string[]): void {
    const wasSaved = saveStatus === 'SAVED';
    const confirmation = getText(wasSaved ? 'result.added' : 'result.savedAndAdded');
    replaceSelection(ids);
    if (ids.length === 1)
      return addStatusToast('success', joinPhrases(confirmation, getText('result.addAnother')));
    if (!wasSaved) addStatusToast('success', confirmation);
    pushRoute('/compare');
  }

  return {
    otherSimulations,
    replaceSheet,
    addOffer() {
      const isSelectionFull = otherIds.length === MAX_COMPARISON_SIZE;
      void saveOffer(
        isSelectionFull ? replaceSheet.onOpen : () => setComparedIds([...otherIds, offer.id]),
      );
    },
    addOfferAsCopy() {
      const copyIdentity = createCopyIdentity(offer, simulations);
      void saveOffer(() => setComparedIds([offer.id, copyIdentity.id]), copyIdentity);
    },
    replaceSimulation(replacedId) {
      replaceSheet.onClose();
      setComparedIds([...otherIds.filter((id) => id !== replacedId), offer.id]);
    },
  };
}
