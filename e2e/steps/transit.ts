import type { StopCall, Trip } from '@shoreline/shared';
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

/** Follows the journey until the ride is at `stage` (0 on approach, -1 at the stop), or has arrived. */
export function rideUntil(
  app: AppDriver,
  stage: number | 'arrived'
): Promise<void> {
  return app.runInPage(({ advanceUntil, runtime, traveler }, expectedStage) => {
    traveler.followJourney();
    return advanceUntil(() => {
      const ride = runtime.store.getState().ride.session;
      return (
        (ride && 'stage' in ride ? ride.stage : ride?.status) === expectedStage
      );
    });
  }, stage);
}

export async function startTransitJourney(app: AppDriver): Promise<void> {
  await selectTransitRoute(app);
  await app.pressButton(/^Start/);
}

/** Overrides the call `stopName` in each later response. */
export function editCall(
  app: AppDriver,
  stopName: string,
  values: Partial<StopCall>
) {
  return app.editResponses<Trip>(/trips/, trip => ({
    ...trip,
    calls: trip.calls.map(call =>
      call.name === stopName ? { ...call, ...values } : call
    ),
  }));
}
