// A route has hundreds of phrases, so the formatters read them from their sections.

import type { InterpolationMap, TFunction } from 'i18next';
import type { TranslationResources } from './translator';

type Phrases = TranslationResources['instructions'] &
  Pick<TranslationResources, 'quantities'>;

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

/** Follows the plural rule of English, the only language of the phrases. */
export function getPluralSuffix(count: number): '_one' | '_other' {
  return count === 1 ? '_one' : '_other';
}

/** Fills each `{{name}}` of a phrase from `getPhrases`. */
export function formatPhrase<Phrase extends string>(
  phrase: Phrase,
  values: InterpolationMap<Phrase> & Record<string, string | number>
): string {
  let text = '';
  let index = 0;
  let start = phrase.indexOf('{{');
  while (start >= 0) {
    const end = phrase.indexOf('}}', start);
    text += phrase.slice(index, start) + values[phrase.slice(start + 2, end)];
    index = end + 2;
    start = phrase.indexOf('{{', index);
  }
  return text + phrase.slice(index);
}
