import { isAnyOf } from '@reduxjs/toolkit';
import { isFixOverdue } from '../../../domain/guidance/position/gpsHealth';
import {
  GUIDANCE_KEY_PREFIX,
  INSTRUCTION_KEY_PREFIX,
} from '../../../domain/guidance/prompts/speechEffects';
import {
  activityVisibilityChanged,
  fixReceived,
  tickReceived,
  visibilityChanged,
} from '../../core/device/slice';
import { permissionChecked } from '../../core/permissions/slice';
import { checkPermissions } from '../../core/permissions/thunks';
import { selectIsScreenReaderAvailable } from '../../core/speech/channels';
import { utteranceEnded } from '../../core/speech/slice';
import { cancelSpeech } from '../../core/speech/thunks';
import type { AppThunk, ListenerContext } from '../../types';
import { selectIsJourneyActive } from '../journey/slice';
import { selectIsStoppedByLock, selectIsWalkRevisable } from './selectors';
import { sendEventUnlessLocked, sendGuidanceEvent } from './sendGuidanceEvent';
import { selectGuidance } from './slice';
import { announceStopByLock, loadStoredWalk, resumeGuidance } from './thunks';

function handleLockChange(isStoppedByLock: boolean): AppThunk {
  return (dispatch, getState) => {
    const status = selectGuidance(getState())?.status;
    if (
      !selectIsJourneyActive(getState()) ||
      !status ||
      status === 'paused' ||
      status === 'arrived'
    ) {
      return;
    }
    dispatch(cancelSpeech(GUIDANCE_KEY_PREFIX));
    dispatch(isStoppedByLock ? announceStopByLock() : resumeGuidance());
  };
}

/** The system reports no revocation to an app in the background. Its fixes just stop. */
function checkPermissionsIfFixOverdue(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const session = selectGuidance(getState());
    if (
      session?.status === 'guiding' &&
      selectIsJourneyActive(getState()) &&
      !selectIsStoppedByLock(getState()) &&
      isFixOverdue(session.gps, platform.clock.getNowMs())
    ) {
      void dispatch(checkPermissions());
    }
  };
}

export function startGuidanceListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  dispatch(loadStoredWalk());

  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) =>
      dispatch(sendEventUnlessLocked({ type: 'fixReceived', fix })),
  });

  startListening({
    actionCreator: tickReceived,
    effect: () => {
      // The review of an arrival holds a wake lock, so it must also expire on a locked phone.
      const sendEvent = selectIsWalkRevisable(getState())
        ? sendGuidanceEvent
        : sendEventUnlessLocked;
      dispatch(sendEvent({ type: 'tick' }));
      dispatch(checkPermissionsIfFixOverdue());
    },
  });

  // Without the permission, iOS suspends an app in the background before its next tick.
  startListening({
    actionCreator: permissionChecked,
    effect: ({ payload: { name, status } }) => {
      if (name === 'location' && status !== 'granted') {
        dispatch(sendEventUnlessLocked({ type: 'tick' }));
      }
    },
  });

  startListening({
    actionCreator: utteranceEnded,
    effect: ({ payload: { utterance, outcome } }) => {
      if (!utterance.key?.startsWith(INSTRUCTION_KEY_PREFIX)) return;
      if (outcome === 'interrupted' || outcome === 'timedOut') {
        dispatch(
          sendEventUnlessLocked({ type: 'speechLost', outcome: 'interrupted' })
        );
      }
      // An available screen reader has already spoken a failed utterance.
      if (outcome === 'failed' && !selectIsScreenReaderAvailable(getState())) {
        dispatch(sendEventUnlessLocked({ type: 'speechLost', outcome }));
      }
    },
  });

  startListening({
    matcher: isAnyOf(
      visibilityChanged,
      activityVisibilityChanged,
      permissionChecked
    ),
    effect: (_action, { getOriginalState }) => {
      const isStoppedByLock = selectIsStoppedByLock(getState());
      if (isStoppedByLock !== selectIsStoppedByLock(getOriginalState())) {
        dispatch(handleLockChange(isStoppedByLock));
      }
    },
  });
}
