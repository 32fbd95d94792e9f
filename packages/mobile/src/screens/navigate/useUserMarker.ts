import { useAppSelector } from '../../hooks/store';
import { selectHeadingDeg } from '../../store/device/slice';
import { useIsShown, useThrottledFix } from '../../hooks/store/useThrottledFix';

/** Returns the user's position and heading, without re-rendering a screen that is not shown. */
export function useUserMarker() {
  const isShown = useIsShown();
  return {
    userLocation: useThrottledFix(),
    headingDeg: useAppSelector(
      selectHeadingDeg,
      (previous, next) => !isShown || previous === next
    ),
  };
}
