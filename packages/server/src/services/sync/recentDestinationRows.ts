import type { RecentDestination } from '@shoreline/shared';
import type { Database } from '../../db/database';

export async function readRecentDestinations(
  db: Database,
  userId: string
): Promise<RecentDestination[]> {
  const rows = await db
    .selectFrom('recent_destinations')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('list_index')
    .execute();
  return rows.map(row => ({
    id: row.id,
    userId,
    placeId: row.place.id,
    place: row.place,
    usedAt: row.used_at.toISOString(),
  }));
}

/** `records` must not be empty. */
export async function writeRecentDestinations(
  db: Database,
  userId: string,
  records: RecentDestination[]
): Promise<void> {
  const rows = records.map(({ id, place, usedAt }, index) => ({
    user_id: userId,
    list_index: index,
    id,
    place,
    used_at: new Date(usedAt),
  }));
  await db
    .deleteFrom('recent_destinations')
    .where('user_id', '=', userId)
    .execute();
  await db.insertInto('recent_destinations').values(rows).execute();
}
