import type { ReactElement } from 'react';

import { useDraftError, useDraftLocalizer, useDraftSlice } from './useDraftSlice';
import type { FormBinding } from '../../hooks/useEditorForm';
import { useDraftStore } from '../../hooks/useStores';
import { describeFieldError } from '../../lib/descriptions/describeFieldError';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import type { DraftFieldName } from '../../lib/form/validateDraft';

type Props<Slice, Name> = {
  name: Name;
  selectSlice: (draft: SimulationDraft) => Slice;
  children: (form: FormBinding<Slice, Name>) => ReactElement;
};

/** Connects one field to the draft store, so that a keystroke re-renders no other field. */
export function DraftField<Slice extends Partial<SimulationDraft>, Name extends DraftFieldName>({
  name,
  selectSlice,
  children: renderField,
}: Props<Slice, Name>): ReactElement {
  const slice = useDraftSlice(selectSlice);
  const localizer = useDraftLocalizer();
  const error = useDraftError(name);
  const updateDraft = useDraftStore((state) => state.updateDraft);
  return renderField({
    draft: slice,
    localizer,
    updateDraft,
    getErrorMessage: () => describeFieldError(error, localizer),
  });
}
