import { parseVoiceCommand } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { listUnsupportedSlots, mergeSlots } from '../slots';

describe('listUnsupportedSlots', () => {
  it('lists a remark only for a command that takes qualifiers', () => {
    const slots = { remark: 'it shuts at 5' };

    expect(listUnsupportedSlots(slots, ['destination'])).toEqual(['remark']);
    expect(listUnsupportedSlots(slots, ['value'])).toEqual([]);
  });
});

describe('mergeSlots', () => {
  it.each([
    ['leave now', 'take me from Central to the pier'],
    ['from here', 'take me to the pier by 9 tomorrow'],
  ])('removes the qualifier that "%s" resets', (reply, expectedTranscript) => {
    const { slots } = parseVoiceCommand(
      'take me from Central to the pier by 9 tomorrow'
    );

    expect(mergeSlots(slots, parseVoiceCommand(reply).slots)).toEqual(
      parseVoiceCommand(expectedTranscript).slots
    );
  });
});
