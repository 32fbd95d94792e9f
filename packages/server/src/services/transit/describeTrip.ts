import type { StopCall, Trip, TripSegment } from '@shoreline/shared';
import { getGtfsId, getStation } from './network/stops';
import type { Call, Feed } from './network/types';
import { findAlerts } from './realtime/alerts';
import type { RealtimeState } from './realtime/realtimeCache';
import { findVehiclePosition } from './realtime/vehicles';
import {
  createRun,
  getCallStop,
  getExpectedArrivalSec,
  getRunId,
  getScheduledArrivalSec,
  getScheduledDepartureSec,
  parseRunId,
  type Run,
} from './runs';
import { formatTimestamp, isCalendarActive } from './serviceDays';

export function findRun(
  feed: Feed,
  runId: string,
  realtime: RealtimeState
): Run | undefined {
  const updatedRun = realtime.tripUpdates?.runById.get(runId);
  const parts = parseRunId(runId);
  if (updatedRun || !parts) return updatedRun;
  return feed.tripsById
    .get(parts.gtfsTripId)
    ?.filter(trip => isCalendarActive(trip.calendar, parts.serviceDay))
    .map(trip => createRun(trip, parts.serviceDay))
    .find(run => getRunId(run) === runId);
}

function toStopCall(run: Run, call: Call): StopCall {
  const stop = getCallStop(run, call);
  const prediction = run.predictions?.[call.index];
  const departureSec =
    getScheduledDepartureSec(run, call) + (prediction?.departureDelaySec ?? 0);
  return {
    stopId: getGtfsId(stop),
    stopSequence: call.stopSequence,
    name: getStation(stop).name,
    lat: stop.lat,
    lon: stop.lon,
    platform: stop.platformCode,
    scheduledArrivalAt: formatTimestamp(getScheduledArrivalSec(run, call)),
    expectedArrivalAt: formatTimestamp(getExpectedArrivalSec(run, call)),
    expectedDepartureAt: formatTimestamp(departureSec),
    realtime: prediction?.isLive ?? false,
    isSkipped: prediction?.isSkipped ?? false,
    allowsDropOff: call.allowsDropOff,
  };
}

export function filterSegmentCalls<Item extends { stopSequence: number }>(
  calls: Item[],
  { fromStopSequence = 0, toStopSequence = Infinity }: TripSegment
): Item[] {
  return calls.filter(
    ({ stopSequence }) =>
      stopSequence >= fromStopSequence && stopSequence <= toStopSequence
  );
}

export function describeTrip(
  run: Run,
  realtime: RealtimeState,
  segment: TripSegment
): Trip {
  const { route, headsign, calls } = run.trip.pattern;
  const boardingCall = calls.find(
    call => call.stopSequence === segment.fromStopSequence
  );
  const endSec = getExpectedArrivalSec(run, calls[calls.length - 1]);
  return {
    tripId: getRunId(run),
    ...route.line,
    headsign: boardingCall?.headsign ?? headsign,
    isCancelled: run.status !== 'running',
    calls: calls.map(call => toStopCall(run, call)),
    vehicle: findVehiclePosition(realtime.vehicles, run, realtime.nowSec),
    alerts: findAlerts(realtime.alerts, {
      calls: filterSegmentCalls(calls, segment),
      runs: [run],
      fromSec: Math.max(run.startSec, realtime.nowSec),
      untilSec: Math.max(endSec, realtime.nowSec),
    }),
  };
}
