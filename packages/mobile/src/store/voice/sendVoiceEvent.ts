// Runs the session machine and executes its effects.

import { joinSentences } from '../../domain/speech/joinSentences';
import {
  formatSpokenAnswer,
  formatSpokenMenu,
} from '../../domain/voice/formatAnswer';
import { listReplyMenuItems } from '../../domain/voice/menuItems';
import { reduceSession } from '../../domain/voice/sessionMachine';
import type {
  Answer,
  SessionEffect,
  SessionEvent,
} from '../../domain/voice/types';
import { playVibrationCue } from '../cane/thunks';
import { selectIsVisible } from '../device/slice';
import { selectIsPermissionGranted } from '../permissions/slice';
import { selectIsScreenReaderAvailable } from '../speech/channels';
import type { AppThunk } from '../types';
import { answerRequest, answerTranscript } from './answerRequest';
import { selectMenuItems } from './selectMenuItems';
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
        onError: reportFailure,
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

function executeEffect(effect: SessionEffect): AppThunk<unknown> {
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
          speakAssistantText(formatSpokenAnswer(effect.answer, t))
        );
      case 'speakMenu':
        return dispatch(
          speakAssistantText(formatSpokenMenu(effect.item, effect.answer, t))
        );
      case 'speakMenuItem':
        return dispatch(
          speakAssistantText(joinSentences([effect.item.spokenText]))
        );
    }
  };
}

export function sendVoiceEvent(event: SessionEvent): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const { state, effects } = reduceSession(
      selectVoiceSession(getState()),
      event,
      {
        nowMs: platform.clock.getNowMs(),
        isSpeaking: selectIsSpeechInProgress(getState()),
        isVisible: selectIsVisible(getState()),
        isScreenReaderAvailable: selectIsScreenReaderAvailable(getState()),
        listMenuItems: answer =>
          answer
            ? listReplyMenuItems(answer, t)
            : selectMenuItems(getState(), t),
      }
    );
    dispatch(voiceSessionChanged(state));
    for (const effect of effects) dispatch(executeEffect(effect));
  };
}
