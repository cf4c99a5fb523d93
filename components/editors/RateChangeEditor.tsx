import type { ReactElement } from 'react';

import { EventEditorScreen } from './EventEditorScreen';
import { FromMonthField } from './FromMonthField';
import { useEditedEvent } from './useEditedEvent';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import {
  createDraftFromRateChange,
  createEmptyRateChangeDraft,
  validateRateChangeDraft,
} from '../../lib/form/rateChangeDraft';
import { getLastEventMonth } from '../../lib/form/simulationDraft';
import { RateField } from '../form/RateField';
import { useSimulationDraft } from '../form/useDraftSlice';

export function RateChangeEditor(): ReactElement {
  const simulationDraft = useSimulationDraft();
  const { rateChanges, marketCode, rateType } = simulationDraft;
  const localizer = useMarketLocalizer(marketCode);
  const { getText } = localizer;
  const lastMonth = getLastEventMonth(simulationDraft);
  const editedChange = useEditedEvent(rateChanges);
  const form = useEditorForm({
    localizer,
    createDraft: () =>
      editedChange
        ? createDraftFromRateChange(editedChange, localizer)
        : createEmptyRateChangeDraft(rateType),
    validateDraft: (draft) => validateRateChangeDraft(draft, lastMonth, rateChanges),
  });

  return (
    <EventEditorScreen form={form} listName="rateChanges" events={rateChanges}>
      <FromMonthField form={form} label={getText('editors.fromMonth')} lastMonth={lastMonth} />
      <RateField form={form} label={getText('editors.newRate')} marketCode={marketCode} />
    </EventEditorScreen>
  );
}
