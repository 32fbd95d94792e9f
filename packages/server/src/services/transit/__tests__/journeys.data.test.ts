import {
  offsetCoordinates,
  routesResponseSchema,
  type Coordinates,
  type RideLeg,
  type Route,
} from '@shoreline/shared';
import { afterAll, assert, beforeAll, expect, it } from 'vitest';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { getTestDataPath } from '../../../../test/testData';
import { importRegion } from '../../regionImport/importRegion';

const NOW_MS = Date.parse('2025-08-15T09:00:00-04:00');
const DOWNTOWN = { lat: 42.3555, lon: -71.0605 };
const COPLEY_SQUARE = { lat: 42.3499, lon: -71.0765 };
const MAVERICK_SQUARE = { lat: 42.3694, lon: -71.0392 };
const COMMUNITY_COLLEGE = { lat: 42.373622, lon: -71.069533 };
const KENMORE_SQUARE = { lat: 42.3486, lon: -71.0964 };

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await createTestApi({ nowMs: NOW_MS });
  await importRegion(api.database, {
    name: 'boston',
    osmSource: getTestDataPath('regions/boston/streets.osm.pbf'),
    feeds: [{ gtfsSource: getTestDataPath('regions/boston/gtfs.zip') }],
    nowMs: NOW_MS,
  });
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

async function findJourney(origin: Coordinates, destination: Coordinates) {
  const { body } = await client
    .post('/routes')
    .send({ origin, destination, includeTransit: true })
    .expect(200);
  return routesResponseSchema
    .parse(body)
    .routes.find(route => route.hasTransit);
}

function getCall(leg: RideLeg, stopSequence: number) {
  const call = leg.trip.calls.find(
    candidate => candidate.stopSequence === stopSequence
  );
  assert(call);
  return call;
}

/** Returns, for each ride, the time between the end of the walk to it and its departure. */
function listMarginsSec({ legs = [] }: Route): number[] {
  const marginsSec = [];
  let timeMs = NOW_MS;
  for (const leg of legs) {
    if (leg.type === 'walk') {
      timeMs += leg.route.durationSec * 1000;
    } else {
      const { expectedDepartureAt } = getCall(leg, leg.fromStopSequence);
      marginsSec.push((Date.parse(expectedDepartureAt) - timeMs) / 1000);
      timeMs = Date.parse(getCall(leg, leg.toStopSequence).expectedArrivalAt);
    }
  }
  return marginsSec;
}

it('enters Copley, whose platforms are not connected, by a door of the westbound side', async () => {
  const route = await findJourney(COPLEY_SQUARE, KENMORE_SQUARE);

  expect(route).toMatchObject({
    labels: ['least_walking', 'fastest'],
    legs: [
      { route: { arrival: { isEntranceMapped: true } } },
      {
        entranceName: expect.stringContaining('Copley - Dartmouth St'),
        exitName: expect.stringContaining('Kenmore'),
      },
      { type: 'walk' },
    ],
  });
});

it('includes a 2 minute boarding buffer and a 5 minute transfer buffer', async () => {
  const points = [0, 135, 190, 225, 260, 295].map(bearingDeg =>
    offsetCoordinates(DOWNTOWN, 1100, bearingDeg)
  );
  const routes = await Promise.all(
    points.flatMap(origin =>
      points
        .filter(point => point !== origin)
        .map(point => findJourney(origin, point))
    )
  );

  const margins = routes.flatMap(route =>
    route ? [listMarginsSec(route)] : []
  );
  const transferMarginsSec = margins.flatMap(marginsSec => marginsSec.slice(1));
  expect(margins.length).toBeGreaterThan(15);
  expect(transferMarginsSec).not.toHaveLength(0);
  expect(Math.min(...margins.flat())).toBeGreaterThanOrEqual(120);
  expect(Math.min(...transferMarginsSec)).toBeGreaterThanOrEqual(300);
});

async function listRidesTo(origin: Coordinates, queryText: string) {
  const search = await client
    .get('/places/search')
    .query({ ...origin, q: queryText })
    .expect(200);
  const { body } = await client
    .post('/routes')
    .send({
      origin,
      destPlaceId: search.body.places[0].id,
      includeTransit: true,
    })
    .expect(200);
  const route = routesResponseSchema
    .parse(body)
    .routes.find(({ hasTransit }) => hasTransit);
  return route?.legs?.filter(leg => leg.type === 'ride') ?? [];
}

it.each([
  ['Kendall/MIT station', 'Kendall/MIT', MAVERICK_SQUARE],
  ['Harvard station', 'Harvard', MAVERICK_SQUARE],
  ['Tufts Medical Center hospital', 'Tufts Medical Center', COMMUNITY_COLLEGE],
])('rides to "%s" as far as %s', async (queryText, stopName, origin) => {
  const lastRide = (await listRidesTo(origin, queryText)).at(-1);
  assert(lastRide);

  expect(getCall(lastRide, lastRide.toStopSequence).name).toBe(stopName);
});
