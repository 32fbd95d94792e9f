// Sign-in limits are counted in PostgreSQL, so they hold across processes.

import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { RateLimits } from '../../config/rateLimits';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import { enforceRateLimit, getNetworkKey } from '../../http/rateLimit';
import { hashLookupKey } from './hashing';

export function createAuthLimiter({ pool, rateLimits }: AppDependencies) {
  function createLimiter(limitName: keyof RateLimits) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limitName,
      points: rateLimits[limitName].maxCount,
      duration: rateLimits[limitName].windowSec,
    });
  }

  const limiters = {
    authRequestsPerIp: createLimiter('authRequestsPerIp'),
    passwordAttemptsPerEmail: createLimiter('passwordAttemptsPerEmail'),
    codeRequestsPerEmail: createLimiter('codeRequestsPerEmail'),
    codeAttemptsPerEmail: createLimiter('codeAttemptsPerEmail'),
  };
  type LimitName = keyof typeof limiters;

  function enforceLimit(limitName: LimitName, key: string): Promise<void> {
    return enforceRateLimit(limiters[limitName], hashLookupKey(key));
  }

  function enforceIpLimit(ipAddress: string): Promise<void> {
    return enforceLimit('authRequestsPerIp', getNetworkKey(ipAddress));
  }

  async function resetLimit(limitName: LimitName, key: string): Promise<void> {
    await limiters[limitName].delete(hashLookupKey(key));
  }

  async function deleteCounters(transaction: Database, key: string) {
    const storedKeys = Object.values(limiters).map(limiter =>
      limiter.getKey(hashLookupKey(key))
    );
    await transaction
      .deleteFrom('rate_limits')
      .where('key', 'in', storedKeys)
      .execute();
  }

  return { enforceLimit, enforceIpLimit, resetLimit, deleteCounters };
}

export type AuthLimiter = ReturnType<typeof createAuthLimiter>;
