import { joinSentences } from '../../speech/speechText';
import { isNearRouteEnd, isOnFinalApproach } from '../arrival';
import type { Prompt, RouteState, Update } from '../types';
import { findCurrentWaypointIndex, TURN_HOLD_DISTANCE_M } from '../upcoming';
import {
  getWaypoints,
  isDestination,
  isTurn,
  type Waypoint,
} from '../waypoints';
import {
  findWayToRoute,
  hasApproachChanged,
  isAwayFromRoute,
} from '../wayToRoute';
import { formatAssumedSide } from '../wording/formatOrientation';
import {
  describeWaypoints,
  fitDescription,
  listSpokenWaypoints,
} from './descriptions';
import {
  CONTEXT_OPTIONS,
  emitInstructions,
  emitText,
  GPS_NOTICE_OPTIONS,
  toPrompts,
} from './speechEffects';
import {
  addOrientation,
  createStatement,
  MAX_GROUP_DISTANCE_M,
} from './statements';
import { createPromptState, recordDescription } from './waypointPrompts';

/** The minimum interval between two statements of the way to the route. */
const DIRECTION_INTERVAL_MS = 20_000;

export function speakStatement(
  update: Update,
  introduction: string | null = null
): void {
  const { state, nowMs } = update;
  emitInstructions(update, [
    ...toPrompts([introduction]),
    ...createStatement(state, update),
  ]);
  const way = isAwayFromRoute(state) ? findWayToRoute(state) : null;
  state.restateAtMs = way && nowMs + DIRECTION_INTERVAL_MS;
  if (way) state.prompts.lastApproach = way;
}

/** The way to the route is restated only when it has changed. */
export function speakDueStatement(update: Update): void {
  const { state, nowMs } = update;
  if (nowMs < (state.restateAtMs ?? Infinity)) return;
  const way = isAwayFromRoute(state) && findWayToRoute(state);
  if (!way || hasApproachChanged(state, way)) speakStatement(update);
}

/** No prompt follows until GPS returns, so the way ahead is stated unless it is already described. */
export function announceGpsLoss(update: Update): void {
  const { state, effects, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  effects.push({ type: 'vibrate', pattern: 'warning' });
  if (waypointIndex >= describedCount || isNearRouteEnd(state)) {
    speakStatement(update);
  } else {
    const notice = format.t(`guidance.speech.gps.${state.gps.quality}`);
    emitText(update, notice, GPS_NOTICE_OPTIONS);
  }
}

function takeFirstDescription(update: Update, waypoint: Waypoint): Prompt[] {
  const { state, format } = update;
  const waypoints = listSpokenWaypoints(state, waypoint.index);
  if (waypoint.offsetM - state.progressM > MAX_GROUP_DISTANCE_M) {
    return describeWaypoints(waypoints.slice(0, 1), state, {
      ...format,
      omitsDetails: true,
    });
  }
  // A walker stands while starting a journey, but keeps moving after leaving the route.
  const prompts =
    state.lastReroute?.reason === 'offRoute'
      ? fitDescription(update, waypoints)
      : describeWaypoints(waypoints, state, format);
  recordDescription(update, waypoint, prompts);
  return prompts;
}

function speakAssumedSide(update: Update): void {
  const { state, format } = update;
  const assumedSide = formatAssumedSide(state, format);
  if (!assumedSide) return;
  const offer =
    !state.hasOfferedOtherSide &&
    format.verbosity !== 'brief' &&
    format.t('guidance.speech.otherSideOffer');
  state.hasOfferedOtherSide = true;
  emitText(update, joinSentences([assumedSide, offer]), CONTEXT_OPTIONS);
}

/** The walker can face any way, so a turn within TURN_HOLD_DISTANCE_M is replaced by the direction after it. */
function getOrientationOffsetM(state: RouteState): number {
  const { route, progressM } = state;
  const waypoint =
    getWaypoints(route)[
      findCurrentWaypointIndex({ ...state, orientedAtOffsetM: -Infinity })
    ];
  const isAtTurn =
    isTurn(waypoint) && waypoint.offsetM - progressM <= TURN_HOLD_DISTANCE_M;
  return isAtTurn ? waypoint.offsetM : Math.min(progressM, waypoint.offsetM);
}

/** Speaks the direction to walk and the next waypoint, and restarts the prompts from the current progress. */
export function speakOrientation(
  update: Update,
  introduction: string | null,
  offsetM = getOrientationOffsetM(update.state)
): void {
  const { state } = update;
  state.orientedAtOffsetM = offsetM;
  state.prompts = createPromptState(state);
  state.needsOrientation = false;
  state.restateAtMs = null;
  const waypoint = getWaypoints(state.route)[state.prompts.waypointIndex];
  if (isDestination(waypoint) && isOnFinalApproach(state)) {
    emitInstructions(update, toPrompts([introduction]));
    return;
  }

  emitInstructions(update, [
    ...toPrompts([introduction]),
    ...addOrientation(state, update, takeFirstDescription(update, waypoint)),
  ]);
  speakAssumedSide(update);
}
