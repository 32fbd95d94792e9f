import { createTraveler } from '@shoreline/dev/preview/traveler';
import type { TestApp } from './testApp';

/** Bus 14 leaves Alder & 5th at 08:05:30. */
export const RIDE_START_MS = Date.parse('2027-03-02T08:02:00Z');

/** Makes the simulated user walk and ride the journey as time advances. */
export function followJourney({ runtime, platform }: TestApp) {
  const traveler = createTraveler(runtime, platform);
  traveler.followJourney();
  return traveler;
}
