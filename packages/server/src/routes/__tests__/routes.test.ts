import { routesResponseSchema } from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getMapCoordinates, importOsmMap } from '../../../test/osmFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../test/testApi';
import {
  createMap,
  SIDEWALK_CROSSROADS,
} from '../../services/routing/__tests__/routeFixtures';

const origin = getMapCoordinates([8, -80]);
const destination = getMapCoordinates([14, 80]);

let api: TestApi;
let client: TestClient;
let cafePlaceId: string;

beforeAll(async () => {
  api = await createTestApi();
  const map = createMap(SIDEWALK_CROSSROADS);
  cafePlaceId = `node:${map.addNode([60, -14], { amenity: 'cafe', name: 'Juniper Café' })}`;
  await importOsmMap(api.database, map);
  ({ client } = await api.signUp());
});

afterAll(() => api.close());

async function requestRoutes(body: object) {
  const response = await client.post('/routes').send(body).expect(200);
  return routesResponseSchema.parse(response.body).routes;
}

describe('POST /routes', () => {
  it('routes to coordinates', async () => {
    expect(await requestRoutes({ origin, destination })).toMatchObject([
      {
        distanceM: 160,
        crossingCount: 1,
        viaName: 'Alder Street',
        destPlaceId: null,
      },
    ]);
  });

  it('routes to a place', async () => {
    const [route] = await requestRoutes({ origin, destPlaceId: cafePlaceId });

    expect(route).toMatchObject({
      destPlaceId: cafePlaceId,
      arrival: { side: 'right', distanceM: 6 },
    });
  });

  it('falls back to the coordinates of a place that is no longer mapped', async () => {
    const [route] = await requestRoutes({
      origin,
      destination,
      destPlaceId: 'node:9999',
    });

    expect(route.distanceM).toBe(160);
  });

  it('returns the walk when transit is requested in a region without it', async () => {
    const routes = await requestRoutes({
      origin,
      destination,
      includeTransit: true,
    });

    expect(routes).toMatchObject([{ hasTransit: false }]);
  });

  it.each([
    [{ origin }, 400, 'invalid_input'],
    [{ origin, destination: { lat: 91, lon: 0 } }, 400, 'invalid_input'],
    [{ origin, destPlaceId: 'node:9999' }, 404, 'not_found'],
    [{ origin, destination: origin }, 422, 'already_at_destination'],
    [{ origin, destination: { lat: 0, lon: 0 } }, 422, 'outside_coverage'],
  ])('rejects %j with %i %s', async (body, status, code) => {
    const response = await client.post('/routes').send(body).expect(status);

    expect(response.body.error.code).toBe(code);
  });

  it('requires a session', async () => {
    await api.anonymousClient
      .post('/routes')
      .send({ origin, destination })
      .expect(401);
  });
});
