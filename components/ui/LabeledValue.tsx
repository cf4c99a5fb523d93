import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

const MIN_LABEL_WIDTH = 72;

type Props = {
  label: ReactNode;
  /** Puts the value under the label at any width. */
  isStacked?: boolean;
  children: ReactNode;
};

/** A label with its value on the right, or under it when both do not fit on the line. */
export function LabeledValue({ label, isStacked, children }: Props): ReactElement {
  const minLabelWidth = MIN_LABEL_WIDTH * useFontScale('row');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View
        className="min-w-[40%] shrink grow"
        style={{ flexBasis: isStacked ? '100%' : minLabelWidth }}
      >
        {label}
      </View>
      {children}
    </View>
  );
}
