// Stop and trip ids contain the feed's name, so a new version of a stored feed
// must keep that name. Contents identify a feed, because its URL, its file name
// and its position on the command line all change.

import { normalizeSearchText } from '@shoreline/shared';
import { intersection, union } from 'd3-array';
import type {
  FeedRecords,
  RealtimeConfig,
} from '../../../db/tables/feedRecords';
import type { ImportContext } from '../../regions/types';

const MAX_SLUG_LENGTH = 40;
const MIN_SIMILARITY = 0.5;

interface FeedContents {
  agencies: { name: string }[];
  stops: { id: string; name: string }[];
  routes: { id: string }[];
}

export interface StoredFeed extends FeedContents {
  name: string;
  realtimeConfig: RealtimeConfig;
}

/** Returns the latest version of each of the region's feeds. */
export async function loadStoredFeeds({
  db,
  regionId,
}: ImportContext): Promise<StoredFeed[]> {
  const rows = await db
    .selectFrom('transit_feeds')
    .distinctOn('name')
    .select(['id', 'name', 'agencies', 'realtime_config as realtimeConfig'])
    .where('region_id', '=', regionId)
    .orderBy('name')
    .orderBy('first_service_day', 'desc')
    .execute();
  const feeds: StoredFeed[] = [];
  for (const { id, ...row } of rows) {
    const stops = await db
      .selectFrom('transit_stops')
      .select(['id', 'name'])
      .where('feed_id', '=', id)
      .execute();
    const routes = await db
      .selectFrom('transit_routes')
      .select('id')
      .where('feed_id', '=', id)
      .execute();
    feeds.push({ ...row, stops, routes });
  }
  return feeds;
}

function toSlug(agencyName: string): string {
  const slug = normalizeSearchText(agencyName).replaceAll(' ', '-');
  return slug.slice(0, MAX_SLUG_LENGTH) || 'feed';
}

/** Returns the Jaccard index of the agencies plus that of the stops and routes, from 0 to 2. */
function getSimilarity(first: FeedContents, second: FeedContents): number {
  function getJaccardIndex(listKeys: (feed: FeedContents) => string[]) {
    const keyLists = [listKeys(first), listKeys(second)];
    return intersection(...keyLists).size / union(...keyLists).size;
  }
  return (
    getJaccardIndex(feed => feed.agencies.map(({ name }) => toSlug(name))) +
    getJaccardIndex(feed => [
      ...feed.stops.map(({ id, name }) => `stop ${id} ${name}`),
      ...feed.routes.map(({ id }) => `route ${id}`),
    ])
  );
}

/** Returns the stored feed that each of `feeds` is a version of. The most similar pairs match first. */
export function matchStoredFeeds(
  feeds: FeedRecords[],
  storedFeeds: StoredFeed[]
): Map<FeedRecords, StoredFeed> {
  const pairs = feeds
    .flatMap(feed =>
      storedFeeds.map(storedFeed => ({
        feed,
        storedFeed,
        similarity: getSimilarity(feed, storedFeed),
      }))
    )
    .filter(pair => pair.similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  const matches = new Map<FeedRecords, StoredFeed>();
  const unmatchedFeeds = new Set(storedFeeds);
  for (const { feed, storedFeed } of pairs) {
    if (!matches.has(feed) && unmatchedFeeds.delete(storedFeed)) {
      matches.set(feed, storedFeed);
    }
  }
  return matches;
}

/** Returns `REGION.AGENCY`, with a number when `usedNames` contains that. */
export function createFeedName(
  regionName: string,
  { agencies }: FeedContents,
  usedNames: string[]
): string {
  const baseName = `${regionName}.${toSlug(agencies[0].name)}`;
  let name = baseName;
  for (let number = 2; usedNames.includes(name); number++) {
    name = `${baseName}.${number}`;
  }
  return name;
}
