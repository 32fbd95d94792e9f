import type {
  CalendarRecord,
  FeedRecords,
  StopRecord,
} from '../../../db/tables/feedRecords';
import { containsCoordinates } from '../../regions/boundingBox';
import { RegionImportError, type BoundingBox } from '../../regions/types';
import { addBusDirections } from './addBusDirections';
import { addShapes } from './addShapes';
import type { GtfsArchive, GtfsTable } from './GtfsArchive';
import { enforceLossLimit } from './lossLimit';
import { normalizeStopTimes } from './normalizeStopTimes';
import { createPatternBuilder } from './patternBuilder';
import { readAgencies } from './readAgencies';
import { readBookingRules } from './readBookingRules';
import {
  getServicePeriod,
  readCalendars,
  readFeedStartDay,
} from './readCalendars';
import { readRoutes } from './readRoutes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTrips, type TripRecord } from './readTrips';

interface PatternSources {
  trips: GtfsTable<TripRecord>;
  stops: GtfsTable<StopRecord>;
  calendars: GtfsTable<CalendarRecord>;
  clipBounds: BoundingBox | null;
}

async function readPatterns(
  archive: GtfsArchive,
  { trips, stops, calendars, clipBounds }: PatternSources
) {
  const { store, invalidTripIds } = await readStopTimes(archive, trips, stops);
  const includedStopIds = new Set(
    [...stops.recordById.values()]
      .filter(stop => !clipBounds || containsCoordinates(clipBounds, stop))
      .map(stop => stop.id)
  );
  const builder = createPatternBuilder(await readBookingRules(archive));
  const incompleteTripIds: string[] = [];
  const skippedStopIds = new Set<string>();
  [...trips.recordById.values()].forEach((trip, tripIndex) => {
    if (invalidTripIds.has(trip.id)) return;
    if (!calendars.recordById.has(trip.serviceId)) return;
    const rows = store.listStopTimes(tripIndex);
    const omittedRows = rows.filter(row => stops.invalidIds.has(row.stopId));
    for (const { stopId } of omittedRows) skippedStopIds.add(stopId);
    if (rows.length - omittedRows.length < 2) {
      incompleteTripIds.push(trip.id);
      if (omittedRows.length > 0) invalidTripIds.add(trip.id);
    }
    if (!rows.some(row => includedStopIds.has(row.stopId))) return;
    const stopTimes = normalizeStopTimes(rows, stops, archive);
    if (!stopTimes) invalidTripIds.add(trip.id);
    else if (stopTimes.length >= 2) builder.addTrip(trip, stopTimes);
  });
  archive.addIdWarning(
    'trip_id',
    incompleteTripIds,
    'stop_times.txt has fewer than two usable calls; the trip is omitted'
  );

  enforceLossLimit(
    'stops',
    skippedStopIds.size,
    skippedStopIds.size + stops.recordById.size
  );
  enforceLossLimit(
    'trips',
    invalidTripIds.size,
    new Set([...trips.recordById.keys(), ...invalidTripIds]).size
  );
  const patterns = builder.listPatterns();
  if (patterns.length > 0) {
    return { patterns, skippedTripCount: invalidTripIds.size };
  }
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
) {
  const { agencies, timeZone } = await readAgencies(archive);
  const { stops, pathways } = await readStops(archive);
  const routeById = await readRoutes(archive, agencies[0].id);
  const calendars = await readCalendars(archive);
  const trips = await readTrips(archive, routeById, calendars);
  const { patterns, skippedTripCount } = await readPatterns(archive, {
    trips,
    stops,
    calendars,
    clipBounds,
  });
  const usedServiceIds = new Set(
    [...trips.recordById.values()].map(trip => trip.serviceId)
  );
  const usedCalendars = [...calendars.recordById.values()].filter(({ id }) =>
    usedServiceIds.has(id)
  );
  const { firstServiceDay, lastServiceDay } = getServicePeriod(usedCalendars);
  const declaredStartDay = await readFeedStartDay(archive);
  const records: FeedRecords = {
    firstServiceDay: Math.max(firstServiceDay, declaredStartDay ?? -Infinity),
    lastServiceDay,
    timeZone,
    agencies,
    stops: [...stops.recordById.values()],
    pathways,
    routes: [...routeById.values()],
    calendars: usedCalendars,
    patterns: await addShapes(archive, patterns, stops.recordById),
  };
  addBusDirections(records);
  return { records, skippedTripCount, skippedStopCount: stops.invalidIds.size };
}
