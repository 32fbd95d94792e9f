import { offsetCoordinates, type Coordinates } from '@shoreline/shared';
import { createMapProjection } from '../mapProjection';

const ORIGIN = { lat: 60.17, lon: 24.94 };

function createProjection(focusPoints: Coordinates[]) {
  return createMapProjection(
    { focusPoints, insets: { top: 300, bottom: 100 } },
    { width: 390, height: 700 }
  );
}

describe('createMapProjection', () => {
  it('centers a single point between the insets', () => {
    expect(createProjection([ORIGIN]).project(ORIGIN)).toEqual({
      x: 195,
      y: 450,
    });
  });

  it('shows 300 m across for a single point', () => {
    const { x } = createProjection([ORIGIN]).project(
      offsetCoordinates(ORIGIN, 150, 90)
    );

    expect(Math.abs(x - 390)).toBeLessThan(1);
  });

  it('fits a northbound route between the insets, north up', () => {
    const end = offsetCoordinates(ORIGIN, 2000, 0);
    const { project } = createProjection([ORIGIN, end]);

    expect(project(end).y).toBeCloseTo(324);
    expect(project(ORIGIN).y).toBeCloseTo(576);
  });

  it('limits the scale when the focus points coincide', () => {
    expect(createProjection([ORIGIN, ORIGIN]).pointsPerMeter).toBe(3.25);
  });
});
