import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void };

export function IconButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="items-center justify-center rounded-2xl border border-border bg-surface"
      onPress={onPress}
    >
      <Icon name={icon} color="textPrimary" />
    </Touchable>
  );
}
