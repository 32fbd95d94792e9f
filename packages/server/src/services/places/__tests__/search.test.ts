import { getDistanceM } from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  getMapCoordinates,
  importOsmMap,
  TEST_MAP_ORIGIN,
} from '../../../../test/osmFixtures';
import { requestSearch } from '../../../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { createSearchMap } from './searchMap';

const PHARMACY_NAMES = ['O’Neill’s', 'Аптека'];

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await createTestApi();
  await importOsmMap(api.database, createSearchMap());
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

async function searchNames(queryText: string): Promise<string[]> {
  const { places } = await requestSearch(client, queryText);
  return places.map(({ name }) => name);
}

describe('search by category', () => {
  it.each([
    'pharmacy',
    '  PHARMACY. ',
    'chemist',
    'drugstore',
    'pharmacies',
    'the nearest drug store',
    'a pharmacy near me',
    'pharm',
    'pharmcy',
    'farmacy',
    'pharmacy in Seaton',
  ])('finds the pharmacies for %j', async queryText => {
    expect(await searchNames(queryText)).toEqual(PHARMACY_NAMES);
  });

  it.each([
    ['coffee', ['Harbor Green Café']],
    ['train station', ['Seaton Central']],
    ['sushi', ['東京食堂']],
    ['pizza', ['Luigi', 'Pizza Palace']],
    ['pizza place', ['Luigi', 'Pizza Palace']],
    ['italian restaurant', ['Luigi']],
    ['liquor store', ['Cork & Barrel']],
    ['church', ['Saint Anne']],
    ['restroom', ['Toilets']],
    ['library', ['Central Library']],
    ['park', ['Harbor Green']],
  ])('finds for %j exactly %j', async (queryText, expectedNames) => {
    expect(await searchNames(queryText)).toEqual(expectedNames);
  });

  it('returns the nearest 10, nearest first', async () => {
    expect(await searchNames('bank')).toEqual(
      Array.from({ length: 10 }, (_, index) => `Branch ${index + 1}`)
    );
  });
});

describe('search by name', () => {
  it.each([
    ['oneills', 'O’Neill’s'],
    ["O'Neill", 'O’Neill’s'],
    ['o neills', 'O’Neill’s'],
    ['wellco', 'O’Neill’s'],
    ['harbour green cafe', 'Harbor Green Café'],
    ['jb outfitters', 'J.B. Outfitters'],
    ['outfit', 'J.B. Outfitters'],
    ['outfitetrs', 'J.B. Outfitters'],
    ['nine twelve', '9-Twelve'],
    ["St Anne's church", 'Saint Anne'],
    ['cork and barrel', 'Cork & Barrel'],
    ['library bar', 'The Library'],
    ['bucherei', 'Central Library'],
    ['central station', 'Seaton Central'],
    ['tokyo diner', '東京食堂'],
    ['食堂', '東京食堂'],
    ['АПТЕКА', 'Аптека'],
    ['النور', 'مسجد النور'],
    ['the old pier', 'Seaton Old Pier'],
    ['layton hall', 'Leighton Hall'],
    ['mill pond', 'Mill Pond'],
    ['MMA', 'Maritime Museum of Art'],
    ['Luigi, 5 Unknown Lane', 'Luigi'],
  ])('finds for %j only %j', async (queryText, expectedName) => {
    expect(await searchNames(queryText)).toEqual([expectedName]);
  });

  it.each(['harbor green', 'harbor gren'])(
    'prefers the whole name to a nearer partial match for %j',
    async queryText => {
      expect(await searchNames(queryText)).toEqual(['Harbor Green']);
    }
  );

  it('prefers a part of a compound word to a whole name that sounds the same', async () => {
    expect(await searchNames('clean')).toEqual(['McClean House']);
  });

  it('lists every branch of a chain with the exact name', async () => {
    expect(await searchNames('freshway')).toEqual([
      'Freshway Express',
      'Freshway',
    ]);
  });

  it("lists a chain's stores with a service that has its bare name", async () => {
    expect(await searchNames('kwiksave')).toEqual([
      'Kwiksave',
      'Kwiksave Extra',
    ]);
  });

  it('keeps a trailing city name that is a part of a name', async () => {
    expect(await searchNames('royal eastwick')).toEqual([
      'Royal Eastwick Infirmary',
    ]);
  });

  it('ranks a place with the stop of the same name', async () => {
    expect(await searchNames('maritime museum')).toContain(
      'Maritime Museum of Art'
    );
  });

  it.each(['pharmacy on park road', 'pharmacy park rd'])(
    'limits %j to the street',
    async queryText => {
      expect(await searchNames(queryText)).toEqual(['Аптека']);
    }
  );

  it('limits a search to the surroundings of a landmark', async () => {
    expect(await searchNames('bank near luigi')).toEqual([
      'Branch 1',
      'Branch 2',
    ]);
  });

  it.each([
    'zzzz',
    'Closed Pharmacy',
    '%',
    "'; DROP TABLE places; --",
    '__proto__',
    '😀',
  ])('finds nothing for %j', async queryText => {
    expect(await searchNames(queryText)).toEqual([]);
  });
});

describe('search by address', () => {
  it.each([
    ['1 Fifth Avenue', ['1 Fifth Avenue']],
    ['one 5th ave.', ['1 Fifth Avenue']],
    ['fifth avenue 1', ['1 Fifth Avenue']],
    ['1 Fifth Avenue Apt 4, Seaton, 01234', ['1 Fifth Avenue']],
    ['12 main', ['12 Main Street', '12 Main St']],
    ['12 mian street', ['12 Main Street', '12 Main St']],
    ['12 Main Street Eastwick', ['12 Main St']],
    ['14 b Main St', ['14B Main Street']],
    ['14 Main St', ['14A Main Street', '14B Main Street']],
    ['22 Main St', ['20-24 Main Street']],
    ['5th Ave', ['Fifth Avenue']],
    ['main & 5th', ['Main Street & Fifth Avenue']],
    ['M&P', []],
  ])('finds for %j exactly %j', async (queryText, expectedNames) => {
    const { places, unmatchedHouseNumber } = await requestSearch(
      client,
      queryText
    );

    expect(places.map(({ name }) => name)).toEqual(expectedNames);
    expect(unmatchedHouseNumber).toBeNull();
  });

  it.each(['999', '21'])(
    'offers the street for the unmapped number %s',
    async houseNumber => {
      expect(
        await requestSearch(client, `${houseNumber} Main St`)
      ).toMatchObject({
        places: [{ name: 'Main Street', category: 'street' }],
        unmatchedHouseNumber: houseNumber,
      });
    }
  );

  it('offers a street that shares its name with a neighborhood', async () => {
    expect(await requestSearch(client, '9 Park Road')).toMatchObject({
      places: [{ name: 'Park Road', category: 'street' }],
      unmatchedHouseNumber: '9',
    });
  });

  it('measures the distance to the nearest point of a street', async () => {
    const { places } = await requestSearch(
      client,
      'main street',
      getMapCoordinates([1500, 100])
    );

    expect(places).toMatchObject([{ distanceM: 100 }]);
  });
});

describe('search by a pasted or spoken address', () => {
  it.each([
    '221 Park Rd, Seaton, MA 02116',
    '221 Park Road Seaton MA 02116',
    '221 Park Rd Apt 4B',
    '221 park apt 4',
    '221 Park Road #201',
    '#201-221 Park Road',
    'Flat 201, 221 Park Road',
    '2nd floor, 221 Park Road, Seaton AB1 2CD, Scotland',
    'Riverton Eye Clinic, 221 Park Road',
    'Riverton Eye Clinic\r\n221 Park Road\r\nSuite 100\r\nSeaton',
    'Studio 201, Park Road 221, 00100 Seaton, Finland',
    'two twenty one park road',
    '221 Park Road, Sea',
    '221 Park Road, Havnby',
    '221 Park Road, Crumbs',
  ])('finds the house in %j', async queryText => {
    const { places, unmatchedLocality } = await requestSearch(
      client,
      queryText
    );

    expect(places).toMatchObject([{ name: '221 Park Road' }]);
    expect(unmatchedLocality).toBeUndefined();
  });

  it.each([
    ['221 Park Rd, Riverton, MA', '221 Park Road', 'riverton ma'],
    ['221 Park Road, Jamaica Plain', '221 Park Road', 'jamaica plain'],
    ['221 Park Road, Eastwick', '221 Park Road', 'eastwick'],
    ['205 Park Road, Riverton', '205 Park Road (approximate)', 'riverton'],
    ['Crumbs, 221 Park Road, Riverton', 'Crumbs', 'riverton'],
    ['Luigi, 5 Ash Lane, Riverton', 'Luigi', '5 ash lane riverton'],
    ['Main Street, Riverton', 'Main Street', 'riverton'],
  ])(
    'answers %j with %j and the unmatchedLocality %j',
    async (queryText, name, unmatchedLocality) => {
      expect(await requestSearch(client, queryText)).toMatchObject({
        places: [{ name }],
        unmatchedLocality,
      });
    }
  );

  it('offers both houses when either number can be the unit', async () => {
    expect(await searchNames('201/221 Park Road')).toEqual([
      '201 Park Road',
      '221 Park Road',
    ]);
  });

  it('finds places near an address', async () => {
    expect(await searchNames('bakery near 301 Park Road')).toEqual(['Crumbs']);
  });

  it('finds only the branch of a business that is at the address', async () => {
    const { places } = await requestSearch(client, 'Crumbs, 221 Park Road');

    expect(places).toMatchObject([
      { name: 'Crumbs', ...getMapCoordinates([380, 200]) },
    ]);
  });
});

describe('search by a house number that is not mapped', () => {
  it.each([
    ['along an interpolation way', 110, [445, -200]],
    ['between its neighbors', 205, [385, 120]],
    ['at the last house before it', 303, [385, 510]],
  ] as const)('estimates a position %s', async (_source, number, offset) => {
    const { places } = await requestSearch(client, `${number} Park Road`);

    expect(places).toMatchObject([
      { name: `${number} Park Road (approximate)` },
    ]);
    expect(getDistanceM(places[0], getMapCoordinates(offset))).toBeLessThan(1);
  });

  it.each([
    ['whose neighbors are over 300 m apart', 251],
    ['with neighbors only on the other side', 210],
  ])('offers the street for a number %s', async (_condition, number) => {
    expect(await searchNames(`${number} Park Road`)).toEqual(['Park Road']);
  });
});

describe('GET /places/search', () => {
  it.each([
    ['a blank query', { q: ' ' }, 400],
    ['a query over the length limit', { q: 'a'.repeat(121) }, 400],
    ['an invalid latitude', { q: 'bank', lat: 91 }, 400],
    ['a location outside every region', { q: 'bank', lat: 0 }, 422],
  ])('rejects %s', async (_description, query, expectedStatus) => {
    await client
      .get('/places/search')
      .query({ ...TEST_MAP_ORIGIN, ...query })
      .expect(expectedStatus);
  });
});
