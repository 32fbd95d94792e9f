import {
  toCoordinates,
  type Coordinates,
  type TransitAgency,
  type TransitStopsResponse,
  type Trip,
  type TripSegment,
} from '@shoreline/shared';
import {
  getDeparturesKey,
  toDeparturesQuery,
  type DepartureTime,
} from '../../../domain/transit/departures';
import { NEARBY_STOP_RADIUS_M } from '../../../domain/transit/stops';
import { getErrorCode } from '../../../services/RequestError';
import {
  fetchAgencies,
  fetchDepartures,
  fetchStops,
  fetchTrip,
} from '../../../services/transit';
import { selectLastFix, selectWallTimeMs } from '../../core/device/slice';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { loadRemoteResult, type RequestOutcome } from '../../core/remoteResult';
import { timeZoneReceived } from '../../core/settings/timeZoneSlice';
import type { AppThunk } from '../../types';
import { departuresSlice, nearbyStopsSlice, selectDepartures } from './slice';

export function loadStops(
  origin: Coordinates
): AppThunk<Promise<RequestOutcome<TransitStopsResponse>>> {
  return dispatch =>
    dispatch(
      loadRemoteResult(nearbyStopsSlice, toCoordinates(origin), async http => {
        const response = await fetchStops(http, origin, NEARBY_STOP_RADIUS_M);
        dispatch(timeZoneReceived(response.timeZone));
        return response;
      })
    );
}

/** Loads the stops around the user, nearest first. */
export function loadNearbyStops() {
  return loadAtCurrentFix(loadStops);
}

/** With `keepsListedTrips`, a departure of the previous result stays when a delay moves it beyond the limit. */
export function loadDepartures(
  gtfsId: string,
  time: DepartureTime | null,
  keepsListedTrips: boolean
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const key = getDeparturesKey(gtfsId, time);
    const { result } = selectDepartures(getState());
    const includeTripId =
      keepsListedTrips && result?.query === key
        ? result.data.departures.map(departure => departure.tripId)
        : undefined;
    const query = toDeparturesQuery(time, selectWallTimeMs(getState()));
    return dispatch(
      loadRemoteResult(departuresSlice, key, async http => {
        const response = await fetchDepartures(http, gtfsId, {
          ...query,
          includeTripId,
        });
        dispatch(timeZoneReceived(response.timeZone));
        return response;
      })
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
    const response = fix && (await fetchAgencies(http, fix).catch(() => null));
    return response?.agencies ?? [];
  };
}

/** Makes the time zone at `point` the one for times of day. The promise rejects with a RequestError. */
export function loadTimeZone(point: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(timeZoneReceived((await fetchAgencies(http, point)).timeZone));
  };
}
