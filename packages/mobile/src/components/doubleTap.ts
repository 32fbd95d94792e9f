import type { NativeTouchEvent } from 'react-native';
import { targets } from '../theme/metrics';

const DOUBLE_TAP_TIMEOUT_MS = 500;

export type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Compares the touches' own timestamps, since rendering the next screen delays the handler of `second`. */
export function isDoubleTap(first?: Tap, second?: Tap): boolean {
  if (!first || !second) return false;
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
      targets.minimum
  );
}
