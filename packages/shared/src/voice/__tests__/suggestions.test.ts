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
