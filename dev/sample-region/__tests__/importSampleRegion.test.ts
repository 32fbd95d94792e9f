import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '@shoreline/server/test/testApi';
import { type Departure, type Place, type Route } from '@shoreline/shared';
import express from 'express';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../../api/loopbackServer';
import type { Point } from '../geometry/points';
import { convertToCoordinates } from '../geometry/projection';
import { createSampleFeedRouter, importSampleRegion } from '../index';
import { SAMPLE_START } from '../landmarks';

const NOW_MS = Date.parse('2030-06-03T08:02:00Z');

let api: TestApi;
let client: TestClient;
let feedServer: LoopbackServer;

beforeAll(async () => {
  api = await createTestApi({ nowMs: NOW_MS });
  feedServer = await startLoopbackServer(
    express().use(createSampleFeedRouter(api.clock))
  );
  await importSampleRegion(api.database, {
    apiUrl: feedServer.url,
    nowMs: NOW_MS,
  });
  ({ client } = await api.signUp());
});

afterAll(async () => {
  await feedServer.close();
  await api.close();
});

async function searchPlaces(queryText: string): Promise<Place[]> {
  const { body } = await client
    .get('/places/search')
    .query({ ...SAMPLE_START, q: queryText })
    .expect(200);
  return body.places;
}

async function findRoutes(placeName: string): Promise<Route[]> {
  const [{ id }] = await searchPlaces(placeName);
  const { body } = await client
    .post('/routes')
    .send({ origin: SAMPLE_START, destPlaceId: id, includeTransit: true })
    .expect(200);
  return body.routes;
}

function listRiddenLines(routes: Route[]): string[] {
  return routes
    .flatMap(({ legs }) => legs ?? [])
    .flatMap(leg => (leg.type === 'ride' ? leg.trip.line : []));
}

it('starts at 412 Alder Street, between 4th and 5th Avenue', async () => {
  const { body } = await client.get('/places/reverse').query(SAMPLE_START);

  expect(body).toMatchObject({
    address: '412 Alder Street',
    crossStreets: [{ name: '4th Avenue' }, { name: '5th Avenue' }],
  });
});

it.each([
  ['pharmacy', 'Market Drugs'],
  ['coffee', 'Juniper Café'],
  ['train station', 'Central Station'],
])('ranks first for "%s" the place %s', async (queryText, expectedName) => {
  const [place] = await searchPlaces(queryText);

  expect(place.name).toBe(expectedName);
});

it('has walking routes with and without stairs to Market Drugs', async () => {
  const routes = await findRoutes('Market Drugs');

  expect(
    routes.filter(route => !route.hasTransit).map(route => route.stairsCount)
  ).toEqual(expect.arrayContaining([0, 1]));
});

it.each<[Point, Point, string]>([
  [[-505, -200], [-440, -200], 'Gate. Bike path crossing.'],
  [
    [-460, -300],
    [-460, -400],
    'Path shared with bikes: about 55 meters long. Busway crossing: Depot Way, flush curbs',
  ],
  [[-425, -210], [-425, -315], 'follow the building on your right'],
  [[-378, -400], [-378, -468], 'Slip lane crossing'],
  [[-150, 720], [-150, 790], 'Underpass'],
  [[-150, 790], [-150, 850], 'under the bridge'],
  [[-52, -460], [-52, -490], 'at a junction with traffic lights'],
])(
  'notes on the walk from %j to %j "%s"',
  async (origin, destination, expectedText) => {
    const { body } = await client.post('/routes').send({
      origin: convertToCoordinates(origin),
      destination: convertToCoordinates(destination),
      // The gate is closed at NOW_MS.
      departAt: '2030-06-03T15:00:00Z',
    });

    const [{ steps }]: Route[] = body.routes;
    const notes = steps.flatMap(step => step.features).map(({ note }) => note);
    expect(notes.join(' ')).toContain(expectedText);
  }
);

it('reports the fence beside the footway north of the underpass', async () => {
  const { body } = await client.post('/routes').send({
    origin: convertToCoordinates([-150, 850]),
    destination: convertToCoordinates([-140, 802]),
  });

  expect(body.routes[0].arrival.obstacle).toBe('fence');
});

it('offers bus 14 to Riverside Chemist', async () => {
  expect(listRiddenLines(await findRoutes('Riverside Chemist'))).toEqual([
    '14',
  ]);
});

it('lists live departures before scheduled ones at Alder & 5th', async () => {
  const { body } = await client
    .get('/transit/stops/sample:alder-5th-east/departures')
    .query({ limit: 5 });

  expect(body.departures.map(({ realtime }: Departure) => realtime)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

it('reaches Lighthouse Point, beyond the streets, with two transfers', async () => {
  const [route] = await findRoutes('Lighthouse Point');

  expect(listRiddenLines([route])).toEqual([expect.any(String), 'F1', 'F2']);
  expect(route.legs?.at(-1)).toMatchObject({ unguidedEndM: 0 });
});
