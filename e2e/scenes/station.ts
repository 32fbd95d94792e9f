import type { RoutesResponse, StationPath } from '@shoreline/shared';
import { openRoutesTo } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';
import { convertToCoordinates } from '../../dev/sample-region/geometry/projection';
import type { StopName } from '../../dev/sample-region/town/lines';
import { createStation } from '../../dev/sample-region/transit/stops';

function launchAtStation(name: StopName) {
  return { position: convertToCoordinates(createStation(name).sidewalkPoint) };
}

/** Starts the first journey on the Red line, and follows it until a path of `type` begins. */
async function reachPath(
  app: AppDriver,
  placeName: string,
  type: StationPath['type']
): Promise<void> {
  await openRoutesTo(app, placeName);
  await app.pressControl('radio', /Red train/);
  await app.pressButton(/^Start/);
  await app.runInPage(
    async ({ advanceUntil, platform, runtime, traveler }, expectedType) => {
      traveler.followJourney();
      await advanceUntil(
        () =>
          runtime.store.getState().station.session?.path.type === expectedType
      );
      traveler.stopAt(platform.location.getPosition());
    },
    type
  );
  await app.advanceSeconds(5);
}

async function enterAndPressNext(app: AppDriver): Promise<void> {
  await reachPath(app, 'Airport', 'enter');
  await app.pressButton('Next');
}

function addElevatorOutage(response: RoutesResponse): RoutesResponse {
  for (const leg of response.routes.flatMap(route => route.legs ?? [])) {
    if (leg.type !== 'ride') continue;
    leg.accessPath?.steps.unshift({
      type: 'elevator',
      direction: 'down',
      outageHeader: 'Market Square elevator 2 (street to lobby) is closed',
    });
  }
  return response;
}

export const scenes: Scene[] = [
  {
    name: 'entering',
    launchOptions: launchAtStation('Market Square'),
    expectedText: 'Go to platform 1',
    reachState: enterAndPressNext,
  },
  {
    name: 'missed',
    launchOptions: launchAtStation('Market Square'),
    expectedText: /is next/,
    async reachState(app) {
      await enterAndPressNext(app);
      await app.setGpsAccuracy(null);
      await app.runInPage(({ advanceUntil, runtime }) =>
        advanceUntil(() => {
          const ride = runtime.store.getState().ride.session;
          return ride?.status === 'waiting' && ride.offer !== null;
        })
      );
    },
  },
  {
    name: 'on-platform',
    launchOptions: launchAtStation('Market Square'),
    expectedText: 'Back to the station steps',
    async reachState(app) {
      await enterAndPressNext(app);
      await app.pressButton('I’m on the platform');
    },
  },
  {
    name: 'leaving',
    launchOptions: launchAtStation('Airport'),
    expectedText: 'Go to the exit',
    reachState: app => reachPath(app, 'Market Drugs', 'leave'),
  },
  {
    name: 'just-left',
    launchOptions: launchAtStation('Airport'),
    expectedText: 'Back to the station steps',
    async reachState(app) {
      await reachPath(app, 'Market Drugs', 'leave');
      await app.pressButton('I’m outside');
    },
  },
  {
    name: 'outage',
    launchOptions: launchAtStation('Market Square'),
    expectedText: 'It may be out of service',
    async reachState(app) {
      await app.editResponses(/routes/, addElevatorOutage);
      await reachPath(app, 'Airport', 'enter');
    },
  },
  {
    name: 'not-mapped',
    launchOptions: launchAtStation('Airport'),
    expectedText: 'No map of the way inside',
    reachState: app => reachPath(app, 'Market Drugs', 'enter'),
  },
];
