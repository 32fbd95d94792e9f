import type { TFunction } from 'i18next';
import { isWeakFix } from '../../../domain/explore/exploreMachine';
import type { SwitchOffCause } from '../../../domain/explore/types';
import { getCourseDeg } from '../../../domain/explore/course';
import {
  selectCurrentFix,
  selectHeadingDeg,
  selectNowMs,
} from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectIsSignedIn } from '../../core/session/slice';
import { selectAccountSettings } from '../../core/settings/slice';
import type { RootState } from '../../types';
import { selectIsEntitled, selectSubscription } from '../subscription/slice';
import {
  selectExplore,
  selectIsExploreEnabled,
  selectPlaceArea,
} from './slice';

export const selectExploreCategories = (state: RootState) =>
  selectAccountSettings(state).exploreCategories;

export const selectStreetMap = (state: RootState) =>
  selectPlaceArea(state).result?.data.streets;

/** The measured heading, or else the course that Explore holds. */
export function selectExploreHeadingDeg(state: RootState): number | null {
  return (
    selectHeadingDeg(state) ??
    getCourseDeg(selectExplore(state).track, selectNowMs(state))
  );
}

/** Marks an answer whose directions would be wrong if the user had turned since the last steps. */
export function formatHeldCourseNotice(
  state: RootState,
  t: TFunction
): string | null {
  return selectHeadingDeg(state) === selectExploreHeadingDeg(state)
    ? null
    : t('explore.streets.heldCourse');
}

export function selectSignalFault(state: RootState) {
  const fix = selectCurrentFix(state);
  if (!fix) return 'noSignal';
  return isWeakFix(fix) ? 'weakSignal' : null;
}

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
