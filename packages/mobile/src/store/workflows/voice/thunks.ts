import type { CaneButtonGesture } from '../../../domain/cane/types';
import type { SessionEvent, VoiceRequest } from '../../../domain/voice/types';
import { waitForState } from '../../core/observeState';
import { selectIsSignedIn } from '../../core/session/slice';
import { selectIsJourneyInProgress } from '../../features/journey/slice';
import { runWhenEntitled } from '../../features/subscription/runWhenEntitled';
import type { AppThunk } from '../../types';
import { selectRootFlow } from '../account/selectRootFlow';
import { sendVoiceEvent } from './sendVoiceEvent';
import { selectIsVoiceOpen, selectVoiceSession } from './slice';
import { speakAssistantText } from './speech';
import { updateDialogue } from './turn';

/** Sends an `event` that can open the assistant. A journey keeps its voice controls without a subscription or a session. */
export function sendOpeningEvent(event: SessionEvent): AppThunk {
  return (dispatch, getState, { t }) => {
    const state = getState();
    if (selectIsJourneyInProgress(state) || selectIsVoiceOpen(state))
      dispatch(sendVoiceEvent(event));
    else if (selectIsSignedIn(state) && selectRootFlow(state) === 'main')
      void dispatch(runWhenEntitled(sendVoiceEvent(event)));
    else
      dispatch(
        speakAssistantText(
          t(
            selectIsSignedIn(state)
              ? 'voice.failures.setupNeeded'
              : 'voice.failures.signInNeeded'
          )
        )
      );
  };
}

/** Starts listening, or ends the utterance when already listening. */
export function openVoiceAssistant(): AppThunk {
  return (dispatch, getState) => {
    const isDictating =
      selectIsVoiceOpen(getState()) &&
      selectVoiceSession(getState()).trigger === 'dictation';
    dispatch(
      sendOpeningEvent({
        type: 'activated',
        trigger: isDictating ? 'dictation' : 'screen',
      })
    );
  };
}

export function closeVoiceAssistant(): AppThunk {
  return dispatch => {
    dispatch(sendVoiceEvent({ type: 'closed' }));
    dispatch(updateDialogue({ answer: null }));
  };
}

export function handleCaneButton(gesture: CaneButtonGesture): AppThunk {
  return sendOpeningEvent({ type: 'caneButtonPressed', gesture });
}

export function submitVoiceRequest(request: VoiceRequest): AppThunk {
  return sendVoiceEvent({ type: 'requestSubmitted', request });
}

/** Resolves to one utterance, or to null when there is none. It needs no subscription. */
export function dictateText(): AppThunk<Promise<string | null>> {
  return async dispatch => {
    dispatch(sendVoiceEvent({ type: 'activated', trigger: 'dictation' }));
    const { trigger, transcript } = selectVoiceSession(
      await dispatch(waitForState(state => !selectIsVoiceOpen(state)))
    );
    return trigger === 'dictation' && transcript ? transcript : null;
  };
}
