// Runs the station state machine and executes its effects.

import { reduceStation } from '../../../domain/station/stationMachine';
import type { StationEffect } from '../../../domain/station/types';
import { createEventSender } from '../../core/machineRunner';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { selectCane } from '../cane/slice';
import { selectStation, stationChanged, stationPathCompleted } from './slice';

function executeEffect(effect: StationEffect): AppThunk {
  return dispatch => {
    if (effect.type === 'speak') dispatch(speakText(effect.request));
    else dispatch(stationPathCompleted());
  };
}

export const sendStationEvent = createEventSender({
  reduce: reduceStation,
  selectState: selectStation,
  selectContext: (state, t) => ({
    format: selectFormatContext(state, t),
    hasCane: selectCane(state).status === 'connected',
  }),
  stateChanged: stationChanged,
  executeEffect,
});
