// Starts a route, and returns the walker to it.

import { getPlaneDistanceM, type WalkingRoute } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { OFF_ROUTE_DISTANCE_M } from './position/deviation';
import { INITIAL_ERROR_ESTIMATE } from './position/errorEstimate';
import { isUsableFix } from './position/gpsHealth';
import { createTrack } from './position/progress';
import { getWalkedStep } from './position/stepAdvance';
import { createTravelDirection } from './position/travelDirection';
import { speakOrientation, speakWayToRoute } from './prompts/speakStatements';
import { createPromptState } from './prompts/waypointPrompts';
import { getRouteGeometry } from './routeGeometry';
import type { GuidanceState, RouteState, Update } from './types';
import { TURN_HOLD_DISTANCE_M } from './upcoming';
import { updatePosition } from './updatePosition';
import { getWaypoints } from './waypoints';

/** From farther away, guidance first leads to the start of the route. */
const MAX_START_DISTANCE_M = 15;
/** GPS error can put the first fix this far along the route. */
const MAX_START_DRIFT_M = 25;
const JOIN_DISTANCE_M = 8;
/** Walking this far beside the route also joins it, since GPS error can exceed JOIN_DISTANCE_M. */
const JOIN_ADVANCE_M = 8;

/** From an origin off the mapped paths, a re-route would return the same route, so the limit includes the distance to them. */
function getInitialDeviationLimitM(route: WalkingRoute): number {
  const { points, toPlanePoint } = getRouteGeometry(route);
  const distanceM = getPlaneDistanceM(toPlanePoint(route.origin), points[0]);
  return distanceM > MAX_START_DISTANCE_M
    ? distanceM + MAX_START_DISTANCE_M
    : OFF_ROUTE_DISTANCE_M;
}

/** The initial limit applies until a fix is within JOIN_DISTANCE_M of the route. */
export function updateDeviationLimitM(
  limitM: number,
  distanceM: number
): number {
  return distanceM <= JOIN_DISTANCE_M ? OFF_ROUTE_DISTANCE_M : limitM;
}

export function createRouteState(
  route: WalkingRoute,
  nowMs: number,
  error = INITIAL_ERROR_ESTIMATE
): RouteState {
  const track = createTrack(nowMs, error);
  return {
    route,
    status: 'guiding',
    stepIndex: 0,
    track,
    progressM: 0,
    nearestOffsetM: 0,
    direction: createTravelDirection(track),
    prompts: createPromptState({ route, progressM: 0 }),
    deviation: null,
    deviationLimitM: getInitialDeviationLimitM(route),
    rerouteFailure: null,
    reportedSide: null,
    needsOrientation: false,
    orientedAtOffsetM: 0,
    restateAtMs: null,
  };
}

/**
 * GPS error can put the first fix past a crossing or stairs, so the first instruction is worded from before them.
 * It never goes back over a turn that the walker may have made, because a second turn could lead into the road.
 */
function getStartProgressM({
  route,
  progressM,
  lastReroute,
}: GuidanceState): number {
  const passedWaypoints = getWaypoints(route).filter(
    ({ offsetM }) => offsetM < progressM
  );
  if (passedWaypoints.length === 0 || progressM > MAX_START_DRIFT_M) {
    return progressM;
  }
  // A walker stands while starting a journey, but keeps moving during a re-route.
  const toleranceM = lastReroute === null ? TURN_HOLD_DISTANCE_M : 0;
  const completedTurn = passedWaypoints
    .filter(({ step, offsetM }) => step && progressM - offsetM > toleranceM)
    .pop();
  if (!completedTurn) return 0;
  const hasPassedFeature = passedWaypoints.some(
    ({ feature, offsetM }) => feature && offsetM >= completedTurn.offsetM
  );
  const justPastTurnM = Math.min(progressM, completedTurn.offsetM + 1);
  return hasPassedFeature ? justPastTurnM : progressM;
}

/** Speaks the first instruction of `state.route`, or the way to its start. */
export function beginRoute(
  update: Update,
  fix: LocationFix | null,
  introduction: string | null
): void {
  const match =
    fix && isUsableFix(fix, update.nowMs) ? updatePosition(update, fix) : null;
  if (match && match.projection.distanceM > MAX_START_DISTANCE_M) {
    update.state.status = 'joining';
    speakWayToRoute(update, introduction);
    return;
  }
  update.state.progressM = getStartProgressM(update.state);
  speakOrientation(update, introduction);
}

export function hasReachedRoute(
  { track, direction }: RouteState,
  distanceM: number
): boolean {
  const advanceM = track.offsetM - direction.farthestOffsetM;
  return distanceM <= JOIN_DISTANCE_M || advanceM >= JOIN_ADVANCE_M;
}

export function joinRoute(update: Update): void {
  const { state, format } = update;
  const introduction = format.t(
    `guidance.speech.${state.status === 'joining' ? 'nearRoute' : 'backOnRoute'}`
  );
  state.status = 'guiding';
  state.rerouteFailure = null;
  state.direction = createTravelDirection(state.track);
  state.stepIndex = getWalkedStep(state).index;
  speakOrientation(update, state.needsOrientation ? null : introduction);
}
