import { ROUTE_EXTENSIONS, type Route } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { restrictRoutes } from '../routeExtensions';

function createRoute(fields: object = {}): Route {
  const steps = [{ features: [{ type: 'barrier' }, { type: 'stairs' }] }];
  return { steps, labels: ['shortest'], ...fields } as Route;
}

const UNGUIDED_JOURNEY = createRoute({
  labels: ['no_changes'],
  legs: [{ type: 'ride', unguidedEndM: 100 }],
});

describe('restrictRoutes', () => {
  it('changes nothing with every extension', () => {
    expect(restrictRoutes([UNGUIDED_JOURNEY], [...ROUTE_EXTENSIONS])).toEqual([
      UNGUIDED_JOURNEY,
    ]);
  });

  it('removes hazard features from walk legs too', () => {
    const journey = createRoute({
      legs: [{ type: 'walk', route: createRoute() }],
    });
    const steps = [{ features: [{ type: 'stairs' }] }];

    expect(restrictRoutes([journey], [])).toMatchObject([
      { steps, legs: [{ route: { steps } }] },
    ]);
  });

  it('labels the first route recommended when it loses its labels', () => {
    const route = createRoute({ labels: ['no_changes'] });

    expect(restrictRoutes([route, route], [])).toMatchObject([
      { labels: ['recommended'] },
      { labels: [] },
    ]);
  });

  it('removes a journey with an unguided walk', () => {
    expect(
      restrictRoutes([UNGUIDED_JOURNEY, createRoute()], ['hazard_features'])
    ).toEqual([createRoute()]);
  });

  it('throws outside_coverage when no route remains', () => {
    expect(() => restrictRoutes([UNGUIDED_JOURNEY], [])).toThrow(
      expect.objectContaining({ code: 'outside_coverage' })
    );
  });
});
