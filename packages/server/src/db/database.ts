import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { isQueryTimeout } from './databaseErrors';
import type { AccountTables } from './tables/accounts';
import type { PlaceTables } from './tables/places';
import type { RegionTables, StreetTables } from './tables/regions';
import type { SyncTables } from './tables/sync';
import type { TransitTables } from './tables/transit';

/** Limits the wait for a connection and, in the API, for a query. */
export const DATABASE_TIMEOUT_MS = 5000;

export type Tables = AccountTables &
  PlaceTables &
  RegionTables &
  StreetTables &
  SyncTables &
  TransitTables;
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  databaseUrl: string;
  db: Database;
  /** The pool under `db`, for COPY and the rate limiter. `db.destroy()` ends it. */
  pool: pg.Pool;
}

interface ConnectionOptions {
  /** Omitted for migrations and imports, whose statements can take minutes. */
  queryTimeoutMs?: number;
}

/** After a timeout, the client still waits for the response, and Kysely would return it to the pool. */
function closeOnTimeout(client: pg.PoolClient): PostgresPoolClient {
  async function runQuery(text: string, values: unknown[]) {
    try {
      return await client.query(text, values);
    } catch (error) {
      if (isQueryTimeout(error)) await client.end();
      throw error;
    }
  }
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(),
  };
}

export function connectDatabase(
  databaseUrl: string,
  { queryTimeoutMs }: ConnectionOptions = {}
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // After a failover, the idle connections are closed by the time that the first query times out.
    idleTimeoutMillis: queryTimeoutMs,
  });
  // The pool discards a client whose connection is lost, and the query in
  // progress rejects. Without listeners, the error events would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => closeOnTimeout(await pool.connect()),
      end: () => pool.end(),
    },
  });
  return { databaseUrl, db: new Kysely({ dialect }), pool };
}
