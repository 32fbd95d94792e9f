import type { AttributedChange } from './changeSchemas';
import { createUniqueLabel } from './labels';
import {
  MAX_MERGED_PLACE_COUNT,
  MAX_TOMBSTONE_COUNT,
  type SavedPlace,
} from './recordSchemas';

export function excludeTombstones(records: SavedPlace[]): SavedPlace[] {
  return records.filter(record => !record.deleted);
}

/** Makes `record` the only one for its place, with a label that no other saved place has. */
function upsertRecord(records: SavedPlace[], record: SavedPlace): SavedPlace[] {
  const otherRecords = records.filter(
    ({ placeId }) => placeId !== record.placeId
  );
  const otherLabels = excludeTombstones(otherRecords).map(({ label }) => label);
  return [
    ...otherRecords,
    { ...record, label: createUniqueLabel(record.label, otherLabels) },
  ];
}

function addRecord(records: SavedPlace[], record: SavedPlace): SavedPlace[] {
  const savedPlaces = excludeTombstones(records);
  const isAlreadySaved = savedPlaces.some(
    ({ id, placeId }) => id === record.id || placeId === record.placeId
  );
  if (isAlreadySaved || savedPlaces.length >= MAX_MERGED_PLACE_COUNT)
    return records;

  // The tombstone can hold edits that the restoring phone has not received.
  const tombstone = records.find(({ id }) => id === record.id);
  return upsertRecord(
    records,
    tombstone
      ? { ...tombstone, deleted: false, updatedAt: record.updatedAt }
      : record
  );
}

function deleteRecord(
  records: SavedPlace[],
  savedPlaceId: string,
  updatedAt: string
): SavedPlace[] {
  const savedPlaces = excludeTombstones(records);
  const record = savedPlaces.find(({ id }) => id === savedPlaceId);
  if (!record) return records;

  const retainedTombstones = records
    .filter(({ deleted }) => deleted)
    .sort(
      (first, second) =>
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
    )
    .concat({ ...record, deleted: true, updatedAt })
    .slice(-MAX_TOMBSTONE_COUNT);
  return [
    ...savedPlaces.filter(other => other !== record),
    ...retainedTombstones,
  ];
}

/** A record that the change does not affect keeps its identity. */
export function applyChangeToSavedPlaces(
  records: SavedPlace[],
  { operation, userId, changedAt }: AttributedChange
): SavedPlace[] {
  switch (operation.type) {
    case 'savePlace':
      return addRecord(records, {
        ...operation.savedPlace,
        userId,
        placeId: operation.savedPlace.place.id,
        createdAt: changedAt,
        updatedAt: changedAt,
        deleted: false,
      });
    case 'editPlace': {
      const record = records.find(
        ({ placeId }) => placeId === operation.placeId
      );
      if (!record) return records;
      const { label = record.label, note = record.note } = operation.details;
      return upsertRecord(records, {
        ...record,
        label,
        note,
        updatedAt: changedAt,
      });
    }
    case 'deletePlace':
      return deleteRecord(records, operation.savedPlaceId, changedAt);
    default:
      return records;
  }
}
