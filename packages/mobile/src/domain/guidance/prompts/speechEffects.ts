import { joinSentences } from '../../speech/speechText';
import type { SpeechQueueState, SpeechRequest } from '../../speech/types';
import type { Prompt, SpeechContext, Update } from '../types';

export const GUIDANCE_KEY_PREFIX = 'guidance:';
/** An utterance with this key prefix is restated after an interruption. */
export const INSTRUCTION_KEY_PREFIX = `${GUIDANCE_KEY_PREFIX}instruction:`;

const MAX_UTTERANCE_WORD_COUNT = 20;
/** Exceeds the duration of a long description at the lowest speech rate, so that its last part never expires. */
const DESCRIPTION_TTL_MS = 60_000;
/** The distance in a short prompt is out of date after this time. */
export const SHORT_PROMPT_TTL_MS = 8000;

export type SpeechOptions = Omit<SpeechRequest, 'text'>;

const NOTICE_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${GUIDANCE_KEY_PREFIX}notice`,
};

export const GPS_NOTICE_OPTIONS: SpeechOptions = {
  priority: 'alert',
  key: `${GUIDANCE_KEY_PREFIX}gps`,
};

/** For text that any waypoint prompt may interrupt. */
export const CONTEXT_OPTIONS: SpeechOptions = {
  priority: 'status',
  key: `${GUIDANCE_KEY_PREFIX}context`,
  isReplayable: false,
};

/** A prompt interrupts an utterance of lower priority, and an obstacle warning is too short to delay it. */
export function isAlertInProgress({ current }: SpeechQueueState): boolean {
  return current?.utterance.priority === 'alert';
}

export function getSpeechContext(
  queue: SpeechQueueState,
  rate: number
): SpeechContext {
  return {
    isBusy: isAlertInProgress(queue),
    isIdle: queue.current === null && !queue.isListening,
    isQuiet: queue.quietUntilMs !== null,
    rate,
  };
}

/** A distance would be out of date after a wait in the speech queue. */
export function wouldWaitInQueue({ speech, effects }: Update): boolean {
  return speech.isBusy || effects.some(effect => effect.type === 'speak');
}

/** A prompt that is not urgent also waits for an answer. */
export function isSilent(update: Update): boolean {
  return update.speech.isIdle && !wouldWaitInQueue(update);
}

export function emitPrompt(
  { state, effects }: Update,
  { text, waypointIndexes }: Prompt,
  options: SpeechOptions
): void {
  state.prompts.lastPromptOffsetM = state.progressM;
  effects.push({
    type: 'speak',
    request: { text, ...options },
    waypointIndexes,
  });
}

export function toPrompts(texts: (string | null)[]): Prompt[] {
  return texts.flatMap(text => (text ? { text, waypointIndexes: [] } : []));
}

export function emitText(
  update: Update,
  text: string,
  options = NOTICE_OPTIONS
): void {
  emitPrompt(update, { text, waypointIndexes: [] }, options);
}

export function fitsOneUtterance(text: string): boolean {
  return text.split(' ').length <= MAX_UTTERANCE_WORD_COUNT;
}

/** Joins `prompts` into short utterances, so that an obstacle warning restarts only a part of them. */
export function emitInstructions(
  update: Update,
  prompts: Prompt[],
  keyPrefix = INSTRUCTION_KEY_PREFIX
): void {
  const utterances: Prompt[] = [];
  for (const { text, waypointIndexes } of prompts) {
    const last = utterances.at(-1);
    const joinedText = joinSentences([last?.text, text]);
    if (last && fitsOneUtterance(joinedText)) {
      last.text = joinedText;
      last.waypointIndexes.push(...waypointIndexes);
    } else {
      utterances.push({ text, waypointIndexes: [...waypointIndexes] });
    }
  }
  utterances.forEach((utterance, index) =>
    emitPrompt(update, utterance, {
      priority: 'alert',
      key: `${keyPrefix}${index}:${utterance.waypointIndexes.join()}`,
      ttlMs: DESCRIPTION_TTL_MS,
    })
  );
}
