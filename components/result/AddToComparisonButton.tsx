import type { ReactElement } from 'react';

import { useAddToComparison, type AddToComparisonOptions } from './useAddToComparison';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { SimulationRow } from '../simulation/SimulationRow';
import { BarButton } from '../ui/BarButton';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function AddToComparisonButton(props: AddToComparisonOptions): ReactElement {
  const { getText } = useLocalizer();
  const overwriteSheet = useDisclosure();
  const { otherSimulations, replaceSheet, addOffer, addOfferAsCopy, replaceSimulation } =
    useAddToComparison(props);

  function resolveOverwrite(runAction: () => void): void {
    overwriteSheet.onClose();
    runAction();
  }

  return (
    <>
      <BarButton
        aria-label={getText('result.addToComparison')}
        icon="git-compare-outline"
        label={getText('result.compare')}
        onPress={props.saveStatus === 'EDITED' ? overwriteSheet.onOpen : addOffer}
      />
      <Sheet
        disclosure={overwriteSheet}
        title={getText('result.overwriteTitle')}
        message={getText('result.overwriteMessage')}
      >
        <Button
          label={getText('result.keepBoth')}
          onPress={() => resolveOverwrite(addOfferAsCopy)}
        />
        <Button
          label={getText('result.updateSaved')}
          variant="secondary"
          onPress={() => resolveOverwrite(addOffer)}
        />
      </Sheet>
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
