import { getStem } from '@shoreline/shared';
import getEditDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';

/** Lower is better. */
export const WordMatch = {
  exact: 0,
  prefix: 1,
  typo: 2,
  /** A part of a compound word. */
  fragment: 3,
  sound: 4,
  prefixWithTypo: 5,
  none: 6,
} as const;

export interface Word {
  text: string;
  stem: string;
  /** The Double Metaphone codes. Empty for a word that is short or not in Latin letters. */
  phoneticCodes: string[];
}

/** A mask of this size is a small integer in V8. */
const MASK_BIT_COUNT = 30;
const MIN_TYPO_LENGTH = 4;
const MIN_FRAGMENT_LENGTH = 5;
/** A phonetic code omits vowels, so it also equates words as different as "bakery" and "poker". */
const MIN_HOMOPHONE_SIMILARITY = 0.5;

/** Scripts that are written without spaces between words. */
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

export function createWord(text: string): Word {
  const hasCodes = text.length >= MIN_TYPO_LENGTH && /^[a-z]+$/.test(text);
  return {
    text,
    stem: getStem(text),
    phoneticCodes: hasCodes ? [...new Set(doubleMetaphone(text))] : [],
  };
}

/** Sets one bit for each character code in `text`. */
export function getCharacterMask(text: string): number {
  let mask = 0;
  for (const character of text)
    mask |= 1 << (character.charCodeAt(0) % MASK_BIT_COUNT);
  return mask;
}

/** A prefilter that rejects most of the vocabulary: one edit removes at most one character. */
export function hasTwoMissingCharacters(
  wordMask: number,
  queryMask: number
): boolean {
  const missingBits = queryMask & ~wordMask;
  return (missingBits & (missingBits - 1)) !== 0;
}

/** Returns a test for one inserted, deleted, replaced or transposed letter. */
function createTypoTest(queryText: string): (text: string) => boolean {
  if (queryText.length < MIN_TYPO_LENGTH || /\d/.test(queryText))
    return () => false;
  // One edit leaves either the head or the tail intact, which is cheap to check first.
  const halfLength = Math.floor((queryText.length - 1) / 2);
  const head = queryText.slice(0, halfLength);
  const tail = queryText.slice(-halfLength);
  return text =>
    Math.abs(text.length - queryText.length) <= 1 &&
    (text.startsWith(head) || text.endsWith(tail)) &&
    getEditDistance(queryText, text).steps <= 1;
}

function areHomophones(first: Word, second: Word): boolean {
  return (
    first.phoneticCodes.some(code => second.phoneticCodes.includes(code)) &&
    getEditDistance(first.text, second.text).similarity >=
      MIN_HOMOPHONE_SIMILARITY
  );
}

function isNumber({ text }: Word): boolean {
  return /^\d+$/.test(text);
}

function canBeFragment({ text }: Word): boolean {
  return (
    text.length >= MIN_FRAGMENT_LENGTH || UNSPACED_SCRIPT_PATTERN.test(text)
  );
}

/** Returns false when `queryWord` has no match worse than `WordMatch.prefix`. */
export function allowsInexactMatches(queryWord: Word): boolean {
  if (isNumber(queryWord)) return false;
  return queryWord.text.length >= MIN_TYPO_LENGTH || canBeFragment(queryWord);
}

/** Like `createWordMatcher`, with no match worse than `WordMatch.prefix`. */
export function createPrefixMatcher(queryWord: Word): (word: Word) => number {
  const canBePrefix = !isNumber(queryWord);
  return ({ text, stem }) => {
    if (stem === queryWord.stem) return WordMatch.exact;
    return canBePrefix && text.startsWith(queryWord.text)
      ? WordMatch.prefix
      : WordMatch.none;
  };
}

/** Returns a function that gives the WordMatch of an indexed word, for a `queryWord` that allows inexact matches. */
export function createWordMatcher(queryWord: Word): (word: Word) => number {
  const matchPrefix = createPrefixMatcher(queryWord);
  const queryText = queryWord.text;
  const isTypoOf = createTypoTest(queryText);
  const matchesFragments = canBeFragment(queryWord);

  return word => {
    const prefixMatch = matchPrefix(word);
    if (prefixMatch !== WordMatch.none) return prefixMatch;
    const { text } = word;
    if (isTypoOf(text)) return WordMatch.typo;
    if (matchesFragments && text.length > queryText.length) {
      if (text.includes(queryText)) return WordMatch.fragment;
      if (text[0] === queryText[0] && isTypoOf(text.slice(0, queryText.length)))
        return WordMatch.prefixWithTypo;
    }
    return areHomophones(queryWord, word) ? WordMatch.sound : WordMatch.none;
  };
}
