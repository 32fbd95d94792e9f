import type {
  Coordinates,
  FormatContext,
  RideLeg,
  StopCall,
  Trip,
} from '@shoreline/shared';
import type { VibrationPattern } from '../cane/types';
import type { LocationFix } from '../location/types';
import type { SpeechRequest } from '../speech/types';
import type { Transition } from '../transition';

export type RideStatus =
  'waiting' | 'onboard' | 'approaching' | 'arrived' | 'cancelled';

export type PositionSource = 'vehicle' | 'gps' | 'schedule';

/** A call with its expected times, which never decrease along the trip. */
export interface RideCall extends StopCall {
  arrivalMs: number;
  departureMs: number;
}

export interface RideTrip extends Omit<Trip, 'calls' | 'vehicle'> {
  calls: RideCall[];
}

export interface TimedProgress {
  /** A fractional index into the trip's calls: 2 is at call 2, and 2.5 is halfway to call 3. */
  progress: number;
  atMs: number;
}

/** The source is `schedule` for a point that only sets the delay: an expired position, or a reported or assumed boarding. */
export interface Measurement extends TimedProgress, Coordinates {
  source: PositionSource;
}

export interface Motion {
  fix: LocationFix;
  /** The earlier fix from which speed is derived when the phone reports none. */
  referenceFix: LocationFix;
  isAtVehicleSpeed: boolean;
  /** When `isAtVehicleSpeed` last changed, or the fixes resumed. */
  sinceMs: number;
  /** True when `sinceMs` is the end of a GPS outage. */
  followsOutage: boolean;
}

/** Why the chosen departure can no longer be taken. */
export type Disruption =
  'missed' | 'overdue' | 'cancelled' | 'boardingSkipped' | 'destinationSkipped';

export interface RideWarning {
  type:
    | 'skipped'
    | 'passed'
    | 'cancelled'
    | 'offLine'
    | 'separated'
    | 'vehicleLeft';
  /** The destination at the time of the warning. */
  stopName: string;
  /** The stop at which to alight instead, if there is one. */
  alternativeName: string | null;
}

export type LookupFailure = 'none' | 'unavailable';

/** Announcements that are made once. */
export type NoticeName =
  | 'vehicleSoon'
  | 'vehicleDue'
  | 'vehicleArriving'
  | 'oneStopRide'
  | 'oneStopEstimate'
  | 'nearEstimate'
  | 'estimatedArrival'
  | 'arrival'
  | RideWarning['type'];

export interface RidePlan {
  leg: RideLeg;
  /** The start of the walk that follows the ride, or null when none does. */
  walkOrigin: Coordinates | null;
}

export interface RideState
  extends
    Pick<RideLeg, 'entranceName' | 'exitName'>,
    Pick<RidePlan, 'walkOrigin'> {
  status: RideStatus;
  trip: RideTrip;
  boardingIndex: number;
  destinationIndex: number;
  /** False when the user is on another vehicle than that of `trip`, whose realtime data then does not apply. */
  isTripIdentified: boolean;
  /** When `trip` last received realtime predictions. */
  predictedAtMs: number | null;

  hasReachedStop: boolean;
  /** The earliest time at which the user can board. */
  readyAtMs: number;
  /** False while boarding is only inferred from the departure of the vehicle. */
  isBoardingConfirmed: boolean;
  disruption: Disruption | null;
  /** The departure that is offered after a disruption. */
  nextLeg: RideLeg | null;
  /** Why there is no `nextLeg`. */
  lookupFailure: LookupFailure | null;

  motion: Motion | null;
  vehicleMeasurement: Measurement | null;
  userMeasurement: Measurement | null;
  /** Between `boardingIndex` and `destinationIndex`. */
  progress: number;
  source: PositionSource;
  /** Counts the destination. It is 0 on the approach. */
  remainingStops: number;

  /** The first announcement waits until this time for current data. Null once it is made. */
  introductionDueAtMs: number | null;
  announcedDepartureMs: number;
  announcedStopCount: number | null;
  lastAlertAtMs: number;
  notices: NoticeName[];
  spokenServiceAlertIds: string[];
  warning: RideWarning | null;
  /** Until this time, travel at vehicle speed undoes an inferred arrival. */
  resumableUntilMs: number;
}

export type RideInput =
  | {
      type:
        | 'tick'
        | 'restored'
        | 'repeatRequested'
        | 'boardingReported'
        | 'alightingReported';
    }
  | { type: 'fixReceived'; fix: LocationFix }
  /** `trip` is null when the request failed. */
  | { type: 'tripPolled'; trip: Trip | null }
  | {
      type:
        'nextDepartureFound' | 'nextDepartureChosen' | 'laterVehicleReported';
      result: RideLeg | LookupFailure;
    };

export interface RideContext {
  nowMs: number;
  format: FormatContext;
}

export type RideEvent = RideInput & RideContext;

export type RideEffect =
  | { type: 'speak'; request: SpeechRequest }
  | { type: 'vibrate'; pattern: VibrationPattern }
  | { type: 'notify'; title: string; body: string }
  | { type: 'reportCompletion' | 'reportResumption' };

/** One step of the machine. Handlers assign to the fields of `state`, which is a shallow copy, and append to `effects`. */
export type Update = Transition<RideState, RideEffect> & RideContext;
