// Evaluates the opening_hours syntax in the time zone of a location.

import findTimeZone from '@photostructure/tz-lookup';
import type { Coordinates, OpeningState } from '@shoreline/shared';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import OpeningHours, { type nominatim_object } from 'opening_hours';

const MINUTES_PER_LONGITUDE_DEG = 4;

const parsedValues = new LRUCache<string, OpeningHours>({ max: 1000 });

export function hasHolidayRule(value: string): boolean {
  return /\b[PS]H\b/.test(value);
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
  const key = `${location.lat},${location.lon} ${value}`;
  const parsedValue =
    parsedValues.get(key) ??
    new OpeningHours(
      removeHolidayRules(value),
      location as unknown as nominatim_object
    );
  parsedValues.set(key, parsedValue);
  return parsedValue;
}

/** Returns `unknown` for a `value` that is malformed, is only a comment, or names a sun event that does not occur that day. */
export function getOpeningState(
  value: string,
  { lat, lon }: Coordinates,
  timeMs: number
): OpeningState {
  const localTime = DateTime.fromMillis(timeMs, {
    zone: findTimeZone(lat, lon),
  });
  const date = toSystemTime(localTime).toJSDate();
  try {
    const hours = parseOpeningHours(value, { lat, lon }, localTime);
    if (hours.getUnknown(date)) return 'unknown';
    return hours.getState(date) ? 'open' : 'closed';
  } catch {
    return 'unknown';
  }
}
