import type { PlaceIndex, StreetName } from '../types';
import { getBestTier } from './searchResults';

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
