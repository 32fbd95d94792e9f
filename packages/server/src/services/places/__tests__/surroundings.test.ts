import {
  locationDescriptionSchema,
  nearbyPlacesResponseSchema,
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
} from '../../../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  const map = createStreetMap();
  map.addNode([-300, 10], { amenity: 'post_box', brand: 'USPS' });
  map.addNode([-280, 10], {
    amenity: 'social_facility',
    brand: 'Visiting Angels',
  });
  map.addNode([90, 10], { shop: 'bakery', name: 'Crust' });
  map.addNode([30, 40], { amenity: 'cafe', name: 'Beans' });
  map.addNode([90, 90], { amenity: 'bank', name: 'Savings' });
  map.addNode([10, 10], { amenity: 'toilets' });
  map.addNode([20, 10], { amenity: 'bench', name: 'Memorial Bench' });
  map.addNode([215, 10], createAddressTags('2', 'Fifth Avenue'));
  map.addNode([260, 15], createAddressTags('30', 'Main St'));
  map.addNode([1000, 20], createAddressTags('9', 'Park Road'));
  api = await createTestApi();
  await importOsmMap(api.database, map);
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

async function requestNearbyPlaces(radius?: number) {
  const response = await client
    .get('/places/nearby')
    .query({ ...getMapCoordinates([0, 0]), radius })
    .expect(200);
  return nearbyPlacesResponseSchema.parse(response.body).places;
}

async function requestLocation(offset: Offset) {
  const response = await client
    .get('/places/reverse')
    .query(getMapCoordinates(offset))
    .expect(200);
  return locationDescriptionSchema.parse(response.body);
}

describe('GET /places/nearby', () => {
  it('lists the named places within 100 m by default, nearest first', async () => {
    expect(await requestNearbyPlaces()).toMatchObject([
      { name: 'Beans', category: 'cafe', distanceM: 50 },
      { name: 'Crust', category: 'bakery', distanceM: 91 },
    ]);
  });

  it('adds the kind to a brand name only for an unstaffed place', async () => {
    expect((await requestNearbyPlaces(310)).slice(-2)).toMatchObject([
      { name: 'Visiting Angels' },
      { name: 'USPS post box' },
    ]);
  });

  it('applies the radius', async () => {
    expect(await requestNearbyPlaces(250)).toHaveLength(3);
  });

  it('rejects a radius over 500 m', async () => {
    await client
      .get('/places/nearby')
      .query({ ...getMapCoordinates([0, 0]), radius: 501 })
      .expect(400);
  });
});

describe('GET /places/reverse', () => {
  it('prefers an address on the current street to a nearer one around the corner', async () => {
    expect(await requestLocation([225, 2])).toMatchObject({
      address: '30 Main St',
      streetName: 'Main Street',
    });
  });

  it('gives the cross street in each direction, nearest first', async () => {
    const { crossStreets } = await requestLocation([250, 2]);

    expect(crossStreets.map(({ name }) => name)).toEqual([
      'Fifth Avenue',
      'Park Road',
    ]);
  });

  it('gives the street when no address is near', async () => {
    expect(await requestLocation([1500, 2])).toMatchObject({
      address: 'Main Street',
    });
  });

  it('gives the street when the only address near is on another street', async () => {
    expect(await requestLocation([170, 2])).toMatchObject({
      address: 'Main Street',
    });
  });

  it('gives an address on another street when there are no cross streets', async () => {
    expect(await requestLocation([1000, 2])).toMatchObject({
      address: '9 Park Road',
      crossStreets: [],
    });
  });

  it('responds with 422 where nothing is mapped', async () => {
    await client
      .get('/places/reverse')
      .query(getMapCoordinates([2000, 490]))
      .expect(422);
  });
});
