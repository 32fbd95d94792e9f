// Keeps the loaded parts of regions in the memory of one thread.

import { sum } from 'd3-array';
import pLimit from 'p-limit';
import { pino, type Logger } from 'pino';
import { createRegionQueries, type ForwardCall } from './regionQueries';
import type { Region } from './types';

export const BYTES_PER_MB = 1_000_000;
const RELOAD_RETRY_INTERVAL_MS = 30_000;

export interface SizedValue<Value> {
  value: Value;
  /** An estimate of the memory that `value` retains. */
  sizeBytes: number;
}

/** In-memory data that a service derives from a region. */
interface RegionPart<Value> {
  name: string;
  getVersion(region: Region): string;
  loadValue(region: Region): Promise<SizedValue<Value>>;
}

interface LoadedPart extends SizedValue<unknown> {
  version: string;
  nextReloadAtMs: number;
}

export interface RegionUsage extends Pick<Region, 'id' | 'name'> {
  sizeMb: number;
  /** From `process.hrtime`, which all threads share. */
  usedAtNs: bigint;
}

interface LoadedRegion extends Omit<RegionUsage, 'sizeMb'> {
  parts: Map<RegionPart<unknown>, LoadedPart>;
}

export interface RegionLoad {
  region: string;
  part: string;
  result: 'success' | 'failure';
  durationMs: number;
}

export interface RegionCacheOptions {
  logger?: Logger;
  onLoadEnd?(load: RegionLoad): void;
  forwardCall?: ForwardCall;
}

export function createRegionCache({
  logger = pino({ enabled: false }),
  onLoadEnd,
  forwardCall,
}: RegionCacheOptions) {
  const queries = createRegionQueries(forwardCall);
  const loadedRegionById = new Map<number, LoadedRegion>();
  const pendingLoadByKey = new Map<string, Promise<unknown>>();
  /** No request waits for a reload, so reloads run in sequence and leave the other cores to requests. */
  const enqueueReload = pLimit(1);

  function markAsUsed({ id, name }: Region): LoadedRegion {
    const parts = loadedRegionById.get(id)?.parts ?? new Map();
    const loadedRegion = { id, name, parts, usedAtNs: process.hrtime.bigint() };
    loadedRegionById.set(id, loadedRegion);
    return loadedRegion;
  }

  function releaseRegion(regionId: number): void {
    loadedRegionById.delete(regionId);
  }

  function listLoadedRegions(): RegionUsage[] {
    return [...loadedRegionById.values()]
      .filter(({ parts }) => parts.size > 0)
      .map(({ parts, ...usage }) => ({
        ...usage,
        sizeMb: sum(parts.values(), part => part.sizeBytes) / BYTES_PER_MB,
      }));
  }

  async function loadPart(part: RegionPart<unknown>, region: Region) {
    const startedAtMs = performance.now();
    const describeLoad = () => ({
      region: region.name,
      part: part.name,
      durationMs: Math.round(performance.now() - startedAtMs),
    });
    const { value, sizeBytes } = await part.loadValue(region).catch(error => {
      logger.warn({ ...describeLoad(), err: error }, 'Region load failed');
      onLoadEnd?.({ ...describeLoad(), result: 'failure' });
      throw error;
    });

    const { parts } = loadedRegionById.get(region.id) ?? markAsUsed(region);
    const version = part.getVersion(region);
    parts.set(part, { value, sizeBytes, version, nextReloadAtMs: 0 });
    logger.info(
      { ...describeLoad(), sizeMb: Math.round(sizeBytes / BYTES_PER_MB) },
      'Region loaded'
    );
    onLoadEnd?.({ ...describeLoad(), result: 'success' });
    return value;
  }

  /** Concurrent callers share one load. */
  function loadPartOnce(part: RegionPart<unknown>, region: Region) {
    const key = `${region.id} ${part.name} ${part.getVersion(region)}`;
    const pendingLoad =
      pendingLoadByKey.get(key) ??
      loadPart(part, region).finally(() => pendingLoadByKey.delete(key));
    pendingLoadByKey.set(key, pendingLoad);
    return pendingLoad;
  }

  function reloadOutdatedParts({ parts }: LoadedRegion, region: Region): void {
    for (const [part, loadedPart] of parts) {
      const isCurrent = loadedPart.version === part.getVersion(region);
      if (isCurrent || performance.now() < loadedPart.nextReloadAtMs) continue;
      loadedPart.nextReloadAtMs = performance.now() + RELOAD_RETRY_INTERVAL_MS;
      enqueueReload(async () => {
        const currentPart = loadedRegionById.get(region.id)?.parts.get(part);
        if (currentPart === loadedPart) await loadPartOnce(part, region);
      }).catch(() => {
        // loadPart logs a failure, and the previous version continues to serve.
      });
    }
  }

  /** Starts to load each new import of a loaded region, and releases the regions that are not in `regions`. */
  function reconcileRegions(regions: Region[]): void {
    for (const loadedRegion of loadedRegionById.values()) {
      const region = regions.find(({ id }) => id === loadedRegion.id);
      if (region) reloadOutdatedParts(loadedRegion, region);
      else releaseRegion(loadedRegion.id);
    }
  }

  function cachePart<Value>(part: RegionPart<Value>) {
    async function getValue(region: Region, requiredVersion?: string) {
      const loadedPart = markAsUsed(region).parts.get(part);
      const isUsable =
        loadedPart &&
        (!requiredVersion || loadedPart.version === requiredVersion);
      return (
        isUsable ? loadedPart.value : await loadPartOnce(part, region)
      ) as Value;
    }
    return {
      /** Returns a query that calls `readValue` in the thread that holds the region. */
      defineQuery: <Parameters extends unknown[], Result>(
        readValue: (
          value: Value,
          ...parameters: Parameters
        ) => Result | Promise<Result>
      ) =>
        queries.defineQuery<Parameters, Result>(async (region, ...parameters) =>
          readValue(await getValue(region), ...parameters)
        ),
      /** Loads into the current thread. Returns the previous version while a new import loads. */
      getValue: (region: Region) => getValue(region),
      /** Waits for the version of `region`, for a part that is derived from this one. */
      getCurrentValue: (region: Region) =>
        getValue(region, part.getVersion(region)),
    };
  }

  return {
    ...queries,
    cachePart,
    reconcileRegions,
    listLoadedRegions,
    releaseRegion,
  };
}
