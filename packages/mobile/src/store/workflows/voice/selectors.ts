import type { StopCall, TransitLine, Trip } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { findCurrentCallIndex } from '../../../domain/ride/position/stopZones';
import {
  getRideOffsetM,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { getReachedCall, isStageCertain } from '../../../domain/ride/stages';
import { toDestination } from '../../../domain/savedPlaces/destinations';
import {
  listMainMenuItems,
  type JourneyControl,
} from '../../../domain/voice/menuItems';
import type { Choice } from '../../../domain/voice/types';
import { selectCurrentFix, selectIsOnScreen } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectDeviceSettings } from '../../core/settings/slice';
import { selectIsExploreEnabled } from '../../features/explore/slice';
import { selectGuidance } from '../../features/guidance/slice';
import {
  selectIsJourneyActive,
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

/** Returns why a locked phone cannot get a fix, or null when it can or has one. */
export function selectLockRestriction(
  state: RootState
): 'backgroundLocation' | 'standby' | null {
  if (
    selectIsOnScreen(state) ||
    selectCurrentFix(state) ||
    !selectIsPermissionGranted(state, 'location')
  )
    return null;
  if (!selectIsPermissionGranted(state, 'backgroundLocation'))
    return 'backgroundLocation';
  const isWatching =
    selectDeviceSettings(state).isCaneStandbyEnabled ||
    selectIsJourneyActive(state) ||
    selectIsExploreEnabled(state);
  return isWatching ? null : 'standby';
}

export interface RidePosition {
  trip: TransitLine & Pick<Trip, 'tripId' | 'headsign'>;
  isOnBoard: boolean;
  /** The boarding call, or the latest one that the vehicle has reached. */
  lastCall: StopCall;
  isAtStop: boolean;
  /** The served calls after `lastCall`, to the end of the trip. */
  upcomingCalls: StopCall[];
  isEstimate: boolean;
}

export function selectRidePosition(state: RootState): RidePosition | null {
  const ride = selectActiveRide(state);
  if (!ride) return null;
  const { trip } = ride;
  const lastIndex = trip.calls.indexOf(getReachedCall(ride));
  return {
    trip,
    isOnBoard: isOnBoard(ride),
    lastCall: trip.calls[lastIndex],
    isAtStop: findCurrentCallIndex(trip, getRideOffsetM(ride)) !== null,
    upcomingCalls: trip.calls
      .slice(lastIndex + 1)
      .filter(call => !call.isSkipped),
    isEstimate: isOnBoard(ride) ? !isStageCertain(ride) : !isWaiting(ride),
  };
}

function selectJourneyControls(state: RootState): JourneyControl[] {
  if (!selectIsJourneyInProgress(state)) return [];
  if (selectIsJourneyResumable(state)) return ['resume', 'stop'];

  const ride = selectActiveRide(state);
  if (!ride) return ['how_far', 'other_side', 'pause', 'stop'];
  return isOnBoard(ride)
    ? ['stops_left', 'got_off', 'not_on_board', 'later_vehicle', 'stop']
    : ['on_board', 'missed_ride', 'later_vehicle', 'stop'];
}

export function selectMenuItems(state: RootState, t: TFunction): Choice[] {
  return listMainMenuItems(
    selectJourneyControls(state),
    selectSavedPlaces(state).map(toDestination),
    t
  );
}
