// The stops and runs that can serve one query.

import assert from 'node:assert';
import { range } from 'd3-array';
import { includesRun } from '../liveTimetable';
import { getPatternIndex } from '../network/callTable';
import type {
  CallTable,
  Feed,
  Pattern,
  Stop,
  TransitNetwork,
} from '../network/types';
import type {
  GetRealtimeState,
  RealtimeState,
} from '../realtime/realtimeCache';
import { createRun, tripBisector, type Run } from '../runs';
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

export interface PatternRuns {
  /** The runs with trip updates, in no order. */
  updatedRuns: Run[];
  /** The other runs, in order of `startSec`. */
  scheduledRuns: Run[];
  realtime: RealtimeState;
}

export interface SearchSpace extends Pick<
  TransitNetwork,
  'stops' | 'neighbors'
> {
  callTable: CallTable;
  originStops: Set<Stop>;
  destinationStops: Set<Stop>;
  fromSec: number;
  untilSec: number;
  days: ServiceDayTrips[];
  realtimeByFeed: Map<Feed, RealtimeState>;
  updatedPatternIndexes: Set<number>;
  /** Filled on first use. */
  runsByPattern: (PatternRuns | undefined)[];
}

export function getRealtime(
  space: SearchSpace,
  { feed }: Pattern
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

function listPatternRuns(
  space: SearchSpace,
  patternIndex: number
): PatternRuns {
  const pattern = space.callTable.patterns[patternIndex];
  const realtime = getRealtime(space, pattern);
  const updatedRuns = realtime.tripUpdates?.runsByPattern.get(pattern) ?? [];
  const minStartSec = space.fromSec - getMaxDurationSec(pattern);
  const scheduledRuns: Run[] = [];
  for (const dayTrips of space.days) {
    if (!isInService(space, dayTrips, patternIndex)) continue;
    const trips = dayTrips.tripsByPattern[patternIndex];
    const dayStartSec = getDayStartSec(dayTrips.day, pattern.feed.timeZone);
    const firstIndex = tripBisector.left(trips, minStartSec - dayStartSec);
    const endIndex = tripBisector.right(trips, space.untilSec - dayStartSec);
    for (const trip of trips.slice(firstIndex, endIndex)) {
      const run = createRun(trip, dayTrips.day);
      if (!includesRun(updatedRuns, run)) scheduledRuns.push(run);
    }
  }
  // The trips of two service days overlap after midnight.
  scheduledRuns.sort((first, second) => first.startSec - second.startSec);
  return { updatedRuns, scheduledRuns, realtime };
}

export function getPatternRuns(
  space: SearchSpace,
  patternIndex: number
): PatternRuns {
  return (space.runsByPattern[patternIndex] ??= listPatternRuns(
    space,
    patternIndex
  ));
}

/** Returns false only when the pattern has no runs. It reads none of them. */
export function mayHaveRuns(space: SearchSpace, patternIndex: number): boolean {
  return (
    space.days.some(day => isInService(space, day, patternIndex)) ||
    space.updatedPatternIndexes.has(patternIndex)
  );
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
  return {
    stops,
    neighbors,
    callTable,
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
    updatedPatternIndexes: new Set(
      [...updatedRunsByPattern.keys()].map(pattern =>
        getPatternIndex(callTable, pattern)
      )
    ),
    runsByPattern: new Array(callTable.patterns.length),
  };
}
