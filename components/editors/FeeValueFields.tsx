import type { ReactElement } from 'react';

import type { FormBinding } from '../../hooks/useEditorForm';
import type { FeeDraft } from '../../lib/form/feeDraft';
import { isPercentKind } from '../../lib/loan/fees';
import { PERCENT_INPUT_PROPS } from '../form/inputPresets';
import { MoneyField } from '../form/MoneyField';
import { TextField } from '../ui/TextField';

type Props = {
  form: FormBinding<FeeDraft, 'value' | 'minimumAmount'>;
  /** A percentage fee expressed in money. */
  estimate: string;
};

export function FeeValueFields({
  form: { draft, localizer, updateDraft, getErrorMessage },
  estimate,
}: Props): ReactElement {
  const valueProps = {
    label: localizer.getText('editors.feeValue'),
    errorMessage: getErrorMessage('value'),
    onChangeText: (valueText: string): void => updateDraft({ valueText }),
  };
  return (
    <>
      {isPercentKind(draft.kind) ? (
        <TextField
          {...valueProps}
          {...PERCENT_INPUT_PROPS}
          value={draft.valueText}
          hint={estimate}
        />
      ) : (
        <MoneyField {...valueProps} localizer={localizer} text={draft.valueText} />
      )}
      {draft.kind === 'ONE_TIME_PCT' && (
        <MoneyField
          label={localizer.getText('editors.feeMinimum')}
          localizer={localizer}
          text={draft.minimumAmountText}
          errorMessage={getErrorMessage('minimumAmount')}
          onChangeText={(minimumAmountText) => updateDraft({ minimumAmountText })}
        />
      )}
    </>
  );
}
