import type {
  CalendarRecord,
  InSeatLinks,
  RouteRecord,
} from '../../../db/tables/feedRecords';
import { DAY_SEC } from '../serviceDays';
import type { GtfsArchive, GtfsTable } from './GtfsArchive';
import { createLineError, GtfsRowError, type GtfsRow } from './GtfsRow';
import type { GtfsFile } from './parseRows';
import { TRANSFERS_FILE } from './readStops';

const TRIPS_FILE: GtfsFile = {
  name: 'trips.txt',
  requiredColumns: ['trip_id', 'route_id', 'service_id'],
};
const FREQUENCIES_FILE: GtfsFile = {
  name: 'frequencies.txt',
  requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
  presence: 'optional',
};
const MAX_FREQUENCY_START_COUNT = 2_000_000;
const IN_SEAT_TRANSFER_TYPE = 4;

export interface TripRecord {
  id: string;
  routeId: string;
  serviceId: string;
  directionId: number | null;
  headsign: string;
  /** Empty when the trip has no shape. */
  shapeId: string;
  /** The start times that frequencies.txt generates, which replace the trip's own. */
  frequencyStartOffsetsSec: Set<number> | null;
  linkedTripIds?: InSeatLinks;
}

/** `end_time` is exclusive. */
function listStartOffsetsSec(row: GtfsRow): number[] {
  const startSec = row.getTimeSec('start_time');
  const endSec = row.getTimeSec('end_time');
  const headwaySec = row.getInteger('headway_secs', 1);
  const durationSec = endSec - startSec + (endSec < startSec ? DAY_SEC : 0);
  return Array.from(
    { length: Math.max(1, Math.ceil(durationSec / headwaySec)) },
    (_value, index) => startSec + index * headwaySec
  );
}

function addFrequencies(
  archive: GtfsArchive,
  { recordById, invalidIds }: GtfsTable<TripRecord>
): Promise<void> {
  let startCount = 0;
  return archive.readRows(
    FREQUENCIES_FILE,
    row => {
      const trip = row.getReference('trip_id', recordById);
      trip.frequencyStartOffsetsSec ??= new Set();
      for (const startOffsetSec of listStartOffsetsSec(row)) {
        trip.frequencyStartOffsetsSec.add(startOffsetSec);
        startCount++;
      }
      if (startCount > MAX_FREQUENCY_START_COUNT) {
        throw createLineError(
          row.fileName,
          row.lineNumber,
          `the file generates more than ${MAX_FREQUENCY_START_COUNT} trips`
        );
      }
    },
    row => {
      const tripId = row.getText('trip_id');
      if (recordById.delete(tripId)) invalidIds.add(tripId);
    }
  );
}

function addInSeatTransfers(
  archive: GtfsArchive,
  { recordById }: GtfsTable<TripRecord>
): Promise<void> {
  const getLinks = (trip: TripRecord) =>
    (trip.linkedTripIds ??= { previous: [], next: [] });
  return archive.readRows(TRANSFERS_FILE, row => {
    if (Number(row.getText('transfer_type')) !== IN_SEAT_TRANSFER_TYPE) return;
    const fromTrip = recordById.get(row.getText('from_trip_id'));
    const toTrip = recordById.get(row.getText('to_trip_id'));
    if (!fromTrip || !toTrip) return;
    getLinks(fromTrip).next.push(toTrip.id);
    getLinks(toTrip).previous.push(fromTrip.id);
  });
}

export async function readTrips(
  archive: GtfsArchive,
  routeById: Map<string, RouteRecord>,
  calendars: GtfsTable<CalendarRecord>
): Promise<GtfsTable<TripRecord>> {
  const trips = await archive.readRecords<TripRecord>(TRIPS_FILE, row => {
    const serviceId = row.getRequiredText('service_id');
    if (calendars.invalidIds.has(serviceId)) {
      throw new GtfsRowError(
        `service_id "${serviceId}" has an invalid calendar`
      );
    }
    const calendar = calendars.recordById.get(serviceId);
    if (!calendar?.weekdayMask && !calendar?.addedDays.length) {
      archive.addWarning(
        row.fileName,
        row.lineNumber,
        'service_id has no date in either calendar file, so the trip never runs'
      );
    }
    return {
      id: row.getRequiredText('trip_id'),
      routeId: row.getReference('route_id', routeById).id,
      serviceId,
      directionId: row.getOptionalInteger('direction_id'),
      headsign: row.getName('trip_headsign'),
      shapeId: row.getText('shape_id'),
      frequencyStartOffsetsSec: null,
    };
  });
  await addFrequencies(archive, trips);
  await addInSeatTransfers(archive, trips);
  return trips;
}
