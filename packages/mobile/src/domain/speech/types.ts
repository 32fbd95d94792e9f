/** In descending order. `alert` is for turns, crossings, stairs, ride alerts and loss of GPS or the cane. */
export const SPEECH_PRIORITIES = [
  'obstacle',
  'alert',
  'answer',
  'status',
  'explore',
] as const;
export type SpeechPriority = (typeof SPEECH_PRIORITIES)[number];

export interface SpeechRequest {
  text: string;
  /** A request interrupts an utterance of lower priority. */
  priority: SpeechPriority;
  /** A request replaces a queued one with the same key. Listeners identify an utterance by it. */
  key?: string;
  /** Also interrupts the utterance in progress when that has the same key. */
  interruptsSameKey?: boolean;
  /** The request is dropped when it has not started within this time. Each priority has a default. */
  ttlMs?: number;
  /** False for text that would be out of date after a more urgent request has interrupted it. */
  isReplayable?: boolean;
  /** Uses TTS even when the user has chosen the screen reader's channel. */
  requiresTts?: boolean;
}

export interface Utterance extends SpeechRequest {
  id: number;
  rate: number;
  expiresAtMs: number;
  /** True once a more urgent request has stopped it. */
  wasPreempted?: boolean;
}

/**
 * `interrupted`: cut off by the system, or by a more urgent request with no restart before its expiry.
 * `expired`: not started in time. `cancelled`: replaced or withdrawn by the app.
 * `failed`: the engine rejected it or stalled. `timedOut`: the engine stalled beyond its expiry.
 */
export type SpeechOutcome =
  'finished' | 'interrupted' | 'expired' | 'cancelled' | 'failed' | 'timedOut';

export interface SpeechQueueState {
  current: { utterance: Utterance; deadlineAtMs: number } | null;
  /** In the order of speaking. */
  pending: Utterance[];
  nextId: number;
  /** While the microphone is open, only obstacles and alerts are spoken. */
  isListening: boolean;
  /** Until then, only obstacles, alerts and answers are spoken. */
  quietUntilMs: number | null;
}

export type SpeechEvent = { nowMs: number } & (
  | { type: 'requested'; request: SpeechRequest; rate: number }
  | { type: 'ended'; utteranceId: number; outcome: SpeechOutcome }
  /** Without `keyPrefix`, it cancels everything. */
  | { type: 'cancelled'; keyPrefix?: string }
  | { type: 'listeningChanged'; isListening: boolean }
  | { type: 'quietChanged'; isQuiet: boolean }
  | { type: 'tick' }
);

export type SpeechEffect =
  | { type: 'startUtterance'; utterance: Utterance }
  | { type: 'stopUtterance' }
  | { type: 'reportOutcome'; utterance: Utterance; outcome: SpeechOutcome };
