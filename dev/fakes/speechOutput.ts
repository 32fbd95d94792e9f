import { estimateSpeechDurationMs } from '@shoreline/mobile/src/domain/speech/speechText';
import type { UtteranceOutcome } from '@shoreline/mobile/src/platform/speech';
import { createEmitter } from './emitter';
import type { FakePhone } from './phone';

type EngineState = 'working' | 'failing' | 'stalled';

/** An utterance lasts its estimated duration on the fake clock. */
export function createFakeSpeechOutput({ clock, log }: FakePhone) {
  let engineState: EngineState = 'working';
  let utterance: {
    endsAtMs: number;
    resolve(outcome: UtteranceOutcome): void;
  } | null = null;
  let lastRate: number | null = null;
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
    async speak(text: string, rate: number): Promise<UtteranceOutcome> {
      if (engineState === 'failing') return 'failed';
      if (engineState === 'stalled') return new Promise(() => {});
      if (utterance)
        log.addEntry(
          'error',
          `speak("${text}") was called during another utterance`
        );
      log.addEntry('speech', text);
      lastRate = rate;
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

    onUtteranceStart: starts.subscribe,
    onUtteranceCancel: cancellations.subscribe,
    isSpeaking: () => utterance !== null,
    getLastRate: () => lastRate,
    setEngineState(state: EngineState): void {
      engineState = state;
    },
  };
}
