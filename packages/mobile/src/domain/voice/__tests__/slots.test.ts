import { parseVoiceCommand } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { listUnsupportedSlots, refineRequest } from '../slots';

describe('listUnsupportedSlots', () => {
  it('lists a remark only for a command that takes qualifiers', () => {
    const slots = { remark: 'it shuts at 5' };

    expect(listUnsupportedSlots(slots, ['destination'])).toEqual(['remark']);
    expect(listUnsupportedSlots(slots, ['value'])).toEqual([]);
  });
});

describe('refineRequest', () => {
  it.each([
    ['leave now', 'take me from Central to the pier'],
    ['from here', 'take me to the pier by 9 tomorrow'],
  ])('removes the qualifier that "%s" resets', (reply, expectedTranscript) => {
    const request = parseVoiceCommand(
      'take me from Central to the pier by 9 tomorrow'
    );

    expect(
      refineRequest(request, parseVoiceCommand(reply).slots).slots
    ).toEqual(parseVoiceCommand(expectedTranscript).slots);
  });

  it.each([
    ['take me to a bank by bus', 'take me to Juniper by bus'],
    ['banks near Central', 'Juniper near Central'],
    ['get off at the last stop', 'get off at Juniper'],
  ])('replaces only the name in "%s"', (transcript, expectedTranscript) => {
    const { slots } = parseVoiceCommand('no, I meant Juniper');

    expect(refineRequest(parseVoiceCommand(transcript), slots)).toEqual(
      parseVoiceCommand(expectedTranscript)
    );
  });
});
