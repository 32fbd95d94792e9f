import { placeSearchResponseSchema, type Coordinates } from '@shoreline/shared';
import type { OsmTags } from '../src/services/osm/types';
import {
  createOsmMap,
  TEST_MAP_ORIGIN,
  type Offset,
  type OsmMap,
} from './osmFixtures';
import type { TestClient } from './testApi';

/** Main Street runs east from the origin. Fifth Avenue crosses it at 200 m, and Park Road at 400 m. */
export function createStreetMap(): OsmMap {
  const map = createOsmMap();
  const highway = 'residential';
  map.addWay(
    [0, 200, 400, 3000].map((eastM): Offset => [eastM, 0]),
    { highway, name: 'Main Street' }
  );
  for (const [name, eastM] of Object.entries({
    'Fifth Avenue': 200,
    'Park Road': 400,
  })) {
    map.addWay(
      [-500, 0, 500].map((northM): Offset => [eastM, northM]),
      { highway, name }
    );
  }
  return map;
}

export function createAddressTags(
  houseNumber: string,
  street: string,
  city = 'Seaton'
): OsmTags {
  return {
    'addr:housenumber': houseNumber,
    'addr:street': street,
    'addr:city': city,
  };
}

/** Returns the corners of a square, counterclockwise from its southwest corner. */
export function listSquareCorners(
  [westM, southM]: Offset,
  sizeM: number
): Offset[] {
  return [
    [westM, southM],
    [westM + sizeM, southM],
    [westM + sizeM, southM + sizeM],
    [westM, southM + sizeM],
  ];
}

export async function requestSearch(
  client: TestClient,
  queryText: string,
  origin: Coordinates = TEST_MAP_ORIGIN
) {
  const response = await client
    .get('/places/search')
    .query({ q: queryText, ...origin })
    .expect(200);
  return placeSearchResponseSchema.parse(response.body);
}
