// Runs the ride state machine and executes its effects.

import { reduceRide } from '../../domain/ride/rideMachine';
import type { RideEffect, RideInput } from '../../domain/ride/types';
import { playVibrationCue } from '../cane/thunks';
import { selectIsJourneyActive } from '../journey/slice';
import { selectFormatContext } from '../settings/slice';
import { speakText } from '../speech/thunks';
import type { AppThunk } from '../types';
import { rideChanged, rideCompleted, rideResumed, selectRide } from './slice';

function executeEffect(effect: RideEffect): AppThunk {
  return (dispatch, _getState, { platform }) => {
    switch (effect.type) {
      case 'speak':
        dispatch(speakText(effect.request));
        break;
      case 'vibrate':
        dispatch(playVibrationCue(effect.pattern));
        break;
      case 'notify':
        platform.notifications
          .showAlert({ title: effect.title, body: effect.body })
          .catch(platform.crashReporter.reportError);
        break;
      case 'reportCompletion':
        dispatch(rideCompleted());
        break;
      case 'reportResumption':
        dispatch(rideResumed());
        break;
    }
  };
}

/** Does nothing unless the journey is active and has a ride. */
export function sendRideEvent(input: RideInput): AppThunk {
  return (dispatch, getState, { flushStorage, platform, t }) => {
    const ride = selectRide(getState());
    if (!ride || !selectIsJourneyActive(getState())) return;
    const { state, effects } = reduceRide(ride, {
      ...input,
      nowMs: platform.clock.getNowMs(),
      format: selectFormatContext(getState(), t),
    });
    if (state !== ride) dispatch(rideChanged(state));
    for (const effect of effects) dispatch(executeEffect(effect));
    // An alert that is not stored would be repeated after a restart.
    if (effects.length > 0) void flushStorage();
  };
}
