import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';
import { useScreenRouter } from './useScreenRouter';
import { describeFieldError } from '../lib/descriptions/describeFieldError';
import type { FormResult } from '../lib/form/fieldResult';
import type { MarketLocalizer } from '../lib/i18n/marketLocalizer';

/** What a group of fields needs in order to show and change a draft. */
export type FormBinding<Draft, FieldName> = Readonly<{
  draft: Draft;
  localizer: MarketLocalizer;
  updateDraft: (changes: Partial<Draft>) => void;
  getErrorMessage: (fieldName: FieldName) => string | undefined;
}>;

export type EditorControls<Value> = Readonly<{
  /** Null while any field is invalid. */
  value: Value | null;
  discardGuard: DiscardGuard;
  /** Closes the editor without asking about its input. */
  closeEditor: () => void;
}>;

type Options<Draft, Value, FieldName extends string> = Readonly<{
  localizer: MarketLocalizer;
  createDraft: () => Draft;
  validateDraft: (draft: Draft) => FormResult<Value, FieldName>;
}>;

/** The state of a modal editor: a local draft that is discarded unless it is submitted. */
export function useEditorForm<Draft extends object, Value, FieldName extends string>({
  localizer,
  createDraft,
  validateDraft,
}: Options<Draft, Value, FieldName>): FormBinding<Draft, FieldName> & EditorControls<Value> {
  const { goBack } = useScreenRouter();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const { value, errors } = validateDraft(draft);
  const discardGuard = useDiscardGuard(!shallow(draft, initialDraft));

  return {
    draft,
    localizer,
    value,
    discardGuard,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    getErrorMessage: (fieldName) => describeFieldError(errors[fieldName], localizer),
    closeEditor() {
      discardGuard.disableGuard();
      goBack();
    },
  };
}
