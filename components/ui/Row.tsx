import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';
import { Caption, Typography } from './Typography';
import type { ColorToken } from '../../constants/theme';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';

/** A line of coloured text that asks for attention. */
export type RowStatus = Readonly<{ text: string; color: ColorToken }>;

type ContentProps = {
  icon?: IconName;
  title: string;
  subtitle?: string;
  status?: RowStatus;
  accessory?: ReactNode;
};

export function RowContent({
  icon,
  title,
  subtitle,
  status,
  accessory,
}: ContentProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-3.5 py-3">
      {icon && <IconTile icon={icon} />}
      <View className="flex-1 gap-px">
        <Typography variant="row">{title}</Typography>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        {status && <Caption color={status.color}>{status.text}</Caption>}
      </View>
      {accessory}
    </View>
  );
}

export function Row({
  icon,
  title,
  subtitle,
  status,
  accessory = <Icon name="chevron-forward" size={16} color="textTertiary" />,
  ...touchableProps
}: ContentProps & TouchableProps): ReactElement {
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(title, subtitle, status?.text)}
      {...touchableProps}
    >
      <RowContent
        icon={icon}
        title={title}
        subtitle={subtitle}
        status={status}
        accessory={accessory}
      />
    </Touchable>
  );
}
