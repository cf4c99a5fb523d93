import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { CURRENCY_PREFIX, PERCENT_INPUT_PROPS } from './inputPresets';
import { useMoneyInput } from './useMoneyInput';
import type { FormBinding } from '../../hooks/useEditorForm';
import { useFieldValidation } from '../../hooks/useFieldValidation';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  convertDownPaymentText,
  getLoanAmount,
  validateDownPayment,
  type DownPaymentDraft,
} from '../../lib/form/downPayment';
import { getValueOrNull } from '../../lib/form/fieldResult';
import type { DownPaymentUnit } from '../../lib/form/simulationDraft';
import type { Option } from '../ui/choice';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { SegmentedControl } from '../ui/SegmentedControl';

type UnitControlProps = {
  unit: DownPaymentUnit;
  onSelect: (unit: DownPaymentUnit) => void;
};

/** Memoized, because its field re-renders on every keystroke in the property value. */
const UnitControl = memo(function UnitControl({ unit, onSelect }: UnitControlProps): ReactElement {
  const { getText } = useLocalizer();
  const unitOptions: Option<DownPaymentUnit>[] = [
    { value: 'AMOUNT', label: '$', accessibilityLabel: getText('form.downPaymentUnits.AMOUNT') },
    { value: 'PERCENT', label: '%', accessibilityLabel: getText('form.downPaymentUnits.PERCENT') },
  ];
  return (
    <SegmentedControl
      label={getText('form.downPaymentUnit')}
      options={unitOptions}
      selectedValue={unit}
      onSelect={onSelect}
    />
  );
});

type Props = { form: FormBinding<DownPaymentDraft, 'downPayment'> };

export function DownPaymentField({
  form: { draft, localizer, updateDraft, getErrorMessage },
}: Props): ReactElement {
  const { getText, formatExactMoney } = localizer;
  const label = getText('form.downPayment');
  const validation = useFieldValidation(getErrorMessage('downPayment'));
  const onChangeText = (downPaymentText: string): void => updateDraft({ downPaymentText });
  const moneyInput = useMoneyInput({ text: draft.downPaymentText, localizer, onChangeText });
  const isPercent = draft.downPaymentUnit === 'PERCENT';
  const inputProps = isPercent
    ? { ...moneyInput.inputProps, ...PERCENT_INPUT_PROPS, value: draft.downPaymentText }
    : { ...moneyInput.inputProps, prefix: CURRENCY_PREFIX };

  const selectUnit = useLatestCallback((downPaymentUnit: DownPaymentUnit) => {
    if (downPaymentUnit === draft.downPaymentUnit) return;
    // A focused input would keep showing the text of the previous unit.
    Keyboard.dismiss();
    updateDraft({ downPaymentUnit, downPaymentText: convertDownPaymentText(draft, localizer) });
  });

  const downPayment = getValueOrNull(validateDownPayment(draft));
  const percentPreview = downPayment ? formatExactMoney(downPayment) : undefined;
  const loanAmount = getLoanAmount(draft);

  return (
    <Field
      label={label}
      preview={isPercent ? percentPreview : moneyInput.livePreview}
      hint={
        loanAmount === null
          ? undefined
          : getText('form.borrowedAmount', { amount: formatExactMoney(loanAmount) })
      }
      errorMessage={validation.errorMessage}
    >
      <Columns minWidths={[180, 100]}>
        <Input {...inputProps} label={label} validation={validation} />
        <UnitControl unit={draft.downPaymentUnit} onSelect={selectUnit} />
      </Columns>
    </Field>
  );
}
