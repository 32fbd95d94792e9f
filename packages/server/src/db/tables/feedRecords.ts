// A GTFS feed in the form that the importer writes and the API loads.
// A "day" is a service date, counted in days since 1970-01-01.

import type {
  Booking,
  Coordinates,
  StationStep,
  StopFacts,
  StopServiceType,
  TransitAgency,
  TripShape,
} from '@shoreline/shared';

export interface RealtimeConfig {
  tripUpdatesUrl?: string;
  vehiclePositionsUrl?: string;
  alertsUrl?: string;
  /** `Name: value`, sent with each realtime request. */
  authHeader?: string;
  /** The minimum time between two requests to one URL. */
  refreshIntervalSec?: number;
}

export interface AgencyRecord extends TransitAgency {
  id: string;
  phone?: string;
}

/** The entrances that pathways.txt connects to a platform. */
export interface PathwayAccess {
  entranceIds: string[];
  exitIds: string[];
  /** True when walkways alone lead from an entrance to the platform. */
  isStreetLevel: boolean;
}

/** One direction of a row of pathways.txt. */
export interface PathwayRecord {
  fromId: string;
  toId: string;
  traversalSec: number | null;
  step: StationStep;
}

export interface TransferRule {
  toStopId: string;
  /** Null when the transfer is not possible. */
  minDurationSec: number | null;
}

export interface StopRecord extends Coordinates {
  id: string;
  kind: 'stop' | 'station' | 'entrance';
  name: string;
  spokenName: string | null;
  parentId: string | null;
  platformCode: string | null;
  isStepFree: boolean;
  pathwayAccess: PathwayAccess | null;
  transferRules: TransferRule[];
  facts: StopFacts;
}

export interface RouteRecord {
  id: string;
  agencyId: string;
  shortName: string;
  longName: string;
  routeType: number;
  color: string | null;
}

/** The days of one `service_id`. */
export interface CalendarRecord {
  id: string;
  /** Bit 0 is Monday and bit 6 is Sunday. */
  weekdayMask: number;
  startDay: number;
  endDay: number;
  addedDays: number[];
  removedDays: number[];
}

export interface CallRecord {
  stopId: string;
  stopSequence: number;
  /** Empty when the pattern's headsign applies. */
  headsign: string;
  allowsPickup: boolean;
  allowsDropOff: boolean;
  /** An absent type is `regular`. */
  pickupType?: StopServiceType;
  dropOffType?: StopServiceType;
  /** The call's rule in booking_rules.txt. */
  booking?: Booking;
  /** True when a call at an invalid stop precedes this one in the feed. */
  followsOmittedCall?: boolean;
}

/** The time of each call, relative to the trip's first departure. */
export interface Timing {
  arrivalOffsetsSec: number[];
  departureOffsetsSec: number[];
}

/** The trips before and after a trip, between which passengers can stay on board. */
export interface InSeatLinks {
  previous: string[];
  next: string[];
}

export interface TimingRecord extends Timing {
  /** A frequency-based trip has one entry for each of its start times. */
  trips: {
    id: string;
    serviceId: string;
    /** The first departure, relative to the start of the service day. */
    startOffsetSec: number;
    linkedTripIds?: InSeatLinks;
  }[];
}

/** The trips of one route that make the same calls, grouped by timing. */
export interface PatternRecord {
  routeId: string;
  directionId: number | null;
  headsign: string;
  calls: CallRecord[];
  shape: TripShape | null;
  timings: TimingRecord[];
}

export interface FeedRecords {
  timeZone: string;
  firstServiceDay: number;
  lastServiceDay: number;
  agencies: AgencyRecord[];
  stops: StopRecord[];
  pathways: PathwayRecord[];
  routes: RouteRecord[];
  calendars: CalendarRecord[];
  patterns: PatternRecord[];
}
