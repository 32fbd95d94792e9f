import { LRUCache } from 'lru-cache';
import { mapInSlices } from '../../../timeSlices';
import type { Pattern, ScheduledTrip, TransitNetwork } from '../network/types';
import { getDayStartSec, isCalendarActive } from '../serviceDays';

const MAX_CACHED_DAY_COUNT = 4;

/** The trips that run on `day`, by the index of a pattern in the call table. */
export interface ServiceDayTrips {
  day: number;
  /** In order of `startOffsetSec`. */
  tripsByPattern: ScheduledTrip[][];
  /** The period in which a trip of the pattern can be under way. Both ends are 0 when it has none. */
  fromSecByPattern: number[];
  untilSecByPattern: number[];
}

const cacheByNetwork = new WeakMap<
  TransitNetwork,
  LRUCache<number, Promise<ServiceDayTrips>>
>();

export function getMaxDurationSec({ calls }: Pattern): number {
  return calls[calls.length - 1].maxOffsetSec;
}

async function listServiceDayTrips(
  patterns: Pattern[],
  day: number
): Promise<ServiceDayTrips> {
  const fromSecByPattern: number[] = [];
  const untilSecByPattern: number[] = [];
  const tripsByPattern = await mapInSlices(patterns, pattern => {
    const trips = pattern.trips.filter(trip =>
      isCalendarActive(trip.calendar, day)
    );
    const dayStartSec = getDayStartSec(day, pattern.feed.timeZone);
    const lastTrip = trips.at(-1);
    fromSecByPattern.push(lastTrip ? dayStartSec + trips[0].startOffsetSec : 0);
    untilSecByPattern.push(
      lastTrip
        ? dayStartSec + lastTrip.startOffsetSec + getMaxDurationSec(pattern)
        : 0
    );
    return trips;
  });
  return { day, tripsByPattern, fromSecByPattern, untilSecByPattern };
}

export function getServiceDayTrips(
  network: TransitNetwork,
  day: number
): Promise<ServiceDayTrips> {
  const cache =
    cacheByNetwork.get(network) ??
    new LRUCache<number, Promise<ServiceDayTrips>>({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: missingDay =>
        listServiceDayTrips(network.callTable.patterns, missingDay),
    });
  cacheByNetwork.set(network, cache);
  return cache.memo(day);
}
