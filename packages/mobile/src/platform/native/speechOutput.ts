import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import NativeHeadset from '../../../specs/NativeHeadset';
import type {
  SpeechOutput,
  UtteranceOptions,
  UtteranceOutcome,
} from '../speech';
import { createVoiceSelector, listVoices } from './speechVoices';

type UtteranceId = string | number;

interface Utterance {
  /** Resolves to null when the utterance does not reach the engine. */
  id: Promise<UtteranceId | null>;
  reportOutcome(outcome: UtteranceOutcome): void;
}

/** The library rejects with this text, and no code, when Android refuses audio focus. */
const AUDIO_FOCUS_ERROR_TEXT = 'failed to request audio focus';

/** The library's Android codes for an engine that has lost its binding or failed to initialize. */
const UNBOUND_ENGINE_ERROR_CODES = ['error', 'no_engine'];

/** Inverts the library's Android mapping, in which 0.25, 0.5 and 0.75 are half, normal and double speed. */
function convertRate(multiplier: number): number {
  return multiplier < 1 ? multiplier / 2 : (multiplier + 1) / 4;
}

/** Selects a playback session that ducks other audio, unless the headset module has its own session. */
async function configureAudioSession(
  hasHeadsetSession: boolean
): Promise<void> {
  await Promise.all([
    Tts.setIgnoreSilentSwitch(hasHeadsetSession ? 'inherit' : 'ignore'),
    Tts.setDucking(!hasHeadsetSession),
  ]);
}

/** Android does not bind the engine again after its process has been killed or updated. */
async function restartEngine(): Promise<void> {
  const engine = (await Tts.engines()).find(candidate => candidate.default);
  if (engine) await Tts.setDefaultEngine(engine.name);
}

export function createSpeechOutput(deviceLocale: string): SpeechOutput {
  let selectVoice = createVoiceSelector(deviceLocale);
  let currentUtterance: Utterance | undefined;

  function startUtterance(
    text: string,
    rate: number,
    { voiceId = null, isUrgent = false }: UtteranceOptions,
    onOutcome: (outcome: UtteranceOutcome) => void
  ): Utterance {
    let isSettled = false;

    function reportOutcome(outcome: UtteranceOutcome): void {
      isSettled = true;
      onOutcome(outcome);
    }

    async function submitText(): Promise<UtteranceId | null> {
      return isSettled ? null : Tts.speak(text);
    }

    async function retryWithoutAudioFocus(
      error: Error
    ): Promise<UtteranceId | null> {
      if (!isUrgent || !error.message.includes(AUDIO_FOCUS_ERROR_TEXT))
        throw error;
      // The library requests audio focus only for ducking.
      await Tts.setDucking(false);
      return submitText();
    }

    async function configureAndSubmit(): Promise<UtteranceId | null> {
      await Tts.getInitStatus();
      await selectVoice(voiceId);
      const hasHeadsetSession =
        !isSettled && (await NativeHeadset.claimButtons());
      // After a stop, the audio session can belong to a recording.
      if (isSettled) return null;
      await configureAudioSession(hasHeadsetSession);
      await Tts.setDefaultRate(convertRate(rate));
      return submitText().catch(retryWithoutAudioFocus);
    }

    async function retryOnNewEngine(error: {
      code: string;
    }): Promise<UtteranceId | null> {
      if (!UNBOUND_ENGINE_ERROR_CODES.includes(error.code)) throw error;
      selectVoice = createVoiceSelector(deviceLocale);
      await restartEngine();
      return configureAndSubmit();
    }

    const id = configureAndSubmit()
      .catch(retryOnNewEngine)
      .catch(() => {
        reportOutcome('failed');
        return null;
      });
    return { id, reportOutcome };
  }

  function stopSpeech(): void {
    currentUtterance?.reportOutcome('cancelled');
    // It rejects only before the engine is ready, when nothing is being spoken.
    Tts.stop(false).catch(() => {});
  }

  function settleOnEvent(eventName: string, outcome: UtteranceOutcome): void {
    Tts.addListener(eventName, async (event: { utteranceId: UtteranceId }) => {
      // The event can precede the result of Tts.speak, or belong to a stopped utterance.
      const utterance = currentUtterance;
      if (utterance && event.utteranceId === (await utterance.id))
        utterance.reportOutcome(outcome);
    });
  }

  settleOnEvent('tts-finish', 'finished');
  settleOnEvent('tts-cancel', 'cancelled');
  if (Platform.OS === 'android') {
    settleOnEvent('tts-error', 'failed');
  } else {
    // An audio interruption pauses the synthesizer, which would block every later utterance.
    Tts.addListener('tts-pause', stopSpeech);
  }

  return {
    speak: (text, rate, options = {}) =>
      new Promise(resolve => {
        currentUtterance = startUtterance(text, rate, options, resolve);
      }),
    stop: stopSpeech,
    listVoices,
  };
}
