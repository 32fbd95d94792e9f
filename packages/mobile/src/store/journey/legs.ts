// Starts each leg of a journey and hands over to the next.

import { toCoordinates, type Place, type RideLeg } from '@shoreline/shared';
import { startGuidance } from '../guidance/thunks';
import { startRide } from '../ride/thunks';
import type { AppThunk } from '../types';
import {
  journeyArrived,
  legAdvanced,
  selectCurrentLeg,
  selectJourney,
  selectNextLeg,
} from './slice';

function getBoardingPlace({ trip, fromStopSequence }: RideLeg): Place | null {
  const call = trip.calls.find(
    ({ stopSequence }) => stopSequence === fromStopSequence
  );
  if (!call) return null;
  return {
    ...toCoordinates(call),
    id: `stop:${call.stopId}`,
    providerPlaceId: call.stopId,
    name: call.name,
    category: 'bus_stop',
    address: '',
  };
}

/** Opens the screen of the current leg, or Arrival. */
export function showJourney(): AppThunk {
  return (_dispatch, getState, { navigator }) => {
    const { status, destination } = selectJourney(getState());
    if (status === 'arrived' && destination) navigator.replaceStack('Arrival');
    else if (selectCurrentLeg(getState())?.type === 'ride')
      navigator.replaceStack('RideTracking');
    else navigator.replaceStack('Guidance');
  };
}

export function startCurrentLeg(): AppThunk {
  return (dispatch, getState, { flushStorage }) => {
    const leg = selectCurrentLeg(getState());
    const nextLeg = selectNextLeg(getState());
    const destination =
      nextLeg?.type === 'ride'
        ? getBoardingPlace(nextLeg)
        : selectJourney(getState()).destination;
    dispatch(showJourney());
    if (leg?.type === 'ride') dispatch(startRide(leg));
    else if (leg && destination)
      dispatch(
        startGuidance({
          route: leg.route,
          destination,
          isFinalLeg: nextLeg === null,
        })
      );
    void flushStorage();
  };
}

export function completeCurrentLeg(): AppThunk {
  return (dispatch, getState, { flushStorage, platform }) => {
    if (selectNextLeg(getState())) {
      dispatch(legAdvanced());
      dispatch(startCurrentLeg());
      return;
    }
    dispatch(journeyArrived(platform.clock.getNowMs()));
    if (selectJourney(getState()).destination) dispatch(showJourney());
    void flushStorage();
  };
}
