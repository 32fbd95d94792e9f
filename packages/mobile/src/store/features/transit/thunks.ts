import {
  toCoordinates,
  type Coordinates,
  type TransitAgency,
  type Trip,
  type TripSegment,
} from '@shoreline/shared';
import { NEARBY_STOP_RADIUS_M } from '../../../domain/transit/stops';
import { getErrorCode } from '../../../services/RequestError';
import {
  fetchAgencies,
  fetchDepartures,
  fetchStops,
  fetchTrip,
} from '../../../services/transit';
import { selectLastFix } from '../../core/device/slice';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { loadRemoteResult, type RequestOutcome } from '../../core/remoteResult';
import type { AppThunk } from '../../types';
import { departuresSlice, nearbyStopsSlice, selectDepartures } from './slice';

export function loadStops(origin: Coordinates) {
  return loadRemoteResult(nearbyStopsSlice, toCoordinates(origin), http =>
    fetchStops(http, origin, NEARBY_STOP_RADIUS_M)
  );
}

/** Loads the stops around the user, nearest first. */
export function loadNearbyStops() {
  return loadAtCurrentFix(loadStops);
}

/** With `keepsListedTrips`, a departure of the previous result stays when a delay moves it beyond the limit. */
export function loadDepartures(
  gtfsId: string,
  keepsListedTrips: boolean
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { result } = selectDepartures(getState());
    const includeTripId =
      keepsListedTrips && result?.query === gtfsId
        ? result.data.departures.map(departure => departure.tripId)
        : undefined;
    return dispatch(
      loadRemoteResult(departuresSlice, gtfsId, http =>
        fetchDepartures(http, gtfsId, { includeTripId })
      )
    );
  };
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

/** Resolves to no agencies when there is no fix or the request fails. */
export function findLocalAgencies(): AppThunk<Promise<TransitAgency[]>> {
  return async (_dispatch, getState, { http }) => {
    const fix = selectLastFix(getState());
    return fix ? fetchAgencies(http, fix).catch(() => []) : [];
  };
}
