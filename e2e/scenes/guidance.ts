import { offsetCoordinates } from '@shoreline/shared';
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
import { openRoutesTo } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const WALK_DURATION_SEC = 60;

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
  createWalkScene('at-turn', 'Near here', app =>
    app.runInPage(({ advanceUntil, runtime }) =>
      advanceUntil(
        () => runtime.store.getState().guidance.session?.stepIndex === 1
      )
    )
  ),
  createWalkScene('paused', 'Resume', app => app.pressButton('Pause')),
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
  createWalkScene('gps-lost', 'GPS signal lost', app => degradeGps(app, null)),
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
      await openRoutesTo(app, 'Little Saigon');
      await app.pressButton(/^Start/);
      await stopBeforeEnd(app, 5);
      await app.advanceSeconds(30);
    },
  },
];
