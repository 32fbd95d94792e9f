// Classifies the user's movement from positions alone, because a phone can report no speed, or 0.

import {
  createPlaneProjection,
  getDistanceM,
  projectCoordinates,
} from '@shoreline/shared';
import type { LocationFix } from '../../location/types';
import type { Motion } from './types';

/** A less accurate fix comes from a cell tower or Wi-Fi, and cannot distinguish adjacent stops. */
const MAX_FIX_ACCURACY_M = 50;
/** Downtown, a phone reports a better accuracy than it has. */
export const MIN_ERROR_M = 20;
/** A shorter gap between fixes is not a loss of signal. */
const MIN_OUTAGE_MS = 30_000;
const MIN_FIX_COUNT = 4;
const MAX_FIX_COUNT = 10;
export const MIN_RIDING_SPEED_MPS = 3.5;
export const MAX_WALKING_SPEED_MPS = 2;

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}

/** The median velocity ignores a position jump. `residualM` is the largest step that it does not explain. */
function fitVelocity(fixes: LocationFix[]) {
  const projection = createPlaneProjection(fixes[0]);
  const points = fixes.map(fix => projectCoordinates(projection, fix));
  const steps = fixes.slice(1).map((fix, index) => ({
    eastM: points[index + 1].eastM - points[index].eastM,
    northM: points[index + 1].northM - points[index].northM,
    durationSec: (fix.timestampMs - fixes[index].timestampMs) / 1000,
  }));
  const eastMps = getMedian(steps.map(step => step.eastM / step.durationSec));
  const northMps = getMedian(steps.map(step => step.northM / step.durationSec));
  const residualsM = steps.map(({ eastM, northM, durationSec }) =>
    Math.hypot(eastM - eastMps * durationSec, northM - northMps * durationSec)
  );
  return {
    medianSpeedMps: Math.hypot(eastMps, northMps),
    residualM: Math.max(...residualsM),
  };
}

/** Returns the speed needed to reach `fix` from each of `fixes`. A jump is spread over at least a second for each step. */
function getMinSpeedMps(fixes: LocationFix[], fix: LocationFix): number {
  const speedsMps = fixes.map(
    other =>
      (getDistanceM(other, fix) - MAX_FIX_ACCURACY_M) /
      Math.max(fixes.length - 1, (fix.timestampMs - other.timestampMs) / 1000)
  );
  return Math.max(...speedsMps);
}

/** Returns null when GPS is lost. */
export function getCurrentMotion(motion: Motion | null, nowMs: number) {
  const isLost = !motion || nowMs - motion.fix.timestampMs >= MIN_OUTAGE_MS;
  return isLost ? null : motion;
}

/** Returns `motion` itself when `fix` is inaccurate or out of order. */
export function addFix(motion: Motion | null, fix: LocationFix): Motion | null {
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) return motion;
  if (!motion)
    return {
      fixes: [fix],
      fix,
      errorM: MAX_FIX_ACCURACY_M,
      speedMps: 0,
      mode: 'unknown',
      modeStart: fix,
      followsOutage: true,
    };
  if (fix.timestampMs <= motion.fix.timestampMs) return motion;
  const fixes = [...motion.fixes, fix].slice(-MAX_FIX_COUNT);
  if (fixes.length < MIN_FIX_COUNT) return { ...motion, fixes, fix };

  const { medianSpeedMps, residualM } = fitVelocity(fixes);
  // The median also ignores the travel during a gap in the fixes.
  const speedMps = Math.max(medianSpeedMps, getMinSpeedMps(fixes, fix));
  let { mode } = motion;
  if (speedMps < MAX_WALKING_SPEED_MPS) mode = 'slow';
  if (speedMps >= MIN_RIDING_SPEED_MPS) mode = 'riding';
  // After a jump or a long gap, the point at which the user slowed is unknown.
  const hasJumped = getDistanceM(motion.fix, fix) > MAX_FIX_ACCURACY_M;
  return {
    fixes,
    fix,
    errorM: Math.max(MIN_ERROR_M, fix.accuracyM) + residualM,
    speedMps,
    mode,
    modeStart: mode === motion.mode && !hasJumped ? motion.modeStart : fix,
    followsOutage: (motion.followsOutage || hasJumped) && mode !== 'riding',
  };
}

/** Returns true when the last fix is older than any delivery lag. */
export function isInterrupted({ fix }: Motion, nowMs: number): boolean {
  return nowMs - fix.timestampMs >= MIN_OUTAGE_MS / 2;
}

/** Returns the speed between the last two fixes. It is noisy, but `speedMps` trails it by seconds. */
export function getLastStep({ fixes, fix }: Motion) {
  const previous = fixes[fixes.length - 2] ?? fix;
  const durationSec = (fix.timestampMs - previous.timestampMs) / 1000;
  return {
    durationSec,
    speedMps: getDistanceM(previous, fix) / durationSec || 0,
  };
}

export function isRiding(motion: Motion | null): boolean {
  return motion?.mode === 'riding';
}

/** Returns true when `motion` can be that of a user who has come out of a station. */
export function hasSurfaced(motion: Motion | null): boolean {
  return motion?.mode === 'slow' && motion.followsOutage;
}

/** Returns true when every recent fix can be that of a pedestrian. */
export function hasStayedSlow({ mode, modeStart, fixes }: Motion): boolean {
  return mode === 'slow' && modeStart.timestampMs < fixes[0].timestampMs;
}

/** Returns the distance covered on foot, or in slow traffic. */
export function getSlowDistanceM({ mode, modeStart, fix }: Motion): number {
  return mode === 'slow' ? getDistanceM(modeStart, fix) : 0;
}

export function getSlowDurationMs({ mode, modeStart, fix }: Motion): number {
  return mode === 'slow' ? fix.timestampMs - modeStart.timestampMs : 0;
}
