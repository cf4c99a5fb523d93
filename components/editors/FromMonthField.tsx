import type { ReactElement } from 'react';

import type { FormBinding } from '../../hooks/useEditorForm';
import { TextField } from '../ui/TextField';

type Props = {
  form: FormBinding<{ fromMonthText: string }, 'fromMonth'>;
  label: string;
  lastMonth: number;
};

export function FromMonthField({ form, label, lastMonth }: Props): ReactElement {
  return (
    <TextField
      label={label}
      value={form.draft.fromMonthText}
      placeholder={form.localizer.getText('editors.monthRange', { maximum: lastMonth })}
      inputMode="numeric"
      errorMessage={form.getErrorMessage('fromMonth')}
      onChangeText={(fromMonthText) => form.updateDraft({ fromMonthText })}
    />
  );
}
