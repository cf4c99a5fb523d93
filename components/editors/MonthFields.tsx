import type { ReactElement } from 'react';

import { FromMonthField } from './FromMonthField';
import type { FormBinding } from '../../hooks/useEditorForm';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';

type Props = {
  form: FormBinding<{ fromMonthText: string; toMonthText: string }, 'fromMonth' | 'toMonth'>;
  isRecurring: boolean;
  lastMonth: number;
};

/** The month of an event, or its first and last months when it recurs. */
export function MonthFields({ form, isRecurring, lastMonth }: Props): ReactElement {
  const { draft, localizer, updateDraft, getErrorMessage } = form;
  const { getText } = localizer;
  return (
    <Columns minWidths={[130, 130]} hasFieldSpacing>
      <FromMonthField
        form={form}
        label={getText(isRecurring ? 'editors.fromMonth' : 'editors.month')}
        lastMonth={lastMonth}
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
