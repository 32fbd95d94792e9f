// Resolves the place that a request names or refers to, and asks when several fit.

import {
  addOpenNow,
  findPersonalLabel,
  type Place,
  type VoiceSlots,
} from '@shoreline/shared';
import { formatAddressNotice } from '../../../../domain/places/formatPlaces';
import { isOpenResult } from '../../../../domain/places/openingStatus';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  filterSearchResults,
  findSavedPlaces,
  isAmbiguousDestination,
} from '../../../../domain/voice/destinations';
import {
  listOfferedChoices,
  listOfferedPlaces,
} from '../../../../domain/voice/dialogue';
import { omitSlots, PLACE_SLOTS } from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import { loadSearchResults } from '../../../features/search/thunks';
import { askForText, askWhichOne, askYesOrNo } from '../questions';
import {
  requireData,
  requireFix,
  updateDialogue,
  type HandleRequest,
  type Turn,
} from '../turn';
import { listPlaceChoices, prependText } from './placeAnswers';

interface PlaceMatches {
  places: Place[];
  /** Reports a house number or a city that `places` do not match. */
  notice: string | null;
  unmatchedLocality?: string;
  hasClosedMatches?: boolean;
}

/** Saved labels take precedence over search, unless the request is for the nearest, for what is open, or has a `center`. */
export async function findPlaces(
  name: string,
  turn: Turn,
  {
    center,
    isNearest,
    isOpenNow,
  }: Pick<VoiceSlots, 'isNearest' | 'isOpenNow'> & { center?: Place } = {}
): Promise<PlaceMatches> {
  const savedPlaces =
    isNearest || isOpenNow || center
      ? []
      : findSavedPlaces(selectSavedPlaces(turn.getState()), name);
  if (savedPlaces.length > 0 || findPersonalLabel(name))
    return { places: savedPlaces.map(toDestination), notice: null };

  const response = await requireData(
    turn,
    loadSearchResults(
      isOpenNow ? addOpenNow(name) : name,
      center ?? (await requireFix(turn))
    )
  );
  return {
    places: filterSearchResults(response.places, name),
    notice: formatAddressNotice(response, turn.format),
    unmatchedLocality: response.unmatchedLocality,
    hasClosedMatches: response.hasClosedMatches,
  };
}

export function offerClosedPlaces(
  name: string,
  request: VoiceRequest,
  { dispatch, t }: Turn
): Answer {
  dispatch(updateDialogue({ place: null }));
  return askYesOrNo(
    t('place.openNow.includeClosed'),
    { ...request, slots: omitSlots(request.slots, ['isOpenNow']) },
    t('place.openNow.allClosed', { name })
  );
}

/** Prefers the nearest of `places` that is known to be open to a nearer one without hours. */
function chooseOpenPlace(places: Place[], { t }: Turn) {
  const place = places.find(isOpenResult);
  if (!place)
    return {
      place: places[0],
      notice: t('place.hours.spokenMayBeClosed', { name: places[0].name }),
    };
  return {
    place,
    notice: place === places[0] ? null : t('place.openNow.nearerUnknown'),
  };
}

/** "There" then has no meaning, instead of that of an earlier place. */
export function reportMissingPlace(
  name: string,
  { dispatch, t }: Turn
): Answer {
  const label = findPersonalLabel(name);
  dispatch(updateDialogue({ place: null }));
  return {
    failure: 'unavailable',
    text: label
      ? t(`voice.places.unsaved.${label}`)
      : t('voice.places.notFound', { name }),
  };
}

async function askWhichPlace(
  name: string,
  { places, notice, unmatchedLocality }: PlaceMatches,
  createRequest: (place: Place) => VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const summary = turn.t('voice.places.matchCount', {
    count: places.length,
    name,
  });
  const choices = await listPlaceChoices(places, createRequest, turn);
  return askWhichOne(
    choices,
    turn,
    joinSentences([notice, !unmatchedLocality && summary])
  );
}

export function hasPlaceReference({ dialogue }: Turn): boolean {
  return Boolean(dialogue.place ?? dialogue.placeList);
}

/** Asks which place of the last list `request` refers to. */
export function askWhichListedPlace(request: VoiceRequest, turn: Turn): Answer {
  const { isNearest, ordinal, ...slots } = request.slots;
  const choices = listOfferedChoices(turn.dialogue.placeList).map(choice => ({
    ...choice,
    request: { ...request, slots, place: choice.request.place },
  }));
  const reason = turn.t(`voice.choices.${isNearest ? 'noNearest' : 'noMatch'}`);
  return askWhichOne(choices, turn, ordinal === undefined ? '' : reason);
}

export function askForPlaceName(
  { intent, slots }: VoiceRequest,
  { t }: Turn
): Answer {
  const key = intent === 'navigate_to' ? 'whereTo' : 'whichPlace';
  return askForText(t(`voice.places.${key}`), {
    request: { intent, slots: omitSlots(slots, [...PLACE_SLOTS, 'value']) },
    slotName: 'destination',
  });
}

/** Returns a handler that adds to `request.anchors` the place that the slot `slotName` names or refers to. */
export function withAnchor(
  slotName: 'origin' | 'near' | 'stop',
  handleRequest: HandleRequest
): HandleRequest {
  return async (request, turn) => {
    const name = request.slots[slotName];
    if (!name || request.anchors?.[slotName])
      return handleRequest(request, turn);
    const addAnchor = (place: Place) => ({
      ...request,
      anchors: { ...request.anchors, [slotName]: place },
    });
    if (name === 'there') {
      const { place, placeList } = turn.dialogue;
      if (place) return handleRequest(addAnchor(place), turn);
      if (!placeList)
        return {
          failure: 'unavailable',
          text: turn.t('voice.places.noReference'),
        };
      const places = listOfferedPlaces(placeList);
      return askWhichOne(await listPlaceChoices(places, addAnchor, turn), turn);
    }
    const matches = await findPlaces(name, turn);
    if (matches.places.length === 0) return reportMissingPlace(name, turn);
    return matches.notice || isAmbiguousDestination(matches.places, name)
      ? askWhichPlace(name, matches, addAnchor, turn)
      : handleRequest(addAnchor(matches.places[0]), turn);
  };
}

/** Returns a handler that runs `handlePlace` on the place that PLACE_SLOTS or a reference identify. */
export function withPlace(
  handlePlace: (
    place: Place,
    request: VoiceRequest,
    turn: Turn
  ) => ReturnType<HandleRequest>
): HandleRequest {
  return async (request, turn) => {
    const { destination: name, isNearest, isOpenNow, ordinal } = request.slots;
    const { place, placeList } = turn.dialogue;
    if (request.place) return handlePlace(request.place, request, turn);
    if (!name) {
      if (place && ordinal === undefined)
        return handlePlace(place, request, turn);
      return placeList
        ? askWhichListedPlace(request, turn)
        : askForPlaceName(request, turn);
    }

    const matches = await findPlaces(name, turn, {
      isNearest,
      isOpenNow,
      // "From Central to the nearest pharmacy" searches around the origin.
      center:
        request.anchors?.near ??
        (isNearest ? request.anchors?.origin : undefined),
    });
    const { places, notice } = matches;
    if (places.length === 0 && matches.hasClosedMatches)
      return offerClosedPlaces(name, request, turn);
    if (places.length === 0)
      return prependText(
        reportMissingPlace(name, turn).text,
        askForPlaceName(request, turn)
      );
    if (!matches.unmatchedLocality && !isAmbiguousDestination(places, name)) {
      const choice = isOpenNow
        ? chooseOpenPlace(places, turn)
        : { place: places[0], notice };
      const answer = await handlePlace(choice.place, request, turn);
      return answer && prependText(choice.notice, answer);
    }
    const question = await askWhichPlace(
      name,
      matches,
      match => ({ ...request, place: match }),
      turn
    );
    return { ...question, isPlaceList: true };
  };
}
