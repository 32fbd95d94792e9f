import type { AppDriver } from '../support/appDriver';
import { openRoutesTo } from './navigate';

/** Starts the recommended walking route to the sample town's nearest pharmacy. */
export async function startWalk(app: AppDriver): Promise<void> {
  await openRoutesTo(app, 'Market Drugs');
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
