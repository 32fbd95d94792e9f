import type { TFunction } from 'i18next';
import { selectIsPermissionGranted } from '../permissions/slice';
import type { RootState } from '../types';
import { selectExploreCategories, selectUnavailableCause } from './selectors';
import { selectIsExploreEnabled } from './slice';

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
