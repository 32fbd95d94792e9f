import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechOutput, UtteranceOutcome } from '../speech';

type UtteranceId = string | number;

interface Utterance {
  /** Resolves to null when the utterance does not reach the engine. */
  id: Promise<UtteranceId | null>;
  settle(outcome: UtteranceOutcome): void;
}

/** The app's text is English, which the voice of another language would mispronounce. */
const FALLBACK_VOICE_LOCALE = 'en-US';

/** Inverts the library's Android mapping, in which 0.25, 0.5 and 0.75 are half, normal and double speed. */
function convertRate(multiplier: number): number {
  return multiplier < 1 ? multiplier / 2 : (multiplier + 1) / 4;
}

async function configureEngine(deviceLocale: string): Promise<void> {
  await Tts.getInitStatus();
  // Selects the playback audio session, which speech on a locked iPhone requires.
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
  if (!deviceLocale.startsWith('en')) {
    // Without an English voice, the default voice remains in use.
    await Tts.setDefaultLanguage(FALLBACK_VOICE_LOCALE).catch(() => {});
  }
}

export function createSpeechOutput(deviceLocale: string): SpeechOutput {
  let isEngineConfigured = false;
  let currentUtterance: Utterance | undefined;

  function startUtterance(
    text: string,
    rate: number,
    onOutcome: (outcome: UtteranceOutcome) => void
  ): Utterance {
    let isSettled = false;

    function settle(outcome: UtteranceOutcome): void {
      isSettled = true;
      onOutcome(outcome);
    }

    async function submitText(): Promise<UtteranceId | null> {
      try {
        if (!isEngineConfigured) await configureEngine(deviceLocale);
        isEngineConfigured = true;
        await Tts.setDefaultRate(convertRate(rate));
        return isSettled ? null : await Tts.speak(text);
      } catch {
        // Android rejects when it has no engine or refuses audio focus, as during a call.
        settle('failed');
        return null;
      }
    }

    return { id: submitText(), settle };
  }

  function stop(): void {
    currentUtterance?.settle('cancelled');
    // It rejects only before the engine is ready, when nothing is being spoken.
    Tts.stop(false).catch(() => {});
  }

  function settleOnEvent(eventName: string, outcome: UtteranceOutcome): void {
    Tts.addListener(eventName, async (event: { utteranceId: UtteranceId }) => {
      // The event can precede the result of Tts.speak, or belong to a stopped utterance.
      const utterance = currentUtterance;
      if (utterance && event.utteranceId === (await utterance.id))
        utterance.settle(outcome);
    });
  }

  settleOnEvent('tts-finish', 'finished');
  settleOnEvent('tts-cancel', 'cancelled');
  if (Platform.OS === 'android') {
    settleOnEvent('tts-error', 'failed');
  } else {
    // An audio interruption pauses the synthesizer, which would block every later utterance.
    Tts.addListener('tts-pause', stop);
  }

  return {
    speak: (text, rate) =>
      new Promise(resolve => {
        currentUtterance = startUtterance(text, rate, resolve);
      }),
    stop,
  };
}
