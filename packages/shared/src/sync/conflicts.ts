// A label or a note has several versions after concurrent edits. A change removes only the versions that its user saw.

import { isDefaultLabel, isSameLabel } from './labels';
import type {
  SavedPlace,
  SavedPlaceDetails,
  SyncConflict,
} from './recordSchemas';

export type TextFieldName = keyof SavedPlaceDetails;
type RecordText = Pick<SavedPlace, TextFieldName | 'conflicts'>;

const TEXT_FIELD_NAMES: TextFieldName[] = ['label', 'note'];

/** Returns the non-empty versions of `fieldName`, the current one first. */
export function listTextVersions(
  record: RecordText,
  fieldName: TextFieldName
): string[] {
  const otherVersions = (record.conflicts ?? [])
    .filter(({ type }) => type === fieldName)
    .map(({ text }) => text);
  return [record[fieldName], ...otherVersions].filter(Boolean);
}

export function isSameConflict(
  first: SyncConflict,
  second: SyncConflict
): boolean {
  return first.type === second.type && first.text === second.text;
}

function setConflicts(
  record: SavedPlace,
  conflicts: SyncConflict[] = []
): SavedPlace {
  return { ...record, conflicts: conflicts.length > 0 ? conflicts : undefined };
}

function replaceConflicts(
  record: SavedPlace,
  type: SyncConflict['type'],
  texts: string[]
): SavedPlace {
  return setConflicts(record, [
    ...(record.conflicts ?? []).filter(conflict => conflict.type !== type),
    ...texts.map(text => ({ type, text }) as SyncConflict),
  ]);
}

export function addDeletionConflict(record: SavedPlace): SavedPlace {
  return replaceConflicts(record, 'deletion', ['']);
}

export function removeConflict(
  record: SavedPlace,
  conflict: SyncConflict
): SavedPlace {
  return setConflicts(
    record,
    record.conflicts?.filter(other => !isSameConflict(other, conflict))
  );
}

/** Returns the versions of `fieldName` that a user wrote and that `base` lacks. */
function listUnseenVersions(
  record: SavedPlace,
  base: RecordText,
  fieldName: TextFieldName
): string[] {
  const seenVersions = listTextVersions(base, fieldName);
  const isSeen = (text: string) =>
    fieldName === 'note'
      ? seenVersions.includes(text)
      : isDefaultLabel(text, record.place) ||
        seenVersions.some(label => isSameLabel(label, text));
  return listTextVersions(record, fieldName).filter(text => !isSeen(text));
}

export function hasUnseenText(record: SavedPlace, base: RecordText): boolean {
  return TEXT_FIELD_NAMES.some(
    fieldName => listUnseenVersions(record, base, fieldName).length > 0
  );
}

/** Replaces the text of `base` with `details`. A current version that `base` lacks stays current. */
export function mergeDetails(
  record: SavedPlace,
  details: Partial<SavedPlaceDetails>,
  base: SavedPlaceDetails
): SavedPlace {
  return TEXT_FIELD_NAMES.reduce((mergedRecord, fieldName) => {
    const text = details[fieldName];
    if (text === undefined) return mergedRecord;
    const unseenVersions = listUnseenVersions(record, base, fieldName);
    const versions = unseenVersions.includes(record[fieldName])
      ? [...unseenVersions, text]
      : [text, ...unseenVersions];
    const [currentVersion = '', ...otherVersions] = new Set(
      versions.filter(Boolean)
    );
    return replaceConflicts(
      { ...mergedRecord, [fieldName]: currentVersion },
      fieldName,
      otherVersions
    );
  }, record);
}
