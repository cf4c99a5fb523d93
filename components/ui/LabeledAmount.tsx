import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LabeledValue } from './LabeledValue';
import { NumericText } from './NumericText';
import { Typography } from './Typography';
import type { ColorToken, TextVariant } from '../../constants/theme';

/** Beside the amount, a longer label would wrap to more than two lines. */
const MAX_INLINE_LABEL_LENGTH = 36;

type Props = {
  label: string;
  labelVariant?: TextVariant;
  labelColor?: ColorToken;
  amount: string;
  amountVariant?: TextVariant;
};

/** Aligns `amount` right beside its label, and left when it wraps under the label. */
export function LabeledAmount({
  label,
  labelVariant = 'caption',
  labelColor = 'textSecondary',
  amount,
  amountVariant = 'row',
}: Props): ReactElement {
  const [isWrapped, setIsWrapped] = useState(false);
  return (
    <LabeledValue
      label={
        <Typography variant={labelVariant} color={labelColor}>
          {label}
        </Typography>
      }
      isStacked={label.length > MAX_INLINE_LABEL_LENGTH}
    >
      <View
        className="max-w-full"
        onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.x === 0)}
      >
        <NumericText variant={amountVariant} textAlign={isWrapped ? 'left' : 'right'}>
          {amount}
        </NumericText>
      </View>
    </LabeledValue>
  );
}
