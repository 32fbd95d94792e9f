import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { ApiError } from './ApiError';
import type { AppDependencies } from './dependencies';
import type { Authenticate, Endpoint } from './http/endpoint';
import { generateOpenApiDocument } from './http/openApi';
import { limitRequestsByIp } from './http/rateLimit';
import { createAuthenticator } from './middleware/authenticate';
import { handleErrors } from './middleware/handleErrors';
import { parseJsonBody } from './middleware/parseJsonBody';
import { recordRequests } from './middleware/recordRequests';
import { createEndpoints } from './routes';
import { createDeletionPageRouter } from './routes/deletionPage';
import { createServices } from './services/createServices';

function createEndpointHandlers(
  endpoint: Endpoint,
  authenticate: Authenticate
): RequestHandler[] {
  const sendResult: RequestHandler = async (request, response) => {
    const result = await endpoint.handleRequest(request, authenticate);
    // Keeps tokens and locations out of the HTTP caches of phones and proxies.
    response.setHeader('Cache-Control', 'no-store');
    // A region thread has already serialized its result.
    if (result instanceof Uint8Array) response.type('json').end(result);
    else if (endpoint.response) response.json(result);
    else response.status(204).end();
  };
  return endpoint.body ? [parseJsonBody, sendResult] : [sendResult];
}

function createOpenApiHandler(endpoints: Endpoint[]): RequestHandler {
  let document: object | undefined;
  return (_request, response) => {
    document ??= generateOpenApiDocument(endpoints);
    response.json(document);
  };
}

export function createApp(
  dependencies: AppDependencies,
  services = createServices(dependencies)
): Express {
  const { logger, rateLimits, trustedProxyCount } = dependencies;
  const endpoints = createEndpoints(services);
  const authenticate = createAuthenticator(
    services.sessions,
    rateLimits.requestsPerUser
  );

  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', trustedProxyCount);
  app.use(recordRequests(logger, services.metrics));
  app.use(helmet());
  app.use(limitRequestsByIp(rateLimits.requestsPerIp));
  for (const endpoint of endpoints) {
    app[endpoint.method](
      endpoint.path,
      createEndpointHandlers(endpoint, authenticate)
    );
  }
  app.use(createDeletionPageRouter(services, logger));
  app.get('/openapi.json', createOpenApiHandler(endpoints));
  app.use(() => {
    throw new ApiError('not_found', 'No endpoint has this method and path');
  });
  app.use(handleErrors(logger));
  return app;
}
