import {
  formatSpokenDistance,
  formatSpokenDuration,
  type Place,
  type Route,
  type VoiceSlots,
} from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../../domain/routes/formatRouteOptions';
import {
  type RouteErrorCode,
  type TripPlan,
} from '../../../../domain/routes/types';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  formatDayName,
  formatTimeOfDay,
} from '../../../../domain/time/formatTime';
import { findRouteIndex } from '../../../../domain/voice/findRouteIndex';
import { formatDestination } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import type {
  Answer,
  Question,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectAccountSettings } from '../../../core/settings/slice';
import { selectJourneyStatus } from '../../../features/journey/slice';
import { selectClosedWarning } from '../../../features/routeOptions/selectClosedWarning';
import {
  routeSelected,
  selectIsPreview,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../../features/routeOptions/slice';
import { openRouteOptions } from '../../../features/routeOptions/thunks';
import { formatReplaceWarning } from '../../journey/formatReplaceWarning';
import { askForText, askYesOrNo } from '../questions';
import { assertLocationAvailable, waitForResult, type Turn } from '../turn';
import { resolveTime } from './resolveTime';

export function describeMissingRoutes({ t }: Turn): Answer {
  return { failure: 'unavailable', text: t('voice.routes.none') };
}

const START_REQUEST: VoiceRequest = {
  intent: 'start_route',
  slots: {},
  isConfirmed: true,
};
const STEPS_REQUEST: VoiceRequest = { intent: 'read_steps', slots: {} };

/** Describes the selected route, and asks whether to start it or, for a preview, to read its steps. */
export function offerSelectedRoute(turn: Turn, introduction = ''): Answer {
  const { format, getWallTimeMs, getState, t } = turn;
  const route = selectSelectedRoute(getState());
  const { destination } = selectRouteOptions(getState());
  if (!route || !destination) return describeMissingRoutes(turn);

  const isPreview = selectIsPreview(getState());
  const confirmation = isPreview ? STEPS_REQUEST : START_REQUEST;
  const offerKey =
    `voice.routes.${isPreview ? 'previewOffer' : 'startOffer'}` as const;
  const closedWarning = selectClosedWarning(getState(), t);
  const hasAlternatives = selectRoutes(getState()).length > 1;
  const menuItems = [
    createChoice(t(`${offerKey}.action`), confirmation),
    hasAlternatives &&
      createChoice(t('voice.routes.compare'), {
        intent: 'compare_routes',
        slots: {},
      }),
    isPreview &&
      createChoice(t('navigate.routes.fromHereNow'), {
        intent: 'navigate_to',
        slots: {},
        place: destination,
      }),
  ];
  return {
    title: destination.name,
    text: joinSentences([
      introduction,
      // It precedes the summary, because a guidance prompt can interrupt a long answer.
      !isPreview && formatReplaceWarning(getState(), t),
      formatSpokenRoute(route, getWallTimeMs(), format),
      closedWarning?.title,
      closedWarning?.message,
    ]),
    question: {
      text: t(
        `${offerKey}.${hasAlternatives && introduction ? 'orCompare' : 'question'}`
      ),
      confirmation,
    },
    menuItems: menuItems.filter(item => item !== false),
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
  { format, getState, t }: Turn
): Answer {
  const { origin } = selectRouteOptions(getState());
  return {
    failure: 'unavailable',
    text: t(
      'navigate.routes.spokenError',
      formatRouteError(errorCode, place, format, origin)
    ),
    closesOverlay: true,
  };
}

/** Opens Route Options. Resolves to the reason when there is no route. */
export async function loadRoutesTo(
  place: Place,
  turn: Turn,
  plan?: TripPlan
): Promise<Answer | null> {
  if (!plan?.origin) assertLocationAvailable(turn);
  const { errorCode } = await waitForResult(
    turn,
    turn.dispatch(openRouteOptions(place, plan))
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

function formatTripPlan(
  place: Place,
  { format, getState, getWallTimeMs, t }: Turn
): string {
  const { origin, time } = selectRouteOptions(getState());
  const destination = formatDestination(place, t);
  return joinSentences([
    origin
      ? t('voice.routes.between', {
          origin: formatDestination(origin, t),
          destination,
        })
      : t('voice.routes.destination', { name: destination }),
    time &&
      t(`voice.routes.${time.type}`, {
        time: formatTimeOfDay(time.timeMs, format),
        day: formatDayName(time.timeMs, getWallTimeMs(), format),
      }),
  ]);
}

/** Offers the selected route with its destination, origin and time. */
export function repeatOffer(turn: Turn): Answer {
  const { destination } = selectRouteOptions(turn.getState());
  return destination
    ? offerSelectedRoute(turn, formatTripPlan(destination, turn))
    : describeMissingRoutes(turn);
}

function offerStairAvoidance(place: Place, { t }: Turn): Answer {
  return askYesOrNo(
    t('voice.routes.confirmAvoidStairs'),
    { intent: 'set_avoid_stairs', slots: { value: 'on' }, place },
    t('voice.routes.usualHaveStairs')
  );
}

export async function offerRoutes(
  place: Place,
  slots: VoiceSlots,
  turn: Turn,
  plan?: TripPlan
): Promise<Answer> {
  const failure = await loadRoutesTo(place, turn, plan);
  if (failure) return failure;
  const { mode, routeLabel } = slots;
  const hasMode = applyRouteSelection({ mode }, turn);
  const hasLabel = applyRouteSelection({ mode, routeLabel }, turn);
  const { routePreferences } = selectAccountSettings(turn.getState());
  // Only the setting makes the planner take a station's elevators, and re-routes keep it.
  if (
    hasMode &&
    !hasLabel &&
    routeLabel === 'no_stairs' &&
    !routePreferences.avoidStairs
  )
    return offerStairAvoidance(place, turn);
  return offerSelectedRoute(
    turn,
    joinSentences([
      formatTripPlan(place, turn),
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

/** Offers routes from the origin and at the time that `request` names. */
export async function planTrip(
  place: Place,
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { anchors, slots } = request;
  const origin = anchors?.origin ?? null;
  const { time, delayMinutes, dayOffset, weekday, dayPeriod } = slots;
  if (!time && delayMinutes === undefined) {
    const isLater = dayOffset || weekday !== undefined || dayPeriod;
    return isLater
      ? askForText(turn.t('voice.routes.whatTime'), {
          request: { ...request, place },
          slotName: 'time',
        })
      : offerRoutes(place, slots, turn, { origin, time: null });
  }
  const timeMs = await resolveTime({ ...request, place }, place, turn);
  if (typeof timeMs !== 'number') return timeMs;
  const type = slots.isArrivalTime ? 'arriveBy' : 'departAt';
  return offerRoutes(place, slots, turn, { origin, time: { type, timeMs } });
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
      dialogue.place?.id === destination?.id)
  );
}

/** True when the last answer offered routes, rather than places or stops. */
export function isChoosingRoute({ dialogue: { answer } }: Turn): boolean {
  return (
    answer?.question?.confirmation?.intent === 'start_route' ||
    answer?.question?.confirmation?.intent === 'read_steps' ||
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
