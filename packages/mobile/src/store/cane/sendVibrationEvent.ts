// Runs the vibration machine and executes its effects. It needs no account, subscription or network.

import {
  reduceVibration,
  type VibrationEffect,
  type VibrationEvent,
} from '../../domain/cane/vibrationMachine';
import { speakText } from '../speech/thunks';
import type { AppThunk } from '../types';
import { selectCane, vibrationChanged } from './slice';

function executeVibrationEffect(effect: VibrationEffect): AppThunk {
  return (dispatch, _getState, { platform: { caneLink, vibration }, t }) => {
    switch (effect.type) {
      case 'vibrateCane':
        caneLink
          .vibrate(effect.level, effect.pattern)
          .catch(() => vibration.vibrate(effect.pattern));
        break;
      case 'vibratePhone':
        vibration.vibrate(effect.pattern);
        break;
      case 'announceHeadObstacle':
        dispatch(
          speakText({
            text: t('cane.announcements.headObstacle'),
            priority: 'obstacle',
          })
        );
        break;
    }
  };
}

export function sendVibrationEvent(event: VibrationEvent): AppThunk {
  return (dispatch, getState) => {
    const cane = selectCane(getState());
    const { state, effects } = reduceVibration(cane.vibration, event, cane);
    // The effects come first, so that the cane write never waits for store subscribers.
    for (const effect of effects) dispatch(executeVibrationEffect(effect));
    dispatch(vibrationChanged(state));
  };
}
