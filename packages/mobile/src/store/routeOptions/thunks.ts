import { nanoid } from '@reduxjs/toolkit';
import { toCoordinates, type Place, type Route } from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../domain/routes/formatRouteOptions';
import { isRideMissed } from '../../domain/routes/rideTiming';
import { isEquivalentRoute, isRouteStale } from '../../domain/routes/staleness';
import {
  ROUTE_ERROR_CODES,
  type RouteErrorCode,
  type RouteSet,
} from '../../domain/routes/types';
import { getErrorCode } from '../../services/RequestError';
import { fetchRoutes } from '../../services/routes';
import {
  selectCurrentFix,
  selectIsVisible,
  selectNowMs,
} from '../device/slice';
import { waitForCurrentFix } from '../device/thunks';
import { startJourney } from '../journey/thunks';
import { selectIsPermissionGranted } from '../permissions/slice';
import type { RequestOutcome } from '../remoteResult';
import { selectAccountSettings, selectFormatContext } from '../settings/slice';
import { cancelSpeech, speakText } from '../speech/thunks';
import { runWhenEntitled } from '../subscription/runWhenEntitled';
import type { AppThunk } from '../types';
import { stopReadingRouteSteps } from './readAloud';
import {
  destinationChosen,
  routeChangeDetected,
  routeRequestFailed,
  routeRequestStarted,
  routeRequestSucceeded,
  selectRouteOptions,
  selectSelectedRoute,
} from './slice';

const SPEECH_KEY = 'routeOptions';

type RouteSetOutcome = RequestOutcome<RouteSet, RouteErrorCode>;

function fetchRouteSet(destination: Place): AppThunk<Promise<RouteSetOutcome>> {
  return async (dispatch, getState, { http, platform }) => {
    if (!selectIsPermissionGranted(getState(), 'location'))
      return { data: null, errorCode: 'no_permission' };
    const fix = await dispatch(waitForCurrentFix());
    if (!fix) return { data: null, errorCode: 'no_location' };

    const origin = toCoordinates(fix);
    try {
      const routes = await fetchRoutes(http, {
        origin,
        destPlaceId: destination.id,
        destination: toCoordinates(destination),
        includeTransit: true,
        preferences: selectAccountSettings(getState()).routePreferences,
      });
      const fetchedAtMs = platform.clock.getNowMs();
      return { data: { routes, origin, fetchedAtMs }, errorCode: null };
    } catch (error) {
      const errorCode = ROUTE_ERROR_CODES.find(
        code => code === getErrorCode(error)
      );
      return { data: null, errorCode: errorCode ?? 'internal_error' };
    }
  };
}

/** A request that was cancelled or superseded has `isCurrent` false, and leaves the state unchanged. */
export function loadRoutes(
  destination: Place
): AppThunk<Promise<RouteSetOutcome & { isCurrent: boolean }>> {
  return async (dispatch, getState) => {
    const requestId = nanoid();
    dispatch(routeRequestStarted(requestId));
    const outcome = await dispatch(fetchRouteSet(destination));
    const isCurrent = selectRouteOptions(getState()).requestId === requestId;
    if (isCurrent) {
      dispatch(
        outcome.data
          ? routeRequestSucceeded(outcome.data)
          : routeRequestFailed(outcome.errorCode)
      );
    }
    return { ...outcome, isCurrent };
  };
}

export function openRouteOptions(
  destination: Place
): AppThunk<Promise<RouteSetOutcome>> {
  return (dispatch, _getState, { navigator }) => {
    dispatch(destinationChosen(destination));
    navigator.openScreen('RouteOptions');
    return dispatch(loadRoutes(destination));
  };
}

function speakOutcome(text: string): AppThunk {
  return speakText({
    text,
    priority: 'answer',
    key: SPEECH_KEY,
    interruptsSameKey: true,
  });
}

function speakRouteError(
  errorCode: RouteErrorCode,
  destination: Place
): AppThunk {
  return (dispatch, getState, { t }) => {
    const error = formatRouteError(
      errorCode,
      destination,
      selectFormatContext(getState(), t)
    );
    dispatch(speakOutcome(t('navigate.routes.spokenError', error)));
  };
}

function speakSelectedRoute(
  messageName: 'spokenChange' | 'spokenUpdate'
): AppThunk {
  return (dispatch, getState, { t }) => {
    const state = getState();
    const route = selectSelectedRoute(state);
    if (!route) return;
    const summary = formatSpokenRoute(
      route,
      selectNowMs(state),
      selectFormatContext(state, t)
    );
    dispatch(speakOutcome(t(`navigate.routes.${messageName}`, { summary })));
  };
}

/** Reloads the routes on the user's request, and speaks the outcome. */
export function updateRoutes(destination: Place): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(stopReadingRouteSteps());
    const { errorCode, isCurrent } = await dispatch(loadRoutes(destination));
    if (!isCurrent) return;
    dispatch(
      errorCode
        ? speakRouteError(errorCode, destination)
        : speakSelectedRoute('spokenUpdate')
    );
  };
}

/** Starts the reloaded counterpart of `chosenRoute`, or says why it cannot. */
function startReloadedRoute(
  chosenRoute: Route,
  destination: Place
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { errorCode, isCurrent } = await dispatch(loadRoutes(destination));
    const route = selectSelectedRoute(getState());
    if (!isCurrent || !route) return;

    // Guidance leads back to a cached route without a connection.
    const isCachedRouteUsable =
      errorCode === 'offline' && !isRideMissed(route, selectNowMs(getState()));
    if (errorCode && !isCachedRouteUsable) {
      dispatch(speakRouteError(errorCode, destination));
    } else if (isEquivalentRoute(route, chosenRoute)) {
      dispatch(startJourney(route, destination));
    } else {
      dispatch(routeChangeDetected());
      dispatch(speakSelectedRoute('spokenChange'));
    }
  };
}

/** Starts the selected route, after a reload if it is stale. When it does not start, it says why. */
export function startSelectedRoute(): AppThunk<Promise<void>> {
  return runWhenEntitled(async (dispatch, getState) => {
    dispatch(stopReadingRouteSteps());
    dispatch(cancelSpeech(SPEECH_KEY));
    // A locked phone receives fixes only on request.
    if (!selectIsVisible(getState())) await dispatch(waitForCurrentFix());

    const state = getState();
    const { destination, routeSet } = selectRouteOptions(state);
    const route = selectSelectedRoute(state);
    if (!destination || !routeSet || !route) return;
    if (
      isRouteStale(route, routeSet, selectCurrentFix(state), selectNowMs(state))
    ) {
      await dispatch(startReloadedRoute(route, destination));
    } else {
      dispatch(startJourney(route, destination));
    }
  });
}
