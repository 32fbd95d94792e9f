import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechOutput, UtteranceOutcome } from '../speech';

type UtteranceId = string | number;

interface Utterance {
  /** Resolves to null when the utterance does not reach the engine. */
  id: Promise<UtteranceId | null>;
  reportOutcome(outcome: UtteranceOutcome): void;
}

/** The app's text is English, which the voice of another language would mispronounce. */
const FALLBACK_VOICE_LOCALE = 'en-US';

/** The library's Android codes for an engine that has lost its binding or failed to initialize. */
const UNBOUND_ENGINE_ERROR_CODES = ['error', 'no_engine'];

/** Inverts the library's Android mapping, in which 0.25, 0.5 and 0.75 are half, normal and double speed. */
function convertRate(multiplier: number): number {
  return multiplier < 1 ? multiplier / 2 : (multiplier + 1) / 4;
}

async function selectEnglishVoice(deviceLocale: string): Promise<void> {
  const isEnglish = deviceLocale.startsWith('en');
  // On iOS, deviceLocale has the app's language, while the default voice has the phone's.
  if (isEnglish && Platform.OS === 'android') return;
  await Tts.setDefaultLanguage(isEnglish ? deviceLocale : FALLBACK_VOICE_LOCALE)
    .catch(() => Tts.setDefaultLanguage(FALLBACK_VOICE_LOCALE))
    // Without an English voice, the default voice remains in use.
    .catch(() => {});
}

async function configureEngine(deviceLocale: string): Promise<void> {
  await Tts.getInitStatus();
  // Selects the playback audio session, which speech on a locked iPhone requires.
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
  await selectEnglishVoice(deviceLocale);
}

/** Android does not bind the engine again after its process has been killed or updated. */
async function restartEngine(): Promise<void> {
  const engine = (await Tts.engines()).find(candidate => candidate.default);
  if (engine) await Tts.setDefaultEngine(engine.name);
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

    function reportOutcome(outcome: UtteranceOutcome): void {
      isSettled = true;
      onOutcome(outcome);
    }

    async function submitText(): Promise<UtteranceId | null> {
      if (!isEngineConfigured) await configureEngine(deviceLocale);
      isEngineConfigured = true;
      await Tts.setDefaultRate(convertRate(rate));
      return isSettled ? null : Tts.speak(text);
    }

    async function retrySubmission(error: {
      code: string;
    }): Promise<UtteranceId | null> {
      if (!UNBOUND_ENGINE_ERROR_CODES.includes(error.code)) throw error;
      isEngineConfigured = false;
      await restartEngine();
      return submitText();
    }

    const id = submitText()
      .catch(retrySubmission)
      .catch(() => {
        // Android rejects when it has no engine or refuses audio focus, as during a call.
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
    speak: (text, rate) =>
      new Promise(resolve => {
        currentUtterance = startUtterance(text, rate, resolve);
      }),
    stop: stopSpeech,
  };
}
