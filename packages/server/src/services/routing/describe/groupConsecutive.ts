/** Splits `items` into runs in which each item belongs with the one before it. */
export function groupConsecutive<Item>(
  items: Item[],
  belongsWithPrevious: (previous: Item, item: Item) => boolean
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belongsWithPrevious(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
