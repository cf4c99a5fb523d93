import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Typography } from './Typography';

type Props = { title: string; subtitle?: string; action?: ReactNode };

/** The heading of a tab. */
export function LargeTitle({ title, subtitle, action }: Props): ReactElement {
  return (
    <View className="pt-4">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" variant="pageTitle">
          {title}
        </Typography>
        {action}
      </View>
      {subtitle !== undefined && <Caption>{subtitle}</Caption>}
    </View>
  );
}
