import { offsetCoordinates, type RoutesResponse } from '@shoreline/shared';
import { convertToCoordinates } from '../../dev/sample-region/geometry/projection';
import {
  SAMPLE_START,
  SAMPLE_START_HEADING_DEG,
} from '../../dev/sample-region/landmarks';
import {
  leaveRoute,
  missNextTurn,
  startWalk,
  stopAtLastFeature,
  stopBeforeEnd,
} from '../steps/guidance';
import { openSavedPlaces } from '../steps/saved';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const WALK_DURATION_SEC = 60;
/** In Linden Green. */
const TOP_OF_STAIRS = convertToCoordinates([181, 78]);

/** Returns a scene that runs `continueWalk` one minute into the walk. */
function createWalkScene(
  name: string,
  expectedText: Scene['expectedText'],
  continueWalk?: (app: AppDriver) => Promise<unknown>
): Scene {
  return {
    name,
    expectedText,
    async reachState(app) {
      await startWalk(app);
      await app.followJourney(WALK_DURATION_SEC);
      await continueWalk?.(app);
    },
  };
}

async function degradeGps(
  app: AppDriver,
  accuracyM: number | null
): Promise<void> {
  await app.setGpsAccuracy(accuracyM);
  await app.advanceSeconds(16);
}

export const scenes: Scene[] = [
  {
    name: 'start',
    expectedText: 'I’m on the other side',
    reachState: startWalk,
  },
  {
    name: 'heading-to-start',
    expectedText: 'Head to the start',
    launchOptions: {
      position: offsetCoordinates(
        SAMPLE_START,
        30,
        SAMPLE_START_HEADING_DEG + 90
      ),
    },
    reachState: startWalk,
  },
  createWalkScene('guiding', /^Crossing in/),
  createWalkScene('crossing', /^Crossing$/, app =>
    stopAtLastFeature(app, 'crossing')
  ),
  createWalkScene('missed-turn', 'You may have missed the turn', missNextTurn),
  createWalkScene('quiet', 'Quiet for a minute', app =>
    app.pressButton('Quiet')
  ),
  createWalkScene('screen-reader', 'Repeat', app => app.enableScreenReader()),
  createWalkScene('last-meters', 'Almost there', app => stopBeforeEnd(app, 14)),
  {
    name: 'at-turn',
    expectedText: 'Near here',
    async reachState(app) {
      await startWalk(app, 'Little Saigon');
      await app.runInPage(({ advanceUntil, runtime, traveler }) => {
        traveler.followJourney();
        return advanceUntil(() => {
          const { session } = runtime.store.getState().guidance;
          return (
            !session || session.route.steps[1].offsetM - session.progressM < 8
          );
        });
      });
    },
  },
  createWalkScene('paused', 'Resume', app => app.pressButton('Pause')),
  createWalkScene('locating', 'Finding your position', async app => {
    await app.pressButton('Pause');
    await degradeGps(app, null);
    await app.pressButton('Resume');
  }),
  createWalkScene('rerouting', 'Re-routing', async app => {
    await app.stallRequests('/routes');
    await leaveRoute(app);
  }),
  createWalkScene('off-route', 'No new route was found', async app => {
    await app.failRequests('/routes');
    await leaveRoute(app);
  }),
  createWalkScene(
    'off-route-offline',
    'Keep following the last route',
    async app => {
      await app.setOnline(false);
      await leaveRoute(app);
    }
  ),
  createWalkScene('offline', 'Guidance continues on this route', app =>
    app.setOnline(false)
  ),
  createWalkScene('weak-gps', 'Weak GPS signal', app => degradeGps(app, 40)),
  createWalkScene('gps-lost', 'Distance unknown', app => degradeGps(app, null)),
  createWalkScene(
    'permission-revoked',
    'Location permission is off',
    async app => {
      await app.runInPage(({ platform }) => {
        platform.lifecycle.setVisible(false);
        platform.permissions.setStatus('location', 'blocked');
        platform.lifecycle.setVisible(true);
      });
      await app.advanceSeconds(2);
    }
  ),
  createWalkScene('wrong-way', 'Wrong way', async app => {
    await app.runInPage(
      ({ platform }, start) => platform.location.followPath([start]),
      SAMPLE_START
    );
    await app.advanceSeconds(30);
  }),
  createWalkScene('end-confirmation', 'End this journey?', app =>
    app.pressButton('End')
  ),
  createWalkScene('arrival', 'Save place', app => app.followJourney()),
  {
    name: 'arrival-estimate',
    expectedText: 'GPS is not exact here',
    async reachState(app) {
      await startWalk(app, 'Little Saigon');
      await stopBeforeEnd(app, 8);
      await app.advanceSeconds(30);
    },
  },
  {
    name: 'arrival-closed',
    expectedText: 'Closed until 10 AM',
    async reachState(app) {
      await startWalk(app, 'Alder Pharmacy');
      await app.followJourney();
    },
  },
  {
    name: 'arrival-obstacle',
    expectedText: 'A fence in between',
    async reachState(app) {
      await app.editResponses<RoutesResponse>(/\/routes$/, ({ routes }) => ({
        routes: routes.map(route => ({
          ...route,
          arrival: { ...route.arrival, distanceM: 15, obstacle: 'fence' },
        })),
      }));
      await startWalk(app, 'Little Saigon');
      await app.followJourney();
    },
  },
  {
    name: 'arrival-note',
    expectedText: 'Use the side door',
    async reachState(app) {
      await openSavedPlaces(app);
      await app.openTab('Navigate');
      await startWalk(app, 'Northfield Software');
      await app.followJourney();
    },
  },
  {
    name: 'arrival-before-crossing',
    expectedText: 'a crossing is still ahead',
    async reachState(app) {
      await startWalk(app, 'Linden Green');
      await stopAtLastFeature(app, 'crossing');
      await app.pressButton('I’m here');
    },
  },
  {
    name: 'arrival-before-stairs',
    expectedText: 'If you have not taken the stairs',
    async reachState(app) {
      // No place of the sample town is this near to stairs.
      await app.runInPage(({ runtime }, destination) => {
        runtime.http.interceptors.request.use(config =>
          config.url === '/routes'
            ? {
                ...config,
                data: {
                  origin: config.data.origin,
                  destination,
                  profile: 'shortest',
                },
              }
            : config
        );
      }, TOP_OF_STAIRS);
      await startWalk(app, 'Linden Green');
      await stopAtLastFeature(app, 'stairs');
      await app.pressButton('I’m here');
    },
  },
  {
    name: 'arrival-other-way',
    expectedText: 'by another way',
    async reachState(app) {
      await startWalk(app, 'Linden Green');
      await app.runInPage(
        ({ platform }, position) => platform.location.moveTo(position),
        TOP_OF_STAIRS
      );
      await app.advanceSeconds(13);
    },
  },
];
