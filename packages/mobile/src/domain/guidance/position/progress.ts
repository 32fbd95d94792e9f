// Matches fixes to the route within a bounded window, rejects jumps, and extrapolates over lag and gaps.

import {
  clampValue,
  getPlaneDistanceM,
  getPointAtOffset,
  projectOntoPath,
  type PathProjection,
  type PlanePoint,
  type WalkingRoute,
} from '@shoreline/shared';
import type { LocationFix } from '../../location/types';
import { getRouteGeometry, type RouteGeometry } from '../routeGeometry';
import { getRouteCrossings } from '../waypoints';
import { updateErrorEstimate, type ErrorEstimate } from './errorEstimate';
import {
  createOffsetBins,
  getMeanMotion,
  updateOffsetBins,
  type OffsetBin,
} from './offsetFilter';

/** The window extends this far on each side of the last match, plus the distance that could be walked since. */
const WINDOW_MARGIN_M = 36;
const MAX_MATCH_DISTANCE_M = 35;
const MAX_WALKING_SPEED_MPS = 2.5;
const JUMP_TOLERANCE_M = 8;
/** The jump threshold for fixes that are 1 s apart. */
const MIN_JUMP_DISTANCE_M = JUMP_TOLERANCE_M + MAX_WALKING_SPEED_MPS;
/** A displaced position that persists for this long is accepted. */
export const MAX_JUMP_DURATION_SEC = 9;
/** Skipping 1 m of the route counts as this much distance from it. */
const SKIP_COST_FACTOR = 0.5;
/** Phones smooth their positions, so a fix is at least this much older than its timestamp. */
const MIN_POSITION_LAG_SEC = 1;
const MAX_EXTRAPOLATION_SEC = 20;
const MAX_STANDING_SPEED_MPS = 0.3;

export interface Track {
  /** Distance along the route at the last matched fix. Negative before the start. */
  offsetM: number;
  bins: OffsetBin[];
  /** The last matched fix. Null before the first. */
  point: PlanePoint | null;
  /** The last fix, when it was rejected as a jump. */
  rejectedPoint: PlanePoint | null;
  timestampMs: number;
  /** Speed along the route. Negative toward the start. */
  speedMps: number;
  isStanding: boolean;
  /** When a displacement that dead reckoning does not explain was last accepted. Absent before the first. */
  displacedAtMs?: number;
  error: ErrorEstimate;
}

export interface MatchResult {
  /** `relocated` restarts the track at a distant offset. `jump` and `distant` leave its offset unchanged. */
  outcome: 'matched' | 'relocated' | 'jump' | 'distant';
  track: Track;
  /** The nearest route point within the window. */
  projection: PathProjection;
}

export function createTrack(nowMs: number, error: ErrorEstimate): Track {
  return {
    offsetM: 0,
    bins: [],
    point: null,
    rejectedPoint: null,
    timestampMs: nowMs,
    speedMps: 0,
    isStanding: false,
    error,
  };
}

/** Returns where to restart the track. Of two legs that both pass near `point`, it takes the one nearer to `track`. */
function findRestartOffsetM(
  track: Track,
  geometry: RouteGeometry,
  point: PlanePoint,
  nearest: PathProjection
): number {
  const getCostM = ({ offsetM, distanceM }: PathProjection) =>
    distanceM + SKIP_COST_FACTOR * Math.abs(offsetM - track.offsetM);
  const straightLineM = getPlaneDistanceM(
    getPointAtOffset(geometry, track.offsetM),
    point
  );
  const onSameLeg = projectOntoPath(
    geometry,
    point,
    track.offsetM - straightLineM,
    track.offsetM + straightLineM
  );
  return getCostM(onSameLeg) < getCostM(nearest)
    ? onSameLeg.offsetM
    : nearest.offsetM;
}

/** Returns the near curbs and the end of the route, where they are between `minOffsetM` and `maxOffsetM`. */
function listStopOffsetsM(
  route: WalkingRoute,
  minOffsetM: number,
  maxOffsetM: number
): number[] {
  return [
    ...getRouteCrossings(route).map(crossing => crossing.offsetM),
    getRouteGeometry(route).lengthM,
  ].filter(offsetM => offsetM >= minOffsetM && offsetM <= maxOffsetM);
}

export function matchFix(
  track: Track,
  route: WalkingRoute,
  fix: LocationFix
): MatchResult {
  const geometry = getRouteGeometry(route);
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
  const projection = projectOntoPath(geometry, point, minOffsetM, maxOffsetM);
  const isDisplaced =
    track.point !== null && displacementM > MIN_JUMP_DISTANCE_M;
  // A jump does not become a walk by lasting as long as that walk would take.
  const continuesJump =
    track.rejectedPoint !== null &&
    getPlaneDistanceM(track.rejectedPoint, point) <= JUMP_TOLERANCE_M;
  const isJump =
    isDisplaced &&
    (continuesJump || displacementM > walkableM + JUMP_TOLERANCE_M);
  if (isJump && elapsedSec < MAX_JUMP_DURATION_SEC) {
    return {
      outcome: 'jump',
      track: { ...track, rejectedPoint: point },
      projection,
    };
  }
  if (projection.distanceM > MAX_MATCH_DISTANCE_M) {
    return {
      outcome: 'distant',
      track: { ...track, rejectedPoint: null },
      projection,
    };
  }

  const posterior =
    track.point === null || isJump || elapsedSec === 0
      ? []
      : updateOffsetBins(track.bins, geometry, {
          previousPoint: track.point,
          point,
          elapsedSec,
          errorSigmaM: track.error.sigmaM,
          minOffsetM,
          maxOffsetM,
          stopOffsetsM: listStopOffsetsM(route, minOffsetM, maxOffsetM),
        });
  const isMatched = posterior.length > 0;
  const bins = isMatched
    ? posterior
    : createOffsetBins(findRestartOffsetM(track, geometry, point, projection));
  const expectedAdvanceM =
    estimateProgressM(track, route, fix.timestampMs) - track.offsetM;
  const isUnexpectedDisplacement =
    isJump ||
    (isDisplaced && displacementM > expectedAdvanceM + JUMP_TOLERANCE_M);
  const nextTrack: Track = {
    ...getMeanMotion(bins),
    bins,
    point,
    rejectedPoint: null,
    timestampMs: fix.timestampMs,
    isStanding: fix.speedMps !== null && fix.speedMps < MAX_STANDING_SPEED_MPS,
    displacedAtMs: isUnexpectedDisplacement
      ? fix.timestampMs
      : track.displacedAtMs,
    error: updateErrorEstimate(track.error, projection.distanceM),
  };
  return {
    outcome: isMatched ? 'matched' : 'relocated',
    track: nextTrack,
    projection,
  };
}

/** Returns the distance along the route at `nowMs`, by dead reckoning from the last matched fix. */
export function estimateProgressM(
  track: Track,
  route: WalkingRoute,
  nowMs: number
): number {
  const ageSec = clampValue(
    (nowMs - track.timestampMs) / 1000 + MIN_POSITION_LAG_SEC,
    0,
    MAX_EXTRAPOLATION_SEC
  );
  const speedMps = track.isStanding ? 0 : Math.max(0, track.speedMps);
  // The walker may wait at the next curb, where a prompt for what follows the crossing would mislead.
  const crossing = getRouteCrossings(route).find(
    ({ offsetM }) => offsetM >= track.offsetM
  );
  const maxOffsetM = crossing?.offsetM ?? getRouteGeometry(route).lengthM;
  return clampValue(track.offsetM + speedMps * ageSec, 0, maxOffsetM);
}
