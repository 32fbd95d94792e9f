import type { Place, Route } from '@shoreline/shared';
import { isRideMissed } from '../../../domain/routes/rideTiming';
import {
  isEquivalentRoute,
  isRouteStale,
} from '../../../domain/routes/staleness';
import {
  selectCurrentFix,
  selectIsVisible,
  selectWallTimeMs,
} from '../../core/device/slice';
import { waitForCurrentFix } from '../../core/device/thunks';
import { cancelSpeech } from '../../core/speech/thunks';
import { stopReadingRouteSteps } from '../../features/routeOptions/readAloud';
import {
  routeChangeDetected,
  selectIsPreview,
  selectRouteOptions,
  selectSelectedRoute,
} from '../../features/routeOptions/slice';
import {
  loadRoutes,
  ROUTE_OPTIONS_SPEECH_KEY,
  speakRouteError,
  speakSelectedRoute,
} from '../../features/routeOptions/thunks';
import { runWhenEntitled } from '../../features/subscription/runWhenEntitled';
import type { AppThunk } from '../../types';
import { startJourney } from './thunks';

/** Starts the reloaded equivalent of `chosenRoute`, or announces the error or the change. */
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
      errorCode === 'offline' &&
      !isRideMissed(route, selectWallTimeMs(getState()));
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

/** Starts the selected route, after a reload if it is stale. A failure is announced. */
export function startSelectedRoute(): AppThunk<Promise<void>> {
  return runWhenEntitled(async (dispatch, getState) => {
    dispatch(stopReadingRouteSteps());
    dispatch(cancelSpeech(ROUTE_OPTIONS_SPEECH_KEY));
    // A locked phone receives fixes only on request.
    if (!selectIsVisible(getState())) await dispatch(waitForCurrentFix());

    const state = getState();
    const { destination, routeSet } = selectRouteOptions(state);
    const route = selectSelectedRoute(state);
    if (!destination || !routeSet || !route || selectIsPreview(state)) return;
    if (isRouteStale(route, routeSet, selectCurrentFix(state), state.device)) {
      await dispatch(startReloadedRoute(route, destination));
    } else {
      dispatch(startJourney(route, destination));
    }
  });
}
