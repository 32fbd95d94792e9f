import { readFileSync } from 'node:fs';
import { parseVoiceCommand, voiceIntentSchema } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { voice } from '../../../i18n/en/voice';

const helpCommands = voice.help.sections.flatMap(({ commands }) =>
  commands.map(([intent, phrase, action]) => ({ intent, phrase, action }))
);

function listQuotedPhrases(text: string): string[] {
  return [...text.matchAll(/“([^”{]+)”/g)].map(([, phrase]) => phrase);
}

/** A row of the guide has the same action text as a command on the Help screen, which gives its intent. */
const guidePhrases = readFileSync('docs/voice-commands.md', 'utf8')
  .split('\n')
  .filter(line => line.startsWith('|'))
  .flatMap(row => {
    const intent = helpCommands.find(
      ({ action }) => action === row.split('|')[1].trim()
    )?.intent;
    return listQuotedPhrases(row).map(phrase => ({ phrase, intent }));
  });

describe.each([
  ['the Help screen', helpCommands],
  ['docs/voice-commands.md', guidePhrases],
])('%s', (_source, phrases) => {
  it.each(phrases)('maps $phrase to $intent', ({ phrase, intent }) => {
    expect(parseVoiceCommand(phrase).intent).toBe(intent);
  });

  it('has a phrase for every intent', () => {
    expect(new Set(phrases.map(({ intent }) => intent))).toEqual(
      new Set(voiceIntentSchema.exclude(['unknown']).options)
    );
  });
});

describe('phrases that the assistant suggests', () => {
  const { examples, followUps } = voice;

  it.each([
    ...examples.general,
    ...examples.journey,
    ...examples.offline,
    ...Object.values(followUps),
    ...listQuotedPhrases(JSON.stringify(voice)),
  ])('understands "%s"', phrase => {
    expect(parseVoiceCommand(phrase).intent).not.toBe('unknown');
  });
});
