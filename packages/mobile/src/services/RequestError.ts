import type { ApiErrorCode } from '@shoreline/shared';

/** `offline` covers no network, an unreachable server and a timeout. */
export type RequestErrorCode = ApiErrorCode | 'offline';

export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSec?: number
  ) {
    super(`API request failed with code "${code}"`);
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}
