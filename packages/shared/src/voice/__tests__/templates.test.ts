import { describe, expect, it } from 'vitest';
import { createParser } from '../createParser';
import { english } from '../en/language';
import { parseVoiceCommand } from '../parseVoiceCommand';
import type { VoiceIntent, VoiceSlots } from '../schemas';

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
      time: '10:00',
      isArrivalTime: true,
      isTimeAmbiguous: true,
    },
    'find Harbor Books and take me there': { destination: 'harbor books' },
    'I’m heading to the pier can you guide me': { destination: 'pier' },
    'I’m hungry, take me to Juniper': { destination: 'juniper' },
    'navigate 88 Alder Street': { destination: '88 alder street' },
    'I’m off to the fish market': { destination: 'fish market' },
    'directions to Cook Street': { destination: 'cook street' },
    'how do I get from South Station to the pier without stairs': {
      origin: 'south station',
      destination: 'pier',
      routeLabel: 'no_stairs',
    },
    'I need to be at Mass General at 9 am tomorrow': {
      destination: 'mass general',
      isArrivalTime: true,
      time: '09:00',
      dayOffset: 1,
    },
    'take me home because I can’t do stairs': {
      destination: 'home',
      routeLabel: 'no_stairs',
    },
    'take me to work because I have to be there by 9 am': {
      destination: 'work',
      isArrivalTime: true,
      time: '09:00',
    },
    'take me home because dinner is at 6': {
      destination: 'home',
      remark: 'dinner is at 6',
    },
    'take me to the pier without taking the bus': {
      destination: 'pier',
      remark: 'without taking the bus',
    },
    'take me home on the Red Line': { destination: 'home', line: 'red' },
    'take me back': { value: 'new' },
    'take me there': {},
    'take me to the second one': { ordinal: 2 },
  },
  nearby: {
    'anything close by': {},
    'what’s near there': { near: 'there' },
    'where can I buy milk': { query: 'supermarket', category: 'supermarket' },
    'where can I find Milk Street': { query: 'milk street' },
    'I need to withdraw some money': { query: 'atm', category: 'atm' },
    'what’s near South Station': { near: 'south station' },
    'find a bakery that is open now': {
      query: 'bakery',
      category: 'bakery',
      isOpenNow: true,
    },
    'anything to eat around here': {
      query: 'restaurant',
      category: 'restaurant',
    },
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
    'how often does the 6 run': { line: '6', remark: 'how often' },
    'is there a 6 at a quarter too five': {
      line: '6',
      time: '04:45',
      isTimeAmbiguous: true,
    },
    'what about the 6': { line: '6', value: 'refinement' },
    'has the 6 gone yet': { line: '6' },
    'how long must I wait for a tram': { mode: 'tram' },
    'next inbound Red Line': { line: 'red', direction: 'inbound' },
    'I’m at Mill Lane when is the next bus': { mode: 'bus', stop: 'mill lane' },
    'when does the ferry leave Quay Road for Gull Island this evening': {
      mode: 'ferry',
      stop: 'quay road',
      destination: 'gull island',
      dayPeriod: 'evening',
    },
    'departures at 7-Eleven': { stop: '711' },
    'next bus from this stop': { mode: 'bus' },
    'the forty three at 5:30pm': { line: '43', time: '17:30' },
    'next bus after a quarter to twelve': {
      mode: 'bus',
      time: '11:45',
      isTimeAmbiguous: true,
    },
    'any bus at a quarter to 12 pm': { mode: 'bus', time: '11:45' },
    'is there a 5 pm train': { mode: 'train', time: '17:00' },
    'next train not to Ashmont': { mode: 'train', remark: 'not to Ashmont' },
    'any bus at 12 a.m.': { mode: 'bus', time: '00:00' },
    'next train in twenty five minutes': { mode: 'train', delayMinutes: 25 },
    'when is the last train': { mode: 'train', departureOrder: 'last' },
    'first bus on Sunday': { mode: 'bus', departureOrder: 'first', weekday: 0 },
    'next orange line northbound': { line: 'orange', direction: 'north' },
    'when is the next bus to Holiday Inn': {
      mode: 'bus',
      destination: 'holiday inn',
    },
  },
  follow_departure: {
    'follow the 14 to Union Bridge': { line: '14', stop: 'union bridge' },
    'I want to get off at the hospital': { stop: 'hospital', value: 'alight' },
    'tell me when we get to Quay Road': { stop: 'quay road', value: 'alight' },
    'I’ll get on that one': {},
  },
  refine: { 'what about a bakery': { destination: 'bakery' } },
  other_direction: { 'no, inbound': { direction: 'inbound' } },
  stops_left: {
    'how many stops until Harvard': { stop: 'harvard' },
    'does this train stop at Davis': { stop: 'davis' },
  },
  yes: { 'yeah let’s do it': {}, 'that works': {} },
  no: {
    'no go': {},
    'I don’t want to go to the pier': { destination: 'pier' },
  },
  pause: { 'hold on a second': { value: 'wait' } },
  where_am_i: {
    'I’ve lost my way': {},
    'is this Quay Road': { destination: 'quay road' },
    'am I in the road': { remark: 'the road' },
    'am I facing north': { direction: 'north' },
  },
  whats_next: {
    'can I go': { value: 'crossing' },
    'am I on the other side': { value: 'side' },
  },
  how_far: { 'have I arrived': {} },
  describe_ride: { 'am I on board': {} },
  list_lines: { 'which buses stop here': { mode: 'bus' } },
  describe_crossing: { 'is there an island in the middle': {} },
  missed_ride: { 'the bus drove straight past me': {} },
  repeat: {
    louder: { value: 'louder' },
    'it’s noisy here, say that once more': {},
  },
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
    'I changed my mind, cancel that': { value: 'request' },
  },
  describe_place: {
    'when does it close': { detail: 'hours' },
    'is Market Drugs open on Sunday': {
      destination: 'market drugs',
      detail: 'hours',
      weekday: 0,
    },
    'call 911': { value: 'emergency' },
    'call the police': { value: 'emergency' },
    'call it': { detail: 'phone' },
    'open their website': { detail: 'website' },
  },
  share_place: {
    'share my location': { destination: 'here' },
    'send Ann my location': { destination: 'here', recipient: 'ann' },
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
    'add a note saying knock because the bell is broken, please': {
      note: 'knock because the bell is broken, please',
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
  set_avoid_stairs: {
    'Turn on avoid stairs': { value: 'on' },
    'turn avoid stairs off': { value: 'off' },
  },
  set_prefer_signals: {
    'disable the prefer signals setting': { value: 'off' },
  },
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

describe('the English grammars', () => {
  it('gives the same results with the grammars in reverse order', () => {
    const parseInOrder = createParser(english);
    const parseReversed = createParser({
      ...english,
      grammars: [...english.grammars].reverse(),
    });
    const transcripts = Object.values(SLOTS_BY_TRANSCRIPT).flatMap(Object.keys);

    expect(transcripts.map(text => parseReversed('<sentence>', text))).toEqual(
      transcripts.map(text => parseInOrder('<sentence>', text))
    );
  });

  it('defines each referenced phrase and slot exactly once, and no other', () => {
    const definedNames = english.grammars.flatMap(
      ({ phrases = {}, slots = {} }) => [
        ...Object.keys(phrases).map(name => `<${name}>`),
        ...Object.keys(slots).map(name => `{${name}}`),
      ]
    );
    const referencedNames = new Set(
      JSON.stringify(english.grammars).match(/<\w+>|\{\w+\}/g)
    );

    const matcherNames = [
      '<sentence>',
      '<keywords>',
      '<nameReply>',
      '<clauseOpener>',
    ];

    expect([...definedNames, '{command}', '{suggestion}'].sort()).toEqual(
      [...referencedNames, ...matcherNames].sort()
    );
  });
});
