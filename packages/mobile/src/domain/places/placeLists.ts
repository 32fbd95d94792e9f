import {
  normalizeSearchText,
  removeFillerWords,
  type Place,
} from '@shoreline/shared';

/** Returns the `places` in whose name each word of `query` starts a word. */
export function filterPlacesByName(places: Place[], query: string): Place[] {
  const normalizedQuery = removeFillerWords(normalizeSearchText(query));
  if (normalizedQuery === '') return [];
  const queryWords = normalizedQuery.replace(/^my /, '').split(' ');
  return places.filter(place => {
    const nameWords = normalizeSearchText(place.name).split(' ');
    return queryWords.every(queryWord =>
      nameWords.some(nameWord => nameWord.startsWith(queryWord))
    );
  });
}

export function excludePlaces(
  places: Place[],
  excludedPlaces: Place[]
): Place[] {
  const excludedIds = new Set(excludedPlaces.map(place => place.id));
  return places.filter(place => !excludedIds.has(place.id));
}
