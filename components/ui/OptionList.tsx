import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { SelectionMark } from './SelectionMark';

export function OptionList<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <Row
            key={option.label}
            role="radio"
            aria-checked={option.value === selectedValue}
            title={option.label}
            subtitle={option.description}
            accessory={<SelectionMark isSelected={option.value === selectedValue} />}
            hasHaptics
            onPress={() => onSelect(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
