import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '../constants/theme';

/** The padding and border on each side of a Card. */
const CARD_INSET = 17;

/** Returns the inner width of a full-width Card, so that a chart draws without a layout pass. */
export function useCardContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - 2 * (SCREEN_GUTTER + CARD_INSET);
}
