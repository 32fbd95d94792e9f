import { ApiError } from '../ApiError';

/** Socket errors, and the SQLSTATEs for a failed connection, a shutdown and too many clients. */
const CONNECTION_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|08...|57P0.|53300)$/;

/** pg raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? CONNECTION_CODE_PATTERN.test(String(error.code))
    : CONNECTION_MESSAGE_PATTERN.test(error.message);
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError('service_unavailable', 'The database does not answer');
}
