import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../../db/database';
import { visitPagedRows } from '../../../db/visitPagedRows';
import { visitInSlices } from '../../../timeSlices';
import { createRadiusSearch } from '../../regions/spatialIndex';
import type { Region } from '../../regions/types';
import { appendValue } from '../../../multimap';
import { clipCalendar, type DayRange } from '../serviceDays';
import { addMappedEntrances } from './addMappedEntrances';
import { addMappedFacts } from './addMappedFacts';
import { appendPatterns, createEmptyCallTable } from './callTable';
import { addLinkedPatterns, findNeighbors, listPatterns } from './connections';
import { createPattern } from './createPattern';
import { toTransitLine } from './lines';
import { listServedCalls } from './stops';
import { TripIndex } from './TripIndex';
import type { Feed, Pattern, Stop, TransitNetwork } from './types';

/** A pattern's row holds all of its trips. */
const PATTERN_PAGE_SIZE = 10;

type FeedRow = Selectable<Tables['transit_feeds']>;

async function loadStops(db: Database, feedId: number, feed: Feed) {
  const query = db
    .selectFrom('transit_stops')
    .selectAll()
    .where('feed_id', '=', feedId);
  await visitPagedRows(query, 'id', row => {
    if (row.spoken_name) feed.spokenNameByName.set(row.name, row.spoken_name);
    feed.stopById.set(row.id, {
      id: row.id,
      kind: row.kind,
      name: row.name,
      spokenName: row.spoken_name,
      lat: row.lat,
      lon: row.lon,
      parentId: row.parent_id,
      platformCode: row.platform_code,
      isStepFree: row.is_step_free,
      pathwayAccess: row.pathway_access,
      transferRules: row.transfer_rules,
      facts: row.facts,
      index: 0,
      feed,
      parent: null,
      platforms: [],
      entrances: [],
      calls: [],
      hasRailService: false,
    });
  });
  for (const stop of feed.stopById.values()) {
    stop.parent = feed.stopById.get(stop.parentId ?? '') ?? null;
    if (stop.kind === 'entrance') stop.parent?.entrances.push(stop);
    else stop.parent?.platforms.push(stop);
  }
}

async function loadPathways(db: Database, feedId: number, feed: Feed) {
  const query = db
    .selectFrom('transit_pathways')
    .select([
      'index',
      'from_id as fromId',
      'to_id as toId',
      'traversal_sec as traversalSec',
      'step',
    ])
    .where('feed_id', '=', feedId);
  await visitPagedRows(query, 'index', pathway =>
    appendValue(feed.pathwaysByFromId, pathway.fromId, pathway)
  );
}

async function loadRoutes(db: Database, feedId: number) {
  const routes = await db
    .selectFrom('transit_routes')
    .select([
      'id',
      'agency_id as agencyId',
      'short_name as shortName',
      'long_name as longName',
      'route_type as routeType',
      'color',
    ])
    .where('feed_id', '=', feedId)
    .execute();
  return new Map(
    routes.map(route => [
      route.id,
      { line: toTransitLine(route), patterns: [], ...route },
    ])
  );
}

async function loadCalendars(db: Database, feedId: number, period: DayRange) {
  const calendars = await db
    .selectFrom('transit_calendars')
    .select([
      'id',
      'weekday_mask as weekdayMask',
      'start_day as startDay',
      'end_day as endDay',
      'added_days as addedDays',
      'removed_days as removedDays',
    ])
    .where('feed_id', '=', feedId)
    .execute();
  return new Map(
    calendars.map(calendar => [calendar.id, clipCalendar(calendar, period)])
  );
}

function registerPattern(pattern: Pattern): void {
  pattern.route.patterns.push(pattern);
  const isRail = ['subway', 'train'].includes(pattern.route.line.mode);
  for (const call of pattern.calls) {
    call.stop.calls.push(call);
    call.stop.hasRailService ||= isRail;
  }
  for (const trip of pattern.trips) pattern.feed.tripsById.add(trip);
}

async function loadPatterns(
  db: Database,
  feedId: number,
  feed: Feed,
  period: DayRange
) {
  const calendarById = await loadCalendars(db, feedId, period);
  const query = db
    .selectFrom('transit_patterns')
    .select([
      'index',
      'route_id as routeId',
      'direction_id as directionId',
      'headsign',
      'calls',
      'shape',
      'timings',
    ])
    .where('feed_id', '=', feedId);
  await visitPagedRows(
    query,
    'index',
    record => registerPattern(createPattern(feed, record, calendarById)),
    PATTERN_PAGE_SIZE
  );
}

/** Returns the days on which `row` applies. `rows` is in order of `first_service_day`. */
function getVersionPeriod(row: FeedRow, rows: FeedRow[]): DayRange {
  const versions = rows.filter(({ name }) => name === row.name);
  const index = versions.indexOf(row);
  return {
    firstDay: index > 0 ? row.first_service_day : -Infinity,
    lastDay: (versions.at(index + 1)?.first_service_day ?? Infinity) - 1,
  };
}

async function loadFeed(
  db: Database,
  row: FeedRow,
  period: DayRange
): Promise<Feed> {
  const feed: Feed = {
    name: row.name,
    timeZone: row.time_zone,
    firstServiceDay: row.first_service_day,
    lastServiceDay: row.last_service_day,
    versions: [],
    agencies: row.agencies,
    realtimeConfig: row.realtime_config,
    stopById: new Map(),
    pathwaysByFromId: new Map(),
    spokenNameByName: new Map(),
    routeById: await loadRoutes(db, row.id),
    tripsById: new TripIndex(),
  };
  await loadStops(db, row.id, feed);
  await loadPathways(db, row.id, feed);
  await loadPatterns(db, row.id, feed, period);
  await visitInSlices(listPatterns(feed), addLinkedPatterns);
  return feed;
}

export async function loadNetwork(
  db: Database,
  region: Region
): Promise<TransitNetwork> {
  const rows = await db
    .selectFrom('transit_feeds')
    .selectAll()
    .where('region_id', '=', region.id)
    .orderBy('name')
    .orderBy('first_service_day')
    .execute();
  const feeds: Feed[] = [];
  for (const row of rows) {
    feeds.push(await loadFeed(db, row, getVersionPeriod(row, rows)));
  }
  for (const feed of feeds) {
    feed.versions = feeds.filter(({ name }) => name === feed.name);
  }

  const stops = feeds.flatMap(feed => [...feed.stopById.values()]);
  for (const [index, stop] of stops.entries()) stop.index = index;
  const servedStops: Stop[] = [];
  await visitInSlices(stops, stop => {
    if (listServedCalls(stop).length > 0) servedStops.push(stop);
  });
  const stations = servedStops.filter(stop => !stop.parent);
  const findNearbyStations = createRadiusSearch(stations);
  await addMappedEntrances(db, region, findNearbyStations);
  const findNearbyPlatforms = createRadiusSearch(
    servedStops.filter(stop => stop.calls.length > 0)
  );
  await addMappedFacts(db, region, findNearbyPlatforms);
  return {
    regionBounds: region.bounds,
    feeds,
    stops,
    neighbors: await findNeighbors(stops, findNearbyPlatforms, region.bounds),
    callTable: appendPatterns(
      createEmptyCallTable(stops.length),
      feeds.flatMap(listPatterns)
    ),
    stations,
    findNearbyStations,
    findNearbyPlatforms,
  };
}
