import type { ReactElement } from 'react';

import { DraftField } from './DraftField';
import { MoneyField } from './MoneyField';

export function AdvanceFeeField(): ReactElement {
  return (
    <DraftField name="advanceFee" selectSlice={({ advanceFeeText }) => ({ advanceFeeText })}>
      {({ draft, localizer, updateDraft, getErrorMessage }) => (
        <MoneyField
          label={localizer.getText('form.advanceFee')}
          hint={localizer.getText('form.advanceFeeHint')}
          localizer={localizer}
          text={draft.advanceFeeText}
          errorMessage={getErrorMessage('advanceFee')}
          onChangeText={(advanceFeeText) => updateDraft({ advanceFeeText })}
        />
      )}
    </DraftField>
  );
}
