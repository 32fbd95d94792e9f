import { readFileSync } from 'node:fs';
import {
  getNameKey,
  parseNameReply,
  parseVoiceCommand,
  type VoiceIntent,
} from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApi, type TestApi } from '../../../test/testApi';
import { getTestDataPath } from '../../../test/testData';
import { createServices, type Services } from '../../services/createServices';
import { importRegion } from '../../services/regionImport/importRegion';

describe('human-written utterances', () => {
  const results = readFileSync(getTestDataPath('utterances.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line) as { text: string; intent: VoiceIntent })
    .map(({ text, intent }) => ({
      text,
      expectedIntent: intent,
      actualIntent: parseVoiceCommand(text).intent,
    }));
  const mismatches = results.filter(
    ({ expectedIntent, actualIntent }) => actualIntent !== expectedIntent
  );
  const isInScope = ({ expectedIntent }: (typeof results)[number]) =>
    expectedIntent !== 'unknown';

  it('resolves at least 95% of those in scope to their intent', () => {
    expect(
      1 -
        mismatches.filter(isInScope).length / results.filter(isInScope).length,
      JSON.stringify(mismatches)
    ).toBeGreaterThanOrEqual(0.95);
  });

  it('resolves a mismatch only to unknown or a search', () => {
    const readOnlyIntents = [
      'unknown',
      'nearby',
      'navigate_to',
      'next_departure',
    ];

    expect(
      mismatches.filter(
        ({ actualIntent }) => !readOnlyIntents.includes(actualIntent)
      )
    ).toEqual([]);
  });
});

/** One sentence for each alternative of the templates that contains a name. */
const SENTENCES_BY_SLOT = {
  navigate_to: {
    destination: [
      'take me to NAME',
      'navigate to NAME',
      'navigate NAME',
      'I want to go to NAME',
      'I’m heading to NAME',
      'how do I get to NAME by bus',
      'how can I reach NAME',
      'how do I find the NAME',
      'how long does it take to get to NAME',
      'how long is the trip to NAME',
      'directions to NAME',
      'plan a route for NAME',
      'which way is NAME',
      'which way do I go for NAME',
      'which bus do I take to NAME',
      'take the train to NAME',
      'which bus gets me to NAME',
      'set my destination to NAME',
      'my destination is NAME',
      'visit NAME',
      'help me to NAME',
      'I need to be at NAME by 9 am',
      'when should I leave for NAME',
      'find NAME and take me there',
      'I have a meeting at NAME',
      'NAME, take me there',
      'NAME directions',
    ],
    origin: [
      'walk me from NAME to the pier',
      'from NAME take me home',
      'take me home from NAME',
      'I’m at NAME, take me home',
    ],
    near: ['take me to a pharmacy near NAME'],
  },
  next_departure: {
    destination: [
      'when is the next bus to NAME',
      'trains towards NAME',
      'last train to NAME',
      'what’s leaving for NAME',
      'does the 6 stop at NAME',
      'what about the 6 to NAME',
      'next bus between here and NAME',
      'when does the 6 get to NAME',
    ],
    stop: [
      'next train from NAME',
      'departures at NAME',
      'I’m at NAME, when is the next bus',
      'from NAME the 6 tomorrow',
      'next bus between NAME and the airport',
    ],
  },
};

const SENTENCE_CASES = Object.entries(SENTENCES_BY_SLOT).flatMap(
  ([expectedIntent, sentencesBySlot]) =>
    Object.entries(sentencesBySlot).flatMap(([slotName, sentences]) =>
      sentences.map(sentence => ({
        expectedIntent,
        sentence,
        slotName: slotName as 'destination' | 'origin' | 'near' | 'stop',
      }))
    )
);

/** In these sentences, the name is also a time, a list position, a search or another command, and that reading wins. */
const AMBIGUOUS_NAME_PATTERN_BY_SENTENCE: Partial<Record<string, RegExp>> = {
  'help me to NAME':
    /^(\d+|7-Eleven|Twenty\|20|The Q|Cross Street|Tomorrow Now|.+ (Shop|Stores?|Restaurant))$/,
  'take me to a pharmacy near NAME': /^Tomorrow Now$/,
  'what’s leaving for NAME': /^Tomorrow Now$/,
  'departures at NAME': /^(\d+|7-Eleven|Twenty\|20)$/,
};

function isWholeName(slotValue: string | undefined, name: string): boolean {
  return getNameKey(slotValue ?? '') === getNameKey(name);
}

/** True when template words give `name` a second reading: a command, or a shorter name with a qualifier. */
function hasTemplateCollision(name: string): boolean {
  return (
    parseVoiceCommand(name).intent !== 'unknown' ||
    !isWholeName(parseNameReply(name).destination, name) ||
    !isWholeName(parseVoiceCommand(`bus to ${name}`).slots.destination, name)
  );
}

// Every name in every sentence would take minutes. A colliding name is tested in every sentence, and any other in one.
describe('the place names of Boston', () => {
  let api: TestApi;
  let voice: Services['voice'];
  let names: string[];
  let collidingNames: string[];

  beforeAll(async () => {
    api = await createTestApi();
    await importRegion(api.database, {
      name: 'boston',
      osmSource: getTestDataPath('regions/boston/streets.osm.pbf'),
      feeds: [],
      nowMs: api.clock.getNowMs(),
    });
    const rows = await api.dependencies.db
      .selectFrom('places')
      .select('name')
      .distinct()
      .where('is_named', '=', true)
      .orderBy('name')
      .execute();
    ({ voice } = createServices(api.dependencies));
    names = rows.map(({ name }) => name);
    collidingNames = names.filter(hasTemplateCollision);
  });
  afterAll(() => api.close());

  it.each(SENTENCE_CASES.map((item, index) => ({ ...item, index })))(
    'keeps the name whole in $sentence',
    async ({ expectedIntent, index, sentence, slotName }) => {
      const sampledNames = names.filter(
        (_name, nameIndex) => nameIndex % SENTENCE_CASES.length === index
      );
      const failures = [];
      for (const name of new Set([...collidingNames, ...sampledNames])) {
        const { intent, slots } = await voice.resolveTranscript(
          sentence.replace('NAME', name)
        );
        if (
          (intent !== expectedIntent || !isWholeName(slots[slotName], name)) &&
          !AMBIGUOUS_NAME_PATTERN_BY_SENTENCE[sentence]?.test(name)
        )
          failures.push(`${name}: ${intent} ${JSON.stringify(slots)}`);
      }

      expect(failures).toEqual([]);
    }
  );
});
