// The forms of an answer that asks something.

import type {
  Answer,
  Choice,
  Question,
  VoiceRequest,
} from '../../../domain/voice/types';
import type { Turn } from './turn';

/** "Yes" runs `confirmation`. */
export function askYesOrNo(
  questionText: string,
  confirmation: VoiceRequest,
  text = ''
): Answer {
  return { text, question: { text: questionText, confirmation } };
}

export function askForConfirmation(
  questionText: string,
  request: VoiceRequest,
  text = ''
): Answer {
  return askYesOrNo(questionText, { ...request, isConfirmed: true }, text);
}

export function askForText(
  questionText: string,
  dictation: Question['dictation']
): Answer {
  return { text: '', question: { text: questionText, dictation } };
}

export function askWhichOne(choices: Choice[], { t }: Turn, text = ''): Answer {
  return { text, choices, question: { text: t('voice.choices.whichOne') } };
}
