import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPARISON_LINE_STYLES } from './lineStyles';
import { type ComparisonColumn } from '../../lib/descriptions/describeComparison';
import { LineSwatch } from '../charts/LineSwatch';
import { Typography } from '../ui/Typography';

type Props = { columns: readonly ComparisonColumn[]; isStacked: boolean };

export function ComparisonHeader({ columns, isStacked }: Props): ReactElement {
  return (
    <View className={clsx('px-2 py-3', isStacked ? 'gap-2' : 'flex-row gap-0.5')}>
      {columns.map(({ offer }, index) => (
        <View
          key={offer.id}
          className={clsx('gap-1.5 px-1.5', isStacked ? 'flex-row items-center' : 'flex-1')}
        >
          <LineSwatch {...COMPARISON_LINE_STYLES[index]} />
          <Typography
            role="heading"
            variant="captionStrong"
            className={clsx(isStacked && 'flex-1')}
          >
            {offer.name}
          </Typography>
        </View>
      ))}
    </View>
  );
}
