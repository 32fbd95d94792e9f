import { useState } from 'react';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useIsShown } from './useDeviceState';

/**
 * While a screen reader is on the screen, returns every item seen since entry, in the order first
 * seen and with its latest values, because a moved or removed row loses focus. Otherwise returns
 * `items`, whose identity must change only with its contents.
 */
export function useStableList<Item>(
  items: Item[],
  getKey: (item: Item) => string
): Item[] {
  const { isScreenReaderEnabled } = useAccessibility();
  const isStable = useIsShown() && isScreenReaderEnabled;
  const [list, setList] = useState({ items, isStable, stableItems: items });
  if (list.items === items && list.isStable === isStable)
    return list.stableItems;

  // A Map keeps the position of a key's first entry and the value of its last.
  const retainedItems = isStable ? list.stableItems : [];
  const itemByKey = new Map(
    [...retainedItems, ...items].map(item => [getKey(item), item])
  );
  const stableItems = [...itemByKey.values()];
  setList({ items, isStable, stableItems });
  return stableItems;
}
