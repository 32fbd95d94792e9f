import {
  capitalizeText,
  GROUP_BY_CATEGORY,
  type Place,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { getDistinctAddress } from '../places/formatPlaces';
import { joinSentences } from '../speech/speechText';
import { getSpokenPlaceName } from '../transit/stops';
import { CHOICE_PAGE_SIZE, listOfferedChoices } from './dialogue';
import type { Answer, Choice, VoiceTrigger } from './types';

export function formatSpokenAnswer(answer: Answer, t: TFunction): string {
  const { text, examples, choices = [], question } = answer;
  return joinSentences([
    text,
    examples &&
      t('voice.examples.spoken', {
        first: examples[0],
        second: examples[1],
        third: examples[2],
      }),
    ...listOfferedChoices(answer).map(({ spokenText }, index) =>
      t('voice.choices.item', { position: index + 1, text: spokenText })
    ),
    question?.text,
    choices.length > CHOICE_PAGE_SIZE && t('voice.choices.more'),
  ]);
}

/** Returns the introduction of a menu and its first `item`. `answer` is null for the main menu. */
export function formatMenuInstructions(
  trigger: VoiceTrigger,
  t: TFunction
): string {
  return t(
    trigger === 'headset'
      ? 'voice.menu.headsetInstructions'
      : 'voice.menu.instructions'
  );
}

export function formatSpokenMenu(
  item: Choice,
  answer: Answer | null,
  trigger: VoiceTrigger,
  t: TFunction
): string {
  return joinSentences([
    answer ? answer.text : t('voice.menu.opened'),
    !answer?.menuItems && answer?.question?.text,
    item.spokenText,
    formatMenuInstructions(trigger, t),
  ]);
}

/** Recognizers vary in capitalization and final punctuation. */
export function formatLabel(dictatedText: string): string {
  return capitalizeText(dictatedText.replace(/[.?!]+$/, ''));
}

/** The address of a stop lists its lines, which would sound like part of the route. */
export function formatDestination(place: Place, t: TFunction): string {
  const detail =
    GROUP_BY_CATEGORY[place.category] === 'transit'
      ? t(`categories.names.${place.category}`)
      : getDistinctAddress(place);
  return [getSpokenPlaceName(place), detail].filter(Boolean).join(', ');
}
