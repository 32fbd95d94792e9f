import type { StoredSource } from '../db/tables/regions';
import type { StoredRegion } from '../services/regionImport/storedRegions';
import { describeSource } from '../services/regions/resolveSource';
import type { listFeedSummaries } from '../services/transit/feedSummaries';

type FeedSummary = Awaited<ReturnType<typeof listFeedSummaries>>[number];

function describeStoredSource(stored: StoredSource | undefined): string {
  if (!stored) return 'no stored source';
  const source = describeSource(stored.source);
  if (!stored.clipBounds) return source;
  const { minLon, minLat, maxLon, maxLat } = stored.clipBounds;
  return `${source} --bbox ${[minLon, minLat, maxLon, maxLat]}`;
}

function describeServicePeriod(feed: FeedSummary): string {
  const { lastServiceDate, remainingDayCount, nextVersionDate } = feed;
  const relativeDate = new Intl.RelativeTimeFormat('en', {
    numeric: 'auto',
  }).format(remainingDayCount, 'day');
  return [
    `last service date ${lastServiceDate} (${relativeDate})`,
    remainingDayCount < 0 && 'EXPIRED',
    nextVersionDate && `a new version starts on ${nextVersionDate}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns advice when a part of `region` has no stored source, as after an import by release 1.1 or earlier. */
export function describeMissingSources(
  { id, name, has_streets, sources }: StoredRegion,
  feeds: FeedSummary[]
): string | null {
  const hasFeeds = feeds.some(({ regionId }) => regionId === id);
  const parts = [
    {
      partName: 'streets',
      option: '--osm',
      isMissing: has_streets && !sources?.osm,
    },
    {
      partName: 'feeds',
      option: '--gtfs',
      isMissing: hasFeeds && !sources?.feeds,
    },
  ].filter(({ isMissing }) => isMissing);
  if (parts.length === 0) return null;
  const partNames = parts.map(({ partName }) => partName).join(' and ');
  const options = parts.map(({ option }) => `${option} PATH_OR_URL`).join(' ');
  return `Region "${name}" has no stored source for its ${partNames}, so region:refresh cannot update them. Import them once more: npm run region:import -- --name "${name}" ${options}`;
}

export function describeRegion(
  region: StoredRegion,
  feeds: FeedSummary[]
): string {
  const { id, name, imported_at, has_streets, sources } = region;
  const importTime = imported_at?.toISOString().slice(0, 16).replace('T', ' ');
  const lines = [importTime ? `${name}, imported ${importTime} UTC` : name];
  if (has_streets)
    lines.push(`  Streets: ${describeStoredSource(sources?.osm)}`);
  for (const feed of feeds.filter(({ regionId }) => regionId === id)) {
    const stored = sources?.feeds?.find(
      ({ feedName }) => feedName === feed.feedName
    );
    lines.push(
      `  Feed ${feed.feedName}: ${describeStoredSource(stored)}`,
      `    ${describeServicePeriod(feed)}`
    );
  }
  const advice = describeMissingSources(region, feeds);
  if (advice) lines.push(`  ${advice}`);
  return lines.join('\n');
}
