import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CostSegment } from '../../lib/descriptions/listCostSegments';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { LabeledAmount } from '../ui/LabeledAmount';
import { Swatch } from '../ui/Swatch';
import { Touchable } from '../ui/Touchable';
import { Caption } from '../ui/Typography';

type Props = { segment: CostSegment; isSelected: boolean; onPress: () => void };

export function CostLegendRow({
  segment: { label, color, amountText, shareText },
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(label, amountText, shareText)}
      aria-selected={isSelected}
      className={clsx(
        'flex-row items-center gap-2 rounded-xl px-2 py-1',
        isSelected ? 'bg-surfaceRaised' : 'bg-surface',
      )}
      onPress={onPress}
    >
      <Swatch color={color} />
      <View className="flex-1">
        <LabeledAmount label={label} amount={amountText} />
      </View>
      <Caption className="min-w-11 text-right">{shareText}</Caption>
    </Touchable>
  );
}
