// Combines the lower bounds of a query into the least cost of a label.

import { getCall, NO_CALL } from '../network/callTable';
import { getMaxElapsedSec } from './journeyRules';
import { computeLowerBounds, type LowerBounds } from './lowerBounds';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import { getPatternRuns, type SearchSpace } from './searchSpace';
import type { GetWalk, JourneyQuery } from './types';

const MINUTE_SEC = 60;

/** They limit the detours that a long wait leaves time for. */
interface WaitBounds {
  time: LowerBounds;
  penalty: LowerBounds;
  /** The first elapsed time in or after each minute at which a journey can end. Null for a target with frequent service. */
  arrivalSecByMinute: number[] | null;
}

export interface SearchBounds {
  cost?: LowerBounds;
  wait?: WaitBounds;
  /** No journey ends sooner. */
  minElapsedSec: number;
}

/** Returns the least cost of a journey that continues from `index` of the bounds named `key`. */
export function getMinCostSec(
  { cost, wait, minElapsedSec }: SearchBounds,
  key: keyof LowerBounds,
  index: number,
  elapsedSec: number,
  penaltySec: number
): number {
  const costSec = elapsedSec + (cost?.[key][index] ?? 0);
  if (!wait) return penaltySec + Math.max(costSec, minElapsedSec);
  const { time, penalty, arrivalSecByMinute } = wait;
  const minute = Math.floor((elapsedSec + time[key][index]) / MINUTE_SEC);
  const arrivalSec = arrivalSecByMinute
    ? (arrivalSecByMinute[minute] ?? Infinity)
    : 0;
  const waitCostSec = Math.max(arrivalSec, minElapsedSec) + penalty[key][index];
  return penaltySec + Math.max(costSec, waitCostSec);
}

/** Yields each elapsed time at which a run and its final walk reach the target. */
function* generateArrivalsSec(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
) {
  const { sign, exit, targetStops, orientWalks } =
    DIRECTION_BY_TIME_TYPE[query.time.type];
  const { firstCallByStop, nextCallByCall, patternByCall } = space.callTable;
  for (const stop of space[targetStops]) {
    const walk = orientWalks(getWalk)(stop, null);
    if (!walk) continue;
    for (
      let index = firstCallByStop[stop.index];
      index !== NO_CALL;
      index = nextCallByCall[index]
    ) {
      const call = getCall(space.callTable, index);
      const { updatedRuns, scheduledRuns } = getPatternRuns(
        space,
        patternByCall[index]
      );
      for (const run of updatedRuns.concat(scheduledRuns)) {
        const exitSec = exit.getTimeSec(run, call);
        yield sign * (exitSec - query.time.epochSec) + walk.requiredSec;
      }
    }
  }
}

/** Returns null, without reading further, when there are more `arrivalsSec` than minutes. */
function indexArrivals(
  arrivalsSec: Iterable<number>,
  maxElapsedSec: number
): number[] | null {
  const minuteCount = Math.floor(maxElapsedSec / MINUTE_SEC) + 1;
  const secByMinute = new Array<number>(minuteCount).fill(Infinity);
  let arrivalCount = 0;
  for (const arrivalSec of arrivalsSec) {
    if (arrivalSec < 0 || arrivalSec > maxElapsedSec) continue;
    if (++arrivalCount > minuteCount) return null;
    const minute = Math.floor(arrivalSec / MINUTE_SEC);
    secByMinute[minute] = Math.min(secByMinute[minute], arrivalSec);
  }
  for (let minute = minuteCount - 2; minute >= 0; minute--)
    secByMinute[minute] = Math.min(
      secByMinute[minute],
      secByMinute[minute + 1]
    );
  return secByMinute;
}

export function computeSearchBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): SearchBounds {
  const cost = computeLowerBounds(query, space, getWalk, {
    time: 1,
    penalty: 1,
  });
  // A walking route already excludes long waits.
  if (query.walkingRoute) return { cost, minElapsedSec: 0 };
  const wait = {
    time: computeLowerBounds(query, space, getWalk, { time: 1, penalty: 0 }),
    penalty: computeLowerBounds(query, space, getWalk, { time: 0, penalty: 1 }),
    arrivalSecByMinute: indexArrivals(
      generateArrivalsSec(query, space, getWalk),
      getMaxElapsedSec(query)
    ),
  };
  return { cost, wait, minElapsedSec: 0 };
}
