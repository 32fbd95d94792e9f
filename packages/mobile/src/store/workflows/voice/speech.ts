// The assistant's use of the speech queue.

import { joinSentences } from '../../../domain/speech/speechText';
import type { Utterance } from '../../../domain/speech/types';
import { waitForState } from '../../core/observeState';
import { selectSpeechQueue } from '../../core/speech/slice';
import {
  cancelSpeech,
  sendSpeechEvent,
  speakText,
} from '../../core/speech/thunks';
import { stopReadingRouteSteps } from '../../features/routeOptions/readAloud';
import type { AppThunk, RootState } from '../../types';
import { selectVoiceSession } from './slice';

const SPEECH_KEY = 'voice';

export function isAssistantUtterance(
  utterance: Utterance | undefined
): boolean {
  return utterance?.key === SPEECH_KEY;
}

function selectHasAssistantUtterance(state: RootState): boolean {
  const { current, pending } = selectSpeechQueue(state);
  return (
    isAssistantUtterance(current?.utterance) ||
    pending.some(isAssistantUtterance)
  );
}

/** Also true while an answer waits for the microphone to be released. */
export function selectIsSpeechInProgress(state: RootState): boolean {
  return (
    selectSpeechQueue(state).current !== null ||
    selectHasAssistantUtterance(state)
  );
}

export function speakAssistantText(
  text: string,
  isReplayable?: boolean
): AppThunk {
  return speakText({
    text,
    isReplayable,
    priority: 'answer',
    key: SPEECH_KEY,
    interruptsSameKey: true,
  });
}

export function cancelAssistantSpeech(): AppThunk {
  return cancelSpeech(SPEECH_KEY);
}

/** Resolves when `transcript` has been read back. */
export function speakTranscript(transcript: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { t }) => {
    dispatch(
      speakAssistantText(
        joinSentences([t('voice.spokenTranscript', { transcript })])
      )
    );
    await dispatch(waitForState(state => !selectHasAssistantUtterance(state)));
  };
}

export function interruptSpeech(): AppThunk {
  return (dispatch, getState) => {
    dispatch(stopReadingRouteSteps());
    dispatch(cancelAssistantSpeech());
    const utterance = selectSpeechQueue(getState()).current?.utterance;
    if (
      utterance &&
      utterance.priority !== 'alert' &&
      utterance.priority !== 'obstacle'
    )
      dispatch(cancelSpeech(utterance.key));
  };
}

export function holdSpeech(): AppThunk {
  return sendSpeechEvent({ type: 'listeningChanged', isListening: true });
}

/** iOS cannot play speech until the recognizer has released the audio session. */
export function releaseSpeech(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await platform.speechRecognition
      .stop()
      .catch(platform.crashReporter.reportError);
    const { status } = selectVoiceSession(getState());
    if (status !== 'waiting' && status !== 'listening')
      dispatch(
        sendSpeechEvent({ type: 'listeningChanged', isListening: false })
      );
  };
}
