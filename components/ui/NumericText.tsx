import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Typography } from './Typography';
import { TEXT_STYLES, type ColorToken, type TextVariant } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { estimateTextWidth } from '../../lib/layout/estimateTextWidth';

/** Layout rounds widths to physical pixels. */
const LAYOUT_TOLERANCE = 1;

type Props = {
  children: string;
  variant: TextVariant;
  color?: ColorToken;
  textAlign?: 'left' | 'center' | 'right';
};

/** A figure on one line, in tabular digits. It shrinks when its container is too narrow. */
export function NumericText({ children, variant, color, textAlign = 'left' }: Props): ReactElement {
  const [constrainedWidth, setConstrainedWidth] = useState(Infinity);
  const font = TEXT_STYLES[variant];
  const naturalWidth = estimateTextWidth(children, font) * useFontScale(variant);
  const scale = Math.min(1, constrainedWidth / naturalWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isConstrained = layout.width > 0 && layout.width < naturalWidth - LAYOUT_TOLERANCE;
    setConstrainedWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    // The key forces a new measurement, which an unchanged constrained width would not trigger.
    <View
      key={naturalWidth}
      className="max-w-full"
      style={{ width: naturalWidth }}
      onLayout={handleLayout}
    >
      <Typography
        variant={variant}
        color={color}
        style={{
          textAlign,
          fontVariant: ['tabular-nums'],
          fontSize: font.fontSize * scale,
          letterSpacing: font.letterSpacing * scale,
        }}
      >
        {children}
      </Typography>
    </View>
  );
}
