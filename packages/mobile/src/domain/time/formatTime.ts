import type { FormatContext } from '@shoreline/shared';
import {
  getWeekday,
  matchesPhoneClock,
  toLocalTime,
  type TimeChoice,
} from './localTime';

const RELATIVE_DAY_KEYS = {
  '-1': 'yesterday',
  0: 'today',
  1: 'tomorrow',
} as const;

export function getClockValues(minuteOfDay: number, { t }: FormatContext) {
  const hour = Math.floor(minuteOfDay / 60);
  return {
    hour: hour % 12 || 12,
    minute: String(minuteOfDay % 60).padStart(2, '0'),
    period: t(hour < 12 ? 'time.am' : 'time.pm'),
  };
}

function getClockValuesAt(timeMs: number, context: FormatContext) {
  const { minuteOfDay } = toLocalTime(timeMs, context.timeZone);
  return getClockValues(minuteOfDay, context);
}

export function formatTimeOfDay(
  timeMs: number,
  context: FormatContext
): string {
  return context.t('time.ofDay', getClockValuesAt(timeMs, context));
}

/** Examples: "8:21 to 8:52 AM", "11:50 AM to 12:20 PM". */
export function formatTimeRange(
  startMs: number,
  endMs: number,
  context: FormatContext
): string {
  const { t } = context;
  const start = getClockValuesAt(startMs, context);
  const end = getClockValuesAt(endMs, context);
  return t('time.range', {
    start: t(
      start.period === end.period ? 'time.withoutPeriod' : 'time.ofDay',
      start
    ),
    end: t('time.ofDay', end),
  });
}

/** Examples: "today", "tomorrow", "Monday". */
export function formatDayName(
  timeMs: number,
  wallTimeMs: number,
  { t, timeZone }: FormatContext
): string {
  const { day } = toLocalTime(timeMs, timeZone);
  const offset = day - toLocalTime(wallTimeMs, timeZone).day;
  return offset === -1 || offset === 0 || offset === 1
    ? t(`time.${RELATIVE_DAY_KEYS[offset]}`)
    : t('time.weekdays', { returnObjects: true })[getWeekday(day)];
}

/** Returns null for the day of `wallTimeMs`. */
export function formatOtherDay(
  timeMs: number,
  wallTimeMs: number,
  context: FormatContext
): string | null {
  const day = formatDayName(timeMs, wallTimeMs, context);
  return day === context.t('time.today') ? null : day;
}

/** Example: "New York time". Returns null when the phone's clock shows the same time at `timeMs`. */
export function formatZoneName(
  timeMs: number,
  { t, timeZone }: FormatContext
): string | null {
  if (!timeZone || matchesPhoneClock(timeMs, timeZone)) return null;
  return t('time.zone', {
    city: timeZone.name.replace(/.*\//, '').replace(/_/g, ' '),
  });
}

/** Examples: "at 9:15 PM", "tomorrow at 5:40 AM New York time". */
export function formatSpokenTime(
  timeMs: number,
  wallTimeMs: number,
  context: FormatContext
): string {
  return [
    formatOtherDay(timeMs, wallTimeMs, context),
    context.t('time.at', { time: formatTimeOfDay(timeMs, context) }),
    formatZoneName(timeMs, context),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Examples: "Arrive by 9:00 AM tomorrow", "Last departures today". */
export function formatTimeChoice(
  { type, timeMs }: TimeChoice,
  wallTimeMs: number,
  context: FormatContext
): string {
  return context.t(`time.choices.${type}`, {
    time: formatTimeOfDay(timeMs, context),
    day: formatDayName(timeMs, wallTimeMs, context),
  });
}
