/** Returns the first item with the lowest finite score. */
export function findMinBy<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number
): Item | undefined {
  let minItem: Item | undefined;
  let minScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < minScore) {
      minItem = item;
      minScore = score;
    }
  }
  return minItem;
}
