// https://www.postgresql.org/docs/15/errcodes-appendix.html

import pg from 'pg';

/** Socket and DNS errors, and the SQLSTATEs for a failed connection, a shutdown and too many clients. */
const CONNECTION_CODE_PATTERN =
  /^(ECONN\w+|E\w+UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/;

/** pg raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ is not queryable)/;

const READ_ONLY_SQL_TRANSACTION = '25006';
const DISK_FULL = '53100';

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

export function isQueryTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? CONNECTION_CODE_PATTERN.test(String(error.code))
    : CONNECTION_MESSAGE_PATTERN.test(error.message) || isQueryTimeout(error);
}

export function isWriteRefusal(error: unknown): boolean {
  return hasErrorCode(error, READ_ONLY_SQL_TRANSACTION, DISK_FULL);
}
