// The stops and runs that can serve one query.

import assert from 'node:assert';
import { range } from 'd3-array';
import { includesRun } from '../liveTimetable';
import type {
  CallTable,
  Feed,
  Pattern,
  Stop,
  TransitNetwork,
} from '../network/types';
import { applyClosures } from '../realtime/closures';
import type {
  GetRealtimeState,
  RealtimeState,
} from '../realtime/realtimeCache';
import {
  createRun,
  getBoardingSec,
  getExpectedArrivalSec,
  isCallCancelled,
  tripBisector,
  type Run,
} from '../runs';
import { getDayStartSec, getServiceDay } from '../serviceDays';
import { getMaxElapsedSec } from './journeyRules';
import { createLiveCallTable } from './liveCallTable';
import {
  getMaxDurationSec,
  getServiceDayTrips,
  type ServiceDayTrips,
} from './serviceDayTrips';
import type { JourneyQuery } from './types';

/** In a straight line. */
const MAX_ACCESS_DISTANCE_M = 1000;

export interface SearchSpace extends Pick<
  TransitNetwork,
  'stops' | 'neighbors'
> {
  callTable: CallTable;
  /**
   * The nodes of a search are, in this order: the entry of each stop, by `Stop.index`, the exit
   * of each stop, the target, and each call of `callTable`, for a passenger who rides on from it.
   */
  firstExitNode: number;
  targetNode: number;
  firstCallNode: number;
  nodeCount: number;
  originStops: Set<Stop>;
  destinationStops: Set<Stop>;
  fromSec: number;
  untilSec: number;
  days: ServiceDayTrips[];
  realtimeByFeed: Map<Feed, RealtimeState>;
  /** 0 for a pattern that has no run in the period. */
  mayHaveRunsByPattern: Uint8Array;
  /** Filled on first use. */
  sequencesByPattern: (Run[][] | undefined)[];
}

export function getRealtime(
  space: SearchSpace,
  { feed }: Pattern | Stop
): RealtimeState {
  const realtime = space.realtimeByFeed.get(feed);
  assert(realtime, 'feed is not one of network.feeds');
  return realtime;
}

function isInService(
  space: SearchSpace,
  day: ServiceDayTrips,
  patternIndex: number
): boolean {
  return (
    day.fromSecByPattern[patternIndex] <= space.untilSec &&
    day.untilSecByPattern[patternIndex] >= space.fromSec
  );
}

function listPatternRuns(space: SearchSpace, patternIndex: number): Run[] {
  const pattern = space.callTable.patterns[patternIndex];
  const realtime = getRealtime(space, pattern);
  const updatedRuns = realtime.tripUpdates?.runsByPattern.get(pattern) ?? [];
  const minStartSec = space.fromSec - getMaxDurationSec(pattern);
  const runs = [...updatedRuns];
  for (const dayTrips of space.days) {
    if (!isInService(space, dayTrips, patternIndex)) continue;
    const trips = dayTrips.tripsByPattern[patternIndex];
    const dayStartSec = getDayStartSec(dayTrips.day, pattern.feed.timeZone);
    const firstIndex = tripBisector.left(trips, minStartSec - dayStartSec);
    const endIndex = tripBisector.right(trips, space.untilSec - dayStartSec);
    for (const trip of trips.slice(firstIndex, endIndex)) {
      const run = createRun(trip, dayTrips.day);
      if (!includesRun(updatedRuns, run)) runs.push(run);
    }
  }
  return runs
    .map(run => applyClosures(run, realtime))
    .filter(run => run.status === 'running')
    .sort((first, second) => first.startSec - second.startSec);
}

/** Returns true when a passenger who can take either of the two runs needs only one: `run` never overtakes, and serves the same calls. */
function followsRun(run: Run, previous: Run): boolean {
  if (run.trip.linkedTripIds || previous.trip.linkedTripIds) return false;
  const { calls } = run.trip.pattern;
  if (!run.predictions && !previous.predictions) {
    const { minOffsetSec, maxOffsetSec } = calls[calls.length - 1];
    if (run.trip.firstOffsetIndex === previous.trip.firstOffsetIndex)
      return true;
    if (run.startSec + minOffsetSec >= previous.startSec + maxOffsetSec)
      return true;
  }
  return calls.every(
    call =>
      getBoardingSec(run, call) >= getBoardingSec(previous, call) &&
      getExpectedArrivalSec(run, call) >=
        getExpectedArrivalSec(previous, call) &&
      isCallCancelled(run, call) === isCallCancelled(previous, call)
  );
}

function groupRuns(runs: Run[]): Run[][] {
  const sequences: Run[][] = [];
  for (const run of runs) {
    const sequence = sequences.find(items =>
      followsRun(run, items[items.length - 1])
    );
    if (sequence) sequence.push(run);
    else sequences.push([run]);
  }
  return sequences;
}

/** Returns the runs of a pattern in sequences, of which a search needs only the next run each. */
export function getRunSequences(
  space: SearchSpace,
  patternIndex: number
): Run[][] {
  return (space.sequencesByPattern[patternIndex] ??= groupRuns(
    listPatternRuns(space, patternIndex)
  ));
}

export async function createSearchSpace(
  query: JourneyQuery,
  network: TransitNetwork,
  getRealtimeState: GetRealtimeState
): Promise<SearchSpace> {
  const { feeds, stops, neighbors, findNearbyPlatforms } = network;
  const realtimeByFeed = new Map(
    await Promise.all(
      feeds.map(async feed => [feed, await getRealtimeState(feed)] as const)
    )
  );
  const updatedRunsByPattern = new Map(
    [...realtimeByFeed.values()].flatMap(({ tripUpdates }) => [
      ...(tripUpdates?.runsByPattern ?? []),
    ])
  );
  const callTable = createLiveCallTable(
    network.callTable,
    updatedRunsByPattern
  );
  const isBackward = query.time.type === 'arriveBy';
  const periodSec = getMaxElapsedSec(query);
  const fromSec = query.time.epochSec - (isBackward ? periodSec : 0);
  const untilSec = fromSec + periodSec;
  // Trips run past midnight, into the next service day.
  const days = new Set(
    feeds.flatMap(({ timeZone }) =>
      range(
        getServiceDay(fromSec, timeZone) - 1,
        getServiceDay(untilSec, timeZone) + 1
      )
    )
  );
  const targetNode = 2 * stops.length;
  const space: SearchSpace = {
    stops,
    neighbors,
    callTable,
    firstExitNode: stops.length,
    targetNode,
    firstCallNode: targetNode + 1,
    nodeCount: targetNode + 1 + callTable.stopByCall.length,
    originStops: new Set(
      findNearbyPlatforms(query.origin, MAX_ACCESS_DISTANCE_M)
    ),
    destinationStops: new Set(
      findNearbyPlatforms(query.destination, MAX_ACCESS_DISTANCE_M)
    ),
    fromSec,
    untilSec,
    days: await Promise.all(
      [...days].map(day => getServiceDayTrips(network, day))
    ),
    realtimeByFeed,
    mayHaveRunsByPattern: new Uint8Array(callTable.patterns.length),
    sequencesByPattern: new Array(callTable.patterns.length),
  };
  callTable.patterns.forEach((pattern, index) => {
    const mayHaveRuns =
      space.days.some(day => isInService(space, day, index)) ||
      updatedRunsByPattern.has(pattern);
    space.mayHaveRunsByPattern[index] = Number(mayHaveRuns);
  });
  return space;
}
