import {
  getDistanceM,
  STOP_CATEGORY_BY_MODE,
  type Coordinates,
  type Place,
  type TransitLine,
  type TransitMode,
  type TransitStop,
} from '@shoreline/shared';
import { range } from 'd3-array';
import { listStopVersions } from './network/feedVersions';
import {
  getGtfsId,
  getStationNames,
  getStopPlaceId,
  listServedCalls,
} from './network/stops';
import type { CalendarRecord } from '../../db/tables/feedRecords';
import type { Call, Stop } from './network/types';
import {
  getServiceDay,
  isCalendarActive,
  isFeedExpired,
  LOOKAHEAD_DAY_COUNT,
} from './serviceDays';
import { getStreetStopFacts } from './stationAccess';

const MAX_HEADSIGN_COUNT = 3;
const MAX_ADDRESS_LINE_COUNT = 4;
const MAX_ADDRESS_HEADSIGN_COUNT = 2;
const MAX_PLACE_TEXT_LENGTH = 300;

/** A stop with several modes takes the first. */
const MODE_ORDER: TransitMode[] = [
  'train',
  'subway',
  'ferry',
  'tram',
  'bus',
  'other',
];

/** The part of a stop's description that does not depend on the time. */
interface StopService {
  lines: TransitLine[];
  headsigns: string[];
  calendars: CalendarRecord[];
}

const serviceByStation = new WeakMap<Stop, StopService>();
const lineCollator = new Intl.Collator('en', { numeric: true });

function listLines(calls: Call[]): TransitLine[] {
  const lineByKey = new Map(
    calls
      .map(call => call.pattern.route.line)
      .map(line => [`${line.mode}:${line.line}`, line])
  );
  return [...lineByKey.values()].sort(
    (first, second) =>
      MODE_ORDER.indexOf(first.mode) - MODE_ORDER.indexOf(second.mode) ||
      lineCollator.compare(first.line, second.line)
  );
}

/** Returns the headsigns of the departures among `calls`, most frequent first. */
function listHeadsigns(calls: Call[], maxCount: number): string[] {
  const tripCountByHeadsign = new Map<string, number>();
  for (const { headsign, pattern, allowsPickup } of calls) {
    if (!allowsPickup) continue;
    const tripCount = tripCountByHeadsign.get(headsign) ?? 0;
    tripCountByHeadsign.set(headsign, tripCount + pattern.trips.length);
  }
  return [...tripCountByHeadsign]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, maxCount)
    .map(([headsign]) => headsign);
}

/** Returns the departures of `station`, or its arrivals when it is drop-off only. */
function listDescribedCalls(station: Stop): Call[] {
  const calls = listServedCalls(station);
  const boardingCalls = calls.filter(call => call.allowsPickup);
  return boardingCalls.length > 0 ? boardingCalls : calls;
}

function getStopService(station: Stop): StopService {
  const cachedService = serviceByStation.get(station);
  if (cachedService) return cachedService;
  const calls = listDescribedCalls(station);
  const calendars = listServedCalls(station).flatMap(
    call => call.pattern.calendars
  );
  const service = {
    lines: listLines(calls),
    headsigns: listHeadsigns(calls, MAX_HEADSIGN_COUNT),
    calendars: [...new Set(calendars)],
  };
  serviceByStation.set(station, service);
  return service;
}

function hasUpcomingService(station: Stop, nowSec: number): boolean {
  const today = getServiceDay(nowSec, station.feed.timeZone);
  const days = range(today, today + LOOKAHEAD_DAY_COUNT);
  return listStopVersions(station.feed, getGtfsId(station), nowSec).some(stop =>
    getStopService(stop).calendars.some(calendar =>
      days.some(day => isCalendarActive(calendar, day))
    )
  );
}

export function toTransitStop(
  station: Stop,
  origin: Coordinates,
  nowSec: number
): TransitStop {
  const { lines, headsigns } = getStopService(station);
  return {
    gtfsId: getGtfsId(station),
    ...getStationNames(station),
    lat: station.lat,
    lon: station.lon,
    distanceM: Math.round(getDistanceM(origin, station)),
    mode: lines[0].mode,
    lines,
    headsigns,
    isOutOfService:
      !isFeedExpired(station.feed, nowSec) &&
      !hasUpcomingService(station, nowSec),
    facts: getStreetStopFacts(station),
  };
}

function formatLines(calls: Call[]): string {
  return listLines(calls)
    .slice(0, MAX_ADDRESS_LINE_COUNT)
    .map(({ line }) => line)
    .join(', ');
}

/** Returns the main headsigns and their lines, for example "14, 22 toward Central or Airport". */
function formatService(calls: Call[]): string {
  const headsigns = listHeadsigns(calls, MAX_ADDRESS_HEADSIGN_COUNT);
  if (headsigns.length === 0) return `${formatLines(calls)}, drop-off only`;
  const mainCalls = calls.filter(call => headsigns.includes(call.headsign));
  return `${formatLines(mainCalls)} toward ${headsigns.join(' or ')}`;
}

/** The `address` gives lines and directions, which distinguish two stops of one name. */
export function toStopPlace(station: Stop): Place {
  const calls = listDescribedCalls(station);
  return {
    id: getStopPlaceId(station),
    providerPlaceId: getGtfsId(station),
    name: station.name.slice(0, MAX_PLACE_TEXT_LENGTH),
    category: STOP_CATEGORY_BY_MODE[listLines(calls)[0].mode],
    lat: station.lat,
    lon: station.lon,
    address: formatService(calls).slice(0, MAX_PLACE_TEXT_LENGTH),
  };
}
