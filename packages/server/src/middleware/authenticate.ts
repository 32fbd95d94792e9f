import { ApiError } from '../ApiError';
import type { RateLimit } from '../config/rateLimits';
import type { Authenticate } from '../http/endpoint';
import { createMemoryLimiter, enforceRateLimit } from '../http/rateLimit';
import type { SessionService } from '../services/auth/sessionService';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns a function that resolves a request's bearer token and applies `userRateLimit`. */
export function createAuthenticator(
  sessions: SessionService,
  userRateLimit: RateLimit
): Authenticate {
  const limiter = createMemoryLimiter(userRateLimit);
  return async request => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!token) {
      throw new ApiError(
        'unauthorized',
        'The Authorization header must be "Bearer TOKEN"'
      );
    }
    const session = await sessions.requireSession(token);
    await enforceRateLimit(limiter, session.userId);
    return session;
  };
}
