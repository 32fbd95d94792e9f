import { listIntersections } from '../intersections';
import type { PlaceEntry, PlaceIndex, StreetName } from '../types';
import { MatchTier } from './matchDocument';
import { getBestTier } from './searchResults';
import type { TextMatch } from './TextIndex';

/** A phrase that matches more streets than this does not identify one. */
const MAX_STREET_COUNT = 40;

const INTERSECTION_PATTERN =
  /^(?:(?:corner|intersection|junction) of )?(.+?) (?:and|at) (.+)$/;

/** Matches "Main Street and Park Road". */
export function findIntersectionMatches(
  index: PlaceIndex,
  text: string
): TextMatch<PlaceEntry>[] {
  const streetTexts = INTERSECTION_PATTERN.exec(text)?.slice(1);
  if (!streetTexts) return [];
  const [first, second] = streetTexts.map(streetText =>
    findStreets(index, streetText)
  );
  if (
    Math.max(first.streets.length, second.streets.length) > MAX_STREET_COUNT
  ) {
    return [];
  }
  const tier = Math.max(first.tier, second.tier);
  // "A & B" can be two streets of those names, but "M&S" is not Main and Spring.
  const hasInitial = streetTexts.some(({ length }) => length === 1);
  if (hasInitial && tier >= MatchTier.prefixes) return [];
  return first.streets
    .flatMap(street => listIntersections(street, second.streets))
    .map(item => ({ item, tier, isKindMatch: false }));
}

/** Returns the streets and address spellings of the names that match `text` best. */
export function findStreets(
  index: PlaceIndex,
  text: string
): StreetName & { tier: number } {
  const matches = index.streetNames.findMatches(text);
  const tier = getBestTier(matches);
  const bestMatches = matches.filter(match => match.tier === tier);
  return {
    tier,
    streets: bestMatches.flatMap(({ item }) => item.streets),
    addressSpellings: bestMatches.flatMap(({ item }) => item.addressSpellings),
  };
}
