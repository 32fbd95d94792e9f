// Search by name, brand, category or keyword.

import {
  findCategories,
  getStem,
  GROUP_BY_CATEGORY,
  listStems,
  splitWords,
} from '@shoreline/shared';
import { isRoadsideStop } from '../placeEntries';
import type { PlaceEntry, PlaceIndex } from '../types';
import { MatchTier } from './matchDocument';
import type { QueryVariant } from './queryVariants';
import {
  createOutcome,
  getBestTier,
  preferLocalities,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';
import { findIntersectionMatches } from './searchStreets';

/** A last word up to this length may be unfinished: "star" also finds "Starbucks". */
const MAX_UNFINISHED_WORD_LENGTH = 4;

interface NameMatches {
  tier: number;
  isKindMatch: boolean;
  entries: PlaceEntry[];
  /** Matches of the next tier that are listed when `entries` has fewer than the result limit. */
  fallbackEntries: PlaceEntry[];
}

/** Returns what the branches of a chain have in common, or null for a category without chains. */
function getChainSector({ category }: PlaceEntry): string | null {
  const group = GROUP_BY_CATEGORY[category];
  if (group === 'food' || group === 'money') return group;
  if (group === 'shops' || ['pharmacy', 'optician'].includes(category))
    return 'shops';
  return ['hotel', 'gym'].includes(category) ? category : null;
}

/** Such an entry often shares its name with a nearby place, which must remain in the results. */
function hasLocationDerivedName(entry: PlaceEntry): boolean {
  return isRoadsideStop(entry) || entry.category === 'neighborhood';
}

function isLandmarkNamedAfter(
  { isNotable, names }: PlaceEntry,
  word: string
): boolean {
  return isNotable && names.some(name => listStems(name)[0] === getStem(word));
}

/**
 * Selects the `partialMatches` that rank with the `wholeMatches`: "Tesco Express"
 * for "Tesco", and a landmark such as "Fenway Park" for the single word "Fenway".
 */
function selectPeers(
  words: string[],
  wholeMatches: PlaceEntry[],
  partialMatches: PlaceEntry[]
): PlaceEntry[] {
  const sectors = new Set(wholeMatches.map(getChainSector));
  // A chain's office, depot or building has its bare name too.
  const matchesEverySector =
    words.length === 1 &&
    wholeMatches.some(({ category }) =>
      ['office', 'service', 'building'].includes(category)
    );
  return partialMatches.filter(entry => {
    if (words.length === 1 && isLandmarkNamedAfter(entry, words[0]))
      return true;
    const sector = getChainSector(entry);
    return sector !== null && (matchesEverySector || sectors.has(sector));
  });
}

export function findNameMatches(index: PlaceIndex, text: string): NameMatches {
  const matches = [
    ...index.places.findMatches(text),
    ...findIntersectionMatches(index, text),
  ];
  const tier = getBestTier(matches);
  const bestMatches = matches.filter(match => match.tier === tier);
  const isKindMatch = bestMatches.some(match => match.isKindMatch);
  if (isKindMatch && findCategories(text).length > 0) {
    // "Library" means libraries and not a bar of that name, but "Subway" also means the fast food chain.
    const entries = bestMatches
      .filter(match => match.isKindMatch || match.item.category === 'fast_food')
      .map(({ item }) => item);
    return { tier, isKindMatch, entries, fallbackEntries: [] };
  }

  const words = splitWords(text);
  const entries = bestMatches.map(({ item }) => item);
  const nextTierEntries = matches
    .filter(match => match.tier === tier + 1)
    .map(({ item }) => item);
  if (tier === MatchTier.whole || tier === MatchTier.wholeWithTypo) {
    return {
      tier,
      isKindMatch,
      entries: [...entries, ...selectPeers(words, entries, nextTierEntries)],
      fallbackEntries: entries.every(hasLocationDerivedName)
        ? nextTierEntries
        : [],
    };
  }
  const isUnfinished =
    tier === MatchTier.words &&
    words[words.length - 1].length <= MAX_UNFINISHED_WORD_LENGTH;
  return {
    tier,
    isKindMatch,
    entries,
    fallbackEntries: isUnfinished ? nextTierEntries : [],
  };
}

export function searchNames(
  context: SearchContext,
  { text, localities, isTruncated }: QueryVariant
): SearchOutcome {
  const { tier, isKindMatch, entries, fallbackEntries } = findNameMatches(
    context.index,
    text
  );
  // "Royal Gwent" without the county must not prefer a bar named "Royal" to "Royal Gwent Hospital".
  const isUnconfirmed =
    isTruncated &&
    !isKindMatch &&
    !entries.some(({ locality }) => localities.includes(locality));
  return createOutcome(
    isUnconfirmed ? Math.max(tier, MatchTier.words) : tier,
    [entries, fallbackEntries].map(group =>
      preferLocalities(group, localities)
    ),
    context
  );
}
