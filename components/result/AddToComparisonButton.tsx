import type { ReactElement } from 'react';

import type { SaveOffer } from './useSaveOffer';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useComparisonStore, useToastStore } from '../../hooks/useStores';
import { joinPhrases } from '../../lib/i18n/joinTexts';
import { MAX_COMPARISON_SIZE } from '../../lib/simulation/comparison';
import { SimulationRow } from '../simulation/SimulationRow';
import { useSelectedSimulations } from '../simulation/useSelectedSimulations';
import { BarButton } from '../ui/BarButton';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

type Props = { offerId: string; isSaved: boolean; saveOffer: SaveOffer };

export function AddToComparisonButton({ offerId, isSaved, saveOffer }: Props): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const replaceSheet = useDisclosure();
  const selectId = useComparisonStore((state) => state.selectId);
  const deselectId = useComparisonStore((state) => state.deselectId);
  const addStatusToast = useToastStore((state) => state.addStatusToast);
  const otherSimulations = useSelectedSimulations().filter(({ id }) => id !== offerId);

  // Runs after the save; `isSaved` is the value from before it.
  function addToComparison(): void {
    if (otherSimulations.length === MAX_COMPARISON_SIZE) return replaceSheet.onOpen();

    selectId(offerId);
    if (otherSimulations.length === 0) {
      const confirmation = getText(isSaved ? 'result.added' : 'result.savedAndAdded');
      return addStatusToast('success', joinPhrases(confirmation, getText('result.addAnother')));
    }
    if (!isSaved) addStatusToast('success', getText('result.savedAndAdded'));
    pushRoute('/compare');
  }

  function replaceSimulation(replacedId: string): void {
    replaceSheet.onClose();
    deselectId(replacedId);
    selectId(offerId);
    pushRoute('/compare');
  }

  return (
    <>
      <BarButton
        aria-label={getText('result.addToComparison')}
        icon="git-compare-outline"
        label={getText('result.compare')}
        onPress={() => saveOffer(addToComparison)}
      />
      <Sheet
        disclosure={replaceSheet}
        title={getText('result.replaceTitle')}
        message={getText('result.replaceMessage')}
      >
        <RowGroup>
          {otherSimulations.map((simulation) => (
            <SimulationRow
              key={simulation.id}
              simulation={simulation}
              onPress={() => replaceSimulation(simulation.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
