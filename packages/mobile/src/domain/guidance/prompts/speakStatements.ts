import { joinSentences } from '../../speech/speechText';
import { DIRECTION_INTERVAL_MS, isAwayFromRoute } from '../offRoute';
import type { Update } from '../types';
import { getWaypoints } from '../waypoints';
import { getNoticeType } from '../wording/notice';
import { getDueStage } from './promptTiming';
import {
  emitPrompt,
  emitText,
  GPS_NOTICE_OPTIONS,
  STATEMENT_OPTIONS,
} from './speechEffects';
import {
  createStatement,
  describeWaypoint,
  formatDeparture,
} from './statements';
import {
  advanceWaypoint,
  createPromptState,
  emitTurnVibration,
  recordPrompt,
} from './waypointPrompts';

const GPS_LOSS_PREVIEW_DISTANCE_M = 80;

export function speakStatement(
  update: Update,
  introduction: string | null = null,
  options = STATEMENT_OPTIONS
): void {
  const { state, nowMs } = update;
  const statement = createStatement(state, update);
  emitPrompt(
    update,
    { ...statement, text: joinSentences([introduction, statement.text]) },
    options
  );
  state.restateAtMs = isAwayFromRoute(state)
    ? nowMs + DIRECTION_INTERVAL_MS
    : null;
}

/** The direction to the route is a straight line that may cross a road, so its first statement has a warning. */
export function speakWayToRoute(
  update: Update,
  introduction: string | null
): void {
  speakStatement(update, introduction);
  emitText(update, update.format.t('guidance.speech.straightLineWarning'));
}

/** No prompt follows until GPS returns, so a nearby waypoint that is not yet described is described here. */
export function announceGpsLoss(update: Update): void {
  const { state, effects, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  const distanceM =
    getWaypoints(state.route)[waypointIndex].offsetM - state.progressM;
  const needsPreview =
    getNoticeType(state) === null &&
    waypointIndex >= describedCount &&
    distanceM <= GPS_LOSS_PREVIEW_DISTANCE_M;
  effects.push({ type: 'vibrate', pattern: 'warning' });
  emitText(update, format.t('guidance.speech.gps.lost'), GPS_NOTICE_OPTIONS);
  if (needsPreview) {
    emitPrompt(
      update,
      describeWaypoint(state, waypointIndex, format),
      STATEMENT_OPTIONS
    );
  }
}

/** Speaks the direction to walk and the next waypoint, and restarts the prompts from the current progress. */
export function speakOrientation(
  update: Update,
  introduction: string | null
): void {
  const { state, format } = update;
  state.needsOrientation = false;
  state.orientedAtOffsetM = state.progressM;
  state.prompts = createPromptState(state);
  const includesCue = getDueStage(state) === 'cue';
  const { text, waypointIndexes } = describeWaypoint(
    state,
    state.prompts.waypointIndex,
    format
  );
  emitPrompt(
    update,
    {
      text: joinSentences([introduction, formatDeparture(state, update), text]),
      waypointIndexes,
      stage: includesCue ? 'cue' : undefined,
    },
    STATEMENT_OPTIONS
  );
  recordPrompt(state, waypointIndexes);
  if (includesCue) {
    emitTurnVibration(update);
    advanceWaypoint(state);
  }
}
