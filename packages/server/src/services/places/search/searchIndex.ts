import {
  normalizeSearchText,
  removeFillerWords,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import { addRemoteStops } from './addRemoteStops';
import { selectInLocality } from './localities';
import { MatchTier } from './matchDocument';
import { removeUnits } from './parseAddress';
import {
  listQueryVariants,
  splitLines,
  type QueryVariant,
} from './queryVariants';
import { searchAddresses } from './searchAddresses';
import { searchEmbeddedAddress } from './searchEmbeddedAddress';
import { searchNames } from './searchNames';
import { searchNearLandmark } from './searchNearLandmark';
import {
  NO_RESULTS,
  selectBestOutcome,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';

/** As in "#4-12 Main Street". Normalization would remove the sign. */
const LEADING_UNIT_PATTERN = /^# ?\w+\W+(?=\d)/;

async function searchVariant(
  context: SearchContext,
  variant: QueryVariant
): Promise<SearchOutcome> {
  return selectBestOutcome([
    await searchAddresses(context, variant),
    searchNames(context, variant),
  ]);
}

/** Returns the outcome of the interpretation with the best match tier. */
async function searchVariants(
  context: SearchContext,
  variants: QueryVariant[]
): Promise<SearchOutcome> {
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
  return outcome;
}

/** Tries the whole text, then an address inside it, then its first line. */
async function searchText(
  context: SearchContext,
  queryText: string
): Promise<SearchOutcome> {
  const variants = listQueryVariants(queryText, context.index.localities);
  const wholeText = await searchVariants(context, variants);
  if (wholeText.tier <= MatchTier.words) return wholeText;

  const embedded = await searchEmbeddedAddress(context, queryText);
  const outcome = selectBestOutcome([wholeText, embedded ?? NO_RESULTS]);
  const [firstLine, ...otherLines] = splitLines(queryText);
  const isAddressDecided = embedded && !embedded.unmatchedHouseNumber;
  if (isAddressDecided || otherLines.length === 0) return outcome;

  const firstLineVariant = {
    text: removeFillerWords(normalizeSearchText(firstLine)),
    localities: variants[variants.length - 1].localities,
    isTruncated: true,
  };
  const named = await searchVariants(context, [firstLineVariant]);
  const localityText = removeUnits(normalizeSearchText(otherLines.join(' ')));
  const isElsewhere =
    named.places.length > 0 &&
    selectInLocality(context.index, named.places, localityText).length === 0;
  return selectBestOutcome([
    outcome,
    isElsewhere ? { ...named, unmatchedLocality: localityText } : named,
  ]);
}

export async function searchIndex(
  context: SearchContext,
  queryText: string
): Promise<PlaceSearchResponse> {
  const text = queryText.replace(LEADING_UNIT_PATTERN, '');
  const { tier, ...response } = addRemoteStops(
    context,
    text,
    await searchText(context, text)
  );
  return response;
}
