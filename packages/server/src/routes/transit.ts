import {
  coordinatesQuerySchema,
  departuresParamsSchema,
  departuresQuerySchema,
  departuresResponseSchema,
  transitAgenciesResponseSchema,
  transitStopsQuerySchema,
  transitStopsResponseSchema,
  tripParamsSchema,
  tripSchema,
  tripSegmentSchema,
} from '@shoreline/shared';
import {
  defineRegionEndpoint,
  type RegionEndpoint,
} from '../http/regionEndpoint';
import type { RegionServices } from '../services/createRegionServices';

export function createTransitEndpoints({
  regions,
  transit,
}: RegionServices): RegionEndpoint[] {
  return [
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/transit/stops',
        summary:
          'List the stops and stations within a radius with their next departures, nearest first and those out of service last',
        query: transitStopsQuerySchema,
        response: transitStopsResponseSchema,
      },
      findRegion: ({ query }) => regions.requireTransitRegion(query),
      handleInput: ({ query }) => transit.findStops(query, query.radius),
    }),
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/transit/stops/:gtfsId/departures',
        summary:
          'List the next, first or last departures from a stop or station',
        params: departuresParamsSchema,
        query: departuresQuerySchema,
        response: departuresResponseSchema,
      },
      findRegion: ({ params }) => regions.findFeedRegion(params.gtfsId),
      handleInput: ({ params, query }) =>
        transit.findDepartures(params.gtfsId, query),
    }),
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/transit/trips/:tripId',
        summary: 'Get the calls, vehicle position and alerts of a trip',
        params: tripParamsSchema,
        query: tripSegmentSchema,
        response: tripSchema,
      },
      findRegion: ({ params }) => regions.findFeedRegion(params.tripId),
      handleInput: ({ params, query }) => transit.getTrip(params.tripId, query),
    }),
    defineRegionEndpoint({
      schemas: {
        method: 'get',
        path: '/transit/agencies',
        summary:
          'List the agencies whose data covers a point, with their time zone',
        query: coordinatesQuerySchema,
        response: transitAgenciesResponseSchema,
      },
      findRegion: ({ query }) => regions.requireTransitRegion(query),
      handleInput: async ({ query }) => ({
        agencies: await transit.listAgencies(query),
        timeZone: await transit.findTimeZone(query),
      }),
    }),
  ];
}
