import { selectIsVisible } from '../device/slice';
import { cancelSpeech, speakText } from '../speech/thunks';
import type { AppThunk } from '../types';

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
