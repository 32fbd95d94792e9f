import type { Transition } from '../transition';
import type {
  SessionEffect,
  SessionEnvironment,
  SessionState,
  VoiceTrigger,
} from './types';

const NO_SPEECH_TIMEOUT_MS = 6000;
const SILENCE_TIMEOUT_MS = 1500;
const MAX_UTTERANCE_DURATION_MS = 15_000;
/** A screen reader reads the overlay's heading within this time of its opening. */
const SCREEN_READER_DELAY_MS = 1500;

/** The functions that take it update it in place. */
export interface SessionTransition extends Transition<
  SessionState,
  SessionEffect
> {
  environment: SessionEnvironment;
}

export function releaseMicrophone({ state, effects }: SessionTransition): void {
  if (state.status === 'listening')
    effects.push(
      { type: 'stopRecognition' },
      { type: 'vibrate', pattern: 'listeningEnd' }
    );
  if (state.status === 'listening' || state.status === 'waiting')
    effects.push({ type: 'releaseSpeech' });
  state.partialTranscript = '';
}

export function closeSession(transition: SessionTransition): void {
  releaseMicrophone(transition);
  transition.state.status = 'closed';
  transition.state.turnId += 1;
  transition.state.menu = null;
}

/** An answer stays on screen only for a user who is holding the phone. */
export function finishTurn(transition: SessionTransition): void {
  const { state, environment } = transition;
  if (
    state.trigger === 'screen' &&
    environment.isVisible &&
    state.answer &&
    !state.answer.closesOverlay
  ) {
    releaseMicrophone(transition);
    state.status = 'idle';
  } else {
    closeSession(transition);
  }
}

export function finishListening(transition: SessionTransition): void {
  const { state, effects } = transition;
  const transcript = state.partialTranscript.trim();
  if (!transcript && state.shouldListenAgain) {
    finishTurn(transition);
    return;
  }
  releaseMicrophone(transition);
  state.status = 'working';
  state.transcript = transcript;
  effects.push(
    transcript
      ? { type: 'processTranscript', transcript }
      : { type: 'reportFailure', cause: 'silence' }
  );
}

export function updateListening(transition: SessionTransition): void {
  const { state, effects } = transition;
  const { isSpeaking, nowMs } = transition.environment;
  if (isSpeaking) {
    // No vibration marks this end, because it would mask the cue of the turn.
    if (state.status === 'listening') effects.push({ type: 'stopRecognition' });
    state.status = 'waiting';
    state.partialTranscript = '';
    state.deadlineAtMs = nowMs;
  } else if (nowMs >= state.deadlineAtMs && state.status === 'listening') {
    finishListening(transition);
  } else if (nowMs >= state.deadlineAtMs) {
    state.status = 'listening';
    state.listeningStartedAtMs = nowMs;
    state.deadlineAtMs = nowMs + NO_SPEECH_TIMEOUT_MS;
    effects.push({ type: 'startRecognition' });
  }
}

/** `trigger` is null when the assistant listens for a follow-up by itself. */
export function prepareListening(
  transition: SessionTransition,
  trigger: VoiceTrigger | null
): void {
  const { state, effects, environment } = transition;
  const isOpening = state.status === 'closed';
  effects.push({ type: 'holdSpeech' });
  if (isOpening) {
    state.transcript = '';
    state.answer = null;
  }
  if (trigger) {
    state.trigger = trigger;
    state.shouldListenAgain = false;
    effects.push({ type: 'interruptSpeech' });
  }
  state.status = 'waiting';
  state.turnId += 1;
  state.menu = null;
  state.deadlineAtMs =
    environment.nowMs +
    (isOpening && environment.isScreenReaderAvailable
      ? SCREEN_READER_DELAY_MS
      : 0);
  if (!environment.isSpeaking) updateListening(transition);
}

export function receiveTranscript(
  transition: SessionTransition,
  { transcript, isFinal }: { transcript: string; isFinal: boolean }
): void {
  const { state, environment } = transition;
  state.partialTranscript = transcript;
  state.deadlineAtMs = Math.min(
    environment.nowMs + SILENCE_TIMEOUT_MS,
    state.listeningStartedAtMs + MAX_UTTERANCE_DURATION_MS
  );
  if (isFinal) finishListening(transition);
}
