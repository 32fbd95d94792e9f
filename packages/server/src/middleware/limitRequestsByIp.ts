import type { RequestHandler } from 'express';
import type { RateLimit } from '../config/rateLimits';
import {
  createMemoryLimiter,
  enforceRateLimit,
  getNetworkKey,
} from '../http/rateLimit';

export function limitRequestsByIp(rateLimit: RateLimit): RequestHandler {
  const limiter = createMemoryLimiter(rateLimit);
  return async (request, _response, next) => {
    await enforceRateLimit(limiter, getNetworkKey(request.ip ?? ''));
    next();
  };
}
