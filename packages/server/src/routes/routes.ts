import { routeRequestSchema, routesResponseSchema } from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';
import { planRoutes } from '../services/routing/planRoutes';

export function createRouteEndpoints(services: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'post',
        path: '/routes',
        summary: 'Find up to 3 routes, recommended first',
        body: routeRequestSchema,
        response: routesResponseSchema,
      },
      async ({ body }) => ({ routes: await planRoutes(services, body) })
    ),
  ];
}
