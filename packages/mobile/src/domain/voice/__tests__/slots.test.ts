import { parseVoiceCommand } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { listUnsupportedSlots, resolveRefinement } from '../slots';

describe('listUnsupportedSlots', () => {
  it('lists a remark only for a command that takes qualifiers', () => {
    const slots = { remark: 'it shuts at 5' };

    expect(listUnsupportedSlots(slots, ['destination'])).toEqual(['remark']);
    expect(listUnsupportedSlots(slots, ['value'])).toEqual([]);
  });
});

describe('resolveRefinement', () => {
  it.each([
    [
      'take me from Central to the pier by 9 tomorrow',
      'leave now',
      'take me from Central to the pier',
    ],
    [
      'take me from Central to the pier by 9 tomorrow',
      'from here',
      'take me to the pier by 9 tomorrow',
    ],
    [
      'take me to a bank by bus',
      'no, I meant Juniper',
      'take me to Juniper by bus',
    ],
    ['banks near Central', 'no, I meant Juniper', 'Juniper near Central'],
    ['get off at the last stop', 'no, I meant Juniper', 'get off at Juniper'],
    [
      'last tram to Central tomorrow',
      'what about the 6',
      'the last 6 to Central tomorrow',
    ],
    ['take me to the pier', 'what about the bus', 'take me to the pier by bus'],
    ['banks near Central', 'what about the bus', 'next bus'],
  ])(
    'after "%s", resolves "%s" to "%s"',
    (previousTranscript, reply, expectedTranscript) => {
      expect(
        resolveRefinement(
          parseVoiceCommand(reply),
          parseVoiceCommand(previousTranscript)
        )
      ).toEqual(parseVoiceCommand(expectedTranscript));
    }
  );
});
