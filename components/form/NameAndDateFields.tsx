import type { ReactElement } from 'react';

import { DraftField } from './DraftField';
import { useDraftSlice } from './useDraftSlice';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useDraftStore } from '../../hooks/useStores';
import { Columns } from '../ui/Columns';
import { DateField } from '../ui/DateField';
import { TextField } from '../ui/TextField';

export function NameAndDateFields(): ReactElement {
  const { getText } = useLocalizer();
  const product = useDraftSlice((draft) => draft.product);
  const startDate = useDraftSlice((draft) => draft.startDate);
  const updateDraft = useDraftStore((state) => state.updateDraft);
  return (
    <Columns minWidths={[170, 156]} hasFieldSpacing>
      <DraftField name="name" selectSlice={({ name }) => ({ name })}>
        {({ draft, getErrorMessage }) => (
          <TextField
            label={getText('form.name')}
            value={draft.name}
            selectTextOnFocus
            errorMessage={getErrorMessage('name')}
            onChangeText={(name) => updateDraft({ name })}
          />
        )}
      </DraftField>
      <DateField
        label={getText(`products.${product}.dateLabel`)}
        value={startDate}
        onChange={(date) => updateDraft({ startDate: date })}
      />
    </Columns>
  );
}
