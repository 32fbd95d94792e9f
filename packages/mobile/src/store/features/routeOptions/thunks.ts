import { nanoid } from '@reduxjs/toolkit';
import { toCoordinates, type Place } from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../domain/routes/formatRouteOptions';
import {
  ROUTE_ERROR_CODES,
  type RouteErrorCode,
  type RouteSet,
} from '../../../domain/routes/types';
import { getErrorCode } from '../../../services/RequestError';
import { fetchRoutes } from '../../../services/routes';
import { selectWallTimeMs } from '../../core/device/slice';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { checkPermissions } from '../../core/permissions/thunks';
import type { RequestOutcome } from '../../core/remoteResult';
import {
  selectAccountSettings,
  selectFormatContext,
} from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { stopReadingRouteSteps } from './readAloud';
import {
  destinationChosen,
  routeRequestFailed,
  routeRequestStarted,
  routeRequestSucceeded,
  selectRouteOptions,
  selectSelectedRoute,
} from './slice';

export const ROUTE_OPTIONS_SPEECH_KEY = 'routeOptions';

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
    // On iOS, a permission can change in a system prompt that the app does not observe.
    void dispatch(checkPermissions());
    navigator.openScreen('RouteOptions');
    return dispatch(loadRoutes(destination));
  };
}

function speakOutcome(text: string): AppThunk {
  return speakText({
    text,
    priority: 'answer',
    key: ROUTE_OPTIONS_SPEECH_KEY,
    interruptsSameKey: true,
  });
}

export function speakRouteError(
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

export function speakSelectedRoute(
  messageName: 'spokenChange' | 'spokenUpdate'
): AppThunk {
  return (dispatch, getState, { t }) => {
    const state = getState();
    const route = selectSelectedRoute(state);
    if (!route) return;
    const summary = formatSpokenRoute(
      route,
      selectWallTimeMs(state),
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
