import { routeRequestSchema, routesResponseSchema } from '@shoreline/shared';
import {
  defineRegionEndpoint,
  type RegionEndpoint,
} from '../http/regionEndpoint';
import type { RegionServices } from '../services/createRegionServices';
import { planRoutes } from '../services/routing/planRoutes';

export function createRouteEndpoints(
  services: RegionServices
): RegionEndpoint[] {
  return [
    defineRegionEndpoint({
      schemas: {
        method: 'post',
        path: '/routes',
        summary: 'Find up to 3 routes, recommended first',
        body: routeRequestSchema,
        response: routesResponseSchema,
      },
      findRegion: ({ body }) => services.regions.findRegion(body.origin),
      handleInput: async ({ body }) => ({
        routes: await planRoutes(services, body),
      }),
    }),
  ];
}
