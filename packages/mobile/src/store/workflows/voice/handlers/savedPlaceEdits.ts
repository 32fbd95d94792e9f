import {
  MAX_NOTE_LENGTH,
  savedPlaceDetailsSchema,
  type SavedPlace,
} from '@shoreline/shared';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import { findSavedPlaces } from '../../../../domain/voice/destinations';
import { formatLabel } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import { PLACE_SLOTS } from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import {
  deleteSavedPlace,
  setSavedPlaceNote,
} from '../../../features/savedPlaces/thunks';
import { askForConfirmation, askForText } from '../questions';
import {
  updateDialogue,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { assignLabel, checkLabel } from './labels';
import { recordEdit, undoLastEdit } from './undo';

interface EditTarget {
  record: SavedPlace;
  /** True when the user chose the record, or said its whole label. */
  isExplicit: boolean;
}

type EditHandler = (
  target: EditTarget,
  request: VoiceRequest,
  turn: Turn
) => ReturnType<HandleRequest>;

function findEditTargets(
  { place, slots }: VoiceRequest,
  { dialogue, getState }: Turn
): EditTarget[] {
  const savedPlaces = selectSavedPlaces(getState());
  const { destination, ordinal } = slots;
  if (!place && destination && destination !== 'here') {
    const exactMatches = findSavedPlaces(savedPlaces, destination, {
      allowsPartialMatch: false,
    });
    return findSavedPlaces(savedPlaces, destination, {
      allowsPartialMatch: true,
    }).map(record => ({
      record,
      isExplicit: exactMatches.includes(record),
    }));
  }
  // "This place" is the user's position, which does not identify a record.
  const isReference = !destination && ordinal === undefined;
  const subject = place ?? (isReference ? dialogue.place : null);
  return savedPlaces
    .filter(({ placeId }) => placeId === subject?.id)
    .map(record => ({ record, isExplicit: place !== undefined }));
}

/** Returns a handler that finds the saved place that the request means, and asks when it is ambiguous. */
function withSavedPlace(editPlace: EditHandler): HandleRequest {
  return (request, turn) => {
    const { dispatch, getState, t } = turn;
    const targets = findEditTargets(request, turn);
    if (targets.length === 1) {
      const place = toDestination(targets[0].record);
      dispatch(updateDialogue({ place, request: null }));
      return editPlace(targets[0], { ...request, place }, turn);
    }

    const candidates =
      targets.length > 0
        ? targets.map(({ record }) => record)
        : selectSavedPlaces(getState());
    if (candidates.length === 0)
      return { text: t('voice.saved.savedCount', { count: 0 }) };
    const { destination: name = 'here' } = request.slots;
    return {
      text:
        targets.length === 0 && name !== 'here'
          ? t('voice.saved.notFound', { name })
          : '',
      choices: candidates.map(record =>
        createChoice(record.label, { ...request, place: toDestination(record) })
      ),
      question: { text: t('voice.saved.whichOne') },
    };
  };
}

const renamePlace: EditHandler = ({ record, isExplicit }, request, turn) => {
  const { t } = turn;
  const oldLabel = record.label;
  if (request.slots.label === undefined)
    return askForText(t('voice.saved.askLabel', { label: oldLabel }), {
      request,
      slotName: 'label',
    });

  const label = formatLabel(request.slots.label);
  const objection = checkLabel(label, request, turn);
  if (objection) return objection;
  if (!isExplicit)
    return askForConfirmation(
      t('voice.saved.confirmRename', { oldLabel, label }),
      request
    );
  const renamedRecord = assignLabel(record, label, turn);
  return {
    text: t('voice.saved.renamed', { oldLabel, label: renamedRecord.label }),
    place: toDestination(renamedRecord),
  };
};

function askHowToAddNote(
  { label, note }: SavedPlace,
  request: VoiceRequest,
  { t }: Turn
): Answer {
  return {
    text: joinSentences([t('voice.saved.hasNote', { label, note })]),
    choices: (['append', 'replace'] as const).map(value =>
      createChoice(t(`voice.saved.noteActions.${value}`), {
        ...request,
        slots: { ...request.slots, value },
        isConfirmed: true,
      })
    ),
    question: { text: t('voice.choices.whichOne') },
  };
}

const annotatePlace: EditHandler = ({ record, isExplicit }, request, turn) => {
  const { dispatch, t } = turn;
  const { id, label, placeId } = record;
  const { note: spokenNote, value } = request.slots;
  if (spokenNote === undefined)
    return askForText(t('voice.saved.askNote', { label }), {
      request,
      slotName: 'note',
    });
  if (!spokenNote && !record.note)
    return { text: t('voice.saved.noNote', { label }) };
  if (!spokenNote && !isExplicit)
    return askForConfirmation(
      t('voice.saved.confirmNoteRemoval', { label }),
      request
    );
  if (spokenNote && record.note && !request.isConfirmed)
    return askHowToAddNote(record, request, turn);

  const note =
    value === 'append' ? joinSentences([record.note, spokenNote]) : spokenNote;
  if (!savedPlaceDetailsSchema.shape.note.safeParse(note).success)
    return {
      failure: 'unavailable',
      text: t('saved.form.invalidNote', { maxLength: MAX_NOTE_LENGTH }),
    };
  dispatch(setSavedPlaceNote(id, note));
  recordEdit([{ placeId, before: record }], turn);
  return {
    text: t(note ? 'voice.saved.noteSaved' : 'voice.saved.noteRemoved', {
      label,
    }),
  };
};

const deletePlace: EditHandler = ({ record }, request, turn) => {
  const { id, label, placeId } = record;
  if (!request.isConfirmed)
    return askForConfirmation(
      turn.t('voice.saved.confirmDelete', { label }),
      request
    );
  turn.dispatch(deleteSavedPlace(id));
  recordEdit([{ placeId, before: record }], turn);
  return { text: turn.t('voice.saved.deleted', { label }) };
};

export const savedPlaceEditHandlers = {
  rename_place: {
    slots: [...PLACE_SLOTS, 'label'],
    handle: withSavedPlace(renamePlace),
  },
  annotate_place: {
    slots: [...PLACE_SLOTS, 'note', 'value'],
    handle: withSavedPlace(annotatePlace),
  },
  delete_place: { slots: PLACE_SLOTS, handle: withSavedPlace(deletePlace) },
  undo: { handle: undoLastEdit },
} satisfies IntentHandlers;
