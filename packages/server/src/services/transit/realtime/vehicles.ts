import {
  coordinatesSchema,
  type Coordinates,
  type VehiclePosition as VehiclePositionResult,
} from '@shoreline/shared';
import type { Feed } from '../network/types';
import { getRunId, isExtraRun, type Run } from '../runs';
import { formatTimestamp } from '../serviceDays';
import { filterCalls, matchRun, type CallSelector } from './matchRun';
import {
  getNumberField,
  TRIP_RELATIONSHIP,
  VehiclePosition,
  type GtfsRealtime,
} from './messages';
import { MAX_REALTIME_AGE_SEC, type MatchCounts } from './snapshotCache';

const EXTRA_TRIP_RELATIONSHIPS: number[] = [
  TRIP_RELATIONSHIP.ADDED,
  TRIP_RELATIONSHIP.DUPLICATED,
  TRIP_RELATIONSHIP.NEW,
];

interface Vehicle {
  coordinates: Coordinates;
  measuredAtSec: number;
  call: CallSelector;
  isStopped: boolean;
}

export interface VehicleSnapshot {
  matchCounts: MatchCounts;
  vehicleByRunId: Map<string, Vehicle>;
  /** The vehicles whose `trip_id` matches no scheduled run. */
  vehicleByExtraTripId: Map<string, Vehicle>;
}

function parseVehicle(
  message: GtfsRealtime.IVehiclePosition,
  timestampSec: number
): Vehicle | null {
  const { data: coordinates } = coordinatesSchema.safeParse({
    lat: message.position?.latitude,
    lon: message.position?.longitude,
  });
  // A tracker without a fix reports 0,0.
  if (!coordinates || (coordinates.lat === 0 && coordinates.lon === 0)) {
    return null;
  }
  const measuredAtSec = getNumberField(message, 'timestamp') || timestampSec;
  return {
    coordinates,
    measuredAtSec: Math.min(measuredAtSec, timestampSec),
    call: {
      stopSequence: getNumberField(message, 'currentStopSequence'),
      stopId: message.stopId,
    },
    isStopped:
      message.currentStatus === VehiclePosition.VehicleStopStatus.STOPPED_AT,
  };
}

function matchVehicleRun(
  feed: Feed,
  descriptor: GtfsRealtime.ITripDescriptor,
  { measuredAtSec, call }: Vehicle
): Run | null {
  const hasCall = call.stopSequence !== null || Boolean(call.stopId);
  return matchRun(feed, descriptor, {
    timeSec: measuredAtSec,
    call: hasCall ? call : undefined,
  });
}

export function createVehicleSnapshot(
  feed: Feed,
  entities: GtfsRealtime.IFeedEntity[],
  timestampSec: number
): VehicleSnapshot {
  const vehicleByRunId = new Map<string, Vehicle>();
  const vehicleByExtraTripId = new Map<string, Vehicle>();
  const matchCounts = { matchedCount: 0, totalCount: 0 };
  for (const { vehicle: message } of entities) {
    const vehicle = message?.trip && parseVehicle(message, timestampSec);
    if (!message?.trip || !vehicle) continue;
    const isExtraTrip = EXTRA_TRIP_RELATIONSHIPS.includes(
      message.trip.scheduleRelationship ?? 0
    );
    const run = isExtraTrip
      ? null
      : matchVehicleRun(feed, message.trip, vehicle);
    matchCounts.totalCount++;
    if (run || isExtraTrip) matchCounts.matchedCount++;
    if (run) vehicleByRunId.set(getRunId(run), vehicle);
    else vehicleByExtraTripId.set(message.trip.tripId ?? '', vehicle);
  }
  return { matchCounts, vehicleByRunId, vehicleByExtraTripId };
}

/** Returns the position of the vehicle that serves `run`, unless it is stale. */
export function findVehiclePosition(
  snapshot: VehicleSnapshot | null,
  run: Run,
  nowSec: number
): VehiclePositionResult | null {
  if (!snapshot) return null;
  const vehicle =
    snapshot.vehicleByRunId.get(getRunId(run)) ??
    (isExtraRun(run) ? snapshot.vehicleByExtraTripId.get(run.trip.id) : null);
  if (!vehicle || nowSec - vehicle.measuredAtSec > MAX_REALTIME_AGE_SEC) {
    return null;
  }
  // A stop id alone does not identify the call when a loop serves the stop twice.
  const calls = filterCalls(run.trip.pattern.calls, vehicle.call);
  const stopSequence = calls.length === 1 ? calls[0].stopSequence : null;
  return {
    ...vehicle.coordinates,
    measuredAt: formatTimestamp(vehicle.measuredAtSec),
    stopSequence,
    isAtStop: stopSequence !== null && vehicle.isStopped,
  };
}
