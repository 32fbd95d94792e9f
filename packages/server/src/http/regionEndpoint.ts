import type { Region } from '../services/regions/types';
import type { EndpointInput, EndpointSchemas } from './endpoint';

/** An authenticated endpoint that reads a loaded region, and so can run in that region's thread. */
export interface RegionEndpoint<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  schemas: EndpointSchemas<Params, Query, Body, Result>;
  /** Selects the thread, which forwards its queries on other regions to theirs. */
  findRegion(
    input: EndpointInput<Params, Query, Body>
  ): Promise<Region | undefined>;
  handleInput(
    input: EndpointInput<Params, Query, Body>
  ): Promise<NoInfer<Result>>;
}

/** Infers the types of the input from the schemas. */
export function defineRegionEndpoint<Params, Query, Body, Result>(
  endpoint: RegionEndpoint<Params, Query, Body, Result>
): RegionEndpoint {
  return endpoint;
}
