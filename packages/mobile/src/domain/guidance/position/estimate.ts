// The one position estimate: fixes pass the outlier stage and the offset filter, whose distribution is summarized here.

import {
  clampValue,
  getPlaneDistanceM,
  getPointAtOffset,
  interpolatePoint,
  projectOntoPath,
  type Coordinates,
  type PlanePoint,
  type WalkingRoute,
} from '@shoreline/shared';
import type { LocationFix } from '../../location/types';
import { getRouteGeometry } from '../routeGeometry';
import { getRouteCrossings } from '../waypoints';
import {
  createDistribution,
  getOffsetQuantileM,
  updateDistribution,
  type OffsetDistribution,
} from './offsetFilter';
import { classifyFix, type FixHistory } from './outliers';

// Both are fitted to the error per axis of recorded walks.
const MIN_ERROR_SIGMA_M = 5;
const ERROR_TIME_CONSTANT_SEC = 100;
const BIAS_TIME_CONSTANT_SEC = 20;
/** `accuracyM` is the radius that holds 68% of a two-dimensional normal error. */
const SIGMAS_PER_ACCURACY = 1.5;
const ERROR_RADIUS_SIGMAS = 2.5;
/** A fix within this distance of a line is on it. */
export const ON_ROUTE_DISTANCE_M = 8;
/** The search window on each side of the estimate, and beyond the ends of the route. */
const WINDOW_MARGIN_M = 36;
/** The window also covers a route that is this many times longer than the straight line to a fix. */
const WINDOW_DETOUR_FACTOR = 3;
/** GPS error seldom moves the estimate this far along the route. */
export const MAX_PROGRESS_ERROR_M = 15;
/** Phones smooth their positions, so a fix is about this much older than its timestamp. */
const POSITION_LAG_SEC = 2;
const MAX_GAP_SEC = 20;
const MIN_STANDING_PROBABILITY = 0.8;
const QUANTILES = { certain: 0.0003, min: 0.1, median: 0.5, max: 0.9 };
const ZERO_VECTOR: PlanePoint = { eastM: 0, northM: 0 };

/** Offsets along the route. They are negative before its start, and exceed its length after its end. */
export interface PositionEstimate {
  progressM: number;
  /** The bounds of the likely interval around `progressM`. */
  minProgressM: number;
  maxProgressM: number;
  /** The walker has almost certainly come this far. */
  certainProgressM: number;
  /** 0 while standing, and negative toward the start. */
  speedMps: number;
  /** The time for which the fixes have shown the walker standing. */
  standingSec: number;
}

export interface Track extends FixHistory {
  distribution: OffsetDistribution;
  /** The moving average of the error vector, which is the fix minus the estimated route point. */
  bias: PlanePoint;
  /** The distance of the error vector from `bias`. GPS error changes slowly, so a large value indicates a departure. */
  driftM: number;
  /** The part of `bias` that a known side of the street proves to be GPS error. */
  knownErrorM: number;
  standingSec: number;
}

interface TrackedPosition extends PositionEstimate {
  route: WalkingRoute;
  track: Track | null;
}

export function createExactEstimate(progressM: number): PositionEstimate {
  return {
    progressM,
    minProgressM: progressM,
    maxProgressM: progressM,
    certainProgressM: progressM,
    speedMps: 0,
    standingSec: 0,
  };
}

/** Returns the estimate at `nowMs`, by dead reckoning from the last accepted fix. */
export function estimatePosition(
  { route, minProgressM, certainProgressM }: Omit<TrackedPosition, 'track'>,
  { distribution, timestampMs, standingSec }: Track,
  nowMs: number
): PositionEstimate {
  const isStanding = standingSec > 0;
  const speedMps = isStanding ? 0 : distribution.meanSpeedMps;
  const medianM = getOffsetQuantileM(distribution, QUANTILES.median);
  // GPS error can last for minutes, so a wait must not raise the lower bounds.
  const getReachedM = (probability: number, previousM: number) =>
    Math.min(
      getOffsetQuantileM(distribution, probability),
      isStanding ? previousM : Infinity
    );
  const ageSec = (nowMs - timestampMs) / 1000 + POSITION_LAG_SEC;
  // The walker may wait at the next curb or the destination, so dead reckoning stops there.
  const stopOffsetM =
    getRouteCrossings(route).find(({ offsetM }) => offsetM >= medianM)
      ?.offsetM ?? Math.max(medianM, getRouteGeometry(route).lengthM);
  const advanceM = clampValue(
    speedMps * Math.min(ageSec, MAX_GAP_SEC),
    0,
    stopOffsetM - medianM
  );
  return {
    progressM: medianM + advanceM,
    minProgressM: getReachedM(QUANTILES.min, minProgressM),
    maxProgressM: getOffsetQuantileM(distribution, QUANTILES.max) + advanceM,
    certainProgressM: getReachedM(QUANTILES.certain, certainProgressM),
    speedMps,
    standingSec,
  };
}

/** Phones overstate their accuracy downtown, so `accuracyM` can only widen the estimate. */
function getErrorSigmaM({ accuracyM }: LocationFix): number {
  return Math.max(MIN_ERROR_SIGMA_M, accuracyM / SIGMAS_PER_ACCURACY);
}

/** Returns the distance that the error of about 95% of such fixes stays below. */
export function getErrorRadiusM(fix: LocationFix): number {
  return ERROR_RADIUS_SIGMAS * getErrorSigmaM(fix);
}

function getErrorVector(
  route: WalkingRoute,
  point: PlanePoint,
  distribution: OffsetDistribution
): PlanePoint {
  const routePoint = getPointAtOffset(
    getRouteGeometry(route),
    getOffsetQuantileM(distribution, QUANTILES.median)
  );
  return {
    eastM: point.eastM - routePoint.eastM,
    northM: point.northM - routePoint.northM,
  };
}

function getSearchWindow(
  { route, progressM }: TrackedPosition,
  point: PlanePoint
): [minOffsetM: number, maxOffsetM: number] {
  const geometry = getRouteGeometry(route);
  const centerM = clampValue(progressM, 0, geometry.lengthM);
  const reachM =
    WINDOW_DETOUR_FACTOR *
    getPlaneDistanceM(getPointAtOffset(geometry, centerM), point);
  return [
    Math.max(centerM - reachM, 0) - WINDOW_MARGIN_M,
    Math.min(centerM + reachM, geometry.lengthM) + WINDOW_MARGIN_M,
  ];
}

export function getDistanceToRouteM(
  position: TrackedPosition,
  fix: LocationFix
): number {
  const geometry = getRouteGeometry(position.route);
  const point = geometry.toPlanePoint(fix);
  return projectOntoPath(geometry, point, ...getSearchWindow(position, point))
    .distanceM;
}

/** Starts the filter from `fix` alone. `knownPosition` replaces the fix when the walker is known to be elsewhere. */
export function startTrack(
  position: TrackedPosition,
  fix: LocationFix,
  knownPosition: Coordinates = fix
): Track {
  const geometry = getRouteGeometry(position.route);
  const point = geometry.toPlanePoint(fix);
  const knownPoint = geometry.toPlanePoint(knownPosition);
  const distribution = createDistribution(
    ...getSearchWindow(position, point),
    offsetM => {
      const distanceM = getPlaneDistanceM(
        getPointAtOffset(geometry, offsetM),
        knownPoint
      );
      return (
        -((distanceM / getErrorSigmaM(fix)) ** 2) / 2 -
        Math.abs(offsetM - position.progressM) / MAX_PROGRESS_ERROR_M
      );
    }
  );
  return {
    point,
    timestampMs: fix.timestampMs,
    outlierPoint: null,
    distribution,
    bias: getErrorVector(position.route, point, distribution),
    driftM: 0,
    knownErrorM: getPlaneDistanceM(point, knownPoint),
    standingSec: 0,
  };
}

export function updateTrack(
  position: TrackedPosition,
  fix: LocationFix
): Track {
  const { route, track } = position;
  if (!track) return startTrack(position, fix);
  const { timestampMs } = fix;
  const point = getRouteGeometry(route).toPlanePoint(fix);
  const elapsedSec = (timestampMs - track.timestampMs) / 1000;
  const fixClass = classifyFix(track, point, timestampMs);
  if (fixClass === 'outlier') return { ...track, outlierPoint: point };
  if (fixClass === 'relocation' || elapsedSec > MAX_GAP_SEC) {
    return startTrack(position, fix);
  }

  const knownErrorM = Math.min(
    track.knownErrorM,
    getPlaneDistanceM(track.bias, ZERO_VECTOR)
  );
  // A known error is larger than usual, and changes no faster.
  const scale = Math.max(1, knownErrorM / getErrorSigmaM(fix));
  const distribution = updateDistribution(track.distribution, route, {
    previousPoint: track.point,
    point,
    elapsedSec,
    errorSigmaM: scale * getErrorSigmaM(fix),
    errorTimeConstantSec: scale ** 2 * ERROR_TIME_CONSTANT_SEC,
  });
  const error = getErrorVector(route, point, distribution);
  // The filter cannot follow a shortcut or a ride, and would stay behind a walker who is on the route.
  const isLost =
    getPlaneDistanceM(error, ZERO_VECTOR) >
      scale * getErrorRadiusM(fix) + MAX_PROGRESS_ERROR_M &&
    getDistanceToRouteM(position, fix) <= ON_ROUTE_DISTANCE_M;
  if (isLost) return startTrack(position, fix);
  const biasWeight = 1 - Math.exp(-elapsedSec / BIAS_TIME_CONSTANT_SEC);
  const bias = interpolatePoint(track.bias, error, biasWeight);
  const driftM = getPlaneDistanceM(error, bias);
  return {
    point,
    timestampMs,
    outlierPoint: null,
    distribution,
    bias,
    driftM,
    knownErrorM,
    standingSec:
      distribution.standingProbability >= MIN_STANDING_PROBABILITY
        ? track.standingSec + elapsedSec
        : 0,
  };
}
