// Compares the text after an address with its results, because many cities have a 12 Main Street.
// An unknown word can be another city, a county or a remark, so a mismatch is reported and excludes no result.

import {
  getDistanceM,
  normalizeSearchText,
  type Coordinates,
} from '@shoreline/shared';
import type { PlaceEntry, PlaceIndex } from '../types';
import { MatchTier } from './matchDocument';

/** Neighbors can be tagged with either their city or their district. */
const SAME_CITY_RADIUS_M = 400;
const NEIGHBORHOOD_RADIUS_M = 1000;
const MAX_NAME_WORD_COUNT = 4;

/** A postcode, a unit number or the code of a state. */
const CODE_PATTERN = /\d|^.{0,2}$/;

type Location = Coordinates & { locality?: string };

function findWholeMatches(index: PlaceIndex, text: string): PlaceEntry[] {
  return index.places
    .findPrefixMatches(text)
    .filter(({ tier }) => tier === MatchTier.whole)
    .map(({ item }) => item);
}

/** Returns the cities and neighborhoods whose name, in any language, starts `words`. */
function findNamedAreas(index: PlaceIndex, words: string[]): PlaceEntry[] {
  return words
    .slice(0, MAX_NAME_WORD_COUNT)
    .flatMap((_, lastIndex) =>
      findWholeMatches(index, words.slice(0, lastIndex + 1).join(' '))
    )
    .filter(({ category }) => category === 'neighborhood');
}

/** Returns the `locations` that the normalized `localityText` can refer to, and all of them when it has only codes. */
export function selectInLocality<Item extends Location>(
  index: PlaceIndex,
  locations: Item[],
  localityText: string
): Item[] {
  const words = localityText
    .split(' ')
    .filter(word => !CODE_PATTERN.test(word));
  if (words.length === 0 || locations.length === 0) return locations;
  const text = words.join(' ');
  const isInText = (name: string) => ` ${localityText} `.includes(` ${name} `);
  // `text` can be unfinished.
  const hasLeadingCity = ({ locality = '' }: Location) =>
    text.startsWith(`${locality} `) || locality.startsWith(text);
  const hasNamedCity = (item: Location) =>
    isInText(item.locality ?? '') || hasLeadingCity(item);
  if (locations.some(hasNamedCity))
    return locations.filter(item => !item.locality || hasNamedCity(item));

  const namedPlaces = [
    ...findNamedAreas(index, words),
    // A building can have the name of another city.
    ...(index.localities.has(text)
      ? []
      : findWholeMatches(index, localityText)),
  ];
  return locations.filter(
    item =>
      (item.locality === '' && [...index.localities].some(isInText)) ||
      namedPlaces.some(
        place =>
          getDistanceM(item, place) <= NEIGHBORHOOD_RADIUS_M ||
          normalizeSearchText(place.name) === item.locality
      ) ||
      index.findWithinRadius(item, SAME_CITY_RADIUS_M).some(hasLeadingCity)
  );
}
