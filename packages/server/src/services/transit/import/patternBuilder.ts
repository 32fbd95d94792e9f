import type { Booking, StopServiceType } from '@shoreline/shared';
import type {
  CallRecord,
  PatternRecord,
  TimingRecord,
} from '../../../db/tables/feedRecords';
import { normalizeName } from './GtfsRow';
import type { TripRecord } from './readTrips';
import type { StopTime } from './StopTimeStore';

/** The `pickup_type` and `drop_off_type` that forbids it. */
const NOT_AVAILABLE_CODE = 1;
const SERVICE_TYPE_BY_CODE: Partial<Record<number, StopServiceType>> = {
  2: 'phone',
  3: 'request',
};

export interface UnshapedPattern extends Omit<PatternRecord, 'shape'> {
  shapeId: string;
}

interface PatternGroup extends Omit<UnshapedPattern, 'timings'> {
  timingByKey: Map<string, TimingRecord>;
}

function toCall(
  stopTime: StopTime,
  bookingByRuleId: Map<string, Booking>
): CallRecord {
  return {
    stopId: stopTime.stopId,
    stopSequence: stopTime.stopSequence,
    headsign: normalizeName(stopTime.headsign),
    allowsPickup: stopTime.pickupCode !== NOT_AVAILABLE_CODE,
    allowsDropOff: stopTime.dropOffCode !== NOT_AVAILABLE_CODE,
    pickupType: SERVICE_TYPE_BY_CODE[stopTime.pickupCode],
    dropOffType: SERVICE_TYPE_BY_CODE[stopTime.dropOffCode],
    booking: bookingByRuleId.get(stopTime.bookingRuleId),
    followsOmittedCall: stopTime.followsOmittedCall,
  };
}

function getPatternKey(trip: TripRecord, calls: StopTime[]): string {
  return JSON.stringify([
    trip.routeId,
    trip.directionId,
    trip.headsign,
    trip.shapeId,
    calls.map(call => [
      call.stopId,
      call.stopSequence,
      call.headsign,
      call.pickupCode,
      call.dropOffCode,
      call.bookingRuleId,
      call.followsOmittedCall,
    ]),
  ]);
}

/** Groups trips by their calls and then by their timing, so that each is stored once. */
export function createPatternBuilder(bookingByRuleId: Map<string, Booking>) {
  const groupByKey = new Map<string, PatternGroup>();

  function findOrAddGroup(trip: TripRecord, stopTimes: StopTime[]) {
    const key = getPatternKey(trip, stopTimes);
    const group: PatternGroup = groupByKey.get(key) ?? {
      routeId: trip.routeId,
      directionId: trip.directionId,
      headsign: trip.headsign,
      shapeId: trip.shapeId,
      calls: stopTimes.map(stopTime => toCall(stopTime, bookingByRuleId)),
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
    const { id, serviceId, linkedTripIds } = trip;
    for (const startOffsetSec of trip.frequencyStartOffsetsSec ?? [startSec]) {
      timing.trips.push({ id, serviceId, startOffsetSec, linkedTripIds });
    }
  }

  function listPatterns(): UnshapedPattern[] {
    return [...groupByKey.values()].map(({ timingByKey, ...pattern }) => ({
      ...pattern,
      timings: [...timingByKey.values()],
    }));
  }

  return { addTrip, listPatterns };
}
