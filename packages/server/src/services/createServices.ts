import type { AppDependencies } from '../dependencies';
import { createAccountServices } from './accounts/createAccountServices';
import { createPlaceService } from './places/placeService';
import { createRegionService } from './regions/regionService';
import { createRoutingService } from './routing/routingService';
import { createSyncService } from './sync/syncService';
import { createTransitService } from './transit/transitService';

export function createServices(dependencies: AppDependencies) {
  const { db, clock, logger } = dependencies;
  const regions = createRegionService({ db });
  const routing = createRoutingService({ db, regions });
  const transit = createTransitService({ db, clock, logger, regions, routing });
  return {
    ...createAccountServices(dependencies),
    places: createPlaceService({ db, regions, routing, transit }),
    regions,
    routing,
    sync: createSyncService({ db, clock }),
    transit,
  };
}

export type Services = ReturnType<typeof createServices>;
