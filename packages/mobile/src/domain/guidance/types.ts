import type {
  Coordinates,
  FormatContext,
  StreetSide,
  WalkingRoute,
} from '@shoreline/shared';
import type { VibrationPattern } from '../cane/types';
import type { LocationFix } from '../location/types';
import type { SpeechRequest } from '../speech/types';
import type { Transition } from '../transition';
import type { PositionEstimate, Track } from './position/estimate';
import type { GpsHealth } from './position/gpsHealth';
import type { FixHistory } from './position/outliers';
import type { Trail } from './trail';
import type { WalkFormat } from './wording/formatStep';

/** `joining` leads from a position off the mapped paths to the start of the route. */
type GuidanceStatus =
  'joining' | 'guiding' | 'offRoute' | 'rerouting' | 'paused' | 'arrived';

export interface Prompt {
  text: string;
  /** The waypoints that `text` mentions. */
  waypointIndexes: number[];
}

export interface Approach {
  distanceM: number;
  bearingDeg: number;
  /** `bearingDeg` as the final approach worded it. */
  direction?: string;
}

export interface PromptState {
  /** The first waypoint that has not been reached. */
  waypointIndex: number;
  /** The number of waypoints, from the start of the route, that need no description any more. */
  describedCount: number;
  /** The same count for reminders. */
  remindedCount: number;
  /** The number of context features that are announced or skipped. */
  contextIndex: number;
  lastPromptOffsetM: number;
  /** The way to the entrance or to the route that was last spoken. */
  lastApproach: Approach | null;
  hasOfferedArrival: boolean;
}

export type RerouteReason = 'offRoute' | 'otherSide';
export type RerouteFailure = 'offline' | 'unavailable';

export interface WalkTotals {
  walkedDistanceM: number;
  crossingCount: number;
}

export interface RoutePosition extends PositionEstimate {
  route: WalkingRoute;
  /** The offset whose direction was last spoken. That direction replaces the turns up to it. */
  orientedAtOffsetM: number;
}

/** The part of the state that a new route replaces. */
export interface RouteState extends RoutePosition {
  status: GuidanceStatus;
  /** Null until the first fix after a start or a resume. */
  track: Track | null;
  trail: Trail | null;
  prompts: PromptState;
  /** The highest progress while the walker follows the route, and the lowest during a `wrongWay` warning. A reversal is measured from it. */
  referenceProgressM: number;
  /** A suspected error that does not yet meet the off-route rule. */
  warning: 'wrongWay' | 'departure' | null;
  deviationStartedAtMs: number | null;
  /** True once a fix has been on the route. */
  hasReachedRoute: boolean;
  rerouteFailure: RerouteFailure | null;
  /** The side of the street that the user reported. It applies up to `endOffsetM`. */
  reportedSide: { side: StreetSide; endOffsetM: number } | null;
  /** True from a resume until the next fix. */
  needsOrientation: boolean;
  /** When to state the current instruction again. */
  restateAtMs: number | null;
}

export type ArrivalSource = 'estimate' | 'user' | 'router';

export interface GuidanceState extends RouteState {
  destinationName: string;
  /** False when the walk ends at a transit stop. */
  isFinalLeg: boolean;
  lastFix: LocationFix | null;
  gps: GpsHealth;
  /** `requestedAtMs` also identifies the request. */
  lastReroute: (RerouteRequest & { reason: RerouteReason }) | null;
  hasOfferedOtherSide: boolean;
  /** What was walked on the routes that re-routes replaced. */
  previousTotals: WalkTotals;
  /** What last ended the walk. After "Not there yet" it stays set, and only the user ends the walk. */
  arrivalSource: ArrivalSource | null;
  /** Set while fixes can still revoke the arrival. */
  arrivalReview: (FixHistory & { endAtMs: number }) | null;
}

export type GuidancePlan = Pick<
  GuidanceState,
  'route' | 'destinationName' | 'isFinalLeg'
> &
  Partial<Pick<GuidanceState, 'previousTotals' | 'progressM'>>;

export interface SpeechContext {
  /** True when a new prompt would have to wait for the utterance in progress. */
  isBusy: boolean;
  /** False during any utterance, and while the microphone is open. */
  isIdle: boolean;
  isQuiet: boolean;
  rate: number;
}

export interface EventContext {
  nowMs: number;
  headingDeg: number | null;
  hasLocationPermission: boolean;
  speech: SpeechContext;
  format: FormatContext;
}

export type GuidanceInput =
  | { type: 'started'; fix: LocationFix | null }
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'tick' }
  | { type: 'paused' }
  | { type: 'resumed' }
  | { type: 'repeatRequested' }
  | { type: 'quietStarted' }
  | { type: 'otherSideReported' }
  | { type: 'arrivalReported' }
  | { type: 'arrivalRejected' }
  | { type: 'rerouteSucceeded'; requestedAtMs: number; route: WalkingRoute }
  | {
      type: 'rerouteFailed';
      requestedAtMs: number;
      errorCode: string;
    }
  | { type: 'speechLost'; outcome: 'interrupted' | 'failed' };

export type GuidanceEvent = GuidanceInput & EventContext;

export interface RerouteRequest {
  requestedAtMs: number;
  origin: Coordinates;
  originSide: StreetSide | null;
}

export type GuidanceEffect =
  | { type: 'speak'; request: SpeechRequest; waypointIndexes: number[] }
  /** Withdraws all queued and current guidance speech. */
  | { type: 'cancelSpeech' }
  | { type: 'vibrate'; pattern: VibrationPattern }
  | ({ type: 'requestReroute' } & RerouteRequest)
  | { type: 'reportArrival' }
  | { type: 'revokeArrival'; totals: WalkTotals };

/** The transition under construction. `state` and `state.prompts` are shallow copies: assign their fields, never the contents of those. */
export interface Update
  extends Transition<GuidanceState, GuidanceEffect>, EventContext {
  format: WalkFormat;
}
