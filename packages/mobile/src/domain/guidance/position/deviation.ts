// The off-route rule: more than 25 m from the route for 10 s.

import { MAX_JUMP_DURATION_SEC, type MatchResult } from './progress';

export const OFF_ROUTE_DISTANCE_M = 25;
export const OFF_ROUTE_DURATION_MS = 10_000;

/** Noise carries a departing walker back and forth across the limit by up to this distance. */
const HYSTERESIS_M = 8;
/** The duration for a deviation with a gap in the fixes or a dip within the limit. */
const INTERRUPTED_DURATION_MS = 14_000;
/** A fix this near the limit does not show that a departing walker has turned back. */
const LIMIT_TOLERANCE_M = 2;
/** GPS drift is slow, so it seldom exceeds its recent mean by this distance. */
const MIN_DEPARTURE_GROWTH_M = 11;
/** Progress along the route is evidence against a departure, so each m/s of it adds this distance. */
const GROWTH_PER_SPEED_SEC = 10;

/** A mean distance above this, over the recent fixes, indicates GPS bias. */
const MIN_BIAS_M = 8;
/** The correction is partial and capped, because a parallel path looks like bias too. */
const BIAS_CORRECTION_FRACTION = 0.25;
const MAX_BIAS_CORRECTION_M = 2;
const MIN_PROGRESS_SPEED_MPS = 0.5;

export interface Deviation {
  /** The first fix beyond the limit since the walker was clearly within it. */
  startedAtMs: number;
  /** The first of the consecutive fixes beyond the limit. Null when the last fix was within it. */
  continuousSinceMs: number | null;
  updatedAtMs: number;
  /** The mean distance of the fixes before `startedAtMs`. */
  baselineDistanceM: number;
  /** True when the fixes last passed the limit in a jump, whether rejected or accepted. */
  hasStartedWithJump: boolean;
  /** True when the last fix is farther from the route than drift is likely to have carried it. */
  isWalkingAway: boolean;
}

/** Returns how much of a fix's distance from the route is attributed to GPS bias. It is 0 once progress along the route stops. */
function getBiasCorrectionM({
  error,
  isStanding,
  speedMps,
}: MatchResult['track']): number {
  if (isStanding || speedMps < MIN_PROGRESS_SPEED_MPS) return 0;
  const biasM = Math.max(0, error.recentDistanceM - MIN_BIAS_M);
  return Math.min(MAX_BIAS_CORRECTION_M, BIAS_CORRECTION_FRACTION * biasM);
}

export function updateDeviation(
  deviation: Deviation | null,
  { outcome, track, projection: { distanceM } }: MatchResult,
  limitM: number,
  nowMs: number
): Deviation | null {
  const isDiscontinuous = outcome === 'jump' || outcome === 'relocated';
  if (isDiscontinuous && distanceM <= limitM) {
    // A rejected fix is no evidence that a walker who left on foot has returned.
    return outcome === 'jump' && deviation && !deviation.hasStartedWithJump
      ? { ...deviation, isWalkingAway: false }
      : null;
  }
  const allowsDip =
    deviation !== null &&
    deviation.updatedAtMs - deviation.startedAtMs < INTERRUPTED_DURATION_MS;
  if (distanceM <= limitM - (allowsDip ? HYSTERESIS_M : 0)) return null;

  const start = deviation ?? {
    startedAtMs: nowMs,
    baselineDistanceM: track.error.recentDistanceM,
  };
  const activeDeviation = isBeyondLimit(deviation) ? deviation : null;
  const hasStartedWithJump =
    activeDeviation?.hasStartedWithJump ?? isDiscontinuous;
  const minGrowthM =
    MIN_DEPARTURE_GROWTH_M + GROWTH_PER_SPEED_SEC * Math.max(0, track.speedMps);
  const isWalkingAway =
    !hasStartedWithJump &&
    !isDiscontinuous &&
    distanceM > limitM - LIMIT_TOLERANCE_M &&
    distanceM - start.baselineDistanceM >= minGrowthM;
  const walkerDistanceM = isWalkingAway
    ? distanceM
    : distanceM - getBiasCorrectionM(track);
  return {
    ...start,
    continuousSinceMs:
      walkerDistanceM > limitM ? (deviation?.continuousSinceMs ?? nowMs) : null,
    updatedAtMs: nowMs,
    hasStartedWithJump,
    isWalkingAway,
  };
}

export function isBeyondLimit(deviation: Deviation | null): boolean {
  return deviation !== null && deviation.continuousSinceMs !== null;
}

/** Returns true when the fixes are beyond the limit, and a GPS jump does not explain that. */
export function isLeavingRoute(deviation: Deviation | null): boolean {
  if (!deviation || deviation.continuousSinceMs === null) return false;
  const durationMs = deviation.updatedAtMs - deviation.continuousSinceMs;
  return (
    !deviation.hasStartedWithJump || durationMs >= MAX_JUMP_DURATION_SEC * 1000
  );
}

export function isOffRoute(
  deviation: Deviation | null,
  nowMs: number
): boolean {
  if (!deviation) return false;
  const { startedAtMs, continuousSinceMs, updatedAtMs } = deviation;
  const continuousDurationMs = updatedAtMs - (continuousSinceMs ?? updatedAtMs);
  if (continuousDurationMs >= OFF_ROUTE_DURATION_MS) return true;
  // For a departing walker, neither a gap in the fixes nor a dip within the limit restarts the timer.
  return (
    deviation.isWalkingAway && nowMs - startedAtMs >= INTERRUPTED_DURATION_MS
  );
}
