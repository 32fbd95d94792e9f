import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseVoiceCommand } from '../parseVoiceCommand';
import { voiceCommandSchema } from '../schemas';

describe('parseVoiceCommand', () => {
  it.each([
    ['  WHAT’S   NEARBY?! ', "what's nearby"],
    ['when is the next fourteen bus', 'when is the next 14 bus'],
    ['next one eleven bus', 'next 111 bus'],
    ['next one oh four bus', 'next 104 bus'],
    [
      'take me to four hundred and twelve Fifth Avenue',
      'take me to 412 5th avenue',
    ],
    ['take me to twenty-one Mill Lane', 'take me to 21 mill lane'],
  ])('resolves "%s" like "%s"', (variant, transcript) => {
    expect(parseVoiceCommand(variant)).toEqual(parseVoiceCommand(transcript));
  });

  it.each([
    'stop talking',
    'nearest bus stop',
    'next stop',
    'my stop',
    'is this my stop',
    'last stop',
    'bus stop',
    'don’t stop',
    'please do not end the journey',
    'I don’t want to cancel',
    'where does it stop',
    'stop the music',
    'how do I cancel it',
    'stop for a moment',
    'tell me about that stop',
    'no need to stop',
    'it will stop here',
    'let me know if I need to stop',
    'my trip was cancelled',
    'I want to quit my job',
    'this is the end of the route',
    'listen, I really don’t want you to end the navigation',
    'stop walking so fast',
    'I can’t make dinner so cancel it',
  ])('does not resolve "%s" to stop', transcript => {
    expect(parseVoiceCommand(transcript).intent).not.toBe('stop');
  });

  it.each([
    '',
    '…',
    'repeat this song',
    'buy a train ticket',
    'I need milk can you add it to my list',
    'how do you say where am I in French',
  ])('resolves "%s" to unknown', transcript => {
    expect(parseVoiceCommand(transcript)).toEqual({
      intent: 'unknown',
      slots: {},
    });
  });

  it('returns a valid command for any sequence of words', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'take me to the next bus stop save it as number 99999999999999999999 from note saying'.split(
          ' '
        )
      ),
      fc.string({ unit: 'grapheme' })
    );
    fc.assert(
      fc.property(
        fc.array(word),
        words =>
          voiceCommandSchema.safeParse(parseVoiceCommand(words.join(' ')))
            .success
      ),
      { seed: 1, numRuns: 500 }
    );
  });
});
