// Records speech, vibration and notification output.

import type { Clock } from '@shoreline/mobile/src/platform/clock';
import { createObservableValue } from './emitter';

export type OutputChannel =
  | 'speech'
  | 'screenReader'
  | 'phoneVibration'
  | 'caneVibration'
  | 'notification'
  | 'link'
  | 'share'
  | 'error';

export interface OutputEntry {
  channel: OutputChannel;
  text: string;
  atMs: number;
}

export function createOutputLog(clock: Clock) {
  const entries = createObservableValue<OutputEntry[]>([]);
  return {
    addEntry(channel: OutputChannel, text: string): void {
      entries.setValue([
        ...entries.getValue(),
        { channel, text, atMs: clock.getNowMs() },
      ]);
    },
    getEntries: entries.getValue,
    getTexts(channel: OutputChannel): string[] {
      return entries
        .getValue()
        .filter(entry => entry.channel === channel)
        .map(entry => entry.text);
    },
    clearEntries: () => entries.setValue([]),
    onChange: entries.onChange,
  };
}

export type OutputLog = ReturnType<typeof createOutputLog>;
