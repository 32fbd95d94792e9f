import {
  coordinatesQuerySchema,
  locationDescriptionSchema,
  MAX_NEARBY_PLACE_COUNT,
  nearbyPlacesQuerySchema,
  nearbyPlacesResponseSchema,
  placeDetailsSchema,
  placeParamsSchema,
  placeSearchQuerySchema,
  placeSearchResponseSchema,
} from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createPlaceEndpoints({
  places,
  routing,
}: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'get',
        path: '/places/search',
        summary: 'Search places, addresses, streets and stops',
        query: placeSearchQuerySchema,
        response: placeSearchResponseSchema,
      },
      ({ query: { q: queryText, ...origin } }) =>
        places.searchPlaces(queryText, origin)
    ),
    defineEndpoint(
      {
        method: 'get',
        path: '/places/nearby',
        summary: `List up to ${MAX_NEARBY_PLACE_COUNT} named places within a radius, nearest first, and its streets and intersections`,
        query: nearbyPlacesQuerySchema,
        response: nearbyPlacesResponseSchema,
      },
      async ({ query: { radius, ...origin } }) => ({
        places: await places.listNearbyPlaces(origin, radius),
        streets: await routing.findStreetMap(origin, radius),
      })
    ),
    defineEndpoint(
      {
        method: 'get',
        path: '/places/reverse',
        summary: 'Get the address and cross streets of a location',
        query: coordinatesQuerySchema,
        response: locationDescriptionSchema,
      },
      ({ query }) => places.describeLocation(query)
    ),
    // Last, because its path also matches the others.
    defineEndpoint(
      {
        method: 'get',
        path: '/places/:id',
        summary:
          'Get a place with its entrance, opening hours, phone and website',
        params: placeParamsSchema,
        response: placeDetailsSchema,
      },
      ({ params }) => places.getPlaceDetails(params.id)
    ),
  ];
}
