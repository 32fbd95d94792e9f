import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
} from '@shoreline/shared';

/** An expected failure. Its `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string
  ) {
    super(message);
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError('service_unavailable', 'The database does not answer');
}
