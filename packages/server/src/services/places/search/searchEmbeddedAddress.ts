// Finds an address inside pasted text, whatever unit, business name, postcode or country surrounds it.

import {
  getDistanceM,
  normalizeSearchText,
  removeFillerWords,
} from '@shoreline/shared';
import { range } from 'd3-array';
import { isWholeNameTier, MatchTier } from './matchDocument';
import {
  convertSpokenNumbers,
  parseAddress,
  removeUnits,
} from './parseAddress';
import { splitLines } from './queryVariants';
import { searchAddresses } from './searchAddresses';
import { findNameMatches } from './searchNames';
import { searchAround } from './searchNearLandmark';
import {
  createOutcome,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';
import { findStreets } from './searchStreets';

const MAX_ADDRESS_WORD_COUNT = 7;
/** Bounds the work of one query. */
const MAX_NUMBER_COUNT = 4;
const MAX_BUSINESS_DISTANCE_M = 100;
const PROXIMITY_PATTERN = / (?:near|by|opposite|next to|close to)$/;

interface TextSplit {
  prefix: string;
  addressText: string;
  suffix: string;
}

/** Lists each run of words that starts with a number, then each that ends with one. Longer runs are first. */
function listSplits(text: string): TextSplit[] {
  const words = text.split(' ');
  const numberIndexes = range(words.length)
    .filter(index => /^\d/.test(words[index]))
    .slice(0, MAX_NUMBER_COUNT);
  const wordCounts = range(MAX_ADDRESS_WORD_COUNT, 1, -1);
  const numberFirstBounds = numberIndexes.flatMap(index =>
    wordCounts.map(count => [index, index + count])
  );
  const numberLastBounds = numberIndexes.flatMap(index => {
    const hasLetterSuffix = /^\p{L}$/u.test(words[index + 1] ?? '');
    const end = index + (hasLetterSuffix ? 2 : 1);
    return wordCounts.map(count => [index + 1 - count, end]);
  });
  return [...numberFirstBounds, ...numberLastBounds]
    .filter(([start, end]) => start >= 0 && end <= words.length)
    .map(([start, end]) => ({
      prefix: words.slice(0, start).join(' '),
      addressText: words.slice(start, end).join(' '),
      suffix: words.slice(end).join(' '),
    }));
}

function findAddressSplit(
  { index }: SearchContext,
  queryText: string
): TextSplit | undefined {
  const lines = splitLines(queryText)
    .map(line => removeUnits(convertSpokenNumbers(normalizeSearchText(line))))
    .filter(Boolean);
  const splits = listSplits(lines.join(' ')).filter(({ addressText }) =>
    parseAddress(addressText).some(({ streetText }) =>
      isWholeNameTier(findStreets(index, streetText).tier)
    )
  );
  // In "Cafe 7, Kerkstraat 12", the number on the street's line is the house number.
  const isOnOneLine = ({ addressText }: TextSplit) =>
    lines.some(line => line.includes(addressText));
  return splits.find(isOnOneLine) ?? splits.at(0);
}

/** Returns the places that `placeText` names at or near `addresses`, and otherwise `addresses`. */
function searchAtAddresses(
  context: SearchContext,
  placeText: string,
  addresses: SearchOutcome
): SearchOutcome {
  if (PROXIMITY_PATTERN.test(placeText)) {
    return searchAround(context, placeText.replace(PROXIMITY_PATTERN, ''), {
      tier: addresses.tier,
      entries: addresses.places,
    });
  }
  const { tier, entries } = findNameMatches(context.index, placeText);
  if (tier > MatchTier.wordsWithTypo) return addresses;
  const businesses = entries.filter(entry =>
    addresses.places.some(
      house =>
        house.name === entry.address ||
        getDistanceM(house, entry) <= MAX_BUSINESS_DISTANCE_M
    )
  );
  return businesses.length > 0
    ? createOutcome(addresses.tier, [businesses], context)
    : addresses;
}

/** Returns null when `queryText` has no number beside the name of a street of the region. */
export async function searchEmbeddedAddress(
  context: SearchContext,
  queryText: string
): Promise<SearchOutcome | null> {
  const split = findAddressSplit(context, queryText);
  if (!split) return null;
  const addresses = await searchAddresses(context, {
    text: split.addressText,
    localities: [split.suffix.replace(/^in /, '')],
  });
  if (addresses.unmatchedHouseNumber) return addresses;
  return {
    ...searchAtAddresses(context, removeFillerWords(split.prefix), addresses),
    unmatchedLocality: addresses.unmatchedLocality,
  };
}
