// Some producers send only the end of a `trip_id`. New York's subway sends
// "040750_2..S05R" for "AFA24GEN-2099-Weekday-00_040750_2..S05R".

import { appendValue } from '../../../multimap';
import type { Feed } from '../network/types';

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/u;

/** Trip ids by their last token. A feed whose updates all match needs none. */
const indexByFeed = new WeakMap<Feed, Map<string, string[]>>();

function getLastToken(tripId: string): string {
  return tripId.split(SEPARATOR_PATTERN).findLast(Boolean) ?? '';
}

function createIndex(feed: Feed): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const tripId of feed.tripsById.keys()) {
    const token = getLastToken(tripId);
    if (token !== tripId) appendValue(index, token, tripId);
  }
  return index;
}

/** `suffix` must follow a separator, so that "123" does not match "4123". */
export function findTripIdsBySuffix(feed: Feed, suffix: string): string[] {
  if (!suffix) return [];
  const index = indexByFeed.get(feed) ?? createIndex(feed);
  indexByFeed.set(feed, index);
  return (index.get(getLastToken(suffix)) ?? []).filter(
    tripId =>
      tripId.endsWith(suffix) &&
      SEPARATOR_PATTERN.test(tripId.at(-suffix.length - 1) ?? '')
  );
}
