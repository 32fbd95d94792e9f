// Detects walking the wrong way, and standing still, from the offset along the route.

import type { Track } from './progress';

const MIN_WRONG_WAY_DISTANCE_M = 15;
/** GPS drift alone moves the offset backward by a few standard deviations. */
const WRONG_WAY_SIGMA_COUNT = 4;
const MIN_WRONG_WAY_SPEED_MPS = 0.5;
const RECOVERY_DISTANCE_M = 5;
const MIN_ADVANCE_M = 2;

export interface TravelDirection {
  isWrongWay: boolean;
  /** The farthest offset reached in the current direction, updated in increments of MIN_ADVANCE_M. */
  farthestOffsetM: number;
  advancedAtMs: number;
}

export function createTravelDirection(
  track: Track,
  isWrongWay = false
): TravelDirection {
  return {
    isWrongWay,
    farthestOffsetM: track.offsetM,
    advancedAtMs: track.timestampMs,
  };
}

export function updateTravelDirection(
  direction: TravelDirection,
  track: Track
): TravelDirection {
  const { isWrongWay, farthestOffsetM } = direction;
  const advanceM = (track.offsetM - farthestOffsetM) * (isWrongWay ? -1 : 1);
  if (advanceM >= MIN_ADVANCE_M)
    return createTravelDirection(track, isWrongWay);

  const wrongWayDistanceM = Math.max(
    MIN_WRONG_WAY_DISTANCE_M,
    WRONG_WAY_SIGMA_COUNT * track.errorSigmaM
  );
  const hasReversed = isWrongWay
    ? -advanceM >= RECOVERY_DISTANCE_M
    : -advanceM >= wrongWayDistanceM &&
      -track.speedMps >= MIN_WRONG_WAY_SPEED_MPS;
  return hasReversed ? createTravelDirection(track, !isWrongWay) : direction;
}
