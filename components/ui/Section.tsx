import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LabelLine } from './LabelLine';
import { Overline } from './Typography';

type Props = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <LabelLine action={action}>
        <Overline role="heading">{title}</Overline>
      </LabelLine>
      {children}
    </View>
  );
}
