// The stops and runs that can serve one query.

import assert from 'node:assert';
import { bisector, range } from 'd3-array';
import { includesRun } from '../liveTimetable';
import { appendPatterns, getPatternIndex } from '../network/callTable';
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
import type { Run } from '../runs';
import { getServiceDay } from '../serviceDays';
import { getMaxElapsedSec } from './journeyRules';
import {
  getMaxDurationSec,
  getServiceDayRuns,
  type ServiceDayRuns,
} from './serviceDayRuns';
import type { JourneyQuery } from './types';

/** In a straight line. */
const MAX_ACCESS_DISTANCE_M = 1000;

export interface PatternRuns {
  /** The runs with trip updates, and then the others in the order of the search. */
  runs: Run[];
  updatedRunCount: number;
  realtime: RealtimeState;
}

export interface SearchSpace extends Pick<
  TransitNetwork,
  'stops' | 'neighbors'
> {
  /** The network's table, followed by the patterns of trips that realtime feeds add. */
  callTable: CallTable;
  originStops: Set<Stop>;
  destinationStops: Set<Stop>;
  isBackward: boolean;
  fromSec: number;
  untilSec: number;
  days: ServiceDayRuns[];
  realtimeByFeed: Map<Feed, RealtimeState>;
  /** Filled on first use, except for the patterns with trip updates. */
  runsByPattern: (PatternRuns | undefined)[];
}

const runBisector = bisector((run: Run) => run.startSec);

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
  day: ServiceDayRuns,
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
  const runs: Run[] = [];
  for (const day of space.days) {
    if (!isInService(space, day, patternIndex)) continue;
    const dayRuns = day.runsByPattern[patternIndex];
    let index = runBisector.left(
      dayRuns,
      space.fromSec - getMaxDurationSec(pattern)
    );
    for (; dayRuns[index]?.startSec <= space.untilSec; index++) {
      if (!includesRun(updatedRuns, dayRuns[index])) runs.push(dayRuns[index]);
    }
  }
  // The trips of two service days overlap after midnight.
  runs.sort((first, second) => first.startSec - second.startSec);
  if (space.isBackward) runs.reverse();
  return {
    runs: updatedRuns.concat(runs),
    updatedRunCount: updatedRuns.length,
    realtime,
  };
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
    Boolean(space.runsByPattern[patternIndex]?.updatedRunCount)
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
  const updatedPatterns = new Set(
    [...realtimeByFeed.values()].flatMap(({ tripUpdates }) => [
      ...(tripUpdates?.runsByPattern.keys() ?? []),
    ])
  );
  const callTable = appendPatterns(
    network.callTable,
    [...updatedPatterns].filter(
      pattern => !network.callTable.indexByPattern.has(pattern)
    )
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
  const space: SearchSpace = {
    stops,
    neighbors,
    callTable,
    originStops: new Set(
      findNearbyPlatforms(query.origin, MAX_ACCESS_DISTANCE_M)
    ),
    destinationStops: new Set(
      findNearbyPlatforms(query.destination, MAX_ACCESS_DISTANCE_M)
    ),
    isBackward,
    fromSec,
    untilSec,
    days: await Promise.all(
      [...days].map(day => getServiceDayRuns(network, day))
    ),
    realtimeByFeed,
    runsByPattern: new Array(callTable.patterns.length),
  };
  for (const pattern of updatedPatterns)
    getPatternRuns(space, getPatternIndex(callTable, pattern));
  return space;
}
