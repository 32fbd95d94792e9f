import { MAX_NEARBY_RADIUS_M } from '@shoreline/shared';
import { getDistinctAddress } from '../../../../domain/places/formatPlaces';
import { joinSentences } from '../../../../domain/speech/speechText';
import { isAmbiguousDestination } from '../../../../domain/voice/destinations';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { fetchNearbyPlaces } from '../../../../services/places';
import { loadNearbyPlaces } from '../../../features/explore/thunks';
import { selectSavedPlaceByPlaceId } from '../../../features/savedPlaces/slice';
import {
  requireData,
  requireFix,
  waitForResult,
  type IntentHandlers,
  type Turn,
} from '../turn';
import {
  askWhichPlace,
  describeMissingPlace,
  describePlaces,
  findPlaces,
} from './placeAnswers';
import { offerRoutes } from './routeOffers';

function askForDestination({ t }: Turn): Answer {
  return {
    text: '',
    question: {
      text: t('voice.places.whereTo'),
      dictation: {
        request: { intent: 'navigate_to', slots: {} },
        slotName: 'destination',
      },
    },
  };
}

async function navigateToPlace(
  { place, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { destination, mode } = slots;
  if (place) return offerRoutes(place, slots, turn);
  if (!destination) {
    const isReference = slots.value !== 'new' && slots.ordinal === undefined;
    return turn.dialogue.place && isReference
      ? offerRoutes(turn.dialogue.place, slots, turn)
      : askForDestination(turn);
  }

  const { places, notice } = await findPlaces(destination, slots, turn);
  if (places.length === 0)
    return {
      ...askForDestination(turn),
      text: describeMissingPlace(destination, turn).text,
    };
  if (isAmbiguousDestination(places, destination))
    return askWhichPlace(
      { places, notice },
      { intent: 'navigate_to', slots: { mode } },
      turn
    );
  const answer = await offerRoutes(places[0], slots, turn);
  return { ...answer, text: joinSentences([notice, answer.text]) };
}

async function describeSurroundings(turn: Turn): Promise<Answer> {
  const nearbyPlaces = await requireData(turn, loadNearbyPlaces());
  if (nearbyPlaces.length > 0)
    return describePlaces(
      nearbyPlaces,
      turn,
      turn.t('voice.places.nearbyCount', { count: nearbyPlaces.length })
    );

  const distantPlaces = await waitForResult(
    turn,
    fetchNearbyPlaces(turn.http, await requireFix(turn), MAX_NEARBY_RADIUS_M)
  );
  return distantPlaces.length > 0
    ? describePlaces(distantPlaces, turn)
    : { text: turn.t('voice.places.noneNearby') };
}

async function describeNearbyPlaces(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  if (!slots.query) return describeSurroundings(turn);
  const { places, notice } = await findPlaces(
    slots.query,
    { isNearest: slots.isNearest ?? slots.category !== undefined },
    turn
  );
  return places.length > 0
    ? describePlaces(places, turn, notice)
    : describeMissingPlace(slots.query, turn);
}

/** Adds the address and the user's note to the place's position. */
async function describePlaceDetails(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { dialogue, getState, t } = turn;
  const { destination } = request.slots;
  const isNamed = destination !== undefined && destination !== 'here';
  const place = isNamed
    ? (await findPlaces(destination, request.slots, turn)).places[0]
    : (request.place ?? dialogue.place);
  if (!place)
    return isNamed
      ? describeMissingPlace(destination, turn)
      : { failure: 'unavailable', text: t('voice.places.noReference') };

  const answer = await describePlaces([place], turn);
  const note = selectSavedPlaceByPlaceId(getState(), place.id)?.note;
  return {
    ...answer,
    text: joinSentences([
      answer.text,
      place.address ? getDistinctAddress(place) : t('voice.places.noAddress'),
      note && t('saved.arrivalNote', { note }),
    ]),
  };
}

export const placeHandlers = {
  describe_place: describePlaceDetails,
  navigate_to: navigateToPlace,
  nearby: describeNearbyPlaces,
} satisfies IntentHandlers;
