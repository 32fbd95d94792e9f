// The stops and runs that can serve one query.

import assert from 'node:assert';
import { bisector } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { includesRun, listCalls } from '../liveTimetable';
import { listPatterns } from '../network/addConnections';
import type { Feed, Pattern, Stop, TransitNetwork } from '../network/types';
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

/** The runs of one pattern on one service day, in order of `startSec`. */
interface PatternDay {
  pattern: Pattern;
  runs: Run[];
  maxDurationSec: number;
  /** No run is under way after this time. */
  endSec: number;
}

const dayCacheByFeed = new WeakMap<Feed, LRUCache<number, PatternDay[]>>();
const runBisector = bisector((run: Run) => run.startSec);

function createPatternDays(feed: Feed, day: number): PatternDay[] {
  return listPatterns(feed).flatMap(pattern => {
    const runs = pattern.trips
      .filter(trip => isCalendarActive(trip.calendar, day))
      .map(trip => createRun(trip, day));
    if (runs.length === 0) return [];
    const maxDurationSec = pattern.calls[pattern.calls.length - 1].maxOffsetSec;
    const endSec = runs[runs.length - 1].startSec + maxDurationSec;
    return { pattern, runs, maxDurationSec, endSec };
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
  runsByPattern: Map<Pattern, Run[]>,
  feed: Feed,
  fromSec: number,
  untilSec: number
): void {
  // Trips run past midnight, into the next service day.
  const firstDay = getServiceDay(fromSec, feed.timeZone) - 1;
  const lastDay = getServiceDay(untilSec, feed.timeZone);
  for (let day = firstDay; day <= lastDay; day++) {
    for (const patternDay of getPatternDays(feed, day)) {
      const { pattern, runs, maxDurationSec, endSec } = patternDay;
      if (endSec < fromSec) continue;
      const periodRuns = runs.slice(
        runBisector.left(runs, fromSec - maxDurationSec),
        runBisector.right(runs, untilSec)
      );
      if (periodRuns.length === 0) continue;
      const earlierRuns = runsByPattern.get(pattern);
      runsByPattern.set(pattern, earlierRuns?.concat(periodRuns) ?? periodRuns);
    }
  }
}

function applyTripUpdates(
  runsByPattern: Map<Pattern, Run[]>,
  { tripUpdates }: RealtimeState
): void {
  for (const [pattern, updatedRuns] of tripUpdates?.runsByPattern ?? []) {
    const unchangedRuns = (runsByPattern.get(pattern) ?? []).filter(
      run => !includesRun(updatedRuns, run)
    );
    runsByPattern.set(pattern, [...updatedRuns, ...unchangedRuns]);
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
  const runsByPattern = new Map<Pattern, Run[]>();
  for (const feed of network.feeds) {
    addScheduledRuns(runsByPattern, feed, fromSec, fromSec + periodSec);
  }
  for (const realtime of realtimeByFeed.values()) {
    applyTripUpdates(runsByPattern, realtime);
  }

  function getRealtime({ feed }: Stop | Pattern): RealtimeState {
    const realtime = realtimeByFeed.get(feed);
    assert(realtime, 'feed is not one of network.feeds');
    return realtime;
  }

  /** Returns the patterns that have runs in the query's period and call at any of `stops`. */
  function listServingPatterns(stops: Iterable<Stop>): Pattern[] {
    const patterns = new Set<Pattern>();
    for (const stop of stops) {
      for (const { pattern } of listCalls(stop, getRealtime(stop))) {
        patterns.add(pattern);
      }
    }
    return [...patterns].filter(pattern => runsByPattern.has(pattern));
  }

  const [originStops, destinationStops] = [query.origin, query.destination].map(
    point => network.findNearbyPlatforms(point, MAX_ACCESS_DISTANCE_M)
  );
  const { stopCount } = network;
  return {
    stopCount,
    originStops,
    destinationStops,
    runsByPattern,
    getRealtime,
    listServingPatterns,
  };
}

export type SearchSpace = Awaited<ReturnType<typeof createSearchSpace>>;
