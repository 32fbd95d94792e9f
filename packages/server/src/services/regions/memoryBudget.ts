// One memory budget for the loaded regions of all threads.

import { getHeapStatistics } from 'node:v8';
import { sum } from 'd3-array';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Metrics } from '../../metrics';
import { BYTES_PER_MB, type RegionLoad, type RegionUsage } from './regionCache';

/** Half of the heap limit, which Node derives from the machine's memory. */
const DEFAULT_BUDGET_MB = Math.round(
  getHeapStatistics().heap_size_limit / BYTES_PER_MB / 2
);

/** The region cache of one thread. */
interface BudgetedCache {
  listLoadedRegions(): RegionUsage[] | Promise<RegionUsage[]>;
  releaseRegion(regionId: number): unknown;
}

interface MemoryBudgetOptions {
  listCaches(): BudgetedCache[];
  logger: Logger;
  metrics: Metrics;
  budgetMb?: number;
}

export function createMemoryBudget({
  listCaches,
  logger,
  metrics,
  budgetMb = DEFAULT_BUDGET_MB,
}: MemoryBudgetOptions) {
  const runExclusively = pLimit(1);

  /** Returns the least recently used region first. */
  async function listLoadedRegions() {
    const regionLists = await Promise.all(
      listCaches().map(async cache =>
        (await cache.listLoadedRegions()).map(usage => ({ ...usage, cache }))
      )
    );
    return regionLists
      .flat()
      .sort((first, second) => Number(first.usedAtNs - second.usedAtNs));
  }

  /** The region `retainedName` stays even when it exceeds the budget alone, since each request would otherwise load it. */
  async function enforceBudget(retainedName: string): Promise<void> {
    const loadedRegions = await listLoadedRegions();
    let totalMb = sum(loadedRegions, ({ sizeMb }) => sizeMb);
    for (const { id, name, sizeMb, cache } of loadedRegions) {
      if (totalMb <= budgetMb) return;
      if (name === retainedName) continue;
      await cache.releaseRegion(id);
      metrics.regionEvictions.inc({ region: name });
      logger.warn(
        {
          region: name,
          sizeMb: Math.round(sizeMb),
          totalMb: Math.round(totalMb),
          budgetMb,
        },
        'Region evicted to stay within REGION_MEMORY_MB'
      );
      totalMb -= sizeMb;
    }
  }

  function recordLoad({ durationMs, ...labels }: RegionLoad): void {
    metrics.regionLoadDuration.observe(labels, durationMs / 1000);
    if (labels.result === 'failure') return;
    runExclusively(() => enforceBudget(labels.region)).catch(error =>
      logger.warn({ err: error }, 'Region eviction failed')
    );
  }

  return { listLoadedRegions, recordLoad };
}
