import {
  placeDetailsSchema,
  placeSearchResponseSchema,
} from '@shoreline/shared';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { getMapCoordinates, importOsmMap } from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
} from '../../../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { MAX_RESULT_COUNT } from '../search/searchResults';

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  const map = createStreetMap();
  map.addNode([170, 10], {
    shop: 'bakery',
    name: 'Crust',
    opening_hours: '24/7',
    'contact:phone': '*21#; +1 617-555-0142',
    website: 'shoreline://voice;crust.example',
    ...createAddressTags('30', 'Main St'),
  });
  map.addNode([180, 90], { shop: 'bakery', name: 'Crumbs' });
  map.addNode([30, 40], {
    amenity: 'bank',
    name: 'Savings',
    opening_hours: 'off',
  });
  for (let index = 0; index < MAX_RESULT_COUNT; index++)
    map.addNode([10 * index, 20], {
      shop: 'bakery',
      name: `Oven ${index}`,
      opening_hours: 'off',
    });
  api = await createTestApi();
  await importOsmMap(api.database, map);
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

async function searchPlaces(queryText: string) {
  const response = await client
    .get('/places/search')
    .query({ ...getMapCoordinates([0, 0]), q: queryText })
    .expect(200);
  return placeSearchResponseSchema.parse(response.body);
}

async function requestDetails(queryText: string) {
  const [{ id }] = (await searchPlaces(queryText)).places;
  const response = await client
    .get(`/places/${encodeURIComponent(id)}`)
    .expect(200);
  return placeDetailsSchema.parse(response.body);
}

it('returns the hours, the cross street, and the first usable phone and website', async () => {
  expect(await requestDetails('Crust')).toMatchObject({
    openingHours: '24/7',
    schedule: { periods: [{ state: 'open' }] },
    crossStreetName: expect.stringContaining('Avenue'),
    phone: '+1 617-555-0142',
    website: 'https://crust.example',
  });
});

it('omits details that are not mapped', async () => {
  expect(Object.keys(await requestDetails('Crumbs')).sort()).toEqual([
    'address',
    'category',
    'id',
    'lat',
    'lon',
    'name',
    'providerPlaceId',
  ]);
});

it.each(['node:999999', 'stop:none:1'])(
  'responds 404 to the id %s',
  async id => {
    expect((await client.get(`/places/${id}`)).status).toBe(404);
  }
);

it('omits closed places from "open now" before it limits the results', async () => {
  const { places } = await searchPlaces('bakery open now');

  expect(places.map(({ name }) => name)).toEqual(['Crust', 'Crumbs']);
});

it('reports that every match of "open now" is closed', async () => {
  expect(await searchPlaces('bank open now')).toMatchObject({
    places: [],
    hasClosedMatches: true,
  });
});

it('returns the point of a link that is longer than any other query', async () => {
  const { places } = await searchPlaces(
    `https://maps.apple.com/?auid=${'1'.repeat(200)}&ll=42.36,-71.05`
  );

  expect(places).toMatchObject([{ lat: 42.36, lon: -71.05 }]);
});
