import type {
  Coordinates,
  RoutePreferences,
  RouteProfile,
  WalkingRoute,
} from '@shoreline/shared';
import type { RouteDestination, RoutingService } from '../../routing/types';
import type { Call, Door, Stop } from '../network/types';
import type { RealtimeState } from '../realtime/realtimeCache';
import type { Run } from '../runs';

export type WalkingRouter = Pick<RoutingService, 'findWalkingRoutes'>;

export interface TransitRouteQuery {
  origin: Coordinates;
  destination: RouteDestination;
  preferences: RoutePreferences;
  /** Defaults to the current time. */
  departAt?: string;
  /** The route that a journey has to improve on. Null when the destination cannot be reached on foot. */
  walkingRoute: WalkingRoute | null;
}

export interface JourneyQuery extends Omit<TransitRouteQuery, 'departAt'> {
  departSec: number;
  /** The kind of route to use for each walk. */
  profile: RouteProfile;
}

export interface Walk {
  /** Null for the origin. */
  fromStop: Stop | null;
  /** Null for the destination. */
  toStop: Stop | null;
  /** The distance and duration include the way between a door and its platform. */
  distanceM: number;
  durationSec: number;
  /** True until the walk has been routed on streets. */
  isEstimate: boolean;
  /** Absent when the walk is an estimate, is inside a station or has negligible length. */
  route?: WalkingRoute;
  exit?: Door;
  entrance?: Door;
}

/** Returns null when there is no usable walk between the two ends. */
export type GetWalk = (
  fromStop: Stop | null,
  toStop: Stop | null
) => Walk | null;

export interface Ride {
  /** The walk that leads to `fromCall`. */
  accessWalk: Walk;
  run: Run;
  fromCall: Call;
  toCall: Call;
  realtime: RealtimeState;
}

export interface Journey {
  rides: Ride[];
  finalWalk: Walk;
  arrivalSec: number;
}
