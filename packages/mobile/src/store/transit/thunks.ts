import {
  toCoordinates,
  type Coordinates,
  type Trip,
  type TripSegment,
} from '@shoreline/shared';
import { NEARBY_STOP_RADIUS_M } from '../../domain/transit/stops';
import { getErrorCode } from '../../services/RequestError';
import { fetchDepartures, fetchStops, fetchTrip } from '../../services/transit';
import { loadAtCurrentFix } from '../device/thunks';
import { loadRemoteResult, type RequestOutcome } from '../remoteResult';
import type { AppThunk } from '../types';
import { departuresSlice, nearbyStopsSlice } from './slice';

export function loadStops(origin: Coordinates) {
  return loadRemoteResult(nearbyStopsSlice, toCoordinates(origin), http =>
    fetchStops(http, origin, NEARBY_STOP_RADIUS_M)
  );
}

/** Loads the stops around the user, nearest first. */
export function loadNearbyStops() {
  return loadAtCurrentFix(loadStops);
}

export function loadDepartures(gtfsId: string) {
  return loadRemoteResult(departuresSlice, gtfsId, http =>
    fetchDepartures(http, gtfsId)
  );
}

/** The promise never rejects. */
export function loadTrip(
  tripId: string,
  segment: TripSegment
): AppThunk<Promise<RequestOutcome<Trip>>> {
  return async (_dispatch, _getState, { http }) => {
    try {
      return { data: await fetchTrip(http, tripId, segment), errorCode: null };
    } catch (error) {
      return { data: null, errorCode: getErrorCode(error) };
    }
  };
}
