// Rounds and formats distances, durations and directions. Speech uses unit names; screens use symbols.

import type { TFunction } from 'i18next';
import { getClockHour, getCompassDirection } from '../geo/directions';
import type { Units } from '../schemas/settings';
import type { quantities } from './en/quantities';
import { formatPhrase, getPhrases, getPluralSuffix } from './phrases';
import type { FormatContext } from './translator';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const LARGE_UNIT_THRESHOLD = 1000;

export interface Quantity {
  count: number;
  unit: keyof typeof quantities.symbol;
}

type DistanceContext = Pick<FormatContext, 't' | 'units'>;

function roundSmallUnitCount(count: number): number {
  if (count < 10) return Math.round(count);
  const increment = count < 100 ? 5 : 10;
  return Math.round(count / increment) * increment;
}

function roundLargeUnitCount(count: number): number {
  return count < 10 ? Math.round(count * 10) / 10 : Math.round(count);
}

export function roundDistance(distanceM: number, units: Units): Quantity {
  if (units === 'metric') {
    const count = roundSmallUnitCount(distanceM);
    return count < LARGE_UNIT_THRESHOLD
      ? { count, unit: 'meters' }
      : { count: roundLargeUnitCount(distanceM / 1000), unit: 'kilometers' };
  }
  const count = roundSmallUnitCount(distanceM / METERS_PER_FOOT);
  return count < LARGE_UNIT_THRESHOLD
    ? { count, unit: 'feet' }
    : {
        count: roundLargeUnitCount(distanceM / METERS_PER_MILE),
        unit: 'miles',
      };
}

/** Splits `durationSec` into hours and minutes. The result is at least 1 minute. */
function roundDuration(durationSec: number): Quantity[] {
  const minuteCount = Math.max(1, Math.round(durationSec / 60));
  const parts: Quantity[] = [
    { count: Math.floor(minuteCount / 60), unit: 'hours' },
    { count: minuteCount % 60, unit: 'minutes' },
  ];
  return parts.filter(part => part.count > 0);
}

function formatSpokenQuantity({ count, unit }: Quantity, t: TFunction): string {
  const phrases = getPhrases(t).quantities.spoken;
  return formatPhrase(phrases[`${unit}${getPluralSuffix(count)}`], { count });
}

function formatWrittenQuantity(
  { count, unit }: Quantity,
  t: TFunction
): string {
  return `${count} ${t(`quantities.symbol.${unit}`)}`;
}

export function formatSpokenDistance(
  distanceM: number,
  { t, units }: DistanceContext
): string {
  return formatSpokenQuantity(roundDistance(distanceM, units), t);
}

export function formatWrittenDistance(
  distanceM: number,
  { t, units }: DistanceContext
): string {
  return formatWrittenQuantity(roundDistance(distanceM, units), t);
}

export function formatSpokenDuration(
  durationSec: number,
  t: TFunction
): string {
  return roundDuration(durationSec)
    .map(part => formatSpokenQuantity(part, t))
    .join(' ');
}

export function formatWrittenDuration(
  durationSec: number,
  t: TFunction
): string {
  return roundDuration(durationSec)
    .map(part => formatWrittenQuantity(part, t))
    .join(' ');
}

export function formatCompassDirection(
  bearingDeg: number,
  t: TFunction
): string {
  return getPhrases(t).quantities.compass[getCompassDirection(bearingDeg)];
}

/** Returns a clock direction, or a compass direction when `headingDeg` is null. */
export function formatDirection(
  bearingDeg: number,
  headingDeg: number | null,
  t: TFunction
): string {
  return headingDeg === null
    ? formatCompassDirection(bearingDeg, t)
    : t('quantities.clockDirection', {
        hour: getClockHour(bearingDeg, headingDeg),
      });
}

/** Joins `items` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], t: TFunction): string {
  if (items.length < 2) return items.join('');
  return formatPhrase(getPhrases(t).quantities.list, {
    leadingItems: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  });
}
