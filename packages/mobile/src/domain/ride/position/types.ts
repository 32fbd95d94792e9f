// An offset is a distance in meters along the trip's shape.

import type { StopCall, Trip, TripShape } from '@shoreline/shared';
import type { LocationFix } from '../../location/types';

/** `arrivalMs` and `departureMs` are the wall times of the model in timeline.ts. */
export interface RideCall extends StopCall {
  offsetM: number;
  arrivalMs: number;
  departureMs: number;
}

/** `user` is the user's own report, and `schedule` is the timetable with the last known delay. */
export type PositionSource = 'gps' | 'vehicle' | 'user' | 'schedule';

/** The most likely offset, and the two between which the true one lies. */
export interface OffsetRange {
  offsetM: number;
  minOffsetM: number;
  maxOffsetM: number;
}

export interface Observation extends OffsetRange {
  source: PositionSource;
  /** The mean over the last positions. */
  speedMps: number;
  /** The upper bound of the speed at `atMs`, or null when there is none. */
  maxSpeedMps: number | null;
  /** On the monotonic clock. */
  atMs: number;
}

export interface RideTrip extends Omit<Trip, 'calls' | 'shape' | 'vehicle'> {
  calls: RideCall[];
  shape: TripShape;
  vehicle: Observation | null;
  /** True once the feed has reported the vehicle at a stop. A feed without `current_status` never does. */
  hasStopStatus: boolean;
  /** When a poll last had live predictions, on the monotonic clock. */
  predictedAtMs: number | null;
}

/** Whether the user is on the vehicle of the tracked trip, and so whether its realtime data applies. */
export type TripMatch = 'confirmed' | 'likely' | 'none';

export interface PositionEstimate extends OffsetRange {
  /** The observation from which the estimate is projected. */
  anchor: Observation;
  /** `schedule` once `anchor` is no longer current. */
  source: PositionSource;
  /** False when `anchor` can be of another vehicle, or of a user on foot. */
  isReliable: boolean;
  /** Relative to the trip's expected times. */
  delayMs: number;
}

export interface Motion {
  /** The recent fixes, oldest first. The last is `fix`. */
  fixes: LocationFix[];
  fix: LocationFix;
  errorM: number;
  speedMps: number;
  /** `unknown` until there are enough fixes. `slow` is stationary or at walking speed. */
  mode: 'unknown' | 'slow' | 'riding';
  /** The fix at which `mode` began. */
  modeStart: LocationFix;
  /** True when `mode` has not been `riding` since GPS was last lost. */
  followsOutage: boolean;
}
