// A place's hours, phone and website, and sharing.

import type { Place, PlaceDetails } from '@shoreline/shared';
import { getRemainingWalk } from '../../../../domain/guidance/upcoming';
import {
  createHoursContext,
  formatSpokenDayHours,
  formatSpokenHours,
  formatSpokenStatus,
} from '../../../../domain/places/formatHours';
import {
  formatContact,
  formatEntrance,
  getDistinctAddress,
} from '../../../../domain/places/formatPlaces';
import { findPeriod } from '../../../../domain/places/openingStatus';
import { estimateArrivalMs } from '../../../../domain/routes/tripPlan';
import { formatArrivalNotes } from '../../../../domain/savedPlaces/formatSavedPlace';
import { joinSentences } from '../../../../domain/speech/speechText';
import { findSavedPlaces } from '../../../../domain/voice/destinations';
import { formatDestination } from '../../../../domain/voice/formatAnswer';
import { listSpokenTimes } from '../../../../domain/voice/listSpokenTimes';
import { createChoice } from '../../../../domain/voice/menuItems';
import {
  hasAnySlot,
  PLACE_SLOTS,
  TIME_SLOTS,
} from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectIsVisible } from '../../../core/device/slice';
import { shareCurrentLocation } from '../../../features/address/shareCurrentLocation';
import { selectFinalLegGuidance } from '../../../features/guidance/slice';
import { selectJourney } from '../../../features/journey/slice';
import { selectPlaceDetails } from '../../../features/placeDetails/slice';
import {
  loadPlaceDetails,
  openContact,
} from '../../../features/placeDetails/thunks';
import {
  selectRouteOptions,
  selectSelectedRoute,
} from '../../../features/routeOptions/slice';
import {
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from '../../../features/savedPlaces/slice';
import { sharePlace } from '../../../features/savedPlaces/thunks';
import { declineSlots } from '../failures';
import { askForConfirmation } from '../questions';
import {
  TurnError,
  updateDialogue,
  waitForResult,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { describePlaces } from './placeAnswers';
import { withPlace } from './resolvePlace';
import { isAboutOfferedRoute } from './routeOffers';

/** Returns the cached details when the request fails, so that a journey's destination is known offline. */
async function findDetails(place: Place, turn: Turn) {
  const { errorCode } = await waitForResult(
    turn,
    turn.dispatch(loadPlaceDetails(place.id))
  );
  const details = selectPlaceDetails(turn.getState(), place);
  return { details: details && { ...details, name: place.name }, errorCode };
}

/** A place that is no longer mapped has no details. */
async function requireDetails(place: Place, turn: Turn): Promise<PlaceDetails> {
  const { details, errorCode } = await findDetails(place, turn);
  if (!details && errorCode && errorCode !== 'not_found')
    throw new TurnError(errorCode);
  return details ?? place;
}

/** Adds the address, the entrance, the opening status and the user's note to the place's position. */
async function summarizePlace(place: Place, turn: Turn): Promise<Answer> {
  const { format, getState, t } = turn;
  const answer = await describePlaces(
    [{ ...place, schedule: undefined }],
    turn
  );
  const { details } = await findDetails(place, turn);
  const context = createHoursContext(details, turn.getWallTimeMs(), format);
  const period = findPeriod(details?.schedule, context.wallTimeMs);
  const entrance = details?.entrance && formatEntrance(details, t);
  const record = selectSavedPlaceByPlaceId(getState(), place.id);
  return {
    ...answer,
    text: joinSentences([
      answer.text,
      place.address ? getDistinctAddress(place) : t('voice.places.noAddress'),
      entrance?.title,
      entrance?.subtitle,
      period && formatSpokenStatus(place, period, context.wallTimeMs, context),
      record && formatArrivalNotes(record, t),
    ]),
  };
}

/** Returns null unless an offered route, or the final walk of the journey, leads to `place`. */
function findArrivalMs(place: Place, turn: Turn): number | null {
  const state = turn.getState();
  const route = selectSelectedRoute(state);
  if (
    route &&
    isAboutOfferedRoute(turn) &&
    selectRouteOptions(state).destination?.id === place.id
  )
    return estimateArrivalMs(route, turn.getWallTimeMs());
  const walk = selectFinalLegGuidance(state);
  return walk && selectJourney(state).destination?.id === place.id
    ? turn.getWallTimeMs() + getRemainingWalk(walk).durationSec * 1000
    : null;
}

/** "Tomorrow at 9" is answered for both of its readings. */
function formatRequestedHours(
  details: PlaceDetails,
  { slots }: VoiceRequest,
  arrivalMs: number | null,
  turn: Turn
): string {
  const context = createHoursContext(
    details,
    turn.getWallTimeMs(),
    turn.format
  );
  const { timeZone, wallTimeMs } = context;
  if (!details.schedule || !hasAnySlot(slots, TIME_SLOTS))
    return formatSpokenHours(details, arrivalMs ?? wallTimeMs, context);
  const formatHours = hasAnySlot(slots, ['time', 'delayMinutes'])
    ? formatSpokenHours
    : formatSpokenDayHours;
  return (
    joinSentences(
      listSpokenTimes(slots, wallTimeMs, timeZone).map(timeMs =>
        formatHours(details, timeMs, context)
      )
    ) || turn.t('voice.transit.timePassed')
  );
}

/** A synthesizer reads an unbroken number as a quantity, so its digits are separated. */
function separateDigits(phone: string): string {
  return phone
    .replace(/[\s().-]+/g, ', ')
    .replace(/\d(?=\d)/g, '$& ')
    .replace(/^, /, '');
}

/** States the number or the site, and opens it after a confirmation. */
async function contactPlace(
  place: Place,
  { isConfirmed, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { dispatch, getState, t } = turn;
  const type = slots.detail === 'website' ? 'website' : 'phone';
  const value = (await requireDetails(place, turn))[type];
  if (!value)
    return {
      place,
      text: t(`place.spokenContact.${type}.missing`, { name: place.name }),
    };

  const text = t(`place.spokenContact.${type}.answer`, {
    name: formatDestination(place, t),
    value:
      type === 'phone' ? separateDigits(value) : formatContact(type, value),
  });
  if (!selectIsVisible(getState()))
    return {
      place,
      text: joinSentences([text, t(`place.spokenContact.${type}.unlock`)]),
    };
  if (!isConfirmed)
    return {
      place,
      title: place.name,
      ...askForConfirmation(
        t(`place.spokenContact.${type}.question`),
        { intent: 'describe_place', slots: { detail: type }, place },
        text
      ),
    };
  return toFailure(await dispatch(openContact(type, value)));
}

function toFailure(text: string | null): Answer | null {
  return text === null ? null : { failure: 'unavailable', text };
}

const describePlace = withPlace(async (place, request, turn) => {
  const { detail, isArrivalTime } = request.slots;
  if (!detail) return summarizePlace(place, turn);
  if (detail !== 'hours') return contactPlace(place, request, turn);
  const arrivalMs = isArrivalTime ? findArrivalMs(place, turn) : null;
  if (isArrivalTime && arrivalMs === null)
    return declineSlots({ ...request, place }, ['isArrivalTime'], turn);
  const details = await requireDetails(place, turn);
  // "What about tomorrow" then refers to these hours.
  turn.dispatch(updateDialogue({ request: { ...request, place } }));
  // A chain's name means its nearest branch, which the address identifies.
  const name = request.slots.destination
    ? formatDestination(place, turn.t)
    : place.name;
  return {
    place,
    title: place.name,
    text: formatRequestedHours({ ...details, name }, request, arrivalMs, turn),
  };
});

const shareNamedPlace = withPlace(async (place, _request, { dispatch }) => {
  await dispatch(sharePlace(place));
  return null;
});

const shareLocationOrPlace: HandleRequest = async (request, turn) => {
  if (!selectIsVisible(turn.getState()))
    return toFailure(turn.t('voice.saved.unlockToShare'));
  const { destination } = request.slots;
  if (destination === 'here')
    return toFailure(await turn.dispatch(shareCurrentLocation()));
  // "Share the dentist" means the user's own dentist, if one is saved, and not the nearest.
  const savedPlaces =
    destination && !request.place
      ? findSavedPlaces(selectSavedPlaces(turn.getState()), destination, {
          allowsPartialMatch: !request.slots.isNearest,
        })
      : [];
  const choices = savedPlaces.map(({ label, place }) =>
    createChoice(label, { ...request, place })
  );
  return choices.length > 1
    ? { text: '', choices, question: { text: turn.t('voice.saved.whichOne') } }
    : shareNamedPlace(choices.at(0)?.request ?? request, turn);
};

export const placeDetailHandlers = {
  describe_place: {
    slots: [...PLACE_SLOTS, 'detail', 'value', 'isArrivalTime', ...TIME_SLOTS],
    handle: (request, turn) =>
      request.slots.value === 'emergency'
        ? toFailure(turn.t('voice.unsupported.emergencyCall'))
        : describePlace(request, turn),
  },
  share_place: { slots: PLACE_SLOTS, handle: shareLocationOrPlace },
} satisfies IntentHandlers;
