import type { ReactElement } from 'react';

import { EventSection } from './EventSection';
import { useDraftSlice } from './useDraftSlice';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { hasAmortizationChoice, listEventListNames } from '../../lib/form/productOptions';
import { AMORTIZATION_SYSTEMS } from '../../lib/loan/types';
import { RowGroup } from '../ui/RowGroup';
import { SelectRow } from '../ui/SelectRow';

export function OptionalSections(): ReactElement {
  const { getText } = useLocalizer();
  const product = useDraftSlice((draft) => draft.product);
  const selectedSystem = useDraftSlice((draft) => draft.amortizationSystem);
  const canSelectSystem = useDraftSlice(hasAmortizationChoice);
  const updateDraft = useDraftStore((state) => state.updateDraft);

  return (
    <RowGroup>
      {listEventListNames(product).map((listName) => (
        <EventSection key={listName} listName={listName} />
      ))}
      {canSelectSystem && (
        <SelectRow
          icon="stats-chart-outline"
          label={getText('form.amortizationSystem')}
          options={AMORTIZATION_SYSTEMS.map((system) => ({
            value: system,
            label: getText(`amortizationSystems.${system}.name`),
            description: getText(`amortizationSystems.${system}.description`),
          }))}
          selectedValue={selectedSystem}
          onSelect={(amortizationSystem) => updateDraft({ amortizationSystem })}
        />
      )}
    </RowGroup>
  );
}
