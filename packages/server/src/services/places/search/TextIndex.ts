// An inverted index that assigns a match tier to each item that a query matches.

import { normalizeSearchText, splitWords } from '@shoreline/shared';
import { minIndex, sum } from 'd3-array';
import { appendValue } from '../../../multimap';
import {
  matchDocument,
  MatchTier,
  type DocumentMatch,
  type Phrase,
  type PhraseSet,
  type QueryWordMatches,
} from './matchDocument';
import {
  allowsInexactMatches,
  createWord,
  createPrefixMatcher,
  createWordMatcher,
  getCharacterMask,
  hasTwoMissingCharacters,
  WordMatch,
  type Word,
} from './matchWord';

/** Bounds the work of one query. */
const MAX_QUERY_WORD_COUNT = 16;
const MAX_PREFIX_KEY_LENGTH = 2;

export interface SearchTerms {
  names: string[];
  /** Category phrases, such as "drugstore" or "sushi". */
  kinds: string[];
}

export interface TextMatch<Item> extends DocumentMatch {
  item: Item;
}

interface IndexedDocument<Item> extends PhraseSet {
  item: Item;
}

interface IndexedWord<Item> extends Word {
  documents: IndexedDocument<Item>[];
}

/** Returns the WordMatch of each indexed word that matches `queryWord`. */
type MatchVocabulary<Item> = (
  queryWord: Word
) => Map<IndexedWord<Item>, number>;

export class TextIndex<Item> {
  private readonly wordByText = new Map<string, IndexedWord<Item>>();
  private readonly wordsByStem = new Map<string, IndexedWord<Item>[]>();
  /** Keyed by each prefix of up to MAX_PREFIX_KEY_LENGTH characters. */
  private readonly wordsByPrefix = new Map<string, IndexedWord<Item>[]>();
  private readonly wordsByPhoneticCode = new Map<string, IndexedWord<Item>[]>();
  private readonly words: IndexedWord<Item>[] = [];
  /** Parallel to `words`, so that a scan of the vocabulary reads contiguous memory. */
  private readonly characterMasks: number[] = [];
  private readonly phraseByText = new Map<string, IndexedWord<Item>[]>();
  /** Keyed by a name without its spaces, so that "Wal Mart" matches "Walmart". */
  private readonly itemsByJoinedName = new Map<string, Item[]>();

  addItem(item: Item, terms: SearchTerms): void {
    const names = terms.names.map(text => this.internPhrase(text));
    const kinds = terms.kinds.map(text => this.internPhrase(text));
    const document = { item, names, kinds };
    for (const word of new Set([...names, ...kinds].flat()))
      word.documents.push(document);
    for (const name of names)
      appendValue(this.itemsByJoinedName, joinWords(name), item);
  }

  /** Matches typos, fragments and sounds only when `findPrefixMatches` finds nothing. */
  findMatches(normalizedText: string): TextMatch<Item>[] {
    const matches = this.findPrefixMatches(normalizedText);
    return matches.length > 0
      ? matches
      : this.matchText(normalizedText, word => this.matchSimilarWords(word));
  }

  /** Returns the matches up to `MatchTier.prefixes`. */
  findPrefixMatches(normalizedText: string): TextMatch<Item>[] {
    return this.matchText(normalizedText, word =>
      this.matchPrefixedWords(word)
    );
  }

  private matchText(
    normalizedText: string,
    matchVocabulary: MatchVocabulary<Item>
  ): TextMatch<Item>[] {
    const queryWords = splitWords(normalizedText).map(createWord);
    if (queryWords.length === 0 || queryWords.length > MAX_QUERY_WORD_COUNT) {
      return [];
    }
    const matches = this.matchWords(queryWords, matchVocabulary);
    const joinedItems = this.itemsByJoinedName.get(joinWords(queryWords));
    if (!joinedItems) return matches;
    const matchByItem = new Map(matches.map(match => [match.item, match]));
    for (const item of joinedItems) {
      if (matchByItem.get(item)?.tier === MatchTier.whole) continue;
      matchByItem.set(item, {
        item,
        tier: MatchTier.whole,
        isKindMatch: false,
      });
    }
    return [...matchByItem.values()];
  }

  private matchWords(
    queryWords: Word[],
    matchVocabulary: MatchVocabulary<Item>
  ): TextMatch<Item>[] {
    const wordMatches: QueryWordMatches<IndexedWord<Item>>[] = [];
    for (const queryWord of queryWords) {
      const matchByWord = matchVocabulary(queryWord);
      if (matchByWord.size === 0) return [];
      wordMatches.push({ queryWord, matchByWord });
    }
    const rarestIndex = minIndex(wordMatches, ({ matchByWord }) =>
      sum(matchByWord.keys(), word => word.documents.length)
    );
    return [...listDocuments(wordMatches[rarestIndex].matchByWord.keys())]
      .map(document => {
        const { tier, isKindMatch } = matchDocument(wordMatches, document);
        return { item: document.item, tier, isKindMatch };
      })
      .filter(({ tier }) => tier !== MatchTier.none);
  }

  private matchPrefixedWords(queryWord: Word) {
    const { text, stem } = queryWord;
    return matchCandidates(
      [
        this.wordsByPrefix.get(text.slice(0, MAX_PREFIX_KEY_LENGTH)),
        this.wordsByStem.get(stem),
      ],
      createPrefixMatcher(queryWord)
    );
  }

  private matchSimilarWords(queryWord: Word) {
    if (!allowsInexactMatches(queryWord))
      return this.matchPrefixedWords(queryWord);
    const { text, stem, phoneticCodes } = queryWord;
    const queryMask = getCharacterMask(text);
    const { words, characterMasks } = this;
    const similarWords: IndexedWord<Item>[] = [];
    for (let index = 0; index < characterMasks.length; index++) {
      if (!hasTwoMissingCharacters(characterMasks[index], queryMask))
        similarWords.push(words[index]);
    }
    return matchCandidates(
      [
        similarWords,
        this.wordsByStem.get(stem),
        ...phoneticCodes.map(code => this.wordsByPhoneticCode.get(code)),
      ],
      createWordMatcher(queryWord)
    );
  }

  private internWord(text: string): IndexedWord<Item> {
    const knownWord = this.wordByText.get(text);
    if (knownWord) return knownWord;
    const { stem, phoneticCodes } = createWord(text);
    const word = { text, stem, phoneticCodes, documents: [] };
    this.wordByText.set(text, word);
    appendValue(this.wordsByStem, word.stem, word);
    const maxLength = Math.min(text.length, MAX_PREFIX_KEY_LENGTH);
    for (let length = 1; length <= maxLength; length++)
      appendValue(this.wordsByPrefix, text.slice(0, length), word);
    for (const code of word.phoneticCodes)
      appendValue(this.wordsByPhoneticCode, code, word);
    this.words.push(word);
    this.characterMasks.push(getCharacterMask(text));
    return word;
  }

  private internPhrase(text: string): IndexedWord<Item>[] {
    const phrase =
      this.phraseByText.get(text) ??
      splitWords(normalizeSearchText(text)).map(wordText =>
        this.internWord(wordText)
      );
    this.phraseByText.set(text, phrase);
    return phrase;
  }
}

function matchCandidates<Candidate extends Word>(
  candidateLists: (Candidate[] | undefined)[],
  matchWord: (word: Word) => number
): Map<Candidate, number> {
  const matchByWord = new Map<Candidate, number>();
  for (const candidates of candidateLists) {
    for (const word of candidates ?? []) {
      const match = matchWord(word);
      if (match !== WordMatch.none) matchByWord.set(word, match);
    }
  }
  return matchByWord;
}

function joinWords(phrase: Phrase): string {
  return phrase.map(({ text }) => text).join('');
}

function listDocuments<Item>(
  words: Iterable<IndexedWord<Item>>
): Set<IndexedDocument<Item>> {
  const documents = new Set<IndexedDocument<Item>>();
  for (const word of words) {
    for (const document of word.documents) documents.add(document);
  }
  return documents;
}
