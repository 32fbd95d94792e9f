import type { StationStep, StopFacts, TripShape } from '@shoreline/shared';
import type { Generated, JSONColumnType } from 'kysely';
import type {
  AgencyRecord,
  CallRecord,
  PathwayAccess,
  RealtimeConfig,
  StopRecord,
  TimingRecord,
  TransferRule,
} from './feedRecords';

/** A cancellation, or the skipped calls of a run. It outlasts the message that reported it. */
export interface Disruption {
  runId: string;
  status: 'running' | 'cancelled' | 'deleted';
  skippedCalls: { stopSequence: number; stopId: string }[];
}

export interface MessageMetadata {
  timestampSec: number;
  etag?: string;
  lastModified?: string;
  /** Those of this message and of earlier ones. */
  disruptions: Disruption[];
}

export interface TransitTables {
  /** The last usable message and the fetch schedule of one realtime URL, for all API processes. */
  realtime_sources: {
    region_id: number;
    feed_name: string;
    kind: string;
    /** The URL can contain an API key, and a row outlasts its feed. */
    url_hash: string;
    /** Null unless a process is fetching. */
    claimed_at_ms: number | null;
    fetched_at_ms: Generated<number>;
    refresh_delay_ms: Generated<number>;
    failure_count: Generated<number>;
    message_bytes: Buffer | null;
    message_metadata: JSONColumnType<
      MessageMetadata | null,
      string | null,
      string | null
    >;
  };
  /** A row is one version of the feed `name`, which the next version replaces on its `first_service_day`. */
  transit_feeds: {
    id: Generated<number>;
    region_id: number;
    name: string;
    time_zone: string;
    first_service_day: number;
    last_service_day: number;
    agencies: JSONColumnType<AgencyRecord[]>;
    realtime_config: JSONColumnType<RealtimeConfig>;
  };
  transit_stops: {
    feed_id: number;
    id: string;
    kind: StopRecord['kind'];
    name: string;
    spoken_name: string | null;
    lat: number;
    lon: number;
    parent_id: string | null;
    platform_code: string | null;
    is_step_free: boolean;
    pathway_access: JSONColumnType<PathwayAccess | null>;
    transfer_rules: JSONColumnType<TransferRule[]>;
    facts: JSONColumnType<StopFacts>;
  };
  transit_pathways: {
    feed_id: number;
    index: number;
    from_id: string;
    to_id: string;
    traversal_sec: number | null;
    step: JSONColumnType<StationStep>;
  };
  /** The stops of the OpenStreetMap extract. */
  mapped_stops: {
    region_id: number;
    lat: number;
    lon: number;
    /** The codes and ids by which the node refers to a feed's stop. */
    refs: JSONColumnType<string[]>;
    facts: JSONColumnType<StopFacts>;
  };
  transit_routes: {
    feed_id: number;
    id: string;
    agency_id: string;
    short_name: string;
    long_name: string;
    route_type: number;
    color: string | null;
  };
  transit_calendars: {
    feed_id: number;
    id: string;
    weekday_mask: number;
    start_day: number;
    end_day: number;
    added_days: JSONColumnType<number[]>;
    removed_days: JSONColumnType<number[]>;
  };
  transit_patterns: {
    feed_id: number;
    index: number;
    route_id: string;
    direction_id: number | null;
    headsign: string;
    calls: JSONColumnType<CallRecord[]>;
    shape: JSONColumnType<TripShape | null>;
    timings: JSONColumnType<TimingRecord[]>;
  };
}
