import type { SpeechRequest } from '../speech/types';
import type { Update } from './types';

export const GUIDANCE_KEY_PREFIX = 'guidance:';
/** An utterance with this key prefix is restated after an interruption. */
export const INSTRUCTION_KEY_PREFIX = `${GUIDANCE_KEY_PREFIX}instruction:`;

/** Text to speak, with the waypoints that it mentions. */
export interface Prompt {
  text: string;
  waypointIndexes: number[];
}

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

export function emitPrompt(
  { effects }: Update,
  { text, waypointIndexes }: Prompt,
  options: SpeechOptions
): void {
  effects.push({
    type: 'speak',
    request: { text, ...options },
    waypointIndexes,
  });
}

export function emitText(
  update: Update,
  text: string,
  options = NOTICE_OPTIONS
): void {
  emitPrompt(update, { text, waypointIndexes: [] }, options);
}
