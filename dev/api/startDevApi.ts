import { createApp } from '@shoreline/server/src/app';
import { operationSchema } from '@shoreline/server/src/config/environment';
import { createLogger } from '@shoreline/server/src/config/logger';
import {
  connectDatabase,
  DATABASE_TIMEOUT_MS,
} from '@shoreline/server/src/db/database';
import { migrateDatabaseAt } from '@shoreline/server/src/db/migrate';
import { installMessageClasses } from '@shoreline/server/src/http/createHttpServer';
import { createMetricsApp } from '@shoreline/server/src/metricsApp';
import { handleErrors } from '@shoreline/server/src/middleware/handleErrors';
import {
  createServices,
  preloadRegion,
} from '@shoreline/server/src/services/createServices';
import cors from 'cors';
import express from 'express';
import type { RequestListener } from 'node:http';
import { createSampleFeedRouter } from '../sample-region';
import { createDevClock } from './devClock';
import { DEV_RATE_LIMITS } from './devRateLimits';
import { createFakeReceiptVerifiers } from './fakeStore';
import { prepareDatabase } from './localDatabase';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';
import { startMailInbox } from './mailInbox';
import { createMapRouter } from './mapRouter';
import { prepareSampleRegion } from './prepareSampleRegion';
import { seedTestLogins } from './seedTestLogins';
import { createSimulatorRouter } from './simulatorRouter';
import { createStartLocationRouter } from './startLocationRouter';

const allowLoopbackOrigins = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  exposedHeaders: 'Retry-After',
});

/** Dispatches by path prefix, so that requests to `app` bypass the dev routers. */
function combineApps(
  app: RequestListener,
  devApp: RequestListener
): RequestListener {
  return (request, response) => {
    const handleRequest = request.url?.startsWith('/dev/') ? devApp : app;
    allowLoopbackOrigins(request, response, () =>
      handleRequest(request, response)
    );
  };
}

interface DevApiOptions {
  /** 0 selects a free port. */
  port: number;
  databaseUrl: string;
}

/** Prepares the database, then serves the real API on loopback with a mail inbox and a fake store. */
export async function startDevApi({
  port,
  databaseUrl,
}: DevApiOptions): Promise<LoopbackServer> {
  const { REGION_MEMORY_MB, REGION_THREAD_COUNT, METRICS_PORT } =
    operationSchema.parse(process.env);
  const clock = createDevClock();
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
  await prepareDatabase(databaseUrl);
  await migrateDatabaseAt(databaseUrl);
  const connection = connectDatabase(databaseUrl, {
    queryTimeoutMs: DATABASE_TIMEOUT_MS,
  });
  const { db } = connection;
  await seedTestLogins(db, clock.getNowMs());
  const inbox = await startMailInbox();

  const dependencies = {
    ...connection,
    clock,
    logger,
    mailer: inbox.mailer,
    receiptVerifiers: createFakeReceiptVerifiers(clock),
    rateLimits: DEV_RATE_LIMITS,
    regionMemoryMb: REGION_MEMORY_MB,
    regionThreadCount: REGION_THREAD_COUNT,
    trustedProxyCount: 0,
  };
  const services = createServices(dependencies);
  const app = createApp(dependencies, services);
  const devApp = express().use(
    createSimulatorRouter({ db, clock, messages: inbox.messages }),
    createStartLocationRouter({ db }),
    createMapRouter(db, services),
    createSampleFeedRouter(clock),
    handleErrors(logger)
  );
  const server = await startLoopbackServer(
    combineApps(app, devApp),
    port,
    installMessageClasses(app)
  );
  await prepareSampleRegion(databaseUrl, {
    apiUrl: server.url,
    nowMs: clock.getNowMs(),
  });
  await preloadRegion(services);
  const importTimer = services.regions.watchImports();
  const metricsServer = METRICS_PORT
    ? await startLoopbackServer(
        createMetricsApp(dependencies, services),
        METRICS_PORT
      )
    : undefined;

  return {
    url: server.url,
    async close() {
      clearInterval(importTimer);
      await metricsServer?.close();
      await server.close();
      await inbox.close();
      await services.regionThreads.stopThreads();
      await db.destroy();
    },
  };
}
