// The timetable with trip updates and closures applied.

import type { Call, Feed, Stop } from './network/types';
import { applyClosures } from './realtime/closures';
import type { RealtimeState } from './realtime/realtimeCache';
import { findVehiclePosition } from './realtime/vehicles';
import {
  findScheduledRun,
  getBoardingSec,
  listScheduledRuns,
  type Run,
} from './runs';

/** Returns the scheduled and added calls at `stop`. */
function listCalls(stop: Stop, realtime: RealtimeState): Call[] {
  const extraCalls = realtime.tripUpdates?.extraCallsByStop.get(stop);
  return extraCalls ? [...stop.calls, ...extraCalls] : stop.calls;
}

export function listBoardingCalls(stop: Stop, realtime: RealtimeState): Call[] {
  return listCalls(stop, realtime).filter(call => call.allowsPickup);
}

export function findRun(
  feed: Feed,
  runId: string,
  realtime: RealtimeState
): Run | undefined {
  const run =
    realtime.tripUpdates?.runById.get(runId) ?? findScheduledRun(feed, runId);
  return run && applyClosures(run, realtime);
}

export function includesRun(runs: Run[], { trip, serviceDay }: Run): boolean {
  return runs.some(run => run.trip === trip && run.serviceDay === serviceDay);
}

/** Returns true when `call` has no prediction and the vehicle reports a later call. */
export function hasVehiclePassed(
  run: Run,
  call: Call,
  realtime: RealtimeState
) {
  // Before its start, a run's vehicle can still report a call of its previous trip.
  if (run.startSec > realtime.nowSec) return false;
  if (run.predictions?.[call.index].isLive) return false;
  const vehicle = findVehiclePosition(realtime.vehicles, run, realtime.nowSec);
  return (vehicle?.stopSequence ?? -1) > call.stopSequence;
}

/**
 * Returns, in no order, the runs that are expected to leave `call` in
 * [fromSec, untilSec), with the cancelled ones.
 */
export function listRuns(
  call: Call,
  realtime: RealtimeState,
  fromSec: number,
  untilSec: number,
  getDepartureSec = getBoardingSec
): Run[] {
  const updatedRuns =
    realtime.tripUpdates?.runsByPattern.get(call.pattern) ?? [];
  const runs = listScheduledRuns(call, fromSec, untilSec).filter(
    run => !includesRun(updatedRuns, run)
  );
  for (const run of updatedRuns) {
    const departureSec = getDepartureSec(run, call);
    if (departureSec >= fromSec && departureSec < untilSec) runs.push(run);
  }
  return runs
    .filter(
      run => run.status !== 'deleted' && !hasVehiclePassed(run, call, realtime)
    )
    .map(run => applyClosures(run, realtime));
}
