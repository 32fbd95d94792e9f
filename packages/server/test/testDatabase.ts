import { randomUUID } from 'node:crypto';
import {
  prepareDatabase,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '@shoreline/dev/api/localDatabase';
import { connectDatabase, type DatabaseConnection } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';

export interface TestDatabase extends DatabaseConnection {
  databaseUrl: string;
  /** Disconnects and drops the database. */
  close(): Promise<void>;
}

/** Creates an empty, migrated database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = getSiblingDatabaseUrl(
    `shoreline_test_${randomUUID().slice(0, 8)}`
  );
  await prepareDatabase(databaseUrl);
  const connection = connectDatabase(databaseUrl);
  await migrateDatabase(connection.db);
  return {
    ...connection,
    databaseUrl,
    async close() {
      await connection.db.destroy();
      await dropDatabase(databaseUrl);
    },
  };
}
