import pg from 'pg';
import { hasErrorCode } from './databaseErrors';

// https://www.postgresql.org/docs/15/errcodes-appendix.html
const INVALID_CATALOG_NAME = '3D000';
const DUPLICATE_DATABASE = '42P04';
const UNIQUE_VIOLATION = '23505';

async function runStatement(
  databaseUrl: string,
  statement: string
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  try {
    await runStatement(
      url.href,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`
    );
  } catch (error) {
    // Either code means that a concurrent process created the database.
    if (!hasErrorCode(error, DUPLICATE_DATABASE, UNIQUE_VIOLATION)) throw error;
  }
}

/** Requires access to the `postgres` database only when the database in `databaseUrl` is missing. */
export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!hasErrorCode(error, INVALID_CATALOG_NAME)) throw error;
    await createDatabase(databaseUrl);
  }
}
