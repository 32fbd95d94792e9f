import { SIGNAL_CONTROLS, type CrossingFeature } from '@shoreline/shared';
import { STEP_ADVANCE_DISTANCE_M } from './position/stepAdvance';
import { emitText } from './prompts/speechEffects';
import { clampValue, getRouteGeometry } from './routeGeometry';
import type { GuidanceState, Update, WalkTotals } from './types';
import { getRemainingWalk } from './upcoming';
import {
  findWaypointIndex,
  getFeatureEndOffsetM,
  getRouteCrossings,
  getWaypoints,
  isDestination,
} from './waypoints';
import { formatArrival } from './wording/formatArrival';

/** The entrance is described from the end of the route, so a moving walker is guided this near to it. */
const ARRIVAL_DISTANCE_M = 3;
/** A walker who stops within this many standard deviations of GPS error from the end may be there. */
const STOP_RANGE_SIGMA_COUNT = 3.5;
/** The error is measured across the route only, so this much is always allowed along its last leg. */
const MIN_LAST_LEG_STOP_RANGE_M = 25;
const MAX_STOP_RANGE_M = 35;
/** The values for a curb exceed a usual wait for a gap in traffic, and a signal cycle. */
const STOP_DURATION_MS = {
  withinStepRadius: 5000,
  atCurb: 25_000,
  atSignal: 150_000,
};
/** Elsewhere, a stop must last longer the farther it is from the end. */
const STOP_DURATION_MS_PER_M = 1000;
const MAX_STOP_SPEED_MPS = 0.6;
/** An accepted displacement can still be a GPS jump, so it must last this long before it ends the walk. */
const DISPLACEMENT_CONFIRMATION_MS = 5000;

export function getWalkTotals({
  route,
  progressM,
  previousTotals,
}: GuidanceState): WalkTotals {
  const crossings = getRouteCrossings(route).filter(
    ({ offsetM }) => offsetM < progressM
  );
  return {
    walkedDistanceM: previousTotals.walkedDistanceM + Math.round(progressM),
    crossingCount: previousTotals.crossingCount + crossings.length,
  };
}

function isWithinStepRadius(state: GuidanceState): boolean {
  return (
    state.stepIndex === state.route.steps.length - 1 ||
    getRemainingWalk(state).distanceM <= STEP_ADVANCE_DISTANCE_M
  );
}

/** Returns the crossings whose near curb is ahead, or explains a stop better than the end of the route does. */
function listPendingCrossings({
  route,
  track,
}: GuidanceState): CrossingFeature[] {
  const { lengthM } = getRouteGeometry(route);
  return getRouteCrossings(route).filter(
    ({ offsetM }) => track.offsetM < (offsetM + lengthM) / 2
  );
}

function getCurbStopDurationMs({ control }: CrossingFeature): number {
  return SIGNAL_CONTROLS.includes(control)
    ? STOP_DURATION_MS.atSignal
    : STOP_DURATION_MS.atCurb;
}

/** Returns the distance from the end within which a stop can be an arrival. */
function getStopRangeM({ route, progressM, track }: GuidanceState): number {
  const isOnLastLeg = isDestination(
    getWaypoints(route)[findWaypointIndex(route, progressM)]
  );
  return clampValue(
    STOP_RANGE_SIGMA_COUNT * track.error.sigmaM,
    isOnLastLeg ? MIN_LAST_LEG_STOP_RANGE_M : 0,
    MAX_STOP_RANGE_M
  );
}

function hasStoppedAtEnd(state: GuidanceState): boolean {
  const { track, direction } = state;
  const stopDurationMs = track.timestampMs - direction.advancedAtMs;
  const mayBeWaitingToCross = listPendingCrossings(state).some(
    crossing => stopDurationMs < getCurbStopDurationMs(crossing)
  );
  if (mayBeWaitingToCross) return false;
  if (isWithinStepRadius(state)) {
    return stopDurationMs >= STOP_DURATION_MS.withinStepRadius;
  }

  const { distanceM } = getRemainingWalk(state);
  return (
    distanceM <= getStopRangeM(state) &&
    stopDurationMs >= STOP_DURATION_MS_PER_M * distanceM &&
    track.speedMps <= MAX_STOP_SPEED_MPS
  );
}

function hasWalkedToEnd(state: GuidanceState): boolean {
  const { route, progressM, track } = state;
  // Arrival cannot be undone, so dead reckoning alone does not establish it.
  const isMeasured = progressM - track.offsetM <= STEP_ADVANCE_DISTANCE_M;
  // A walker stops on hearing of the arrival, which must not happen in the road.
  const isPastCrossings = getRouteCrossings(route).every(
    crossing =>
      track.offsetM >= getFeatureEndOffsetM(crossing) + track.error.sigmaM
  );
  return (
    getRemainingWalk(state).distanceM <= ARRIVAL_DISTANCE_M &&
    isMeasured &&
    isPastCrossings
  );
}

export function hasArrived(state: GuidanceState): boolean {
  const { timestampMs, displacedAtMs = -Infinity } = state.track;
  if (Math.abs(timestampMs - displacedAtMs) < DISPLACEMENT_CONFIRMATION_MS)
    return false;
  return hasWalkedToEnd(state) || hasStoppedAtEnd(state);
}

export function completeWalk(update: Update): void {
  const { state, effects, format } = update;
  const { distanceM } = getRemainingWalk(state);
  const text = formatArrival(state, format);
  state.status = 'arrived';
  state.progressM += distanceM;
  state.stepIndex = state.route.steps.length - 1;

  // Without a guidance key, the announcement is not cancelled by the start of the next leg.
  emitText(update, text, { priority: 'alert' });
  effects.push(
    { type: 'vibrate', pattern: 'arrival' },
    { type: 'reportArrival', totals: getWalkTotals(state) }
  );
}
