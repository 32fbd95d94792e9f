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
