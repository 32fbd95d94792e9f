// When the assistant listens, works, speaks and closes.

import type { CaneButtonGesture } from '../cane/types';
import type { Transition } from '../transition';
import {
  closeSession,
  finishListening,
  finishTurn,
  prepareListening,
  receiveTranscript,
  releaseMicrophone,
  updateListening,
  type SessionTransition,
} from './listeningTransitions';
import { advanceMenu, openMenu, updateMenuTimeout } from './menuTransitions';
import type {
  Answer,
  RecognitionFailure,
  SessionEffect,
  SessionEnvironment,
  SessionEvent,
  SessionState,
  VoiceRequest,
  VoiceTrigger,
} from './types';

export const INITIAL_SESSION: SessionState = {
  status: 'closed',
  trigger: 'screen',
  turnId: 0,
  transcript: '',
  partialTranscript: '',
  answer: null,
  menu: null,
  shouldListenAgain: false,
  deadlineAtMs: 0,
  listeningStartedAtMs: 0,
};

function toggleListening(
  transition: SessionTransition,
  trigger: VoiceTrigger
): void {
  const { status, partialTranscript } = transition.state;
  if (status !== 'listening') prepareListening(transition, trigger);
  else if (partialTranscript) finishListening(transition);
  else finishTurn(transition);
}

function submitRequest(
  transition: SessionTransition,
  request: VoiceRequest
): void {
  const { state, effects } = transition;
  releaseMicrophone(transition);
  state.status = 'working';
  state.turnId += 1;
  state.transcript = '';
  effects.push({ type: 'cancelAnswer' }, { type: 'processRequest', request });
}

function handleCaneButton(
  transition: SessionTransition,
  gesture: CaneButtonGesture
): void {
  const { status, menu } = transition.state;
  if (status === 'menu' && menu) {
    if (gesture === 'press') advanceMenu(transition, menu);
    else submitRequest(transition, menu.items[menu.index].request);
  } else if (gesture === 'press') {
    toggleListening(transition, 'cane');
  } else {
    transition.state.trigger = 'cane';
    openMenu(transition, null);
  }
}

/** A headset reports no hold, because the system uses that for its own assistant. */
function handleHeadsetButton(
  transition: SessionTransition,
  pressCount: number
): void {
  const { state } = transition;
  state.trigger = 'headset';
  if (state.status === 'menu') {
    if (pressCount === 3)
      submitRequest(transition, { intent: 'dismiss', slots: {} });
    else handleCaneButton(transition, pressCount === 1 ? 'press' : 'hold');
  } else if (pressCount === 3) {
    toggleListening(transition, 'headset');
  } else {
    state.answer = null;
    submitRequest(transition, {
      intent: pressCount === 1 ? 'repeat' : 'where_am_i',
      slots: {},
    });
  }
}

function handleRecognitionFailure(
  transition: SessionTransition,
  cause: RecognitionFailure = 'microphone'
): void {
  const { state, effects } = transition;
  if (state.status !== 'listening') return;
  if (state.trigger === 'cane' || state.trigger === 'headset') {
    openMenu(transition, null);
    return;
  }
  releaseMicrophone(transition);
  state.status = 'working';
  effects.push({ type: 'reportFailure', cause });
}

function presentAnswer(transition: SessionTransition, answer: Answer): void {
  const { state, effects, environment } = transition;
  if (state.menu && environment.listMenuItems(answer).length > 0) {
    openMenu(transition, answer);
    return;
  }
  // Street noise would otherwise keep a question repeating.
  const isRepeatedFailure = Boolean(answer.failure && state.answer?.failure);
  state.shouldListenAgain =
    Boolean(answer.question ?? answer.followUpPhrase) &&
    !state.menu &&
    !isRepeatedFailure;
  state.status = 'answering';
  state.answer = answer;
  state.menu = null;
  effects.push({ type: 'speakAnswer', answer });
}

function handleTick(transition: SessionTransition): void {
  const { state, environment } = transition;
  switch (state.status) {
    case 'waiting':
    case 'listening':
      updateListening(transition);
      break;
    case 'answering':
      if (environment.isSpeaking) break;
      if (state.shouldListenAgain) prepareListening(transition, null);
      else finishTurn(transition);
      break;
    case 'idle':
      finishTurn(transition);
      break;
    case 'menu':
      updateMenuTimeout(transition);
      break;
  }
}

export function reduceSession(
  state: SessionState,
  event: SessionEvent & SessionEnvironment
): Transition<SessionState, SessionEffect> {
  const transition: SessionTransition = {
    state: { ...state },
    effects: [],
    environment: event,
  };

  const isListening = state.status === 'listening';
  switch (event.type) {
    case 'activated':
      toggleListening(transition, event.trigger);
      break;
    case 'caneButtonPressed':
      handleCaneButton(transition, event.gesture);
      break;
    case 'headsetButtonPressed':
      handleHeadsetButton(transition, event.pressCount);
      break;
    case 'requestSubmitted':
      submitRequest(transition, event.request);
      break;
    case 'recognitionStarted':
      if (isListening)
        transition.effects.push({ type: 'vibrate', pattern: 'listeningStart' });
      break;
    case 'recognitionFailed':
      handleRecognitionFailure(transition, event.cause);
      break;
    case 'transcriptReceived':
      if (isListening) receiveTranscript(transition, event);
      break;
    case 'answerReceived':
      if (event.turnId !== state.turnId) break;
      if (event.answer) presentAnswer(transition, event.answer);
      else closeSession(transition);
      break;
    case 'tick':
      handleTick(transition);
      break;
    case 'closed':
      closeSession(transition);
      transition.state.transcript = '';
      transition.effects.push({ type: 'cancelAnswer' });
      break;
  }
  return transition;
}
