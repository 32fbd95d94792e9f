import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@shoreline/shared';
import type { z } from 'zod';
import type { Endpoint } from './endpoint';

const SECURITY_SCHEME_NAME = 'sessionToken';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, params, query, body, response } = endpoint;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: endpoint.isPublic ? [] : [{ [SECURITY_SCHEME_NAME]: [] }],
    request: {
      params: params as z.ZodObject | undefined,
      query: query as z.ZodObject | undefined,
      body: body && { ...describeJson('Request', body), required: true },
    },
    responses: {
      ...(response
        ? { 200: describeJson('Success', response) }
        : { 204: { description: 'Success' } }),
      default: describeJson('Error', errorResponseSchema),
    },
  };
}

export function generateOpenApiDocument(endpoints: Endpoint[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) {
    registry.registerPath(describeEndpoint(endpoint));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Shoreline API', version: '1.0.0' },
  });
}
