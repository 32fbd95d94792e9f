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
import {
  defineRegionEndpoint,
  type RegionEndpoint,
} from '../http/regionEndpoint';
import type { RegionServices } from '../services/createRegionServices';

export function createPlaceEndpoints({
  places,
  regions,
  routing,
}: RegionServices): RegionEndpoint[] {
  return [
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/places/search',
        summary: 'Search places, addresses, streets and stops',
        query: placeSearchQuerySchema,
        response: placeSearchResponseSchema,
      },
      findRegion: ({ query }) => regions.findRegion(query),
      handleInput: ({ query: { q: queryText, ...origin } }) =>
        places.searchPlaces(queryText, origin),
    }),
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/places/nearby',
        summary: `List up to ${MAX_NEARBY_PLACE_COUNT} named places within a radius, nearest first, and its streets and intersections`,
        query: nearbyPlacesQuerySchema,
        response: nearbyPlacesResponseSchema,
      },
      findRegion: ({ query }) => regions.findRegion(query),
      async handleInput({ query: { radius, ...origin } }) {
        const [nearbyPlaces, streets] = await Promise.all([
          places.listNearbyPlaces(origin, radius),
          routing.findStreetMap(origin, radius),
        ]);
        return { places: nearbyPlaces, streets };
      },
    }),
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/places/reverse',
        summary: 'Get the address and cross streets of a location',
        query: coordinatesQuerySchema,
        response: locationDescriptionSchema,
      },
      findRegion: ({ query }) => regions.findRegion(query),
      handleInput: ({ query }) => places.describeLocation(query),
    }),
    // Last, because its path also matches the others.
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/places/:id',
        summary:
          'Get a place with its entrance, opening hours, phone and website',
        params: placeParamsSchema,
        response: placeDetailsSchema,
      },
      findRegion: ({ params }) => places.findPlaceRegion(params.id),
      handleInput: ({ params }) => places.getPlaceDetails(params.id),
    }),
  ];
}
