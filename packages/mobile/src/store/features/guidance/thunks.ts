import type { Place, WalkingRoute } from '@shoreline/shared';
import { createGuidanceState } from '../../../domain/guidance/guidanceMachine';
import {
  GUIDANCE_KEY_PREFIX,
  type SpeechOptions,
} from '../../../domain/guidance/prompts/speechEffects';
import {
  createStatement,
  formatRemainingWalk,
} from '../../../domain/guidance/prompts/statements';
import type { GuidanceInput } from '../../../domain/guidance/types';
import { getSpokenPlaceName } from '../../../domain/transit/stops';
import { selectCurrentFix } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { selectJourney } from '../journey/slice';
import { selectDirectionContext, selectIsStoppedByLock } from './selectors';
import { sendGuidanceEvent } from './sendGuidanceEvent';
import { guidanceChanged, selectGuidance } from './slice';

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

/** Returns the answer to "what is next", or null when there is no walk in progress. */
export function describeNextInstruction(): AppThunk<string | null> {
  return (dispatch, getState, { t }) => {
    const session = selectGuidance(getState());
    if (!session || session.status === 'arrived') return null;
    return (
      dispatch(describeSuspension()) ??
      createStatement(session, selectDirectionContext(getState(), t)).text
    );
  };
}

/** Returns the answer to "how far", or null when there is no walk in progress. */
export function describeRemainingWalk(): AppThunk<string | null> {
  return (dispatch, getState, { t }) => {
    const session = selectGuidance(getState());
    if (!session || session.status === 'arrived') return null;
    return (
      dispatch(describeSuspension()) ??
      formatRemainingWalk(session, selectFormatContext(getState(), t))
    );
  };
}
