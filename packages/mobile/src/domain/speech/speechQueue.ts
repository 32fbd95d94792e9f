// The app's one speech queue: priority, replacement, expiry and a timeout for a stalled engine.

import type { Transition } from '../transition';
import { estimateSpeechDurationMs } from './speechText';
import {
  SPEECH_PRIORITIES,
  type SpeechEffect,
  type SpeechEvent,
  type SpeechOutcome,
  type SpeechPriority,
  type SpeechQueueState,
  type Utterance,
} from './types';

const DEFAULT_TTL_MS: Record<SpeechPriority, number> = {
  obstacle: 1500,
  alert: 20_000,
  answer: 30_000,
  status: 30_000,
  explore: 5000,
};

/** An engine has stalled after this multiple of the estimated duration, plus the margin. */
const STALL_DURATION_FACTOR = 1.5;
const STALL_MARGIN_MS = 4000;
const QUIET_DURATION_MS = 60_000;

export const INITIAL_SPEECH_QUEUE: SpeechQueueState = {
  current: null,
  pending: [],
  nextId: 1,
  isListening: false,
  quietUntilMs: null,
};

/** The helpers below update the transition that `reduceSpeechQueue` creates. */
type QueueTransition = Transition<SpeechQueueState, SpeechEffect>;

/** Returns a negative number when `first` is more urgent than `second`. */
function comparePriorities(
  first: SpeechPriority,
  second: SpeechPriority
): number {
  return SPEECH_PRIORITIES.indexOf(first) - SPEECH_PRIORITIES.indexOf(second);
}

function endCurrent(
  { state, effects }: QueueTransition,
  outcome: SpeechOutcome
): void {
  if (!state.current) return;
  effects.push({
    type: 'reportOutcome',
    utterance: state.current.utterance,
    outcome,
  });
  state.current = null;
}

function stopCurrent(
  transition: QueueTransition,
  outcome: SpeechOutcome
): void {
  transition.effects.push({ type: 'stopUtterance' });
  endCurrent(transition, outcome);
}

function removePending(
  { state, effects }: QueueTransition,
  shouldRemove: (utterance: Utterance) => boolean,
  outcome: SpeechOutcome
): void {
  for (const utterance of state.pending.filter(shouldRemove)) {
    effects.push({ type: 'reportOutcome', utterance, outcome });
  }
  state.pending = state.pending.filter(utterance => !shouldRemove(utterance));
}

/** Stops `utterance`, and queues it again unless it has expired or is not replayable. */
function preemptCurrent(
  transition: QueueTransition,
  utterance: Utterance,
  nowMs: number
): void {
  if (nowMs > utterance.expiresAtMs || utterance.isReplayable === false) {
    stopCurrent(transition, 'interrupted');
    return;
  }
  transition.effects.push({ type: 'stopUtterance' });
  transition.state.current = null;
  transition.state.pending = [
    { ...utterance, wasPreempted: true },
    ...transition.state.pending,
  ];
}

function enqueueRequest(
  transition: QueueTransition,
  { request, rate, nowMs }: Extract<SpeechEvent, { type: 'requested' }>
): void {
  const { state } = transition;
  const hasSameKey = ({ key }: Utterance) =>
    key !== undefined && key === request.key;
  const current = state.current?.utterance;
  if (current && request.interruptsSameKey && hasSameKey(current)) {
    stopCurrent(transition, 'cancelled');
  } else if (
    current &&
    comparePriorities(request.priority, current.priority) < 0
  ) {
    preemptCurrent(transition, current, nowMs);
  }
  removePending(transition, hasSameKey, 'cancelled');

  const expiresAtMs =
    nowMs + (request.ttlMs ?? DEFAULT_TTL_MS[request.priority]);
  state.pending = [
    ...state.pending,
    { ...request, id: state.nextId, rate, expiresAtMs },
  ].sort((first, second) => comparePriorities(first.priority, second.priority));
  state.nextId += 1;
}

function cancelUtterances(transition: QueueTransition, keyPrefix = ''): void {
  const hasKeyPrefix = ({ key = '' }: Utterance) => key.startsWith(keyPrefix);
  const { current } = transition.state;
  if (current && hasKeyPrefix(current.utterance))
    stopCurrent(transition, 'cancelled');
  removePending(transition, hasKeyPrefix, 'cancelled');
}

function stopStalledUtterance(
  transition: QueueTransition,
  nowMs: number
): void {
  const { current } = transition.state;
  if (!current || nowMs <= current.deadlineAtMs) return;
  const isExpired = nowMs > current.utterance.expiresAtMs;
  stopCurrent(transition, isExpired ? 'timedOut' : 'failed');
}

function removeExpiredUtterances(
  transition: QueueTransition,
  nowMs: number
): void {
  const isExpired = (utterance: Utterance) => nowMs > utterance.expiresAtMs;
  removePending(
    transition,
    utterance => isExpired(utterance) && Boolean(utterance.wasPreempted),
    'interrupted'
  );
  removePending(transition, isExpired, 'expired');
}

/** Returns the lowest priority that may start. */
function getLowestPriority({
  isListening,
  quietUntilMs,
}: SpeechQueueState): SpeechPriority {
  if (isListening) return 'alert';
  return quietUntilMs === null ? 'explore' : 'answer';
}

function startNextUtterance(
  { state, effects }: QueueTransition,
  nowMs: number
): void {
  const [utterance, ...pending] = state.pending;
  if (state.current || !utterance) return;
  if (comparePriorities(utterance.priority, getLowestPriority(state)) > 0)
    return;

  const durationMs = estimateSpeechDurationMs(utterance.text, utterance.rate);
  state.current = {
    utterance,
    deadlineAtMs: nowMs + durationMs * STALL_DURATION_FACTOR + STALL_MARGIN_MS,
  };
  state.pending = pending;
  effects.push({ type: 'startUtterance', utterance });
}

export function reduceSpeechQueue(
  state: SpeechQueueState,
  event: SpeechEvent
): QueueTransition {
  const transition: QueueTransition = { state: { ...state }, effects: [] };

  switch (event.type) {
    case 'requested':
      enqueueRequest(transition, event);
      break;
    case 'ended':
      if (state.current?.utterance.id === event.utteranceId)
        endCurrent(transition, event.outcome);
      break;
    case 'cancelled':
      cancelUtterances(transition, event.keyPrefix);
      break;
    case 'listeningChanged':
      transition.state.isListening = event.isListening;
      break;
    case 'quietChanged':
      transition.state.quietUntilMs = event.isQuiet
        ? event.nowMs + QUIET_DURATION_MS
        : null;
      if (event.isQuiet) cancelUtterances(transition);
      break;
    case 'tick':
      if (event.nowMs >= (state.quietUntilMs ?? Infinity))
        transition.state.quietUntilMs = null;
      stopStalledUtterance(transition, event.nowMs);
      break;
  }
  removeExpiredUtterances(transition, event.nowMs);
  startNextUtterance(transition, event.nowMs);
  return transition;
}
