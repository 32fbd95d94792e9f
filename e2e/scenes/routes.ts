import { convertToCoordinates } from '../../dev/sample-region/geometry/projection';
import type { RoutesResponse } from '@shoreline/shared';
import { loseGpsSignal, moveNearby } from '../steps/location';
import {
  choosePlace,
  chooseTimeTomorrow,
  openRoutesTo,
  searchFor,
  selectTransitRoute,
} from '../steps/navigate';
import type { Scene } from '../support/scenes';

/** The sample town is too small and too well connected to produce `code`. */
function createRouteErrorScene(
  name: string,
  code: string,
  expectedText: string
): Scene {
  return {
    name,
    expectedText,
    async reachState(app) {
      await app.page.route('**/api/routes', route =>
        route.fulfill({ status: 422, json: { error: { code, message: code } } })
      );
      await openRoutesTo(app, 'Riverside Chemist');
    },
  };
}

function createRouteEndScene(
  name: string,
  query: string,
  expectedText: string
): Scene {
  return {
    name,
    expectedText,
    async reachState(app) {
      await searchFor(app, query);
      await app.pressButton(new RegExp(`^${query}`));
      await app.pressButton('Start');
      await app.followJourney();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'walking',
    expectedText: 'Counts are of what is mapped',
    reachState: app => openRoutesTo(app, 'Market Drugs'),
  },
  {
    name: 'third-selected',
    expectedText: 'Counts are of what is mapped',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await app.pressControl('radio', /^Route 3/);
    },
  },
  {
    name: 'screen-reader',
    expectedText: 'Counts are of what is mapped',
    async reachState(app) {
      await app.enableScreenReader();
      await openRoutesTo(app, 'Market Drugs');
    },
  },
  {
    name: 'approximate-address',
    expectedText: 'Approximate address',
    async reachState(app) {
      await searchFor(app, '610 Alder Street');
      await app.pressButton(/^610 Alder Street \(approximate\)/);
    },
  },
  createRouteEndScene(
    'end-approximate',
    '610 Alder Street',
    'Approximate address'
  ),
  {
    name: 'end-beyond-map',
    expectedText: 'You are near',
    async reachState(app) {
      await app.editResponses<RoutesResponse>(/routes$/, ({ routes }) => ({
        routes: routes.map(route => ({
          ...route,
          legs: route.legs
            ?.slice(0, -1)
            .map(leg => ({ ...leg, unguidedEndM: 120 })),
        })),
      }));
      await selectTransitRoute(app);
      await app.pressButton('Start');
      await app.followJourney();
    },
  },
  createRouteEndScene('end-park', 'Linden Green', 'At an entrance'),
  createRouteEndScene('end-pond', 'Willow Pond', 'Beside the water'),
  {
    name: 'transit',
    expectedText: 'Leave',
    reachState: selectTransitRoute,
  },
  {
    name: 'request-stops',
    expectedText: 'Signal the driver to board',
    async reachState(app) {
      await app.editResponses<RoutesResponse>(/routes$/, body => {
        const calls = body.routes
          .flatMap(route => route.legs ?? [])
          .flatMap(leg => (leg.type === 'ride' ? leg.trip.calls : []));
        for (const call of calls) {
          call.pickupType = 'request';
          call.dropOffType = 'request';
        }
        return body;
      });
      await selectTransitRoute(app);
    },
  },
  {
    name: 'two-transfers',
    expectedText: 'beyond the street map',
    reachState: app => openRoutesTo(app, 'Lighthouse Point'),
  },
  {
    name: 'origin',
    expectedText: 'Where I am',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await app.pressButton('From here');
    },
  },
  {
    name: 'time',
    expectedText: 'Minutes',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await chooseTimeTomorrow(app, 'Arrive by');
    },
  },
  {
    name: 'arrive-by',
    expectedText: 'Preview the steps',
    async reachState(app) {
      await openRoutesTo(app, 'Sedgemouth General Hospital');
      await app.pressButton('From here');
      await app.fillField('Search for a starting point', 'Airport');
      await app.page.keyboard.press('Enter');
      await choosePlace(app, 'Airport');
      await chooseTimeTomorrow(app, 'Arrive by');
      await app.pressButton('Done');
    },
  },
  {
    name: 'moved',
    expectedText: 'Update routes',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await moveNearby(app);
    },
  },
  {
    name: 'changed',
    expectedText: 'The routes have changed',
    async reachState(app) {
      await selectTransitRoute(app);
      await app.advanceSeconds(240);
      await app.pressButton('Start');
    },
  },
  {
    name: 'loading',
    expectedText: 'Finding routes',
    async reachState(app) {
      await app.stallRequests('/routes');
      await openRoutesTo(app, 'Market Drugs');
    },
  },
  {
    name: 'error',
    expectedText: 'The routes didn’t load',
    async reachState(app) {
      await app.failRequests('/routes');
      await openRoutesTo(app, 'Market Drugs');
    },
  },
  {
    name: 'offline',
    expectedText: 'needs a connection',
    async reachState(app) {
      await searchFor(app, 'pharmacy');
      await app.setOnline(false);
      await choosePlace(app, 'Market Drugs');
    },
  },
  {
    name: 'no-location',
    expectedText: 'Can’t find your location',
    async reachState(app) {
      await loseGpsSignal(app);
      await openRoutesTo(app, 'Market Drugs');
      await app.advanceSeconds(11);
    },
  },
  createRouteErrorScene(
    'already-there',
    'already_at_destination',
    'You are already there'
  ),
  createRouteErrorScene(
    'outside-coverage',
    'outside_coverage',
    'Outside the map'
  ),
  createRouteErrorScene('unreachable', 'unreachable', 'No route found'),
  createRouteErrorScene('closed', 'route_closed', 'The way is closed'),
  createRouteErrorScene('no-journey', 'no_journey', 'No transit found'),
  createRouteErrorScene('too-soon', 'arrival_too_soon', 'Not enough time'),
  createRouteErrorScene('too-far', 'walking_limit_exceeded', 'Too far to walk'),
  {
    name: 'steps',
    expectedText: 'Walk to Market Drugs',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await app.pressButton('Steps');
    },
  },
  {
    name: 'steps-hazards',
    expectedText: 'Busway crossing',
    async reachState(app) {
      // No place lies among the sample town's hazards.
      const postData = {
        origin: convertToCoordinates([-505, -200]),
        destination: convertToCoordinates([-460, -400]),
        departAt: '2030-06-03T15:00:00Z',
      };
      await app.page.route('**/api/routes', route =>
        route.continue({ postData })
      );
      await openRoutesTo(app, 'Market Drugs');
      await app.pressButton('Steps');
    },
  },
  {
    name: 'steps-transit-reading',
    expectedText: 'Get off at',
    async reachState(app) {
      await selectTransitRoute(app);
      await app.pressButton('Steps');
      await app.pressButton('Read aloud');
      await app.advanceSeconds(16);
    },
  },
];
