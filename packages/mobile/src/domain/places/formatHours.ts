import {
  capitalizeText,
  formatList,
  type FormatContext,
  type PlaceDetails,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import {
  formatDayName,
  formatOtherDay,
  formatSpokenTime,
  formatZoneName,
  getClockValues,
} from '../time/formatTime';
import { toLocalTime } from '../time/localTime';
import {
  DAY_MS,
  findPeriod,
  listDayPeriods,
  type OpeningPeriod,
} from './openingStatus';

export const WEEK_DAY_COUNT = 7;
/** Covers a slower walk than planned, and finding the door. */
const CLOSING_MARGIN_MS = 15 * 60_000;

type Hours = Pick<PlaceDetails, 'name' | 'openingHours' | 'schedule'>;

export interface HoursContext extends FormatContext {
  wallTimeMs: number;
}

/** Times are in the zone of the place. */
export function createHoursContext(
  details: PlaceDetails | null,
  wallTimeMs: number,
  format: FormatContext
): HoursContext {
  return { ...format, timeZone: details?.timeZone, wallTimeMs };
}

/** Examples: "9 PM", "9:30 PM", "midnight". */
function formatClockTime(timeMs: number, context: FormatContext): string {
  const { minuteOfDay } = toLocalTime(timeMs, context.timeZone);
  if (minuteOfDay === 0) return context.t('place.status.midnight');
  return context.t(
    minuteOfDay % 60 === 0 ? 'time.hour' : 'time.ofDay',
    getClockValues(minuteOfDay, context)
  );
}

/** Examples: "9 PM", "8 AM tomorrow". Midnight belongs to the day that it ends. */
function formatChangeTime(timeMs: number, context: HoursContext): string {
  const { t, timeZone, wallTimeMs } = context;
  const day = formatOtherDay(timeMs - 1, wallTimeMs, context);
  const dayCount =
    toLocalTime(timeMs - 1, timeZone).day -
    toLocalTime(wallTimeMs, timeZone).day;
  return [
    formatClockTime(timeMs, context),
    day && dayCount >= WEEK_DAY_COUNT
      ? t('place.status.nextWeek', { day })
      : day,
    formatZoneName(timeMs, context),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Examples: "Open", "Usually closed", "Hours unknown". */
export function formatOpeningState(
  period: OpeningPeriod | undefined,
  { t }: FormatContext
): string {
  if (!period) return t('place.status.noHours');
  return period.dependsOnHolidays && period.state !== 'unknown'
    ? t(`place.status.usually.${period.state}`)
    : t(`place.status.${period.state}`);
}

/** Examples: "until 9 PM", "24 hours". Returns '' when the end of `period` is not a known opening or closing. */
export function formatPeriodEnd(
  { endMs, nextState, state }: OpeningPeriod,
  context: HoursContext
): string {
  const { t, wallTimeMs } = context;
  if (state === 'unknown' || nextState === 'unknown') return '';
  if (nextState)
    return t('place.status.until', { time: formatChangeTime(endMs, context) });
  return endMs - wallTimeMs >= WEEK_DAY_COUNT * DAY_MS
    ? t(`place.status.unchanging.${state}`)
    : '';
}

/** Example: "Open until 9 PM". */
export function formatOpeningStatus(
  period: OpeningPeriod,
  context: HoursContext
): string {
  return `${formatOpeningState(period, context)} ${formatPeriodEnd(period, context)}`.trim();
}

/** Returns the hours on the day of `timeMs`, such as "8 AM to 1 PM and 2 PM to 6 PM", or null when the schedule does not include it. */
export function formatDayHours(
  { schedule }: Hours,
  timeMs: number,
  context: HoursContext
) {
  if (!schedule || !findPeriod(schedule, timeMs)) return null;
  const { t, timeZone, wallTimeMs } = context;
  const ranges = listDayPeriods(
    schedule,
    toLocalTime(timeMs, timeZone).day,
    timeZone
  ).map(({ state, startMs, endMs, isAllDay }) => {
    const range = isAllDay
      ? t('place.hours.allDay')
      : t('time.range', {
          start: formatClockTime(startMs, context),
          end: formatClockTime(endMs, context),
        });
    if (state === 'open') return range;
    return isAllDay
      ? t('place.hours.notFixed')
      : t('place.hours.conditional', { range });
  });
  return {
    day: capitalizeText(formatDayName(timeMs, wallTimeMs, context)),
    hours: ranges.length > 0 ? formatList(ranges, t) : t('place.hours.closed'),
  };
}

function formatMissingHours(
  { name, openingHours, schedule }: Hours,
  { t }: FormatContext
): string {
  return t(
    openingHours && !schedule
      ? 'place.hours.spokenUnreadable'
      : 'place.hours.spokenNotMapped',
    { name }
  );
}

/** Answers "is it open tomorrow". */
export function formatSpokenDayHours(
  hours: Hours,
  timeMs: number,
  context: HoursContext
): string {
  const { t } = context;
  const dayHours = formatDayHours(hours, timeMs, context);
  if (!dayHours) return formatMissingHours(hours, context);
  return joinSentences([
    t('place.hours.spokenDay', {
      name: hours.name,
      hours: t('place.hours.day', dayHours),
    }),
    hours.schedule?.dependsOnHolidays && t('place.hours.holidays'),
  ]);
}

export function formatSpokenStatus(
  { name }: Hours,
  period: OpeningPeriod,
  timeMs: number,
  context: HoursContext
): string {
  const { t, wallTimeMs } = context;
  const isNow = timeMs === wallTimeMs;
  const time = isNow
    ? t('place.hours.now')
    : formatSpokenTime(timeMs, wallTimeMs, context);
  if (period.state === 'unknown')
    return t('place.hours.spokenConditional', { name, time });
  const status = formatOpeningStatus(period, context).replace(/^./, letter =>
    letter.toLowerCase()
  );
  return capitalizeText(
    t(isNow ? 'place.hours.spoken' : 'place.hours.spokenAt', {
      name,
      status,
      time,
    })
  );
}

/** Answers "is it open", "when does it open" and "when does it close", with the day's hours of the current or next opening. */
export function formatSpokenHours(
  hours: Hours,
  timeMs: number,
  context: HoursContext
): string {
  const { t } = context;
  const period = findPeriod(hours.schedule, timeMs);
  if (!period) return formatMissingHours(hours, context);
  const dayHours =
    period.nextState &&
    formatDayHours(
      hours,
      period.state === 'closed' ? period.endMs : timeMs,
      context
    );
  return joinSentences([
    formatSpokenStatus(hours, period, timeMs, context),
    dayHours && t('place.hours.day', dayHours),
    period.dependsOnHolidays && t('place.hours.holidays'),
  ]);
}

/** Returns null unless the place is closed at `arrivalMs`, or closes soon after it. */
export function formatClosedWarning(
  { schedule }: Hours,
  arrivalMs: number,
  context: HoursContext
): { title: string; message: string } | null {
  const { t, wallTimeMs } = context;
  const period = findPeriod(schedule, arrivalMs);
  if (!period) return null;
  const { dependsOnHolidays, endMs, nextState, startMs, state } = period;
  const formatChange = (change: 'opens' | 'closes', timeMs: number) =>
    t(`place.warning.${change}`, { time: formatChangeTime(timeMs, context) });

  if (
    state === 'open' &&
    nextState === 'closed' &&
    endMs - arrivalMs <= CLOSING_MARGIN_MS
  )
    return {
      title: t(
        `place.warning.${dependsOnHolidays ? 'usuallyClosingSoon' : 'closingSoon'}`
      ),
      message: formatChange('closes', endMs),
    };
  if (state !== 'closed') return null;

  const title = t(
    `place.warning.${dependsOnHolidays ? 'usuallyClosed' : 'closed'}`
  );
  const isNearerToClosing = arrivalMs - startMs < endMs - arrivalMs;
  if (
    startMs > wallTimeMs &&
    isNearerToClosing &&
    findPeriod(schedule, startMs - 1)?.state === 'open'
  )
    return { title, message: formatChange('closes', startMs) };
  return {
    title,
    message:
      nextState === 'open'
        ? formatChange('opens', endMs)
        : t('place.hours.source'),
  };
}
