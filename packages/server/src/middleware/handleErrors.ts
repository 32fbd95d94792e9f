import type { ErrorResponse } from '@shoreline/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, createDatabaseUnavailableError } from '../ApiError';
import { isConnectionError, isWriteRefusal } from '../db/databaseErrors';
import { RateLimitError } from '../http/rateLimit';
import { MAX_BODY_BYTES } from './parseJsonBody';

/** Express reports an unreadable URL or body as an error with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && Number(error.status) < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return createDatabaseUnavailableError();
  if (isWriteRefusal(error)) {
    return new ApiError(
      'service_unavailable',
      'The database is read-only or full'
    );
  }
  if (!isRequestError(error)) {
    return new ApiError('internal_error', 'Internal server error');
  }
  return error.status === 413
    ? new ApiError('payload_too_large', `body exceeds ${MAX_BODY_BYTES} bytes`)
    : new ApiError('invalid_input', `Malformed request: ${error.message}`);
}

/** Returns the response to `error`, and logs an unexpected one. */
export function reportRequestError(
  logger: Logger,
  error: unknown,
  route?: string
): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500 && apiError !== error) {
    logger.error({ err: error, route }, 'Request failed');
  }
  return apiError;
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message } = reportRequestError(
      logger,
      error,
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
