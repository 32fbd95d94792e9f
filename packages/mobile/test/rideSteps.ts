import { createTraveler } from '@shoreline/dev/preview/traveler';
import { screen } from '@testing-library/react-native';
import { isOnBoard } from '../src/domain/ride/selectors';
import { selectRide } from '../src/store/features/ride/slice';
import type { TestApp } from './testApp';

/** Bus 14 leaves Alder & 5th at 08:05:30. */
export const RIDE_START_MS = Date.parse('2027-03-02T08:02:00Z');

export const STOP_LABEL = /^Alder and 5th, 60 meters, Toward Central/;
/** From the Transit tab, these buttons start a ride of 3 stops. */
export const RIDE_BUTTON_NAMES = [
  STOP_LABEL,
  'Bus 14 to Central, in 4 minutes, live',
  /^Union Bridge, 3 stops/,
];

export function listDepartureLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /Bus \d+ to / })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Makes the simulated user walk and ride the journey as time advances. */
export function followJourney({ runtime, platform }: TestApp) {
  const traveler = createTraveler(runtime, platform);
  traveler.followJourney();
  return traveler;
}

/** Returns null unless the user is on board. */
export function getRideStage(app: TestApp): number | null {
  const ride = selectRide(app.getState());
  return ride && isOnBoard(ride) ? ride.stage : null;
}
