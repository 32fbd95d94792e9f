// Keeps the loaded parts of regions in memory, within one budget.

import { getHeapStatistics } from 'node:v8';
import { sum } from 'd3-array';
import { pino, type Logger } from 'pino';
import { createMetrics, type Metrics } from '../../metrics';
import type { Region } from './types';

const BYTES_PER_MB = 1_000_000;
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

interface LoadedRegion {
  id: number;
  name: string;
  parts: Map<RegionPart<unknown>, LoadedPart>;
}

export interface RegionCacheOptions {
  logger?: Logger;
  metrics?: Metrics;
  /** By default half of the heap limit, which Node derives from the machine's memory. */
  regionMemoryMb?: number;
}

function getSizeBytes({ parts }: LoadedRegion): number {
  return sum(parts.values(), part => part.sizeBytes);
}

function toMegabytes(sizeBytes: number): number {
  return Math.round(sizeBytes / BYTES_PER_MB);
}

export function createRegionCache({
  logger = pino({ enabled: false }),
  metrics = createMetrics(),
  regionMemoryMb = toMegabytes(getHeapStatistics().heap_size_limit / 2),
}: RegionCacheOptions) {
  /** In order of last use, oldest first. */
  const loadedRegionById = new Map<number, LoadedRegion>();
  const pendingLoadByKey = new Map<string, Promise<unknown>>();

  function markAsUsed({ id, name }: Region): LoadedRegion {
    const loadedRegion = loadedRegionById.get(id) ?? {
      id,
      name,
      parts: new Map(),
    };
    loadedRegionById.delete(id);
    loadedRegionById.set(id, loadedRegion);
    return loadedRegion;
  }

  function releaseRegion({ id, name }: LoadedRegion): void {
    loadedRegionById.delete(id);
    metrics.regionMemory.remove(name);
  }

  /** `retainedRegion` stays even when it exceeds the budget alone, since each request would otherwise load it. */
  function enforceBudget(retainedRegion: LoadedRegion): void {
    for (const loadedRegion of loadedRegionById.values()) {
      const totalBytes = sum(loadedRegionById.values(), getSizeBytes);
      if (totalBytes <= regionMemoryMb * BYTES_PER_MB) return;
      if (loadedRegion === retainedRegion || loadedRegion.parts.size === 0)
        continue;
      releaseRegion(loadedRegion);
      metrics.regionEvictions.inc({ region: loadedRegion.name });
      logger.warn(
        {
          region: loadedRegion.name,
          sizeMb: toMegabytes(getSizeBytes(loadedRegion)),
          totalMb: toMegabytes(totalBytes),
          budgetMb: regionMemoryMb,
        },
        'Region evicted to stay within REGION_MEMORY_MB'
      );
    }
  }

  async function loadPart(part: RegionPart<unknown>, region: Region) {
    const labels = { region: region.name, part: part.name };
    const stopTimer = metrics.regionLoadDuration.startTimer(labels);
    const { value, sizeBytes } = await part.loadValue(region).catch(error => {
      stopTimer({ result: 'failure' });
      logger.warn({ ...labels, err: error }, 'Region load failed');
      throw error;
    });
    const durationMs = Math.round(stopTimer({ result: 'success' }) * 1000);
    logger.info(
      { ...labels, durationMs, sizeMb: toMegabytes(sizeBytes) },
      'Region loaded'
    );

    const loadedRegion = loadedRegionById.get(region.id) ?? markAsUsed(region);
    const version = part.getVersion(region);
    loadedRegion.parts.set(part, {
      value,
      sizeBytes,
      version,
      nextReloadAtMs: 0,
    });
    metrics.regionMemory.set(
      { region: region.name },
      getSizeBytes(loadedRegion)
    );
    enforceBudget(loadedRegion);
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
      // loadPart logs a failure, and the previous version continues to serve.
      loadPartOnce(part, region).catch(() => {});
    }
  }

  /** Starts to load each new import of a loaded region, and releases the regions that are not in `regions`. */
  function reconcileRegions(regions: Region[]): void {
    // A copy, because a load can reorder the map.
    for (const loadedRegion of [...loadedRegionById.values()]) {
      const region = regions.find(({ id }) => id === loadedRegion.id);
      if (region) reloadOutdatedParts(loadedRegion, region);
      else releaseRegion(loadedRegion);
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
      /** Returns the previous version while a new import loads. */
      getValue: (region: Region) => getValue(region),
      /** Waits for the version of `region`, for a part that is derived from this one. */
      getCurrentValue: (region: Region) =>
        getValue(region, part.getVersion(region)),
    };
  }

  return { cachePart, reconcileRegions };
}
