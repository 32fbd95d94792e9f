import type { AppDependencies } from '../dependencies';
import { createMetrics } from '../metrics';
import { createAccountServices } from './accounts/createAccountServices';
import { createRegionServices } from './createRegionServices';
import { createMemoryBudget } from './regions/memoryBudget';
import type { RegionLoad } from './regions/regionCache';
import type { ForwardCall } from './regions/regionQueries';
import { createRegionThreads } from './regions/regionThreads';
import { createSyncService } from './sync/syncService';

export function createServices(dependencies: AppDependencies) {
  const { db, clock, logger, regionMemoryMb } = dependencies;
  const metrics = createMetrics();
  const onLoadEnd = (load: RegionLoad): void => memoryBudget.recordLoad(load);
  const forwardCall: ForwardCall = call =>
    regionThreads.getThread(call.region)?.runCall(call);
  const regionServices = createRegionServices({
    db,
    clock,
    logger,
    onLoadEnd,
    forwardCall,
  });
  const { regions } = regionServices;
  const regionThreads = createRegionThreads(dependencies, {
    onLoadEnd,
    onCall: call => forwardCall(call) ?? regions.runCall(call),
  });
  const memoryBudget = createMemoryBudget({
    listCaches: () => [regions, ...regionThreads.threads],
    logger,
    metrics,
    budgetMb: regionMemoryMb,
  });
  return {
    ...createAccountServices(dependencies),
    ...regionServices,
    memoryBudget,
    metrics,
    regionThreads,
    sync: createSyncService({ db, clock }),
  };
}

export type Services = ReturnType<typeof createServices>;

/** Starts the regions' threads and loads the preferred region, so that the first request does not wait. Other regions load on first use. */
export async function preloadRegion(services: Services): Promise<void> {
  const regions = await services.regions.listRegions();
  const { startThreads, getThread } = services.regionThreads;
  startThreads(regions);
  const region = regions.at(0);
  if (region?.hasStreets)
    await (getThread(region) ?? services).loadRegion(region);
}
