import { readFileSync } from 'node:fs';
import { parseVoiceCommand, type VoiceIntent } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getTestDataPath } from '../../../test/testData';

const MIN_ACCURACY = 0.97;

const results = readFileSync(getTestDataPath('utterances.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line) as { text: string; intent: VoiceIntent })
  .map(({ text, intent }) => ({
    text,
    expectedIntent: intent,
    actualIntent: parseVoiceCommand(text).intent,
  }));
const mismatches = results.filter(
  ({ expectedIntent, actualIntent }) => actualIntent !== expectedIntent
);

describe('human-written utterances', () => {
  it('resolves at least 97% to their intent', () => {
    expect(
      1 - mismatches.length / results.length,
      JSON.stringify(mismatches)
    ).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });

  it('resolves none to stop by mistake', () => {
    expect(
      mismatches.filter(({ actualIntent }) => actualIntent === 'stop')
    ).toEqual([]);
  });
});
