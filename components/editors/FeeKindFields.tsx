import type { ReactElement } from 'react';

import type { FormBinding } from '../../hooks/useEditorForm';
import type { FeeDraft } from '../../lib/form/feeDraft';
import type { FeePreset } from '../../lib/form/feePresets';
import { FEE_KINDS } from '../../lib/loan/types';
import { ChipGroup } from '../ui/ChipGroup';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

type Props = { form: FormBinding<FeeDraft, 'label'>; presets: readonly FeePreset[] };

/** A fee's name and kind, and the presets that fill in both. */
export function FeeKindFields({
  form: { draft, localizer, updateDraft, getErrorMessage },
  presets,
}: Props): ReactElement {
  const { getText } = localizer;
  const getPresetLabel = (preset: FeePreset): string => getText(`feePresets.${preset.name}`);

  function applyPreset(preset: FeePreset): void {
    updateDraft({
      label: getPresetLabel(preset),
      kind: preset.kind,
      timing: preset.timing ?? draft.timing,
    });
  }

  return (
    <>
      <ChipGroup
        label={getText('editors.feePresets')}
        options={presets.map((preset) => ({ value: preset, label: getPresetLabel(preset) }))}
        selectedValue={presets.find((preset) => getPresetLabel(preset) === draft.label)}
        onSelect={applyPreset}
      />
      <TextField
        label={getText('editors.feeName')}
        value={draft.label}
        placeholder={getText(`feeKinds.${draft.kind}.feeName`)}
        errorMessage={getErrorMessage('label')}
        onChangeText={(label) => updateDraft({ label })}
      />
      <SelectField
        label={getText('editors.feeKind')}
        options={FEE_KINDS.map((kind) => ({
          value: kind,
          label: getText(`feeKinds.${kind}.name`),
        }))}
        selectedValue={draft.kind}
        onSelect={(kind) => updateDraft({ kind })}
      />
    </>
  );
}
