import assert from 'node:assert';
import { listCalls, listRuns } from '../liveTimetable';
import { appendValue } from '../../../multimap';
import type { Call, Pattern, Stop, TransitNetwork } from '../network/types';
import type {
  GetRealtimeState,
  RealtimeState,
} from '../realtime/realtimeCache';
import {
  getBoardingSec,
  isBookingClosed,
  isCallCancelled,
  type Run,
} from '../runs';
import { HOUR_SEC } from '../serviceDays';
import type { JourneyQuery } from './types';

/** Straight-line distances. */
const MAX_ACCESS_DISTANCE_M = 1000;
const MAX_TRANSFER_DISTANCE_M = 300;
const MAX_WAIT_SEC = HOUR_SEC;

const neighborsByStop = new WeakMap<Stop, Stop[]>();

function listNeighbors(network: TransitNetwork, stop: Stop): Stop[] {
  let neighbors = neighborsByStop.get(stop);
  if (!neighbors) {
    neighbors = network.findNearbyPlatforms(stop, MAX_TRANSFER_DISTANCE_M);
    neighborsByStop.set(stop, neighbors);
  }
  return neighbors;
}

/** Returns the runs to consider at `call`: the next one, and later ones until one skips no stop. */
function listNextRuns(
  call: Call,
  realtime: RealtimeState,
  readySec: number
): Run[] {
  const runs = listRuns(call, realtime, readySec, readySec + MAX_WAIT_SEC)
    .filter(run => !isCallCancelled(run, call))
    .filter(run => !isBookingClosed(run, call, realtime.nowSec))
    .sort(
      (first, second) =>
        getBoardingSec(first, call) - getBoardingSec(second, call)
    );
  const completeRunIndex = runs.findIndex(
    run => !run.predictions?.some(({ isSkipped }) => isSkipped)
  );
  return completeRunIndex === -1 ? runs : runs.slice(0, completeRunIndex + 1);
}

/** Returns the part of `network` that can serve `query`, with its current realtime data. */
export async function createSearchSpace(
  query: JourneyQuery,
  network: TransitNetwork,
  getRealtimeState: GetRealtimeState
) {
  const [originStops, destinationStops] = [query.origin, query.destination].map(
    point => network.findNearbyPlatforms(point, MAX_ACCESS_DISTANCE_M)
  );
  const feeds = new Set(
    [...originStops, ...destinationStops].map(stop => stop.feed)
  );
  const realtimeByFeed = new Map(
    await Promise.all(
      [...feeds].map(
        async feed => [feed, await getRealtimeState(feed)] as const
      )
    )
  );

  function getRealtime({ feed }: Stop): RealtimeState {
    const realtime = realtimeByFeed.get(feed);
    assert(
      realtime,
      'A ride uses a feed that serves neither end of the journey'
    );
    return realtime;
  }

  const finalCallsByPattern = new Map<Pattern, Call[]>();
  destinationStops
    .flatMap(stop => listCalls(stop, getRealtime(stop)))
    .sort((first, second) => first.index - second.index)
    .forEach(call => appendValue(finalCallsByPattern, call.pattern, call));

  const upstreamStops = new Set<Stop>();
  for (const [{ calls }, finalCalls] of finalCallsByPattern) {
    const lastIndex = finalCalls[finalCalls.length - 1].index;
    for (const { stop } of calls.slice(0, lastIndex)) upstreamStops.add(stop);
  }

  return {
    originStops,
    destinationStops,
    getRealtime,
    /** Returns the calls of `pattern` at `destinationStops`, in order. */
    listFinalCalls: (pattern: Pattern) =>
      finalCallsByPattern.get(pattern) ?? [],
    /** Returns the stops near `stop`, itself included, from which one ride reaches `destinationStops`. */
    listTransferStops: (stop: Stop) =>
      listNeighbors(network, stop).filter(neighbor =>
        upstreamStops.has(neighbor)
      ),
    listBoardableRuns: (call: Call, readySec: number) =>
      listNextRuns(call, getRealtime(call.stop), readySec),
  };
}

export type SearchSpace = Awaited<ReturnType<typeof createSearchSpace>>;
