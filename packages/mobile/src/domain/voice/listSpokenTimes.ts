import type { VoiceSlots } from '@shoreline/shared';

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

/**
 * Returns the start of each time that `slots` can mean in the phone's time zone: none when it has
 * passed, and two for "tomorrow at 9". Without a day, it returns the next occurrence.
 */
export function listSpokenTimes(
  slots: VoiceSlots,
  wallTimeMs: number
): number[] {
  const { delayMinutes, weekday } = slots;
  if (delayMinutes !== undefined)
    return [wallTimeMs + delayMinutes * MINUTE_MS];

  const today = new Date(wallTimeMs);
  const dayOffset =
    weekday === undefined
      ? slots.dayOffset
      : (weekday - today.getDay() + 7) % 7;
  const timesMs = (dayOffset === undefined ? [0, 1] : [dayOffset]).flatMap(
    offset =>
      listIntervals(slots).flatMap(interval => {
        const [startMs, endMs] = interval.map(minutes =>
          new Date(
            today.getFullYear(),
            today.getMonth(),
            today.getDate() + offset,
            0,
            minutes
          ).getTime()
        );
        return endMs > wallTimeMs ? Math.max(startMs, wallTimeMs) : [];
      })
  );
  return dayOffset === undefined ? timesMs.slice(0, 1) : timesMs;
}
