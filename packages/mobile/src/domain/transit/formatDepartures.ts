import {
  formatSpokenDuration,
  formatWrittenDuration,
  type Departure,
  type FormatContext,
  type TransitLine,
} from '@shoreline/shared';
import {
  formatOtherDay,
  formatSpokenTime,
  formatTimeOfDay,
} from '../time/formatTime';
import {
  getDelayMinutes,
  getDepartureStatus,
  getDepartureTimeMs,
  getMinutesLeft,
  isUnavailableStatus,
  type DepartureStatus,
} from './departures';
import { formatHeadsign } from './formatNames';
import { formatPickupNotice } from './formatStopService';

/** A later departure is given as a time of day. */
export const MAX_COUNTDOWN_MINUTES = 60;

/** Examples: "Bus 14", "Green Line E", "Line A train", "Red Line train", "Hingham Ferry". */
export function formatLineName(
  { line, fullLineName, mode }: TransitLine,
  { t }: FormatContext
): string {
  if (fullLineName) return fullLineName;
  const vehicle = t(`transit.vehicle.${mode}`);
  const words = line.toLowerCase().split(' ');
  const vehicleNouns = [vehicle, ...t('transit.otherVehicleNouns').split(' ')];
  if (words.some(word => vehicleNouns.includes(word))) return line;
  if (words.includes(t('transit.lineNoun')))
    return t('transit.namedLine', { line, vehicle });
  // TTS engines join a single letter to the preceding word, or pronounce "A" as an article.
  return /^[A-Z]$/i.test(line)
    ? t('transit.letteredLine', { line, vehicle })
    : t(`transit.lineName.${mode}`, { line });
}

/** Example: "Bus 14 to Central". */
export function formatServiceName(
  service: TransitLine & Pick<Departure, 'headsign' | 'spokenHeadsign'>,
  context: FormatContext
): string {
  return context.t('transit.serviceName', {
    lineName: formatLineName(service, context),
    headsign: formatHeadsign(service, context),
  });
}

/** Examples: "now", "in 4 minutes", "at 9:15 PM", "tomorrow at 5:40 AM". */
export function formatSpokenWait(
  expectedAtMs: number,
  wallTimeMs: number,
  context: FormatContext
): string {
  const { t } = context;
  const minutesLeft = getMinutesLeft(expectedAtMs, wallTimeMs);
  if (minutesLeft === 0) return t('transit.time.now');
  if (minutesLeft <= MAX_COUNTDOWN_MINUTES)
    return t('transit.time.in', {
      duration: formatSpokenDuration(minutesLeft * 60, t),
    });
  return formatSpokenTime(expectedAtMs, wallTimeMs, context);
}

/** Examples: "now", "4 min", "9:15 PM", "tomorrow 5:40 AM". */
export function formatWrittenWait(
  expectedAtMs: number,
  wallTimeMs: number,
  context: FormatContext
): string {
  const minutesLeft = getMinutesLeft(expectedAtMs, wallTimeMs);
  if (minutesLeft === 0) return context.t('transit.time.now');
  if (minutesLeft <= MAX_COUNTDOWN_MINUTES)
    return formatWrittenDuration(minutesLeft * 60, context.t);
  return [
    formatOtherDay(expectedAtMs, wallTimeMs, context),
    formatTimeOfDay(expectedAtMs, context),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Example: "2 minutes late". Returns null for a departure that is on time. */
export function formatDelay(
  departure: Departure,
  { t }: FormatContext,
  formatDuration = formatSpokenDuration
): string | null {
  const delayMinutes = getDelayMinutes(departure);
  if (delayMinutes === 0) return null;
  return t(delayMinutes > 0 ? 'transit.late' : 'transit.early', {
    duration: formatDuration(Math.abs(delayMinutes) * 60, t),
  });
}

/** Example: "Bus 6 to Quay Road, in 4 minutes, live, 2 minutes late, platform 2". */
export function formatSpokenDeparture(
  departure: Departure,
  wallTimeMs: number,
  context: FormatContext,
  status: DepartureStatus = getDepartureStatus(departure, wallTimeMs)
): string {
  const { t } = context;
  const { platform } = departure;
  const service = formatServiceName(departure, context);
  const expectedAtMs = getDepartureTimeMs(departure);
  if (departure.runsAllNight)
    return t('transit.departures.spokenAllNight', { service });
  if (isUnavailableStatus(status)) {
    return t(`transit.spokenStatus.${status}`, {
      service,
      time: formatTimeOfDay(expectedAtMs, context),
    });
  }
  const summary = [
    service,
    formatSpokenWait(expectedAtMs, wallTimeMs, context),
    t(`transit.spokenStatus.${status}`),
    status !== 'scheduled' && formatDelay(departure, context),
    platform && t('transit.spokenPlatform', { platform }),
  ]
    .filter(Boolean)
    .join(', ');
  const notice = formatPickupNotice(departure, context);
  return notice ? `${summary}. ${notice}` : summary;
}
