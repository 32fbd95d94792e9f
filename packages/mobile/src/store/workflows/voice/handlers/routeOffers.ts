import type { Place, VoiceSlots } from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../../domain/routes/formatRouteOptions';
import { joinSentences } from '../../../../domain/speech/speechText';
import { findRouteIndex } from '../../../../domain/voice/findRouteIndex';
import { formatDestination } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectIsJourneyInProgress } from '../../../features/journey/slice';
import {
  routeSelected,
  selectRouteOptions,
  selectRoutes,
  selectSelectedRoute,
} from '../../../features/routeOptions/slice';
import { openRouteOptions } from '../../../features/routeOptions/thunks';
import { waitForResult, type Turn } from '../turn';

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

/** Opens Route Options. Resolves to the reason when there is no route. */
export async function loadRoutesTo(
  place: Place,
  turn: Turn
): Promise<Answer | null> {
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
  const name = formatDestination(place, turn.t);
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
