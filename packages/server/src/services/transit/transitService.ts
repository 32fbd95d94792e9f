import type {
  Coordinates,
  DeparturesQuery,
  DeparturesResponse,
  NearbyStop,
  Place,
  Route,
  TimeZone,
  TransitAgency,
  TransitStopsResponse,
  Trip,
  TripSegment,
} from '@shoreline/shared';
import type { Logger } from 'pino';
import { ApiError } from '../../ApiError';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { visitInSlices } from '../../timeSlices';
import type { RegionService } from '../regions/regionService';
import type { Region } from '../regions/types';
import type { RouteDestination } from '../routing/types';
import { toStopPlace, toTransitStop } from './describeStop';
import { describeTimeZone } from './describeTimeZone';
import { describeJoinedTrip } from './inSeatTransfers';
import { listDepartures, listServiceDepartures } from './listDepartures';
import { findRun } from './liveTimetable';
import {
  getVersionAt,
  isCurrentVersion,
  listStopVersions,
} from './network/feedVersions';
import { createNetworkStore } from './network/networkStore';
import { getGtfsId } from './network/stops';
import type { Feed, Stop, TransitNetwork } from './network/types';
import { planJourneys } from './planning/planJourneys';
import type { JourneyQuery, WalkingRouter } from './planning/types';
import { createRealtimeCache } from './realtime/realtimeCache';
import { isFeedExpired } from './serviceDays';
import { toStopDestination } from './stationAccess';

const NEARBY_SERVICE_COUNT = 3;
/** Limits the work for a large radius. */
const MAX_STOPS_WITH_DEPARTURES = 80;

interface TransitDependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
  regions: RegionService;
  routing: WalkingRouter;
}

export function createTransitService(dependencies: TransitDependencies) {
  const { db, clock, regions, routing } = dependencies;
  const networks = createNetworkStore(db, regions);
  const { getRealtimeState, listRealtimeStatuses } =
    createRealtimeCache(dependencies);

  /** Returns `timestamp`, or else the current time, in epoch seconds. */
  function getTimeSec(timestamp?: string): number {
    const timeMs = timestamp ? Date.parse(timestamp) : clock.getNowMs();
    return Math.floor(timeMs / 1000);
  }

  function findStopVersions(feed: Feed | undefined, gtfsId: string) {
    return feed ? listStopVersions(feed, gtfsId, getTimeSec()) : [];
  }

  async function describeNearbyStop(
    station: Stop,
    center: Coordinates,
    includesDepartures: boolean
  ): Promise<NearbyStop> {
    const nowSec = getTimeSec();
    const stop = toTransitStop(station, center, nowSec);
    if (!includesDepartures || stop.isOutOfService) return stop;
    const departures = listServiceDepartures(
      listStopVersions(station.feed, stop.gtfsId, nowSec),
      await getRealtimeState(station.feed),
      nowSec,
      NEARBY_SERVICE_COUNT
    );
    return { departures, ...stop };
  }

  /** Returns the stops nearest first, with those that are out of service last. */
  async function findStops(
    network: TransitNetwork,
    center: Coordinates,
    radiusM: number
  ): Promise<TransitStopsResponse> {
    const nowSec = getTimeSec();
    const nearbyStops = network
      .findNearbyStations(center, radiusM)
      .filter(stop => isCurrentVersion(stop.feed, nowSec));
    const feeds =
      nearbyStops.length > 0
        ? nearbyStops.map(stop => stop.feed)
        : network.feeds;
    const stops = await Promise.all(
      nearbyStops.map((stop, index) =>
        describeNearbyStop(stop, center, index < MAX_STOPS_WITH_DEPARTURES)
      )
    );
    const timeZoneName = feeds.at(0)?.timeZone;
    return {
      timeZone: timeZoneName
        ? describeTimeZone(timeZoneName, nowSec)
        : undefined,
      stops: stops.sort(
        (first, second) =>
          Number(first.isOutOfService) - Number(second.isOutOfService)
      ),
      isTimetableExpired: feeds.some(feed =>
        isFeedExpired(getVersionAt(feed, nowSec), nowSec)
      ),
    };
  }

  async function findDepartures(
    feed: Feed | undefined,
    gtfsId: string,
    { from, limit, line, edge, includeTripId = [] }: DeparturesQuery
  ): Promise<DeparturesResponse> {
    const stopVersions = findStopVersions(feed, gtfsId);
    if (stopVersions.length === 0)
      throw new ApiError(
        'not_found',
        `Unknown gtfsId "${gtfsId}". Its form is FEED:STOP_ID`
      );
    const realtime = await getRealtimeState(stopVersions[0].feed);
    return listDepartures(stopVersions, realtime, {
      fromSec: getTimeSec(from),
      limit,
      line,
      edge,
      includedRunIds: [includeTripId].flat(),
    });
  }

  async function getTrip(
    feed: Feed | undefined,
    tripId: string,
    segment: TripSegment = {}
  ): Promise<Trip> {
    if (feed) {
      const realtime = await getRealtimeState(feed);
      const run = findRun(feed, tripId, realtime);
      if (run) return describeJoinedTrip(run, realtime, segment);
    }
    throw new ApiError('not_found', `Unknown tripId "${tripId}"`);
  }

  function listAgencies({ feeds }: TransitNetwork): TransitAgency[] {
    const agencyByName = new Map(
      feeds
        .flatMap(feed => feed.agencies)
        .map(({ name, url }) => [name, { name, url }])
    );
    return [...agencyByName.values()];
  }

  /** Returns a place for each station or stop of the feeds of `region`, also beyond its streets. */
  async function listStopPlaces(region: Region): Promise<Place[]> {
    const { stations } = await networks.getCurrentNetwork(region);
    const nowSec = getTimeSec();
    const places: Place[] = [];
    await visitInSlices(stations, station => {
      const [version] = listStopVersions(
        station.feed,
        getGtfsId(station),
        nowSec
      );
      if (version === station) places.push(toStopPlace(station));
    });
    return places;
  }

  function findStopPlace(feed: Feed | undefined, gtfsId: string): Place | null {
    const stop = findStopVersions(feed, gtfsId).at(0);
    return stop ? toStopPlace(stop) : null;
  }

  function findStopDestination(
    feed: Feed | undefined,
    gtfsId: string
  ): RouteDestination | null {
    const stop = findStopVersions(feed, gtfsId).at(0);
    return stop ? toStopDestination(stop) : null;
  }

  const queryStops = networks.defineQuery(findStops);
  const queryAgencies = networks.defineQuery(listAgencies);
  const queryJourneys = networks.defineQuery((network, query: JourneyQuery) =>
    planJourneys(query, { network, routing, getRealtimeState })
  );
  const queryZoneName = networks.defineQuery(
    ({ feeds }) => feeds.at(0)?.timeZone
  );

  /** Returns the journeys that save time or much walking over `query.walkingRoute`, recommended first. */
  async function findJourneys(query: JourneyQuery): Promise<Route[]> {
    const region = await regions.findTransitRegion(query.origin);
    return region ? queryJourneys(region, query) : [];
  }

  /** Returns the time zone of the agencies that cover `point`, or undefined when none does. */
  async function findTimeZone(
    point: Coordinates,
    epochSec = getTimeSec()
  ): Promise<TimeZone | undefined> {
    const region = await regions.findTransitRegion(point);
    const zoneName = region && (await queryZoneName(region));
    return zoneName ? describeTimeZone(zoneName, epochSec) : undefined;
  }

  return {
    findStops: async (center: Coordinates, radiusM: number) =>
      queryStops(await regions.requireTransitRegion(center), center, radiusM),
    findDepartures: networks.defineFeedQuery(findDepartures),
    getTrip: networks.defineFeedQuery(getTrip),
    listAgencies: async (point: Coordinates) =>
      queryAgencies(await regions.requireTransitRegion(point)),
    listStopPlaces,
    findStopPlace: networks.defineFeedQuery(findStopPlace),
    findStopDestination: networks.defineFeedQuery(findStopDestination),
    findJourneys,
    findTimeZone,
    listRealtimeStatuses,
  };
}

export type TransitService = ReturnType<typeof createTransitService>;
