import { findCategories, STOP_CATEGORY_BY_MODE } from '@shoreline/shared';
import { disjoint, sort } from 'd3-array';
import { MatchTier } from './matchDocument';
import { listQueryVariants } from './queryVariants';
import {
  createOutcome,
  getBestTier,
  MAX_RESULT_COUNT,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';

function isStopCategory(text: string): boolean {
  return !disjoint(findCategories(text), Object.values(STOP_CATEGORY_BY_MODE));
}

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
  const texts = listQueryVariants(queryText, index.localities)
    .filter(({ isTruncated }) => !isTruncated)
    .map(({ text }) => text);
  // "Bus stop" would match thousands of stops by kind, and add none.
  if (texts.some(isStopCategory)) return outcome;
  const matches = texts.flatMap(text =>
    outcome.tier <= MatchTier.prefixes
      ? index.remoteStops.findPrefixMatches(text)
      : index.remoteStops.findMatches(text)
  );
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
