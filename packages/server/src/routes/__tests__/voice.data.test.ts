import {
  findCategories,
  getNameKey,
  parseNameReply,
  parseVoiceCommand,
  type Coordinates,
} from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApi, type TestApi } from '../../../test/testApi';
import { getTestDataPath } from '../../../test/testData';
import { createServices, type Services } from '../../services/createServices';
import { importRegion } from '../../services/regionImport/importRegion';

const BOSTON_CENTER = { lat: 42.3555, lon: -71.0605 };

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

/** Some buildings are named by a number. "At 14" is a time, so their sentence is "departures from 14". */
function formatSentence(sentence: string, name: string): string {
  const template = /^\d+$/.test(name)
    ? sentence.replace('departures at', 'departures from')
    : sentence;
  return template.replace('NAME', () => name);
}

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
  let places: Services['places'];
  let namedPlaces: (Coordinates & { id: string; name: string })[];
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
    namedPlaces = await api.dependencies.db
      .selectFrom('places')
      .select(['id', 'name', 'lat', 'lon'])
      .distinctOn('name')
      .where('is_named', '=', true)
      .orderBy('name')
      .execute();
    ({ places, voice } = createServices(api.dependencies));
    names = namedPlaces.map(({ name }) => name);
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
          formatSentence(sentence, name)
        );
        if (
          intent !== expectedIntent ||
          slots.suggestion ||
          !isWholeName(slots[slotName], name)
        )
          failures.push(`${name}: ${intent} ${JSON.stringify(slots)}`);
      }

      expect(failures).toEqual([]);
    }
  );

  it('finds every place by the destination of "take me to NAME"', async () => {
    const missingNames = [];
    for (const { id, name, ...position } of namedPlaces) {
      // "Bodega" means the category, and not the shop of that name.
      if (findCategories(name).length > 0) continue;
      const { slots } = await voice.resolveTranscript(`take me to ${name}`);
      const searchFrom = (origin: Coordinates) =>
        places.searchPlaces(slots.destination ?? '', origin);
      // A large place can have its center outside the region.
      const result = await searchFrom(position).catch(() =>
        searchFrom(BOSTON_CENTER)
      );
      if (
        !result.places.some(
          place => place.id.endsWith(id) || isWholeName(place.name, name)
        )
      )
        missingNames.push(name);
    }

    expect(missingNames).toEqual([]);
  });
});
