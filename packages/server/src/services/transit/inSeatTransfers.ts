// Trips between which a passenger stays on board (`transfer_type` 4). The API joins them into one trip.

import {
  createTripShape,
  decodePolyline,
  getTripShape,
  type Trip,
  type TripSegment,
} from '@shoreline/shared';
import type { InSeatLinks } from '../../db/tables/feedRecords';
import { describeTrip } from './describeTrip';
import { listLinkedTrips } from './network/connections';
import { applyClosures } from './realtime/closures';
import type { RealtimeState } from './realtime/realtimeCache';
import {
  createPredictions,
  createRun,
  getExpectedEndSec,
  getRunId,
  type Run,
} from './runs';
import { isCalendarActive } from './serviceDays';

/** The most in-seat transfers of one ride. */
export const MAX_LINK_COUNT = 2;

/** Returns undefined when several runs are linked, as where a train divides, since only a part of it continues as each. */
function findLinkedRun(
  run: Run,
  link: keyof InSeatLinks,
  realtime: RealtimeState
): Run | undefined {
  if (!run.trip.linkedTripIds) return undefined;
  const sign = link === 'next' ? 1 : -1;
  const runs = listLinkedTrips(run.trip, link).flatMap(trip => {
    const isSameDay =
      sign * (trip.startOffsetSec - run.trip.startOffsetSec) > 0;
    const day = run.serviceDay + (isSameDay ? 0 : sign);
    return isCalendarActive(trip.calendar, day) ? createRun(trip, day) : [];
  });
  if (runs.length !== 1) return undefined;
  return realtime.tripUpdates?.runById.get(getRunId(runs[0])) ?? runs[0];
}

/** Returns the run that `run` continues as. Without predictions of its own, it starts no earlier than `run` ends. */
export function findNextRun(run: Run, realtime: RealtimeState) {
  const nextRun = findLinkedRun(run, 'next', realtime);
  if (!nextRun) return undefined;
  const delaySec = getExpectedEndSec(run) - nextRun.startSec;
  const predictions =
    nextRun.predictions ??
    (delaySec > 0 ? createPredictions(nextRun, delaySec) : null);
  return applyClosures({ ...nextRun, predictions }, realtime);
}

/** Returns the run that continues as `run`, unless it is late enough to delay it. */
export function findPreviousRun(run: Run, realtime: RealtimeState) {
  const previousRun = findLinkedRun(run, 'previous', realtime);
  const isOnTime =
    previousRun &&
    (run.predictions?.some(({ isLive }) => isLive) ||
      getExpectedEndSec(previousRun) <= run.startSec);
  return isOnTime ? applyClosures(previousRun, realtime) : undefined;
}

/** Returns what a joined trip adds to the stop sequences of `nextRun`. A stop that ends one run and starts the next is one call. */
export function getSequenceOffset(run: Run, nextRun: Run): number {
  const { calls } = run.trip.pattern;
  const lastCall = calls[calls.length - 1];
  const [firstCall] = nextRun.trip.pattern.calls;
  const increment = lastCall.stop === firstCall.stop ? 0 : 1;
  return lastCall.stopSequence + increment - firstCall.stopSequence;
}

function joinTrips(trip: Trip, nextTrip: Trip, sequenceOffset: number): Trip {
  const lastCall = trip.calls[trip.calls.length - 1];

  function shiftCalls<Item extends { stopSequence: number }>(items: Item[]) {
    return items
      .map(item => ({
        ...item,
        stopSequence: item.stopSequence + sequenceOffset,
      }))
      .filter(({ stopSequence }) => stopSequence > lastCall.stopSequence);
  }

  const [shape, nextShape] = [trip, nextTrip].map(getTripShape);
  const points = decodePolyline(shape.polyline);
  const nextShapeCalls = shiftCalls(nextShape.calls).map(call => ({
    ...call,
    pointIndex: call.pointIndex + points.length,
  }));
  const nextCalls = shiftCalls(nextTrip.calls);
  const { expectedDepartureAt } =
    nextCalls.length < nextTrip.calls.length ? nextTrip.calls[0] : lastCall;
  const { line, fullLineName, mode, color, headsign, spokenHeadsign, vehicle } =
    nextTrip;
  const service = { line, fullLineName, mode, color, headsign, spokenHeadsign };
  const nextVehicle = vehicle && {
    ...vehicle,
    stopSequence:
      vehicle.stopSequence === null
        ? null
        : vehicle.stopSequence + sequenceOffset,
  };
  return {
    ...trip,
    calls: [
      ...trip.calls.slice(0, -1),
      { ...lastCall, expectedDepartureAt },
      // The first trip still runs when the next is cancelled.
      ...nextCalls.map(call => ({
        ...call,
        isSkipped: call.isSkipped || nextTrip.isCancelled,
      })),
    ],
    shape: createTripShape(
      [...points, ...decodePolyline(nextShape.polyline)],
      [...shape.calls, ...nextShapeCalls],
      shape.isApproximate || nextShape.isApproximate
    ),
    vehicle: trip.vehicle ?? nextVehicle,
    alerts: [
      ...trip.alerts,
      ...nextTrip.alerts.filter(
        ({ id }) => !trip.alerts.some(alert => alert.id === id)
      ),
    ],
    continuations: [
      { ...service, stopSequence: lastCall.stopSequence },
      ...shiftCalls(nextTrip.continuations ?? []),
    ],
  };
}

/** Describes `run`, joined with the runs that it continues as up to the end of `segment`. */
export function describeJoinedTrip(
  run: Run,
  realtime: RealtimeState,
  segment: TripSegment,
  maxLinkCount = MAX_LINK_COUNT
): Trip {
  const trip = describeTrip(run, realtime, segment);
  const { toStopSequence = 0 } = segment;
  const isBeyondEnd = trip.calls.every(
    ({ stopSequence }) => stopSequence < toStopSequence
  );
  const nextRun = isBeyondEnd && maxLinkCount > 0 && findNextRun(run, realtime);
  if (!nextRun) return trip;
  const sequenceOffset = getSequenceOffset(run, nextRun);
  const nextTrip = describeJoinedTrip(
    nextRun,
    realtime,
    { toStopSequence: toStopSequence - sequenceOffset },
    maxLinkCount - 1
  );
  return joinTrips(trip, nextTrip, sequenceOffset);
}
