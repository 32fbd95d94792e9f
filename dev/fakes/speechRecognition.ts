import type { RecognitionHandlers } from '@shoreline/mobile/src/platform/speech';
import type { FakeForegroundService } from './foregroundService';
import type { FakePhone } from './phone';

export function createFakeSpeechRecognition(
  { os, permissions, isVisible }: FakePhone,
  foregroundService: FakeForegroundService
) {
  let activeHandlers: RecognitionHandlers | null = null;

  return {
    async start(handlers: RecognitionHandlers): Promise<void> {
      if (!permissions.isGranted('microphone'))
        throw new Error('The microphone permission is not granted');
      if (
        !isVisible() &&
        !foregroundService.getTypes().includes('microphone')
      ) {
        throw new Error('The microphone cannot start from the background');
      }
      activeHandlers = handlers;
    },
    async stop(): Promise<void> {
      activeHandlers = null;
    },

    isListening: () => activeHandlers !== null,
    /** Simulates one complete utterance. As on a device, only Android emits a final transcript. */
    emitTranscript(transcript: string): void {
      activeHandlers?.onPartialTranscript(transcript);
      if (os === 'android') activeHandlers?.onFinalTranscript(transcript);
    },
    emitPartialTranscript: (transcript: string) =>
      activeHandlers?.onPartialTranscript(transcript),
    emitError: (cause?: 'dictationDisabled') => activeHandlers?.onError(cause),
  };
}
