import type { ReactElement } from 'react';

import type { FormBinding } from '../../hooks/useEditorForm';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';

type Props = {
  form: FormBinding<{ fromMonthText: string; toMonthText: string }, 'fromMonth' | 'toMonth'>;
  isRecurring: boolean;
  lastMonth: number;
};

/** The month of an event, or its first and last months when it recurs. */
export function MonthFields({
  form: { draft, localizer, updateDraft, getErrorMessage },
  isRecurring,
  lastMonth,
}: Props): ReactElement {
  const { getText } = localizer;
  return (
    <Columns minWidths={[130, 130]} hasLabels>
      <TextField
        label={getText(isRecurring ? 'editors.fromMonth' : 'editors.month')}
        value={draft.fromMonthText}
        placeholder={getText('editors.monthRange', { maximum: lastMonth })}
        inputMode="numeric"
        errorMessage={getErrorMessage('fromMonth')}
        onChangeText={(fromMonthText) => updateDraft({ fromMonthText })}
      />
      {isRecurring && (
        <TextField
          label={getText('editors.toMonth')}
          value={draft.toMonthText}
          placeholder={getText('editors.untilEnd')}
          inputMode="numeric"
          errorMessage={getErrorMessage('toMonth')}
          onChangeText={(toMonthText) => updateDraft({ toMonthText })}
        />
      )}
    </Columns>
  );
}
