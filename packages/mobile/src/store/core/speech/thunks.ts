import { reduceSpeechQueue } from '../../../domain/speech/speechQueue';
import type {
  SpeechEffect,
  SpeechRequest,
  Utterance,
} from '../../../domain/speech/types';
import type { AppThunk } from '../../types';
import { createEventSender } from '../machineRunner';
import { selectAccountSettings } from '../settings/slice';
import {
  selectIsScreenReaderAvailable,
  sendToScreenReader,
  sendToSelectedChannel,
} from './channels';
import {
  selectSpeechQueue,
  speechQueueChanged,
  utteranceEnded,
  utteranceStarted,
} from './slice';

function playUtterance(utterance: Utterance): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    // A listener of an earlier effect can replace the current utterance.
    const isCurrent = () =>
      selectSpeechQueue(getState()).current?.utterance.id === utterance.id;
    if (!isCurrent()) return;
    const { isListening } = selectSpeechQueue(getState());
    dispatch(utteranceStarted(utterance));
    // The microphone is released first, so that the app never transcribes itself.
    if (isListening)
      await platform.speechRecognition
        .stop()
        .catch(platform.crashReporter.reportError);
    if (!isCurrent()) return;
    const outcome = await dispatch(sendToSelectedChannel(utterance));
    dispatch(
      sendSpeechEvent({ type: 'ended', utteranceId: utterance.id, outcome })
    );
  };
}

function executeSpeechEffect(effect: SpeechEffect): AppThunk {
  return (dispatch, getState, { platform }) => {
    switch (effect.type) {
      case 'startUtterance':
        void dispatch(playUtterance(effect.utterance));
        break;
      case 'stopUtterance':
        platform.speechOutput.stop();
        break;
      case 'reportOutcome':
        if (
          effect.outcome === 'failed' &&
          selectIsScreenReaderAvailable(getState())
        ) {
          dispatch(sendToScreenReader(effect.utterance));
        }
        dispatch(
          utteranceEnded({
            utterance: effect.utterance,
            outcome: effect.outcome,
          })
        );
        break;
    }
  };
}

export const sendSpeechEvent = createEventSender({
  reduce: reduceSpeechQueue,
  selectState: selectSpeechQueue,
  stateChanged: speechQueueChanged,
  executeEffect: executeSpeechEffect,
});

export function speakText(request: SpeechRequest): AppThunk {
  return (dispatch, getState) => {
    const rate = selectAccountSettings(getState()).speechRate;
    dispatch(sendSpeechEvent({ type: 'requested', request, rate }));
  };
}

/** Cancels the utterances whose key starts with `keyPrefix`, or all of them. */
export function cancelSpeech(keyPrefix?: string): AppThunk {
  return sendSpeechEvent({ type: 'cancelled', keyPrefix });
}
