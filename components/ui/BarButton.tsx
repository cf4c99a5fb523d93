import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import type { ColorToken } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isBusy?: boolean;
};

/** An icon over its label, for the tab bar and for a screen's footer. */
export function BarButton({
  icon,
  label,
  color = 'textSecondary',
  isBusy,
  ...touchableProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className="min-h-control items-center justify-center gap-1 px-1"
      {...touchableProps}
    >
      <View className="h-6 justify-center">
        {isBusy ? (
          <ActivityIndicator color={palette[color]} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
      <Typography variant="iconLabel" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}
