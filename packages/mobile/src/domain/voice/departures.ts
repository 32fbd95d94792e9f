// Decides which departure a spoken request means.

import {
  isLineName,
  type TransitLine,
  type TransitMode,
  type TransitStop,
  type VoiceSlots,
} from '@shoreline/shared';
import { getDepartureTimeMs, getMinutesLeft } from '../transit/departures';
import { MAX_COUNTDOWN_MINUTES } from '../transit/formatDepartures';
import { filterByStopName } from './names';
import type { StopDeparture } from './types';

/** Passengers use the words for rail vehicles loosely. */
const MODES_BY_SPOKEN_MODE: Partial<
  Record<NonNullable<VoiceSlots['mode']>, TransitMode[]>
> = {
  bus: ['bus'],
  ferry: ['ferry'],
  tram: ['tram'],
  subway: ['subway', 'tram'],
  rail: ['train'],
  train: ['train', 'subway', 'tram'],
};

export function isRequestedLine(
  transitLine: TransitLine,
  { line, mode }: VoiceSlots
): boolean {
  const modes = mode && MODES_BY_SPOKEN_MODE[mode];
  if (modes && !modes.includes(transitLine.mode)) return false;
  const names = [transitLine.line, transitLine.fullLineName ?? ''];
  return !line || names.some(name => isLineName(line, name));
}

function listServiceKeys({ headsigns, lines }: TransitStop): string[] {
  return lines.map(({ line }) => `${line}|${headsigns[0]}`);
}

/** Returns the nearest of `stops` for each line and direction that can be the requested service. */
export function filterBoardingStops(
  stops: TransitStop[],
  { line, mode, stop: stopName }: VoiceSlots
): TransitStop[] {
  const filterByLine = (slots: VoiceSlots) =>
    stops.filter(
      ({ headsigns, lines }) =>
        headsigns.length > 0 &&
        lines.some(transitLine => isRequestedLine(transitLine, slots))
    );
  const lineStops = filterByLine({ line, mode });
  // Only the API knows long names, for example that line B is the Green Line.
  const canBeLongName = lineStops.length === 0 && !/\d/.test(line ?? '');
  const servedStops = canBeLongName ? filterByLine({ mode }) : lineStops;
  const namedStops = stopName
    ? filterByStopName(servedStops, stopName, ({ name }) => name)
    : servedStops;

  const seenKeys = new Set<string>();
  return namedStops.filter(stop => {
    const newKeys = listServiceKeys(stop).filter(key => !seenKeys.has(key));
    for (const key of newKeys) seenKeys.add(key);
    return newKeys.length > 0;
  });
}

/** Keeps the order of distance, except that a stop with no service within the hour comes last. */
export function rankDepartures(
  candidates: StopDeparture[],
  nowMs: number
): StopDeparture[] {
  const isSoon = ({ departure }: StopDeparture) =>
    getMinutesLeft(getDepartureTimeMs(departure), nowMs) <=
    MAX_COUNTDOWN_MINUTES;
  return [
    ...candidates.filter(isSoon),
    ...candidates.filter(candidate => !isSoon(candidate)),
  ];
}

export function getServiceKey({ departure }: StopDeparture): string {
  return `${departure.line}|${departure.headsign}`;
}

/** Returns the first of `candidates` for each line and headsign. */
export function listServices(candidates: StopDeparture[]): StopDeparture[] {
  const serviceKeys = candidates.map(getServiceKey);
  return candidates.filter(
    (_candidate, index) => serviceKeys.indexOf(serviceKeys[index]) === index
  );
}

/** The same platform keeps the direction of travel. */
export function findLaterDeparture(
  { departure }: StopDeparture,
  candidates: StopDeparture[]
): StopDeparture | undefined {
  const platformDepartures = candidates.filter(
    candidate => candidate.departure.stopId === departure.stopId
  );
  const index = platformDepartures.findIndex(
    candidate => candidate.departure.tripId === departure.tripId
  );
  return platformDepartures[index + 1];
}

export function findOppositeDeparture(
  { departure }: StopDeparture,
  candidates: StopDeparture[]
): StopDeparture | undefined {
  const sameDirectionHeadsigns = candidates
    .filter(candidate => candidate.departure.stopId === departure.stopId)
    .map(candidate => candidate.departure.headsign);
  return candidates.find(
    ({ departure: { line, headsign } }) =>
      line === departure.line && !sameDirectionHeadsigns.includes(headsign)
  );
}

/** Returns the end of the service day that the slots name. "The first bus after 5", or "this evening", is not one. */
export function getEdge({
  dayPeriod,
  delayMinutes,
  departureOrder,
  time,
}: VoiceSlots) {
  const edgePeriod = departureOrder === 'first' ? 'morning' : 'evening';
  const hasOtherTime =
    time ||
    delayMinutes !== undefined ||
    (dayPeriod && dayPeriod !== edgePeriod);
  return hasOtherTime ? undefined : departureOrder;
}
