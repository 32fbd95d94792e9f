import type { Coordinates } from '@shoreline/shared';
import { difference, sum } from 'd3-array';
import { sql } from 'kysely';
import type {
  FeedRecords,
  RealtimeConfig,
  StopRecord,
} from '../../../db/tables/feedRecords';
import {
  containsCoordinates,
  getBoundsAround,
} from '../../regions/boundingBox';
import { describeSource } from '../../regions/resolveSource';
import {
  RegionImportError,
  type BoundingBox,
  type FeedSource,
  type ImportContext,
  type ImportSummary,
} from '../../regions/types';
import {
  createFeedName,
  loadStoredFeeds,
  matchStoredFeeds,
  type StoredFeed,
} from './feedIdentity';
import { GtfsArchive } from './GtfsArchive';
import { readFeed } from './readFeed';
import { replaceFeedVersions } from './replaceFeedVersions';

const BOUNDS_MARGIN_M = 1000;
const REALTIME_OPTION_NAMES: (keyof RealtimeConfig)[] = [
  'tripUpdatesUrl',
  'vehiclePositionsUrl',
  'alertsUrl',
  'authHeader',
  'refreshIntervalSec',
];

type FeedFile = FeedSource & { filePath: string };

/** A stored feed that the import leaves unchanged. */
interface KeptFeed {
  keepFeedName: string;
}

type ParsedFeed = Awaited<ReturnType<typeof readFeedFile>>;

interface FeedImportSummary extends ImportSummary {
  bounds: BoundingBox;
  /** In the order of the inputs. */
  feedNames: string[];
}

async function readFeedFile(
  { clipBounds, reportProgress }: ImportContext,
  source: FeedFile
) {
  let archive: GtfsArchive | undefined;
  try {
    archive = await GtfsArchive.open(source.filePath, (fileName, fraction) =>
      reportProgress(`Reading ${fileName}`, fraction)
    );
    const result = await readFeed(archive, clipBounds);
    return { ...result, source, warnings: archive.listWarnings() };
  } catch (error) {
    if (!(error instanceof RegionImportError)) throw error;
    const lines = [
      `${describeSource(source.gtfsSource)}: ${error.message}`,
      ...(archive?.describeInvalidRows() ?? []),
    ];
    throw new RegionImportError(lines.join('\n  '), { cause: error });
  }
}

/** Each option of `source` replaces the stored one, and the others stay. */
function mergeRealtimeConfig(
  source: FeedSource,
  storedFeed: StoredFeed | undefined
): RealtimeConfig {
  const stored = source.resetsRealtime ? {} : storedFeed?.realtimeConfig;
  return Object.fromEntries(
    REALTIME_OPTION_NAMES.map(name => [name, source[name] ?? stored?.[name]])
  );
}

function listServedStops({ stops, patterns }: FeedRecords): StopRecord[] {
  const stopIds = new Set(
    patterns.flatMap(pattern => pattern.calls.map(call => call.stopId))
  );
  return stops.filter(stop => stopIds.has(stop.id));
}

function countTrips({ patterns }: FeedRecords): number {
  const timings = patterns.flatMap(pattern => pattern.timings);
  return new Set(timings.flatMap(timing => timing.trips.map(trip => trip.id)))
    .size;
}

async function loadCoverageBounds(
  { db, clipBounds }: ImportContext,
  importedStops: Coordinates[],
  keptNames: string[]
): Promise<BoundingBox> {
  const keptStops = await db
    .selectFrom('transit_stops')
    .innerJoin('transit_feeds', 'transit_feeds.id', 'feed_id')
    .select(['lat', 'lon'])
    .where('transit_feeds.name', '=', sql<string>`ANY(${keptNames})`)
    .where(sql<boolean>`(lat, lon) <> (0, 0)`)
    .execute();
  const coveredStops = [...importedStops, ...keptStops].filter(
    stop => !clipBounds || containsCoordinates(clipBounds, stop)
  );
  return getBoundsAround(coveredStops, BOUNDS_MARGIN_M);
}

function countRecords(feeds: ParsedFeed[]): ImportSummary['countByLabel'] {
  const skippedStopCount = sum(feeds, feed => feed.skippedStopCount);
  const skippedTripCount = sum(feeds, feed => feed.skippedTripCount);
  return {
    'transit stops': sum(feeds, feed => listServedStops(feed.records).length),
    trips: sum(feeds, feed => countTrips(feed.records)),
    ...(skippedStopCount > 0 && { 'skipped stops': skippedStopCount }),
    ...(skippedTripCount > 0 && { 'skipped trips': skippedTripCount }),
  };
}

/** Makes `inputs`, which must not be empty, the feeds of the context's region. */
export async function importTransitFeeds(
  context: ImportContext,
  inputs: (FeedFile | KeptFeed)[],
  nowMs: number
): Promise<FeedImportSummary> {
  const { db, regionName } = context;
  const entries: (ParsedFeed | KeptFeed)[] = [];
  for (const input of inputs) {
    entries.push(
      'keepFeedName' in input ? input : await readFeedFile(context, input)
    );
  }
  const feeds = entries.filter(entry => 'records' in entry);
  const keptNames = entries.flatMap(entry =>
    'keepFeedName' in entry ? entry.keepFeedName : []
  );
  const storedFeeds = await loadStoredFeeds(context);
  const storedNames = storedFeeds.map(feed => feed.name);
  const matches = matchStoredFeeds(
    feeds.map(feed => feed.records),
    storedFeeds.filter(feed => !keptNames.includes(feed.name))
  );

  const feedNames: string[] = [];
  const warnings: string[] = [];

  async function saveFeed(feed: ParsedFeed): Promise<string> {
    const { records, source } = feed;
    const storedFeed = matches.get(records);
    const newName =
      inputs.length === 1
        ? regionName
        : createFeedName(regionName, records, [...storedNames, ...feedNames]);
    const name = storedFeed?.name ?? newName;
    const realtimeConfig = mergeRealtimeConfig(source, storedFeed);
    const periodWarnings = await replaceFeedVersions(
      context,
      { name, records, realtimeConfig },
      nowMs / 1000
    );
    for (const warning of [...periodWarnings, ...feed.warnings]) {
      warnings.push(`${describeSource(source.gtfsSource)}: ${warning}`);
    }
    return name;
  }

  for (const entry of entries) {
    feedNames.push(
      'keepFeedName' in entry ? entry.keepFeedName : await saveFeed(entry)
    );
  }
  for (const name of difference(storedNames, feedNames)) {
    await db.deleteFrom('transit_feeds').where('name', '=', name).execute();
  }
  const matchedNames = [...matches.values()].map(feed => feed.name);
  for (const name of difference(storedNames, keptNames, matchedNames)) {
    warnings.push(
      `the previous feed "${name}" is removed with its realtime options, because no --gtfs has its agency or stops`
    );
  }

  const stops = feeds.flatMap(feed => listServedStops(feed.records));
  return {
    countByLabel: countRecords(feeds),
    warnings,
    bounds: await loadCoverageBounds(context, stops, keptNames),
    feedNames,
  };
}
