// What the region commands share: settings, signals, the database and the report of a failure.

import { CommanderError } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';
import { getDatabaseUrl } from '../config/databaseUrl';
import { limitHeapGrowth } from '../config/limitHeapGrowth';
import { createDatabaseIfMissing } from '../db/createDatabaseIfMissing';
import { connectDatabase, type DatabaseConnection } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { RegionImportError } from '../services/regions/types';

/** Calls `useDatabase` with the migrated database of DATABASE_URL, then disconnects. */
export async function withDatabase<Result>(
  useDatabase: (connection: DatabaseConnection) => Promise<Result>,
  { createsDatabase = false } = {}
): Promise<Result> {
  const databaseUrl = getDatabaseUrl();
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new RegionImportError(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE, in the environment or in .env'
    );
  }
  const { host, port, database } = new pg.Client(databaseUrl);
  console.error(`Using database "${database}" at ${host}:${port}`);
  const connection = connectDatabase(databaseUrl);
  try {
    if (createsDatabase) await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(connection.db);
  } catch (cause) {
    await connection.pool.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new RegionImportError(
      `Cannot open the database (${message || code}). Start PostgreSQL, or set DATABASE_URL.`,
      { cause }
    );
  }
  return useDatabase(connection).finally(() => connection.pool.end());
}

export function printError(error: unknown): void {
  console.error(
    error instanceof RegionImportError ? `Error: ${error.message}` : error
  );
  process.exitCode = 1;
}

/** SIGINT and SIGTERM abort the signal of `executeCommand`. `failureNote` follows the message of a failure. */
export async function runCommand(
  executeCommand: (signal: AbortSignal) => Promise<unknown>,
  { failureNote = '' } = {}
): Promise<void> {
  limitHeapGrowth();
  loadEnvFile({ quiet: true });
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  process.on('SIGTERM', () => controller.abort());
  try {
    await executeCommand(controller.signal);
  } catch (error) {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode;
      return;
    }
    printError(
      controller.signal.aborted
        ? new RegionImportError('The import was interrupted.')
        : error
    );
    if (failureNote) console.error(failureNote);
  }
}
