import type { ReactElement } from 'react';

import { findSelectedOption, type ChoiceProps } from './choice';
import type { IconName } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Row } from './Row';
import { useDisclosure } from '../../hooks/useDisclosure';

type Props<Value> = ChoiceProps<Value> & { icon: IconName; message?: string };

/** A row that shows the selected option, and opens a sheet with the others. */
export function SelectRow<Value>({ icon, ...choice }: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon={icon}
        title={choice.label}
        subtitle={findSelectedOption(choice)?.label}
        onPress={sheet.onOpen}
      />
      <OptionSheet disclosure={sheet} {...choice} />
    </>
  );
}
