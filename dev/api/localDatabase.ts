// Creates and drops databases on the PostgreSQL server that DATABASE_URL names.

import { getDatabaseUrl } from '@shoreline/server/src/config/databaseUrl';
import { createDatabaseIfMissing } from '@shoreline/server/src/db/createDatabaseIfMissing';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';

export { getDatabaseUrl };

/** Returns the URL of `databaseName` on the same server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Creates the database if it is missing. The error message names the server to start or the variable to set. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}" (${cause}). Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE for a user who can create databases.`,
      { cause }
    );
  }
}

async function executeSql(databaseUrl: string, sqlText: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(sqlText);
  } finally {
    await client.end();
  }
}

/** `dumpPath` is the gzipped output of `pg_dump --inserts`, without psql meta-commands. */
export async function restoreDatabase(
  databaseUrl: string,
  dumpPath: string
): Promise<void> {
  await prepareDatabase(databaseUrl);
  await executeSql(databaseUrl, gunzipSync(readFileSync(dumpPath)).toString());
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  return executeSql(
    getSiblingDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`
  );
}
