// The off-route rule: more than 25 m from the route for 10 s.

export const OFF_ROUTE_DISTANCE_M = 25;
export const OFF_ROUTE_DURATION_MS = 10_000;

/** Noise carries a departing walker back and forth across the limit by up to this distance. */
const HYSTERESIS_M = 8;
/** The duration for a deviation with a gap in the fixes or a dip within the limit. */
const INTERRUPTED_DURATION_MS = 14_000;
/** The duration for a deviation that severe GPS error could explain. */
const SEVERE_ERROR_DURATION_MS = 15_000;
const SEVERE_ERROR_SIGMA_M = 10;
const MIN_DEPARTURE_SPEED_MPS = { normal: 0.25, severe: 0.45 };

export interface Deviation {
  /** The first fix beyond the limit since the walker was clearly within it. */
  startedAtMs: number;
  /** The first of the consecutive fixes beyond the limit. Null when the last fix was within it. */
  continuousSinceMs: number | null;
  /** How far the last fix was beyond the limit. */
  excessM: number;
  updatedAtMs: number;
  /** The measured GPS error when the deviation started. */
  errorSigmaM: number;
}

export function updateDeviation(
  deviation: Deviation | null,
  excessM: number,
  errorSigmaM: number,
  nowMs: number
): Deviation | null {
  if (excessM <= (deviation ? -HYSTERESIS_M : 0)) return null;
  return {
    startedAtMs: deviation?.startedAtMs ?? nowMs,
    continuousSinceMs:
      excessM > 0 ? (deviation?.continuousSinceMs ?? nowMs) : null,
    excessM,
    updatedAtMs: nowMs,
    errorSigmaM: deviation?.errorSigmaM ?? errorSigmaM,
  };
}

export function isBeyondLimit(deviation: Deviation | null): boolean {
  return deviation !== null && deviation.excessM > 0;
}

export function isOffRoute(
  deviation: Deviation | null,
  nowMs: number
): boolean {
  if (!deviation || deviation.continuousSinceMs === null) return false;
  const { startedAtMs, continuousSinceMs, excessM, updatedAtMs } = deviation;
  const continuousDurationMs = updatedAtMs - continuousSinceMs;
  const observedSec = (updatedAtMs - startedAtMs) / 1000;
  const isErrorSevere = deviation.errorSigmaM >= SEVERE_ERROR_SIGMA_M;
  const minSpeedMps =
    MIN_DEPARTURE_SPEED_MPS[isErrorSevere ? 'severe' : 'normal'];
  const isMovingAway =
    excessM >= Math.min(HYSTERESIS_M, minSpeedMps * observedSec);

  // For a walker who is moving away, neither a gap in the fixes nor a dip within the limit restarts the timer.
  if (isMovingAway && nowMs - startedAtMs >= INTERRUPTED_DURATION_MS) {
    return true;
  }
  const isLikelyNoise = isErrorSevere && !isMovingAway;
  return (
    continuousDurationMs >=
    (isLikelyNoise ? SEVERE_ERROR_DURATION_MS : OFF_ROUTE_DURATION_MS)
  );
}
