// One declaration per endpoint drives its validation, its route and the OpenAPI document.

import type { Request } from 'express';
import type { z } from 'zod';
import { ApiError } from '../ApiError';

export interface Session {
  id: string;
  userId: string;
}

export interface EndpointSchemas<Params, Query, Body, Result> {
  method: 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, for example `/transit/trips/:tripId`. */
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Without it, the endpoint responds with 204. */
  response?: z.ZodType<Result>;
}

export interface EndpointInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string;
}

export type Authenticate = (request: Request) => Promise<Session>;

export interface Endpoint extends EndpointSchemas<
  unknown,
  unknown,
  unknown,
  unknown
> {
  isPublic: boolean;
  handleRequest(request: Request, authenticate: Authenticate): Promise<unknown>;
}

/** Returns the parsed `value`, or throws `invalid_input` naming the first invalid field. */
export function parseInputPart<Value>(
  partName: string,
  schema: z.ZodType<Value> | undefined,
  value: unknown
): Value {
  if (!schema) return undefined as Value;
  const result = schema.safeParse(value, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = [partName, ...issue.path].join('.');
  throw new ApiError('invalid_input', `${fieldPath}: ${issue.message}`);
}

function parseInput<Params, Query, Body>(
  schemas: EndpointSchemas<Params, Query, Body, unknown>,
  request: Request
): EndpointInput<Params, Query, Body> {
  return {
    params: parseInputPart('params', schemas.params, request.params),
    query: parseInputPart('query', schemas.query, request.query),
    body: parseInputPart('body', schemas.body, request.body),
    ipAddress: request.ip ?? '',
  };
}

/** Defines an endpoint that requires a bearer token. */
export function defineEndpoint<Params, Query, Body, Result = void>(
  schemas: EndpointSchemas<Params, Query, Body, Result>,
  handleInput: (
    input: EndpointInput<Params, Query, Body> & { session: Session }
  ) => Promise<NoInfer<Result>>
): Endpoint {
  return {
    ...schemas,
    isPublic: false,
    async handleRequest(request, authenticate) {
      const session = await authenticate(request);
      return handleInput({ session, ...parseInput(schemas, request) });
    },
  };
}

export function definePublicEndpoint<Params, Query, Body, Result = void>(
  schemas: EndpointSchemas<Params, Query, Body, Result>,
  handleInput: (
    input: EndpointInput<Params, Query, Body>
  ) => Promise<NoInfer<Result>>
): Endpoint {
  return {
    ...schemas,
    isPublic: true,
    handleRequest: async request => handleInput(parseInput(schemas, request)),
  };
}
