import express, { type Express } from 'express';
import { collectDefaultMetrics } from 'prom-client';
import type { AppDependencies } from './dependencies';
import { handleErrors } from './middleware/handleErrors';
import type { Services } from './services/createServices';

/** Serves `GET /metrics` for Prometheus. It has no authentication, so it needs a port of its own. */
export function createMetricsApp(
  { logger }: AppDependencies,
  { metrics: { registry } }: Services
): Express {
  collectDefaultMetrics({ register: registry });
  return express()
    .get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    })
    .use(handleErrors(logger));
}
