import type {
  Coordinates,
  RoutePreferences,
  RouteProfile,
  WalkingRoute,
} from '@shoreline/shared';
import type {
  RouteDestination,
  RoutingService,
  TravelTime,
} from '../../routing/types';
import type { Call, Door, Stop } from '../network/types';
import type { Run } from '../runs';
import type { StationContext } from '../stationTimes';

export type WalkingRouter = Pick<
  RoutingService,
  'findWalkingRoutes' | 'hasStreetsAt'
>;

export interface JourneyQuery {
  origin: Coordinates;
  originPlaceId?: string | null;
  destination: RouteDestination;
  preferences: RoutePreferences;
  /** The kind of route to use for each walk. */
  profile: RouteProfile;
  time: TravelTime;
  /** With `arriveBy`, no journey leaves earlier. */
  minDepartureSec: number;
  /** The route that a journey has to improve on. Null when the destination cannot be reached on foot. */
  walkingRoute: WalkingRoute | null;
  maxJourneyCount: number;
}

export type LiveQuery = JourneyQuery & StationContext;

/** Whether the street map reaches the ends of a query. */
export interface EndCoverage {
  hasStreetsAtOrigin: boolean;
  hasStreetsAtEnd: boolean;
}

/** A walk before, between or after rides. */
export interface WalkPath {
  /** Null for the origin. */
  fromStop: Stop | null;
  /** Null for the destination. */
  toStop: Stop | null;
  /** An `estimate` is yet to be routed. An `unguided` walk is where no streets are mapped. */
  status: 'estimate' | 'routed' | 'unguided';
  /** Outside stations. For an `unguided` walk, it is the straight line. */
  distanceM: number;
  /** Includes the time inside stations. */
  durationSec: number;
  outagePenaltySec: number;
  /** Absent unless the walk is `routed` along streets and longer than negligible. */
  route?: WalkingRoute;
  exit?: Door;
  entrance?: Door;
}

export interface Walk extends WalkPath {
  /** The time until the passenger is ready to board, or has arrived. */
  requiredSec: number;
  /** What the walk adds to a journey's cost besides `requiredSec`. */
  penaltySec: number;
}

/** Returns null when there is no usable walk between the two ends. */
export type GetWalk = (
  fromStop: Stop | null,
  toStop: Stop | null
) => Walk | null;

export interface Ride {
  /** More than one when the passenger stays on board from one trip to the next. */
  runs: Run[];
  /** A call of the first run. */
  fromCall: Call;
  /** A call of the last run. */
  toCall: Call;
}

export interface Journey {
  rides: Ride[];
  /** The walk before each ride, and the one after the last. */
  walks: Walk[];
  /** The time from the query's time to the far end of the journey. */
  elapsedSec: number;
  /** `elapsedSec` plus the penalties of `walks`. */
  costSec: number;
}
