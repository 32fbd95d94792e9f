import { createSelector } from '@reduxjs/toolkit';
import type { SwitchOffCause } from '../../domain/explore/exploreMachine';
import { hasGuidancePrecedence } from '../../domain/explore/guidancePrecedence';
import { filterPlacesByGroups } from '../../domain/explore/nearbyPlaces';
import { selectGuidance } from '../guidance/slice';
import { selectCurrentLeg, selectIsJourneyActive } from '../journey/slice';
import { selectIsPermissionGranted } from '../permissions/slice';
import { selectIsSignedIn } from '../session/slice';
import { selectAccountSettings } from '../settings/slice';
import { selectIsSpeaking, selectSpeechQueue } from '../speech/slice';
import { selectIsEntitled, selectSubscription } from '../subscription/slice';
import type { RootState } from '../types';
import { selectVoiceSession } from '../voice/slice';
import { selectPlaceArea } from './slice';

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

/** Why Explore cannot be on. Null when it can, or while the subscription status is unknown. */
export function selectUnavailableCause(
  state: RootState
): SwitchOffCause | null {
  if (!selectIsSignedIn(state)) return 'signOut';
  if (selectSubscription(state) && !selectIsEntitled(state))
    return 'subscription';
  return selectIsPermissionGranted(state, 'location') ? null : 'location';
}

export function selectIsOnRideLeg(state: RootState): boolean {
  return (
    selectIsJourneyActive(state) && selectCurrentLeg(state)?.type === 'ride'
  );
}

export function selectIsExploreMuted(state: RootState): boolean {
  const guidance = selectIsJourneyActive(state) ? selectGuidance(state) : null;
  return (
    selectIsSpeaking(state) ||
    selectSpeechQueue(state).isListening ||
    !['closed', 'idle'].includes(selectVoiceSession(state).status) ||
    selectIsOnRideLeg(state) ||
    (guidance !== null && hasGuidancePrecedence(guidance))
  );
}
