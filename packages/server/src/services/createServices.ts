import type { AppDependencies } from '../dependencies';
import { createMetrics } from '../metrics';
import { createAccountServices } from './accounts/createAccountServices';
import { createPlaceService } from './places/placeService';
import { createRegionService } from './regions/regionService';
import { createRoutingService } from './routing/routingService';
import { createSyncService } from './sync/syncService';
import { createTransitService } from './transit/transitService';
import { createVoiceService } from './voice/voiceService';

export function createServices(dependencies: AppDependencies) {
  const { db, clock, logger, regionMemoryMb } = dependencies;
  const metrics = createMetrics();
  const regions = createRegionService({ db, logger, metrics, regionMemoryMb });
  const routing = createRoutingService({ db, regions, clock });
  const transit = createTransitService({ db, clock, logger, regions, routing });
  return {
    ...createAccountServices(dependencies),
    clock,
    metrics,
    places: createPlaceService({ db, clock, regions, routing, transit }),
    regions,
    routing,
    sync: createSyncService({ db, clock }),
    transit,
    voice: createVoiceService({ db, regions }),
  };
}

export type Services = ReturnType<typeof createServices>;

/** Loads the preferred region, so that the first request does not wait. Other regions load on first use. */
export async function preloadRegion({
  places,
  regions,
  routing,
}: Services): Promise<void> {
  const [region] = await regions.listRegions();
  if (region?.hasStreets)
    await Promise.all([places.loadRegion(region), routing.loadRegion(region)]);
}
