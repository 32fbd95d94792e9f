import { getDistanceM, type Place, type SavedPlace } from '@shoreline/shared';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import { isAmbiguousDestination } from '../../../../domain/voice/destinations';
import { formatLabel } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectJourney } from '../../../features/journey/slice';
import { selectRecentDestinations } from '../../../features/recents/slice';
import {
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from '../../../features/savedPlaces/slice';
import {
  formatSaveFailure,
  saveCurrentLocation,
  savePlace,
} from '../../../features/savedPlaces/thunks';
import {
  requireFix,
  updateDialogue,
  type IntentHandlers,
  type Turn,
} from '../turn';
import {
  askWhichPlace,
  describeMissingPlace,
  findPlaces,
} from './placeAnswers';
import { validateLabel } from './savedPlaceEdits';

/** Within this distance of a destination that the user has reached, "this place" means it. */
const DESTINATION_RADIUS_M = 75;

async function findReachedDestination(turn: Turn): Promise<Place | null> {
  const { status, destination } = selectJourney(turn.getState());
  if (status !== 'arrived' || !destination) return null;
  const isJustReached = turn.dialogue.place?.id === destination.id;
  return isJustReached ||
    getDistanceM(await requireFix(turn), destination) <= DESTINATION_RADIUS_M
    ? destination
    : null;
}

function describeSave(
  savedPlace: SavedPlace | null,
  { dispatch, getState, t }: Turn
): Answer {
  if (!savedPlace)
    return { failure: 'unavailable', text: formatSaveFailure(getState(), t) };
  const { label, place } = savedPlace;
  dispatch(updateDialogue({ place: toDestination(savedPlace) }));
  return {
    text: joinSentences([
      label === place.name
        ? t('saved.placeSaved', { label })
        : t('voice.saved.savedAs', { name: place.name, label }),
    ]),
  };
}

/** A null `place` is the current location. */
async function saveAndDescribe(
  place: Place | null,
  label: string | undefined,
  turn: Turn
): Promise<Answer> {
  const { dispatch, getState, t } = turn;
  if (!place)
    return describeSave(await dispatch(saveCurrentLocation(label)), turn);
  const existingRecord = selectSavedPlaceByPlaceId(getState(), place.id);
  if (existingRecord && !label)
    return {
      text: joinSentences([
        t('saved.alreadySaved', { label: existingRecord.label }),
      ]),
    };
  return describeSave(dispatch(savePlace(place, label)), turn);
}

async function saveRequestedPlace(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { destination, ordinal } = request.slots;
  const label = request.slots.label && formatLabel(request.slots.label);
  const failure = label && validateLabel(label, turn);
  if (failure) return failure;

  if (request.place) return saveAndDescribe(request.place, label, turn);
  if (ordinal !== undefined)
    return { failure: 'unavailable', text: turn.t('voice.choices.noMatch') };
  if (!destination && turn.dialogue.place)
    return saveAndDescribe(turn.dialogue.place, label, turn);
  if (!destination || destination === 'here')
    return saveAndDescribe(await findReachedDestination(turn), label, turn);

  const { places, notice } = await findPlaces(destination, request.slots, turn);
  if (places.length === 0) return describeMissingPlace(destination, turn);
  if (notice || isAmbiguousDestination(places, destination))
    return askWhichPlace({ places, notice }, request, turn);
  return saveAndDescribe(places[0], label, turn);
}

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
      createChoice(place.name, { intent: 'navigate_to', slots: {}, place })
    ),
    followUpPhrase: t('voice.followUps.choose'),
  };
}

export const savedPlaceHandlers = {
  save_place: saveRequestedPlace,
  list_saved_places: (_request, turn) =>
    listDestinations(
      selectSavedPlaces(turn.getState()).map(toDestination),
      'savedCount',
      turn
    ),
  list_recent_places: (_request, turn) =>
    listDestinations(
      selectRecentDestinations(turn.getState()),
      'recentCount',
      turn
    ),
} satisfies IntentHandlers;
