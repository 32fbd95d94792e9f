// Converts between epoch time and the clock of a time zone, which defaults to the phone's.
// It uses the offsets from the API, because Hermes' Intl differs between platforms.

import type { TimeZone } from '@shoreline/shared';

const MINUTE_MS = 60_000;
const DAY_MINUTE_COUNT = 24 * 60;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export interface LocalTime {
  /** Days since 1970-01-01. */
  day: number;
  minuteOfDay: number;
}

/** A time that the user has chosen in place of now. */
export interface TimeChoice<Type extends TimeType = TimeType> {
  type: Type;
  timeMs: number;
}
export type TimeType = 'departAt' | 'arriveBy' | 'first' | 'last';

function getUtcOffsetMinutes(timeMs: number, timeZone?: TimeZone): number {
  if (!timeZone) return -new Date(timeMs).getTimezoneOffset();
  const { nextChange } = timeZone;
  const hasChanged = nextChange && timeMs >= Date.parse(nextChange.at);
  return (hasChanged ? nextChange : timeZone).utcOffsetMinutes;
}

export function matchesPhoneClock(timeMs: number, timeZone: TimeZone): boolean {
  return getUtcOffsetMinutes(timeMs, timeZone) === getUtcOffsetMinutes(timeMs);
}

export function toLocalTime(timeMs: number, timeZone?: TimeZone): LocalTime {
  const minuteCount =
    Math.floor(timeMs / MINUTE_MS) + getUtcOffsetMinutes(timeMs, timeZone);
  const day = Math.floor(minuteCount / DAY_MINUTE_COUNT);
  return { day, minuteOfDay: minuteCount - day * DAY_MINUTE_COUNT };
}

/** `minuteOfDay` can extend into the next day. */
export function toEpochMs(
  { day, minuteOfDay }: LocalTime,
  timeZone?: TimeZone
): number {
  const clockMs = (day * DAY_MINUTE_COUNT + minuteOfDay) * MINUTE_MS;
  const subtractOffsetAt = (timeMs: number) =>
    clockMs - getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS;
  // The first result can have the offset from the other side of a clock change.
  return subtractOffsetAt(subtractOffsetAt(clockMs));
}

/** 0 is Sunday. */
export function getWeekday(day: number): number {
  return (day + EPOCH_WEEKDAY) % 7;
}

/** Returns a time that identifies `day` to the API. For today it is now, since the night after midnight has yesterday's last departures. */
export function getTimeOnDay(
  day: number,
  wallTimeMs: number,
  timeZone?: TimeZone
): number {
  return day === toLocalTime(wallTimeMs, timeZone).day
    ? wallTimeMs
    : toEpochMs({ day, minuteOfDay: DAY_MINUTE_COUNT / 2 }, timeZone);
}
