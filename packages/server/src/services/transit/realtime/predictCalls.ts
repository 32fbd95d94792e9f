import { least } from 'd3-array';
import { getStation } from '../network/stops';
import type { Call } from '../network/types';
import {
  getScheduledArrivalSec,
  getScheduledDepartureSec,
  type CallPrediction,
  type Run,
} from '../runs';
import { filterCalls, MAX_DELAY_SEC, type CallSelector } from './matchRun';
import {
  getEventTimeSec,
  getNumberField,
  TripUpdate,
  type GtfsRealtime,
} from './messages';

type StopTimeUpdate = GtfsRealtime.TripUpdate.IStopTimeUpdate;

const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

export function toCallSelector(update: StopTimeUpdate): CallSelector {
  return {
    stopSequence: getNumberField(update, 'stopSequence'),
    stopId: update.stopId,
  };
}

export function getUpdateTimeSec(update: StopTimeUpdate): number | null {
  return getEventTimeSec(update.arrival) ?? getEventTimeSec(update.departure);
}

/** Updates are in call order. Where a stop id fits several calls of a loop, the nearest in time applies. */
function matchUpdates(run: Run, updates: StopTimeUpdate[]) {
  const updateByCall = new Map<Call, StopTimeUpdate>();
  let previousIndex = -1;
  for (const update of updates) {
    const timeSec = getUpdateTimeSec(update);
    const matches = filterCalls(run.trip.pattern.calls, toCallSelector(update));
    const call = least(
      matches.filter(
        ({ index }) => matches.length === 1 || index > previousIndex
      ),
      match =>
        timeSec ? Math.abs(timeSec - getScheduledArrivalSec(run, match)) : 0
    );
    if (!call) continue;
    updateByCall.set(call, update);
    previousIndex = call.index;
  }
  return updateByCall;
}

function rejectImplausibleDelay(delaySec: number | null): number | null {
  return delaySec !== null && Math.abs(delaySec) < MAX_DELAY_SEC
    ? delaySec
    : null;
}

/** The reference gives `time` precedence over `delay`. */
function getEventDelaySec(
  event: StopTimeUpdate['arrival'],
  scheduledSec: number
): number | null {
  const timeSec = getEventTimeSec(event);
  return rejectImplausibleDelay(
    timeSec === null ? getNumberField(event, 'delay') : timeSec - scheduledSec
  );
}

/** `assigned_stop_id` also applies in a feed whose platforms have no parent station. */
function getAssignedStop({ stop }: Call, update: StopTimeUpdate) {
  const { stopById } = stop.feed;
  const assignedStop = stopById.get(
    update.stopTimeProperties?.assignedStopId ?? ''
  );
  if (assignedStop) return assignedStop;
  const updatedStop = stopById.get(update.stopId ?? '');
  return updatedStop?.parent === getStation(stop) ? updatedStop : stop;
}

/** Applies `update` to `propagated`, the prediction that follows from the previous call. */
function applyUpdate(
  run: Run,
  call: Call,
  propagated: CallPrediction,
  update: StopTimeUpdate
): CallPrediction {
  const prediction = { ...propagated, stop: getAssignedStop(call, update) };
  if (update.scheduleRelationship === SKIPPED) {
    return { ...prediction, isSkipped: true };
  }
  if (update.scheduleRelationship === NO_DATA) {
    return { ...prediction, isLive: false };
  }

  const arrivalSec = getScheduledArrivalSec(run, call);
  const departureSec = getScheduledDepartureSec(run, call);
  const arrivalDelaySec = getEventDelaySec(update.arrival, arrivalSec);
  const departureDelaySec =
    getEventDelaySec(update.departure, departureSec) ?? arrivalDelaySec;
  if (departureDelaySec === null) return prediction;

  const dwellSec = departureSec - arrivalSec;
  return {
    ...prediction,
    isLive: true,
    arrivalDelaySec: Math.min(
      arrivalDelaySec ?? departureDelaySec,
      departureDelaySec + dwellSec
    ),
    departureDelaySec,
  };
}

/**
 * Many producers omit the calls that a vehicle has passed. When it is early, their
 * scheduled times are still ahead, and would appear as departures.
 */
function shiftPassedCalls(run: Run, predictions: CallPrediction[]): void {
  const { calls } = run.trip.pattern;
  const firstLiveIndex = predictions.findIndex(({ isLive }) => isLive);
  if (firstLiveIndex <= 0) return;
  const delaySec = predictions[firstLiveIndex].arrivalDelaySec;
  const travelSec =
    getScheduledArrivalSec(run, calls[firstLiveIndex]) -
    getScheduledDepartureSec(run, calls[firstLiveIndex - 1]);
  if (travelSec + delaySec >= 0) return;
  for (const prediction of predictions.slice(0, firstLiveIndex)) {
    prediction.arrivalDelaySec = delaySec;
    prediction.departureDelaySec = delaySec;
    prediction.isLive = true;
  }
}

/**
 * Returns a prediction for every call of `run`. A delay propagates to later calls,
 * through skipped ones, until the next update. NO_DATA propagates likewise.
 */
export function predictCalls(
  run: Run,
  tripUpdate: GtfsRealtime.ITripUpdate
): CallPrediction[] {
  const updateByCall = matchUpdates(run, tripUpdate.stopTimeUpdate ?? []);
  const tripDelaySec = rejectImplausibleDelay(
    getNumberField(tripUpdate, 'delay')
  );
  const predictions: CallPrediction[] = [];
  for (const call of run.trip.pattern.calls) {
    const previous = predictions.at(-1);
    const delaySec = previous?.departureDelaySec ?? tripDelaySec ?? 0;
    const propagated = {
      arrivalDelaySec: delaySec,
      departureDelaySec: delaySec,
      isLive: previous?.isLive ?? tripDelaySec !== null,
      isStale: false,
      isSkipped: false,
      stop: call.stop,
    };
    const update = updateByCall.get(call);
    predictions.push(
      update ? applyUpdate(run, call, propagated, update) : propagated
    );
  }
  shiftPassedCalls(run, predictions);
  return predictions;
}
