import type { TFunction } from 'i18next';
import { toDestination } from '../../../domain/savedPlaces/destinations';
import {
  listMainMenuItems,
  type JourneyControl,
} from '../../../domain/voice/menuItems';
import type { Choice } from '../../../domain/voice/types';
import { selectGuidance } from '../../features/guidance/slice';
import {
  selectIsJourneyInProgress,
  selectJourneyStatus,
} from '../../features/journey/slice';
import { selectActiveRide } from '../../features/ride/slice';
import { selectSavedPlaces } from '../../features/savedPlaces/slice';
import type { RootState } from '../../types';

export function selectIsJourneyResumable(state: RootState): boolean {
  return (
    selectJourneyStatus(state) === 'interrupted' ||
    selectGuidance(state)?.status === 'paused'
  );
}

export function selectExampleSet(state: RootState): 'journey' | 'general' {
  return selectIsJourneyInProgress(state) ? 'journey' : 'general';
}

function selectJourneyControls(state: RootState): JourneyControl[] {
  if (!selectIsJourneyInProgress(state)) return [];
  if (selectIsJourneyResumable(state)) return ['resume', 'stop'];

  const ride = selectActiveRide(state);
  if (!ride) return ['how_far', 'pause', 'stop'];
  return [
    ride.status === 'waiting' ? 'on_board' : 'got_off',
    'missed_ride',
    'stop',
  ];
}

export function selectMenuItems(state: RootState, t: TFunction): Choice[] {
  return listMainMenuItems(
    selectJourneyControls(state),
    selectSavedPlaces(state).map(toDestination),
    t
  );
}
