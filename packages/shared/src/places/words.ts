// Splits normalized text into words, and maps a word's spellings to one stem.

import numberToWords from 'number-to-words';
import pluralize from 'pluralize';
import { normalizeSearchText } from './searchText';

const STOP_WORDS = new Set(['the', 'of', 'and', 'at']);

/** Each line lists equivalent words. "St" stands for both "street" and "saint". */
const EQUIVALENT_WORDS = [
  'st street saint sint sankt',
  'ave avenue av',
  'rd road',
  'dr drive doctor',
  'blvd boulevard',
  'ln lane',
  'ct court',
  'pl place',
  'sq square',
  'ter terrace',
  'cres crescent',
  'cir circle',
  'pkwy parkway',
  'hwy highway',
  'mt mount',
  'ft fort',
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
  'ctr center centre',
  'theater theatre',
  'harbor harbour',
  'cafe caffe',
  'jr junior',
  'co company',
];

const STEM_BY_WORD = new Map(
  EQUIVALENT_WORDS.map(line => line.split(' ')).flatMap(words =>
    words.map(word => [word, words[0]] as const)
  )
);

/** "twenty one" to "21" and "twenty first" to "21st", for 1 to 99. */
const DIGITS_BY_NUMBER_PHRASE = new Map(
  Array.from({ length: 99 }, (_, index) => index + 1).flatMap(value => [
    [numberToWords.toWords(value).replace('-', ' '), String(value)] as const,
    [
      numberToWords.toWordsOrdinal(value).replace('-', ' '),
      numberToWords.toOrdinal(value),
    ] as const,
  ])
);

// Reversed, so that "twenty one" is tried before "twenty".
const NUMBER_PHRASE_PATTERN = new RegExp(
  `\\b(?:${[...DIGITS_BY_NUMBER_PHRASE.keys()].reverse().join('|')})\\b`,
  'g'
);

export function convertNumberWords(normalizedText: string): string {
  return normalizedText
    .replace(
      NUMBER_PHRASE_PATTERN,
      phrase => DIGITS_BY_NUMBER_PHRASE.get(phrase) ?? phrase
    )
    .replace(
      /\b(\d{1,2}) hundred\b(?:(?: and)? (\d{1,2})\b)?/g,
      (_phrase, hundreds: string, remainder = '') =>
        hundreds + remainder.padStart(2, '0')
    );
}

/** Initials become one word, so that "T.J. Maxx" and a dictated "C V S" match "TJ Maxx" and "CVS". */
export function splitWords(normalizedText: string): string[] {
  const words = convertNumberWords(normalizedText).split(' ');
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words)
    .join(' ')
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .split(' ')
    .filter(Boolean);
}

export function getStem(word: string): string {
  const ordinalDigits = /^(\d+)(?:st|nd|rd|th)$/.exec(word)?.[1];
  if (ordinalDigits) return ordinalDigits;
  const singularWord =
    word.length > 3 && word.endsWith('s') ? pluralize.singular(word) : word;
  return STEM_BY_WORD.get(singularWord) ?? singularWord;
}

export function listStems(text: string): string[] {
  return splitWords(normalizeSearchText(text)).map(getStem);
}

/** Equal for spellings of one name, such as "Fifth Street" and "5th St". */
export function getNameKey(name: string): string {
  return listStems(name).join('');
}
