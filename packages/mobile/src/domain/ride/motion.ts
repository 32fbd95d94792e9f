// Classifies the user's movement as riding or not.

import { getDistanceM } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import type { Motion, RideState } from './types';

const MIN_VEHICLE_SPEED_MPS = 3;
const MIN_RIDING_DURATION_MS = 3000;
const SPEED_WINDOW_MS = 8000;
/** A less accurate fix comes from a cell tower or Wi-Fi, and cannot distinguish adjacent stops. */
const MAX_FIX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 15_000;
/** A shorter gap between fixes is not a loss of signal. */
export const MIN_OUTAGE_DURATION_MS = 30_000;

export function isUsableFix(fix: LocationFix, nowMs: number): boolean {
  return (
    fix.accuracyM <= MAX_FIX_ACCURACY_M &&
    nowMs - fix.timestampMs <= MAX_FIX_AGE_MS
  );
}

export function isGpsLost(motion: Motion | null, nowMs: number): boolean {
  return !motion || nowMs - motion.fix.timestampMs >= MIN_OUTAGE_DURATION_MS;
}

/** Returns null until SPEED_WINDOW_MS has passed since `referenceFix`. */
function getAverageSpeedMps(
  referenceFix: LocationFix,
  fix: LocationFix
): number | null {
  const elapsedMs = fix.timestampMs - referenceFix.timestampMs;
  if (elapsedMs < SPEED_WINDOW_MS) return null;
  return (getDistanceM(referenceFix, fix) - fix.accuracyM) / (elapsedMs / 1000);
}

export function updateMotion(motion: Motion | null, fix: LocationFix): Motion {
  if (!motion || isGpsLost(motion, fix.timestampMs)) {
    return {
      fix,
      referenceFix: fix,
      isAtVehicleSpeed: (fix.speedMps ?? 0) >= MIN_VEHICLE_SPEED_MPS,
      sinceMs: fix.timestampMs,
      followsOutage: true,
    };
  }
  const averageSpeedMps = getAverageSpeedMps(motion.referenceFix, fix);
  const referenceFix = averageSpeedMps === null ? motion.referenceFix : fix;
  const speedMps = fix.speedMps ?? averageSpeedMps;
  const isAtVehicleSpeed =
    speedMps === null
      ? motion.isAtVehicleSpeed
      : speedMps >= MIN_VEHICLE_SPEED_MPS;
  return isAtVehicleSpeed === motion.isAtVehicleSpeed
    ? { ...motion, fix, referenceFix }
    : {
        fix,
        referenceFix,
        isAtVehicleSpeed,
        sinceMs: fix.timestampMs,
        followsOutage: false,
      };
}

/** Returns null when the last fix is older than MAX_FIX_AGE_MS. */
export function getCurrentMotion(
  { motion }: RideState,
  nowMs: number
): Motion | null {
  return motion && isUsableFix(motion.fix, nowMs) ? motion : null;
}

export function isRiding({ isAtVehicleSpeed, sinceMs, fix }: Motion): boolean {
  return (
    isAtVehicleSpeed && fix.timestampMs - sinceMs >= MIN_RIDING_DURATION_MS
  );
}

/** Returns how long the user has been stationary or at walking speed. */
export function getSlowDurationMs({
  isAtVehicleSpeed,
  sinceMs,
  fix,
}: Motion): number {
  return isAtVehicleSpeed ? 0 : fix.timestampMs - sinceMs;
}
