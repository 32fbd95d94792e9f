// GTFS dates and times. A "day" is a service date, counted in days since 1970-01-01.

import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { CalendarRecord } from '../../db/tables/feedRecords';

export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;
/** Departures are listed this far ahead, which covers a weekly service. */
export const LOOKAHEAD_DAY_COUNT = 7;

/** 1970-01-01 was a Thursday, and Monday has index 0. */
const EPOCH_WEEKDAY_INDEX = 3;
const DATE_PATTERN = /^\d{4}-?\d{2}-?\d{2}$/;
const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;

const MAX_CACHED_DAY_COUNT = 64;

const dayStartCacheByTimeZone = new Map<string, LRUCache<number, number>>();

function toUtcDate(day: number): DateTime {
  return DateTime.fromSeconds(day * DAY_SEC, { zone: 'utc' });
}

/** Parses `YYYYMMDD` as a day. Returns null when `text` is not a date. */
export function parseServiceDay(text: string): number | null {
  if (!DATE_PATTERN.test(text)) return null;
  const date = DateTime.fromISO(text, { zone: 'utc' });
  return date.isValid ? date.toSeconds() / DAY_SEC : null;
}

export function formatTimestamp(epochSec: number): string {
  return new Date(epochSec * 1000).toISOString();
}

/** Returns `day` as `YYYY-MM-DD`. */
export function formatIsoDate(day: number): string {
  return formatTimestamp(day * DAY_SEC).split('T')[0];
}

/** Parses `H:MM:SS`, which can exceed 24:00:00, as seconds. Returns null when `text` is not a time. */
export function parseTimeSec(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds = '0'] = match;
  return Number(hours) * HOUR_SEC + Number(minutes) * 60 + Number(seconds);
}

/** GTFS defines the start as noon minus 12 hours, which is not midnight on a clock-change day. */
function computeDayStartSec(day: number, timeZone: string): number {
  const noon = toUtcDate(day)
    .set({ hour: 12 })
    .setZone(timeZone, { keepLocalTime: true });
  return noon.toSeconds() - 12 * HOUR_SEC;
}

/** Returns the epoch second from which the times of `day` count. */
export function getDayStartSec(day: number, timeZone: string): number {
  let cache = dayStartCacheByTimeZone.get(timeZone);
  if (!cache) {
    cache = new LRUCache<number, number>({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: missingDay => computeDayStartSec(missingDay, timeZone),
    });
    dayStartCacheByTimeZone.set(timeZone, cache);
  }
  return cache.get(day) ?? cache.memo(day);
}

/** Returns the latest day that starts at or before `epochSec`. */
export function getServiceDay(epochSec: number, timeZone: string): number {
  let day = Math.floor(epochSec / DAY_SEC) + 1;
  while (getDayStartSec(day, timeZone) > epochSec) day--;
  return day;
}

/** Returns a calendar that is active on `addedDays` only. */
export function createCalendar(
  id: string,
  addedDays: number[]
): CalendarRecord {
  return {
    id,
    weekdayMask: 0,
    startDay: 0,
    endDay: 0,
    addedDays,
    removedDays: [],
  };
}

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export function clipCalendar(
  calendar: CalendarRecord,
  { firstDay, lastDay }: DayRange
): CalendarRecord {
  return {
    ...calendar,
    startDay: Math.max(calendar.startDay, firstDay),
    endDay: Math.min(calendar.endDay, lastDay),
    addedDays: calendar.addedDays.filter(
      day => day >= firstDay && day <= lastDay
    ),
  };
}

export function isCalendarActive(
  calendar: CalendarRecord,
  day: number
): boolean {
  const weekdayBit = 1 << ((day + EPOCH_WEEKDAY_INDEX) % 7);
  const isRegularDay =
    day >= calendar.startDay &&
    day <= calendar.endDay &&
    (calendar.weekdayMask & weekdayBit) !== 0;
  return isRegularDay
    ? !calendar.removedDays.includes(day)
    : calendar.addedDays.includes(day);
}

export function isFeedExpired(
  feed: { lastServiceDay: number; timeZone: string },
  epochSec: number
): boolean {
  return getServiceDay(epochSec, feed.timeZone) > feed.lastServiceDay;
}
