import { appendValue } from '../transit/multimap';

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) appendValue(itemsByKey, getKey(item), item);
  return itemsByKey;
}
