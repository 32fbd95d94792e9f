import assert from 'node:assert';
import { cumsum, min } from 'd3-array';
import type {
  CalendarRecord,
  PatternRecord,
} from '../../../db/tables/feedRecords';
import { getStation } from './stops';
import type { Feed, Pattern, Stop, TransitRoute } from './types';

function getRequired<Value>(valueById: Map<string, Value>, id: string): Value {
  const value = valueById.get(id);
  assert(value, 'A pattern refers to a record that its feed does not contain');
  return value;
}

/** The last stop does not identify the direction of a loop, so its headsign is the route's name. */
function getDefaultHeadsign(route: TransitRoute, stops: Stop[]): string {
  const lastStation = getStation(stops[stops.length - 1]);
  const isLoop = stops.length > 1 && lastStation === getStation(stops[0]);
  return (isLoop && route.longName) || lastStation.name;
}

/** Some feeds keep the word after the vehicle has passed the place that followed it. */
function removeTrailingVia(headsign: string): string {
  return headsign.replace(/,? via$/i, '');
}

function listMinOffsetsSec({ calls, timings }: PatternRecord): Int32Array {
  return Int32Array.from(
    cumsum(calls, (_call, index) =>
      min(timings, ({ arrivalOffsetsSec, departureOffsetsSec }) =>
        index > 0
          ? arrivalOffsetsSec[index] - departureOffsetsSec[index - 1]
          : 0
      )
    )
  );
}

function packOffsets({ calls, timings }: PatternRecord): Int32Array {
  const offsetsSec = new Int32Array(2 * calls.length * timings.length);
  let index = 0;
  for (const { arrivalOffsetsSec, departureOffsetsSec } of timings) {
    for (let callIndex = 0; callIndex < calls.length; callIndex++) {
      offsetsSec[index++] = arrivalOffsetsSec[callIndex];
      offsetsSec[index++] = departureOffsetsSec[callIndex];
    }
  }
  return offsetsSec;
}

/** Links `record` to the stops and routes of `feed`, which it leaves unchanged. */
export function createPattern(
  feed: Feed,
  record: PatternRecord,
  calendarById: Map<string, CalendarRecord>
): Pattern {
  const route = getRequired(feed.routeById, record.routeId);
  const stops = record.calls.map(call =>
    getRequired(feed.stopById, call.stopId)
  );
  const pattern: Pattern = {
    feed,
    route,
    directionId: record.directionId,
    headsign:
      removeTrailingVia(record.headsign || record.calls[0].headsign) ||
      getDefaultHeadsign(route, stops),
    calls: [],
    shape: record.shape,
    offsetsSec: packOffsets(record),
    calendars: [],
    trips: [],
    linkedPatterns: { previous: [], next: [] },
  };
  const minOffsetsSec = listMinOffsetsSec(record);
  pattern.calls = record.calls.map((call, index) => ({
    pattern,
    index,
    stop: stops[index],
    stopSequence: call.stopSequence,
    headsign: removeTrailingVia(call.headsign) || pattern.headsign,
    allowsPickup: call.allowsPickup && index < stops.length - 1,
    allowsDropOff: call.allowsDropOff,
    pickupType: call.pickupType,
    dropOffType: call.dropOffType,
    booking: call.booking,
    followsOmittedCall: call.followsOmittedCall,
    minOffsetSec: minOffsetsSec[index],
    maxOffsetSec: record.timings.reduce(
      (maxSec, timing) => Math.max(maxSec, timing.departureOffsetsSec[index]),
      0
    ),
  }));
  pattern.trips = record.timings
    .flatMap(({ trips }, timingIndex) =>
      trips.map(({ id, serviceId, startOffsetSec, linkedTripIds }) => ({
        id,
        pattern,
        calendar: getRequired(calendarById, serviceId),
        startOffsetSec,
        firstOffsetIndex: 2 * stops.length * timingIndex,
        linkedTripIds,
      }))
    )
    .sort((first, second) => first.startOffsetSec - second.startOffsetSec);
  pattern.calendars = [...new Set(pattern.trips.map(trip => trip.calendar))];
  return pattern;
}
