// What Explore takes from other features: saved places, and their precedence.

import { createSelector } from '@reduxjs/toolkit';
import { hasGuidancePrecedence } from '../../../domain/guidance/guidancePrecedence';
import {
  filterPlacesByGroups,
  mergeSavedPlaces,
} from '../../../domain/explore/nearbyPlaces';
import { toDestination } from '../../../domain/savedPlaces/destinations';
import {
  selectIsQuiet,
  selectIsSpeaking,
  selectSpeechQueue,
} from '../../core/speech/slice';
import { selectExploreCategories } from '../../features/explore/selectors';
import { selectPlaceArea } from '../../features/explore/slice';
import { selectGuidance } from '../../features/guidance/slice';
import {
  selectCurrentLeg,
  selectIsJourneyActive,
} from '../../features/journey/slice';
import { selectSavedPlaces } from '../../features/savedPlaces/slice';
import type { RootState } from '../../types';
import { selectVoiceSession } from '../voice/slice';

/** The prefetched places and the saved places, which have the user's labels as names. */
export const selectKnownPlaces = createSelector(
  [(state: RootState) => selectPlaceArea(state).result, selectSavedPlaces],
  (area, savedPlaces) =>
    mergeSavedPlaces(area?.data.places ?? [], savedPlaces.map(toDestination))
);

export const selectFilteredPlaces = createSelector(
  [selectKnownPlaces, selectExploreCategories],
  filterPlacesByGroups
);

export function selectIsOnRideLeg(state: RootState): boolean {
  return (
    selectIsJourneyActive(state) && selectCurrentLeg(state)?.type === 'ride'
  );
}

/** True while guidance or a ride announces the crossings and the state of the GPS signal. */
export function selectIsFollowingJourney(state: RootState): boolean {
  return (
    selectIsJourneyActive(state) && selectGuidance(state)?.status !== 'paused'
  );
}

export function selectIsExploreMuted(state: RootState): boolean {
  const guidance = selectIsJourneyActive(state) ? selectGuidance(state) : null;
  return (
    selectIsSpeaking(state) ||
    selectIsQuiet(state) ||
    selectSpeechQueue(state).isListening ||
    !['closed', 'idle'].includes(selectVoiceSession(state).status) ||
    selectIsOnRideLeg(state) ||
    (guidance !== null && hasGuidancePrecedence(guidance))
  );
}
