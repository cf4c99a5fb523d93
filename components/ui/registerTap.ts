import type { NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

// Shared by all controls: the second tap lands on whichever one the first tap brought into view.
let previousTap: Tap = { pageX: 0, pageY: 0, timestamp: -Infinity };

export function registerTap({ pageX, pageY, timestamp }: Tap): { isDoubleTap: boolean } {
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isDoubleTap =
    timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS;
  if (!isDoubleTap) previousTap = { pageX, pageY, timestamp };
  return { isDoubleTap };
}
