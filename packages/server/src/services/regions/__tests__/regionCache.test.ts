import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../../config/logger';
import { createMetrics } from '../../../metrics';
import { createMemoryBudget } from '../memoryBudget';
import { createRegionCache, type RegionLoad } from '../regionCache';
import type { Region } from '../types';

function createRegion(id: number, importVersion = 'first'): Region {
  return {
    id,
    name: `region${id}`,
    importVersion,
    streetsVersion: '',
    hasStreets: true,
    hasFeeds: false,
    feedNames: [],
    bounds: { minLat: 0, minLon: 0, maxLat: 1, maxLon: 1 },
  };
}

/** The cached value is the import version, with a size of 10 MB. */
function createPart() {
  return {
    name: 'test',
    getVersion: (region: Region) => region.importVersion,
    loadValue: vi.fn(async (region: Region) => ({
      value: region.importVersion,
      sizeBytes: 10_000_000,
    })),
  };
}

function createFixture(budgetMb = 100) {
  const logLines: string[] = [];
  const logger = createLogger('warn', { write: line => logLines.push(line) });
  const cache = createRegionCache({
    logger,
    onLoadEnd: (load): void => budget.recordLoad(load),
  });
  const budget = createMemoryBudget({
    listCaches: () => [cache],
    logger,
    metrics: createMetrics(),
    budgetMb,
  });
  const definition = createPart();
  const { loadValue } = definition;
  const part = cache.cachePart(definition);

  /** Requests the regions in sequence, and returns the ids of all loads so far. */
  async function requestRegions(...ids: number[]): Promise<number[]> {
    for (const id of ids) {
      await part.getValue(createRegion(id));
      await yieldToEventLoop();
    }
    return loadValue.mock.calls.map(([region]) => region.id);
  }

  return { ...cache, ...part, loadValue, logLines, requestRegions };
}

describe('a load', () => {
  it('is shared by concurrent callers', async () => {
    const { getValue, loadValue } = createFixture();

    await Promise.all([1, 1, 1].map(id => getValue(createRegion(id))));

    expect(loadValue).toHaveBeenCalledOnce();
  });

  it('is not cached when it fails', async () => {
    const { getValue, loadValue } = createFixture();
    loadValue.mockRejectedValueOnce(new Error('connection lost'));

    await expect(getValue(createRegion(1))).rejects.toThrow('connection lost');
    await expect(getValue(createRegion(1))).resolves.toBe('first');
  });
});

describe('a new import', () => {
  const newRegion = createRegion(1, 'second');

  it('replaces the previous version once it is loaded', async () => {
    const { getValue, reconcileRegions, requestRegions } = createFixture();
    await requestRegions(1);

    reconcileRegions([newRegion]);

    expect(await getValue(newRegion)).toBe('first');
    await expect.poll(() => getValue(newRegion)).toBe('second');
  });

  it('is awaited by getCurrentValue', async () => {
    const { getCurrentValue, requestRegions } = createFixture();
    await requestRegions(1);

    expect(await getCurrentValue(newRegion)).toBe('second');
  });

  it('leaves the previous version in service when it fails to load', async () => {
    const cache = createFixture();
    await cache.requestRegions(1);
    cache.loadValue.mockRejectedValue(new Error('unknown format'));

    cache.reconcileRegions([newRegion]);

    await expect.poll(() => cache.logLines.join()).toContain('load failed');
    expect(await cache.getValue(newRegion)).toBe('first');
  });
});

describe('the memory budget', () => {
  it('evicts and logs the least recently used region', async () => {
    const { requestRegions, logLines } = createFixture(20);

    expect(await requestRegions(1, 2, 1, 3, 1, 2)).toEqual([1, 2, 3, 2]);
    expect(logLines[0]).toMatch(/region2.*Region evicted/);
  });

  it('evicts from one cache after a load in another', async () => {
    const logger = createLogger('silent');
    const onLoadEnd = (load: RegionLoad): void => budget.recordLoad(load);
    const caches = [1, 2].map(() => createRegionCache({ onLoadEnd }));
    const budget = createMemoryBudget({
      listCaches: () => caches,
      logger,
      metrics: createMetrics(),
      budgetMb: 10,
    });

    for (const [id, cache] of caches.entries())
      await cache.cachePart(createPart()).getValue(createRegion(id));

    await expect.poll(budget.listLoadedRegions).toMatchObject([{ id: 1 }]);
  });

  it('keeps a region that exceeds it alone', async () => {
    const { requestRegions } = createFixture(5);

    expect(await requestRegions(1, 1)).toEqual([1]);
  });

  it('does not count a removed region', async () => {
    const { reconcileRegions, requestRegions } = createFixture(20);
    await requestRegions(1, 2);

    reconcileRegions([createRegion(1)]);

    expect(await requestRegions(3, 1)).toEqual([1, 2, 3]);
  });
});
