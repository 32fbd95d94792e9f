import { describe, expect, it } from 'vitest';
import { english } from '../en/language';
import { TOPIC_BY_SUGGESTION } from '../en/templates/suggestions/topics';
import { parseVoiceCommand } from '../parseVoiceCommand';

describe('suggestions', () => {
  it.each([
    ['I need to swing by the Bank of Tweed', 'Take me to the Bank of Tweed'],
    [
      'my knee hurts so get me to Central by 9 am',
      'Take me to Central by 9 am',
    ],
    [
      'tomorrow at 9 I need to pop over to Central',
      'Take me to Central tomorrow at 9',
    ],
    [
      'my knee hurts so no stairs please, take me home',
      'Take me home no stairs',
    ],
    [
      'tomorrow morning, any clue when the first bus turns up',
      'When is the first bus tomorrow morning',
    ],
    [
      'I’m curious when the Red Line rolls in on Sunday',
      'When is the next Red Line on Sunday',
    ],
    [
      'I’m parched, where can I get a coffee near Central',
      'Find coffee near Central',
    ],
    [
      'my head hurts, find a pharmacy that’s open now',
      'Find pharmacy open now',
    ],
    ['how many blooming stops until Central', 'How many stops until Central'],
    ['when is the next wheelchair accessible bus', 'When is the next bus'],
    ['come on, there must be a toilet somewhere', 'Find toilet nearby'],
    ['I’m parched, where can I get a coffee round here', 'Find coffee nearby'],
    ['this crosswalk got a signal', 'Describe this crossing'],
    ['there was a siren, which way do I go', 'which way do I go'],
    ['plans changed, kill the route', 'End the journey'],
    ['what percent is my cane', 'Cane battery'],
    ['remove the cane from my phone', 'Unpair my cane'],
  ])('resolves "%s" to the command of "%s"', (transcript, suggestion) => {
    const { intent, slots } = parseVoiceCommand(suggestion);

    expect(parseVoiceCommand(transcript)).toEqual({
      intent,
      slots: { ...slots, suggestion },
    });
  });

  it.each([
    'don’t unpair my cane',
    'do not save this place',
    'I haven’t missed the bus',
    'I’m not on the other side',
  ])('does not suggest the opposite of "%s"', transcript => {
    expect(parseVoiceCommand(transcript).intent).toBe('unknown');
  });

  it('takes no qualifier from another clause', () => {
    expect(
      parseVoiceCommand('I got up at 6 and I need to pop over to Central').slots
        .suggestion
    ).toBe('Take me to Central');
  });

  it('suggests a route for a known name alone', () => {
    expect(parseVoiceCommand('Guildhall please', ['Guildhall']).slots).toEqual({
      destination: 'guildhall',
      suggestion: 'Take me to Guildhall',
    });
  });

  it('suggests nothing for the keywords in a known name', () => {
    expect(
      parseVoiceCommand('where is Cane Battery', ['Cane Battery']).slots
    ).toEqual({ query: 'cane battery' });
  });

  it('has a sentence template for every fixed suggestion', () => {
    const sentences = [
      TOPIC_BY_SUGGESTION,
      ...english.grammars.map(({ suggestions }) => suggestions ?? {}),
    ]
      .flatMap(Object.keys)
      .filter(sentence => !sentence.includes('{'));

    expect(
      sentences.filter(sentence => {
        const { intent, slots } = parseVoiceCommand(sentence);
        return intent === 'unknown' || slots.suggestion || slots.query;
      })
    ).toEqual([]);
  });
});
