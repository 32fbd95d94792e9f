import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Metrics } from '../metrics';

/** Records the route pattern and never the URL, which contains coordinates, queries and stop ids. */
export function recordRequests(
  logger: Logger,
  metrics: Metrics
): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('close', () => {
      const { method } = request;
      const route: string | undefined = request.route?.path;
      const status = response.statusCode;
      const durationSec = stopTimer({ method, route: route ?? '', status });
      logger.info(
        { method, route, status, durationMs: Math.round(durationSec * 1000) },
        response.writableFinished ? 'Request completed' : 'Request aborted'
      );
    });
    next();
  };
}
