import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { SwitchOffCause } from '../../../domain/explore/exploreMachine';
import { filterPlacesByGroups } from '../../../domain/explore/nearbyPlaces';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectIsSignedIn } from '../../core/session/slice';
import { selectAccountSettings } from '../../core/settings/slice';
import type { RootState } from '../../types';
import { selectIsEntitled, selectSubscription } from '../subscription/slice';
import { selectIsExploreEnabled, selectPlaceArea } from './slice';

export const selectExploreCategories = (state: RootState) =>
  selectAccountSettings(state).exploreCategories;

/** The prefetched places in the selected categories. */
export const selectFilteredPlaces = createSelector(
  [
    (state: RootState) => selectPlaceArea(state).result,
    selectExploreCategories,
  ],
  (area, groups) => filterPlacesByGroups(area?.data ?? [], groups)
);

/** The condition that disables Explore. Null when there is none, or while the subscription status is unknown. */
export function selectUnavailableCause(
  state: RootState
): SwitchOffCause | null {
  if (!selectIsSignedIn(state)) return 'signOut';
  if (selectSubscription(state) && !selectIsEntitled(state))
    return 'subscription';
  return selectIsPermissionGranted(state, 'location') ? null : 'location';
}

/** Returns whether Explore is on, and anything that keeps it from announcing places. */
export function formatExploreStatus(state: RootState, t: TFunction): string {
  const cause = selectUnavailableCause(state);
  if (cause) return t(`explore.switchOff.${cause}`);
  if (!selectIsExploreEnabled(state)) return t('explore.status.off');
  if (selectExploreCategories(state).length === 0)
    return t('explore.status.onWithoutCategories');
  return t(
    selectIsPermissionGranted(state, 'backgroundLocation')
      ? 'explore.status.on'
      : 'explore.status.onUntilLocked'
  );
}
