import type {
  CallRecord,
  PatternRecord,
  TimingRecord,
} from '../../../db/tables/feedRecords';
import { normalizeName } from './GtfsRow';
import type { TripRecord } from './readTrips';
import type { StopTime } from './StopTimeStore';

interface PatternGroup extends Omit<PatternRecord, 'timings'> {
  timingByKey: Map<string, TimingRecord>;
}

function toCall({
  lineNumber,
  arrivalSec,
  departureSec,
  ...call
}: StopTime): CallRecord {
  return { ...call, headsign: normalizeName(call.headsign) };
}

function getPatternKey(trip: TripRecord, calls: CallRecord[]): string {
  return JSON.stringify([
    trip.routeId,
    trip.directionId,
    trip.headsign,
    calls.map(call => [
      call.stopId,
      call.stopSequence,
      call.headsign,
      call.allowsPickup,
      call.allowsDropOff,
    ]),
  ]);
}

/** Groups trips by their calls and then by their timing, so that each is stored once. */
export function createPatternBuilder() {
  const groupByKey = new Map<string, PatternGroup>();

  function findOrAddGroup(trip: TripRecord, stopTimes: StopTime[]) {
    const key = getPatternKey(trip, stopTimes);
    const group: PatternGroup = groupByKey.get(key) ?? {
      routeId: trip.routeId,
      directionId: trip.directionId,
      headsign: trip.headsign,
      calls: stopTimes.map(toCall),
      timingByKey: new Map(),
    };
    groupByKey.set(key, group);
    return group;
  }

  function addTrip(trip: TripRecord, stopTimes: StopTime[]): void {
    const { timingByKey } = findOrAddGroup(trip, stopTimes);
    const startSec = stopTimes[0].departureSec;
    const offsets = {
      arrivalOffsetsSec: stopTimes.map(call => call.arrivalSec - startSec),
      departureOffsetsSec: stopTimes.map(call => call.departureSec - startSec),
    };
    const key = JSON.stringify(offsets);
    const timing = timingByKey.get(key) ?? { ...offsets, trips: [] };
    timingByKey.set(key, timing);
    const { id, serviceId } = trip;
    for (const startOffsetSec of trip.frequencyStartOffsetsSec ?? [startSec]) {
      timing.trips.push({ id, serviceId, startOffsetSec });
    }
  }

  function listPatterns(): PatternRecord[] {
    return [...groupByKey.values()].map(({ timingByKey, ...pattern }) => ({
      ...pattern,
      timings: [...timingByKey.values()],
    }));
  }

  return { addTrip, listPatterns };
}
