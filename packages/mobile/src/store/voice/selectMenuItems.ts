import type { TFunction } from 'i18next';
import { toDestination } from '../../domain/savedPlaces/toDestination';
import {
  listMainMenuItems,
  type JourneyControl,
} from '../../domain/voice/menuItems';
import type { Choice } from '../../domain/voice/types';
import { selectActiveRide } from '../ride/slice';
import { selectSavedPlaces } from '../savedPlaces/slice';
import type { RootState } from '../types';
import {
  selectIsJourneyInProgress,
  selectIsJourneyResumable,
} from './journeySelectors';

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
