import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { DirectionContext } from '../../../domain/guidance/wording/formatOrientation';
import { selectHeadingDeg, selectIsOnScreen } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectFormatContext } from '../../core/settings/slice';
import type { RootState } from '../../types';

export const selectDirectionContext = createSelector(
  [selectHeadingDeg, selectFormatContext],
  (headingDeg, format): DirectionContext => ({ headingDeg, format }),
  // The default cache would keep an entry for every heading.
  { memoize: lruMemoize }
);

/** True while the phone is locked and may not use its location in the background. */
export function selectIsStoppedByLock(state: RootState): boolean {
  return (
    !selectIsOnScreen(state) &&
    !selectIsPermissionGranted(state, 'backgroundLocation')
  );
}
