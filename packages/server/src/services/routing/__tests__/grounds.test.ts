import { encodePolyline } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { getMapCoordinates } from '../../../../test/osmFixtures';
import { listSquareCorners } from '../../../../test/placeFixtures';
import { createMap, findMapRoutes, SIDEWALK_CROSSROADS } from './routeFixtures';

it.each([
  ['both sidewalks', 0, -15],
  ['only the east sidewalk', 1, -4],
])(
  'reaches grounds that contain %s from the west with %i crossings',
  async (_label, expectedCount, westM) => {
    const corners = listSquareCorners([westM, 30], 60).map(getMapCoordinates);
    const site = {
      type: 'building' as const,
      streetNames: ['Alder Street'],
      outlinePolylines: [encodePolyline([...corners, corners[0]])],
    };

    const [route] = await findMapRoutes(
      createMap(SIDEWALK_CROSSROADS),
      '-8,100 20,60',
      { destination: { site } }
    );

    expect(route.crossingCount).toBe(expectedCount);
  }
);
