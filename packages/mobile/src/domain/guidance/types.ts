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
import type { Deviation } from './position/deviation';
import type { GpsHealth } from './position/gpsHealth';
import type { Track } from './position/progress';
import type { TravelDirection } from './position/travelDirection';
import type { WalkFormat } from './wording/formatStep';

/** `joining` leads from a position off the mapped paths to the start of the route. */
type GuidanceStatus =
  'joining' | 'guiding' | 'offRoute' | 'rerouting' | 'paused' | 'arrived';

export type PromptStage = 'preview' | 'approach' | 'cue';

export interface Prompt {
  text: string;
  /** The waypoints that `text` mentions. */
  waypointIndexes: number[];
  /** The stage of the first waypoint, when one was due. */
  stage?: PromptStage;
}

export interface PromptState {
  /** The first waypoint that has not been reached. */
  waypointIndex: number;
  hasSpokenApproach: boolean;
  /** The number of waypoints, from the start of the route, that need no preview any more. */
  describedCount: number;
  /** The waypoints that the estimate passed with no cue. */
  skippedIndexes: number[];
  /** Intersections up to this offset are announced or skipped. */
  lastIntersectionOffsetM: number;
  lastPromptOffsetM: number;
}

export type RerouteReason = 'offRoute' | 'otherSide';
export type RerouteFailure = 'offline' | 'unavailable';

interface RerouteState {
  /** Also identifies the request. */
  requestedAtMs: number;
  reason: RerouteReason;
}

export interface WalkTotals {
  walkedDistanceM: number;
  crossingCount: number;
}

/** The part of the state that a new route replaces. */
export interface RouteState {
  route: WalkingRoute;
  status: GuidanceStatus;
  /** The last step whose point has been reached. */
  stepIndex: number;
  track: Track;
  /** Estimated distance along the route at the time of the last event. */
  progressM: number;
  /** The route point nearest to the last fix. */
  nearestOffsetM: number;
  direction: TravelDirection;
  prompts: PromptState;
  deviation: Deviation | null;
  /** The distance from the route beyond which a deviation starts. */
  deviationLimitM: number;
  rerouteFailure: RerouteFailure | null;
  /** A side of the street that the user reported and that `route` does not reflect. */
  reportedSide: StreetSide | null;
  /** True from a resume until the next fix on the route. */
  needsOrientation: boolean;
  /** Where the direction to walk was last spoken. */
  orientedAtOffsetM: number;
  /** When to state the current instruction again. */
  restateAtMs: number | null;
}

export interface GuidanceState extends RouteState {
  destinationName: string;
  /** False when the walk ends at a transit stop. */
  isFinalLeg: boolean;
  lastFix: LocationFix | null;
  gps: GpsHealth;
  lastReroute: RerouteState | null;
  /** What was walked on the routes that re-routes replaced. */
  previousTotals: WalkTotals;
}

export type GuidancePlan = Pick<
  GuidanceState,
  'route' | 'destinationName' | 'isFinalLeg'
>;

export interface EventContext {
  nowMs: number;
  headingDeg: number | null;
  /** True when a new prompt would have to wait for the utterance in progress. */
  isSpeechBusy: boolean;
  format: FormatContext;
}

export type GuidanceInput =
  | { type: 'started'; fix: LocationFix | null }
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'tick' }
  | { type: 'paused' }
  | { type: 'resumed' }
  | { type: 'repeatRequested' }
  | { type: 'otherSideReported' }
  | { type: 'rerouteSucceeded'; requestedAtMs: number; route: WalkingRoute }
  | { type: 'rerouteFailed'; requestedAtMs: number; failure: RerouteFailure }
  | { type: 'speechLost'; outcome: 'interrupted' | 'failed' };

export type GuidanceEvent = GuidanceInput & EventContext;

export interface RerouteRequest {
  requestedAtMs: number;
  origin: Coordinates;
  originSide: StreetSide | null;
}

export type GuidanceEffect =
  | ({ type: 'speak'; request: SpeechRequest } & Omit<Prompt, 'text'>)
  /** Withdraws all queued and current guidance speech. */
  | { type: 'cancelSpeech' }
  | { type: 'vibrate'; pattern: VibrationPattern }
  | ({ type: 'requestReroute' } & RerouteRequest)
  | { type: 'reportArrival'; totals: WalkTotals };

/** The transition under construction. `state` is a shallow copy: assign its fields, never their contents. */
export interface Update
  extends Transition<GuidanceState, GuidanceEffect>, EventContext {
  format: WalkFormat;
}
