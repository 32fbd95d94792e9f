import {
  formatSpokenDuration,
  MAX_NEARBY_RADIUS_M,
  type Place,
} from '@shoreline/shared';
import { isOpenResult } from '../../../../domain/places/openingStatus';
import { PLACE_SLOTS, TIME_SLOTS } from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { fetchNearbyPlaces } from '../../../../services/places';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import { selectIsOnline } from '../../../core/device/slice';
import { selectPlaceArea } from '../../../features/explore/slice';
import { loadNearbyPlaces } from '../../../features/explore/thunks';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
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
  offerClosedPlaces,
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

async function fetchSurroundings(center: Place | undefined, turn: Turn) {
  const origin = center ?? (await requireFix(turn));
  const { places } = await waitForResult(
    turn,
    fetchNearbyPlaces(turn.http, origin, MAX_NEARBY_RADIUS_M)
  );
  return places.filter(({ name }) => name !== center?.name);
}

/** Returns null unless the phone is offline and has a stored area. */
function formatStoredAge({ getNowMs, getState, t }: Turn): string | null {
  const { result } = selectPlaceArea(getState());
  if (!result || selectIsOnline(getState())) return null;
  const ageSec = (getNowMs() - result.fetchedAtMs) / 1000;
  return t('voice.places.storedAge', { age: formatSpokenDuration(ageSec, t) });
}

async function describeSurroundings(
  center: Place | undefined,
  turn: Turn
): Promise<Answer> {
  if (!center) {
    await requireFix(turn);
    const savedPlaces = selectSavedPlaces(turn.getState()).map(toDestination);
    const places = await requireData(turn, loadNearbyPlaces(savedPlaces));
    const count = places.length;
    if (count > 0)
      return prependText(
        joinSentences([
          formatStoredAge(turn),
          turn.t('voice.places.nearbyCount', { count }),
        ]),
        await describePlaces(places, turn)
      );
  }
  const places = await fetchSurroundings(center, turn);
  return places.length > 0
    ? describePlaces(places, turn, { center })
    : { text: turn.t('voice.places.noneNearby') };
}

/** Most nearby places have no hours, so only those known to be open are listed. */
async function describeOpenPlaces(
  center: Place | undefined,
  turn: Turn
): Promise<Answer> {
  const places = await fetchSurroundings(center, turn);
  const openPlaces = places.filter(isOpenResult);
  if (openPlaces.length === 0)
    return { text: turn.t('place.openNow.noneKnown') };
  return prependText(
    turn.t('place.openNow.knownOnly'),
    await describePlaces(openPlaces, turn, { center, isOpenNow: true })
  );
}

async function describeNearbyPlaces(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { category, isNearest, isOpenNow, query } = request.slots;
  const center = request.anchors?.near;
  if (!query)
    return isOpenNow
      ? describeOpenPlaces(center, turn)
      : describeSurroundings(center, turn);
  const { places, notice, hasClosedMatches } = await findPlaces(query, turn, {
    center,
    isOpenNow,
    isNearest: isNearest ?? category !== undefined,
  });
  if (places.length === 0)
    return hasClosedMatches
      ? offerClosedPlaces(query, request, turn)
      : reportMissingPlace(query, turn);
  const answer = prependText(
    notice,
    await describePlaces(places, turn, { center, isOpenNow })
  );
  // After "the nearest pharmacy", "there" is the first of the list.
  return isNearest ? { ...answer, place: places[0] } : answer;
}

export const placeHandlers = {
  navigate_to: {
    slots: [
      ...PLACE_SLOTS,
      'mode',
      'routeLabel',
      'isOpenNow',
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
    slots: ['query', 'category', 'isNearest', 'near', 'isOpenNow'],
    isSearch: true,
    handle: withAnchor('near', describeNearbyPlaces),
  },
} satisfies IntentHandlers;
