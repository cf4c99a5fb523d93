import type { ReactElement } from 'react';

import { EventSection } from './EventSection';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { describeFieldError } from '../../lib/descriptions/describeFieldError';
import type { FieldErrors } from '../../lib/form/fieldResult';
import {
  getMaxEventCount,
  hasAmortizationChoice,
  listEventListNames,
} from '../../lib/form/productOptions';
import { getLastEventMonth, type SimulationDraft } from '../../lib/form/simulationDraft';
import type { EventListName } from '../../lib/loan/loanEvents';
import { AMORTIZATION_SYSTEMS } from '../../lib/loan/types';
import { RowGroup } from '../ui/RowGroup';
import { SelectRow } from '../ui/SelectRow';

type Props = { draft: SimulationDraft; errors: FieldErrors<EventListName> };

export function OptionalSections({ draft, errors }: Props): ReactElement {
  const localizer = useMarketLocalizer(draft.marketCode);
  const { getText } = localizer;
  const updateDraft = useDraftStore((state) => state.updateDraft);

  return (
    <RowGroup>
      {listEventListNames(draft.product).map((listName) => {
        const error = errors[listName];
        return (
          <EventSection
            key={listName}
            listName={listName}
            events={draft[listName]}
            marketCode={draft.marketCode}
            lastMonth={getLastEventMonth(draft)}
            maxCount={getMaxEventCount(listName, draft.product)}
            errorMessage={error && describeFieldError(error, localizer)}
          />
        );
      })}
      {hasAmortizationChoice(draft) && (
        <SelectRow
          icon="stats-chart-outline"
          label={getText('form.amortizationSystem')}
          options={AMORTIZATION_SYSTEMS.map((system) => ({
            value: system,
            label: getText(`amortizationSystems.${system}.name`),
            description: getText(`amortizationSystems.${system}.description`),
          }))}
          selectedValue={draft.amortizationSystem}
          onSelect={(amortizationSystem) => updateDraft({ amortizationSystem })}
        />
      )}
    </RowGroup>
  );
}
