import type {
  Coordinates,
  DeparturesResponse,
  TransitStopsResponse,
} from '@shoreline/shared';
import { createRemoteResultSlice } from '../../core/remoteResult';
import type { RootState } from '../../types';

export const nearbyStopsSlice = createRemoteResultSlice<
  Coordinates,
  TransitStopsResponse
>('nearbyStops');

/** The query is from `getDeparturesKey`. */
export const departuresSlice = createRemoteResultSlice<
  string,
  DeparturesResponse
>('departures');

export const selectNearbyStops = (state: RootState) => state.nearbyStops;
export const selectDepartures = (state: RootState) => state.departures;
