import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import {
  RateLimiterMemory,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '../ApiError';
import type { RateLimit } from '../config/rateLimits';

/** The 16-bit groups of a /64 prefix, the smallest network that a subscriber receives. */
const IPV6_PREFIX_GROUP_COUNT = 4;

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    super('rate_limited', `Rate limit exceeded. Retry in ${retryAfterSec} s`);
  }
}

/** Returns a limiter that counts within this process, with no database round trip. */
export function createMemoryLimiter({ maxCount, windowSec }: RateLimit) {
  return new RateLimiterMemory({ points: maxCount, duration: windowSec });
}

/** Counts one event for `key`, and throws RateLimitError when that exceeds the limit. */
export async function enforceRateLimit(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
  }
}

/** Returns the rate limit key of `ipAddress`: an IPv4 address, or an IPv6 /64 prefix. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

export function limitRequestsByIp(rateLimit: RateLimit): RequestHandler {
  const limiter = createMemoryLimiter(rateLimit);
  return async (request, _response, next) => {
    await enforceRateLimit(limiter, getNetworkKey(request.ip ?? ''));
    next();
  };
}
