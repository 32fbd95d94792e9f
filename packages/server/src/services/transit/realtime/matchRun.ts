// Resolves the identifiers in realtime messages to runs and calls of the timetable.

import { least } from 'd3-array';
import { getVersionOnDay } from '../network/feedVersions';
import { getStation } from '../network/stops';
import type { Call, Feed, ScheduledTrip } from '../network/types';
import { createRun, getScheduledArrivalSec, type Run } from '../runs';
import {
  DAY_SEC,
  getServiceDay,
  isCalendarActive,
  parseServiceDay,
  parseTimeSec,
} from '../serviceDays';
import { getNumberField, type GtfsRealtime } from './messages';
import { findTripIdsBySuffix } from './tripIdSuffixes';

/** A larger difference from the timetable belongs to another day's run. */
export const MAX_DELAY_SEC = DAY_SEC / 2;

export interface CallSelector {
  stopSequence: number | null;
  stopId: string | null | undefined;
}

/** A time at which a vehicle is on its run, at `call` if that is known. */
export interface Observation {
  timeSec: number;
  call?: CallSelector;
}

/** Returns the `calls` that `selector` can refer to. Where its two fields disagree, the stop applies. */
export function filterCalls(calls: Call[], selector: CallSelector): Call[] {
  const sequenceMatch = calls.find(
    call => call.stopSequence === selector.stopSequence
  );
  const stop = calls.at(0)?.stop.feed.stopById.get(selector.stopId ?? '');
  const station = stop && getStation(stop);
  if (sequenceMatch && getStation(sequenceMatch.stop) === station) {
    return [sequenceMatch];
  }
  // Some producers number the calls differently from stop_times.txt.
  const stationMatches = calls.filter(
    call => getStation(call.stop) === station
  );
  return stationMatches.length === 0 && sequenceMatch
    ? [sequenceMatch]
    : stationMatches;
}

/** Ignores whole days, since some producers write 00:30:00 for a trip that starts at 24:30:00. */
function getStartDifferenceSec(trip: ScheduledTrip, startOffsetSec: number) {
  return Math.abs(trip.startOffsetSec - startOffsetSec) % DAY_SEC;
}

/** A frequency-based trip without exact times can start at any time, so the nearest start applies. */
function filterByStart(trips: ScheduledTrip[], startOffsetSec: number | null) {
  if (startOffsetSec === null) return trips;
  const nearestTrip = least(trips, trip =>
    getStartDifferenceSec(trip, startOffsetSec)
  );
  return nearestTrip ? [nearestTrip] : [];
}

function listTripsByStart(
  feed: Feed,
  descriptor: GtfsRealtime.ITripDescriptor,
  startOffsetSec: number
): ScheduledTrip[] {
  const directionId = getNumberField(descriptor, 'directionId');
  const patterns = feed.routeById.get(descriptor.routeId ?? '')?.patterns ?? [];
  return patterns
    .filter(
      pattern => directionId !== null && pattern.directionId === directionId
    )
    .flatMap(pattern =>
      pattern.trips.filter(
        trip => getStartDifferenceSec(trip, startOffsetSec) === 0
      )
    );
}

/**
 * Returns the trips of `day` that `descriptor` can refer to: by `trip_id`, else by
 * a unique suffix of it, else by route, direction and start time.
 */
function listTrips(
  feed: Feed,
  descriptor: GtfsRealtime.ITripDescriptor,
  day: number
): ScheduledTrip[] {
  const { tripId, routeId } = descriptor;
  const startOffsetSec = parseTimeSec(descriptor.startTime ?? '');
  const runsOnDay = (trip: ScheduledTrip) =>
    isCalendarActive(trip.calendar, day);

  const idMatches = feed.tripsById.get(tripId ?? '');
  if (idMatches)
    return filterByStart(idMatches, startOffsetSec).filter(runsOnDay);
  const route = feed.routeById.get(routeId ?? '');
  const suffixMatches = findTripIdsBySuffix(feed, tripId ?? '')
    .flatMap(id => feed.tripsById.get(id) ?? [])
    .filter(
      trip => (!route || trip.pattern.route === route) && runsOnDay(trip)
    );
  if (new Set(suffixMatches.map(trip => trip.id)).size === 1) {
    return filterByStart(suffixMatches, startOffsetSec);
  }
  return startOffsetSec === null
    ? []
    : listTripsByStart(feed, descriptor, startOffsetSec).filter(runsOnDay);
}

/** Returns how far `observation` is from the timetable of `run`. */
function getDeviationSec(run: Run, { timeSec, call }: Observation): number {
  const { calls } = run.trip.pattern;
  const observedCall = call && filterCalls(calls, call).at(0);
  if (observedCall) {
    return Math.abs(timeSec - getScheduledArrivalSec(run, observedCall));
  }
  const endSec = getScheduledArrivalSec(run, calls[calls.length - 1]);
  return Math.max(0, run.startSec - timeSec, timeSec - endSec);
}

/** Returns the scheduled run that `descriptor` refers to, or null when there is none or it is ambiguous. */
export function matchRun(
  feed: Feed,
  descriptor: GtfsRealtime.ITripDescriptor,
  observation: Observation
): Run | null {
  const listRuns = (day: number) =>
    listTrips(getVersionOnDay(feed, day), descriptor, day).map(trip =>
      createRun(trip, day)
    );
  const isPlausible = (run: Run) =>
    getDeviationSec(run, observation) < MAX_DELAY_SEC;

  const startDay = parseServiceDay(descriptor.startDate ?? '');
  const today = getServiceDay(observation.timeSec, feed.timeZone);
  let runs: Run[];
  if (startDay === null) {
    runs = [today - 1, today, today + 1].flatMap(listRuns).filter(isPlausible);
  } else {
    // Some producers give the calendar date for a trip that starts after 24:00:00.
    const overnightRuns = listRuns(startDay - 1).filter(
      run => run.trip.startOffsetSec >= DAY_SEC && isPlausible(run)
    );
    const isUnderway = observation.call !== undefined;
    runs =
      isUnderway && overnightRuns.length > 0
        ? overnightRuns
        : listRuns(startDay);
  }

  if (runs.length > 1 && !observation.call) return null;
  return least(runs, run => getDeviationSec(run, observation)) ?? null;
}
