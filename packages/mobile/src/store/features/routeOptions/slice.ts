import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@shoreline/shared';
import { findSimilarRouteIndex } from '../../../domain/routes/staleness';
import { startsHereAndNow } from '../../../domain/routes/tripPlan';
import {
  HERE_AND_NOW,
  type RouteErrorCode,
  type RouteOption,
  type RouteSet,
  type TripPlan,
} from '../../../domain/routes/types';
import { selectWallTimeMs } from '../../core/device/slice';
import type { RootState } from '../../types';

interface RouteOptionsState extends TripPlan {
  destination: Place | null;
  /** It outlives a failed reload. */
  routeSet: RouteSet | null;
  selectedIndex: number;
  /** The id of the load in progress, which includes the wait for a fix. */
  requestId: string | null;
  errorCode: RouteErrorCode | null;
  /** True when Start found different routes, which the user has to review. */
  hasChangedRoutes: boolean;
}

const initialState: RouteOptionsState = {
  ...HERE_AND_NOW,
  destination: null,
  routeSet: null,
  selectedIndex: 0,
  requestId: null,
  errorCode: null,
  hasChangedRoutes: false,
};

const NO_ROUTES: RouteOption[] = [];

export const routeOptionsSlice = createSlice({
  name: 'routeOptions',
  initialState,
  reducers: {
    destinationChosen(_state, { payload: destination }: PayloadAction<Place>) {
      return { ...initialState, destination };
    },
    tripPlanChanged(
      { destination, origin, time },
      { payload: changes }: PayloadAction<Partial<TripPlan>>
    ) {
      return { ...initialState, destination, origin, time, ...changes };
    },
    routeRequestStarted(state, { payload: requestId }: PayloadAction<string>) {
      state.requestId = requestId;
      state.errorCode = null;
      state.hasChangedRoutes = false;
    },
    routeRequestSucceeded(
      state,
      { payload: routeSet }: PayloadAction<RouteSet>
    ) {
      const chosenRoute = state.routeSet?.routes[state.selectedIndex];
      state.selectedIndex = chosenRoute
        ? findSimilarRouteIndex(routeSet.routes, chosenRoute)
        : 0;
      state.routeSet = routeSet;
      state.requestId = null;
    },
    routeRequestFailed(
      state,
      { payload: errorCode }: PayloadAction<RouteErrorCode>
    ) {
      state.errorCode = errorCode;
      state.requestId = null;
    },
    /** Also cancels a Start that is waiting for the response. */
    routeRequestCancelled(state) {
      state.requestId = null;
    },
    routeChangeDetected(state) {
      state.hasChangedRoutes = true;
    },
    /** An index with no route is ignored. */
    routeSelected(state, { payload: index }: PayloadAction<number>) {
      if (state.routeSet?.routes[index]) state.selectedIndex = index;
    },
  },
});

export const {
  destinationChosen,
  routeChangeDetected,
  routeRequestCancelled,
  routeRequestFailed,
  routeRequestStarted,
  routeRequestSucceeded,
  routeSelected,
  tripPlanChanged,
} = routeOptionsSlice.actions;

export const selectRouteOptions = (state: RootState) => state.routeOptions;
export const selectRoutes = (state: RootState) =>
  state.routeOptions.routeSet?.routes ?? NO_ROUTES;
export const selectIsLoadingRoutes = (state: RootState) =>
  state.routeOptions.requestId !== null;

export function selectSelectedRoute(state: RootState): RouteOption | null {
  return selectRoutes(state)[state.routeOptions.selectedIndex] ?? null;
}

/** True when the selected route starts elsewhere or later, so that it cannot be started. */
export function selectIsPreview(state: RootState): boolean {
  const route = selectSelectedRoute(state);
  return (
    route !== null &&
    !startsHereAndNow(route, state.routeOptions, selectWallTimeMs(state))
  );
}
