import type { PlaceSearchResponse } from '@shoreline/shared';
import { MatchTier } from './matchDocument';
import { listQueryVariants, type QueryVariant } from './queryVariants';
import { searchAddresses } from './searchAddresses';
import { searchNames } from './searchNames';
import { searchNearLandmark } from './searchNearLandmark';
import {
  NO_RESULTS,
  selectBestOutcome,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';

async function searchVariant(
  context: SearchContext,
  variant: QueryVariant
): Promise<SearchOutcome> {
  return selectBestOutcome([
    await searchAddresses(context, variant),
    searchNames(context, variant),
  ]);
}

/** Tries each interpretation of `queryText`, and returns the results of the one with the best match tier. */
export async function searchIndex(
  context: SearchContext,
  queryText: string
): Promise<PlaceSearchResponse> {
  const variants = listQueryVariants(queryText, context.index.localities);
  let outcome = NO_RESULTS;
  for (const variant of variants) {
    if (outcome.tier === MatchTier.whole) break;
    outcome = selectBestOutcome([
      outcome,
      await searchVariant(context, variant),
    ]);
  }
  for (const { text } of variants) {
    if (outcome.tier <= MatchTier.words || outcome.unmatchedHouseNumber) break;
    outcome = selectBestOutcome([outcome, searchNearLandmark(context, text)]);
  }
  return {
    places: outcome.places,
    unmatchedHouseNumber: outcome.unmatchedHouseNumber,
  };
}
