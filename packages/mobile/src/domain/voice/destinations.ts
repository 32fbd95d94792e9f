// Decides which place a spoken name means.

import {
  findCategories,
  findPersonalLabel,
  GROUP_BY_CATEGORY,
  removePossessive,
  removeStopSuffix,
  type Place,
  type SavedPlace,
} from '@shoreline/shared';
import { filterByName, filterByStopName, isSameName } from './names';

/** By default only "my ..." matches part of a label or a category, so that "the park" is not "Park Dental". */
export function findSavedPlaces(
  savedPlaces: SavedPlace[],
  spokenName: string,
  {
    allowsPartialMatch = removePossessive(spokenName) !== spokenName &&
      !findPersonalLabel(spokenName),
  } = {}
): SavedPlace[] {
  const bareName = removePossessive(spokenName);
  const labels = [
    spokenName,
    bareName,
    findPersonalLabel(spokenName) ?? bareName,
  ];
  const exactMatches = savedPlaces.filter(({ label }) =>
    labels.some(spokenLabel => isSameName(label, spokenLabel))
  );
  if (exactMatches.length > 0 || !allowsPartialMatch) return exactMatches;

  const nameMatches = filterByName(savedPlaces, bareName, ({ label }) => label);
  const categories = findCategories(bareName);
  return nameMatches.length > 0
    ? nameMatches
    : savedPlaces.filter(({ place }) => categories.includes(place.category));
}

function preferMatches<Item>(
  items: Item[],
  isPreferred: (item: Item) => boolean
): Item[] {
  return items.some(isPreferred) ? items.filter(isPreferred) : items;
}

/** Returns the search results that `spokenName` most likely means, in their order of distance. */
export function filterSearchResults<Result extends Place>(
  results: Result[],
  spokenName: string
): Result[] {
  const categories = findCategories(spokenName);
  if (categories.length > 0)
    return preferMatches(results, ({ category }) =>
      categories.includes(category)
    );

  const isStop = ({ category }: Place) =>
    GROUP_BY_CATEGORY[category] === 'transit';
  if (removeStopSuffix(spokenName) !== spokenName) {
    const namedResults = filterByStopName(
      results,
      spokenName,
      ({ name }) => name
    );
    return preferMatches(preferMatches(results, isStop), result =>
      namedResults.includes(result)
    );
  }
  const nonStops = results.filter(result => !isStop(result));
  const bestMatches = preferMatches(
    preferMatches(results, ({ name }) => isSameName(name, spokenName)),
    result => !isStop(result)
  );
  // A stop is often named after a place: "Aquarium" serves "City Aquarium".
  return bestMatches.some(isStop) && nonStops.length > 0
    ? [bestMatches[0], ...nonStops]
    : bestMatches;
}

/** A category, or a chain's name, means the nearest one. Differing names need a question. */
export function isAmbiguousDestination(
  candidates: Place[],
  spokenName: string
): boolean {
  return (
    findCategories(spokenName).length === 0 &&
    candidates.some(({ name }) => !isSameName(name, candidates[0].name))
  );
}
