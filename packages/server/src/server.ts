// The production entry.

import dotenv from 'dotenv';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app';
import { ConfigError, parseConfig } from './config/environment';
import { STACK_FRAME_LIMIT } from './config/logger';
import { createProductionDependencies } from './config/productionDependencies';
import { migrateDatabaseAt } from './db/migrate';
import type { AppDependencies } from './dependencies';
import {
  createHttpServer,
  installMessageClasses,
} from './http/createHttpServer';
import { createMetricsApp } from './metricsApp';
import { deleteExpiredRows } from './services/accounts/deleteExpiredRows';
import {
  createServices,
  preloadRegion,
  type Services,
} from './services/createServices';

const MAINTENANCE_INTERVAL_MS = 10 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

function scheduleMaintenance(
  { db, clock, logger }: AppDependencies,
  { subscriptions }: Services
): void {
  setInterval(() => {
    deleteExpiredRows(db, clock.getNowMs()).catch(error =>
      logger.warn({ err: error }, 'Cleanup of expired rows failed')
    );
    subscriptions
      .refreshUnsettledPurchases()
      .catch(error =>
        logger.warn({ err: error }, 'Refresh of unsettled purchases failed')
      );
  }, MAINTENANCE_INTERVAL_MS).unref();
}

/** The listeners stay registered, so a repeated signal does not interrupt the shutdown. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

/** Lets requests and mail in progress finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function stopServers(
  servers: Server[],
  { db, logger }: AppDependencies,
  { regionThreads }: Services
) {
  logger.info('Shutting down');
  setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
  // `close` ends only idle connections. This ends the others after their response.
  for (const server of servers) server.keepAliveTimeout = 1;
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  await Promise.all([regionThreads.stopThreads(), db.destroy()]);
  logger.info('Stopped');
}

async function waitUntilListening(server: Server, settingNames: string) {
  await once(server, 'listening').catch(error => {
    throw new ConfigError(`Cannot listen on ${settingNames}: ${error.message}`);
  });
}

async function runServer(): Promise<void> {
  Error.stackTraceLimit = STACK_FRAME_LIMIT;
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const dependencies = createProductionDependencies(config);
  await migrateDatabaseAt(config.server.DATABASE_URL).catch(error => {
    throw new ConfigError(
      `Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`
    );
  });

  const services = createServices(dependencies);
  scheduleMaintenance(dependencies, services);
  await preloadRegion(services).catch(error =>
    dependencies.logger.warn({ err: error }, 'Region preload failed')
  );
  const importTimer = services.regions.watchImports();

  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = config.server;
  const app = createApp(dependencies, services);
  const server = createHttpServer(app, installMessageClasses(app));
  const servers = [server.listen(PORT, HOST)];
  await waitUntilListening(server, 'HOST and PORT');
  dependencies.logger.info({ address: server.address() }, 'Listening');
  if (METRICS_PORT !== undefined) {
    const metricsServer = createServer(
      createMetricsApp(dependencies, services)
    );
    servers.push(metricsServer.listen(METRICS_PORT, METRICS_HOST));
    await waitUntilListening(metricsServer, 'METRICS_HOST and METRICS_PORT');
    dependencies.logger.info(
      { address: metricsServer.address() },
      'Serving metrics'
    );
  }

  await waitForStopSignal();
  clearInterval(importTimer);
  await stopServers(servers, dependencies, services);
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
