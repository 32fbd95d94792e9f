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
    // A reference with a large `accuracyM`, such as a cell tower fix, would raise `thresholdM` above the length of a walk.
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
