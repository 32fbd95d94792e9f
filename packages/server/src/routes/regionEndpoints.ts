// Apart from index.ts, so that a region thread does not import the account libraries.

import type { RegionEndpoint } from '../http/regionEndpoint';
import type { RegionServices } from '../services/createRegionServices';
import { createPlaceEndpoints } from './places';
import { createRouteEndpoints } from './routes';
import { createTransitEndpoints } from './transit';

export function createRegionEndpoints(
  services: RegionServices
): RegionEndpoint[] {
  return [
    ...createPlaceEndpoints(services),
    ...createRouteEndpoints(services),
    ...createTransitEndpoints(services),
  ];
}
