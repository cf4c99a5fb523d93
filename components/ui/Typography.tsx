import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type ColorToken,
  type TextVariant,
} from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

const VARIANT_STYLES = StyleSheet.create(TEXT_STYLES);

type Props = TextProps & { variant: TextVariant; color?: ColorToken };

export function Typography({
  variant,
  color = 'textPrimary',
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[VARIANT_STYLES[variant], { color: palette[color] }, style]}
    />
  );
}

/** Supporting text. */
export function Caption(props: Omit<Props, 'variant'>): ReactElement {
  return <Typography variant="caption" color="textTertiary" {...props} />;
}

/** The small capitals above a field or a section. */
export function Overline(props: Omit<Props, 'variant'>): ReactElement {
  return <Typography variant="overline" color="textTertiary" {...props} />;
}
