// The first and last departures of a day. Feeds assign trips after midnight to either
// service day, so a day's service starts and ends at the longest break of each night.

import { greatest, pairs } from 'd3-array';
import { getDayStartSec, getServiceDay, HOUR_SEC } from './serviceDays';

/** A night lasts from midnight until this time. */
const NIGHT_END_SEC = 4 * HOUR_SEC;
/** Up to this length, a break is a night line's headway. */
const MAX_HEADWAY_SEC = HOUR_SEC;

export type ServiceEdge = 'first' | 'last';

/** Returns the midnights before and after the day of `epochSec`. For `last`, a night belongs to the day before it. */
export function getEdgeDay(
  edge: ServiceEdge,
  epochSec: number,
  timeZone: string
) {
  const day = getServiceDay(
    edge === 'last' ? epochSec - NIGHT_END_SEC : epochSec,
    timeZone
  );
  return {
    startSec: getDayStartSec(day, timeZone),
    endSec: getDayStartSec(day + 1, timeZone),
  };
}

/** Returns the two ends of the longest break that overlaps the night from `midnightSec`. */
function findNightBreak(timesSec: number[], midnightSec: number): number[] {
  const breaks = pairs([0, ...timesSec, Infinity]).filter(
    ([startSec, endSec]) =>
      startSec < midnightSec + NIGHT_END_SEC && endSec > midnightSec
  );
  return greatest(breaks, ([startSec, endSec]) => endSec - startSec) ?? [];
}

/**
 * Returns the first or last of `timesSec` within the service of `day`, or null when there is none.
 * `lineTimesSec` includes the line's other headsigns, so that one which runs only after midnight ends
 * a day instead of starting the next. Both are ascending, and cover the nights at both ends of `day`.
 */
export function findEdgeTime(
  edge: ServiceEdge,
  timesSec: number[],
  lineTimesSec: number[],
  day: ReturnType<typeof getEdgeDay>
) {
  const [, firstSec] = findNightBreak(lineTimesSec, day.startSec);
  const [lastSec] = findNightBreak(lineTimesSec, day.endSec);
  const isInService = (timeSec: number) =>
    timeSec >= firstSec && timeSec <= lastSec;
  const index =
    edge === 'first'
      ? timesSec.findIndex(isInService)
      : timesSec.findLastIndex(isInService);
  if (index < 0) return null;
  const adjacentSec = timesSec[index + (edge === 'first' ? -1 : 1)] ?? Infinity;
  return {
    timeSec: timesSec[index],
    runsAllNight: Math.abs(adjacentSec - timesSec[index]) <= MAX_HEADWAY_SEC,
  };
}
