import { useHeadingDeg } from '../../hooks/store/useHeadingDeg';
import { useThrottledFix } from '../../hooks/store/useThrottledFix';

/** Returns the user's position and heading, without re-rendering a screen that is not shown. */
export function useUserMarker() {
  return { userLocation: useThrottledFix(), headingDeg: useHeadingDeg() };
}
