import {
  parseVoiceCommand,
  type Coordinates,
  type Place,
} from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  EMPTY_CONTEXT,
  getCurrentContext,
  getReplyContext,
  updateContext,
} from '../dialogue';
import { interpretReply } from '../interpretReply';
import { createChoice } from '../menuItems';
import type { Answer, DialogueContext, VoiceRequest } from '../types';

const PLACES = ['Hill Apothecary', 'Quay Drugs', 'Market Drugs'].map(
  (name, index) =>
    ({
      id: name,
      name,
      address: `${index + 1} Mill Lane`,
      lat: index,
      lon: 0,
    }) as Place
);
const PLACE_LIST: Answer = {
  text: '',
  isPlaceList: true,
  choices: PLACES.map(place =>
    createChoice(place.name, { intent: 'navigate_to', slots: {}, place })
  ),
};
const END_REQUEST: VoiceRequest = {
  intent: 'stop',
  slots: {},
  isConfirmed: true,
};
const END_QUESTION: Answer = {
  text: '',
  question: { text: 'End the journey?', confirmation: END_REQUEST },
};

function createContext(...answers: Answer[]): DialogueContext {
  return answers.reduce(
    (context, answer) => updateContext(context, { answer }),
    EMPTY_CONTEXT
  );
}

function interpretAfter(
  answers: Answer[],
  transcript: string,
  position: Coordinates | null = null
) {
  return interpretReply(
    parseVoiceCommand(transcript),
    transcript,
    createContext(...answers),
    position
  );
}

describe('getCurrentContext', () => {
  it('discards a place list after an hour', () => {
    expect(getCurrentContext(createContext(PLACE_LIST), 3_600_000)).toEqual(
      EMPTY_CONTEXT
    );
  });

  it('discards a destructive question after a minute', () => {
    expect(
      getCurrentContext(createContext(END_QUESTION), 60_000).answer
    ).toBeNull();
  });
});

describe('after a list of places', () => {
  it('has no place for "there"', () => {
    expect(
      createContext({ text: '', place: PLACES[0] }, PLACE_LIST).place
    ).toBeNull();
  });

  it('resolves an ordinal after an answer about a listed place', () => {
    expect(
      interpretAfter(
        [PLACE_LIST, { text: 'Saved.', place: PLACES[2] }],
        'save the first one'
      )
    ).toEqual({
      intent: 'save_place',
      slots: {},
      place: PLACES[0],
    });
  });

  it('resolves no ordinal after an answer about another place', () => {
    const place = { id: 'library' } as Place;

    expect(
      interpretAfter([PLACE_LIST, { text: '', place }], 'the second one')
    ).toBeUndefined();
  });

  it('resolves "the nearest one" by distance', () => {
    expect(
      interpretAfter([PLACE_LIST], 'take me to the nearest one', PLACES[1])
    ).toEqual({ intent: 'navigate_to', slots: {}, place: PLACES[1] });
  });

  it('does not resolve "the nearest one" without a position', () => {
    expect(interpretAfter([PLACE_LIST], 'the nearest one')).toBeUndefined();
  });

  it('resolves "I meant" and a listed name to that choice', () => {
    expect(interpretAfter([PLACE_LIST], 'I meant Quay Drugs')?.place).toBe(
      PLACES[1]
    );
  });

  it('resolves a choice by its address', () => {
    expect(interpretAfter([PLACE_LIST], 'the one at 3 Mill Lane')?.place).toBe(
      PLACES[2]
    );
  });

  it('does not resolve "route two" to a place', () => {
    expect(interpretAfter([PLACE_LIST], 'route two')).toBeUndefined();
  });

  it('keeps the qualifiers of a reply that names a place', () => {
    expect(
      interpretAfter([PLACE_LIST], 'Hill Apothecary by bus')
    ).toMatchObject({ slots: { mode: 'bus' }, place: PLACES[0] });
  });

  it('returns every choice that a name fits', () => {
    expect(interpretAfter([PLACE_LIST], 'drugs')?.choices).toHaveLength(2);
  });
});

describe('at "End the journey?"', () => {
  it.each(['yes', 'stop it', 'end the journey', 'yes cancel it'])(
    'confirms on "%s"',
    transcript => {
      expect(interpretAfter([END_QUESTION], transcript)).toBe(END_REQUEST);
    }
  );

  it.each([
    'cancel',
    'stop talking',
    'nearest bus stop',
    'plans changed, kill the route',
  ])('does not confirm on "%s"', transcript => {
    expect(interpretAfter([END_QUESTION], transcript)).toBeUndefined();
  });
});

it('does not confirm a stale question', () => {
  const context = { ...createContext(END_QUESTION), isAnswerStale: true };

  expect(
    interpretReply(parseVoiceCommand('OK'), 'OK', context, null)
  ).toBeUndefined();
});

it('reads a bare number as the hour at "What time?"', () => {
  const request = parseVoiceCommand('take me home tomorrow');

  expect(
    interpretAfter(
      [
        {
          text: '',
          question: { text: '', dictation: { request, slotName: 'time' } },
        },
      ],
      'nine'
    )
  ).toEqual(parseVoiceCommand('take me home tomorrow at nine'));
});

describe('after a suggestion that interrupts a question', () => {
  const suggestion: Answer = {
    text: '',
    question: { text: 'Did you mean “Pause”?' },
    previousAnswer: END_QUESTION,
  };
  const context = createContext(suggestion);

  it('applies "yes" to the suggestion', () => {
    expect(getReplyContext(context, parseVoiceCommand('yes')).answer).toBe(
      suggestion
    );
  });

  it('applies another command to the question', () => {
    expect(
      getReplyContext(context, parseVoiceCommand('end the journey')).answer
    ).toBe(END_QUESTION);
  });

  it('discards both when the question expires', () => {
    expect(getCurrentContext(context, 60_000).answer).toBeNull();
  });
});

it('runs the refusal of a question on "no"', () => {
  const refusal: VoiceRequest = { intent: 'on_board', slots: {} };

  expect(
    interpretAfter(
      [{ text: '', question: { text: 'Did you get off?', refusal } }],
      'no'
    )
  ).toBe(refusal);
});

describe('at "Where do you get off?"', () => {
  const request: VoiceRequest = {
    intent: 'follow_departure',
    slots: {},
    boarding: { tripId: 'red', stopSequence: 1 },
  };
  const question: Answer = {
    text: '',
    choices: ['Central', 'Harvard', 'Alewife'].map(stop =>
      createChoice(stop, { ...request, slots: { stop } })
    ),
    question: { text: '', dictation: { request, slotName: 'stop' } },
  };

  it.each([
    ['Harvard Square', { stop: 'Harvard' }],
    ['I’m going to Harvard', { stop: 'Harvard' }],
    ['the last stop', { isLastStop: true }],
    ['Wonderland', { stop: 'wonderland' }],
  ])('accepts "%s"', (transcript, slots) => {
    expect(interpretAfter([question], transcript)).toMatchObject({
      ...request,
      slots,
    });
  });
});
