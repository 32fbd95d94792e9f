// Runs the session machine and executes its effects.

import { joinSentences } from '../../../domain/speech/speechText';
import {
  formatSpokenAnswer,
  formatSpokenMenu,
} from '../../../domain/voice/formatAnswer';
import { listReplyMenuItems } from '../../../domain/voice/menuItems';
import { reduceSession } from '../../../domain/voice/sessionMachine';
import type {
  Answer,
  SessionEffect,
  SessionState,
} from '../../../domain/voice/types';
import { selectIsVisible } from '../../core/device/slice';
import { createEventSender } from '../../core/machineRunner';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectIsScreenReaderAvailable } from '../../core/speech/channels';
import { playVibrationCue } from '../../features/cane/thunks';
import type { AppThunk } from '../../types';
import { answerRequest, answerTranscript } from './answerRequest';
import { selectMenuItems } from './selectors';
import { selectVoiceSession, voiceSessionChanged } from './slice';
import {
  cancelAssistantSpeech,
  holdSpeech,
  interruptSpeech,
  releaseSpeech,
  selectIsSpeechInProgress,
  speakAssistantText,
} from './speech';

function startRecognition(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const reportFailure = () =>
      dispatch(sendVoiceEvent({ type: 'recognitionFailed' }));
    const reportTranscript = (transcript: string, isFinal: boolean) =>
      dispatch(
        sendVoiceEvent({ type: 'transcriptReceived', transcript, isFinal })
      );

    if (!selectIsPermissionGranted(getState(), 'microphone')) {
      reportFailure();
      return;
    }
    platform.speechRecognition
      .start({
        onPartialTranscript: transcript => reportTranscript(transcript, false),
        onFinalTranscript: transcript => reportTranscript(transcript, true),
        onError: cause =>
          dispatch(sendVoiceEvent({ type: 'recognitionFailed', cause })),
      })
      .then(
        () => dispatch(sendVoiceEvent({ type: 'recognitionStarted' })),
        reportFailure
      );
  };
}

function deliverAnswer(
  findAnswer: AppThunk<Answer | Promise<Answer | null>>
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { turnId } = selectVoiceSession(getState());
    const answer = await dispatch(findAnswer);
    dispatch(sendVoiceEvent({ type: 'answerReceived', turnId, answer }));
  };
}

function executeEffect(
  effect: SessionEffect,
  { trigger }: SessionState
): AppThunk<unknown> {
  return (dispatch, _getState, { platform, t }) => {
    switch (effect.type) {
      case 'holdSpeech':
        return dispatch(holdSpeech());
      case 'releaseSpeech':
        return dispatch(releaseSpeech());
      case 'interruptSpeech':
        return dispatch(interruptSpeech());
      case 'cancelAnswer':
        return dispatch(cancelAssistantSpeech());
      case 'startRecognition':
        return dispatch(startRecognition());
      case 'stopRecognition':
        return platform.speechRecognition
          .stop()
          .catch(platform.crashReporter.reportError);
      case 'vibrate':
        return dispatch(playVibrationCue(effect.pattern));
      case 'processTranscript':
        return dispatch(deliverAnswer(answerTranscript(effect.transcript)));
      case 'processRequest':
        return dispatch(deliverAnswer(answerRequest(effect.request)));
      case 'reportFailure':
        return dispatch(
          deliverAnswer(() => ({
            failure: 'unavailable',
            title: t(`voice.failures.${effect.cause}.title`),
            text: t(`voice.failures.${effect.cause}.text`),
          }))
        );
      case 'speakAnswer':
        return dispatch(
          speakAssistantText(
            formatSpokenAnswer(effect.answer, t),
            effect.answer.isReplayable
          )
        );
      case 'speakMenu':
        return dispatch(
          speakAssistantText(
            formatSpokenMenu(effect.item, effect.answer, trigger, t)
          )
        );
      case 'speakMenuItem':
        return dispatch(
          speakAssistantText(joinSentences([effect.item.spokenText]))
        );
    }
  };
}

export const sendVoiceEvent = createEventSender({
  reduce: reduceSession,
  selectState: selectVoiceSession,
  selectContext: (state, t) => ({
    isSpeaking: selectIsSpeechInProgress(state),
    isVisible: selectIsVisible(state),
    isScreenReaderAvailable: selectIsScreenReaderAvailable(state),
    listMenuItems: (answer: Answer | null) =>
      answer ? listReplyMenuItems(answer, t) : selectMenuItems(state, t),
  }),
  stateChanged: voiceSessionChanged,
  executeEffect,
});
