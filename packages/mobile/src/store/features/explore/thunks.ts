import {
  categoryGroupSchema,
  toCoordinates,
  type CategoryGroup,
  type Coordinates,
  type Place,
  type StreetMap,
} from '@shoreline/shared';
import {
  AREA_RADIUS_M,
  isCoveredByArea,
  listNearbyPlaces,
  mergeSavedPlaces,
  needsNewArea,
  type NearbyPlace,
  type PlaceArea,
} from '../../../domain/explore/nearbyPlaces';
import { fetchNearbyPlaces } from '../../../services/places';
import type { RequestErrorCode } from '../../../services/RequestError';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { waitForState } from '../../core/observeState';
import { loadRemoteResult, type RequestOutcome } from '../../core/remoteResult';
import { accountSettingsChanged } from '../../core/settings/slice';
import type { AppThunk } from '../../types';
import { runWhenEntitled } from '../subscription/runWhenEntitled';
import { selectExploreCategories, selectUnavailableCause } from './selectors';
import { sendExploreEvent } from './sendExploreEvent';
import { placeAreaSlice, selectPlaceArea } from './slice';

function enableExplore(): AppThunk {
  return (dispatch, getState) => {
    if (!selectUnavailableCause(getState()))
      dispatch(sendExploreEvent({ type: 'enabled' }));
  };
}

export function setExploreEnabled(isEnabled: boolean): AppThunk {
  return dispatch => {
    if (isEnabled) void dispatch(runWhenEntitled(enableExplore()));
    else dispatch(sendExploreEvent({ type: 'disabled' }));
  };
}

export function setExploreCategory(
  changedGroup: CategoryGroup,
  isSelected: boolean
): AppThunk {
  return (dispatch, getState) => {
    const selectedGroups = selectExploreCategories(getState());
    const exploreCategories = categoryGroupSchema.options.filter(group =>
      group === changedGroup ? isSelected : selectedGroups.includes(group)
    );
    dispatch(accountSettingsChanged({ exploreCategories }));
  };
}

/** Requests the area around `origin`, unless a request is in progress or the stored area suffices. */
export function refreshPlaceArea(origin: Coordinates): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { result, requestId, errorCode } = selectPlaceArea(getState());
    const isNeeded =
      errorCode !== null ||
      needsNewArea(result, origin, platform.clock.getNowMs());
    if (requestId !== null || !isNeeded) return;
    void dispatch(
      loadRemoteResult(placeAreaSlice, toCoordinates(origin), http =>
        fetchNearbyPlaces(http, origin, AREA_RADIUS_M)
      )
    );
  };
}

/** Waits until the stored area covers `origin`. `area` is null when it does not, and cannot be loaded. */
function loadPlaceArea(
  origin: Coordinates
): AppThunk<Promise<{ area: PlaceArea | null; errorCode: RequestErrorCode }>> {
  return async dispatch => {
    dispatch(refreshPlaceArea(origin));
    const { result, errorCode } = selectPlaceArea(
      await dispatch(
        waitForState(state => selectPlaceArea(state).requestId === null)
      )
    );
    const isUsable =
      errorCode === null || (result && isCoveredByArea(result, origin));
    return {
      area: isUsable ? result : null,
      errorCode: errorCode ?? 'internal_error',
    };
  };
}

/** Resolves to the places of every category around the user, `savedPlaces` included, nearest first. Offline, it uses the stored area. */
export function loadNearbyPlaces(savedPlaces: Place[] = []) {
  return loadAtCurrentFix<NearbyPlace[]>(fix => async dispatch => {
    const { area, errorCode } = await dispatch(loadPlaceArea(fix));
    if (!area) return { data: null, errorCode };
    const places = mergeSavedPlaces(area.data.places, savedPlaces);
    return { data: listNearbyPlaces(places, fix), errorCode: null };
  });
}

/** Resolves to the streets around `origin`. Offline, it uses the stored area. */
export function loadStreetMap(
  origin: Coordinates
): AppThunk<Promise<RequestOutcome<StreetMap>>> {
  return async dispatch => {
    const { area, errorCode } = await dispatch(loadPlaceArea(origin));
    const data = area?.data.streets;
    return data ? { data, errorCode: null } : { data: null, errorCode };
  };
}
