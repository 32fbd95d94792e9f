// A run is one trip on one service day. Times in this module are epoch seconds.

import { bisector } from 'd3-array';
import type { Timing } from '../../db/tables/feedRecords';
import { getVersionOnDay } from './network/feedVersions';
import type { Call, Feed, ScheduledTrip, Stop } from './network/types';
import {
  DAY_SEC,
  formatIsoDate,
  getDayStartSec,
  getServiceDay,
  isCalendarActive,
  parseServiceDay,
} from './serviceDays';

export interface CallPrediction {
  arrivalDelaySec: number;
  departureDelaySec: number;
  /** When false, the delays are only the last ones known. */
  isLive: boolean;
  /** True when the prediction was live until the feed stopped confirming it. */
  isStale: boolean;
  isSkipped: boolean;
  /** The scheduled stop, or the platform that replaces it. */
  stop: Stop;
}

export interface Run {
  trip: ScheduledTrip;
  serviceDay: number;
  /** The scheduled first departure. */
  startSec: number;
  /** A deleted run is not shown at all, and a cancelled one is shown as such. */
  status: 'running' | 'cancelled' | 'deleted';
  /** One for each call, or null when the realtime feed has no update for the run. */
  predictions: CallPrediction[] | null;
}

const RUN_ID_PATTERN = /^[^:]+:(\d{8})(?:-\d+)?:(.+)$/s;

export const tripBisector = bisector(
  (trip: ScheduledTrip) => trip.startOffsetSec
);

export function createRun(trip: ScheduledTrip, serviceDay: number): Run {
  const dayStartSec = getDayStartSec(serviceDay, trip.pattern.feed.timeZone);
  return {
    trip,
    serviceDay,
    startSec: dayStartSec + trip.startOffsetSec,
    status: 'running',
    predictions: null,
  };
}

/** Returns true when `run` comes from the realtime feed and not from the timetable. */
export function isExtraRun({ trip: { pattern } }: Run): boolean {
  return !pattern.route.patterns.includes(pattern);
}

/** Returns the `tripId` of the API. The GTFS trip_id is last, because it can contain colons. */
export function getRunId({ trip, serviceDay }: Run): string {
  const { feed } = trip.pattern;
  const date = formatIsoDate(serviceDay).replaceAll('-', '');
  const startCount = feed.tripsById.get(trip.id)?.length ?? 0;
  const suffix = startCount > 1 ? `-${trip.startOffsetSec}` : '';
  return `${feed.name}:${date}${suffix}:${trip.id}`;
}

export function findScheduledRun(feed: Feed, runId: string): Run | undefined {
  const [, date = '', gtfsTripId] = RUN_ID_PATTERN.exec(runId) ?? [];
  const serviceDay = parseServiceDay(date);
  if (serviceDay === null) return undefined;
  return getVersionOnDay(feed, serviceDay)
    .tripsById.get(gtfsTripId)
    ?.filter(trip => isCalendarActive(trip.calendar, serviceDay))
    .map(trip => createRun(trip, serviceDay))
    .find(run => getRunId(run) === runId);
}

/** Returns predictions for a run that has none from the feed. */
export function createPredictions(
  run: Run,
  delaySec: number
): CallPrediction[] {
  return run.trip.pattern.calls.map(({ stop }) => ({
    arrivalDelaySec: delaySec,
    departureDelaySec: delaySec,
    isLive: false,
    isStale: false,
    isSkipped: false,
    stop,
  }));
}

/** Returns a run that also skips `calls`, and leaves `run` unchanged. */
export function skipCalls(run: Run, calls: Call[]): Run {
  if (calls.length === 0) return run;
  const predictions = [...(run.predictions ?? createPredictions(run, 0))];
  for (const { index } of calls) {
    predictions[index] = { ...predictions[index], isSkipped: true };
  }
  return { ...run, predictions };
}

function getArrivalOffsetSec(trip: ScheduledTrip, call: Call): number {
  return trip.pattern.offsetsSec[trip.firstOffsetIndex + 2 * call.index];
}

function getDepartureOffsetSec(trip: ScheduledTrip, call: Call): number {
  return trip.pattern.offsetsSec[trip.firstOffsetIndex + 2 * call.index + 1];
}

export function getTiming(trip: ScheduledTrip): Timing {
  const { calls } = trip.pattern;
  return {
    arrivalOffsetsSec: calls.map(call => getArrivalOffsetSec(trip, call)),
    departureOffsetsSec: calls.map(call => getDepartureOffsetSec(trip, call)),
  };
}

export function getScheduledArrivalSec(run: Run, call: Call): number {
  return run.startSec + getArrivalOffsetSec(run.trip, call);
}

export function getScheduledDepartureSec(run: Run, call: Call): number {
  return run.startSec + getDepartureOffsetSec(run.trip, call);
}

/** Applies the last known delay where the prediction is not live. */
export function getExpectedArrivalSec(run: Run, call: Call): number {
  const delaySec = run.predictions?.[call.index].arrivalDelaySec ?? 0;
  return getScheduledArrivalSec(run, call) + delaySec;
}

/** Applies only a live delay, since a passenger who relies on an older one can miss the vehicle. */
export function getBoardingSec(run: Run, call: Call): number {
  const prediction = run.predictions?.[call.index];
  const delaySec = prediction?.isLive ? prediction.departureDelaySec : 0;
  return getScheduledDepartureSec(run, call) + delaySec;
}

/** Returns the departure time of a stale prediction, or null when `call` has none. */
export function getLastKnownDepartureSec(run: Run, call: Call): number | null {
  const prediction = run.predictions?.[call.index];
  return prediction?.isStale
    ? getScheduledDepartureSec(run, call) + prediction.departureDelaySec
    : null;
}

export function getExpectedEndSec(run: Run): number {
  const { calls } = run.trip.pattern;
  return getExpectedArrivalSec(run, calls[calls.length - 1]);
}

export function getCallStop(run: Run, call: Call): Stop {
  return run.predictions?.[call.index].stop ?? call.stop;
}

/** Returns true when `call` needs a booking with more notice than remains at `nowSec`. */
export function isBookingClosed(run: Run, call: Call, nowSec: number): boolean {
  if (call.pickupType !== 'phone' || !call.booking) return false;
  const { noticeMinutes, noticeDays } = call.booking;
  const noticeSec = (noticeMinutes ?? 0) * 60 + (noticeDays ?? 0) * DAY_SEC;
  return getBoardingSec(run, call) - nowSec < noticeSec;
}

export function isCallCancelled(run: Run, call: Call): boolean {
  return (
    run.status !== 'running' ||
    (run.predictions?.[call.index].isSkipped ?? false)
  );
}

/** Returns, in no order, the runs that are scheduled to leave `call` in [fromSec, untilSec). */
export function listScheduledRuns(
  call: Call,
  fromSec: number,
  untilSec: number
): Run[] {
  const { trips, feed } = call.pattern;
  const minStartSec = fromSec - call.maxOffsetSec;
  const lastStartOffsetSec = trips[trips.length - 1].startOffsetSec;
  const firstDay = getServiceDay(
    minStartSec - lastStartOffsetSec,
    feed.timeZone
  );
  const runs: Run[] = [];
  for (let day = firstDay; day <= feed.lastServiceDay; day++) {
    const dayStartSec = getDayStartSec(day, feed.timeZone);
    if (dayStartSec >= untilSec) break;
    const firstIndex = tripBisector.left(trips, minStartSec - dayStartSec);
    const endIndex = tripBisector.left(trips, untilSec - dayStartSec);
    for (let index = firstIndex; index < endIndex; index++) {
      if (!isCalendarActive(trips[index].calendar, day)) continue;
      const run = createRun(trips[index], day);
      const departureSec = getScheduledDepartureSec(run, call);
      if (departureSec >= fromSec && departureSec < untilSec) runs.push(run);
    }
  }
  return runs;
}
