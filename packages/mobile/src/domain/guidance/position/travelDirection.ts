// Detects walking the wrong way, and standing still, from the offset along the route.

import type { Track } from './progress';

const MIN_WRONG_WAY_DISTANCE_M = 15;
/** GPS drift alone moves the offset backward by a few standard deviations. */
const WRONG_WAY_SIGMA_COUNT = 4;
const MIN_WRONG_WAY_SPEED_MPS = 0.5;
/** A direction of travel that opposes the route for this long also indicates the wrong way. */
const OPPOSED_COURSE_DURATION_MS = 15_000;
const MIN_OPPOSED_ANGLE_DEG = 150;
const RECOVERY_DISTANCE_M = 5;
const MIN_ADVANCE_M = 3;

export interface TravelDirection {
  isWrongWay: boolean;
  /** The farthest offset reached in the current direction, updated in increments of MIN_ADVANCE_M. */
  farthestOffsetM: number;
  advancedAtMs: number;
  opposedSinceMs: number | null;
}

export function createTravelDirection(
  track: Track,
  isWrongWay = false
): TravelDirection {
  return {
    isWrongWay,
    farthestOffsetM: track.offsetM,
    advancedAtMs: track.timestampMs,
    opposedSinceMs: null,
  };
}

function hasTurnedBack(
  { farthestOffsetM, opposedSinceMs }: TravelDirection,
  track: Track
): boolean {
  if (
    opposedSinceMs !== null &&
    track.timestampMs - opposedSinceMs >= OPPOSED_COURSE_DURATION_MS
  ) {
    return true;
  }
  const minRetreatM = Math.max(
    MIN_WRONG_WAY_DISTANCE_M,
    WRONG_WAY_SIGMA_COUNT * track.error.sigmaM
  );
  return (
    farthestOffsetM - track.offsetM >= minRetreatM &&
    -track.speedMps >= MIN_WRONG_WAY_SPEED_MPS
  );
}

/** `courseAngleDeg` is from the route's direction to the direction of travel, or null when that is unknown. */
export function updateTravelDirection(
  previous: TravelDirection,
  track: Track,
  courseAngleDeg: number | null
): TravelDirection {
  const { isWrongWay, farthestOffsetM } = previous;
  const advanceM = (track.offsetM - farthestOffsetM) * (isWrongWay ? -1 : 1);
  if (advanceM >= MIN_ADVANCE_M) {
    return createTravelDirection(track, isWrongWay);
  }

  const isOpposed =
    !track.isStanding && Math.abs(courseAngleDeg ?? 0) >= MIN_OPPOSED_ANGLE_DEG;
  const direction = {
    ...previous,
    opposedSinceMs: isOpposed
      ? (previous.opposedSinceMs ?? track.timestampMs)
      : null,
  };
  const hasReversed = isWrongWay
    ? -advanceM >= RECOVERY_DISTANCE_M
    : hasTurnedBack(direction, track);
  return hasReversed ? createTravelDirection(track, !isWrongWay) : direction;
}
