import type {
  Coordinates,
  DeparturesResponse,
  TransitStopsResponse,
} from '@shoreline/shared';
import { createRemoteResultSlice } from '../remoteResult';

export const nearbyStopsSlice = createRemoteResultSlice<
  Coordinates,
  TransitStopsResponse
>('nearbyStops');

/** The query is the stop's `gtfsId`. */
export const departuresSlice = createRemoteResultSlice<
  string,
  DeparturesResponse
>('departures');
