import type { VoiceSlots } from '@shoreline/shared';
import { NEARBY_STOP_RADIUS_M } from '../../../domain/transit/stops';
import { listDestinationCalls } from '../../../domain/transit/tripCalls';
import {
  filterBoardingStops,
  isRequestedLine,
} from '../../../domain/voice/departures';
import { filterByStopName } from '../../../domain/voice/names';
import type { StopDeparture } from '../../../domain/voice/types';
import {
  fetchDepartures,
  fetchStops,
  fetchTrip,
} from '../../../services/transit';
import { requireFix, waitForResult, type Turn } from '../turn';

/** Used when no nearby stop has the requested name, line or mode. */
const EXTENDED_STOP_RADIUS_M = 2000;
/** These bound the number of requests for one question. */
const MAX_STOP_COUNT = 6;
const MAX_SERVICE_COUNT = 16;
const DEPARTURES_PER_STOP = 30;

async function findBoardingStops(slots: VoiceSlots, turn: Turn) {
  const fix = await requireFix(turn);
  for (const radiusM of [NEARBY_STOP_RADIUS_M, EXTENDED_STOP_RADIUS_M]) {
    const { stops } = await fetchStops(turn.http, fix, radiusM);
    const boardingStops = filterBoardingStops(stops, slots);
    if (boardingStops.length > 0) return boardingStops.slice(0, MAX_STOP_COUNT);
  }
  return [];
}

function getServiceKey({
  departure: { stopId, line, headsign },
}: StopDeparture): string {
  return [stopId, line, headsign].join('|');
}

/** Checks one trip of each service, since trips with one line and headsign make the same calls. */
async function filterByDestination(
  candidates: StopDeparture[],
  destination: string,
  { http }: Turn
): Promise<StopDeparture[]> {
  const services = [
    ...new Map(
      candidates.map(candidate => [
        getServiceKey(candidate),
        candidate.departure,
      ])
    ),
  ];
  const servedNames = await Promise.all(
    services
      .slice(0, MAX_SERVICE_COUNT)
      .map(async ([serviceKey, { headsign, stopSequence, tripId }]) => {
        const calls = listDestinationCalls(
          await fetchTrip(http, tripId),
          stopSequence
        );
        return [headsign, ...calls.map(call => call.name)].map(name => ({
          serviceKey,
          name,
        }));
      })
  );
  const matches = filterByStopName(
    servedNames.flat(),
    destination,
    ({ name }) => name
  );
  return candidates.filter(candidate =>
    matches.some(({ serviceKey }) => serviceKey === getServiceKey(candidate))
  );
}

/** Returns the departures that `slots` ask for, ordered by the stop's distance and then by time. */
export async function findDepartures(
  slots: VoiceSlots,
  turn: Turn
): Promise<StopDeparture[]> {
  const stops = await findBoardingStops(slots, turn);
  const departuresByStop = await waitForResult(
    turn,
    Promise.all(
      stops.map(async stop => {
        const { departures } = await fetchDepartures(turn.http, stop.gtfsId, {
          limit: DEPARTURES_PER_STOP,
          line: slots.line,
        });
        return departures.map(departure => ({ stop, departure }));
      })
    )
  );
  const candidates = departuresByStop
    .flat()
    .filter(
      ({ departure }) =>
        !departure.isCancelled && isRequestedLine(departure, slots)
    );
  return slots.destination
    ? waitForResult(
        turn,
        filterByDestination(candidates, slots.destination, turn)
      )
    : candidates;
}
