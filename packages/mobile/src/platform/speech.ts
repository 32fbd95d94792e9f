import type { HostInstance } from 'react-native';
import type { InstalledVoice } from '../domain/speech/voiceOptions';
import type { Unsubscribe } from './system';

/** `cancelled` follows `stop()` or a system interruption such as a phone call. */
export type UtteranceOutcome = 'finished' | 'cancelled' | 'failed';

export interface UtteranceOptions {
  /** Null, or a voice that is no longer installed, selects the phone's default voice. */
  voiceId?: string | null;
  /** Speaks even when Android refuses audio focus, as during a call. */
  isUrgent?: boolean;
}

export interface SpeechOutput {
  /**
   * Speaks one utterance at `rate` (0.5 to 2). It never rejects, and it never
   * settles when the engine stalls. It may be called directly after `stop()`.
   */
  speak(
    text: string,
    rate: number,
    options?: UtteranceOptions
  ): Promise<UtteranceOutcome>;
  stop(): void;
  /** Resolves to the installed English voices that need no network. */
  listVoices(): Promise<InstalledVoice[]>;
}

export interface RecognitionHandlers {
  onPartialTranscript(transcript: string): void;
  /** Only Android detects the end of speech. `transcript` is empty when nothing was recognized. */
  onFinalTranscript(transcript: string): void;
  /** Recognition failed, or could not start after `start` resolved. Only iOS reports `dictationDisabled`. */
  onError(cause?: 'dictationDisabled'): void;
}

export interface SpeechRecognition {
  /** Rejects, or calls `onError`, when the microphone cannot start, as on a locked iPhone. */
  start(handlers: RecognitionHandlers): Promise<void>;
  /** Releases the microphone. No handler is called afterwards. */
  stop(): Promise<void>;
}

export interface ScreenReader {
  /** Also calls `listener` with the current state. */
  onEnabledChange(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(text: string): void;
  moveFocus(element: HostInstance): void;
}
