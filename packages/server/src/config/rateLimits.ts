export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

/** The limits per IP address allow for many phones behind one carrier-grade NAT. */
export const DEFAULT_RATE_LIMITS = {
  requestsPerIp: { maxCount: 3000, windowSec: MINUTE_SEC },
  requestsPerUser: { maxCount: 300, windowSec: MINUTE_SEC },
  authRequestsPerIp: { maxCount: 100, windowSec: 15 * MINUTE_SEC },
  passwordAttemptsPerEmail: { maxCount: 10, windowSec: 15 * MINUTE_SEC },
  codeRequestsPerEmail: { maxCount: 5, windowSec: HOUR_SEC },
  codeAttemptsPerEmail: { maxCount: 30, windowSec: 24 * HOUR_SEC },
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
