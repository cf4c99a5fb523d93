import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

type Props = { title?: string; children: ReactNode };

export function Card({ title, children }: Props): ReactElement {
  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-4">
      {title !== undefined && (
        <Typography role="heading" variant="row">
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}
