import {
  isSameConflict,
  MAX_NOTE_LENGTH,
  type SavedPlace,
  type SyncConflict,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { joinSentences } from '../speech/speechText';

export interface PlaceConflict {
  savedPlace: SavedPlace;
  conflict: SyncConflict;
}

export function listConflicts(savedPlaces: SavedPlace[]): PlaceConflict[] {
  return savedPlaces.flatMap(savedPlace =>
    (savedPlace.conflicts ?? []).map(conflict => ({ savedPlace, conflict }))
  );
}

export function findNewConflicts(
  previousRecords: SavedPlace[],
  records: SavedPlace[]
): PlaceConflict[] {
  const knownConflicts = listConflicts(previousRecords);
  return listConflicts(records).filter(
    ({ savedPlace, conflict }) =>
      !knownConflicts.some(
        known =>
          known.savedPlace.placeId === savedPlace.placeId &&
          isSameConflict(known.conflict, conflict)
      )
  );
}

/** `announcement` is spoken unasked, so it omits the notes, which can hold a door code. */
export function formatConflict(
  { savedPlace: { label, note }, conflict: { type, text } }: PlaceConflict,
  t: TFunction
) {
  const values = { label, note, text };
  return {
    title: t(`saved.conflicts.${type}.title`, values),
    message: t(`saved.conflicts.${type}.message`, values),
    announcement: t(`saved.conflicts.${type}.announcement`, values),
  };
}

/** Returns null when the result exceeds MAX_NOTE_LENGTH. */
export function joinNotes(notes: string[]): string | null {
  const note = joinSentences(notes);
  return note.length <= MAX_NOTE_LENGTH ? note : null;
}
