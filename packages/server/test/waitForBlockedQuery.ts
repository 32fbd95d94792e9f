import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../src/db/database';

const WAIT_TIMEOUT_MS = 10_000;

/** Waits until a lock of `transaction` blocks a query of another connection. */
export async function waitForBlockedQuery(
  transaction: Database
): Promise<void> {
  await vi.waitUntil(async () => {
    const { rows } = await sql`
      SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))
    `.execute(transaction);
    return rows.length > 0;
  }, WAIT_TIMEOUT_MS);
}
