import type { Database } from '../../db/database';

/** Deletes the sessions, one-time codes and rate limit counters that expired by `nowMs`. */
export async function deleteExpiredRows(
  db: Database,
  nowMs: number
): Promise<void> {
  const now = new Date(nowMs);
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db
    .deleteFrom('one_time_codes')
    .where('expires_at', '<=', now)
    .execute();
  await db
    .deleteFrom('rate_limits')
    .where('expire', '<=', String(nowMs))
    .execute();
}
