import { RIDE_KEY_PREFIX } from '../../../domain/ride/effects';
import { createRideState } from '../../../domain/ride/rideState';
import { formatRideStatement } from '../../../domain/ride/statements';
import type { RidePlan } from '../../../domain/ride/types';
import { selectCurrentFix } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { findLatestDepartedLeg, findNextLeg } from './findOtherDepartures';
import { sendRideEvent } from './sendRideEvent';
import { rideChanged, selectActiveRide } from './slice';

export function startRide(plan: RidePlan): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    dispatch(rideChanged(createRideState(plan, platform.clock.getNowMs())));
    if (!selectIsPermissionGranted(getState(), 'backgroundLocation')) {
      dispatch(
        speakText({
          text: t('ride.speech.stopsOnLock'),
          priority: 'alert',
          key: `${RIDE_KEY_PREFIX}lock`,
        })
      );
    }
    const fix = selectCurrentFix(getState());
    if (fix) dispatch(sendRideEvent({ type: 'fixReceived', fix }));
  };
}

/** Stops the ride without an announcement. */
export function stopRide(): AppThunk {
  return dispatch => {
    dispatch(rideChanged(null));
    dispatch(cancelSpeech(RIDE_KEY_PREFIX));
  };
}

/** Continues a stored ride after an app restart. */
export function restoreRide(): AppThunk {
  return sendRideEvent({ type: 'restored' });
}

export function repeatRideStatus(): AppThunk {
  return sendRideEvent({ type: 'repeatRequested' });
}

/** Returns the answer to "how many stops", or null when there is no ride in progress. */
export function describeRide(): AppThunk<string | null> {
  return (_dispatch, getState, { platform, t }) => {
    const ride = selectActiveRide(getState());
    return (
      ride &&
      formatRideStatement(ride, {
        nowMs: platform.clock.getNowMs(),
        format: selectFormatContext(getState(), t),
      })
    );
  };
}

/** Sends the result of `findLeg` as the event `type`, unless the ride has changed trips meanwhile. */
function sendLookupResult(
  type: 'nextDepartureFound' | 'nextDepartureChosen' | 'laterVehicleReported',
  findLeg: typeof findNextLeg
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, platform }) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const result = await findLeg(http, ride, platform.clock.getNowMs());
    if (selectActiveRide(getState())?.trip.tripId === ride.trip.tripId)
      dispatch(sendRideEvent({ type, result }));
  };
}

export function loadNextDeparture(): AppThunk<Promise<void>> {
  return sendLookupResult('nextDepartureFound', findNextLeg);
}

/** Waits for the offered departure, or for the next one when none has been offered. */
export function followNextDeparture(): AppThunk<Promise<void>> {
  return sendLookupResult(
    'nextDepartureChosen',
    async (http, ride, nowMs) => ride.nextLeg ?? findNextLeg(http, ride, nowMs)
  );
}

export function reportOnBoard(): AppThunk {
  return sendRideEvent({ type: 'boardingReported' });
}

export function reportLaterVehicle(): AppThunk<Promise<void>> {
  return sendLookupResult('laterVehicleReported', findLatestDepartedLeg);
}

export function reportGotOff(): AppThunk {
  return sendRideEvent({ type: 'alightingReported' });
}
