// Runs the ride state machine and executes its effects.

import { reduceRide } from '../../../domain/ride/rideMachine';
import type { RideEffect } from '../../../domain/ride/types';
import { createEventSender } from '../../core/machineRunner';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { playVibrationCue } from '../cane/thunks';
import { selectJourneyStatus } from '../journey/slice';
import {
  selectHasAccessPath,
  selectIsWalkingToPlatform,
} from '../station/slice';
import {
  rideChanged,
  rideCompleted,
  rideResumed,
  rideUnavailable,
  selectRide,
} from './slice';

function executeEffect(effect: RideEffect): AppThunk {
  return (dispatch, _getState, { flushStorage, platform }) => {
    // An alert that is not stored would be repeated after a restart.
    void flushStorage();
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
      case 'requestReplan':
        dispatch(rideUnavailable());
        break;
    }
  };
}

/** Does nothing without a ride, or before a stored journey has resumed. */
export const sendRideEvent = createEventSender({
  reduce: reduceRide,
  selectState: state =>
    selectJourneyStatus(state) === 'interrupted' ? null : selectRide(state),
  selectContext: (state, t) => ({
    format: selectFormatContext(state, t),
    isWalkingToPlatform: selectIsWalkingToPlatform(state),
    hasAccessPath: selectHasAccessPath(state),
  }),
  stateChanged: rideChanged,
  executeEffect,
});
