// Prepares a new process, so that its first users do not wait for a region to load.

import { setImmediate } from 'node:timers/promises';
import {
  offsetCoordinates,
  routePreferencesSchema,
  type Coordinates,
} from '@shoreline/shared';
import { ApiError } from '../ApiError';
import type { Database } from '../db/database';
import type { Services } from './createServices';

/** Enough routes for V8 to optimize the router. */
const WARM_UP_ROUTE_COUNT = 200;
const WARM_UP_DISTANCE_M = 600;

function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

async function findWarmUpRoutes(
  { routing }: Services,
  origin: Coordinates,
  bearingDeg: number
): Promise<void> {
  const target = offsetCoordinates(origin, WARM_UP_DISTANCE_M, bearingDeg);
  await routing
    .findWalkingRoutes({
      origin,
      destination: { ...target, placeId: null, name: null, entrances: [] },
      preferences: routePreferencesSchema.parse({}),
    })
    .catch(ignoreApiError);
}

/** Loads the preferred region by searching and routing in it. Other regions load on first use. */
export async function preloadRegion(
  db: Database,
  services: Services
): Promise<void> {
  const [region] = await services.regions.listRegions();
  if (!region?.hasStreets) return;
  const origins = await db
    .selectFrom('places')
    .select(['lat', 'lon'])
    .where('region_id', '=', region.id)
    .limit(WARM_UP_ROUTE_COUNT)
    .execute();

  for (const [index, origin] of origins.entries()) {
    await services.places.listNearbyPlaces(origin, 1).catch(ignoreApiError);
    await services.routing.findStreetLocation(origin).catch(ignoreApiError);
    await findWarmUpRoutes(services, origin, (360 * index) / origins.length);
    await setImmediate();
  }
}
