import type { Place, WalkingRoute } from '@shoreline/shared';
import { createGuidanceState } from '../../../domain/guidance/guidanceMachine';
import {
  GUIDANCE_KEY_PREFIX,
  type SpeechOptions,
} from '../../../domain/guidance/prompts/speechEffects';
import {
  createStatement,
  formatNextCrossing,
  formatRemainingWalk,
} from '../../../domain/guidance/prompts/statements';
import { getSpokenPlaceName } from '../../../domain/transit/stops';
import type {
  GuidanceInput,
  GuidanceState,
} from '../../../domain/guidance/types';
import {
  formatAssumedSide,
  type DirectionContext,
} from '../../../domain/guidance/wording/formatOrientation';
import { joinSentences } from '../../../domain/speech/speechText';
import { selectCurrentFix } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import {
  cancelSpeech,
  sendSpeechEvent,
  speakText,
} from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { selectJourney } from '../journey/slice';
import { selectDirectionContext, selectIsStoppedByLock } from './selectors';
import { sendGuidanceEvent } from './sendGuidanceEvent';
import {
  guidanceChanged,
  selectFinalLegGuidance,
  selectGuidance,
  selectStoredWalk,
} from './slice';

const LOCK_NOTICE_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${GUIDANCE_KEY_PREFIX}lock`,
};

interface WalkLeg {
  route: WalkingRoute;
  destination: Place;
  isFinalLeg: boolean;
}

function warnOfLockScreenLimit(): AppThunk {
  return (dispatch, getState, { t }) => {
    if (selectIsPermissionGranted(getState(), 'backgroundLocation')) return;
    dispatch(
      speakText({
        text: t('guidance.speech.stopsOnLock'),
        ...LOCK_NOTICE_OPTIONS,
      })
    );
  };
}

export function announceStopByLock(): AppThunk {
  return (dispatch, _getState, { t }) => {
    dispatch(
      speakText({
        text: t('guidance.speech.stoppedByLock'),
        ...LOCK_NOTICE_OPTIONS,
      })
    );
  };
}

/** A command can also come from the cane or the notification while the phone is locked. */
function sendCommand(input: GuidanceInput): AppThunk {
  return (dispatch, getState) => {
    if (!selectGuidance(getState())) return;
    dispatch(
      selectIsStoppedByLock(getState())
        ? announceStopByLock()
        : sendGuidanceEvent(input)
    );
  };
}

export function startGuidance({
  route,
  destination,
  isFinalLeg,
}: WalkLeg): AppThunk {
  return (dispatch, getState, { platform }) => {
    const plan = {
      route,
      destinationName: getSpokenPlaceName(destination),
      isFinalLeg,
    };
    dispatch(
      guidanceChanged(createGuidanceState(plan, platform.clock.getNowMs()))
    );
    dispatch(warnOfLockScreenLimit());
    dispatch(
      sendGuidanceEvent({ type: 'started', fix: selectCurrentFix(getState()) })
    );
  };
}

/** Stops guidance without an announcement. */
export function stopGuidance(): AppThunk {
  return dispatch => {
    dispatch(guidanceChanged(null));
    dispatch(cancelSpeech(GUIDANCE_KEY_PREFIX));
  };
}

export function pauseGuidance(): AppThunk {
  return sendGuidanceEvent({ type: 'paused' });
}

export function resumeGuidance(): AppThunk {
  return sendCommand({ type: 'resumed' });
}

/** Rebuilds the session of a stored walk. It stays paused until `restoreGuidance`. */
export function loadStoredWalk(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const walk = selectStoredWalk(getState());
    if (!walk) return;
    const session = createGuidanceState(walk, platform.clock.getNowMs());
    dispatch(guidanceChanged({ ...session, status: 'paused' }));
  };
}

/** Continues stored guidance after an app restart. */
export function restoreGuidance(): AppThunk {
  return dispatch => {
    dispatch(warnOfLockScreenLimit());
    dispatch(resumeGuidance());
  };
}

export function repeatInstruction(): AppThunk {
  return sendCommand({ type: 'repeatRequested' });
}

export function reportOtherSide(): AppThunk {
  return sendCommand({ type: 'otherSideReported' });
}

/** "I'm here". It is declined when the fixes are far from the end of the route. */
export function reportArrival(): AppThunk {
  return sendCommand({ type: 'arrivalReported' });
}

/** "Not there yet". Returns false unless the journey has just ended with a walk. */
export function reportNotArrived(): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectFinalLegGuidance(getState())?.status !== 'arrived') return false;
    dispatch(sendGuidanceEvent({ type: 'arrivalRejected' }));
    return true;
  };
}

/** Stops speech, and holds all but safety prompts and answers for a minute. */
export function startQuietPeriod(): AppThunk {
  return dispatch => {
    dispatch(sendGuidanceEvent({ type: 'quietStarted' }));
    dispatch(sendSpeechEvent({ type: 'quietChanged', isQuiet: true }));
  };
}

export function endQuietPeriod(): AppThunk {
  return sendSpeechEvent({ type: 'quietChanged', isQuiet: false });
}

/** Returns why the position on the route is out of date after a restart or a lock, else null. */
function describeSuspension(): AppThunk<string | null> {
  return (_dispatch, getState, { t }) => {
    if (selectIsStoppedByLock(getState()))
      return t('guidance.speech.stoppedByLock');
    const { status, destination } = selectJourney(getState());
    return status === 'interrupted' && destination
      ? t('journey.resumeOffer', { name: destination.name })
      : null;
  };
}

/** The thunk returns null when there is no walk in progress. */
function describeWalk(
  formatAnswer: (session: GuidanceState, context: DirectionContext) => string
): AppThunk<string | null> {
  return (dispatch, getState, { t }) => {
    const session = selectGuidance(getState());
    if (!session || session.status === 'arrived') return null;
    return (
      dispatch(describeSuspension()) ??
      formatAnswer(session, selectDirectionContext(getState(), t))
    );
  };
}

/** Answers "what is next". */
export function describeNextInstruction(): AppThunk<string | null> {
  return describeWalk((session, context) =>
    joinSentences(createStatement(session, context).map(({ text }) => text))
  );
}

/** Answers "which side am I on". */
export function describeAssumedSide(): AppThunk<string | null> {
  return describeWalk((session, { format }) => {
    const side = formatAssumedSide(session, format);
    return side
      ? joinSentences([side, format.t('guidance.speech.otherSideOffer')])
      : format.t('guidance.speech.noSideAssumed');
  });
}

/** Answers "how far". */
export function describeRemainingWalk(): AppThunk<string | null> {
  return describeWalk((session, { format }) =>
    formatRemainingWalk(session, format)
  );
}

/** Answers "describe this crossing". */
export function describeNextCrossing(): AppThunk<string | null> {
  return describeWalk((session, { format }) =>
    formatNextCrossing(session, format)
  );
}
