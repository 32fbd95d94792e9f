import {
  getNameKey,
  listStems,
  removeStopSuffix,
  STREET_TYPE_STEMS,
} from '@shoreline/shared';

export function isSameName(firstName: string, secondName: string): boolean {
  return getNameKey(firstName) === getNameKey(secondName);
}

/** Returns the `items` named `spokenName` or, when there are none, those whose name has all of its words. */
export function filterByName<Item>(
  items: Item[],
  spokenName: string,
  getName: (item: Item) => string
): Item[] {
  const spokenStems = listStems(spokenName);
  if (spokenStems.length === 0) return [];
  const exactMatches = items.filter(item =>
    isSameName(getName(item), spokenName)
  );
  if (exactMatches.length > 0) return exactMatches;
  return items.filter(item => {
    const stems = listStems(getName(item));
    return spokenStems.every(stem => stems.includes(stem));
  });
}

/** Returns the names among `names` that occur in `text`, except those that are part of a longer one. */
export function filterMentionedNames(names: string[], text: string): string[] {
  const includesName = (source: string, name: string) =>
    ` ${listStems(source).join(' ')} `.includes(
      ` ${listStems(name).join(' ')} `
    );
  const mentionedNames = names
    .filter(name => includesName(text, name))
    .sort((first, second) => second.length - first.length);
  return mentionedNames.filter(
    (name, index) =>
      !mentionedNames.slice(0, index).some(other => includesName(other, name))
  );
}

/**
 * Passengers add "station" or "Square" to a name that the feed gives without it. A stop with
 * another street type is a different one: "Harvard Square" is "Harvard", never "Harvard Avenue".
 */
export function filterByStopName<Item>(
  items: Item[],
  spokenName: string,
  getName: (item: Item) => string
): Item[] {
  const bareName = removeStopSuffix(spokenName);
  for (const name of [spokenName, bareName]) {
    const matches = filterByName(items, name, getName);
    if (matches.length > 0) return matches;
  }
  const isStreetType = (stem: string) => STREET_TYPE_STEMS.includes(stem);
  return filterByName(
    items.filter(item => !listStems(getName(item)).some(isStreetType)),
    listStems(bareName)
      .filter(stem => !isStreetType(stem))
      .join(' '),
    getName
  );
}
