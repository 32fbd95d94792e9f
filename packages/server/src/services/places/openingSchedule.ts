// Expands a place's opening_hours value into consecutive periods.

import type {
  Coordinates,
  OpeningSchedule,
  OpeningState,
} from '@shoreline/shared';
import { DateTime, FixedOffsetZone } from 'luxon';
import {
  getValueKey,
  hasHolidayRule,
  parseOpeningHours,
  toSystemTime,
} from '../osm/openingHours';
import { formatTimestamp } from '../transit/serviceDays';
import type { PlaceEntry } from './types';

/** Today and the next 7 days, so that a weekly opening is always included. */
const DAY_COUNT = 8;
const DAY_MINUTE_COUNT = 24 * 60;
const SUMMARY_PERIOD_COUNT = 3;
/** OpenStreetMap's limit for a tag value. */
const MAX_VALUE_LENGTH = 255;
/** With these warnings the library has guessed: it reads "9:00-5:00" as closing at 5 AM. */
const AMBIGUITY_WARNING_TYPES = [
  'ambiguous_single_digit_hour',
  'ambiguous_word',
  'interpreted_as_year',
  'nothing_useful',
  'use_multi',
  'vague',
];
const LAST_RANGE_OF_RULE_PATTERN =
  /(\d\d):(\d\d) ?- ?(\d\d):(\d\d)(?= *(?:;|$|, *[A-Z]))/g;
const OVERFLOW_COMMENT_PATTERN = /^overflow (\d+)$/;

interface Interval {
  state: OpeningState;
  startMs: number;
  endMs: number;
}

/** Not a DateTime, whose construction calls Intl. */
export interface LocalTime {
  epochMs: number;
  zoneName: string;
}

/** The schedules from `start` to `end`, which apply on the day from `dayStartMs` to `dayEndMs`. */
interface DaySchedules {
  dayStartMs: number;
  dayEndMs: number;
  start: DateTime;
  end: DateTime;
  scheduleByValue: Map<string, OpeningSchedule | undefined>;
}

/** Evaluation takes about a millisecond, and many places share a value. */
const schedulesByZoneName = new Map<string, DaySchedules>();

/**
 * In "Fr 18:00-02:00; Sa 10:00-16:00", the syntax lets Saturday's rule cancel the end of Friday night,
 * which mappers do not intend. The range therefore ends at 24:00, with its remaining minutes in a comment.
 */
function moveOverflowToComments(value: string): string {
  return value.replace(
    LAST_RANGE_OF_RULE_PATTERN,
    (range, ...digits: string[]) => {
      const [start, end] = [0, 2].map(
        index => Number(digits[index]) * 60 + Number(digits[index + 1])
      );
      const overflowMinutes = end <= start ? end : end - DAY_MINUTE_COUNT;
      return overflowMinutes > 0
        ? `${digits[0]}:${digits[1]}-24:00 open "overflow ${overflowMinutes}"`
        : range;
    }
  );
}

/** Returns null for an ambiguous `value`, and throws for a malformed one. */
function listIntervals(
  value: string,
  point: Coordinates,
  start: DateTime,
  end: DateTime
): Interval[] | null {
  const hours = parseOpeningHours(moveOverflowToComments(value), point, start);
  if (
    hours
      .getStructuredWarnings()
      .some(({ type }) => AMBIGUITY_WARNING_TYPES.includes(type))
  )
    return null;
  const toLocalTime = (date: Date) =>
    DateTime.fromJSDate(date).setZone(start.zone, { keepLocalTime: true });

  return hours
    .getOpenIntervals(
      toSystemTime(start).toJSDate(),
      toSystemTime(end).toJSDate()
    )
    .map(([startDate, endDate, isUnknown, comment = '']) => {
      const overflowMinutes = Number(
        OVERFLOW_COMMENT_PATTERN.exec(comment)?.[1] ?? 0
      );
      // Any other comment is a condition, such as "by appointment".
      const isConditional =
        isUnknown || (comment !== '' && overflowMinutes === 0);
      const endTime = toLocalTime(endDate);
      const endsAtMidnight = endTime.hour === 0 && endTime.minute === 0;
      const closingTime = endsAtMidnight
        ? endTime.set({
            hour: Math.floor(overflowMinutes / 60),
            minute: overflowMinutes % 60,
          })
        : endTime;
      return {
        state: isConditional ? 'unknown' : 'open',
        startMs: toLocalTime(startDate).toMillis(),
        endMs: closingTime.toMillis(),
      };
    });
}

/** Fills the gaps between `intervals` with closed periods, and joins those that touch. */
function toPeriods(
  intervals: Interval[],
  startMs: number,
  endMs: number
): OpeningSchedule['periods'] {
  const periods: OpeningSchedule['periods'] = [];
  let coveredUntilMs = startMs;
  function appendPeriod(state: OpeningState, untilMs: number): void {
    if (untilMs <= coveredUntilMs) return;
    if (periods.at(-1)?.state === state) periods.pop();
    periods.push({ state, until: formatTimestamp(untilMs / 1000) });
    coveredUntilMs = untilMs;
  }
  for (const interval of intervals) {
    appendPeriod('closed', interval.startMs);
    appendPeriod(interval.state, Math.min(interval.endMs, endMs));
  }
  appendPeriod('closed', endMs);
  return periods;
}

function getDaySchedules({ epochMs, zoneName }: LocalTime): DaySchedules {
  const cached = schedulesByZoneName.get(zoneName);
  if (cached && cached.dayStartMs <= epochMs && epochMs <= cached.dayEndMs)
    return cached;
  const now = DateTime.fromMillis(epochMs, { zone: zoneName });
  const dayStart = now.startOf('day');
  const start = dayStart.minus({ days: 1 });
  const end = dayStart.plus({ days: DAY_COUNT });
  // Luxon calls Intl for each operation in a named zone, which takes longer than an evaluation.
  const zone =
    start.offset === end.offset
      ? FixedOffsetZone.instance(start.offset)
      : now.zone;
  const schedules = {
    dayStartMs: dayStart.toMillis(),
    dayEndMs: now.endOf('day').toMillis(),
    start: start.setZone(zone),
    end: end.setZone(zone),
    scheduleByValue: new Map(),
  };
  schedulesByZoneName.set(zoneName, schedules);
  return schedules;
}

function createSchedule(
  value: string,
  point: Coordinates,
  { start, end }: DaySchedules
): OpeningSchedule | undefined {
  try {
    const intervals = listIntervals(value, point, start, end);
    if (!intervals) return undefined;
    return {
      from: formatTimestamp(start.toSeconds()),
      periods: toPeriods(intervals, start.toMillis(), end.toMillis()),
      dependsOnHolidays: hasHolidayRule(value),
    };
  } catch {
    return undefined;
  }
}

type PlaceHours = Pick<PlaceEntry, 'lat' | 'lon' | 'openingHours'>;

/** `now` is in the place's zone. Returns undefined for hours that are absent, malformed or ambiguous. */
export function getSchedule(
  { lat, lon, openingHours }: PlaceHours,
  now: LocalTime
): OpeningSchedule | undefined {
  if (!openingHours || openingHours.length > MAX_VALUE_LENGTH) return undefined;
  const schedules = getDaySchedules(now);
  const { scheduleByValue } = schedules;
  const key = getValueKey(openingHours, { lat, lon });
  if (!scheduleByValue.has(key))
    scheduleByValue.set(
      key,
      createSchedule(openingHours, { lat, lon }, schedules)
    );
  return scheduleByValue.get(key);
}

/** Returns the part of the schedule that a list needs. Its first period includes `now`. */
export function getScheduleSummary(
  place: PlaceHours,
  now: LocalTime
): OpeningSchedule | undefined {
  const schedule = getSchedule(place, now);
  if (!schedule) return undefined;
  const { from, periods } = schedule;
  const index = periods.findIndex(
    ({ until }) => Date.parse(until) > now.epochMs
  );
  return {
    ...schedule,
    from: index > 0 ? periods[index - 1].until : from,
    periods: periods.slice(index, index + SUMMARY_PERIOD_COUNT),
  };
}
