// The motion model of the offset filter: a Markov chain over multiples of the walker's pace.

import { hasSignal, type WalkingRoute } from '@shoreline/shared';
import { memoizeByRoute } from '../routeGeometry';
import { getRouteCrossings, getWaypoints } from '../waypoints';

/** Standing comes first. `share` is the probability of a mode when a walker starts or changes speed. */
export const SPEED_MODES = [
  { paceFactor: 0, share: 0 },
  { paceFactor: -1, share: 0.02 },
  { paceFactor: 0.5, share: 0.03 },
  { paceFactor: 0.8, share: 0.25 },
  { paceFactor: 1, share: 0.42 },
  { paceFactor: 1.2, share: 0.25 },
  { paceFactor: 1.5, share: 0.03 },
];

const MEAN_STOP_DURATION_SEC = 25;
const MEAN_PACE_DURATION_SEC = 12;
/** A walker stops within this distance of a curb or a waypoint. */
export const STOP_ZONE_RADIUS_M = 2;
/** Nearly every walker stops at a signal and at the destination. */
const STOPS_PER_M = { required: 0.6, waypoint: 0.2, elsewhere: 0.004 };

/** Where zones overlap, the first applies. */
const getStopZones = memoizeByRoute(route => {
  const crossings = getRouteCrossings(route);
  const waypoints = getWaypoints(route);
  const createZones = (points: { offsetM: number }[], stopsPerM: number) =>
    points.map(({ offsetM }) => ({ centerM: offsetM, stopsPerM }));
  const requiredStops = [
    ...crossings.filter(hasSignal),
    ...waypoints.slice(-1),
  ];
  return [
    ...createZones(requiredStops, STOPS_PER_M.required),
    ...createZones([...crossings, ...waypoints], STOPS_PER_M.waypoint),
  ];
});

/** Returns the expected number of stops per meter, for offsets from `minOffsetM` to `maxOffsetM`. */
export function createStopDensity(
  route: WalkingRoute,
  minOffsetM: number,
  maxOffsetM: number
): (offsetM: number) => number {
  const zones = getStopZones(route).filter(
    ({ centerM }) =>
      centerM >= minOffsetM - STOP_ZONE_RADIUS_M &&
      centerM <= maxOffsetM + STOP_ZONE_RADIUS_M
  );
  return offsetM =>
    zones.find(
      ({ centerM }) => Math.abs(offsetM - centerM) <= STOP_ZONE_RADIUS_M
    )?.stopsPerM ?? STOPS_PER_M.elsewhere;
}

/** Returns a function from the mode probabilities of the bin at `startIndex` to those `elapsedSec` later. Each call overwrites the previous result. */
export function createModeTransition(elapsedSec: number, paceMps: number) {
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
      const distanceM =
        Math.abs(SPEED_MODES[mode].paceFactor) * paceMps * elapsedSec;
      const probability = probabilities[startIndex + mode];
      const moving = probability / (1 + stopsPerM * distanceM);
      predicted[0] += probability - moving;
      predicted[mode] = moving * (1 - changeProbability);
      redrawn += moving * changeProbability;
    }
    for (let mode = 1; mode < SPEED_MODES.length; mode++) {
      predicted[mode] += redrawn * SPEED_MODES[mode].share;
    }
    return predicted;
  };
}
