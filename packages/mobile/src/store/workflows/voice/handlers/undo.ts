// Records the edits that voice commands make to saved places, and reverses them.

import type { SavedPlace } from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import type {
  Answer,
  SavedPlaceChange,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectSavedPlaceByPlaceId } from '../../../features/savedPlaces/slice';
import {
  deleteSavedPlace,
  restoreSavedPlace,
  submitSavedPlaceDetails,
} from '../../../features/savedPlaces/thunks';
import { updateDialogue, type Turn } from '../turn';

/** Pushes one undo step. `changes` hold each record as it was before the edit, in the order of reversal. */
export function recordEdit(
  changes: Omit<SavedPlaceChange, 'after'>[],
  { dialogue, dispatch, getState }: Turn
): void {
  const edit = changes.map(change => ({
    ...change,
    after: selectSavedPlaceByPlaceId(getState(), change.placeId),
  }));
  dispatch(updateDialogue({ edits: [...dialogue.edits, edit], request: null }));
}

function hasSameDetails(
  first: SavedPlace | null,
  second: SavedPlace | null
): boolean {
  return first?.label === second?.label && first?.note === second?.note;
}

/** Returns the sentence that reports the reversal. */
function revertChange(
  { before, placeId }: SavedPlaceChange,
  { dispatch, getState, t }: Turn
): string | null {
  const current = selectSavedPlaceByPlaceId(getState(), placeId);
  if (!before) {
    if (current) dispatch(deleteSavedPlace(current.id));
    return current && t('voice.saved.saveUndone', { label: current.label });
  }
  const { label, note } = before;
  if (!current) {
    dispatch(restoreSavedPlace(before));
    return t('saved.placeRestored', { label });
  }
  dispatch(submitSavedPlaceDetails(current, { label, note }));
  if (current.label !== label)
    return t('voice.saved.renamed', { oldLabel: current.label, label });
  return t(note ? 'voice.saved.noteRestored' : 'voice.saved.noNote', {
    label,
    note,
  });
}

export function undoLastEdit(_request: VoiceRequest, turn: Turn): Answer {
  const { dialogue, dispatch, getState, t } = turn;
  const changes = dialogue.edits.at(-1);
  if (!changes) return { text: t('voice.saved.nothingToUndo') };
  // Reversing it would discard a later edit from a screen or another phone.
  if (
    changes.some(
      ({ after, placeId }) =>
        !hasSameDetails(after, selectSavedPlaceByPlaceId(getState(), placeId))
    )
  )
    return { text: t('voice.saved.changedSince') };
  dispatch(updateDialogue({ edits: dialogue.edits.slice(0, -1), place: null }));
  return {
    text: joinSentences(changes.map(change => revertChange(change, turn))),
  };
}
