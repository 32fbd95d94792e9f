import type { SpeechQueueState, SpeechRequest } from '../../speech/types';
import type { Prompt, Update } from '../types';

export const GUIDANCE_KEY_PREFIX = 'guidance:';
/** An utterance with this key prefix is restated after an interruption. */
export const INSTRUCTION_KEY_PREFIX = `${GUIDANCE_KEY_PREFIX}instruction:`;

export type SpeechOptions = Omit<SpeechRequest, 'text'>;

export const STATEMENT_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${INSTRUCTION_KEY_PREFIX}statement`,
};

const NOTICE_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${GUIDANCE_KEY_PREFIX}notice`,
};

export const GPS_NOTICE_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${GUIDANCE_KEY_PREFIX}gps`,
};

/** A prompt interrupts an utterance of lower priority, and an obstacle warning is too short to matter. */
export function isAlertInProgress({ current }: SpeechQueueState): boolean {
  return current?.utterance.priority === 'alert';
}

export function emitPrompt(
  { effects }: Update,
  { text, ...subject }: Prompt,
  options: SpeechOptions
): void {
  effects.push({
    type: 'speak',
    request: { text, ...options },
    ...subject,
  });
}

export function emitText(
  update: Update,
  text: string,
  options = NOTICE_OPTIONS
): void {
  emitPrompt(update, { text, waypointIndexes: [] }, options);
}
