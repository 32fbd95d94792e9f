import {
  categoryGroupSchema,
  toCoordinates,
  type CategoryGroup,
  type Coordinates,
} from '@shoreline/shared';
import {
  AREA_RADIUS_M,
  isCoveredByArea,
  listNearbyPlaces,
  needsNewArea,
  type NearbyPlace,
} from '../../../domain/explore/nearbyPlaces';
import { fetchNearbyPlaces } from '../../../services/places';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { waitForState } from '../../core/observeState';
import { loadRemoteResult } from '../../core/remoteResult';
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

/** Resolves to the places of every category around the user, nearest first. Offline, it uses the stored area. */
export function loadNearbyPlaces() {
  return loadAtCurrentFix<NearbyPlace[]>(fix => async dispatch => {
    dispatch(refreshPlaceArea(fix));
    const { result, errorCode } = selectPlaceArea(
      await dispatch(
        waitForState(state => selectPlaceArea(state).requestId === null)
      )
    );
    const isCovered = result !== null && isCoveredByArea(result, fix);
    if (errorCode !== null && !isCovered) return { data: null, errorCode };
    return { data: listNearbyPlaces(result?.data ?? [], fix), errorCode: null };
  });
}
