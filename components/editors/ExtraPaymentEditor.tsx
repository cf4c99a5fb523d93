import type { ReactElement } from 'react';

import { EventEditorScreen } from './EventEditorScreen';
import { MonthFields } from './MonthFields';
import { useEditedEvent } from './useEditedEvent';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import {
  createDraftFromExtraPayment,
  createEmptyExtraPaymentDraft,
  validateExtraPaymentDraft,
} from '../../lib/form/extraPaymentDraft';
import { getLastEventMonth } from '../../lib/form/simulationDraft';
import { EXTRA_PAYMENT_MODES } from '../../lib/loan/types';
import { MoneyField } from '../form/MoneyField';
import { useSimulationDraft } from '../form/useDraftSlice';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

const RECURRENCES = [
  { intervalMonths: null, name: 'once' },
  { intervalMonths: 1, name: 'monthly' },
  { intervalMonths: 6, name: 'semiannual' },
  { intervalMonths: 12, name: 'yearly' },
] as const;

export function ExtraPaymentEditor(): ReactElement {
  const simulationDraft = useSimulationDraft();
  const { extraPayments, marketCode } = simulationDraft;
  const localizer = useMarketLocalizer(marketCode);
  const { getText } = localizer;
  const lastMonth = getLastEventMonth(simulationDraft);
  const editedPayment = useEditedEvent(extraPayments);
  const form = useEditorForm({
    localizer,
    createDraft: () =>
      editedPayment
        ? createDraftFromExtraPayment(editedPayment, localizer)
        : createEmptyExtraPaymentDraft(),
    validateDraft: (paymentDraft) => validateExtraPaymentDraft(paymentDraft, lastMonth),
  });
  const { draft, updateDraft } = form;

  return (
    <EventEditorScreen form={form} listName="extraPayments" events={extraPayments}>
      <MoneyField
        label={getText('editors.extraAmount')}
        localizer={localizer}
        text={draft.amountText}
        errorMessage={form.getErrorMessage('amount')}
        onChangeText={(amountText) => updateDraft({ amountText })}
      />
      <Field label={getText('editors.extraFrequency')}>
        <ChipGroup
          label={getText('editors.extraFrequency')}
          options={RECURRENCES.map(({ intervalMonths, name }) => ({
            value: intervalMonths,
            label: getText(`editors.frequencies.${name}`),
          }))}
          selectedValue={draft.intervalMonths}
          onSelect={(intervalMonths) => updateDraft({ intervalMonths })}
        />
      </Field>
      <MonthFields form={form} isRecurring={draft.intervalMonths !== null} lastMonth={lastMonth} />
      <Field
        label={getText('editors.extraMode')}
        hint={getText(`extraPaymentModes.${draft.mode}.description`)}
      >
        <SegmentedControl
          label={getText('editors.extraMode')}
          options={EXTRA_PAYMENT_MODES.map((mode) => ({
            value: mode,
            label: getText(`extraPaymentModes.${mode}.name`),
          }))}
          selectedValue={draft.mode}
          onSelect={(mode) => updateDraft({ mode })}
        />
      </Field>
    </EventEditorScreen>
  );
}
