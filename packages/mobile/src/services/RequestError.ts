import type { ApiErrorCode } from '@shoreline/shared';

/** `offline` covers no network, an unreachable server and a timeout. */
export type RequestErrorCode = ApiErrorCode | 'offline';

export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(readonly code: RequestErrorCode) {
    super(`API request failed with code "${code}"`);
  }
}

/** Accepts a RequestError or its serialized form from a rejected thunk. Any other error is `internal_error`. */
export function getErrorCode(error: unknown): RequestErrorCode {
  const { name, code } = (error ?? {}) as Partial<RequestError>;
  return name === 'RequestError' && code ? code : 'internal_error';
}
