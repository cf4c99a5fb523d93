import type { ReactElement } from 'react';

import { EventEditorScreen } from './EventEditorScreen';
import { FeeKindFields } from './FeeKindFields';
import { FeeValueFields } from './FeeValueFields';
import { MonthFields } from './MonthFields';
import { useEditedEvent } from './useEditedEvent';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { describeFeeEstimate } from '../../lib/descriptions/describeFeeEstimate';
import {
  createDraftFromFee,
  createEmptyFeeDraft,
  FEE_TIMINGS,
  isChargedAtDisbursement,
  validateFeeDraft,
} from '../../lib/form/feeDraft';
import { listFeePresets } from '../../lib/form/feePresets';
import { getLastEventMonth } from '../../lib/form/simulationDraft';
import { isOneTimeKind } from '../../lib/loan/fees';
import { useSimulationDraft } from '../form/useDraftSlice';
import { SelectField } from '../ui/SelectField';

export function FeeEditor(): ReactElement {
  const simulationDraft = useSimulationDraft();
  const { fees, marketCode, product } = simulationDraft;
  const localizer = useMarketLocalizer(marketCode);
  const { getText } = localizer;
  const lastMonth = getLastEventMonth(simulationDraft);
  const editedFee = useEditedEvent(fees);
  const form = useEditorForm({
    localizer,
    createDraft: () =>
      editedFee ? createDraftFromFee(editedFee, localizer) : createEmptyFeeDraft(),
    validateDraft: (draft) => validateFeeDraft(draft, lastMonth),
  });
  const isOneTime = isOneTimeKind(form.draft.kind);

  return (
    <EventEditorScreen form={form} listName="fees" events={fees}>
      <FeeKindFields form={form} presets={listFeePresets(marketCode, product)} />
      <FeeValueFields
        form={form}
        estimate={form.value ? describeFeeEstimate(form.value, simulationDraft, localizer) : ''}
      />
      {isOneTime && (
        <SelectField
          label={getText('editors.feeTiming')}
          options={FEE_TIMINGS.map((timing) => ({
            value: timing,
            label: getText(`feeTimings.${timing}.name`),
            description: getText(`feeTimings.${timing}.description`),
          }))}
          selectedValue={form.draft.timing}
          onSelect={(timing) => form.updateDraft({ timing })}
        />
      )}
      {!isChargedAtDisbursement(form.draft) && (
        <MonthFields form={form} isRecurring={!isOneTime} lastMonth={lastMonth} />
      )}
    </EventEditorScreen>
  );
}
