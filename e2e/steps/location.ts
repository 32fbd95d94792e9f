import { SAMPLE_START } from '../../dev/sample-region/landmarks';
import type { AppDriver } from '../support/appDriver';

export const UNMAPPED_POSITION = { lat: 10, lon: 20 };
/** About 60 m east of the start. */
const NEARBY_POSITION = {
  lat: SAMPLE_START.lat + 0.0001,
  lon: SAMPLE_START.lon + 0.0007,
};

export async function moveNearby(app: AppDriver): Promise<void> {
  await app.runInPage(
    ({ platform }, position) => platform.location.moveTo(position),
    NEARBY_POSITION
  );
  await app.advanceSeconds(1);
}

export async function loseGpsSignal(app: AppDriver): Promise<void> {
  await app.setGpsAccuracy(null);
  await app.advanceSeconds(25);
}
