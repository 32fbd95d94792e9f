import { useIsFocused } from '@react-navigation/native';
import { getDistanceM } from '@shoreline/shared';
import type { LocationFix } from '../../domain/location/types';
import type { EventTime } from '../../domain/transition';
import {
  selectHeadingDeg,
  selectIsVisible,
  selectLastFix,
} from '../../store/core/device/slice';
import { selectIsPermissionGranted } from '../../store/core/permissions/slice';
import type { RootState } from '../../store/types';
import { useAppSelector } from '.';

/** Returns true while the caller's screen is focused and the phone is unlocked. */
export function useIsShown(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsVisible) && isFocused;
}

/** Returns the time. It changes every `intervalMs`, and only while the screen is shown. */
export function useTime(intervalMs: number): EventTime {
  const isShown = useIsShown();
  return useAppSelector(
    state => state.device,
    (previous, next) => !isShown || next.nowMs - previous.nowMs < intervalMs
  );
}

/** Returns the compass heading. It changes only while the screen is shown. */
export function useHeadingDeg(selectHeading = selectHeadingDeg): number | null {
  const isShown = useIsShown();
  return useAppSelector(
    selectHeading,
    (previous, next) => !isShown || previous === next
  );
}

/** Exceeds the jitter of an accurate fix, and visibly changes a map marker or a listed distance. */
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
