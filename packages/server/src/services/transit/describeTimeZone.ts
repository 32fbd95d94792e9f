import type { TimeZone } from '@shoreline/shared';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { DAY_SEC, formatTimestamp } from './serviceDays';

/** The period must be shorter than the time between two clock changes. */
const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 21;
const MAX_CACHED_ZONE_COUNT = 256;

const timeZoneCache = new LRUCache<string, TimeZone>({
  max: MAX_CACHED_ZONE_COUNT,
});

function computeTimeZone(name: string, day: number): TimeZone {
  const getOffsetMinutes = (epochSec: number) =>
    IANAZone.create(name).offset(epochSec * 1000);
  let startSec = (day - PAST_DAY_COUNT) * DAY_SEC;
  let endSec = (day + FUTURE_DAY_COUNT) * DAY_SEC;
  const utcOffsetMinutes = getOffsetMinutes(startSec);
  if (getOffsetMinutes(endSec) === utcOffsetMinutes) {
    return { name, utcOffsetMinutes };
  }
  while (endSec - startSec > 1) {
    const middleSec = Math.floor((startSec + endSec) / 2);
    if (getOffsetMinutes(middleSec) === utcOffsetMinutes) startSec = middleSec;
    else endSec = middleSec;
  }
  const nextChange = {
    at: formatTimestamp(endSec),
    utcOffsetMinutes: getOffsetMinutes(endSec),
  };
  return { name, utcOffsetMinutes, nextChange };
}

/** Returns the UTC offsets of the zone `name` in the weeks around `epochSec`. */
export function describeTimeZone(name: string, epochSec: number): TimeZone {
  const day = Math.floor(epochSec / DAY_SEC);
  const key = `${name} ${day}`;
  const timeZone = timeZoneCache.get(key) ?? computeTimeZone(name, day);
  timeZoneCache.set(key, timeZone);
  return timeZone;
}
