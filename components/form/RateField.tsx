import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PERCENT_INPUT_PROPS } from './inputPresets';
import { UsuryAlert } from './UsuryAlert';
import type { FormBinding } from '../../hooks/useEditorForm';
import { useFieldValidation } from '../../hooks/useFieldValidation';
import { describeRate } from '../../lib/descriptions/describeRate';
import { getValueOrNull } from '../../lib/form/fieldResult';
import { isProbablyMonthlyRate } from '../../lib/form/isProbablyMonthlyRate';
import { parsePercent } from '../../lib/form/parsePercent';
import { RATE_TYPES, type RateType } from '../../lib/loan/types';
import type { MarketCode } from '../../lib/market/markets';
import { Banner } from '../ui/Banner';
import { Columns } from '../ui/Columns';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = {
  form: FormBinding<{ rateText: string; rateType: RateType }, 'rate'>;
  label: string;
  marketCode: MarketCode;
  note?: string;
  action?: ReactNode;
};

export function RateField({ form, label, marketCode, note, action }: Props): ReactElement {
  const { draft, localizer, updateDraft, getErrorMessage } = form;
  const { getText } = localizer;
  const validation = useFieldValidation(getErrorMessage('rate'));
  const rateValue = getValueOrNull(parsePercent(draft.rateText));
  const rate = rateValue === null ? null : { rateType: draft.rateType, rateValue };
  const [isFocused, setIsFocused] = useState(false);
  // One typed digit may be the start of an annual rate.
  const isIncomplete = isFocused && draft.rateText.length === 1;
  const description = describeRate(draft.rateType, rateValue, localizer);
  const rateTypeOptions = RATE_TYPES.map((rateType) => ({
    value: rateType,
    label: getText(`rateTypes.${rateType}.abbreviation`),
    accessibilityLabel: getText(`rateTypes.${rateType}.name`),
  }));

  return (
    <View className="gap-3">
      <Field
        label={label}
        action={action}
        hint={note ? `${description}\n${note}` : description}
        errorMessage={validation.errorMessage}
      >
        <Columns minWidths={[112, 204]}>
          <Input
            {...PERCENT_INPUT_PROPS}
            label={label}
            value={draft.rateText}
            validation={validation}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onChangeText={(rateText) => updateDraft({ rateText })}
          />
          <SegmentedControl
            label={getText('form.rateType')}
            options={rateTypeOptions}
            selectedValue={draft.rateType}
            onSelect={(rateType) => updateDraft({ rateType })}
          />
        </Columns>
      </Field>
      {rate && <UsuryAlert rate={rate} marketCode={marketCode} />}
      {rate && !isIncomplete && isProbablyMonthlyRate(rate, marketCode) && (
        <Banner
          notice={{
            tone: 'warning',
            title: getText('form.monthlyRateQuestion'),
            message: getText('form.monthlyRateAdvice'),
          }}
          onPress={() => updateDraft({ rateType: 'MN' })}
        />
      )}
    </View>
  );
}
