// Decides which departure a spoken request means.

import {
  type TransitLine,
  type TransitMode,
  type TransitStop,
  type VoiceSlots,
} from '@shoreline/shared';
import { filterByName, filterByStopName } from './names';
import type { StopDeparture } from './types';

/** Passengers use the words for rail vehicles loosely. */
const MODES_BY_SPOKEN_MODE: Partial<
  Record<NonNullable<VoiceSlots['mode']>, TransitMode[]>
> = {
  bus: ['bus'],
  ferry: ['ferry'],
  tram: ['tram'],
  subway: ['subway', 'tram'],
  train: ['train', 'subway', 'tram'],
};

export function isRequestedLine(
  transitLine: TransitLine,
  { line, mode }: VoiceSlots
): boolean {
  const modes = mode && MODES_BY_SPOKEN_MODE[mode];
  if (modes && !modes.includes(transitLine.mode)) return false;
  return (
    !line || filterByName([transitLine.line], line, name => name).length > 0
  );
}

/** Returns the `stops` at which the requested service can be boarded, nearest first. */
export function filterBoardingStops(
  stops: TransitStop[],
  slots: VoiceSlots
): TransitStop[] {
  const boardingStops = stops.filter(
    ({ headsigns, lines }) =>
      headsigns.length > 0 && lines.some(line => isRequestedLine(line, slots))
  );
  return slots.stop
    ? filterByStopName(boardingStops, slots.stop, ({ name }) => name)
    : boardingStops;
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
