import type { StopRecord } from '../../../db/tables/feedRecords';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import type { GtfsFile } from './parseRows';
import type { TripRecord } from './readTrips';
import { BLANK_TIME, StopTimeStore } from './StopTimeStore';

export const STOP_TIMES_FILE: GtfsFile = {
  name: 'stop_times.txt',
  requiredColumns: [
    'trip_id',
    'arrival_time',
    'departure_time',
    'stop_id',
    'stop_sequence',
  ],
};

/** The `pickup_type` and `drop_off_type` that forbids it. Types 2 and 3 allow it on request. */
const NOT_AVAILABLE_TYPE = 1;

/** GTFS-Flex rows describe service by reservation, which has no fixed calls. */
function isOnDemandRow(row: GtfsRow): boolean {
  return row.getText('start_pickup_drop_off_window') !== '';
}

/** Returns a store whose trip indexes are those of `trips`. */
export async function readStopTimes(
  archive: GtfsArchive,
  trips: TripRecord[],
  stopById: Map<string, StopRecord>
): Promise<StopTimeStore> {
  const store = new StopTimeStore(trips.length);
  const tripIndexById = new Map(trips.map((trip, index) => [trip.id, index]));
  await archive.readRows(STOP_TIMES_FILE, row => {
    const tripIndex = row.getReference('trip_id', tripIndexById);
    if (isOnDemandRow(row)) return;
    const arrivalSec = row.getOptionalTimeSec('arrival_time');
    const departureSec = row.getOptionalTimeSec('departure_time');
    store.addStopTime(tripIndex, {
      lineNumber: row.lineNumber,
      stopId: row.getReference('stop_id', stopById).id,
      stopSequence: row.getInteger('stop_sequence'),
      headsign: row.getText('stop_headsign'),
      allowsPickup:
        row.getOptionalInteger('pickup_type') !== NOT_AVAILABLE_TYPE,
      allowsDropOff:
        row.getOptionalInteger('drop_off_type') !== NOT_AVAILABLE_TYPE,
      arrivalSec: arrivalSec ?? departureSec ?? BLANK_TIME,
      departureSec: departureSec ?? arrivalSec ?? BLANK_TIME,
    });
  });
  return store;
}
