import type {
  Coordinates,
  LocationDescription,
  NearbyPlacesResponse,
  PlaceDetails,
  PlaceSearchResponse,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

export async function fetchPlaceMatches(
  http: HttpClient,
  query: string,
  { lat, lon }: Coordinates
): Promise<PlaceSearchResponse> {
  const { data } = await http.get<PlaceSearchResponse>('/places/search', {
    params: { q: query, lat, lon },
  });
  return data;
}

export async function fetchNearbyPlaces(
  http: HttpClient,
  { lat, lon }: Coordinates,
  radiusM: number
): Promise<NearbyPlacesResponse> {
  const { data } = await http.get<NearbyPlacesResponse>('/places/nearby', {
    params: { lat, lon, radius: radiusM },
  });
  return data;
}

export async function fetchLocationDescription(
  http: HttpClient,
  { lat, lon }: Coordinates
): Promise<LocationDescription> {
  const { data } = await http.get<LocationDescription>('/places/reverse', {
    params: { lat, lon },
  });
  return data;
}

export async function fetchPlaceDetails(
  http: HttpClient,
  placeId: string
): Promise<PlaceDetails> {
  const { data } = await http.get<PlaceDetails>(
    `/places/${encodeURIComponent(placeId)}`
  );
  return data;
}
