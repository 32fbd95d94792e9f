import {
  formatCrossingSummary,
  formatRouteTitle,
  formatWrittenDuration,
  type Place,
  type Route,
  type VoiceSlots,
} from '@shoreline/shared';
import { getDistinctAddress } from '../../../domain/places/formatPlaces';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../domain/routes/formatRouteOptions';
import { joinSentences } from '../../../domain/voice/formatAnswer';
import { findRouteIndex } from '../../../domain/voice/findRouteIndex';
import { createChoice } from '../../../domain/voice/menuItems';
import type { Answer, Choice, VoiceRequest } from '../../../domain/voice/types';
import { selectJourney } from '../../journey/slice';
import { readRouteSteps } from '../../routeOptions/readAloud';
import {
  routeSelected,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../routeOptions/slice';
import {
  openRouteOptions,
  startSelectedRoute,
} from '../../routeOptions/thunks';
import { selectIsJourneyInProgress } from '../journeySelectors';
import { waitForResult, type IntentHandlers, type Turn } from '../turn';
import { resumeActivity } from './journey';

function describeMissingRoutes({ t }: Turn): Answer {
  return { failure: 'unavailable', text: t('voice.routes.none') };
}

function createRouteChoice(
  route: Route,
  request: VoiceRequest,
  { format, getNowMs, t }: Turn
): Choice {
  return {
    title: formatRouteTitle(route, format),
    subtitle: `${formatWrittenDuration(route.durationSec, t)} · ${formatCrossingSummary(route, format)}`,
    spokenText: formatSpokenRoute(route, getNowMs(), format),
    request,
  };
}

/** Describes the selected route and asks whether to start it. */
function offerSelectedRoute(turn: Turn, introduction = ''): Answer {
  const { format, getNowMs, getState, t } = turn;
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
      formatSpokenRoute(route, getNowMs(), format),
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
function applyRouteSelection(
  slots: VoiceSlots,
  { dispatch, getState }: Turn
): boolean {
  const index = findRouteIndex(selectRoutes(getState()), slots);
  if (index !== null) dispatch(routeSelected(index));
  return index !== -1;
}

/** Opens Route Options. Resolves to the reason when there is no route. */
async function loadRoutesTo(place: Place, turn: Turn): Promise<Answer | null> {
  const { errorCode } = await waitForResult(
    turn,
    turn.dispatch(openRouteOptions(place))
  );
  return (
    errorCode && {
      failure: 'unavailable',
      text: turn.t(
        'navigate.routes.spokenError',
        formatRouteError(errorCode, place, turn.format)
      ),
      closesOverlay: true,
    }
  );
}

export async function offerRoutes(
  place: Place,
  { mode }: VoiceSlots,
  turn: Turn
): Promise<Answer> {
  const failure = await loadRoutesTo(place, turn);
  if (failure) return failure;
  const hasRequestedRoute = applyRouteSelection({ mode }, turn);
  const name = [place.name, getDistinctAddress(place)]
    .filter(Boolean)
    .join(', ');
  return offerSelectedRoute(
    turn,
    joinSentences([
      turn.t('voice.routes.destination', { name }),
      !hasRequestedRoute &&
        turn.t(
          mode === 'walk' ? 'voice.routes.noWalk' : 'voice.routes.noTransit'
        ),
    ])
  );
}

/** True when the last answer offered routes, rather than places or stops. */
export function isChoosingRoute({ dialogue: { answer } }: Turn): boolean {
  return (
    answer?.question?.confirmation?.intent === 'start_route' ||
    answer?.choices?.[0].request.intent === 'choose'
  );
}

async function compareRoutes(
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { getState, t } = turn;
  const { destination } = selectJourney(getState());
  // The stored routes start where the journey did.
  if (
    destination &&
    selectIsJourneyInProgress(getState()) &&
    !isChoosingRoute(turn)
  ) {
    const failure = await loadRoutesTo(destination, turn);
    if (failure) return failure;
  }
  const routes = selectRoutes(getState());
  if (routes.length < 2)
    return offerSelectedRoute(turn, t('voice.routes.onlyOne'));
  return {
    text: t('voice.routes.count', { count: routes.length }),
    choices: routes.map((route, index) =>
      createRouteChoice(
        route,
        { intent: 'choose', slots: { ordinal: index + 1 } },
        turn
      )
    ),
    question: { text: t('voice.choices.whichOne') },
    closesOverlay: true,
  };
}

function describeMissingChoice({ dialogue, t }: Turn): Answer {
  return {
    failure: 'unavailable',
    text: t('voice.choices.noMatch'),
    question: dialogue.answer?.question,
  };
}

function chooseRoute({ slots }: VoiceRequest, turn: Turn): Answer {
  if (turn.dialogue.answer?.choices && !isChoosingRoute(turn))
    return describeMissingChoice(turn);
  if (!selectSelectedRoute(turn.getState())) return describeMissingRoutes(turn);
  return applyRouteSelection(slots, turn)
    ? offerSelectedRoute(turn)
    : describeMissingChoice(turn);
}

async function startRoute(
  { isConfirmed, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { dialogue, dispatch, getState } = turn;
  if (!isConfirmed && !isChoosingRoute(turn)) {
    if (selectIsJourneyInProgress(getState())) return resumeActivity(turn);
    const { destination } = selectRouteOptions(getState());
    const place = dialogue.place ?? destination;
    if (!place) return describeMissingRoutes(turn);
    // A route that has not just been shown or spoken is offered first.
    if (
      dialogue.place?.id !== destination?.id ||
      !selectSelectedRoute(getState())
    )
      return offerRoutes(place, slots, turn);
  }
  if (!applyRouteSelection(slots, turn)) return describeMissingChoice(turn);
  void dispatch(startSelectedRoute());
  return null;
}

function readSteps(_request: VoiceRequest, turn: Turn): Answer | null {
  if (!selectSelectedRoute(turn.getState())) return describeMissingRoutes(turn);
  turn.dispatch(readRouteSteps());
  return null;
}

export const routeHandlers = {
  compare_routes: compareRoutes,
  choose: chooseRoute,
  start_route: startRoute,
  read_steps: readSteps,
} satisfies IntentHandlers;
