import type { SavedPlace } from '@shoreline/shared';
import type { Database } from '../../db/database';

export async function readSavedPlaces(
  db: Database,
  userId: string
): Promise<SavedPlace[]> {
  const rows = await db
    .selectFrom('saved_places')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    id: row.id,
    userId,
    placeId: row.place.id,
    place: row.place,
    label: row.label,
    note: row.note,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
    deleted: row.is_deleted,
    conflicts: row.conflicts ?? undefined,
  }));
}

/** Writes only the difference between `storedRecords` and `records`, which it compares by identity. */
export async function writeSavedPlaces(
  db: Database,
  userId: string,
  storedRecords: SavedPlace[],
  records: SavedPlace[]
): Promise<void> {
  const staleIds = storedRecords
    .filter(record => !records.includes(record))
    .map(({ id }) => id);
  const newRows = records
    .filter(record => !storedRecords.includes(record))
    .map(record => ({
      user_id: userId,
      id: record.id,
      place: record.place,
      label: record.label,
      note: record.note,
      created_at: new Date(record.createdAt),
      updated_at: new Date(record.updatedAt),
      is_deleted: record.deleted,
      conflicts: record.conflicts ?? null,
    }));
  if (staleIds.length > 0) {
    await db
      .deleteFrom('saved_places')
      .where('user_id', '=', userId)
      .where('id', 'in', staleIds)
      .execute();
  }
  if (newRows.length > 0) {
    await db.insertInto('saved_places').values(newRows).execute();
  }
}
