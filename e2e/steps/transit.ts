import type { RideState } from '@shoreline/mobile/src/domain/ride/types';
import type { AppDriver } from '../support/appDriver';
import { selectTransitRoute } from './navigate';

export async function openDepartures(
  app: AppDriver,
  stopLabel = /^Alder and 5th, 60 meters/
): Promise<void> {
  await app.openTab('Transit');
  await app.pressButton(stopLabel);
}

export async function chooseDeparture(app: AppDriver): Promise<void> {
  await openDepartures(app);
  await app.pressButton(/^Bus 14 to Central/);
}

export async function startRide(
  app: AppDriver,
  stopName = 'Union Bridge'
): Promise<void> {
  await chooseDeparture(app);
  await app.pressButton(new RegExp(`^${stopName}, `));
}

/** Follows the journey until the ride has every value of `expectedValues`. */
export function rideUntil(
  app: AppDriver,
  expectedValues: Pick<RideState, 'status' | 'remainingStops'>
): Promise<void> {
  return app.runInPage(
    ({ advanceUntil, runtime, traveler }, { status, remainingStops }) => {
      traveler.followJourney();
      return advanceUntil(() => {
        const ride = runtime.store.getState().ride.session;
        return (
          ride?.status === status && ride?.remainingStops === remainingStops
        );
      });
    },
    expectedValues
  );
}

export async function startTransitJourney(app: AppDriver): Promise<void> {
  await selectTransitRoute(app);
  await app.pressButton(/^Start/);
}
