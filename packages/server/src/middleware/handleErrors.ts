import type { ErrorResponse } from '@shoreline/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../ApiError';
import { RateLimitError } from '../http/rateLimit';
import { reportRequestError } from '../reportRequestError';
import { MAX_BODY_BYTES } from './parseJsonBody';

/** Express reports an unreadable URL or body as an error with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && Number(error.status) < 500
  );
}

function convertExpressError(error: unknown): unknown {
  if (error instanceof ApiError || !isRequestError(error)) return error;
  return error.status === 413
    ? new ApiError('payload_too_large', `body exceeds ${MAX_BODY_BYTES} bytes`)
    : new ApiError('invalid_input', `Malformed request: ${error.message}`);
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message } = reportRequestError(
      logger,
      convertExpressError(error),
      request.route?.path
    );
    if (error instanceof RateLimitError) {
      response.setHeader('Retry-After', error.retryAfterSec);
    }
    response
      .status(status)
      .json({ error: { code, message } } satisfies ErrorResponse);
  };
}
