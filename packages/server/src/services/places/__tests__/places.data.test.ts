import {
  locationDescriptionSchema,
  MAX_NEARBY_PLACE_COUNT,
  nearbyPlacesResponseSchema,
  type PlaceCategory,
} from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { requestSearch } from '../../../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { getTestDataPath } from '../../../../test/testData';
import { importRegion } from '../../regionImport/importRegion';

const CENTER_BY_REGION = {
  boston: { lat: 42.3555, lon: -71.0605 },
  helsinki: { lat: 60.1699, lon: 24.9414 },
  newport: { lat: 51.5877, lon: -2.9963 },
};
type RegionName = keyof typeof CENTER_BY_REGION;

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await createTestApi();
  for (const name of Object.keys(CENTER_BY_REGION)) {
    const gtfsSource = getTestDataPath(`regions/${name}/gtfs.zip`);
    await importRegion(api.database, {
      name,
      osmSource: getTestDataPath(`regions/${name}/streets.osm.pbf`),
      feeds: name === 'newport' ? [{ gtfsSource }] : [],
      nowMs: api.clock.getNowMs(),
    });
  }
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

describe('search', () => {
  it.each<[RegionName, string, string, PlaceCategory]>([
    ['boston', 'the nearest drugstore', 'CVS Pharmacy', 'pharmacy'],
    ['boston', 'dunkin donuts', "Dunkin'", 'fast_food'],
    ['boston', 'duncan donuts', "Dunkin'", 'fast_food'],
    ['boston', 'farmacy', 'CVS Pharmacy', 'pharmacy'],
    ['boston', 'fanuel hall', 'Faneuil Hall', 'building'],
    [
      'boston',
      '200 Commonwealth Avenue',
      '200 Commonwealth Avenue (approximate)',
      'address',
    ],
    ['boston', 'seven eleven', '7-Eleven', 'convenience_store'],
    ['boston', 'boston comon', 'Boston Common', 'park'],
    ['boston', 'MGH', 'Massachusetts General Hospital', 'hospital'],
    ['boston', 'w 5th st', 'West Fifth Street', 'street'],
    ['boston', 'tremont and park', 'Tremont Street & Park Street', 'street'],
    [
      'boston',
      '1 City Hall Sq, Boston, MA 02201',
      '1 City Hall Square',
      'address',
    ],
    [
      'helsinki',
      'helsinki cathedral',
      'Helsingin tuomiokirkko',
      'place_of_worship',
    ],
    ['helsinki', 'stokman', 'Stockmann', 'shop'],
    ['helsinki', 'Атенеум', 'Ateneum', 'museum'],
    ['helsinki', 'toolonlahdenkatu', 'Töölönlahdenkatu', 'street'],
    ['helsinki', 'Mannerheimvägen 5', 'Mannerheimintie 5', 'address'],
    ['newport', 'chemist', 'Boots', 'pharmacy'],
    ['newport', 'tesco', 'Tesco Express', 'convenience_store'],
    ['newport', 'train station', 'Newport', 'train_station'],
    ['newport', 'friars walk bus stop', 'Friars Walk', 'bus_stop'],
    ['newport', '9999 Stow Hill', 'Stow Hill', 'street'],
  ])(
    'in %s, %j finds %j first',
    async (regionName, queryText, name, category) => {
      const { places } = await requestSearch(
        client,
        queryText,
        CENTER_BY_REGION[regionName]
      );

      expect(places[0]).toMatchObject({ name, category });
    }
  );
});

describe.each(Object.entries(CENTER_BY_REGION))(
  'the center of %s',
  (_regionName, center) => {
    async function requestNearbyPlaces() {
      const response = await client
        .get('/places/nearby')
        .query({ ...center, radius: 250 })
        .expect(200);
      return nearbyPlacesResponseSchema.parse(response.body).places;
    }

    it('has a complete list of the places within 250 m', async () => {
      const places = await requestNearbyPlaces();

      expect(places.length).toBeGreaterThan(100);
      expect(places.length).toBeLessThan(MAX_NEARBY_PLACE_COUNT);
    });

    it('finds each of those places by its name', async () => {
      const missingNames = [];
      for (const { name, lat, lon } of await requestNearbyPlaces()) {
        const { places } = await requestSearch(client, name, { lat, lon });
        if (!places.some(place => place.name === name)) missingNames.push(name);
      }

      expect(missingNames).toEqual([]);
    });

    it('has an address with a house number', async () => {
      const response = await client
        .get('/places/reverse')
        .query(center)
        .expect(200);

      expect(locationDescriptionSchema.parse(response.body).address).toMatch(
        /\d/
      );
    });
  }
);
