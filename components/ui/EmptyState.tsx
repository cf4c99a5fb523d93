import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export type EmptyStateProps = {
  icon: IconName;
  /** Drawn behind the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action: ButtonProps;
};

export function EmptyState({
  icon,
  illustration = <View className="h-24 w-24 rounded-full bg-surfaceRaised" />,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="mb-1 mt-3 items-center justify-center">
        {illustration}
        <View className="absolute">
          <Icon name={icon} size={42} />
        </View>
      </View>
      <Typography role="heading" variant="sheetTitle" className="max-w-72 self-center text-center">
        {title}
      </Typography>
      <Typography variant="body" color="textTertiary" className="text-center">
        {message}
      </Typography>
      <View className="p-1">
        <Button {...action} />
      </View>
    </Card>
  );
}
