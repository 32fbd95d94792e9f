import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import type { Region } from './types';

const MAX_CACHED_REGION_COUNT = 8;
const IDLE_TIMEOUT_MS = 60 * 60_000;

/**
 * Returns a getter for in-memory data derived from a region. Concurrent callers
 * share one `loadValue` call, which reads from a single database snapshot. An
 * entry is evicted by a newer import or after IDLE_TIMEOUT_MS without use.
 */
export function createRegionCache<Value extends object>(
  db: Database,
  loadValue: (snapshot: Database, region: Region) => Promise<Value>
): (region: Region) => Promise<Value> {
  const versionByRegionId = new Map<number, string>();
  const cache = new LRUCache<string, Value, Region>({
    max: MAX_CACHED_REGION_COUNT,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    ignoreFetchAbort: true,
    fetchMethod: (_version, _staleValue, { context: region }) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(snapshot => loadValue(snapshot, region)),
  });

  return region => {
    const previousVersion = versionByRegionId.get(region.id);
    if (previousVersion && previousVersion !== region.importVersion) {
      cache.delete(previousVersion);
    }
    versionByRegionId.set(region.id, region.importVersion);
    return cache.forceFetch(region.importVersion, { context: region });
  };
}
