import type { AppDependencies } from '../dependencies';
import { createPlaceService } from './places/placeService';
import type { RegionCacheOptions } from './regions/regionCache';
import { createRegionService } from './regions/regionService';
import type { Region } from './regions/types';
import { createRoutingService } from './routing/routingService';
import { createTransitService } from './transit/transitService';
import { createVoiceService } from './voice/voiceService';

/** Returns the services that keep regions in memory. Each thread has its own. */
export function createRegionServices({
  db,
  clock,
  logger,
  ...cacheOptions
}: Pick<AppDependencies, 'db' | 'clock' | 'logger'> & RegionCacheOptions) {
  const regions = createRegionService({ db, logger, ...cacheOptions });
  const routing = createRoutingService({ db, regions, clock });
  const transit = createTransitService({ db, clock, logger, regions, routing });
  const places = createPlaceService({ db, clock, regions, routing, transit });
  const voice = createVoiceService({ db, regions });

  async function loadRegion(region: Region): Promise<void> {
    await Promise.all([places.loadRegion(region), routing.loadRegion(region)]);
  }

  return { clock, regions, routing, transit, places, voice, loadRegion };
}

export type RegionServices = ReturnType<typeof createRegionServices>;
