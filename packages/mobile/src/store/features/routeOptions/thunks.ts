import { nanoid } from '@reduxjs/toolkit';
import { toCoordinates, type Place } from '@shoreline/shared';
import {
  formatRouteError,
  formatSpokenRoute,
} from '../../../domain/routes/formatRouteOptions';
import {
  isDeadlinePassed,
  toRequestTime,
  toRouteOption,
} from '../../../domain/routes/tripPlan';
import {
  HERE_AND_NOW,
  ROUTE_ERROR_CODES,
  type RouteErrorCode,
  type RouteSet,
  type TripPlan,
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
import { timeZoneReceived } from '../../core/settings/timeZoneSlice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { loadPlaceDetails } from '../placeDetails/thunks';
import { stopReadingRouteSteps } from './readAloud';
import {
  destinationChosen,
  routeRequestFailed,
  routeRequestStarted,
  routeRequestSucceeded,
  selectRouteOptions,
  selectSelectedRoute,
  tripPlanChanged,
} from './slice';

export const ROUTE_OPTIONS_SPEECH_KEY = 'routeOptions';

type RouteSetOutcome = RequestOutcome<RouteSet, RouteErrorCode>;

function fetchRouteSet(destination: Place): AppThunk<Promise<RouteSetOutcome>> {
  return async (dispatch, getState, { http, platform }) => {
    const plan = selectRouteOptions(getState());
    const wallTimeMs = platform.clock.getWallTimeMs();
    if (isDeadlinePassed(plan, wallTimeMs))
      return { data: null, errorCode: 'arrival_too_soon' };
    if (!plan.origin && !selectIsPermissionGranted(getState(), 'location'))
      return { data: null, errorCode: 'no_permission' };
    const start = plan.origin ?? (await dispatch(waitForCurrentFix()));
    if (!start) return { data: null, errorCode: 'no_location' };

    const origin = toCoordinates(start);
    try {
      const response = await fetchRoutes(http, {
        origin,
        originPlaceId: plan.origin?.id,
        destPlaceId: destination.id,
        destination: toCoordinates(destination),
        includeTransit: true,
        preferences: selectAccountSettings(getState()).routePreferences,
        ...toRequestTime(plan, wallTimeMs),
      });
      dispatch(timeZoneReceived(response[0].timeZone));
      const routes = response.map(route => toRouteOption(route, plan));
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
    // The hours arrive with the routes, so that no route is offered before its warning.
    const [outcome] = await Promise.all([
      dispatch(fetchRouteSet(destination)),
      dispatch(loadPlaceDetails(destination.id)),
    ]);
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
  destination: Place,
  plan = HERE_AND_NOW
): AppThunk<Promise<RouteSetOutcome>> {
  return (dispatch, _getState, { navigator }) => {
    dispatch(destinationChosen(destination));
    dispatch(tripPlanChanged(plan));
    // On iOS, a permission can change in a system prompt that the app does not observe.
    void dispatch(checkPermissions());
    navigator.openScreen('RouteOptions');
    return dispatch(loadRoutes(destination));
  };
}

/** Returns to Route Options, with the routes of another origin or time. */
export function changeTripPlan(changes: Partial<TripPlan>): AppThunk {
  return (dispatch, getState, { navigator }) => {
    const { destination } = selectRouteOptions(getState());
    if (!destination) return;
    navigator.openScreen('RouteOptions');
    dispatch(tripPlanChanged(changes));
    void dispatch(loadRoutes(destination));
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
      selectFormatContext(getState(), t),
      selectRouteOptions(getState()).origin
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
