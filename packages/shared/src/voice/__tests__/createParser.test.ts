import { describe, expect, it } from 'vitest';
import { createParser, MAX_WORD_COUNT } from '../createParser';
import type { Grammar } from '../types';

function parseWith(
  intents: Grammar['intents'],
  transcript: string,
  knownNames?: string[]
) {
  const grammar: Grammar = {
    intents,
    phrases: { gap: '_*', clauseOpener: 'und', negation: 'nicht' },
    slots: {
      destination: [['...', destination => ({ destination })]],
      origin: [['...', origin => ({ origin })]],
    },
  };
  const parseText = createParser({
    grammars: [grammar],
    skipWords: ['äh'],
    splitToken: token => [token],
  });
  return parseText('{command}', transcript, knownNames).command;
}

describe('createParser', () => {
  const navigation = { navigate_to: ['nach {destination} [von {origin}]'] };

  it('rejects a transcript with an unconsumed word', () => {
    expect(parseWith({ stop: ['halt'] }, 'halt nicht').intent).toBe('unknown');
  });

  it('accepts a skip word between template words', () => {
    expect(parseWith({ stop: ['halt an'] }, 'halt äh an').intent).toBe('stop');
  });

  it('prefers literal words to the free text of an earlier template', () => {
    expect(
      parseWith({ ...navigation, help: ['nach hilfe'] }, 'nach hilfe').intent
    ).toBe('help');
  });

  it('prefers literal words to fillers', () => {
    expect(
      parseWith({ yes: ['ja nein~'], no: ['ja nein'] }, 'ja nein').intent
    ).toBe('no');
  });

  it('splits free text at a template word', () => {
    expect(parseWith(navigation, 'nach haus von anna').slots).toEqual({
      destination: 'haus',
      origin: 'anna',
    });
  });

  it('does not split a known name', () => {
    expect(
      parseWith(navigation, 'nach haus von anna', ['haus von anna']).slots
    ).toEqual({ destination: 'haus von anna' });
  });

  it.each(['halt bitte an', 'an halt'])(
    'matches the parts of & in "%s"',
    transcript => {
      expect(parseWith({ stop: ['halt & an'] }, transcript).intent).toBe(
        'stop'
      );
    }
  );

  it.each([
    ['halt', 'stop'],
    ['halt und warte', 'stop'],
    ['halt mich', 'unknown'],
  ])(
    'with a clause boundary after the first word, resolves "%s" to %s',
    (transcript, expectedIntent) => {
      expect(parseWith({ stop: ['halt # _*'] }, transcript).intent).toBe(
        expectedIntent
      );
    }
  );

  it('does not match _ to a negation', () => {
    expect(parseWith({ stop: ['halt _'] }, 'halt nicht').intent).toBe(
      'unknown'
    );
  });

  it('matches @ only to a known name', () => {
    const parseName = (name: string) =>
      parseWith({ navigate_to: ['@'] }, name, ['haus']).intent;

    expect(['haus', 'maus'].map(parseName)).toEqual(['navigate_to', 'unknown']);
  });

  it('fills a slot at most once', () => {
    expect(
      parseWith({ refine: ['(von {origin})*'] }, 'von haus von anna').slots
    ).toEqual({ origin: 'haus von anna' });
  });

  it('matches overlapping repetitions without exponential backtracking', () => {
    const transcript = `${'ja '.repeat(MAX_WORD_COUNT - 1)}nein`;

    expect(
      parseWith({ yes: ['(ja|ja ja)* (ja|ja ja)*'] }, transcript).intent
    ).toBe('unknown');
  });

  it('rejects more than MAX_WORD_COUNT words', () => {
    expect(
      parseWith({ yes: ['ja*'] }, `${'ja '.repeat(MAX_WORD_COUNT)}ja`).intent
    ).toBe('unknown');
  });

  it('throws on unbalanced brackets', () => {
    expect(() => parseWith({ yes: ['(ja]'] }, 'ja')).toThrow(
      'Unbalanced brackets in template "(ja]"'
    );
  });
});
