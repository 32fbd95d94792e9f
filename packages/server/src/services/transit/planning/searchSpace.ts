// The stops and runs that can serve one query.

import assert from 'node:assert';
import { bisector } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { includesRun } from '../liveTimetable';
import { listPatterns } from '../network/connections';
import type { Feed, Pattern, TransitNetwork } from '../network/types';
import type {
  GetRealtimeState,
  RealtimeState,
} from '../realtime/realtimeCache';
import { createRun, type Run } from '../runs';
import { getServiceDay, isCalendarActive } from '../serviceDays';
import { getMaxElapsedSec } from './journeyRules';
import type { JourneyQuery } from './types';

/** In a straight line. */
const MAX_ACCESS_DISTANCE_M = 1000;
const MAX_CACHED_DAY_COUNT = 4;

/** A pattern's runs, with compact copies of the call fields that a search reads for every pattern. */
export interface PatternRuns {
  pattern: Pattern;
  stopIndexes: Int32Array;
  minOffsetsSec: Float32Array;
  runs: Run[];
  /** The index of the pattern's first call among all calls of the search space. */
  firstCallIndex: number;
}

/** `runs` holds one service day, in order of `startSec`. */
interface PatternDay extends PatternRuns {
  maxDurationSec: number;
  /** No run is under way after this time. */
  endSec: number;
}

const dayCacheByFeed = new WeakMap<Feed, LRUCache<number, PatternDay[]>>();
const runBisector = bisector((run: Run) => run.startSec);

function createPatternRuns(pattern: Pattern, runs: Run[]): PatternRuns {
  return {
    pattern,
    stopIndexes: new Int32Array(pattern.calls.map(call => call.stop.index)),
    minOffsetsSec: new Float32Array(
      pattern.calls.map(call => call.minOffsetSec)
    ),
    runs,
    firstCallIndex: 0,
  };
}

function createPatternDays(feed: Feed, day: number): PatternDay[] {
  return listPatterns(feed).flatMap(pattern => {
    const runs = pattern.trips
      .filter(trip => isCalendarActive(trip.calendar, day))
      .map(trip => createRun(trip, day));
    if (runs.length === 0) return [];
    const maxDurationSec = pattern.calls[pattern.calls.length - 1].maxOffsetSec;
    const endSec = runs[runs.length - 1].startSec + maxDurationSec;
    return { maxDurationSec, endSec, ...createPatternRuns(pattern, runs) };
  });
}

function getPatternDays(feed: Feed, day: number): PatternDay[] {
  const cache =
    dayCacheByFeed.get(feed) ??
    new LRUCache<number, PatternDay[]>({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: missingDay => createPatternDays(feed, missingDay),
    });
  dayCacheByFeed.set(feed, cache);
  return cache.memo(day);
}

/** Adds the runs of `feed` that are scheduled to be under way between `fromSec` and `untilSec`. */
function addScheduledRuns(
  runsByPattern: Map<Pattern, PatternRuns>,
  feed: Feed,
  fromSec: number,
  untilSec: number
): void {
  // Trips run past midnight, into the next service day.
  const firstDay = getServiceDay(fromSec, feed.timeZone) - 1;
  const lastDay = getServiceDay(untilSec, feed.timeZone);
  for (let day = firstDay; day <= lastDay; day++) {
    for (const patternDay of getPatternDays(feed, day)) {
      if (patternDay.endSec < fromSec) continue;
      const { pattern, stopIndexes, minOffsetsSec, maxDurationSec } =
        patternDay;
      const runs = patternDay.runs.slice(
        runBisector.left(patternDay.runs, fromSec - maxDurationSec),
        runBisector.right(patternDay.runs, untilSec)
      );
      if (runs.length === 0) continue;
      runs.unshift(...(runsByPattern.get(pattern)?.runs ?? []));
      runsByPattern.set(pattern, {
        pattern,
        stopIndexes,
        minOffsetsSec,
        runs,
        firstCallIndex: 0,
      });
    }
  }
}

function applyTripUpdates(
  runsByPattern: Map<Pattern, PatternRuns>,
  { tripUpdates }: RealtimeState
): void {
  for (const [pattern, updatedRuns] of tripUpdates?.runsByPattern ?? []) {
    const entry = runsByPattern.get(pattern) ?? createPatternRuns(pattern, []);
    entry.runs = updatedRuns.concat(
      entry.runs.filter(run => !includesRun(updatedRuns, run))
    );
    runsByPattern.set(pattern, entry);
  }
}

export async function createSearchSpace(
  query: JourneyQuery,
  network: TransitNetwork,
  getRealtimeState: GetRealtimeState
) {
  const realtimeByFeed = new Map(
    await Promise.all(
      network.feeds.map(
        async feed => [feed, await getRealtimeState(feed)] as const
      )
    )
  );
  const { type, epochSec } = query.time;
  const periodSec = getMaxElapsedSec(query);
  const fromSec = type === 'departAt' ? epochSec : epochSec - periodSec;
  const runsByPattern = new Map<Pattern, PatternRuns>();
  for (const feed of network.feeds) {
    addScheduledRuns(runsByPattern, feed, fromSec, fromSec + periodSec);
  }
  for (const realtime of realtimeByFeed.values()) {
    applyTripUpdates(runsByPattern, realtime);
  }
  let callCount = 0;
  for (const patternRuns of runsByPattern.values()) {
    patternRuns.firstCallIndex = callCount;
    callCount += patternRuns.stopIndexes.length;
  }

  function getRealtime({ feed }: Pattern): RealtimeState {
    const realtime = realtimeByFeed.get(feed);
    assert(realtime, 'feed is not one of network.feeds');
    return realtime;
  }

  const [originStops, destinationStops] = [query.origin, query.destination].map(
    point => network.findNearbyPlatforms(point, MAX_ACCESS_DISTANCE_M)
  );
  return {
    stops: network.stops,
    neighbors: network.neighbors,
    originStops,
    destinationStops,
    runsByPattern,
    callCount,
    getRealtime,
  };
}

export type SearchSpace = Awaited<ReturnType<typeof createSearchSpace>>;
