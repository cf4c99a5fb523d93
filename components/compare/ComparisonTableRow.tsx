import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPARISON_LINE_STYLES } from './lineStyles';
import type { ColorToken } from '../../constants/theme';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ComparisonRow } from '../../lib/descriptions/describeComparison';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { LineSwatch } from '../charts/LineSwatch';
import { Icon } from '../ui/Icon';
import { Caption } from '../ui/Typography';

type Props = {
  row: ComparisonRow;
  names: readonly string[];
  isStacked: boolean;
  renderValue: (text: string, color: ColorToken, columnIndex: number) => ReactElement;
};

export function ComparisonTableRow({ row, names, isStacked, renderValue }: Props): ReactElement {
  const { getText } = useLocalizer();
  const label = getText(row.labelKey);
  return (
    <View className="gap-0.5 px-2 py-2">
      <Caption aria-hidden className="px-1.5">
        {label}
      </Caption>
      <View className={clsx('gap-0.5', !isStacked && 'flex-row')}>
        {row.cells.map(({ text, isBest }, index) => (
          <View
            key={index}
            accessible
            aria-label={joinAccessibilityLabel(
              label,
              names[index],
              text,
              isBest && getText('compare.best'),
            )}
            className={clsx(
              'flex-row items-center rounded-lg py-1 pl-1.5 pr-1',
              isStacked ? 'gap-1.5' : 'flex-1 gap-px',
              isBest ? 'bg-positiveTint' : 'bg-surface',
            )}
          >
            {isStacked && <LineSwatch {...COMPARISON_LINE_STYLES[index]} />}
            <View className="shrink">
              {renderValue(text, isBest ? 'positive' : 'textPrimary', index)}
            </View>
            {isBest && <Icon name="checkmark" size={12} color="positive" />}
          </View>
        ))}
      </View>
    </View>
  );
}
