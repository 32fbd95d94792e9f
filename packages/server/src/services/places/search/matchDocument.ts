import { WordMatch, type Word } from './matchWord';

/** Lower is better. In every tier but `none`, each query word matches some word. */
export const MatchTier = {
  /** The query covers a whole name or kind. */
  whole: 0,
  words: 1,
  prefixes: 2,
  wholeWithTypo: 3,
  wordsWithTypo: 4,
  fragments: 5,
  wholeBySound: 6,
  prefixesWithTypo: 7,
  wordsBySound: 8,
  none: 9,
} as const;

export function isWholeNameTier(tier: number): boolean {
  return (
    tier === MatchTier.whole ||
    tier === MatchTier.wholeWithTypo ||
    tier === MatchTier.wholeBySound
  );
}

export type Phrase = Word[];

export interface PhraseSet {
  names: Phrase[];
  kinds: Phrase[];
}

export interface DocumentMatch {
  tier: number;
  /** True when the kinds reach `tier` without any name. */
  isKindMatch: boolean;
}

export interface QueryWordMatches<IndexedWord = Word> {
  queryWord: Word;
  matchByWord: ReadonlyMap<IndexedWord, number>;
}

/** Otherwise the first letters of a name, such as "sto", would list every store. */
const MIN_KIND_PREFIX_LENGTH = 4;

function findBestMatch(
  { matchByWord }: QueryWordMatches,
  phrases: Phrase[]
): number {
  let bestMatch: number = WordMatch.none;
  for (const phrase of phrases) {
    for (const word of phrase) {
      bestMatch = Math.min(bestMatch, matchByWord.get(word) ?? WordMatch.none);
    }
  }
  return bestMatch;
}

function findBestKindMatch(
  wordMatches: QueryWordMatches,
  kinds: Phrase[]
): number {
  const match = findBestMatch(wordMatches, kinds);
  const isShortPrefix =
    match === WordMatch.prefix &&
    wordMatches.queryWord.text.length < MIN_KIND_PREFIX_LENGTH;
  return isShortPrefix ? WordMatch.none : match;
}

function getTier(worstMatch: number, isWhole: boolean): number {
  switch (worstMatch) {
    case WordMatch.exact:
      return isWhole ? MatchTier.whole : MatchTier.words;
    case WordMatch.prefix:
      return MatchTier.prefixes;
    case WordMatch.typo:
      return isWhole ? MatchTier.wholeWithTypo : MatchTier.wordsWithTypo;
    case WordMatch.fragment:
      return MatchTier.fragments;
    case WordMatch.sound:
      return isWhole ? MatchTier.wholeBySound : MatchTier.wordsBySound;
    case WordMatch.prefixWithTypo:
      return MatchTier.prefixesWithTypo;
    default:
      return MatchTier.none;
  }
}

/** Returns true when each word of `phrase` matches a query word at least as well as `worstMatch`. */
function isCovered(
  query: QueryWordMatches[],
  phrase: Phrase,
  worstMatch: number
): boolean {
  return phrase.every(word =>
    query.some(
      ({ matchByWord }) =>
        (matchByWord.get(word) ?? WordMatch.none) <= worstMatch
    )
  );
}

function getKindTier(
  query: QueryWordMatches[],
  kinds: Phrase[],
  worstMatch: number
): number {
  if (worstMatch === WordMatch.none) return MatchTier.none;
  const coveredKinds = kinds.filter(kind => isCovered(query, kind, worstMatch));
  const isWhole = query.every(
    wordMatches => findBestMatch(wordMatches, coveredKinds) <= worstMatch
  );
  return getTier(worstMatch, isWhole);
}

/** The query's words can come from one name and from any kinds, as in "Luigi's pizza restaurant". */
export function matchDocument(
  query: QueryWordMatches[],
  { names, kinds }: PhraseSet
): DocumentMatch {
  const kindMatches = query.map(wordMatches =>
    findBestKindMatch(wordMatches, kinds)
  );
  const kindTier = getKindTier(query, kinds, Math.max(...kindMatches));
  const nameTiers = names.map(name => {
    const matches = query.map((wordMatches, index) =>
      Math.min(findBestMatch(wordMatches, [name]), kindMatches[index])
    );
    const worstMatch = Math.max(...matches);
    return getTier(worstMatch, isCovered(query, name, worstMatch));
  });
  const tier = Math.min(kindTier, ...nameTiers);
  return { tier, isKindMatch: tier === kindTier };
}
