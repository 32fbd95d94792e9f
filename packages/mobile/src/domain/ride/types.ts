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
import type { EventTime } from '../transition';
import type {
  Motion,
  Observation,
  PositionEstimate,
  RideTrip,
  TripMatch,
} from './position/types';

export interface RidePlan extends Pick<
  RideLeg,
  'entranceName' | 'exitName' | 'unguidedAccessM'
> {
  /** The ride's index among the journey's legs. A migrated ride has none. */
  legIndex?: number;
  /** The destination that the user chose. A diversion changes only `destinationIndex`. */
  stop: StopCall;
  /** The start of the walk that follows the ride, or null when none does. */
  walkOrigin: Coordinates | null;
  /** True when the journey's later legs no longer start at `stop`. */
  isObsolete: boolean;
}

/** Why the chosen departure cannot be taken. */
export type Disruption =
  'missed' | 'overdue' | 'cancelled' | 'boardingSkipped' | 'destinationSkipped';

export type LookupFailure = 'none' | 'unavailable';

export interface RideWarning {
  type:
    | 'skipped'
    | 'reinstated'
    | 'passed'
    | 'mayHavePassed'
    | 'vehicleLeft'
    | 'cancelled'
    | 'offLine';
  /** The destination at the time of the warning. */
  stop: StopCall;
  /** The stop at which to alight instead, if there is one. */
  alternative: StopCall | null;
}

/** A trip that left the boarding stop at about the boarding time. */
export interface VehicleCandidate {
  trip: Trip;
  fromStopSequence: number;
}

/** What is known when the vehicle is looked up: only motion, the line, a later trip of the line, or another line. */
export type LookupReason = 'detected' | 'reported' | 'later' | 'other';

export type OnboardQuestion =
  { type: 'vehicle'; candidates: VehicleCandidate[] } | { type: 'alighting' };

/** The cause of a transition, which selects the sentence that announces it. */
export type Introduction =
  | 'summary'
  | 'stillAtStop'
  | 'notOnBoard'
  | 'boardingDetected'
  | 'boardingAssumed'
  | 'boardingReported'
  | 'countRestarted'
  | 'vehicleChosen'
  | 'vehicleInferred'
  | 'stopReported'
  | 'resumed';

/** What the user has been told. */
export interface SpeechLog {
  pendingIntroduction: Introduction | null;
  /** Until this time, speech waits for a poll or a lookup. */
  silentUntilMs: number;
  alertIds: string[];
  /** True from the start of the ride until the boarding stop has been described. */
  areStopFactsPending?: boolean;
  departure?: { timeMs: number; platform: string | null };
  disruption?: Disruption | null;
  offerKey?: string | null;
  reminderLevel?: number;
  diversionKey?: string | null;
  warningKey?: string | null;
  questionType?: string | null;
  progress?: { stage: number; isConfirmed: boolean };
}

export interface RideBase {
  plan: RidePlan;
  trip: RideTrip;
  boardingIndex: number;
  destinationIndex: number;
  /** Null while GPS is lost. */
  motion: Motion | null;
  /** The user's own last position on the trip. */
  observation: Observation | null;
  /** True while the lookup or the user shows that their vehicle has the stops of `trip` up to the destination. */
  isLineIdentified?: boolean;
  log: SpeechLog;
}

export interface WaitingRide extends RideBase {
  status: 'waiting' | 'cancelled';
  /** The wall time from which the user can board. */
  readyAtMs: number;
  disruption: Disruption | null;
  /** The next departure after a disruption. Null until it has been looked up. */
  offer: RideLeg | LookupFailure | null;
}

export interface OnboardRide extends RideBase {
  status: 'onboard' | 'approaching';
  observation: Observation;
  tripMatch: TripMatch;
  /** Set while the vehicle is being looked up. */
  lookupReason: LookupReason | null;
  position: PositionEstimate;
  /** The number of remaining stops, APPROACH_STAGE or ARRIVAL_STAGE. */
  stage: number;
  stageSinceMs: number;
  /** Why `destinationIndex` last changed. */
  diversion: RideWarning | null;
  warning: RideWarning | null;
  question: OnboardQuestion | null;
}

/** The user has alighted at an unknown stop. */
export interface AlightedRide extends RideBase {
  status: 'alighted';
  estimatedOffsetM: number;
}

export interface RideExit {
  /** The call at which the user alighted, or null when none is near. */
  callIndex: number | null;
  /** The position from GPS, or null without it. */
  fixPoint: Coordinates | null;
  offsetM: number;
  /**
   * `stop`: the call is certain, but a long dwell there looks the same as an exit.
   * `nearby`: GPS has found the user near the call, and they can have walked there.
   */
  certainty: 'certain' | 'stop' | 'likely' | 'nearby';
}

export interface ArrivedRide extends RideBase {
  status: 'arrived';
  exit: RideExit;
  /** Until this time, travel along the line resumes the ride. Null once it has passed. */
  revisableUntilMs: number | null;
  /** True once the user has been seen walking away from the exit. */
  hasWalked?: boolean;
}

export type RideState = WaitingRide | OnboardRide | AlightedRide | ArrivedRide;

/** A correction, or the answer to a question. */
export type RideReport =
  | {
      type:
        | 'boardingReported'
        | 'notOnBoardReported'
        | 'laterVehicleReported'
        | 'otherVehicleReported'
        | 'alightingReported';
    }
  | { type: 'stopReported' | 'destinationChosen'; stopSequence: number }
  | { type: 'vehicleChosen'; tripId: string };

export type RideInput =
  | RideReport
  | { type: 'tick' | 'restored' | 'repeatRequested' }
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'tripPolled'; trip: Trip }
  | { type: 'vehiclesFound'; candidates: VehicleCandidate[] }
  | {
      type: 'nextDepartureFound' | 'nextDepartureChosen';
      result: RideLeg | LookupFailure;
    };

export interface RideContext extends EventTime {
  format: FormatContext;
  /** True while the user's own reports show that they have not reached the platform. */
  isWalkingToPlatform?: boolean;
  /** True when a station path leads to the platform, so the user can still be at its start. */
  hasAccessPath?: boolean;
}

export type RideEvent = RideInput & RideContext;

export type RideEffect =
  | { type: 'speak'; request: SpeechRequest }
  | { type: 'vibrate'; pattern: VibrationPattern }
  | { type: 'notify'; title: string; body: string }
  | { type: 'reportCompletion' | 'reportResumption' | 'requestReplan' };
