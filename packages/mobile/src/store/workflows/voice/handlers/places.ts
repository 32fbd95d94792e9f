import { MAX_NEARBY_RADIUS_M, type Place } from '@shoreline/shared';
import { getDistinctAddress } from '../../../../domain/places/formatPlaces';
import { formatArrivalNotes } from '../../../../domain/savedPlaces/formatSavedPlace';
import { joinSentences } from '../../../../domain/speech/speechText';
import { PLACE_SLOTS, TIME_SLOTS } from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { fetchNearbyPlaces } from '../../../../services/places';
import { loadNearbyPlaces } from '../../../features/explore/thunks';
import { selectSavedPlaceByPlaceId } from '../../../features/savedPlaces/slice';
import {
  requireData,
  requireFix,
  waitForResult,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { describePlaces, prependText } from './placeAnswers';
import {
  askForPlaceName,
  findPlaces,
  reportMissingPlace,
  withAnchor,
  withPlace,
} from './resolvePlace';
import { planTrip } from './routeOffers';

const planRoute = withPlace(planTrip);

const navigateToPlace: HandleRequest = (request, turn) =>
  request.slots.value === 'new'
    ? askForPlaceName(request, turn)
    : planRoute(request, turn);

async function describeSurroundings(
  center: Place | undefined,
  turn: Turn
): Promise<Answer> {
  const origin = center ?? (await requireFix(turn));
  const adjacentPlaces = center
    ? []
    : await requireData(turn, loadNearbyPlaces());
  if (adjacentPlaces.length > 0)
    return prependText(
      turn.t('voice.places.nearbyCount', { count: adjacentPlaces.length }),
      await describePlaces(adjacentPlaces, turn)
    );

  const places = (
    await waitForResult(
      turn,
      fetchNearbyPlaces(turn.http, origin, MAX_NEARBY_RADIUS_M)
    )
  ).places.filter(({ name }) => name !== center?.name);
  return places.length > 0
    ? describePlaces(places, turn, center)
    : { text: turn.t('voice.places.noneNearby') };
}

async function describeNearbyPlaces(
  { anchors, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { category, isNearest, query } = slots;
  const center = anchors?.near;
  if (!query) return describeSurroundings(center, turn);
  const { places, notice } = await findPlaces(query, turn, {
    center,
    isNearest: isNearest ?? category !== undefined,
  });
  if (places.length === 0) return reportMissingPlace(query, turn);
  const answer = prependText(
    notice,
    await describePlaces(places, turn, center)
  );
  // After "the nearest pharmacy", "there" is the first of the list.
  return isNearest ? { ...answer, place: places[0] } : answer;
}

/** Adds the address and the user's note to the place's position. */
async function describePlaceDetails(
  place: Place,
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { getState, t } = turn;
  const answer = await describePlaces([place], turn);
  const record = selectSavedPlaceByPlaceId(getState(), place.id);
  return {
    ...answer,
    text: joinSentences([
      answer.text,
      place.address ? getDistinctAddress(place) : t('voice.places.noAddress'),
      record && formatArrivalNotes(record, t),
    ]),
  };
}

export const placeHandlers = {
  describe_place: {
    slots: PLACE_SLOTS,
    handle: withPlace(describePlaceDetails),
  },
  navigate_to: {
    slots: [
      ...PLACE_SLOTS,
      'mode',
      'routeLabel',
      'origin',
      'near',
      'value',
      'isArrivalTime',
      ...TIME_SLOTS,
    ],
    isSearch: true,
    handle: withAnchor('origin', withAnchor('near', navigateToPlace)),
  },
  nearby: {
    slots: ['query', 'category', 'isNearest', 'near'],
    isSearch: true,
    handle: withAnchor('near', describeNearbyPlaces),
  },
} satisfies IntentHandlers;
