import type { ReactElement } from 'react';

import { EventEditorScreen } from './EventEditorScreen';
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
import type { DraftScreenProps } from '../form/withDraft';
import { TextField } from '../ui/TextField';

export function RateChangeEditor({ simulationDraft }: DraftScreenProps): ReactElement {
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
      <TextField
        label={getText('editors.fromMonth')}
        value={form.draft.fromMonthText}
        placeholder={getText('editors.monthRange', { maximum: lastMonth })}
        inputMode="numeric"
        validation={form.getValidation('fromMonth')}
        onChangeText={(fromMonthText) => form.updateDraft({ fromMonthText })}
      />
      <RateField form={form} label={getText('editors.newRate')} marketCode={marketCode} />
    </EventEditorScreen>
  );
}
