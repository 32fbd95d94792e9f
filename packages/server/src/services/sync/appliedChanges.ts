import type { Change } from '@shoreline/shared';
import type { Database } from '../../db/database';

export const MAX_RETAINED_CHANGE_COUNT = 10_000;

async function pruneAppliedChanges(
  db: Database,
  userId: string
): Promise<void> {
  const newestExpiredNumber = db
    .selectFrom('applied_changes')
    .select('sequence_number')
    .where('user_id', '=', userId)
    .orderBy('sequence_number', 'desc')
    .offset(MAX_RETAINED_CHANGE_COUNT)
    .limit(1);
  await db
    .deleteFrom('applied_changes')
    .where('user_id', '=', userId)
    .where('sequence_number', '<=', newestExpiredNumber)
    .execute();
}

/** Records the ids of `changes` and returns the changes whose id is new, each once. */
export async function registerChanges(
  db: Database,
  userId: string,
  changes: Change[]
): Promise<Change[]> {
  if (changes.length === 0) return [];
  const insertedRows = await db
    .insertInto('applied_changes')
    .values(changes.map(({ id }) => ({ user_id: userId, change_id: id })))
    .onConflict(conflict => conflict.doNothing())
    .returning('change_id')
    .execute();
  await pruneAppliedChanges(db, userId);
  const newIds = new Set(insertedRows.map(row => row.change_id));
  // `delete` is true only for the first occurrence of an id.
  return changes.filter(({ id }) => newIds.delete(id));
}

export async function markChangesRejected(
  db: Database,
  userId: string,
  changeIds: string[]
): Promise<void> {
  if (changeIds.length === 0) return;
  await db
    .updateTable('applied_changes')
    .set({ is_rejected: true })
    .where('user_id', '=', userId)
    .where('change_id', 'in', changeIds)
    .execute();
}

/** Includes rejections by an earlier request, whose response can have been lost. */
export async function findRejectedChangeIds(
  db: Database,
  userId: string,
  changes: Change[]
): Promise<string[]> {
  if (changes.length === 0) return [];
  const changeIds = changes.map(({ id }) => id);
  const rows = await db
    .selectFrom('applied_changes')
    .select('change_id')
    .where('user_id', '=', userId)
    .where('change_id', 'in', changeIds)
    .where('is_rejected', '=', true)
    .execute();
  return rows.map(row => row.change_id);
}
