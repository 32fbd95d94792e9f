import type { ListenerContext } from '../../types';
import { tickReceived } from '../device/slice';
import { selectIsQuiet, selectIsSpeaking } from './slice';
import { sendSpeechEvent } from './thunks';

export function startSpeechListeners({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: tickReceived,
    effect: () => {
      if (selectIsSpeaking(getState()) || selectIsQuiet(getState()))
        dispatch(sendSpeechEvent({ type: 'tick' }));
    },
  });
}
