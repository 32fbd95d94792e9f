// Finds the other trips that leave the boarding stop of a ride.

import type {
  Departure,
  DeparturesQuery,
  DeparturesResponse,
  RideLeg,
  Trip,
  TripSegment,
} from '@shoreline/shared';
import {
  getBoardingCall,
  getDestinationCall,
} from '../../../domain/ride/selectors';
import type {
  LookupFailure,
  OnboardRide,
  RideState,
  VehicleCandidate,
} from '../../../domain/ride/types';
import { MAX_UNREPORTED_DELAY_MS } from '../../../domain/ride/vehicleIdentity';
import { findRideLeg } from '../../../domain/transit/tripCalls';
import { RequestError } from '../../../services/RequestError';

export interface TransitApi {
  fetchDepartures(
    gtfsId: string,
    query: DeparturesQuery
  ): Promise<DeparturesResponse>;
  fetchTrip(tripId: string, segment: TripSegment): Promise<Trip>;
}

const DEPARTURE_LIMIT = 100;
/** Each candidate costs one request. */
const MAX_CANDIDATE_COUNT = 12;

type Service = Pick<Departure, 'line' | 'headsign'>;

function isSameService(first: Service, second: Service): boolean {
  return first.line === second.line && first.headsign === second.headsign;
}

/** Keeps the order of `departures`, and omits the repeats of a service first. */
function limitCandidates(departures: Departure[]): Departure[] {
  const getRepeatIndex = (departure: Departure) =>
    departures
      .filter(other => isSameService(other, departure))
      .indexOf(departure);
  const candidates = [...departures]
    .sort((first, second) => getRepeatIndex(first) - getRepeatIndex(second))
    .slice(0, MAX_CANDIDATE_COUNT);
  return departures.filter(departure => candidates.includes(departure));
}

async function fetchRunningDepartures(
  api: TransitApi,
  gtfsId: string,
  fromMs: number
): Promise<Departure[]> {
  const { departures } = await api.fetchDepartures(gtfsId, {
    from: new Date(fromMs).toISOString(),
    limit: DEPARTURE_LIMIT,
  });
  return departures.filter(departure => !departure.isCancelled);
}

/** The API joins a trip with the one that it continues as only when the segment ends there. */
function fetchRideTrip(api: TransitApi, ride: RideState, departure: Departure) {
  const fromStopSequence = departure.stopSequence;
  const sequenceCount =
    getDestinationCall(ride).stopSequence - getBoardingCall(ride).stopSequence;
  return api.fetchTrip(departure.tripId, {
    fromStopSequence,
    toStopSequence: ride.trip.continuations && fromStopSequence + sequenceCount,
  });
}

/** Returns the next ride to the planned stop: on any line from the same platform, or on the same line from another. */
export async function findNextLeg(
  api: TransitApi,
  ride: RideState,
  wallTimeMs: number
): Promise<RideLeg | LookupFailure> {
  const { stopId, stationId = stopId } = getBoardingCall(ride);
  try {
    const departures = await fetchRunningDepartures(api, stationId, wallTimeMs);
    const candidates = limitCandidates(
      departures.filter(
        departure =>
          departure.tripId !== ride.trip.tripId &&
          (departure.stopId === stopId || departure.line === ride.trip.line)
      )
    );
    for (const departure of candidates) {
      const trip = await fetchRideTrip(api, ride, departure);
      const leg = findRideLeg(trip, departure.stopSequence, ride.plan.stop);
      if (leg) return leg;
    }
    return 'none';
  } catch (error) {
    if (error instanceof RequestError) return 'unavailable';
    throw error;
  }
}

/** Returns the trips that can have left the boarding stop with the user, or none when a request fails. */
export async function findVehicleCandidates(
  api: TransitApi,
  ride: OnboardRide
): Promise<VehicleCandidate[]> {
  const { stopId, stationId = stopId, departureMs } = getBoardingCall(ride);
  const boardedAtMs = departureMs + ride.position.delayMs;
  const getLagMs = ({ expectedAt }: Departure) =>
    boardedAtMs - Date.parse(expectedAt);
  try {
    const departures = await fetchRunningDepartures(
      api,
      // Another vehicle can have left from any platform, in either direction.
      ride.lookupReason === 'other' ? stationId : stopId,
      // A feed drops the delay of a call that its vehicle has left.
      boardedAtMs - 2 * MAX_UNREPORTED_DELAY_MS
    );
    const candidates = limitCandidates(
      departures
        .filter(departure => getLagMs(departure) >= -MAX_UNREPORTED_DELAY_MS)
        .sort(
          (first, second) =>
            Math.abs(getLagMs(first)) - Math.abs(getLagMs(second))
        )
    );
    return await Promise.all(
      candidates.map(async departure => ({
        trip: await fetchRideTrip(api, ride, departure),
        fromStopSequence: departure.stopSequence,
      }))
    );
  } catch (error) {
    if (error instanceof RequestError) return [];
    throw error;
  }
}
