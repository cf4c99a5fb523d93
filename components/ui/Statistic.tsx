import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { NumericText } from './NumericText';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';
import { Caption } from './Typography';
import type { ColorToken } from '../../constants/theme';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';

type Props = {
  label: string;
  value: string;
  note?: string;
  swatchColor?: ColorToken;
  /** Makes the statistic a button that opens its explanation. */
  onInfoPress?: () => void;
};

export function Statistic({ label, value, note, swatchColor, onInfoPress }: Props): ReactElement {
  const containerProps = {
    'aria-label': joinAccessibilityLabel(label, value, note),
    className: 'gap-0.5',
  };
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        {swatchColor && <Swatch color={swatchColor} />}
        <Caption className="shrink">{label}</Caption>
        {onInfoPress && <Icon name="information-circle-outline" size={16} color="textTertiary" />}
      </View>
      <NumericText variant="row">{value}</NumericText>
      {note !== undefined && <Caption>{note}</Caption>}
    </>
  );

  return onInfoPress ? (
    <Touchable {...containerProps} onPress={onInfoPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...containerProps}>
      {content}
    </View>
  );
}

/** Two statistics to a line; one that needs more than half the width takes a line of its own. */
export function StatisticGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mr-2 flex-row flex-wrap gap-y-3">
      {Children.map(Children.toArray(children), (child) => (
        <View className="min-w-[48%] max-w-full pr-2">{child}</View>
      ))}
    </View>
  );
}
