// Runs that the realtime feed adds to the timetable.

import type {
  CallRecord,
  PatternRecord,
  Timing,
} from '../../../db/tables/feedRecords';
import { createPattern } from '../network/createPattern';
import { getStation } from '../network/stops';
import type { Feed, Stop, TransitRoute } from '../network/types';
import { createRun, getTiming, type Run } from '../runs';
import {
  createCalendar,
  DAY_SEC,
  getDayStartSec,
  getServiceDay,
  parseServiceDay,
  parseTimeSec,
} from '../serviceDays';
import { getEventTimeSec, getNumberField, type GtfsRealtime } from './messages';
import { getUpdateTimeSec } from './predictCalls';

/** Calls without a sequence are numbered back from this, so they keep their numbers as passed calls disappear. */
const END_STOP_SEQUENCE = 10_000;
const MAX_PREDICTION_HORIZON_SEC = 7 * DAY_SEC;

interface ExtraTrip extends Omit<PatternRecord, 'timings'> {
  id: string;
  serviceDay: number;
  startOffsetSec: number;
  timing: Timing;
}

function createExtraRun(
  feed: Feed,
  { id, serviceDay, startOffsetSec, timing, ...record }: ExtraTrip
): Run {
  const trips = [{ id, serviceId: id, startOffsetSec }];
  const pattern = createPattern(
    feed,
    { ...record, timings: [{ ...timing, trips }] },
    new Map([[id, createCalendar(id, [serviceDay])]])
  );
  return createRun(pattern.trips[0], serviceDay);
}

/** Returns the copy of a scheduled trip that a DUPLICATED update describes. */
export function createDuplicatedRun(
  feed: Feed,
  { trip, tripProperties }: GtfsRealtime.ITripUpdate
): Run | null {
  const original = feed.tripsById.get(trip.tripId ?? '')?.[0];
  const id = tripProperties?.tripId;
  const serviceDay = parseServiceDay(tripProperties?.startDate ?? '');
  const startOffsetSec = parseTimeSec(tripProperties?.startTime ?? '');
  if (!original || !id || serviceDay === null || startOffsetSec === null) {
    return null;
  }
  const { route, directionId, headsign, calls, shape } = original.pattern;
  return createExtraRun(feed, {
    id,
    serviceDay,
    startOffsetSec,
    timing: getTiming(original),
    routeId: route.id,
    directionId,
    headsign,
    shape,
    calls: calls.map(call => ({ ...call, stopId: call.stop.id })),
  });
}

/** A call without a time, such as a skipped one, takes the time of the call before it. */
function listTimedCalls(
  feed: Feed,
  updates: GtfsRealtime.TripUpdate.IStopTimeUpdate[],
  timestampSec: number
) {
  let previousDepartureSec = 0;
  return updates.flatMap((update, index) => {
    const stop = feed.stopById.get(update.stopId ?? '');
    const arrivalSec = getUpdateTimeSec(update) ?? previousDepartureSec;
    const departureSec = getEventTimeSec(update.departure) ?? arrivalSec;
    previousDepartureSec = departureSec;
    const hasPlausibleTimes = [arrivalSec, departureSec].every(
      timeSec => Math.abs(timeSec - timestampSec) < MAX_PREDICTION_HORIZON_SEC
    );
    if (!stop || !hasPlausibleTimes) return [];
    const record: CallRecord = {
      stopId: stop.id,
      stopSequence:
        getNumberField(update, 'stopSequence') ??
        END_STOP_SEQUENCE - updates.length + index,
      headsign: '',
      allowsPickup: true,
      allowsDropOff: true,
    };
    return { record, stop, arrivalSec, departureSec };
  });
}

/** Returns the headsign of the route's scheduled trips that end at `lastStop`, if there are any. */
function findHeadsign(route: TransitRoute, lastStop: Stop): string {
  const pattern = route.patterns.find(
    ({ calls }) =>
      getStation(calls[calls.length - 1].stop) === getStation(lastStop)
  );
  return pattern?.headsign ?? '';
}

/** Returns the run whose stops and times an ADDED, NEW or REPLACEMENT update lists. */
export function createAddedRun(
  feed: Feed,
  { trip, stopTimeUpdate }: GtfsRealtime.ITripUpdate,
  timestampSec: number
): Run | null {
  const calls = listTimedCalls(feed, stopTimeUpdate ?? [], timestampSec);
  const route =
    feed.routeById.get(trip.routeId ?? '') ??
    feed.tripsById.get(trip.tripId ?? '')?.[0].pattern.route;
  if (!trip.tripId || !route || calls.length === 0) return null;

  const startSec = calls[0].departureSec;
  const serviceDay =
    parseServiceDay(trip.startDate ?? '') ??
    getServiceDay(startSec, feed.timeZone);
  return createExtraRun(feed, {
    id: trip.tripId,
    serviceDay,
    startOffsetSec: startSec - getDayStartSec(serviceDay, feed.timeZone),
    timing: {
      arrivalOffsetsSec: calls.map(call => call.arrivalSec - startSec),
      departureOffsetsSec: calls.map(call => call.departureSec - startSec),
    },
    routeId: route.id,
    directionId: getNumberField(trip, 'directionId'),
    headsign: findHeadsign(route, calls[calls.length - 1].stop),
    shape: null,
    calls: calls.map(call => call.record),
  });
}
