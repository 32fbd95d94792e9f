// When other features take precedence over Explore.

import { hasGuidancePrecedence } from '../../../domain/explore/guidancePrecedence';
import {
  selectIsQuiet,
  selectIsSpeaking,
  selectSpeechQueue,
} from '../../core/speech/slice';
import { selectGuidance } from '../../features/guidance/slice';
import {
  selectCurrentLeg,
  selectIsJourneyActive,
} from '../../features/journey/slice';
import type { RootState } from '../../types';
import { selectVoiceSession } from '../voice/slice';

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
