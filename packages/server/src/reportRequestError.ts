import type { Logger } from 'pino';
import { ApiError, createDatabaseUnavailableError } from './ApiError';
import { isConnectionError, isWriteRefusal } from './db/databaseErrors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return createDatabaseUnavailableError();
  if (isWriteRefusal(error)) {
    return new ApiError(
      'service_unavailable',
      'The database is read-only or full'
    );
  }
  return new ApiError('internal_error', 'Internal server error');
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
