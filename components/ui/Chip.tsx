import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type Props = TouchableProps & { label: string; icon?: IconName; isSelected?: boolean };

export function Chip({ label, icon, isSelected, ...touchableProps }: Props): ReactElement {
  const color = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable aria-label={label} className="justify-center" {...touchableProps}>
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-textPrimary bg-textPrimary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Typography variant="captionStrong" color={color}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
