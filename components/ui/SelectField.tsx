import type { ReactElement } from 'react';

import { findSelectedOption, type ChoiceProps } from './choice';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { useDisclosure } from '../../hooks/useDisclosure';

export function SelectField<Value>(choice: ChoiceProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = findSelectedOption(choice);
  return (
    <>
      <PickerField
        label={choice.label}
        valueText={selectedOption?.label ?? ''}
        hint={selectedOption?.description}
        icon="chevron-down"
        onPress={sheet.onOpen}
      />
      <OptionSheet disclosure={sheet} {...choice} />
    </>
  );
}
