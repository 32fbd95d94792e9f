import { sort } from 'd3-array';
import { MatchTier } from './matchDocument';
import { listQueryVariants } from './queryVariants';
import {
  createOutcome,
  getBestTier,
  MAX_RESULT_COUNT,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';

/**
 * Adds the stops beyond the streets whose names match `queryText` at least as well as `outcome`.
 * A distant stop is often named after a shop or a street, so it replaces only inexact matches.
 */
export function addRemoteStops(
  context: SearchContext,
  queryText: string,
  outcome: SearchOutcome
): SearchOutcome {
  const { index } = context;
  const matches = listQueryVariants(queryText, index.localities)
    .filter(({ isTruncated }) => !isTruncated)
    .flatMap(({ text }) => index.remoteStops.findMatches(text));
  const tier = getBestTier(matches);
  const bestMatches = matches.filter(match => match.tier === tier);
  if (tier > outcome.tier || bestMatches.some(match => match.isKindMatch)) {
    return outcome;
  }
  const entries = bestMatches.map(({ item }) => item);
  const remoteOutcome = createOutcome(tier, [entries], context);
  if (outcome.tier > Math.max(tier, MatchTier.prefixes)) return remoteOutcome;
  // A better match keeps one row in a full list.
  const localCount = MAX_RESULT_COUNT - (tier < outcome.tier ? 1 : 0);
  const places = [
    ...outcome.places.slice(0, localCount),
    ...remoteOutcome.places,
  ];
  return {
    ...outcome,
    places: sort(places.slice(0, MAX_RESULT_COUNT), place => place.distanceM),
  };
}
