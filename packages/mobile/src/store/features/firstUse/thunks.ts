import {
  selectIsScreenReaderEnabled,
  selectIsVisible,
} from '../../core/device/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { firstUseCompleted, homeNarrationDueChanged } from './slice';

const SPEECH_KEY = 'narration';

export function startNarration(text: string): AppThunk {
  return (dispatch, getState) => {
    // A screen also mounts on a locked phone, as when the session expires.
    if (selectIsVisible(getState()))
      dispatch(speakText({ text, priority: 'status', key: SPEECH_KEY }));
  };
}

export function stopNarration(): AppThunk {
  return cancelSpeech(SPEECH_KEY);
}

export function finishFirstUse(): AppThunk {
  return dispatch => {
    dispatch(homeNarrationDueChanged(true));
    dispatch(firstUseCompleted());
  };
}

/** Speaks `text` once, as the end of first use. A screen reader announces it on every visit instead. */
export function narrateHome(text: string): AppThunk {
  return (dispatch, getState) => {
    const { isHomeNarrationDue, isNarrationMuted } = getState().firstUse;
    if (!isHomeNarrationDue) return;
    dispatch(homeNarrationDueChanged(false));
    if (!isNarrationMuted && !selectIsScreenReaderEnabled(getState()))
      dispatch(startNarration(text));
  };
}
