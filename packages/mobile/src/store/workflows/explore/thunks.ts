import {
  listNearbyPlaces,
  type NearbyPlace,
} from '../../../domain/explore/nearbyPlaces';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { loadPlaceArea } from '../../features/explore/thunks';
import { selectKnownPlaces } from './selectors';

/** Resolves to the places of every category around the user, nearest first. Offline, it uses the stored area. */
export function loadNearbyPlaces() {
  return loadAtCurrentFix<NearbyPlace[]>(fix => async (dispatch, getState) => {
    const { area, errorCode } = await dispatch(loadPlaceArea(fix));
    if (!area) return { data: null, errorCode };
    const data = listNearbyPlaces(selectKnownPlaces(getState()), fix);
    return { data, errorCode: null };
  });
}
