import { selectIsVisible } from '../../core/device/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';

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
