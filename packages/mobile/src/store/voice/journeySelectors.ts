import { selectGuidance } from '../guidance/slice';
import { selectJourneyStatus } from '../journey/slice';
import type { RootState } from '../types';

export function selectIsJourneyInProgress(state: RootState): boolean {
  const status = selectJourneyStatus(state);
  return status === 'active' || status === 'interrupted';
}

export function selectIsJourneyResumable(state: RootState): boolean {
  return (
    selectJourneyStatus(state) === 'interrupted' ||
    selectGuidance(state)?.status === 'paused'
  );
}

export function selectExampleSet(state: RootState): 'journey' | 'general' {
  return selectIsJourneyInProgress(state) ? 'journey' : 'general';
}
