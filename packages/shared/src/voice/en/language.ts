import { convertNumberWords, normalizeSearchText } from '../../places';
import type { Language } from '../types';
import { GRAMMARS } from './templates';
import { SKIP_WORDS, STANDARD_SPELLINGS } from './templates/words';

export const english: Language = {
  grammars: GRAMMARS,
  skipWords: SKIP_WORDS,
  splitToken: token =>
    convertNumberWords(normalizeSearchText(token))
      .replace(/(\d)([ap]m)\b/, '$1 $2')
      // "7-Eleven" is one word, so that it is not the time "7:11".
      .replace(/^(\d+) (\d+)$/, /\d[:.]\d/.test(token) ? '$&' : '$1-$2')
      .split(' ')
      .filter(Boolean)
      .flatMap(word => (STANDARD_SPELLINGS.get(word) ?? word).split(' ')),
};
