// OpenAPI 3.1 uses JSON Schema 2020-12, which zod generates.

import { errorResponseSchema } from '@shoreline/shared';
import { z } from 'zod';
import type { Endpoint } from './endpoint';

/** `io` selects the value before parsing or after it. */
export function convertToJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return jsonSchema;
}

function describeJson(description: string, schema: z.ZodType) {
  return {
    description,
    content: {
      'application/json': { schema: convertToJsonSchema(schema, 'input') },
    },
  };
}

/** Uses the parsed type of each parameter, because every one arrives as a string. */
function describeParameters(location: 'path' | 'query', schema?: z.ZodType) {
  if (!schema) return [];
  const { required = [] } = convertToJsonSchema(schema, 'input');
  const { properties = {} } = convertToJsonSchema(schema, 'output');
  return Object.entries(properties).map(([name, parameterSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: parameterSchema,
  }));
}

function describeOperation(endpoint: Endpoint) {
  const { summary, isPublic, params, query, body, response } = endpoint;
  return {
    summary,
    security: isPublic ? [] : [{ sessionToken: [] }],
    parameters: [
      ...describeParameters('path', params),
      ...describeParameters('query', query),
    ],
    requestBody: body && { ...describeJson('Request', body), required: true },
    responses: {
      ...(response
        ? { 200: describeJson('Success', response) }
        : { 204: { description: 'Success' } }),
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function generateOpenApiDocument(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] ??= {};
    paths[path][endpoint.method] = describeOperation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Shoreline API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: describeJson('Error', errorResponseSchema) },
    },
  };
}
