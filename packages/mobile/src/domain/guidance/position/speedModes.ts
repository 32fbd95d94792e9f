// The motion model of the offset filter: a Markov chain over discrete walking speeds.

import type { WalkingRoute } from '@shoreline/shared';
import {
  getFeatureEndOffsetM,
  getRouteCrossings,
  getWaypoints,
} from '../waypoints';

/** Standing comes first. `share` is the prior probability of a mode when a walker starts or changes pace. */
export const SPEED_MODES = [
  { speedMps: 0, share: 0 },
  { speedMps: -1, share: 0.02 },
  { speedMps: 0.35, share: 0.01 },
  { speedMps: 0.55, share: 0.03 },
  { speedMps: 0.8, share: 0.2 },
  { speedMps: 1.05, share: 0.3 },
  { speedMps: 1.3, share: 0.3 },
  { speedMps: 1.6, share: 0.11 },
  { speedMps: 2, share: 0.03 },
];

const MEAN_STOP_DURATION_SEC = 25;
const MEAN_PACE_DURATION_SEC = 12;
const PACE_MEMORY_SEC = 60;
const PACE_PRIOR_WEIGHT = 0.15;
const STOP_ZONE_RADIUS_M = 2;
/** A stop zone surrounds each waypoint and near curb. */
const STOPS_PER_M = { stopZone: 0.25, road: 0.001, elsewhere: 0.01 };

/** Returns the expected number of stops per meter, for offsets from `minOffsetM` to `maxOffsetM`. */
export function createStopDensity(
  route: WalkingRoute,
  minOffsetM: number,
  maxOffsetM: number
): (offsetM: number) => number {
  const crossings = getRouteCrossings(route).filter(
    crossing =>
      crossing.offsetM <= maxOffsetM &&
      getFeatureEndOffsetM(crossing) >= minOffsetM
  );
  const stopOffsetsM = [
    ...crossings.map(crossing => crossing.offsetM),
    ...getWaypoints(route).map(waypoint => waypoint.offsetM),
  ].filter(offsetM => offsetM >= minOffsetM && offsetM <= maxOffsetM);
  return offsetM => {
    const isInStopZone = stopOffsetsM.some(
      stopOffsetM => Math.abs(stopOffsetM - offsetM) <= STOP_ZONE_RADIUS_M
    );
    if (isInStopZone) return STOPS_PER_M.stopZone;
    const isInRoad = crossings.some(
      crossing =>
        offsetM > crossing.offsetM && offsetM < getFeatureEndOffsetM(crossing)
    );
    return isInRoad ? STOPS_PER_M.road : STOPS_PER_M.elsewhere;
  };
}

/** Learns the walker's usual pace, so that a slower drift at a curb is not taken for a crossing of the road. */
export function updatePaceShares(
  paceShares: number[],
  modeProbabilities: number[],
  elapsedSec: number
): number[] {
  const weight = 1 - Math.exp(-elapsedSec / PACE_MEMORY_SEC);
  const movingProbability = 1 - modeProbabilities[0];
  return paceShares.map((share, mode) => {
    if (mode === 0) return 0;
    const observed =
      (1 - PACE_PRIOR_WEIGHT) * modeProbabilities[mode] +
      PACE_PRIOR_WEIGHT * movingProbability * SPEED_MODES[mode].share;
    return share + weight * (observed - movingProbability * share);
  });
}

/** Returns a function from the mode probabilities of the bin at `startIndex` to those `elapsedSec` later. Each call overwrites the previous result. */
export function createModeTransition(elapsedSec: number, paceShares: number[]) {
  const startProbability = 1 - Math.exp(-elapsedSec / MEAN_STOP_DURATION_SEC);
  const changeProbability = 1 - Math.exp(-elapsedSec / MEAN_PACE_DURATION_SEC);
  const predicted = new Float64Array(SPEED_MODES.length);
  return (
    probabilities: Float64Array,
    startIndex: number,
    stopsPerM: number
  ): Float64Array => {
    let redrawn = probabilities[startIndex] * startProbability;
    predicted[0] = probabilities[startIndex] - redrawn;
    for (let mode = 1; mode < SPEED_MODES.length; mode++) {
      const distanceM = Math.abs(SPEED_MODES[mode].speedMps) * elapsedSec;
      const probability = probabilities[startIndex + mode];
      const moving = probability / (1 + stopsPerM * distanceM);
      predicted[0] += probability - moving;
      predicted[mode] = moving * (1 - changeProbability);
      redrawn += moving * changeProbability;
    }
    for (let mode = 1; mode < SPEED_MODES.length; mode++) {
      predicted[mode] += redrawn * paceShares[mode];
    }
    return predicted;
  };
}
