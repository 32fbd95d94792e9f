// A request can read several regions, as a journey into a neighboring one does.
// Each read runs in the thread that holds its region, so no region is loaded twice.

import type { Region } from './types';

export interface RegionCall {
  /** Every thread defines the same queries in the same order. */
  queryIndex: number;
  region: Region;
  parameters: unknown[];
}

/** Its parameters and result must be plain data, because they can cross threads. */
export type RegionQuery<Parameters extends unknown[], Result> = (
  region: Region,
  ...parameters: Parameters
) => Promise<Result>;

/** Runs `call` in the thread that holds its region. Returns undefined when that is the current thread. */
export type ForwardCall = (call: RegionCall) => Promise<unknown> | undefined;

export function createRegionQueries(forwardCall?: ForwardCall) {
  const queries: RegionQuery<never, unknown>[] = [];

  function defineQuery<Parameters extends unknown[], Result>(
    runQuery: RegionQuery<Parameters, Result>
  ): RegionQuery<Parameters, Result> {
    const queryIndex = queries.push(runQuery) - 1;
    return (region, ...parameters) =>
      (forwardCall?.({ queryIndex, region, parameters }) ??
        runQuery(region, ...parameters)) as Promise<Result>;
  }

  /** Runs a call from another thread. */
  function runCall({ queryIndex, region, parameters }: RegionCall) {
    return queries[queryIndex](region, ...(parameters as never));
  }

  return { defineQuery, runCall };
}
