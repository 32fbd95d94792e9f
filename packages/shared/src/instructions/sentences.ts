import type { InterpolationMap, TFunction } from 'i18next';
import {
  createTranslator,
  type TranslationResources,
} from '../i18n/translator';

type Phrases = TranslationResources['instructions'];

/** Separates the parts of a short written detail line. */
export const DETAIL_SEPARATOR = ' · ';

const { interpolator } = createTranslator().services;
const phrasesByTranslator = new WeakMap<TFunction, Phrases>();

/** Returns the `instructions` section, for the phrases that have no plural forms. A route has hundreds, so the section is read once. */
export function getPhrases(t: TFunction): Phrases {
  let phrases = phrasesByTranslator.get(t);
  if (!phrases) {
    // With a key separator, i18next would translate each entry into a copy, and every component has its own `t`.
    phrases = t('instructions', { returnObjects: true, keySeparator: false });
    phrasesByTranslator.set(t, phrases);
  }
  return phrases;
}

/** Fills the placeholders of a phrase from `getPhrases`. */
export function formatPhrase<Phrase extends string>(
  phrase: Phrase,
  values: InterpolationMap<Phrase> & object
): string {
  return interpolator.interpolate(phrase, values, 'en', {});
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSentence(clause: string, t: TFunction): string {
  return capitalizeText(t('instructions.sentence', { clause }));
}
