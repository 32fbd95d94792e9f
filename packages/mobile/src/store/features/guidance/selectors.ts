import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { canReportOtherSide } from '../../../domain/guidance/streetSide';
import type { DirectionContext } from '../../../domain/guidance/wording/formatOrientation';
import { selectHeadingDeg, selectIsOnScreen } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectFormatContext } from '../../core/settings/slice';
import type { RootState } from '../../types';
import { selectIsJourneyActive, selectJourneyStatus } from '../journey/slice';
import { selectFinalLegGuidance, selectGuidance } from './slice';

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

/** True while the fixes can still revoke the journey's arrival, and from that moment until the journey reopens. */
export function selectIsWalkRevisable(state: RootState): boolean {
  const session = selectFinalLegGuidance(state);
  return (
    selectJourneyStatus(state) === 'arrived' &&
    session !== null &&
    (session.arrivalReview !== null || session.status !== 'arrived')
  );
}

export function selectCanReportOtherSide(state: RootState): boolean {
  const session = selectGuidance(state);
  return (
    selectIsJourneyActive(state) &&
    session !== null &&
    canReportOtherSide(session)
  );
}
