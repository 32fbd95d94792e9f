import {
  createMeasuredPath,
  createPlaneProjection,
  decodePolyline,
  getDistanceM,
  projectCoordinates,
  routeSchema,
  SIGNAL_CONTROLS,
  type Coordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { getTestDataPath } from '../../../../test/testData';
import { readOsmFile } from '../../osm/readOsmFile';
import { createWalkingNetwork } from '../walkingNetwork';
import { findContradictedTurns } from './routeChecks';
import {
  findRoutesOrNone,
  listCrossings,
  readStreetGraph,
} from './routeFixtures';

const PAIR_COUNT = 200;

/** Returns seeded pairs of shops and amenities that are 300 m to 2 km apart. */
async function samplePlacePairs(osmPath: string): Promise<Coordinates[][]> {
  const places: Coordinates[] = [];
  await readOsmFile(osmPath, {
    collectors: [
      {
        addNode({ lat, lon, tags }) {
          if (tags.name && (tags.shop || tags.amenity)) {
            places.push({ lat, lon });
          }
        },
        addWay() {},
        addRelation() {},
      },
    ],
  });
  const place = fc.noBias(fc.constantFrom(...places));
  const pair = fc.tuple(place, place).filter(([origin, destination]) => {
    const distanceM = getDistanceM(origin, destination);
    return distanceM >= 300 && distanceM <= 2000;
  });
  return fc.sample(pair, { seed: 1, numRuns: PAIR_COUNT });
}

describe.each(['boston', 'helsinki', 'newport'])('routes in %s', regionName => {
  let routes: WalkingRoute[];
  let recommendedRoutes: WalkingRoute[];

  beforeAll(async () => {
    const osmPath = getTestDataPath(`regions/${regionName}/streets.osm.pbf`);
    const network = createWalkingNetwork(await readStreetGraph(osmPath));
    const pairs = await samplePlacePairs(osmPath);
    const responses = pairs.map(pair => findRoutesOrNone(network, pair));
    routes = responses.flat();
    recommendedRoutes = responses.flatMap(response => response.slice(0, 1));
  });

  it('connects at least 93% of place pairs', () => {
    expect(recommendedRoutes.length / PAIR_COUNT).toBeGreaterThanOrEqual(0.93);
  });

  it('offers at least 2.6 routes a request', () => {
    expect(routes.length / recommendedRoutes.length).toBeGreaterThanOrEqual(
      2.6
    );
  });

  it('matches the response schema', () => {
    expect(
      routes.flatMap(route => routeSchema.safeParse(route).error?.issues ?? [])
    ).toEqual([]);
  });

  it('agrees with the geometry at every left and right', () => {
    expect(routes.flatMap(findContradictedTurns)).toEqual([]);
  });

  it('has step distances that add up to the polyline length that the phone measures', () => {
    for (const { polyline, steps } of routes) {
      const points = decodePolyline(polyline);
      const projection = createPlaneProjection(points[0]);
      const { lengthM } = createMeasuredPath(
        points.map(point => projectCoordinates(projection, point))
      );

      expect(sum(steps.map(step => step.distanceM))).toBe(Math.round(lengthM));
    }
  });

  it('lists steps and features in walking order', () => {
    for (const { steps } of routes) {
      const offsetsM = steps
        .flatMap(step => [step, ...step.features])
        .map(({ offsetM }) => offsetM);

      expect(offsetsM).toEqual(
        offsetsM.toSorted((first, second) => first - second)
      );
    }
  });

  it('names at least 95% of steps', () => {
    const steps = recommendedRoutes.flatMap(route => route.steps.slice(0, -1));

    expect(
      steps.filter(step => step.name !== null).length / steps.length
    ).toBeGreaterThanOrEqual(0.95);
  });

  it('crosses a major road away from any signal at most once in 5 recommended routes', () => {
    const crossings = recommendedRoutes
      .flatMap(listCrossings)
      .filter(
        ({ isMajorRoad, isNearSignal, control }) =>
          isMajorRoad && !isNearSignal && !SIGNAL_CONTROLS.includes(control)
      );

    expect(crossings.length / recommendedRoutes.length).toBeLessThanOrEqual(
      0.2
    );
  });
});
