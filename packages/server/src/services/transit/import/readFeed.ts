import type { FeedRecords, StopRecord } from '../../../db/tables/feedRecords';
import { containsCoordinates } from '../../regions/boundingBox';
import { RegionImportError, type BoundingBox } from '../../regions/types';
import type { GtfsArchive } from './GtfsArchive';
import { normalizeStopTimes } from './normalizeStopTimes';
import { createPatternBuilder } from './patternBuilder';
import { readAgencies } from './readAgencies';
import { getServicePeriod, readCalendars } from './readCalendars';
import { readRoutes } from './readRoutes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTrips, type TripRecord } from './readTrips';

interface PatternSources {
  trips: TripRecord[];
  stopById: Map<string, StopRecord>;
  serviceIds: Set<string>;
  clipBounds: BoundingBox | null;
}

async function readPatterns(
  archive: GtfsArchive,
  { trips, stopById, serviceIds, clipBounds }: PatternSources
) {
  const store = await readStopTimes(archive, trips, stopById);
  const includedStopIds = new Set(
    [...stopById.values()]
      .filter(stop => !clipBounds || containsCoordinates(clipBounds, stop))
      .map(stop => stop.id)
  );
  const builder = createPatternBuilder();
  trips.forEach((trip, tripIndex) => {
    if (!serviceIds.has(trip.serviceId)) return;
    const rows = store.listStopTimes(tripIndex);
    if (!rows.some(row => includedStopIds.has(row.stopId))) return;
    const stopTimes = normalizeStopTimes(rows, stopById, archive);
    if (stopTimes.length >= 2) builder.addTrip(trip, stopTimes);
  });

  const patterns = builder.listPatterns();
  if (patterns.length > 0) return patterns;
  throw new RegionImportError(
    clipBounds
      ? 'stop_times.txt has no trip that calls inside --bbox'
      : 'stop_times.txt has no trip with a known service_id and two timed calls'
  );
}

/** Reads and validates a feed. With `clipBounds`, it keeps the trips that call inside them, with all their calls. */
export async function readFeed(
  archive: GtfsArchive,
  clipBounds: BoundingBox | null
): Promise<FeedRecords> {
  const { agencies, timeZone } = await readAgencies(archive);
  const stopById = await readStops(archive);
  const routeById = await readRoutes(archive, agencies[0].id);
  const calendarById = await readCalendars(archive);
  const trips = await readTrips(archive, routeById, calendarById);
  const patterns = await readPatterns(archive, {
    trips,
    stopById,
    serviceIds: new Set(calendarById.keys()),
    clipBounds,
  });
  const usedServiceIds = new Set(trips.map(trip => trip.serviceId));
  const calendars = [...calendarById.values()].filter(({ id }) =>
    usedServiceIds.has(id)
  );
  return {
    ...getServicePeriod(calendars),
    timeZone,
    agencies,
    stops: [...stopById.values()],
    routes: [...routeById.values()],
    calendars,
    patterns,
  };
}
