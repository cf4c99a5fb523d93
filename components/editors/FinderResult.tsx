import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALES, type ColorToken } from '../../constants/theme';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { NumericText } from '../ui/NumericText';
import { Caption } from '../ui/Typography';

type Props = { label: string; value: string; note?: string; color?: ColorToken };

/** What a finder found. It sits in the footer, where the keyboard cannot hide it. */
export function FinderResult({ label, value, note, color }: Props): ReactElement {
  return (
    <View
      accessible
      aria-label={joinAccessibilityLabel(label, value, note)}
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-3"
    >
      <Caption color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.iconLabel}>
        {label}
      </Caption>
      <NumericText variant="sheetTitle" color={color}>
        {value}
      </NumericText>
      {note !== undefined && (
        <Caption className="w-full" maxFontSizeMultiplier={MAX_FONT_SCALES.iconLabel}>
          {note}
        </Caption>
      )}
    </View>
  );
}
