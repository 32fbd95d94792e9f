// Sends an utterance through exactly one channel: TTS or the screen reader.

import { estimateSpeechDurationMs } from '../../../domain/speech/speechText';
import type { SpeechOutcome, Utterance } from '../../../domain/speech/types';
import type { AppThunk, RootState } from '../../types';
import { selectIsScreenReaderEnabled, selectIsVisible } from '../device/slice';
import { selectDeviceSettings } from '../settings/slice';
import { liveRegionChanged } from './slice';

/** A screen reader does not reliably announce anything while the phone is locked. */
export function selectIsScreenReaderAvailable(state: RootState): boolean {
  return selectIsScreenReaderEnabled(state) && selectIsVisible(state);
}

export function sendToScreenReader(utterance: Utterance): AppThunk {
  return (dispatch, _getState, { platform }) => {
    if (platform.deviceInfo.os === 'android')
      dispatch(liveRegionChanged(utterance));
    else platform.screenReader.announce(utterance.text);
  };
}

export function sendToSelectedChannel(
  utterance: Utterance
): AppThunk<Promise<SpeechOutcome>> {
  return async (dispatch, getState, { platform, scheduler }) => {
    const { text, rate, priority, requiresTts } = utterance;
    const { speechChannel, voiceId } = selectDeviceSettings(getState());
    if (
      speechChannel === 'screenReader' &&
      !requiresTts &&
      selectIsScreenReaderAvailable(getState())
    ) {
      dispatch(sendToScreenReader(utterance));
      // A live region has no completion event.
      await scheduler.waitForDelay(estimateSpeechDurationMs(text, rate));
      return 'finished';
    }
    const outcome = await platform.speechOutput.speak(text, rate, {
      voiceId,
      isUrgent: priority === 'obstacle' || priority === 'alert',
    });
    return outcome === 'cancelled' ? 'interrupted' : outcome;
  };
}
