import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseVoiceCommand } from '../parseVoiceCommand';
import {
  voiceCommandSchema,
  type VoiceIntent,
  type VoiceSlots,
} from '../schemas';

const SLOTS_BY_TRANSCRIPT: Partial<
  Record<VoiceIntent, Record<string, VoiceSlots>>
> = {
  navigate_to: {
    'take me to the train station': {
      destination: 'train station',
      category: 'train_station',
    },
    'Could you please walk me home?': { destination: 'home', mode: 'walk' },
    'which way to the nearest chemist': {
      destination: 'chemist',
      category: 'pharmacy',
      isNearest: true,
    },
    'how can I get to Quay Road by tram': {
      destination: 'quay road',
      mode: 'tram',
    },
    'take the bus to the hospital': {
      destination: 'hospital',
      category: 'hospital',
      mode: 'bus',
    },
    'navigate to the College of Music': { destination: 'college of music' },
    'take me to Stop & Shop': { destination: 'stop and shop' },
    'go to Pret a Manger': { destination: 'pret a manger' },
    'I have a meeting at the Guildhall at ten, how do I get there': {
      destination: 'guildhall',
    },
    'find Harbor Books and take me there': { destination: 'harbor books' },
    'I’m heading to the pier can you guide me': { destination: 'pier' },
    'I’m hungry, take me to Juniper': { destination: 'juniper' },
    'navigate 88 Alder Street': { destination: '88 alder street' },
    'I’m off to the fish market': { destination: 'fish market' },
    'take me back': { value: 'new' },
    'take me there': {},
    'take me to the second one': { ordinal: 2 },
  },
  nearby: {
    'anything close by': {},
    'where can I buy milk': { query: 'supermarket', category: 'supermarket' },
    'where can I find Milk Street': { query: 'milk street' },
    'I need to withdraw some money': { query: 'atm', category: 'atm' },
    'my son needs a dentist today': { query: 'dentist', category: 'dentist' },
    'any ticket offices round here': { query: 'ticket offices' },
    'nearest bus stop': {
      query: 'bus stop',
      category: 'bus_stop',
      isNearest: true,
    },
    'is there a cash machine around here': {
      query: 'cash machine',
      category: 'atm',
    },
    'I need a restroom': { query: 'restroom', category: 'toilets' },
    'where is Harbor Books': { query: 'harbor books' },
    'any shops in this area': { query: 'shops', category: 'shop' },
  },
  next_departure: {
    'how long until the next bus': { mode: 'bus' },
    'when’s the 14 coming': { line: '14' },
    'next Red Line train to Airport': {
      line: 'red',
      mode: 'train',
      destination: 'airport',
    },
    'when does bus 20 leave from Mill Lane': {
      line: '20',
      mode: 'bus',
      stop: 'mill lane',
    },
    'when is the next S L five': { line: 'sl5' },
    'next Green Line B train': { line: 'green b', mode: 'train' },
    'what about the 6': { line: '6' },
    'has the 6 gone yet': { line: '6' },
    'how long must I wait for a tram': { mode: 'tram' },
    'next inbound Red Line': { line: 'red' },
    'I’m at Mill Lane when is the next bus': { mode: 'bus', stop: 'mill lane' },
    'when does the ferry leave Quay Road for Gull Island this evening': {
      mode: 'ferry',
      stop: 'quay road',
      destination: 'gull island',
    },
    'next bus from this stop': { mode: 'bus' },
    'when is the next bus at 5 pm': { mode: 'bus' },
  },
  follow_departure: {
    'follow the 14 to Union Bridge': { line: '14', stop: 'union bridge' },
    'I want to get off at the hospital': { stop: 'hospital' },
    'tell me when we get to Quay Road': { stop: 'quay road' },
  },
  other_direction: { 'no, inbound': {} },
  where_am_i: { 'I’ve lost my way': {}, 'is this Quay Road': {} },
  repeat: { louder: {}, 'a siren went past, say that once more': {} },
  choose: {
    'the second one': { ordinal: 2 },
    'number three please': { ordinal: 3 },
    'the last one': { ordinal: -1 },
    'the route without steps': { routeLabel: 'no_stairs' },
    'I’d rather walk': { mode: 'walk' },
  },
  start_route: {
    'yes, start': {},
    'start the shortest one': { routeLabel: 'shortest' },
  },
  stop: {
    'end the journey': { value: 'journey' },
    'I don’t want to go there any more': { value: 'journey' },
    'call it off': {},
    'I changed my mind, cancel that': {},
  },
  save_place: {
    'save it': {},
    'Save this place as Mum’s house, please.': {
      destination: 'here',
      label: 'Mum’s house',
    },
    'add Juniper Café to my favorites': { destination: 'juniper cafe' },
  },
  rename_place: {
    'rename Ana to Pier One': { destination: 'ana', label: 'Pier One' },
  },
  annotate_place: {
    'Add a note to work saying Two steps up, then left': {
      destination: 'work',
      note: 'Two steps up, then left',
    },
    'remove the note from work': { destination: 'work', note: '' },
  },
  delete_place: { 'delete Ana': { destination: 'ana' } },
  set_cane_strength: {
    'set the vibration to four': { value: '4' },
    'turn the vibration down': { value: 'decrease' },
  },
  set_explore: {
    'stop exploring': { value: 'off' },
    'switch Explore on': { value: 'on' },
  },
  set_explore_categories: {
    'only announce cafés and pharmacies': {
      value: 'only',
      groups: ['food', 'health'],
    },
    'stop announcing coffee shops': { value: 'off', groups: ['food'] },
    'announce post offices': { value: 'on', groups: ['services'] },
  },
  set_speech_rate: { 'you’re talking too fast': { value: 'decrease' } },
  set_units: { 'switch to miles': { value: 'imperial' } },
  open_screen: {
    'go to the home screen': { screen: 'home' },
    'cancel my subscription': { screen: 'subscription' },
    'delete my account': { screen: 'delete_account' },
  },
};

describe.each(Object.entries(SLOTS_BY_TRANSCRIPT))(
  '%s',
  (intent, slotsByTranscript) => {
    it.each(Object.entries(slotsByTranscript))(
      'resolves "%s"',
      (transcript, slots) => {
        expect(parseVoiceCommand(transcript)).toStrictEqual({ intent, slots });
      }
    );
  }
);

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
    'I can’t make dinner so cancel it',
  ])('does not resolve "%s" to stop', transcript => {
    expect(parseVoiceCommand(transcript).intent).not.toBe('stop');
  });

  it.each([
    '',
    '…',
    'directions to make pancakes',
    'the best way to roast a pepper',
    'repeat this song',
    'let Ana know where I am',
    'what is the weather near me',
    'buy a train ticket',
    'delete my alarm',
    'when should I train my dog',
    'where is my phone',
    'where is my umbrella',
    'I don’t want to go to the park',
    'I need milk can you add it to my list',
    'how do you say where am I in French',
  ])('resolves "%s" to unknown', transcript => {
    expect(parseVoiceCommand(transcript)).toEqual({
      intent: 'unknown',
      slots: {},
    });
  });

  it.each([
    ['repeat', 'go over '],
    ['stop', 'asked for '],
  ])(
    'rejects "%s" before many "%s" without exponential backtracking',
    (command, filler) => {
      const transcript = `${command} ${filler.repeat(48)}zebra`;

      expect(parseVoiceCommand(transcript).intent).toBe('unknown');
    }
  );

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
