// Distinguishes movement from GPS jitter.

import { getDistanceM } from '@shoreline/shared';
import type { LocationFix } from '../location/types';

/** Added to the reported accuracy of both fixes, which understates the error indoors. */
const MIN_DISPLACEMENT_M = 20;
/** A multipath jump returns sooner. */
const MIN_DISPLACEMENT_DURATION_MS = 20_000;

export interface Movement {
  /** The position at `lastMovedAtMs`. */
  referenceFix: LocationFix | null;
  displacedSinceMs: number | null;
  lastMovedAtMs: number;
}

export function createMovement(
  referenceFix: LocationFix | null,
  nowMs: number
): Movement {
  return { referenceFix, displacedSinceMs: null, lastMovedAtMs: nowMs };
}

export function updateMovement(
  movement: Movement,
  fix: LocationFix,
  nowMs: number
): Movement {
  const { referenceFix } = movement;
  if (!referenceFix) return { ...movement, referenceFix: fix };

  const thresholdM =
    MIN_DISPLACEMENT_M + referenceFix.accuracyM + fix.accuracyM;
  if (getDistanceM(referenceFix, fix) < thresholdM) {
    // A coarse reference, such as a first fix from a cell tower, would hide a whole walk.
    const isFarMoreAccurate = fix.accuracyM < referenceFix.accuracyM / 2;
    return {
      ...movement,
      referenceFix: isFarMoreAccurate ? fix : referenceFix,
      displacedSinceMs: null,
    };
  }
  const displacedSinceMs = movement.displacedSinceMs ?? nowMs;
  return nowMs - displacedSinceMs >= MIN_DISPLACEMENT_DURATION_MS
    ? createMovement(fix, nowMs)
    : { ...movement, displacedSinceMs };
}

/** Restarts each timer whose start is after `nowMs` because the clock was set back. */
export function clampMovementTimes(
  movement: Movement,
  nowMs: number
): Movement {
  const { displacedSinceMs, lastMovedAtMs } = movement;
  return {
    ...movement,
    displacedSinceMs:
      displacedSinceMs === null ? null : Math.min(displacedSinceMs, nowMs),
    lastMovedAtMs: Math.min(lastMovedAtMs, nowMs),
  };
}
