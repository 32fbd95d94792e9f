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
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createTransitEndpoints({ transit }: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'get',
        path: '/transit/stops',
        summary:
          'List the stops and stations within a radius with their next departures, nearest first and those out of service last',
        query: transitStopsQuerySchema,
        response: transitStopsResponseSchema,
      },
      ({ query }) => transit.findStops(query, query.radius)
    ),
    defineEndpoint(
      {
        method: 'get',
        path: '/transit/stops/:gtfsId/departures',
        summary:
          'List the next, first or last departures from a stop or station',
        params: departuresParamsSchema,
        query: departuresQuerySchema,
        response: departuresResponseSchema,
      },
      ({ params, query }) => transit.findDepartures(params.gtfsId, query)
    ),
    defineEndpoint(
      {
        method: 'get',
        path: '/transit/trips/:tripId',
        summary: 'Get the calls, vehicle position and alerts of a trip',
        params: tripParamsSchema,
        query: tripSegmentSchema,
        response: tripSchema,
      },
      ({ params, query }) => transit.getTrip(params.tripId, query)
    ),
    defineEndpoint(
      {
        method: 'get',
        path: '/transit/agencies',
        summary:
          'List the agencies whose data covers a point, with their time zone',
        query: coordinatesQuerySchema,
        response: transitAgenciesResponseSchema,
      },
      async ({ query }) => ({
        agencies: await transit.listAgencies(query),
        timeZone: await transit.findTimeZone(query),
      })
    ),
  ];
}
