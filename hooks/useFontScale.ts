import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALES, type TextVariant } from '../constants/theme';

/** Returns the factor by which the system text size scales text of `variant`. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES[variant] ?? Infinity);
}
