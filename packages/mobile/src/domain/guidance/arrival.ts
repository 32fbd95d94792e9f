import {
  clampValue,
  SIGNAL_CONTROLS,
  type CrossingFeature,
  type WalkingRoute,
} from '@shoreline/shared';
import { getMeasuredDistanceToEndM, isAtRouteEnd } from './arrivalCertainty';
import { STEP_ADVANCE_DISTANCE_M } from './position/stepAdvance';
import { emitText } from './prompts/speechEffects';
import type { GuidanceState, Update, WalkTotals } from './types';
import { getRemainingWalk } from './upcoming';
import {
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
/** The error is measured across the route only, so this much is allowed along it once nothing is left to announce. */
const MIN_FINAL_STOP_RANGE_M = 25;
/** A stop nearer than this to the start or the last waypoint may be a wait there. */
const WAYPOINT_CLEARANCE_M = 10;
const MAX_STOP_RANGE_M = 35;
const STOP_DURATION_MS = {
  /** The fix also reports a standing speed. */
  reported: 5000,
  /** Longer than a slow walker needs to register an advance. */
  inferred: 12_000,
  /** Longer than a usual wait for a gap in traffic. */
  atCurb: 25_000,
  /** Longer than a signal cycle. */
  atSignal: 150_000,
};
/** Elsewhere, a stop must last longer the farther it is from the end. */
const STOP_DURATION_MS_PER_M = 1000;
const MAX_STOP_SPEED_MPS = 0.6;
/** An accepted displacement can still be a GPS jump, so it must last this long before it ends the walk. */
const DISPLACEMENT_CONFIRMATION_MS = 5000;
const MAX_DEAD_RECKONING_DISTANCE_M = 25;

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

function isPastCrossing(
  { track }: GuidanceState,
  crossing: CrossingFeature
): boolean {
  return track.offsetM >= getFeatureEndOffsetM(crossing) + track.error.sigmaM;
}

/** Returns true when the near curb of `crossing` is ahead of the estimate, or nearer to it than the end of the route. */
function mayBeAtNearCurb(
  state: GuidanceState,
  crossing: CrossingFeature
): boolean {
  const pastNearCurbM = state.track.offsetM - crossing.offsetM;
  return pastNearCurbM < getMeasuredDistanceToEndM(state);
}

/** Returns how long `crossing` can account for a stop at the estimated position. */
function getCrossingDelayMs(
  state: GuidanceState,
  crossing: CrossingFeature
): number {
  if (mayBeAtNearCurb(state, crossing)) {
    return SIGNAL_CONTROLS.includes(crossing.control)
      ? STOP_DURATION_MS.atSignal
      : STOP_DURATION_MS.atCurb;
  }
  return isPastCrossing(state, crossing) ? 0 : STOP_DURATION_MS.inferred;
}

function isPastWaypoints(route: WalkingRoute, offsetM: number): boolean {
  const lastWaypoint = getWaypoints(route)
    .filter(waypoint => !isDestination(waypoint))
    .pop();
  return offsetM - (lastWaypoint?.endOffsetM ?? 0) >= WAYPOINT_CLEARANCE_M;
}

/** Returns the distance from the end within which a stop can be an arrival. */
function getStopRangeM({ route, progressM, track }: GuidanceState): number {
  return clampValue(
    STOP_RANGE_SIGMA_COUNT * track.error.sigmaM,
    isPastWaypoints(route, progressM) ? MIN_FINAL_STOP_RANGE_M : 0,
    MAX_STOP_RANGE_M
  );
}

function hasStoppedAtEnd(state: GuidanceState): boolean {
  const { route, track, direction } = state;
  const stopDurationMs = track.timestampMs - direction.advancedAtMs;
  const mayBeAtCrossing = getRouteCrossings(route).some(
    crossing => stopDurationMs < getCrossingDelayMs(state, crossing)
  );
  if (mayBeAtCrossing) return false;
  if (isWithinStepRadius(state)) {
    const kind = track.isStanding ? 'reported' : 'inferred';
    return stopDurationMs >= STOP_DURATION_MS[kind];
  }

  const { distanceM } = getRemainingWalk(state);
  return (
    distanceM <= getStopRangeM(state) &&
    stopDurationMs >= STOP_DURATION_MS_PER_M * distanceM &&
    track.speedMps <= MAX_STOP_SPEED_MPS
  );
}

function hasWalkedToEnd(state: GuidanceState): boolean {
  // Arrival cannot be undone, so only its last meters may come from dead reckoning.
  const isMeasured = isAtRouteEnd(state);
  // A walker stops on hearing of the arrival, so it waits for the far curb.
  const isPastCrossings = getRouteCrossings(state.route).every(crossing =>
    isPastCrossing(state, crossing)
  );
  return (
    getRemainingWalk(state).distanceM <= ARRIVAL_DISTANCE_M &&
    isMeasured &&
    isPastCrossings
  );
}

function hasRecentDisplacement({ track }: GuidanceState): boolean {
  const { timestampMs, displacedAtMs = -Infinity } = track;
  return Math.abs(timestampMs - displacedAtMs) < DISPLACEMENT_CONFIRMATION_MS;
}

export function hasArrived(state: GuidanceState): boolean {
  if (hasRecentDisplacement(state)) return false;
  return hasWalkedToEnd(state) || hasStoppedAtEnd(state);
}

/** Returns true when dead reckoning has reached the last 8 m from a fix in the last 25 m that is past every waypoint. */
function hasReachedEndByDeadReckoning(state: GuidanceState): boolean {
  return (
    isPastWaypoints(state.route, state.track.offsetM) &&
    getMeasuredDistanceToEndM(state) <= MAX_DEAD_RECKONING_DISTANCE_M &&
    getRemainingWalk(state).distanceM <= STEP_ADVANCE_DISTANCE_M
  );
}

/** Fixes stop when the walker goes indoors, so a loss of GPS at the end of the route is an arrival. */
export function hasArrivedBeforeGpsLoss(state: GuidanceState): boolean {
  const mayBeWaitingToCross = getRouteCrossings(state.route).some(crossing =>
    mayBeAtNearCurb(state, crossing)
  );
  return (
    (isAtRouteEnd(state) || hasReachedEndByDeadReckoning(state)) &&
    state.deviation === null &&
    !hasRecentDisplacement(state) &&
    !mayBeWaitingToCross
  );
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
