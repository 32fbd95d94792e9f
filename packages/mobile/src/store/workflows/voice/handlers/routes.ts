import {
  formatCrossingSummary,
  formatRouteTitle,
  formatWrittenDuration,
  type Route,
  type VoiceSlotName,
} from '@shoreline/shared';
import { formatSpokenRoute } from '../../../../domain/routes/formatRouteOptions';
import type {
  Answer,
  Choice,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectGuidance } from '../../../features/guidance/slice';
import {
  selectIsJourneyInProgress,
  selectJourney,
} from '../../../features/journey/slice';
import { answerRideQuestion } from '../../../features/ride/thunks';
import { readRouteSteps } from '../../../features/routeOptions/readAloud';
import {
  selectIsPreview,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../../features/routeOptions/slice';
import { startSelectedRoute } from '../../journey/startSelectedRoute';
import { askWhichOne } from '../questions';
import type { HandleRequest, IntentHandlers, Turn } from '../turn';
import { describeNextStep, resumeActivity } from './journey';
import { askWhichListedPlace } from './resolvePlace';
import {
  applyRouteSelection,
  askForRouteFromHere,
  describeMissingRoutes,
  isAboutOfferedRoute,
  isChoosingRoute,
  loadRoutesTo,
  offerRoutes,
  offerSelectedRoute,
  repeatOffer,
} from './routeOffers';

/** True when "the route" means the journey in progress, not one that was just offered. */
function isAboutJourney(turn: Turn): boolean {
  return selectIsJourneyInProgress(turn.getState()) && !isChoosingRoute(turn);
}

function createRouteChoice(
  route: Route,
  request: VoiceRequest,
  { format, getWallTimeMs, t }: Turn
): Choice {
  return {
    title: formatRouteTitle(route, format),
    subtitle: `${formatWrittenDuration(route.durationSec, t)} · ${formatCrossingSummary(route, format)}`,
    spokenText: formatSpokenRoute(route, getWallTimeMs(), format),
    request,
  };
}

async function compareRoutes(
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { getState, t } = turn;
  const { destination } = selectJourney(getState());
  // The stored routes start where the journey did.
  if (destination && isAboutJourney(turn)) {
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

/** The stored routes can lead to another place than the one that the user last heard of. */
function requireCurrentRoutes(handleRequest: HandleRequest): HandleRequest {
  return (request, turn) => {
    const { place } = turn.dialogue;
    const hasRoutes = isAboutJourney(turn) || isAboutOfferedRoute(turn);
    return place && !hasRoutes
      ? { text: '', question: askForRouteFromHere(place, turn) }
      : handleRequest(request, turn);
  };
}

const chooseOption: HandleRequest = (request, turn) => {
  const { answer } = turn.dialogue;
  if (request.rideReport) {
    turn.dispatch(answerRideQuestion(request.rideReport));
    return null;
  }
  if (request.choices)
    return {
      ...askWhichOne(request.choices, turn),
      isPlaceList: answer?.isPlaceList,
    };
  // `interpretReply` resolves "the nearest one" whenever the distances are known.
  if (request.slots.isNearest)
    return {
      ...describeMissingChoice(turn),
      text: turn.t('voice.choices.noNearest'),
    };
  if (request.slots.destination || (answer?.choices && !isChoosingRoute(turn)))
    return describeMissingChoice(turn);
  return requireCurrentRoutes(chooseRoute)(request, turn);
};

async function chooseRoute(request: VoiceRequest, turn: Turn): Promise<Answer> {
  const { slots } = request;
  const { destination } = selectJourney(turn.getState());
  if (destination && isAboutJourney(turn))
    return slots.ordinal === undefined
      ? offerRoutes(destination, slots, turn)
      : compareRoutes(request, turn);
  if (!selectSelectedRoute(turn.getState())) return describeMissingRoutes(turn);
  return applyRouteSelection(slots, turn)
    ? offerSelectedRoute(turn)
    : describeMissingChoice(turn);
}

async function startRoute(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { isConfirmed, slots } = request;
  const { dialogue, dispatch, getState } = turn;
  if (request.place) return offerRoutes(request.place, slots, turn);
  if (!isConfirmed && !isChoosingRoute(turn)) {
    if (selectIsJourneyInProgress(getState())) return resumeActivity(turn);
    if (!dialogue.place && dialogue.placeList)
      return askWhichListedPlace(request, turn);
    const { destination } = selectRouteOptions(getState());
    const place = dialogue.place ?? destination;
    if (!place) return describeMissingRoutes(turn);
    // A route that has not just been shown or spoken is offered first.
    if (!isAboutOfferedRoute(turn)) return offerRoutes(place, slots, turn);
  }
  if (!applyRouteSelection(slots, turn)) return describeMissingChoice(turn);
  const previewedPlace =
    selectIsPreview(getState()) && selectRouteOptions(getState()).destination;
  if (previewedPlace)
    return {
      text: turn.t('voice.routes.previewOnly'),
      question: askForRouteFromHere(previewedPlace, turn),
    };
  // Only the offer of a single route says that it replaces the journey.
  const hasOffer =
    isConfirmed ||
    (!dialogue.isAnswerStale &&
      dialogue.answer?.question?.confirmation?.intent === 'start_route');
  if (selectIsJourneyInProgress(getState()) && !hasOffer)
    return repeatOffer(turn);
  void dispatch(startSelectedRoute());
  return null;
}

function describeRoute(_request: VoiceRequest, turn: Turn): Answer {
  const route = selectGuidance(turn.getState())?.route;
  if (!isAboutJourney(turn)) return offerSelectedRoute(turn);
  if (!route) return describeNextStep(turn);
  return {
    text: turn.t('voice.routes.wholeWalk', {
      summary: formatSpokenRoute(route, turn.getWallTimeMs(), turn.format),
    }),
  };
}

function readSteps(_request: VoiceRequest, turn: Turn): Answer | null {
  // The stored steps begin behind the user, and predate any reroute.
  if (isAboutJourney(turn)) return describeNextStep(turn);
  if (!selectSelectedRoute(turn.getState())) return describeMissingRoutes(turn);
  turn.dispatch(readRouteSteps());
  return null;
}

const ROUTE_SLOTS: VoiceSlotName[] = ['ordinal', 'mode', 'routeLabel', 'value'];

export const routeHandlers = {
  compare_routes: { handle: requireCurrentRoutes(compareRoutes) },
  choose: {
    slots: [...ROUTE_SLOTS, 'isNearest', 'destination'],
    handle: chooseOption,
  },
  start_route: { slots: ROUTE_SLOTS, handle: startRoute },
  describe_route: { handle: requireCurrentRoutes(describeRoute) },
  read_steps: { handle: requireCurrentRoutes(readSteps) },
} satisfies IntentHandlers;
