// One memory budget for the loaded regions of all threads.

import { sum } from 'd3-array';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Metrics } from '../../metrics';
import { getDefaultBudgetMb } from './defaultLimits';
import type { RegionLoad, RegionUsage } from './regionCache';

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
  budgetMb: configuredBudgetMb,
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
    const budgetMb =
      configuredBudgetMb ?? getDefaultBudgetMb(listCaches().length);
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
