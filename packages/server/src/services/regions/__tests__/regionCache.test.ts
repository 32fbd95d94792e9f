import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../../test/testDatabase';
import { createRegionCache } from '../regionCache';
import type { Region } from '../types';

const REGION: Region = {
  id: 1,
  name: 'test',
  importVersion: 'first',
  hasStreets: true,
  hasFeeds: false,
  bounds: { minLat: 0, minLon: 0, maxLat: 1, maxLon: 1 },
};

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.close());

describe('createRegionCache', () => {
  it('loads once for concurrent callers', async () => {
    const loadValue = vi.fn(async () => ({}));
    const getValue = createRegionCache(database.db, loadValue);

    await Promise.all([getValue(REGION), getValue(REGION), getValue(REGION)]);

    expect(loadValue).toHaveBeenCalledOnce();
  });

  it('loads again for a new import version', async () => {
    const getValue = createRegionCache(
      database.db,
      async (_snapshot, region) => region
    );
    await getValue(REGION);

    const value = await getValue({ ...REGION, importVersion: 'second' });

    expect(value.importVersion).toBe('second');
  });

  it('completes a load that a new import version supersedes', async () => {
    const getValue = createRegionCache(
      database.db,
      async (_snapshot, region) => region
    );

    const values = await Promise.all([
      getValue(REGION),
      getValue({ ...REGION, importVersion: 'second' }),
    ]);

    expect(values).toMatchObject([
      { importVersion: 'first' },
      { importVersion: 'second' },
    ]);
  });

  it('does not cache a failed load', async () => {
    const loadValue = vi
      .fn(async () => REGION)
      .mockRejectedValueOnce(new Error('connection lost'));
    const getValue = createRegionCache(database.db, loadValue);

    await expect(getValue(REGION)).rejects.toThrow('connection lost');
    await expect(getValue(REGION)).resolves.toBe(REGION);
  });
});
