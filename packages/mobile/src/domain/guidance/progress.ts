// Matches fixes to the route within a bounded window, rejects jumps, and extrapolates over lag and gaps.

import type { LocationFix } from '../location/types';
import {
  getMedianOffsetM,
  updateOffsetBins,
  type OffsetBin,
} from './offsetFilter';
import {
  clampValue,
  getPlaneDistanceM,
  projectOntoRoute,
  type PlanePoint,
  type Projection,
  type RouteGeometry,
} from './routeGeometry';

export const OFF_ROUTE_DISTANCE_M = 25;

/** The window extends this far on each side of the last match, plus the distance that could be walked since. */
const WINDOW_MARGIN_M = 36;
const MAX_WALKING_SPEED_MPS = 2.5;
const JUMP_TOLERANCE_M = 8;
/** A displaced position that persists for this long is accepted. */
const MAX_JUMP_DURATION_SEC = 7;
const MAX_EXTRAPOLATION_SEC = 20;
const MAX_EXTRAPOLATION_SPEED_MPS = 1.7;
const MAX_STANDING_SPEED_MPS = 0.3;
const SPEED_TIME_CONSTANT_SEC = 10;
const ERROR_TIME_CONSTANT_SEC = 120;
const INITIAL_ERROR_SIGMA_M = 5;
const MIN_ERROR_SIGMA_M = 2.5;

export interface Track {
  /** Distance along the route at the last matched fix. Negative before the start. */
  offsetM: number;
  bins: OffsetBin[];
  /** The last matched fix. Null before the first. */
  point: PlanePoint | null;
  timestampMs: number;
  /** Smoothed speed along the route. Negative toward the start. */
  speedMps: number;
  isStanding: boolean;
  /** GPS error per axis, measured as the distance from the route. The reported accuracy is unreliable downtown. */
  errorSigmaM: number;
}

export interface MatchResult {
  /** `relocated` restarts the track at a distant offset. `jump` and `distant` leave it unchanged. */
  outcome: 'matched' | 'relocated' | 'jump' | 'distant';
  track: Track;
  /** The nearest route point within the window. */
  projection: Projection;
}

export function createTrack(
  nowMs: number,
  errorSigmaM = INITIAL_ERROR_SIGMA_M
): Track {
  return {
    offsetM: 0,
    bins: [],
    point: null,
    timestampMs: nowMs,
    speedMps: 0,
    isStanding: false,
    errorSigmaM,
  };
}

function smoothValue(
  average: number,
  sample: number,
  elapsedSec: number,
  timeConstantSec: number
): number {
  return sample + (average - sample) * Math.exp(-elapsedSec / timeConstantSec);
}

function estimateErrorSigmaM(
  { errorSigmaM }: Track,
  { distanceM }: Projection
): number {
  const varianceM2 = smoothValue(
    errorSigmaM ** 2,
    distanceM ** 2,
    1,
    ERROR_TIME_CONSTANT_SEC
  );
  return Math.max(MIN_ERROR_SIGMA_M, Math.sqrt(varianceM2));
}

/** `fix.timestampMs` must be later than that of the previous fix. */
export function matchFix(
  track: Track,
  geometry: RouteGeometry,
  fix: LocationFix
): MatchResult {
  const point = geometry.toPlanePoint(fix);
  const elapsedSec = Math.max(0, fix.timestampMs - track.timestampMs) / 1000;
  const walkableM = MAX_WALKING_SPEED_MPS * elapsedSec;
  const displacementM = getPlaneDistanceM(
    track.point ?? geometry.points[0],
    point
  );
  const reachM = WINDOW_MARGIN_M + Math.max(walkableM, displacementM);
  const minOffsetM = Math.max(track.offsetM - reachM, -WINDOW_MARGIN_M);
  const maxOffsetM = Math.min(
    track.offsetM + reachM,
    geometry.lengthM + WINDOW_MARGIN_M
  );
  const projection = projectOntoRoute(geometry, point, minOffsetM, maxOffsetM);
  if (projection.distanceM > OFF_ROUTE_DISTANCE_M)
    return { outcome: 'distant', track, projection };

  const isJump =
    track.point !== null && displacementM > walkableM + JUMP_TOLERANCE_M;
  if (isJump && elapsedSec < MAX_JUMP_DURATION_SEC)
    return { outcome: 'jump', track, projection };

  const bins =
    track.point === null || isJump
      ? []
      : updateOffsetBins(track.bins, geometry, {
          previousPoint: track.point,
          point,
          elapsedSec,
          expectedAdvanceM:
            track.speedMps * Math.min(elapsedSec, MAX_EXTRAPOLATION_SEC),
          errorSigmaM: track.errorSigmaM,
          minOffsetM,
          maxOffsetM,
        });
  const nextTrack: Track = {
    ...track,
    point,
    timestampMs: fix.timestampMs,
    isStanding: fix.speedMps !== null && fix.speedMps < MAX_STANDING_SPEED_MPS,
    errorSigmaM: estimateErrorSigmaM(track, projection),
  };
  if (bins.length === 0) {
    const { offsetM } = projection;
    return {
      outcome: 'relocated',
      track: { ...nextTrack, offsetM, bins: [{ offsetM, probability: 1 }] },
      projection,
    };
  }
  const offsetM = getMedianOffsetM(bins);
  const speedMps = smoothValue(
    track.speedMps,
    (offsetM - track.offsetM) / elapsedSec,
    elapsedSec,
    SPEED_TIME_CONSTANT_SEC
  );
  return {
    outcome: 'matched',
    track: { ...nextTrack, offsetM, bins, speedMps },
    projection,
  };
}

/** Returns the distance along the route at `nowMs`, by dead reckoning from the last matched fix. */
export function estimateProgressM(
  track: Track,
  { lengthM }: RouteGeometry,
  nowMs: number
): number {
  const ageSec = clampValue(
    (nowMs - track.timestampMs) / 1000,
    0,
    MAX_EXTRAPOLATION_SEC
  );
  const speedMps = track.isStanding
    ? 0
    : clampValue(track.speedMps, 0, MAX_EXTRAPOLATION_SPEED_MPS);
  return clampValue(track.offsetM + speedMps * ageSec, 0, lengthM);
}
