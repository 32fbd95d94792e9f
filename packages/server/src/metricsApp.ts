import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import type { AppDependencies } from './dependencies';
import { handleErrors } from './middleware/handleErrors';
import type { Services } from './services/createServices';
import { BYTES_PER_MB } from './services/regions/regionCache';
import { listFeedSummaries } from './services/transit/feedSummaries';

/** Returns a new registry for each scrape, so that a removed feed or region leaves no series. */
async function collectRegionMetrics(
  { db, clock, logger }: AppDependencies,
  { memoryBudget, regionThreads, transit }: Services
): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, labelNames: string[]) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const regionMemory = createGauge(
    'shoreline_region_memory_bytes',
    'Estimated memory of a loaded region',
    ['region']
  );
  const remainingDays = createGauge(
    'shoreline_feed_days_until_expiry',
    'Days until the last service date of a feed, negative after it',
    ['feed']
  );
  const realtimeAge = createGauge(
    'shoreline_realtime_age_seconds',
    'Age of the latest GTFS-realtime message',
    ['feed', 'kind']
  );
  const realtimeMatchRatio = createGauge(
    'shoreline_realtime_match_ratio',
    'Fraction of the entities of that message that match the timetable',
    ['feed', 'kind']
  );

  for (const { name, sizeMb } of await memoryBudget.listLoadedRegions()) {
    regionMemory.inc({ region: name }, Math.round(sizeMb * BYTES_PER_MB));
  }
  // The other metrics matter most while the database fails.
  const feeds = await listFeedSummaries(db, clock.getNowMs()).catch(error => {
    logger.warn({ err: error }, 'Feed metrics are unavailable');
    return [];
  });
  for (const { feedName, remainingDayCount } of feeds) {
    remainingDays.set({ feed: feedName }, remainingDayCount);
  }
  const statusLists = await Promise.all(
    [transit, ...regionThreads.threads].map(source =>
      source.listRealtimeStatuses()
    )
  );
  for (const { feedName, kind, ageSec, matchRate } of statusLists.flat()) {
    const labels = { feed: feedName, kind };
    if (ageSec !== null) realtimeAge.set(labels, ageSec);
    if (matchRate !== null) realtimeMatchRatio.set(labels, matchRate);
  }
  return registry;
}

/** Serves `GET /metrics` for Prometheus. It has no authentication, so it needs a port of its own. */
export function createMetricsApp(
  dependencies: AppDependencies,
  services: Services
): Express {
  collectDefaultMetrics({ register: services.metrics.registry });
  return express()
    .get('/metrics', async (_request, response) => {
      const registry = Registry.merge([
        services.metrics.registry,
        await collectRegionMetrics(dependencies, services),
      ]);
      response.type(registry.contentType).send(await registry.metrics());
    })
    .use(handleErrors(dependencies.logger));
}
