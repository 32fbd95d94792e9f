import {
  useHeadingDeg,
  useThrottledFix,
} from '../../hooks/store/useDeviceState';

/** Returns the user's position and heading, without re-rendering a screen that is not shown. */
export function useUserMarker() {
  return { userLocation: useThrottledFix(), headingDeg: useHeadingDeg() };
}
