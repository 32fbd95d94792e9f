import { LRUCache } from 'lru-cache';
import { mapInSlices } from '../../../timeSlices';
import type { Pattern, TransitNetwork } from '../network/types';
import { createRun, type Run } from '../runs';
import { isCalendarActive } from '../serviceDays';

const MAX_CACHED_DAY_COUNT = 4;

/** The scheduled runs of one service day, by the index of a pattern in the call table. */
export interface ServiceDayRuns {
  /** In order of `startSec`. */
  runsByPattern: Run[][];
  /** The period in which a run of the pattern can be under way. Both ends are 0 when it has none. */
  fromSecByPattern: number[];
  untilSecByPattern: number[];
}

const cacheByNetwork = new WeakMap<
  TransitNetwork,
  LRUCache<number, Promise<ServiceDayRuns>>
>();

export function getMaxDurationSec({ calls }: Pattern): number {
  return calls[calls.length - 1].maxOffsetSec;
}

async function createServiceDayRuns(
  patterns: Pattern[],
  day: number
): Promise<ServiceDayRuns> {
  const fromSecByPattern: number[] = [];
  const untilSecByPattern: number[] = [];
  const runsByPattern = await mapInSlices(patterns, pattern => {
    const runs = pattern.trips
      .filter(trip => isCalendarActive(trip.calendar, day))
      .map(trip => createRun(trip, day));
    const lastRun = runs.at(-1);
    fromSecByPattern.push(lastRun ? runs[0].startSec : 0);
    untilSecByPattern.push(
      lastRun ? lastRun.startSec + getMaxDurationSec(pattern) : 0
    );
    return runs;
  });
  return { runsByPattern, fromSecByPattern, untilSecByPattern };
}

export function getServiceDayRuns(
  network: TransitNetwork,
  day: number
): Promise<ServiceDayRuns> {
  const cache =
    cacheByNetwork.get(network) ??
    new LRUCache<number, Promise<ServiceDayRuns>>({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: missingDay =>
        createServiceDayRuns(network.callTable.patterns, missingDay),
    });
  cacheByNetwork.set(network, cache);
  return cache.memo(day);
}
