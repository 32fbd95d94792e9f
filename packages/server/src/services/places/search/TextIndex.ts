// An inverted index that assigns a match tier to each item that a query matches.

import { normalizeSearchText, splitWords } from '@shoreline/shared';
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
  createWord,
  createWordMatcher,
  getCharacterMask,
  hasTwoMissingCharacters,
  WordMatch,
  type Word,
} from './matchWord';

/** Bounds the work of one query. */
const MAX_QUERY_WORD_COUNT = 16;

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

export class TextIndex<Item> {
  private readonly wordByText = new Map<string, IndexedWord<Item>>();
  private readonly wordsByStem = new Map<string, IndexedWord<Item>[]>();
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

  findMatches(normalizedText: string): TextMatch<Item>[] {
    const queryWords = splitWords(normalizedText).map(createWord);
    if (queryWords.length === 0 || queryWords.length > MAX_QUERY_WORD_COUNT) {
      return [];
    }
    const matchByItem = new Map(
      this.matchWords(queryWords).map(match => [match.item, match])
    );
    for (const item of this.itemsByJoinedName.get(joinWords(queryWords)) ??
      []) {
      if (matchByItem.get(item)?.tier === MatchTier.whole) continue;
      matchByItem.set(item, {
        item,
        tier: MatchTier.whole,
        isKindMatch: false,
      });
    }
    return [...matchByItem.values()];
  }

  private matchWords(queryWords: Word[]): TextMatch<Item>[] {
    const wordMatches: QueryWordMatches<IndexedWord<Item>>[] = [];
    for (const queryWord of queryWords) {
      const matchByWord = this.matchVocabulary(queryWord);
      if (matchByWord.size === 0) return [];
      wordMatches.push({ queryWord, matchByWord });
    }
    const [candidates] = wordMatches
      .map(({ matchByWord }) => listDocuments(matchByWord.keys()))
      .sort((first, second) => first.size - second.size);

    return [...candidates]
      .map(document => {
        const { tier, isKindMatch } = matchDocument(wordMatches, document);
        return { item: document.item, tier, isKindMatch };
      })
      .filter(({ tier }) => tier !== MatchTier.none);
  }

  /** Returns the words that can match `queryWord`. */
  private listCandidateWords({
    text,
    stem,
    phoneticCodes,
  }: Word): IndexedWord<Item>[] {
    const queryMask = getCharacterMask(text);
    const similarWords = this.words.filter(
      (_word, index) =>
        !hasTwoMissingCharacters(this.characterMasks[index], queryMask)
    );
    return [
      ...similarWords,
      ...(this.wordsByStem.get(stem) ?? []),
      ...phoneticCodes.flatMap(
        code => this.wordsByPhoneticCode.get(code) ?? []
      ),
    ];
  }

  private matchVocabulary(queryWord: Word): Map<IndexedWord<Item>, number> {
    const matchWord = createWordMatcher(queryWord);
    const matchByWord = new Map<IndexedWord<Item>, number>();
    for (const word of this.listCandidateWords(queryWord)) {
      const match = matchWord(word);
      if (match !== WordMatch.none) matchByWord.set(word, match);
    }
    return matchByWord;
  }

  private internWord(text: string): IndexedWord<Item> {
    const knownWord = this.wordByText.get(text);
    if (knownWord) return knownWord;
    const word = { documents: [], ...createWord(text) };
    this.wordByText.set(text, word);
    appendValue(this.wordsByStem, word.stem, word);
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
