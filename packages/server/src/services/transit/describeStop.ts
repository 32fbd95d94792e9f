import {
  getDistanceM,
  type Coordinates,
  type Place,
  type PlaceCategory,
  type TransitLine,
  type TransitMode,
  type TransitStop,
} from '@shoreline/shared';
import { getGtfsId, getStopPlaceId, listServedCalls } from './network/stops';
import type { Call, Stop } from './network/types';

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

const CATEGORY_BY_MODE: Record<TransitMode, PlaceCategory> = {
  train: 'train_station',
  subway: 'subway_station',
  ferry: 'ferry_terminal',
  tram: 'tram_stop',
  bus: 'bus_stop',
  other: 'bus_stop',
};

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

function listFrequentHeadsigns(calls: Call[]): string[] {
  const tripCountByHeadsign = new Map<string, number>();
  for (const { headsign, pattern } of calls) {
    const tripCount = tripCountByHeadsign.get(headsign) ?? 0;
    tripCountByHeadsign.set(headsign, tripCount + pattern.trips.length);
  }
  return [...tripCountByHeadsign]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_HEADSIGN_COUNT)
    .map(([headsign]) => headsign);
}

/** A drop-off-only stop has the lines that arrive there, and no headsigns. */
function summarizeService(station: Stop) {
  const calls = listServedCalls(station);
  const boardingCalls = calls.filter(call => call.allowsPickup);
  const lines = listLines(boardingCalls.length > 0 ? boardingCalls : calls);
  return {
    mode: lines[0].mode,
    lines,
    headsigns: listFrequentHeadsigns(boardingCalls),
  };
}

export function toTransitStop(stop: Stop, origin: Coordinates): TransitStop {
  return {
    gtfsId: getGtfsId(stop),
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    distanceM: Math.round(getDistanceM(origin, stop)),
    ...summarizeService(stop),
  };
}

/** Returns, for example, "14, 22 toward Central or Airport". */
function formatService(lines: TransitLine[], headsigns: string[]): string {
  const lineList = lines
    .slice(0, MAX_ADDRESS_LINE_COUNT)
    .map(({ line }) => line)
    .join(', ');
  if (headsigns.length === 0) return `${lineList}, drop-off only`;
  const destinations = headsigns.slice(0, MAX_ADDRESS_HEADSIGN_COUNT);
  return `${lineList} toward ${destinations.join(' or ')}`;
}

/** The `address` gives lines and directions, which tell two stops of one name apart. */
export function toStopPlace(station: Stop): Place {
  const { mode, lines, headsigns } = summarizeService(station);
  return {
    id: getStopPlaceId(station),
    providerPlaceId: getGtfsId(station),
    name: station.name.slice(0, MAX_PLACE_TEXT_LENGTH),
    category: CATEGORY_BY_MODE[mode],
    lat: station.lat,
    lon: station.lon,
    address: formatService(lines, headsigns).slice(0, MAX_PLACE_TEXT_LENGTH),
  };
}
