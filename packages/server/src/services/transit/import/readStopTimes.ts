import type { StopRecord } from '../../../db/tables/feedRecords';
import type { GtfsArchive, GtfsTable } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import type { GtfsFile } from './parseRows';
import type { TripRecord } from './readTrips';
import { BLANK_TIME, StopTimeStore, type StopTime } from './StopTimeStore';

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

const MAX_SERVICE_CODE = 3;
/** GTFS-Flex rows describe on-demand service, which has no fixed calls. */
const ON_DEMAND_COLUMNS = [
  'location_id',
  'location_group_id',
  'start_pickup_drop_off_window',
];

/** An undefined code means regular service. */
function getServiceCode(row: GtfsRow, column: string): number {
  const code = row.getOptionalInteger(column) ?? 0;
  return code <= MAX_SERVICE_CODE ? code : 0;
}

function parseStopTime(row: GtfsRow, stops: GtfsTable<StopRecord>): StopTime {
  const stopId = row.getRequiredText('stop_id');
  const arrivalSec = row.getOptionalTimeSec('arrival_time');
  const departureSec = row.getOptionalTimeSec('departure_time');
  return {
    lineNumber: row.lineNumber,
    stopId: stops.invalidIds.has(stopId)
      ? stopId
      : row.getReference('stop_id', stops.recordById).id,
    stopSequence: row.getInteger('stop_sequence'),
    headsign: row.getText('stop_headsign'),
    pickupCode: getServiceCode(row, 'pickup_type'),
    dropOffCode: getServiceCode(row, 'drop_off_type'),
    bookingRuleId:
      row.getText('pickup_booking_rule_id') ||
      row.getText('drop_off_booking_rule_id'),
    arrivalSec: arrivalSec ?? departureSec ?? BLANK_TIME,
    departureSec: departureSec ?? arrivalSec ?? BLANK_TIME,
  };
}

/**
 * The trip indexes of the returned store follow the order of `trips.recordById`.
 * An invalid row invalidates its trip. A call at an invalid stop is stored like any other.
 */
export async function readStopTimes(
  archive: GtfsArchive,
  trips: GtfsTable<TripRecord>,
  stops: GtfsTable<StopRecord>
) {
  const tripIds = [...trips.recordById.keys()];
  const tripIndexById = new Map(tripIds.map((id, index) => [id, index]));
  const store = new StopTimeStore(tripIds.length);
  const invalidTripIds = new Set(trips.invalidIds);

  function addRow(row: GtfsRow): void {
    if (trips.invalidIds.has(row.getText('trip_id'))) return;
    const tripIndex = row.getReference('trip_id', tripIndexById);
    if (ON_DEMAND_COLUMNS.some(column => row.getText(column))) {
      archive.addWarning(
        row.fileName,
        row.lineNumber,
        'on-demand service (GTFS-Flex) is not supported; the row is skipped'
      );
    } else {
      store.addStopTime(tripIndex, parseStopTime(row, stops));
    }
  }

  await archive.readRows(STOP_TIMES_FILE, addRow, row =>
    invalidTripIds.add(row.getText('trip_id'))
  );
  return { store, invalidTripIds };
}
