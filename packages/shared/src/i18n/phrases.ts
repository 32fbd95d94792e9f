// A route has hundreds of phrases, so the formatters read them from their sections.

import type { InterpolationMap, TFunction } from 'i18next';
import { createTranslator, type TranslationResources } from './translator';

type Phrases = TranslationResources['instructions'] &
  Pick<TranslationResources, 'quantities'>;

const { interpolator, pluralResolver } = createTranslator().services;
const phrasesByTranslator = new WeakMap<TFunction, Phrases>();

/** Returns the `instructions` section, with `quantities` as one more entry. */
export function getPhrases(t: TFunction): Phrases {
  let phrases = phrasesByTranslator.get(t);
  if (!phrases) {
    // With a key separator, i18next would translate each entry into a copy, and every component has its own `t`.
    const options = { returnObjects: true, keySeparator: false } as const;
    phrases = {
      ...t('instructions', options),
      quantities: t('quantities', options),
    };
    phrasesByTranslator.set(t, phrases);
  }
  return phrases;
}

export function getPluralSuffix(count: number): '_one' | '_other' {
  return pluralResolver.getSuffix('en', count);
}

/** Fills the placeholders of a phrase from `getPhrases`. */
export function formatPhrase<Phrase extends string>(
  phrase: Phrase,
  values: InterpolationMap<Phrase> & object
): string {
  return interpolator.interpolate(phrase, values, 'en', {});
}
