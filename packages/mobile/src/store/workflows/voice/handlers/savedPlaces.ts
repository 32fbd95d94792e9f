import type { Place, SavedPlace } from '@shoreline/shared';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import {
  formatSaveConfirmation,
  isAwaitingAddress,
} from '../../../../domain/savedPlaces/formatSavedPlace';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  formatDestination,
  formatLabel,
} from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import { isSameName } from '../../../../domain/voice/names';
import { PLACE_SLOTS } from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectRecentDestinations } from '../../../features/recents/slice';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import {
  formatSaveFailure,
  saveCurrentLocation,
  savePlace,
} from '../../../features/savedPlaces/thunks';
import type { AppThunk } from '../../../types';
import { askForConfirmation, askYesOrNo } from '../questions';
import {
  assertLocationAvailable,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { assignLabel, checkLabel } from './labels';
import { createRouteRequest } from './placeAnswers';
import { hasPlaceReference, withPlace } from './resolvePlace';
import { recordEdit } from './undo';

function describeExistingRecord(
  record: SavedPlace,
  label: string | undefined,
  { t }: Turn
): Answer {
  const place = toDestination(record);
  const text = joinSentences([
    t('saved.alreadySaved', { label: record.label }),
  ]);
  if (!label || label === record.label) return { text, place };
  const question = t('voice.saved.confirmRename', {
    oldLabel: record.label,
    label,
  });
  return {
    ...askForConfirmation(question, {
      intent: 'rename_place',
      slots: { label },
      place,
    }),
    text,
    place,
  };
}

/** `saveRecord` returns the new record, or the existing one unchanged. */
async function saveWithLabel(
  saveRecord: AppThunk<SavedPlace | null | Promise<SavedPlace | null>>,
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { dispatch, getState, t } = turn;
  const label = request.slots.label && formatLabel(request.slots.label);
  const objection = label && checkLabel(label, request, turn);
  if (objection) return objection;

  const previousRecords = selectSavedPlaces(getState());
  let record = await dispatch(saveRecord);
  if (!record)
    return { failure: 'unavailable', text: formatSaveFailure(getState(), t) };
  const { place, placeId } = record;
  if (previousRecords.some(previous => previous.placeId === placeId))
    return describeExistingRecord(record, label, turn);

  if (label) record = assignLabel(record, label, turn, { isNew: true });
  else recordEdit([{ placeId, before: null }], turn);
  return {
    place: toDestination(record),
    text: joinSentences([
      record.label === place.name || isAwaitingAddress(place, t)
        ? formatSaveConfirmation(record, t)
        : t('voice.saved.savedAs', { name: place.name, label: record.label }),
    ]),
  };
}

/** A search result that the user has not heard, and has not named exactly, needs a confirmation. */
const saveNamedPlace = withPlace((place, request, turn) => {
  const { destination } = request.slots;
  const resolvedRequest = { ...request, place };
  if (request.place || !destination || isSameName(destination, place.name))
    return saveWithLabel(savePlace(place), resolvedRequest, turn);
  const name = formatDestination(place, turn.t);
  return askYesOrNo(
    turn.t('voice.saved.confirmSave', { name }),
    resolvedRequest
  );
});

const saveRequestedPlace: HandleRequest = (request, turn) => {
  const { destination, ordinal } = request.slots;
  const hasSubject =
    request.place ||
    destination ||
    ordinal !== undefined ||
    hasPlaceReference(turn);
  if (hasSubject && destination !== 'here')
    return saveNamedPlace(request, turn);
  assertLocationAvailable(turn);
  return saveWithLabel(saveCurrentLocation(), request, turn);
};

function listDestinations(
  places: Place[],
  listName: 'savedCount' | 'recentCount',
  { t }: Turn
): Answer {
  const text = t(`voice.saved.${listName}`, { count: places.length });
  if (places.length === 0) return { text };
  return {
    text,
    choices: places.map(place =>
      createChoice(place.name, createRouteRequest(place))
    ),
    isPlaceList: true,
    followUpPhrase: t('voice.followUps.choose'),
  };
}

export const savedPlaceHandlers = {
  save_place: { slots: [...PLACE_SLOTS, 'label'], handle: saveRequestedPlace },
  list_saved_places: {
    handle: (_request, turn) =>
      listDestinations(
        selectSavedPlaces(turn.getState()).map(toDestination),
        'savedCount',
        turn
      ),
  },
  list_recent_places: {
    handle: (_request, turn) =>
      listDestinations(
        selectRecentDestinations(turn.getState()),
        'recentCount',
        turn
      ),
  },
} satisfies IntentHandlers;
