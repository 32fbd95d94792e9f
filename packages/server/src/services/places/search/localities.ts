// Compares the city that follows an address with that of its results. Many cities have a 12 Main Street.

import { normalizeSearchText } from '@shoreline/shared';
import { cross } from 'd3-array';
import type { PlaceEntry, PlaceIndex } from '../types';
import { MatchTier } from './matchDocument';
import { createWord, createWordMatcher, WordMatch } from './matchWord';
import { preferLocalities } from './searchResults';

/** Neighbors can be tagged with either their city or their district. */
const SAME_CITY_RADIUS_M = 400;
const NEIGHBORHOOD_RADIUS_M = 1000;

/** A postcode, a unit number or the code of a state. */
const CODE_PATTERN = /\d|^.{0,2}$/;
/** The start of a remark on the address, as in "rear entrance" or "at noon". */
const REMARK_PATTERN =
  /^(?:rear|front|side|main|lobby|entrance|basement|upstairs|top|floor|level|building|and|at|behind|between|by|for|near|next|on|opposite|please)\b/;

function listCountryNames(): string[] {
  const names = new Intl.DisplayNames('en', {
    type: 'region',
    fallback: 'none',
  });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return cross(letters, letters)
    .flatMap(code => names.of(code.join('')) ?? [])
    .map(normalizeSearchText);
}

const COUNTRY_NAMES = [
  'usa',
  'england',
  'scotland',
  'wales',
  ...listCountryNames(),
];

/** `text` can be unfinished, or have a typo. */
function startsWithName(text: string, names: Iterable<string>): boolean {
  const matchFirstWord = createWordMatcher(createWord(text.split(' ')[0]));
  return [...names].some(
    name =>
      `${text} `.startsWith(`${name} `) ||
      name.startsWith(text) ||
      matchFirstWord(createWord(name)) === WordMatch.typo
  );
}

/** Returns true when `suffix`, the normalized text after an address, names a city that is not in the region. */
export function namesOtherCity(index: PlaceIndex, suffix: string): boolean {
  const text = suffix
    .split(' ')
    .filter(word => !CODE_PATTERN.test(word) && word !== 'the')
    .join(' ');
  if (!text || REMARK_PATTERN.test(suffix) || index.cities.size === 0)
    return false;
  const isBusinessName = index.places
    .findPrefixMatches(text)
    .some(
      ({ tier, item }) =>
        tier === MatchTier.whole && item.address && item.category !== 'street'
    );
  return (
    !isBusinessName &&
    !listLocalitiesIn(index, suffix).some(name => index.cities.has(name)) &&
    !startsWithName(text, [...index.localities, ...COUNTRY_NAMES])
  );
}

export function listLocalitiesIn(index: PlaceIndex, text: string): string[] {
  return [...index.localities].filter(name =>
    ` ${text} `.includes(` ${name} `)
  );
}

/** Removes the `entries` that are in another city of the region than those among `localities`. */
export function selectInLocalities(
  index: PlaceIndex,
  entries: PlaceEntry[],
  localities: string[]
): PlaceEntry[] {
  if (!localities.some(name => index.cities.has(name))) return entries;
  const isInLocality = ({ locality }: PlaceEntry) =>
    localities.includes(locality);
  const isNamedNeighborhood = ({ category, name }: PlaceEntry) =>
    category === 'neighborhood' &&
    localities.includes(normalizeSearchText(name));
  return preferLocalities(entries, localities).filter(
    entry =>
      !entry.locality ||
      isInLocality(entry) ||
      index.findWithinRadius(entry, SAME_CITY_RADIUS_M).some(isInLocality) ||
      index
        .findWithinRadius(entry, NEIGHBORHOOD_RADIUS_M)
        .some(isNamedNeighborhood)
  );
}
