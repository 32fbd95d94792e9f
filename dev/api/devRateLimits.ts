import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from '@shoreline/server/src/config/rateLimits';

const RAISED_LIMIT = { maxCount: 100_000_000, windowSec: 60 };

/** Raises the request limits for benchmarks. The limits on wrong passwords and codes still apply. */
export const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  requestsPerIp: RAISED_LIMIT,
  requestsPerUser: RAISED_LIMIT,
  authRequestsPerIp: RAISED_LIMIT,
  codeRequestsPerEmail: RAISED_LIMIT,
};
