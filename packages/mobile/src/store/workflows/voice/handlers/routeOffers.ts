import {
  formatSpokenDistance,
  formatSpokenDuration,
  toCoordinates,
  type Place,
  type Route,
  type VoiceSlots,
} from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../../domain/routes/formatRouteOptions';
import {
  ROUTE_ERROR_CODES,
  type RouteErrorCode,
} from '../../../../domain/routes/types';
import { joinSentences } from '../../../../domain/speech/speechText';
import { findRouteIndex } from '../../../../domain/voice/findRouteIndex';
import { formatDestination } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import type {
  Answer,
  Question,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { getErrorCode } from '../../../../services/RequestError';
import { fetchRoutes } from '../../../../services/routes';
import { selectAccountSettings } from '../../../core/settings/slice';
import {
  selectIsJourneyInProgress,
  selectJourneyStatus,
} from '../../../features/journey/slice';
import {
  routeSelected,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../../features/routeOptions/slice';
import { openRouteOptions } from '../../../features/routeOptions/thunks';
import { assertLocationAvailable, waitForResult, type Turn } from '../turn';

export function describeMissingRoutes({ t }: Turn): Answer {
  return { failure: 'unavailable', text: t('voice.routes.none') };
}

/** Describes the selected route and asks whether to start it. */
export function offerSelectedRoute(turn: Turn, introduction = ''): Answer {
  const { format, getWallTimeMs, getState, t } = turn;
  const route = selectSelectedRoute(getState());
  const { destination } = selectRouteOptions(getState());
  if (!route || !destination) return describeMissingRoutes(turn);

  const confirmation: VoiceRequest = {
    intent: 'start_route',
    slots: {},
    isConfirmed: true,
  };
  const hasAlternatives = selectRoutes(getState()).length > 1;
  return {
    title: destination.name,
    text: joinSentences([
      introduction,
      formatSpokenRoute(route, getWallTimeMs(), format),
      selectIsJourneyInProgress(getState()) &&
        t('voice.routes.replacesJourney'),
    ]),
    question: {
      text: t(
        hasAlternatives && introduction
          ? 'voice.routes.startOrCompare'
          : 'voice.routes.confirmStart'
      ),
      confirmation,
    },
    menuItems: [
      createChoice(t('voice.routes.start'), confirmation),
      ...(hasAlternatives
        ? [
            createChoice(t('voice.routes.compare'), {
              intent: 'compare_routes',
              slots: {},
            }),
          ]
        : []),
    ],
    closesOverlay: true,
  };
}

/** Returns false, and keeps the selection, when `slots` describe a route that does not exist. */
export function applyRouteSelection(
  slots: VoiceSlots,
  { dispatch, getState }: Turn
): boolean {
  const index = findRouteIndex(selectRoutes(getState()), slots);
  if (index !== null) dispatch(routeSelected(index));
  return index !== -1;
}

function describeRouteError(
  errorCode: RouteErrorCode,
  place: Place,
  { format, t }: Turn
): Answer {
  return {
    failure: 'unavailable',
    text: t(
      'navigate.routes.spokenError',
      formatRouteError(errorCode, place, format)
    ),
    closesOverlay: true,
  };
}

/** Opens Route Options. Resolves to the reason when there is no route. */
export async function loadRoutesTo(
  place: Place,
  turn: Turn
): Promise<Answer | null> {
  assertLocationAvailable(turn);
  const { errorCode } = await waitForResult(
    turn,
    turn.dispatch(openRouteOptions(place))
  );
  return errorCode && describeRouteError(errorCode, place, turn);
}

/** Returns null when one of `routes` fits `slots`. */
function formatRouteMismatch(
  routes: Route[],
  { mode, routeLabel }: VoiceSlots,
  { t }: Turn
): string | null {
  if (findRouteIndex(routes, { mode, routeLabel }) !== -1) return null;
  if (mode && findRouteIndex(routes, { mode }) === -1)
    return mode === 'walk'
      ? t('voice.routes.noWalk')
      : t('voice.routes.noTransit', {
          vehicles: t(`voice.transit.departures.${mode}`),
        });
  return t(
    routeLabel === 'no_stairs'
      ? 'voice.routes.noStepFree'
      : 'voice.routes.noSuchRoute'
  );
}

export async function offerRoutes(
  place: Place,
  slots: VoiceSlots,
  turn: Turn
): Promise<Answer> {
  const failure = await loadRoutesTo(place, turn);
  if (failure) return failure;
  applyRouteSelection({ mode: slots.mode, routeLabel: slots.routeLabel }, turn);
  return offerSelectedRoute(
    turn,
    joinSentences([
      turn.t('voice.routes.destination', {
        name: formatDestination(place, turn.t),
      }),
      formatRouteMismatch(selectRoutes(turn.getState()), slots, turn),
    ])
  );
}

export function askForRouteFromHere(place: Place, { t }: Turn): Question {
  return {
    text: t('voice.routes.fromHere', { name: place.name }),
    confirmation: { intent: 'navigate_to', slots: {}, place },
  };
}

/** Summarizes a route that starts at `origin`, where guidance cannot start. */
export async function previewRoute(
  origin: Place,
  place: Place,
  slots: VoiceSlots,
  turn: Turn
): Promise<Answer> {
  const { format, getState, getWallTimeMs, http, t } = turn;
  let routes: Route[];
  try {
    routes = await fetchRoutes(http, {
      origin: toCoordinates(origin),
      destPlaceId: place.id,
      destination: toCoordinates(place),
      includeTransit: true,
      preferences: selectAccountSettings(getState()).routePreferences,
    });
  } catch (error) {
    const errorCode = ROUTE_ERROR_CODES.find(
      code => code === getErrorCode(error)
    );
    return describeRouteError(errorCode ?? 'internal_error', place, turn);
  }
  const route = routes[findRouteIndex(routes, slots) ?? 0] ?? routes[0];
  return {
    title: place.name,
    place,
    text: joinSentences([
      t('voice.routes.between', {
        origin: formatDestination(origin, t),
        destination: formatDestination(place, t),
      }),
      formatRouteMismatch(routes, slots, turn),
      formatSpokenRoute(route, getWallTimeMs(), format),
    ]),
    question: askForRouteFromHere(place, turn),
  };
}

/** Answers "how long will it take" at an offer, and repeats its question. */
export function describeOfferedLength(turn: Turn): Answer {
  const { format, getState, t } = turn;
  const route = selectSelectedRoute(getState());
  if (!route) return describeMissingRoutes(turn);
  return {
    ...offerSelectedRoute(turn),
    text: t('voice.routes.length', {
      duration: formatSpokenDuration(route.durationSec, t),
      distance: formatSpokenDistance(route.distanceM, format),
    }),
  };
}

/** True when "it" means a route that has been offered and not started. */
export function isAboutOfferedRoute(turn: Turn): boolean {
  const { dialogue, getState } = turn;
  const { destination } = selectRouteOptions(getState());
  return (
    isChoosingRoute(turn) ||
    (selectJourneyStatus(getState()) === 'idle' &&
      selectSelectedRoute(getState()) !== null &&
      dialogue.place?.id === destination?.id &&
      !dialogue.request?.slots.origin)
  );
}

/** True when the last answer offered routes, rather than places or stops. */
export function isChoosingRoute({ dialogue: { answer } }: Turn): boolean {
  return (
    answer?.question?.confirmation?.intent === 'start_route' ||
    answer?.choices?.[0].request.intent === 'choose'
  );
}

export function offerNextRoute(turn: Turn): Answer {
  const { dispatch, getState, t } = turn;
  const routeCount = selectRoutes(getState()).length;
  if (routeCount < 2)
    return offerSelectedRoute(turn, t('voice.routes.onlyOne'));
  dispatch(
    routeSelected(
      (selectRouteOptions(getState()).selectedIndex + 1) % routeCount
    )
  );
  return offerSelectedRoute(turn);
}
