// Runs the vibration machine and executes its effects. It needs no account, subscription or network.

import {
  reduceVibration,
  type VibrationEffect,
} from '../../../domain/cane/vibrationMachine';
import { createEventSender } from '../../core/machineRunner';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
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

export const sendVibrationEvent = createEventSender({
  reduce: reduceVibration,
  selectState: state => selectCane(state).vibration,
  selectContext: state => ({ link: selectCane(state) }),
  stateChanged: vibrationChanged,
  executeEffect: executeVibrationEffect,
});
