// Kysely does not expose a transaction's pg client, which COPY requires. An
// import therefore reserves one client and runs both on it.

import { Kysely, PostgresDialect } from 'kysely';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from '../../db/database';
import type { CopyRow, ImportContext } from '../regions/types';

type ImportTransaction = Pick<ImportContext, 'db' | 'copyRows'>;

const COPY_CHUNK_LENGTH = 64 * 1024;

/** In COPY's CSV format, an unquoted empty field is NULL. PostgreSQL text cannot contain U+0000. */
function formatField(value: CopyRow[number]): string {
  if (typeof value !== 'string') return String(value ?? '');
  if (value && !/[",\r\n\\\0]/.test(value)) return value;
  return `"${value.replaceAll('"', '""').replaceAll('\0', '')}"`;
}

function* formatRows(rows: Iterable<CopyRow>) {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(formatField).join(',')}\n`;
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

function createTransaction(client: pg.PoolClient): ImportTransaction {
  const reservedClient = { query: client.query.bind(client), release() {} };
  const db: Database = new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: async () => reservedClient, async end() {} },
    }),
  });
  return {
    db,
    copyRows(tableName, columnNames, rows) {
      const columnList = columnNames.map(pg.escapeIdentifier).join(', ');
      const statement = `COPY ${pg.escapeIdentifier(tableName)} (${columnList}) FROM STDIN (FORMAT csv)`;
      return pipeline(formatRows(rows), client.query(copyFrom(statement)));
    },
  };
}

/** Commits the writes of `writeData`, unless it throws or `signal` is aborted first. */
export async function runImportTransaction<Result>(
  pool: pg.Pool,
  signal: AbortSignal | undefined,
  writeData: (transaction: ImportTransaction) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  const closeConnection = () => client.end();
  signal?.addEventListener('abort', closeConnection);
  try {
    await client.query('BEGIN');
    const result = await writeData(createTransaction(client)).finally(() => {
      signal?.removeEventListener('abort', closeConnection);
      signal?.throwIfAborted();
    });
    await client.query('COMMIT');
    return result;
  } finally {
    // Closing the connection rolls back an open transaction, even during COPY.
    client.release(true);
  }
}
