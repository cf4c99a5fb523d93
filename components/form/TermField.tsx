import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FormBinding } from '../../hooks/useEditorForm';
import { useFieldValidation } from '../../hooks/useFieldValidation';
import { useFontScale } from '../../hooks/useFontScale';
import { getValueOrNull } from '../../lib/form/fieldResult';
import { validateTerm } from '../../lib/form/fieldValidators';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import { PRODUCT_RULES } from '../../lib/simulation/products';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { Input, InputUnit } from '../ui/Input';

const INPUT_PADDING = 38;
const INPUT_TEXT_WIDTH = 86;

type Props = {
  form: FormBinding<Pick<SimulationDraft, 'termText' | 'product'>, 'term'>;
  label: string;
};

export function TermField({
  form: { draft, localizer, updateDraft, getErrorMessage },
  label,
}: Props): ReactElement {
  const { getText, formatDuration, formatTerm } = localizer;
  const validation = useFieldValidation(getErrorMessage('term'));
  const inputWidth = INPUT_PADDING + INPUT_TEXT_WIDTH * useFontScale('control');
  const termMonths = getValueOrNull(validateTerm(draft.termText, draft.product)) ?? undefined;
  const isMortgage = draft.product === 'MORTGAGE';
  const options = PRODUCT_RULES[draft.product].commonTermMonths.map((months) => ({
    value: months,
    label: isMortgage ? formatDuration(months) : String(months),
    accessibilityLabel: formatTerm(months),
  }));

  return (
    <Field
      label={label}
      // Shows a borrower who types years that the field counts months.
      hint={isMortgage && termMonths ? formatDuration(termMonths) : undefined}
      errorMessage={validation.errorMessage}
    >
      <View className="-mr-4 flex-row items-center gap-2">
        <View style={{ width: inputWidth }}>
          <Input
            label={label}
            value={draft.termText}
            inputMode="numeric"
            suffix={<InputUnit>{getText('form.monthsUnit')}</InputUnit>}
            validation={validation}
            onChangeText={(termText) => updateDraft({ termText })}
          />
        </View>
        <View className="flex-1 overflow-hidden pr-4">
          <ChipGroup
            label={getText('form.commonTerms')}
            // The usual mortgage terms are the longest, and only the first chips are in view.
            options={isMortgage ? [...options].reverse() : options}
            selectedValue={termMonths}
            onSelect={(months) => updateDraft({ termText: String(months) })}
          />
        </View>
      </View>
    </Field>
  );
}
