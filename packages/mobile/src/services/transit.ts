import type {
  Coordinates,
  DeparturesQuery,
  DeparturesResponse,
  TransitAgenciesResponse,
  TransitStopsResponse,
  Trip,
  TripSegment,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchStops(
  http: HttpClient,
  { lat, lon }: Coordinates,
  radiusM: number
): Promise<TransitStopsResponse> {
  const { data } = await http.get<TransitStopsResponse>('/transit/stops', {
    params: { lat, lon, radius: radiusM },
  });
  return data;
}

export async function fetchDepartures(
  http: HttpClient,
  gtfsId: string,
  query: Partial<DeparturesQuery> = {}
): Promise<DeparturesResponse> {
  const { data } = await http.get<DeparturesResponse>(
    `/transit/stops/${encodeURIComponent(gtfsId)}/departures`,
    // Repeats the name of an array parameter, without brackets.
    { params: query, paramsSerializer: { indexes: null } }
  );
  return data;
}

export async function fetchTrip(
  http: HttpClient,
  tripId: string,
  segment: TripSegment = {}
): Promise<Trip> {
  const { data } = await http.get<Trip>(
    `/transit/trips/${encodeURIComponent(tripId)}`,
    { params: segment }
  );
  return data;
}

export async function fetchAgencies(
  http: HttpClient,
  { lat, lon }: Coordinates
): Promise<TransitAgenciesResponse> {
  const { data } = await http.get<TransitAgenciesResponse>(
    '/transit/agencies',
    { params: { lat, lon } }
  );
  return data;
}
