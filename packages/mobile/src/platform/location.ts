import type { LocationFix } from '../domain/location/types';
import type { Unsubscribe } from './system';

/** `standby` is a low-power watch that keeps the app running, so that `navigation` can begin while locked. */
export type LocationMode = 'off' | 'standby' | 'navigation';

/** The one app-wide position watch. */
export interface LocationProvider {
  /** Leaving `off` works only while the app is visible. */
  setMode(mode: LocationMode): void;
  onFix(listener: (fix: LocationFix) => void): Unsubscribe;
}

export interface Compass {
  /** `headingDeg` is clockwise from true north, or null while the sensor is unreliable. */
  start(onHeading: (headingDeg: number | null) => void): Unsubscribe;
}
