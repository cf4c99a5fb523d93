import type { ReactElement } from 'react';

import { Icon } from './Icon';

type Props = { isSelected: boolean };

export function SelectionMark({ isSelected }: Props): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="positive" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textTertiary" />
  );
}
