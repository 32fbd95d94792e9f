import { getDistanceM } from '@shoreline/shared';
import type { LocationFix } from '../../domain/location/types';
import { useAppSelector } from '.';
import { selectLastFix } from '../../store/device/slice';
import { selectIsPermissionGranted } from '../../store/permissions/slice';
import type { RootState } from '../../store/types';
import { useIsShown } from './useIsShown';

/** Moves a map marker or a listed distance visibly, and exceeds the jitter of a good fix. */
const DEFAULT_MIN_DISTANCE_M = 5;

function selectPermittedFix(state: RootState): LocationFix | null {
  return selectIsPermissionGranted(state, 'location')
    ? selectLastFix(state)
    : null;
}

/** Returns the last fix. It changes only while the screen is shown, after a move of `minDistanceM`. */
export function useThrottledFix(
  minDistanceM = DEFAULT_MIN_DISTANCE_M
): LocationFix | null {
  const isShown = useIsShown();
  return useAppSelector(selectPermittedFix, (previous, next) =>
    previous && next
      ? !isShown || getDistanceM(previous, next) < minDistanceM
      : previous === next
  );
}
