import { estimateSpeechDurationMs } from '@shoreline/mobile/src/domain/speech/speechText';
import type { InstalledVoice } from '@shoreline/mobile/src/domain/speech/voiceOptions';
import type {
  UtteranceOptions,
  UtteranceOutcome,
} from '@shoreline/mobile/src/platform/speech';
import { createEmitter } from './emitter';
import type { FakePhone } from './phone';

/** In `focusRefused`, as on Android during a call, only an urgent utterance is spoken. */
type EngineState = 'working' | 'failing' | 'stalled' | 'focusRefused';

const VOICES = [
  { id: 'en-au-1', name: 'Karen', regionCode: 'AU' },
  { id: 'en-gb-1', name: 'Daniel', regionCode: 'GB' },
  { id: 'en-ie-1', name: 'Moira', regionCode: 'IE' },
  { id: 'en-us-1', name: 'Alex', regionCode: 'US' },
  { id: 'en-us-2', name: 'Samantha', regionCode: 'US' },
];

/** An utterance lasts its estimated duration on the fake clock. */
export function createFakeSpeechOutput({ os, clock, log }: FakePhone) {
  let engineState: EngineState = 'working';
  let utterance: {
    endsAtMs: number;
    resolve(outcome: UtteranceOutcome): void;
  } | null = null;
  let lastRate: number | null = null;
  let lastVoiceId: string | null = null;
  let voices: InstalledVoice[] = VOICES.map(voice =>
    os === 'ios' ? voice : { ...voice, name: null }
  );
  const starts = createEmitter<{ text: string; rate: number }>();
  const cancellations = createEmitter();

  function endUtterance(outcome: UtteranceOutcome): void {
    if (utterance && outcome === 'cancelled') cancellations.emit();
    utterance?.resolve(outcome);
    utterance = null;
  }

  clock.onTick(() => {
    if (utterance && clock.getNowMs() >= utterance.endsAtMs)
      endUtterance('finished');
  });

  return {
    async speak(
      text: string,
      rate: number,
      { voiceId = null, isUrgent }: UtteranceOptions = {}
    ): Promise<UtteranceOutcome> {
      if (engineState === 'focusRefused' && !isUrgent) return 'failed';
      if (engineState === 'failing') return 'failed';
      if (engineState === 'stalled') return new Promise(() => {});
      if (utterance)
        log.addEntry(
          'error',
          `speak("${text}") was called during another utterance`
        );
      log.addEntry('speech', text);
      lastRate = rate;
      lastVoiceId = voiceId;
      starts.emit({ text, rate });
      return new Promise(resolve => {
        utterance = {
          endsAtMs: clock.getNowMs() + estimateSpeechDurationMs(text, rate),
          resolve,
        };
      });
    },
    /** Called from a test, it simulates a system interruption such as a phone call. */
    stop: () => endUtterance('cancelled'),
    async listVoices(): Promise<InstalledVoice[]> {
      if (engineState === 'failing')
        throw new Error('The text-to-speech engine failed to initialize');
      return engineState === 'stalled' ? new Promise(() => {}) : voices;
    },

    onUtteranceStart: starts.subscribe,
    onUtteranceCancel: cancellations.subscribe,
    isSpeaking: () => utterance !== null,
    getLastRate: () => lastRate,
    getLastVoiceId: () => lastVoiceId,
    setVoices(value: InstalledVoice[]): void {
      voices = value;
    },
    setEngineState(state: EngineState): void {
      engineState = state;
    },
  };
}
