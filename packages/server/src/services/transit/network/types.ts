// A region's timetables as an in-memory object graph.

import type { TransitLine, TripShape } from '@shoreline/shared';
import type {
  AgencyRecord,
  CalendarRecord,
  CallRecord,
  InSeatLinks,
  PathwayRecord,
  RealtimeConfig,
  RouteRecord,
  StopRecord,
} from '../../../db/tables/feedRecords';
import type { RadiusSearch } from '../../regions/spatialIndex';
import type { BoundingBox } from '../../regions/types';
import type { TripIndex } from './TripIndex';

/** One version of an agency's timetable. */
export interface Feed {
  name: string;
  timeZone: string;
  firstServiceDay: number;
  lastServiceDay: number;
  /** All versions with this `name`, oldest first. No two have trips on the same day. */
  versions: Feed[];
  agencies: AgencyRecord[];
  realtimeConfig: RealtimeConfig;
  stopById: Map<string, Stop>;
  pathwaysByFromId: Map<string, PathwayRecord[]>;
  /** `tts_stop_name` by `stop_name`, for headsigns that name a stop. */
  spokenNameByName: Map<string, string>;
  routeById: Map<string, TransitRoute>;
  /** A frequency-based `trip_id` has one trip for each start time. */
  tripsById: TripIndex<ScheduledTrip>;
}

/** A station door from the feed or from OpenStreetMap, where `id` and `name` are empty. */
export type Door = Pick<
  StopRecord,
  'id' | 'name' | 'lat' | 'lon' | 'isStepFree'
>;

/** A stop, a station, or a station's platform or entrance. */
export interface Stop extends StopRecord {
  /** The index in the network's `stops`. */
  index: number;
  feed: Feed;
  parent: Stop | null;
  platforms: Stop[];
  entrances: Door[];
  calls: Call[];
  /** True when a subway or a train is among `calls`. */
  hasRailService: boolean;
}

export interface TransitRoute extends RouteRecord {
  line: TransitLine;
  patterns: Pattern[];
}

/** The trips of one route that make the same calls. */
export interface Pattern {
  feed: Feed;
  route: TransitRoute;
  directionId: number | null;
  headsign: string;
  calls: Call[];
  shape: TripShape | null;
  /** The arrival and then the departure of each call, for each distinct timing. It is outside the heap, which shortens collections. */
  offsetsSec: Int32Array;
  /** The distinct calendars of `trips`. */
  calendars: CalendarRecord[];
  /** In ascending order of `startOffsetSec`. */
  trips: ScheduledTrip[];
  /** The patterns of the `linkedTripIds` of `trips`. */
  linkedPatterns: Record<keyof InSeatLinks, Pattern[]>;
}

export interface Call extends Omit<CallRecord, 'stopId'> {
  pattern: Pattern;
  /** The index in `pattern.calls`. */
  index: number;
  stop: Stop;
  /** The longest time that any of the pattern's trips takes to leave this call. */
  maxOffsetSec: number;
  /** The sum of the shortest travel times between the calls up to this one. */
  minOffsetSec: number;
}

export interface ScheduledTrip {
  id: string;
  pattern: Pattern;
  calendar: CalendarRecord;
  startOffsetSec: number;
  /** The index of the trip's first call in the offsets of `pattern`. */
  firstOffsetIndex: number;
  linkedTripIds?: InSeatLinks;
}

/** The stops within the distance of a transfer from each stop, including itself, as an adjacency array. */
export interface Neighbors {
  /** The edges of a stop range from its entry to that of the next stop. */
  firstEdgeByStop: Uint32Array;
  stopIndexByEdge: Uint32Array;
  distanceMByEdge: Uint16Array;
  /** 1 for a walk from one station or stop to another that leaves the region's bounds. */
  isUnguidedByEdge: Uint8Array;
}

/** Numbers the calls of `patterns` consecutively. Its arrays hold indexes of calls, patterns and stops. */
export interface CallTable {
  patterns: Pattern[];
  indexByPattern: Map<Pattern, number>;
  /** The calls of a pattern range from its entry to that of the next pattern. */
  firstCallByPattern: Int32Array;
  /** True for a pattern with any `linkedPatterns`. */
  isLinkedByPattern: boolean[];
  /** With `nextCallByCall`, a linked list of each stop's calls. */
  firstCallByStop: Int32Array;
  nextCallByCall: Int32Array;
  patternByCall: Int32Array;
  stopByCall: Int32Array;
  minOffsetSecByCall: Int32Array;
}

export interface TransitNetwork {
  /** Stops can lie outside these, but streets cannot. */
  regionBounds: BoundingBox;
  feeds: Feed[];
  stops: Stop[];
  neighbors: Neighbors;
  callTable: CallTable;
  /** The served stations, and the served stops that belong to none. */
  stations: Stop[];
  findNearbyStations: RadiusSearch<Stop>;
  /** Searches the stops and platforms at which vehicles call. */
  findNearbyPlatforms: RadiusSearch<Stop>;
}
