import type { ReactElement } from 'react';

import type { ChoiceProps } from './choice';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';
import type { Disclosure } from '../../hooks/useDisclosure';

type Props<Value> = ChoiceProps<Value> & { disclosure: Disclosure; message?: string };

export function OptionSheet<Value>({ disclosure, message, ...choice }: Props<Value>): ReactElement {
  function selectValue(value: Value): void {
    disclosure.onClose();
    if (value !== choice.selectedValue) choice.onSelect(value);
  }

  return (
    <Sheet disclosure={disclosure} title={choice.label} message={message}>
      <OptionList {...choice} onSelect={selectValue} />
    </Sheet>
  );
}
