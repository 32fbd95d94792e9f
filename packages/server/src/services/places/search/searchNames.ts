// Search by name, brand, category or keyword.

import { findCategories, GROUP_BY_CATEGORY } from '@shoreline/shared';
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
import type { TextMatch } from './TextIndex';

type PlaceMatch = TextMatch<PlaceEntry>;

export interface NameMatches {
  tier: number;
  entries: PlaceEntry[];
  /** Matches of the next tier that are listed when `entries` leaves room. */
  fallbackEntries: PlaceEntry[];
}

/** Returns what the branches of a chain have in common, or null for a category without chains. */
function getChainSector({ category }: PlaceEntry): string | null {
  const group = GROUP_BY_CATEGORY[category];
  if (group === 'food' || group === 'shops' || group === 'money') return group;
  return ['pharmacy', 'optician', 'hotel', 'gym'].includes(category)
    ? category
    : null;
}

function isRoadsideStop({ category }: PlaceEntry): boolean {
  return category === 'bus_stop' || category === 'tram_stop';
}

/** "Library" means libraries and not a bar of that name, but "Subway" also means the fast food chain. */
function selectCategoryMatches(bestMatches: PlaceMatch[]): PlaceEntry[] {
  return bestMatches
    .filter(
      ({ isKindMatch, item }) => isKindMatch || item.category === 'fast_food'
    )
    .map(({ item }) => item);
}

/**
 * Returns a test for the partial matches that rank with the whole matches: "Tesco
 * Express" for "Tesco", and a landmark such as "Fenway Park" for the single word "Fenway".
 */
function createPeerTest(
  text: string,
  wholeMatches: PlaceEntry[]
): (entry: PlaceEntry) => boolean {
  const sectors = new Set(wholeMatches.map(getChainSector).filter(Boolean));
  const isSingleWord = !text.includes(' ');
  return entry =>
    sectors.has(getChainSector(entry)) || (isSingleWord && entry.isNotable);
}

export function findNameMatches(index: PlaceIndex, text: string): NameMatches {
  const matches = index.places.findMatches(text);
  const tier = getBestTier(matches);
  const bestMatches = matches.filter(match => match.tier === tier);
  if (
    bestMatches.some(({ isKindMatch }) => isKindMatch) &&
    findCategories(text).length > 0
  ) {
    return {
      tier,
      entries: selectCategoryMatches(bestMatches),
      fallbackEntries: [],
    };
  }

  const entries = bestMatches.map(({ item }) => item);
  const nextTierEntries = matches
    .filter(match => match.tier === tier + 1)
    .map(({ item }) => item);
  const isWholeTier =
    tier === MatchTier.whole || tier === MatchTier.wholeWithTypo;
  // A stop is named after what is near it, and a user who has typed "star" may mean "Starbucks".
  if (
    tier === MatchTier.words ||
    (isWholeTier && entries.every(isRoadsideStop))
  ) {
    return { tier, entries, fallbackEntries: nextTierEntries };
  }
  const peers = isWholeTier
    ? nextTierEntries.filter(createPeerTest(text, entries))
    : [];
  return { tier, entries: [...entries, ...peers], fallbackEntries: [] };
}

export function searchNames(
  { index, origin }: SearchContext,
  { text, localities }: QueryVariant
): SearchOutcome {
  const { tier, entries, fallbackEntries } = findNameMatches(index, text);
  const entryGroups = [entries, fallbackEntries].map(group =>
    preferLocalities(group, localities)
  );
  return createOutcome(tier, entryGroups, origin);
}
