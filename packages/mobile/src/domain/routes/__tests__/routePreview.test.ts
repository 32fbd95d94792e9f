import type { Route, Verbosity } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createRoute,
  ONE_TURN_ROUTE,
} from '../../guidance/__tests__/routeFixtures';
import { createRoutePreview, formatSpokenPreviewRow } from '../routePreview';
import { context, createRideLeg, createTransitRoute } from './fixtures';

function listSpokenRows(
  route: Route,
  verbosity: Verbosity = 'normal'
): string[] {
  const userContext = { ...context, verbosity };
  return createRoutePreview(route, 'Market Drugs', userContext)
    .flatMap(section => section.rows)
    .map(row => formatSpokenPreviewRow(row, userContext));
}

describe('createRoutePreview', () => {
  it('lists each step with its distance and road side, then the arrival', () => {
    expect(listSpokenRows(ONE_TURN_ROUTE)).toEqual([
      'Head north along Alder Street. Walk 100 meters. The road will be on your right.',
      'Turn left onto 5th Avenue. Walk 60 meters. The road will be on your right.',
      'Arrive at Market Drugs. The entrance is on your right, about 6 meters away.',
    ]);
  });

  it('keeps the details of stairs and drops intersections at brief verbosity', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 100,
        features: [
          { type: 'intersection', atM: 20 },
          { type: 'stairs', atM: 50 },
        ],
      },
    ]);

    expect(listSpokenRows(route, 'brief')[0]).toMatch(
      /Walk 100 meters\. Stairs: going down, 12 steps, handrail\.$/
    );
  });

  it('has one section for each leg', () => {
    const sections = createRoutePreview(
      createTransitRoute(),
      'Market Drugs',
      context
    );

    expect(sections.map(section => section.heading)).toEqual([
      'Walk to Mill Lane',
      'Ride to Quay Road',
      'Walk to Market Drugs',
    ]);
  });

  it('gives the line, stop, platform, entrance and time of a boarding', () => {
    const ride = {
      ...createRideLeg('14', { 'Mill Lane': { platform: '2' } }),
      entranceName: 'North',
    };

    expect(listSpokenRows(createTransitRoute([ride]))[2]).toMatch(
      /^Take Bus 14 toward Central\. From Mill Lane, platform 2\. Entrance: North\. Expected at 8:10\sAM\.$/
    );
  });

  it.each([
    [true, /From Alder St & 5th\..*Stop code 1005\./],
    [false, /From Alder Street and 5th\..*Stop code 1 0 0 5\./],
  ])(
    'spells the stop name and code for isWritten=%s',
    (isWritten, expectedText) => {
      const ride = createRideLeg('14', {
        'Mill Lane': { name: 'Alder St & 5th', facts: { code: '1005' } },
      });

      const [, { rows }] = createRoutePreview(
        createTransitRoute([ride]),
        'Market Drugs',
        { ...context, isWritten }
      );

      expect(rows[0].details.join(' ')).toMatch(expectedText);
    }
  );

  it('formats a departure with no realtime data as scheduled', () => {
    const ride = createRideLeg('14', { 'Mill Lane': { realtime: false } });

    expect(listSpokenRows(createTransitRoute([ride]))[2]).toContain(
      'Scheduled for 8:10'
    );
  });

  it('does not count a skipped stop', () => {
    const ride = createRideLeg('14', { Market: { isSkipped: true } });

    expect(listSpokenRows(createTransitRoute([ride]))[3]).toBe(
      'Get off at Quay Road. After 2 stops, about 6 minutes.'
    );
  });
});
