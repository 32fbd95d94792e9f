import { getNameKey, listStems } from '@shoreline/shared';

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

/** Feeds omit "station" and "stop" from most names, and passengers add them. */
export function filterByStopName<Item>(
  items: Item[],
  spokenName: string,
  getName: (item: Item) => string
): Item[] {
  const matches = filterByName(items, spokenName, getName);
  return matches.length > 0
    ? matches
    : filterByName(
        items,
        spokenName.replace(/( (bus|train|subway|t))? (station|stop)$/, ''),
        getName
      );
}
