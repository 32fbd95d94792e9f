import {
  getTripShape,
  type StopCall,
  type Trip,
  type TripSegment,
} from '@shoreline/shared';
import { describeBooking, describeHeadsign } from './describeCall';
import { describeTimeZone } from './describeTimeZone';
import { getGtfsId, getStation, getStationNames } from './network/stops';
import type { Call } from './network/types';
import { findAlerts } from './realtime/alerts';
import type { RealtimeState } from './realtime/realtimeCache';
import { findVehiclePosition } from './realtime/vehicles';
import {
  getCallStop,
  getExpectedArrivalSec,
  getExpectedEndSec,
  getRunId,
  getScheduledArrivalSec,
  getScheduledDepartureSec,
  type CallPrediction,
  type Run,
} from './runs';
import { formatTimestamp } from './serviceDays';
import { getStreetStopFacts } from './stationAccess';

/** A delay is also unconfirmed where it propagates past NO_DATA. */
function isLastKnown({ isLive, isStale, arrivalDelaySec }: CallPrediction) {
  return isStale || (!isLive && arrivalDelaySec !== 0);
}

function toStopCall(run: Run, call: Call): StopCall {
  const stop = getCallStop(run, call);
  const prediction = run.predictions?.[call.index];
  const departureSec =
    getScheduledDepartureSec(run, call) + (prediction?.departureDelaySec ?? 0);
  return {
    stopId: getGtfsId(stop),
    stationId: getGtfsId(getStation(call.stop)),
    stopSequence: call.stopSequence,
    ...getStationNames(stop),
    lat: stop.lat,
    lon: stop.lon,
    platform: stop.platformCode,
    scheduledArrivalAt: formatTimestamp(getScheduledArrivalSec(run, call)),
    expectedArrivalAt: formatTimestamp(getExpectedArrivalSec(run, call)),
    expectedDepartureAt: formatTimestamp(departureSec),
    realtime: prediction?.isLive ?? false,
    isLastKnown: prediction ? isLastKnown(prediction) : false,
    isSkipped: prediction?.isSkipped ?? false,
    allowsDropOff: call.allowsDropOff,
    pickupType: call.pickupType ?? 'regular',
    dropOffType: call.dropOffType ?? 'regular',
    booking: describeBooking(call),
    followsOmittedCall: call.followsOmittedCall,
  };
}

function filterSegmentCalls(
  calls: Call[],
  { fromStopSequence = 0, toStopSequence = Infinity }: TripSegment
): Call[] {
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
  const { feed, route, headsign, calls, shape } = run.trip.pattern;
  const boardingCall = calls.find(
    call => call.stopSequence === segment.fromStopSequence
  );
  const stopCalls = calls.map(call => toStopCall(run, call));
  if (boardingCall) {
    stopCalls[boardingCall.index].facts = getStreetStopFacts(
      getCallStop(run, boardingCall)
    );
  }
  const segmentCalls = filterSegmentCalls(calls, segment).map(call => ({
    ...call,
    stop: getCallStop(run, call),
  }));
  return {
    tripId: getRunId(run),
    ...route.line,
    ...describeHeadsign(feed, boardingCall?.headsign ?? headsign),
    isCancelled: run.status !== 'running',
    timeZone: describeTimeZone(feed.timeZone, run.startSec),
    calls: stopCalls,
    shape: shape ?? getTripShape({ calls: stopCalls }),
    vehicle: findVehiclePosition(realtime.vehicles, run, realtime.nowSec),
    alerts: findAlerts(realtime.alerts, {
      calls: segmentCalls,
      priorityCalls: [...segmentCalls.slice(0, 1), ...segmentCalls.slice(-1)],
      runs: [run],
      fromSec: Math.max(run.startSec, realtime.nowSec),
      untilSec: Math.max(getExpectedEndSec(run), realtime.nowSec),
    }),
  };
}
