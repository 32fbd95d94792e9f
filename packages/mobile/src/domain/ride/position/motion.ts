// Classifies the user's movement from positions alone, because a phone can report no speed, or 0.

import {
  createPlaneProjection,
  getDistanceM,
  getPlaneBearingDeg,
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
const MIN_RIDING_SPEED_MPS = 3.5;
export const MAX_WALKING_SPEED_MPS = 2;
/** A smaller displacement can be GPS drift. */
const MIN_TRAVEL_M = 35;

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}

/**
 * The median velocity ignores a position jump. The mean replaces it when the phone has been carried
 * during a gap in the fixes. `residualM` is the largest step that the velocity does not explain.
 */
function fitVelocity(fixes: LocationFix[]) {
  const projection = createPlaneProjection(fixes[0]);
  const points = fixes.map(fix => projectCoordinates(projection, fix));
  const steps = points.slice(1).map((point, index) => ({
    eastM: point.eastM - points[index].eastM,
    northM: point.northM - points[index].northM,
    durationSec:
      (fixes[index + 1].timestampMs - fixes[index].timestampMs) / 1000,
  }));
  const windowSec = steps.reduce((sum, step) => sum + step.durationSec, 0);
  const end = points[points.length - 1];
  const median = {
    eastMps: getMedian(steps.map(step => step.eastM / step.durationSec)),
    northMps: getMedian(steps.map(step => step.northM / step.durationSec)),
  };
  const wasCarried =
    Math.hypot(median.eastMps, median.northMps) < MIN_RIDING_SPEED_MPS &&
    Math.hypot(end.eastM, end.northM) >
      MIN_RIDING_SPEED_MPS * windowSec + MAX_FIX_ACCURACY_M;
  const { eastMps, northMps } = wasCarried
    ? { eastMps: end.eastM / windowSec, northMps: end.northM / windowSec }
    : median;
  const residualsM = steps.map(({ eastM, northM, durationSec }) =>
    Math.hypot(eastM - eastMps * durationSec, northM - northMps * durationSec)
  );
  return {
    speedMps: Math.hypot(eastMps, northMps),
    bearingDeg: getPlaneBearingDeg(points[0], {
      eastM: eastMps,
      northM: northMps,
    }),
    residualM: Math.max(...residualsM),
  };
}

/** Returns null when GPS is lost. */
export function getCurrentMotion(
  motion: Motion | null,
  nowMs: number
): Motion | null {
  return motion && nowMs - motion.fix.timestampMs < MIN_OUTAGE_MS
    ? motion
    : null;
}

function classifyMotion(
  { mode }: Motion,
  speedMps: number,
  traveledM: number
): Motion['mode'] {
  if (speedMps < MAX_WALKING_SPEED_MPS) return 'slow';
  return speedMps >= MIN_RIDING_SPEED_MPS && traveledM >= MIN_TRAVEL_M
    ? 'riding'
    : mode;
}

function startMotion(fix: LocationFix): Motion {
  return {
    fixes: [fix],
    fix,
    errorM: MAX_FIX_ACCURACY_M,
    speedMps: 0,
    bearingDeg: 0,
    mode: 'unknown',
    modeStart: fix,
    followsOutage: true,
  };
}

/** Returns `lastMotion` itself when `fix` is inaccurate or out of order. */
export function updateMotion(
  lastMotion: Motion | null,
  fix: LocationFix
): Motion | null {
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) return lastMotion;
  const motion = getCurrentMotion(lastMotion, fix.timestampMs);
  if (!motion) return startMotion(fix);
  if (fix.timestampMs <= motion.fix.timestampMs) return motion;

  const fixes = [...motion.fixes, fix].slice(-MAX_FIX_COUNT);
  if (fixes.length < MIN_FIX_COUNT) return { ...motion, fixes, fix };

  const { speedMps, bearingDeg, residualM } = fitVelocity(fixes);
  const mode = classifyMotion(motion, speedMps, getDistanceM(fixes[0], fix));
  return {
    fixes,
    fix,
    errorM: Math.max(MIN_ERROR_M, fix.accuracyM, residualM),
    speedMps,
    bearingDeg,
    mode,
    modeStart: mode === motion.mode ? motion.modeStart : fix,
    followsOutage: motion.followsOutage && mode !== 'riding',
  };
}

export function getModeDistanceM({ modeStart, fix }: Motion): number {
  return getDistanceM(modeStart, fix);
}

export function getSlowDurationMs({ mode, modeStart, fix }: Motion): number {
  return mode === 'slow' ? fix.timestampMs - modeStart.timestampMs : 0;
}

export function isRiding(motion: Motion | null): boolean {
  return motion?.mode === 'riding';
}

/** Also true in slow traffic. */
export function isWalking(motion: Motion): boolean {
  return motion.mode === 'slow' && getModeDistanceM(motion) >= MIN_TRAVEL_M;
}
