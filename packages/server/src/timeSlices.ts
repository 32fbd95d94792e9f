import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A request needs several turns of the event loop, and waits for one slice in each. */
const SLICE_DURATION_MS = 1;

/** Calls `visitItem` for each of `items`, and lets requests run after each SLICE_DURATION_MS. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void
): Promise<void> {
  let yieldAtMs = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() < yieldAtMs) continue;
    await yieldToEventLoop();
    yieldAtMs = performance.now() + SLICE_DURATION_MS;
  }
}

export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  await visitInSlices(items, item => results.push(mapItem(item)));
  return results;
}
