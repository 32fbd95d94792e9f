import type { TimeZone, VoiceSlots } from '@shoreline/shared';
import { getWeekday, toEpochMs, toLocalTime } from '../time/localTime';

const MINUTE_MS = 60_000;
const HOURS_BY_DAY_PERIOD = {
  morning: [4, 12],
  afternoon: [12, 18],
  evening: [18, 24],
};

/** Returns each interval that `slots` can mean, in minutes from the start of the day. */
function listIntervals({
  dayPeriod,
  isTimeAmbiguous,
  time,
}: VoiceSlots): number[][] {
  const [dayStartHour] = HOURS_BY_DAY_PERIOD.morning;
  if (!time) {
    const hours = dayPeriod
      ? HOURS_BY_DAY_PERIOD[dayPeriod]
      : [dayStartHour, 24];
    return [hours.map(hour => hour * 60)];
  }
  const [hour, minute] = time.split(':').map(Number);
  let hours = isTimeAmbiguous ? [hour, hour + 12] : [hour];
  // "1 at night" is after midnight.
  if (dayPeriod === 'evening' && hour < dayStartHour) hours = [hour + 24];
  else if (dayPeriod)
    hours = dayPeriod === 'morning' ? [hour] : hours.slice(-1);
  return hours.map(value => [value * 60 + minute, value * 60 + minute + 1]);
}

/** Returns the day that `slots` name, or null when they name none. */
export function getSpokenDay(
  { dayOffset, weekday }: VoiceSlots,
  today: number
): number | null {
  if (weekday !== undefined)
    return today + ((weekday - getWeekday(today) + 7) % 7);
  return dayOffset === undefined ? null : today + dayOffset;
}

/**
 * Returns the start of each time that `slots` can mean in `timeZone`: none when it has
 * passed, and two for "tomorrow at 9". Without a day, it returns the next occurrence.
 */
export function listSpokenTimes(
  slots: VoiceSlots,
  wallTimeMs: number,
  timeZone?: TimeZone
): number[] {
  if (slots.delayMinutes !== undefined)
    return [wallTimeMs + slots.delayMinutes * MINUTE_MS];

  const today = toLocalTime(wallTimeMs, timeZone).day;
  const spokenDay = getSpokenDay(slots, today);
  const timesMs = (
    spokenDay === null ? [today, today + 1] : [spokenDay]
  ).flatMap(day =>
    listIntervals(slots).flatMap(interval => {
      const [startMs, endMs] = interval.map(minuteOfDay =>
        toEpochMs({ day, minuteOfDay }, timeZone)
      );
      return endMs > wallTimeMs ? Math.max(startMs, wallTimeMs) : [];
    })
  );
  return spokenDay === null ? timesMs.slice(0, 1) : timesMs;
}
