import {
  getDistanceM,
  routesResponseSchema,
  type Route,
} from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  getMapCoordinates,
  importOsmMap,
  type Offset,
} from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
  listSquareCorners,
  requestSearch,
} from '../../../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';

let api: TestApi;
let client: TestClient;

function createTownMap() {
  const map = createStreetMap();
  map.addNode([190, 30], {
    amenity: 'cafe',
    name: 'Beans',
    ...createAddressTags('18', 'Main Street'),
  });
  map.addArea(listSquareCorners([210, 20], 80), {
    amenity: 'hospital',
    name: 'Infirmary',
    ...createAddressTags('30', 'Main Street'),
  });
  map.addWay(
    [
      [200, 500],
      [220, 50],
      [280, 50],
    ],
    { highway: 'residential', name: 'Ward Lane' }
  );
  map.addArea(listSquareCorners([1000, -20], 200), {
    amenity: 'college',
    name: 'Polytechnic',
    ...createAddressTags('90', 'Main Street'),
  });
  map.addNode([110, 30], createAddressTags('10', 'Main Street'));
  map.addNode([60, 10], { tourism: 'artwork', name: 'Anchor' });
  map.addArea(listSquareCorners([500, 20], 200), {
    leisure: 'park',
    name: 'Harbor Green',
  });
  map.addWay(
    [
      [400, 0],
      [450, 100],
      [680, 100],
    ],
    { highway: 'footway' }
  );
  map.addArea(listSquareCorners([600, 105], 60), {
    natural: 'water',
    name: 'Mill Pond',
  });
  map.addArea(listSquareCorners([900, 10], 40), {
    leisure: 'park',
    name: 'Rose Lawn',
  });
  return map;
}

beforeAll(async () => {
  api = await createTestApi();
  await importOsmMap(api.database, createTownMap());
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

async function requestRoutes(queryText: string, origin: Offset = [0, 5]) {
  const { places } = await requestSearch(client, queryText);
  return client
    .post('/routes')
    .send({ origin: getMapCoordinates(origin), destPlaceId: places[0].id });
}

async function findRoute(queryText: string): Promise<Route> {
  const { body } = await requestRoutes(queryText);
  return routesResponseSchema.parse(body).routes[0];
}

describe('the end of a route to a search result', () => {
  it.each<[string, Offset, string]>([
    [
      'Beans',
      [190, 0],
      'Your destination is on your left, about 30 meters away. The door is not mapped.',
    ],
    [
      'Infirmary',
      [250, 0],
      'Your destination is on your left, about 20 meters away. The door is not mapped.',
    ],
    [
      'Polytechnic',
      [1100, 0],
      'The route ends where the street passes through its grounds. The door is not mapped.',
    ],
    [
      'Anchor',
      [60, 0],
      'Your destination is on your left, about 10 meters away.',
    ],
    [
      '14 Main Street',
      [150, 0],
      'This address is approximate: it is estimated from nearby house numbers. It should be on your left.',
    ],
    [
      'Harbor Green',
      [500, 100],
      'The route ends at an entrance, where a path leads in.',
    ],
    [
      'Rose Lawn',
      [900, 0],
      'The route ends on the nearest path. No entrance is mapped.',
    ],
    [
      'Mill Pond',
      [600, 100],
      'The route ends beside the water, on the nearest path.',
    ],
    [
      'Main and Fifth',
      [194, 0],
      'The route ends at the northwest corner of Main Street and Fifth Avenue.',
    ],
    [
      'Park Road',
      [395, 0],
      'The route ends where it reaches this street, not at an address.',
    ],
  ])('for %j is at %j', async (queryText, expectedOffset, expectedText) => {
    const { steps } = await findRoute(queryText);

    const lastStep = steps[steps.length - 1];
    expect(lastStep.instruction).toBe(expectedText);
    expect(
      getDistanceM(lastStep, getMapCoordinates(expectedOffset))
    ).toBeLessThan(3);
  });

  it.each(['Mill Pond', 'Main and Fifth'])(
    'for %j has no direction to walk in',
    async queryText => {
      const { arrival } = await findRoute(queryText);

      expect(arrival).toMatchObject({ side: null, distanceM: 0 });
    }
  );

  it('does not mention a door at bare coordinates', async () => {
    const { body } = await client.post('/routes').send({
      origin: getMapCoordinates([0, 5]),
      destination: getMapCoordinates([80, 10]),
    });

    expect(body.routes[0].steps.at(-1).instruction).toBe(
      'Your destination is on your left, about 10 meters away.'
    );
  });

  it('is already reached from inside a park', async () => {
    const { body } = await requestRoutes('Harbor Green', [600, 100]);

    expect(body.error.code).toBe('already_at_destination');
  });
});
