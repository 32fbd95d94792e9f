import { expect, it } from 'vitest';
import {
  ALDER_STREET,
  CENTERLINE_CROSSROADS,
  createMap,
  findMapRoutes,
  listCrossings,
} from './routeFixtures';

it('ends at the far curb when the destination snaps into the crossed road', async () => {
  const [route] = await findMapRoutes(
    createMap(CENTERLINE_CROSSROADS),
    '5,-60 1,2'
  );

  const [{ offsetM, lengthM }] = listCrossings(route);
  expect(lengthM).toBeCloseTo(7, 0);
  expect(route.steps.at(-1)?.offsetM).toBeCloseTo(offsetM + lengthM, 0);
});

it.each(['-60,5', '60,5', '-60,-5', '60,-5'])(
  'reaches a street from %s without crossing it',
  async origin => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      `${origin} 0,0`,
      {
        destination: {
          name: ALDER_STREET.name,
          site: { type: 'street', streetNames: [], outlinePolylines: [] },
        },
      }
    );

    expect(route.crossingCount).toBe(0);
  }
);
