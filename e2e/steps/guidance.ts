import { offsetCoordinates, type Feature } from '@shoreline/shared';
import type { AppDriver } from '../support/appDriver';
import { openRoutesTo } from './navigate';

/** Starts the recommended walking route, by default to the sample town's nearest pharmacy. */
export async function startWalk(
  app: AppDriver,
  placeName = 'Market Drugs'
): Promise<void> {
  await openRoutesTo(app, placeName);
  await app.pressButton(/^Start/);
}

export async function startWalkAndOpenHome(app: AppDriver): Promise<void> {
  await startWalk(app);
  await app.advanceSeconds(6);
  await app.openScreen('Tabs');
}

/** Walks away from the route until guidance requests a re-route. */
export function leaveRoute(app: AppDriver): Promise<void> {
  return app.runInPage(({ advanceUntil, runtime, traveler }) => {
    traveler.leaveRoute();
    return advanceUntil(() =>
      Boolean(runtime.store.getState().guidance.session?.lastReroute)
    );
  });
}

/** Follows the route and stops `distanceM` before its end. */
export function stopBeforeEnd(
  app: AppDriver,
  distanceM: number
): Promise<void> {
  return app.runInPage(async (simulator, remainingM) => {
    const { advanceUntil, platform, runtime, traveler } = simulator;
    traveler.followJourney();
    await advanceUntil(() => {
      const { session } = runtime.store.getState().guidance;
      return (
        !session || session.route.distanceM - session.progressM <= remainingM
      );
    });
    traveler.stopAt(platform.location.getPosition());
  }, distanceM);
}

function getWalk(app: AppDriver) {
  return app.runInPage(({ runtime }) => {
    const { session } = runtime.store.getState().guidance;
    if (!session) throw new Error('guidance.session is null');
    return { route: session.route, progressM: session.progressM };
  });
}

/** Follows the route and stops at the last feature of `type`. */
export async function stopAtLastFeature(
  app: AppDriver,
  type: Feature['type']
): Promise<void> {
  const { route } = await getWalk(app);
  const feature = route.steps
    .flatMap(step => step.features)
    .findLast(candidate => candidate.type === type);
  if (!feature) throw new Error(`The route has no feature of type "${type}"`);
  await stopBeforeEnd(app, route.distanceM - feature.offsetM);
}

/** Follows the route to its next turn, and continues straight on to just inside the off-route limit. */
export async function missNextTurn(app: AppDriver): Promise<void> {
  const { route, progressM } = await getWalk(app);
  const turn = route.steps.find(
    step => step.turnAngleDeg && step.offsetM > progressM
  );
  if (!turn?.turnAngleDeg) throw new Error('The route has no turn ahead');
  await stopBeforeEnd(app, route.distanceM - turn.offsetM);
  await app.runInPage(
    ({ platform }, target) => platform.location.followPath([target]),
    offsetCoordinates(turn, 22, turn.bearingDeg - turn.turnAngleDeg)
  );
  await app.advanceSeconds(22);
}
