import type { Place } from '../schemas/places';
import type {
  AttributedChange,
  Operation,
  RecordVersion,
} from './changeSchemas';
import {
  addDeletionConflict,
  hasUnseenText,
  mergeDetails,
  removeConflict,
} from './conflicts';
import { createUniqueLabel, isDefaultLabel, truncateLabel } from './labels';
import {
  MAX_CONFLICT_COUNT,
  MAX_MERGED_PLACE_COUNT,
  MAX_TOMBSTONE_COUNT,
  type SavedPlace,
} from './recordSchemas';

type OperationOfType<Type> = Extract<Operation, { type: Type }>;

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

function findRecord(
  records: SavedPlace[],
  placeId: string
): SavedPlace | undefined {
  return records.find(record => record.placeId === placeId);
}

function createRecord(
  version: RecordVersion,
  { userId, changedAt }: AttributedChange
): SavedPlace {
  return {
    ...version,
    userId,
    placeId: version.place.id,
    createdAt: changedAt,
    updatedAt: changedAt,
    deleted: false,
  };
}

function applySave(
  records: SavedPlace[],
  version: RecordVersion,
  change: AttributedChange
): SavedPlace {
  // A record with this id can hold edits that the restoring phone has not received.
  const restoredRecord = records.find(({ id }) => id === version.id);
  if (restoredRecord) return { ...restoredRecord, deleted: false };

  const { place, label, note } = version;
  const record = findRecord(records, place.id);
  if (!record || record.deleted) return createRecord(version, change);
  return mergeDetails(
    record,
    isDefaultLabel(label, place) ? { note } : { label, note },
    { label: '', note: '' }
  );
}

function applyEdit(
  records: SavedPlace[],
  { placeId, details, base }: OperationOfType<'editPlace'>,
  change: AttributedChange
): SavedPlace | undefined {
  const record = findRecord(records, placeId);
  if (!base)
    return (
      record &&
      mergeDetails(record, details, { label: record.label, note: record.note })
    );
  const savedRecord =
    record && !record.deleted
      ? record
      : addDeletionConflict(applySave(records, base, change));
  return mergeDetails(savedRecord, details, base);
}

function applyDeletion(
  records: SavedPlace[],
  { savedPlaceId, base }: OperationOfType<'deletePlace'>
): SavedPlace | undefined {
  const record = excludeTombstones(records).find(
    ({ id }) => id === savedPlaceId
  );
  if (!record) return undefined;
  return base && hasUnseenText(record, base)
    ? addDeletionConflict(record)
    : { ...record, deleted: true };
}

function replacePlace(record: SavedPlace, place: Place): SavedPlace {
  const label = isDefaultLabel(record.label, record.place)
    ? truncateLabel(place.name)
    : record.label;
  return { ...record, place, label };
}

/** Returns the one record that `change` writes, or undefined when it writes none. */
function getChangedRecord(
  records: SavedPlace[],
  change: AttributedChange
): SavedPlace | undefined {
  const { operation } = change;
  switch (operation.type) {
    case 'savePlace':
      return applySave(records, operation.savedPlace, change);
    case 'editPlace':
      return applyEdit(records, operation, change);
    case 'deletePlace':
      return applyDeletion(records, operation);
    case 'dismissConflict': {
      const record = findRecord(records, operation.placeId);
      return record && removeConflict(record, operation.conflict);
    }
    case 'updatePlace': {
      const record = findRecord(records, operation.place.id);
      return record && replacePlace(record, operation.place);
    }
    default:
      return undefined;
  }
}

function pruneTombstones(records: SavedPlace[]): SavedPlace[] {
  const expiredTombstones = records
    .filter(({ deleted }) => deleted)
    .sort(
      (first, second) =>
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
    )
    .slice(0, -MAX_TOMBSTONE_COUNT);
  return records.filter(record => !expiredTombstones.includes(record));
}

/** Returns null when the result would exceed a limit. A record that the change does not affect keeps its identity. */
export function applyChangeWithinLimits(
  records: SavedPlace[],
  change: AttributedChange
): SavedPlace[] | null {
  const record = getChangedRecord(records, change);
  if (!record) return records;
  const changedRecords = upsertRecord(records, {
    ...record,
    updatedAt: change.changedAt,
  });
  const exceedsLimit =
    excludeTombstones(changedRecords).length > MAX_MERGED_PLACE_COUNT ||
    (record.conflicts ?? []).length > MAX_CONFLICT_COUNT;
  return exceedsLimit ? null : pruneTombstones(changedRecords);
}

export function applyChangeToSavedPlaces(
  records: SavedPlace[],
  change: AttributedChange
): SavedPlace[] {
  return applyChangeWithinLimits(records, change) ?? records;
}
