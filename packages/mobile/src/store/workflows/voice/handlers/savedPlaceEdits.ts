import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  normalizeSearchText,
  savedPlaceDetailsSchema,
  type SavedPlace,
} from '@shoreline/shared';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import { findSavedPlaces } from '../../../../domain/voice/destinations';
import { formatLabel } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectIsVisible } from '../../../core/device/slice';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import {
  deleteSavedPlace,
  renameSavedPlace,
  restoreSavedPlace,
  setSavedPlaceNote,
  shareSavedPlace,
} from '../../../features/savedPlaces/thunks';
import {
  updateDialogue,
  type IntentHandler,
  type IntentHandlers,
  type Turn,
} from '../turn';

type EditHandler = (
  savedPlace: SavedPlace,
  request: VoiceRequest,
  turn: Turn
) => ReturnType<IntentHandler>;

/** Returns the answer to an invalid `label`, or null. */
export function validateLabel(label: string, { t }: Turn): Answer | null {
  return savedPlaceDetailsSchema.shape.label.safeParse(label).success
    ? null
    : {
        failure: 'unavailable',
        text: t('voice.saved.invalidLabel', { maxLength: MAX_LABEL_LENGTH }),
      };
}

function findRequestedRecords(
  { place, slots: { destination } }: VoiceRequest,
  { dialogue, getState }: Turn
): SavedPlace[] {
  const savedPlaces = selectSavedPlaces(getState());
  if (!place && destination && destination !== 'here')
    return findSavedPlaces(savedPlaces, destination, {
      allowsPartialMatch: true,
    });
  return savedPlaces.filter(
    ({ placeId }) => placeId === (place ?? dialogue.place)?.id
  );
}

/** Returns a handler that finds the saved place that the request means, and asks when it cannot tell. */
function createEditHandler(editPlace: EditHandler): IntentHandler {
  return (request, turn) => {
    const { dispatch, getState, t } = turn;
    const matches = findRequestedRecords(request, turn);
    if (matches.length === 1) {
      const place = toDestination(matches[0]);
      dispatch(updateDialogue({ place }));
      return editPlace(matches[0], { ...request, place }, turn);
    }

    const candidates =
      matches.length > 0 ? matches : selectSavedPlaces(getState());
    if (candidates.length === 0)
      return { text: t('voice.saved.savedCount', { count: 0 }) };
    const { destination: name = 'here' } = request.slots;
    return {
      text:
        matches.length === 0 && name !== 'here'
          ? t('voice.saved.notFound', { name })
          : '',
      choices: candidates.map(record =>
        createChoice(record.label, { ...request, place: toDestination(record) })
      ),
      question: { text: t('voice.saved.whichOne') },
    };
  };
}

const renamePlace: EditHandler = ({ id, label: oldLabel }, request, turn) => {
  const { dispatch, t } = turn;
  if (request.slots.label === undefined) {
    return {
      text: '',
      question: {
        text: t('voice.saved.askLabel', { label: oldLabel }),
        dictation: { request, slotName: 'label' },
      },
    };
  }
  const label = formatLabel(request.slots.label);
  const failure = validateLabel(label, turn);
  const record = failure ? null : dispatch(renameSavedPlace(id, label));
  if (!record) return failure;
  dispatch(updateDialogue({ place: toDestination(record) }));
  return { text: t('voice.saved.renamed', { oldLabel, label: record.label }) };
};

const annotatePlace: EditHandler = (
  { id, label },
  request,
  { dispatch, t }
) => {
  const { note } = request.slots;
  if (note === undefined) {
    return {
      text: '',
      question: {
        text: t('voice.saved.askNote', { label }),
        dictation: { request, slotName: 'note' },
      },
    };
  }
  if (!savedPlaceDetailsSchema.shape.note.safeParse(note).success) {
    return {
      failure: 'unavailable',
      text: t('saved.form.invalidNote', { maxLength: MAX_NOTE_LENGTH }),
    };
  }
  dispatch(setSavedPlaceNote(id, note));
  return {
    text: t(note ? 'voice.saved.noteSaved' : 'voice.saved.noteRemoved', {
      label,
    }),
  };
};

const deletePlace: EditHandler = (savedPlace, request, { dispatch, t }) => {
  const { id, label } = savedPlace;
  if (!request.isConfirmed) {
    return {
      text: '',
      question: {
        text: t('voice.saved.confirmDelete', { label }),
        confirmation: { ...request, isConfirmed: true },
      },
    };
  }
  dispatch(deleteSavedPlace(id));
  dispatch(updateDialogue({ deletedPlace: savedPlace }));
  return { text: t('voice.saved.deleted', { label }) };
};

const sharePlace: EditHandler = async (
  savedPlace,
  _request,
  { dispatch, getState, t }
) => {
  if (!selectIsVisible(getState()))
    return { failure: 'unavailable', text: t('voice.saved.unlockToShare') };
  await dispatch(shareSavedPlace(savedPlace));
  return null;
};

/** In "add a note to work use the side door", only the saved labels show where the note begins. */
function splitLabelFromNote(
  request: VoiceRequest,
  { getState }: Turn
): VoiceRequest {
  const { destination = '', note } = request.slots;
  const [label] = selectSavedPlaces(getState())
    .map(record => normalizeSearchText(record.label))
    .filter(candidate => `${destination} `.startsWith(`${candidate} `))
    .sort((first, second) => second.length - first.length);
  const remainder = label && destination.slice(label.length).trim();
  return remainder && note === undefined
    ? { ...request, slots: { destination: label, note: remainder } }
    : request;
}

function undoDeletion(
  _request: VoiceRequest,
  { dialogue: { deletedPlace }, dispatch, t }: Turn
): Answer {
  if (!deletedPlace) return { text: t('voice.saved.nothingToUndo') };
  dispatch(restoreSavedPlace(deletedPlace));
  dispatch(updateDialogue({ deletedPlace: null }));
  return {
    text: joinSentences([
      t('saved.placeRestored', { label: deletedPlace.label }),
    ]),
  };
}

export const savedPlaceEditHandlers = {
  rename_place: createEditHandler(renamePlace),
  annotate_place: (request, turn) =>
    createEditHandler(annotatePlace)(splitLabelFromNote(request, turn), turn),
  delete_place: createEditHandler(deletePlace),
  share_place: createEditHandler(sharePlace),
  undo: undoDeletion,
} satisfies IntentHandlers;
