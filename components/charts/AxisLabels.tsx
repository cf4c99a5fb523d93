import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALES } from '../../constants/theme';
import { Caption } from '../ui/Typography';

type Props = {
  labels: readonly string[];
  /** True centres each label under its bar; false puts the outer labels at the plot's edges. */
  isCentered?: boolean;
};

export function AxisLabels({ labels, isCentered }: Props): ReactElement {
  return (
    <View className="flex-row justify-between pt-1">
      {labels.map((label) => (
        <Caption
          key={label}
          className={clsx(isCentered && 'flex-1 text-center')}
          maxFontSizeMultiplier={MAX_FONT_SCALES.iconLabel}
        >
          {label}
        </Caption>
      ))}
    </View>
  );
}
