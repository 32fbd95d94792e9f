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
}
