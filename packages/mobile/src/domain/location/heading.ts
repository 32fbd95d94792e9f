import type { LocationFix } from './types';

const MIN_WALKING_SPEED_MPS = 0.5;
const MAX_COURSE_AGE_MS = 8000;

/** Returns the direction of travel while walking, else `compassHeadingDeg`. */
export function getHeadingDeg(
  fix: LocationFix | null,
  compassHeadingDeg: number | null,
  nowMs: number
): number | null {
  const isWalking =
    fix !== null &&
    nowMs - fix.timestampMs < MAX_COURSE_AGE_MS &&
    (fix.speedMps ?? 0) >= MIN_WALKING_SPEED_MPS;
  return isWalking ? fix.courseDeg : compassHeadingDeg;
}
