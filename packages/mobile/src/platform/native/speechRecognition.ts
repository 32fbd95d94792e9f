import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { RecognitionHandlers, SpeechRecognition } from '../speech';
import { isAppVisible } from './lifecycle';
import { createSerialQueue } from './serialQueue';

interface RecognitionSession {
  handlers: RecognitionHandlers;
  partialTranscript: string;
  prefersOffline: boolean;
}

const DEFAULT_LOCALE = 'en-US';
/** The other English variants that the recognizers of both platforms support. */
const REGIONAL_LOCALES = [
  'en-AU',
  'en-CA',
  'en-GB',
  'en-IE',
  'en-IN',
  'en-NZ',
  'en-SG',
  'en-ZA',
];

/** Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and "No speech detected" on iOS. */
const NO_SPEECH_ERROR_CODES = [6, 7, 1110];
const OFFLINE_RECOGNIZER_ERROR_CODES = [
  // Android's ERROR_SERVER (before API 31), ERROR_LANGUAGE_NOT_SUPPORTED and ERROR_LANGUAGE_UNAVAILABLE.
  4,
  12, 13,
  // iOS: assets not installed, initialization failed, and speech process invalidated or interrupted.
  102,
  300, 1101, 1107,
];
/** "Siri and Dictation are disabled" on iOS. */
const DICTATION_DISABLED_ERROR_CODE = 201;

export function createSpeechRecognition(
  deviceLocale: string
): SpeechRecognition {
  const locale =
    REGIONAL_LOCALES.find(candidate => deviceLocale.startsWith(candidate)) ??
    DEFAULT_LOCALE;
  const enqueue = createSerialQueue();
  let currentSession: RecognitionSession | null = null;

  function handlePartialResults(
    session: RecognitionSession,
    event: SpeechResultsEvent
  ): void {
    const transcript = event.value?.[0];
    if (
      session !== currentSession ||
      !transcript ||
      transcript === session.partialTranscript
    )
      return;
    session.partialTranscript = transcript;
    session.handlers.onPartialTranscript(transcript);
  }

  function handleFinalResults(
    session: RecognitionSession,
    event: SpeechResultsEvent
  ): void {
    if (session !== currentSession) return;
    session.handlers.onFinalTranscript(
      event.value?.[0] || session.partialTranscript
    );
  }

  function handleError(
    session: RecognitionSession,
    event: SpeechErrorEvent
  ): void {
    if (session !== currentSession) return;
    // A recognizer error has the message "<code>/<description>" on both platforms.
    const code = Number.parseInt(event.error?.message ?? '', 10);
    if (NO_SPEECH_ERROR_CODES.includes(code)) {
      session.handlers.onFinalTranscript(session.partialTranscript);
    } else if (
      session.prefersOffline &&
      OFFLINE_RECOGNIZER_ERROR_CODES.includes(code)
    ) {
      session.prefersOffline = false;
      enqueue(() => startRecognizer(session)).catch(() =>
        handleError(session, {})
      );
    } else if (code === DICTATION_DISABLED_ERROR_CODE) {
      session.handlers.onError('dictationDisabled');
    } else {
      session.handlers.onError();
    }
  }

  async function startRecognizer(session: RecognitionSession): Promise<void> {
    // On iOS, Voice.start never settles while a previous task exists.
    await Voice.destroy();
    if (session !== currentSession) return;

    // Voice.start captures the handlers. iOS also sends onSpeechResults for partial transcripts.
    const handleResults =
      Platform.OS === 'ios' ? handlePartialResults : handleFinalResults;
    Voice.onSpeechPartialResults = event =>
      handlePartialResults(session, event);
    Voice.onSpeechResults = event => handleResults(session, event);
    Voice.onSpeechError = event => handleError(session, event);
    await Voice.start(locale, {
      EXTRA_PREFER_OFFLINE: session.prefersOffline,
      REQUEST_PERMISSIONS_AUTO: false,
    });
  }

  return {
    async start(handlers) {
      if (Platform.OS === 'ios' && !isAppVisible()) {
        throw new Error(
          'iOS cannot start recording while the app is not visible'
        );
      }
      const session = { handlers, partialTranscript: '', prefersOffline: true };
      currentSession = session;
      await enqueue(() => startRecognizer(session));
    },
    stop() {
      currentSession = null;
      return enqueue(async () => {
        await Voice.destroy();
      });
    },
  };
}
