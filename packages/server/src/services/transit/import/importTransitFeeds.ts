import type { FeedRecords, StopRecord } from '../../../db/tables/feedRecords';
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
import { formatIsoDate, getServiceDay, isFeedExpired } from '../serviceDays';
import { getFeedNames } from './getFeedNames';
import { GtfsArchive } from './GtfsArchive';
import { readFeed } from './readFeed';
import { writeFeed } from './writeFeed';

const BOUNDS_MARGIN_M = 1000;

type FeedFile = FeedSource & { filePath: string };

function listPeriodWarnings(feed: FeedRecords, nowSec: number): string[] {
  if (isFeedExpired(feed, nowSec)) {
    return [
      `the feed expired on ${formatIsoDate(feed.lastServiceDay)}; the app will say that the timetable is out of date`,
    ];
  }
  if (getServiceDay(nowSec, feed.timeZone) < feed.firstServiceDay) {
    return [
      `the feed has no service before ${formatIsoDate(feed.firstServiceDay)}`,
    ];
  }
  return [];
}

async function readFeedFile(
  { clipBounds, reportProgress }: ImportContext,
  { filePath, gtfsSource, ...realtimeConfig }: FeedFile,
  nowMs: number
) {
  const addSource = (message: string) =>
    `${describeSource(gtfsSource)}: ${message}`;
  try {
    const archive = await GtfsArchive.open(filePath, (fileName, fraction) =>
      reportProgress(`Reading ${fileName}`, fraction)
    );
    const records = await readFeed(archive, clipBounds);
    const warnings = [
      ...listPeriodWarnings(records, nowMs / 1000),
      ...archive.listWarnings(),
    ];
    return { records, realtimeConfig, warnings: warnings.map(addSource) };
  } catch (error) {
    if (!(error instanceof RegionImportError)) throw error;
    throw new RegionImportError(addSource(error.message), { cause: error });
  }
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

function getCoverageBounds(
  stops: StopRecord[],
  clipBounds: BoundingBox | null
): BoundingBox {
  // Some feeds write 0,0 for a stop whose position is unknown.
  const coveredStops = stops.filter(stop =>
    clipBounds
      ? containsCoordinates(clipBounds, stop)
      : stop.lat !== 0 || stop.lon !== 0
  );
  if (coveredStops.length === 0) {
    throw new RegionImportError('stops.txt gives every stop the position 0,0');
  }
  return getBoundsAround(coveredStops, BOUNDS_MARGIN_M);
}

/** Replaces the feeds of the context's region with `feedFiles`, which must not be empty. */
export async function importTransitFeeds(
  context: ImportContext,
  feedFiles: FeedFile[],
  nowMs: number
): Promise<ImportSummary & { bounds: BoundingBox }> {
  const feeds = [];
  for (const feedFile of feedFiles) {
    feeds.push(await readFeedFile(context, feedFile, nowMs));
  }
  const feedNames = getFeedNames(
    context.regionName,
    feeds.map(({ records }) => records.agencies[0].name)
  );

  await context.db
    .deleteFrom('transit_feeds')
    .where('region_id', '=', context.regionId)
    .execute();
  let tripCount = 0;
  for (const [index, { records, realtimeConfig }] of feeds.entries()) {
    await writeFeed(context, feedNames[index], records, realtimeConfig);
    context.reportProgress('Writing timetables', (index + 1) / feeds.length);
    tripCount += countTrips(records);
  }

  const stops = feeds.flatMap(({ records }) => listServedStops(records));
  return {
    countByLabel: { 'transit stops': stops.length, trips: tripCount },
    warnings: feeds.flatMap(feed => feed.warnings),
    bounds: getCoverageBounds(stops, context.clipBounds),
  };
}
