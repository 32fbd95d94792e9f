// Evaluates the opening_hours syntax in the time zone of a location.

import findTimeZone from '@photostructure/tz-lookup';
import type { Coordinates, OpeningState } from '@shoreline/shared';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import OpeningHours, { type nominatim_object } from 'opening_hours';

const MINUTES_PER_LONGITUDE_DEG = 4;
/** Any word that is longer than a month's abbreviation, since the library also reads translations of "sunset". */
const SUN_EVENT_PATTERN = /\p{L}{4}/u;

/** A parsed value retains about 20 kB. */
const parsedValues = new LRUCache<string, OpeningHours>({ max: 1000 });
const minuteStates = new LRUCache<string, OpeningState>({ max: 10_000 });

export function hasHolidayRule(value: string): boolean {
  return /\b[PS]H\b/.test(value);
}

/** Returns a cache key for `value`, which includes the position only when sun times make the result depend on it. */
export function getValueKey(value: string, { lat, lon }: Coordinates): string {
  return SUN_EVENT_PATTERN.test(value)
    ? `${lat.toFixed(1)} ${lon.toFixed(1)} ${value}`
    : value;
}

/** A region has no country, so its holidays are unknown and count as ordinary days. */
function removeHolidayRules(value: string): string {
  return value
    .replace(/(Mo|Tu|We|Th|Fr|Sa|Su),\s*[PS]H\b|\b[PS]H,/g, '$1')
    .split(/;|,\s*(?=[PS]H\b)/)
    .filter(rule => !hasHolidayRule(rule))
    .join(';');
}

/** The library uses the process's time zone, so it gets the same wall time in that zone. */
export function toSystemTime(localTime: DateTime): DateTime {
  return localTime.setZone('system', { keepLocalTime: true });
}

/** Throws for a malformed `value`. Sun times are valid near `localTime`. */
export function parseOpeningHours(
  value: string,
  { lat, lon }: Coordinates,
  localTime: DateTime
): OpeningHours {
  // At the shifted longitude, the sun rises at the same wall time in the process's zone.
  const lonShiftDeg =
    (toSystemTime(localTime).offset - localTime.offset) /
    MINUTES_PER_LONGITUDE_DEG;
  // The library reads the coordinates only as strings, although it declares numbers.
  const location = { lat: lat.toFixed(1), lon: (lon + lonShiftDeg).toFixed(1) };
  return new OpeningHours(
    removeHolidayRules(value),
    location as unknown as nominatim_object
  );
}

function evaluateOpeningHours(
  value: string,
  { lat, lon }: Coordinates,
  timeMs: number
): OpeningState {
  const localTime = DateTime.fromMillis(timeMs, {
    zone: findTimeZone(lat, lon),
  });
  const systemTime = toSystemTime(localTime);
  const date = systemTime.toJSDate();
  const key = `${systemTime.offset - localTime.offset} ${getValueKey(value, { lat, lon })}`;
  try {
    const hours =
      parsedValues.get(key) ??
      parseOpeningHours(value, { lat, lon }, localTime);
    parsedValues.set(key, hours);
    if (hours.getUnknown(date)) return 'unknown';
    return hours.getState(date) ? 'open' : 'closed';
  } catch {
    return 'unknown';
  }
}

/** Returns `unknown` for a `value` that is malformed, is only a comment, or names a sun event that does not occur that day. */
export function getOpeningState(
  value: string,
  position: Coordinates,
  timeMs: number
): OpeningState {
  // The syntax has a resolution of one minute, and one evaluation takes as long as a path search.
  const key = `${Math.floor(timeMs / 60_000)} ${position.lat} ${position.lon} ${value}`;
  const state =
    minuteStates.get(key) ?? evaluateOpeningHours(value, position, timeMs);
  minuteStates.set(key, state);
  return state;
}
