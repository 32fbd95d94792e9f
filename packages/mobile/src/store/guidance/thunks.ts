import type { Place, WalkingRoute } from '@shoreline/shared';
import { createGuidanceState } from '../../domain/guidance/guidanceMachine';
import { GUIDANCE_KEY_PREFIX } from '../../domain/guidance/speechEffects';
import {
  createStatement,
  formatRemainingWalk,
} from '../../domain/guidance/statements';
import { selectCurrentFix } from '../device/slice';
import { selectIsPermissionGranted } from '../permissions/slice';
import { selectFormatContext } from '../settings/slice';
import { cancelSpeech, speakText } from '../speech/thunks';
import type { AppThunk } from '../types';
import { selectDirectionContext } from './selectors';
import { sendGuidanceEvent } from './sendGuidanceEvent';
import { guidanceChanged, selectGuidance } from './slice';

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
        priority: 'alert',
        key: `${GUIDANCE_KEY_PREFIX}lock`,
      })
    );
  };
}

export function startGuidance({
  route,
  destination,
  isFinalLeg,
}: WalkLeg): AppThunk {
  return (dispatch, getState, { platform }) => {
    const plan = { route, destinationName: destination.name, isFinalLeg };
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
  return sendGuidanceEvent({ type: 'resumed' });
}

/** Continues stored guidance after an app restart. */
export function restoreGuidance(): AppThunk {
  return dispatch => {
    dispatch(warnOfLockScreenLimit());
    dispatch(resumeGuidance());
  };
}

export function repeatInstruction(): AppThunk {
  return sendGuidanceEvent({ type: 'repeatRequested' });
}

export function reportOtherSide(): AppThunk {
  return sendGuidanceEvent({ type: 'otherSideReported' });
}

/** Returns the answer to "what is next", or null when there is no walk in progress. */
export function describeNextInstruction(): AppThunk<string | null> {
  return (_dispatch, getState, { t }) => {
    const session = selectGuidance(getState());
    if (!session || session.status === 'arrived') return null;
    return createStatement(session, selectDirectionContext(getState(), t)).text;
  };
}

/** Returns the answer to "how far", or null when there is no walk in progress. */
export function describeRemainingWalk(): AppThunk<string | null> {
  return (_dispatch, getState, { t }) => {
    const session = selectGuidance(getState());
    if (!session || session.status === 'arrived') return null;
    return formatRemainingWalk(session, selectFormatContext(getState(), t));
  };
}
