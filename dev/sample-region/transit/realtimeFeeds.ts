// The GTFS-realtime feeds, each a pure function of the current time.

import gtfsRealtime, {
  type transit_realtime as Realtime,
} from 'gtfs-realtime-bindings';
import { DateTime } from 'luxon';
import { getPointAlong } from '../geometry/polylines';
import { convertToCoordinates } from '../geometry/projection';
import { SERVICE_ALERT } from '../town/lines';
import { TRIPS, type StopTime, type Trip } from './timetable';

const { Alert, FeedMessage, VehiclePosition } = gtfsRealtime.transit_realtime;
const { IN_TRANSIT_TO, STOPPED_AT } = VehiclePosition.VehicleStopStatus;

/** A trip instance is in the feeds from this long before its first departure. */
const LEAD_TIME_SEC = 8 * 60;
/** A trip instance stays in the feeds this long after its final arrival. */
const RETENTION_SEC = 2 * 60;

interface TripInstance {
  trip: Trip;
  /** Unix time of the scheduled departure from the first stop. */
  startSec: number;
  delaySec: number;
}

function listLiveInstances(trip: Trip, nowSec: number): TripInstance[] {
  const { delaySec, headwayMin } = trip.line;
  if (delaySec === null) {
    return [];
  }
  const headwaySec = headwayMin * 60;
  const durationSec = trip.stopTimes[trip.stopTimes.length - 1].arrivalSec;
  const firstIndex = Math.ceil(
    (nowSec - RETENTION_SEC - durationSec - delaySec) / headwaySec
  );
  const lastIndex = Math.floor((nowSec + LEAD_TIME_SEC) / headwaySec);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_value, index) => ({
      trip,
      startSec: (firstIndex + index) * headwaySec,
      delaySec,
    })
  );
}

function createTripDescriptor({
  trip,
  startSec,
}: TripInstance): Realtime.ITripDescriptor {
  const start = DateTime.fromSeconds(startSec, { zone: 'utc' });
  return {
    tripId: trip.id,
    routeId: trip.line.name,
    directionId: trip.directionId,
    startDate: start.toFormat('yyyyMMdd'),
    startTime: start.toFormat('HH:mm:ss'),
  };
}

function getVehicleId({ trip, startSec }: TripInstance): string {
  return `${trip.id}-${startSec}`;
}

function createTripUpdate(
  instance: TripInstance,
  nowSec: number
): Realtime.IFeedEntity {
  const { trip, startSec, delaySec } = instance;
  const id = getVehicleId(instance);
  const stopTimeUpdate = trip.stopTimes.map(
    ({ stop, stopSequence, arrivalSec, departureSec }) => ({
      stopId: stop.id,
      stopSequence,
      arrival: { delay: delaySec, time: startSec + arrivalSec + delaySec },
      departure: { delay: delaySec, time: startSec + departureSec + delaySec },
    })
  );
  return {
    id,
    tripUpdate: {
      trip: createTripDescriptor(instance),
      vehicle: { id },
      timestamp: nowSec,
      stopTimeUpdate,
    },
  };
}

/** Returns the stop that the vehicle is at or approaching, and its distance along the shape. */
function getProgress(stopTimes: StopTime[], elapsedSec: number) {
  const departedCount = stopTimes
    .slice(0, -1)
    .filter(({ departureSec }) => departureSec < elapsedSec).length;
  const current = stopTimes[departedCount];
  if (departedCount === 0 || elapsedSec >= current.arrivalSec) {
    return { current, status: STOPPED_AT, alongM: current.alongM };
  }
  const previous = stopTimes[departedCount - 1];
  const fraction =
    (elapsedSec - previous.departureSec) /
    (current.arrivalSec - previous.departureSec);
  const alongM =
    previous.alongM + fraction * (current.alongM - previous.alongM);
  return { current, status: IN_TRANSIT_TO, alongM };
}

function createVehiclePosition(
  instance: TripInstance,
  nowSec: number
): Realtime.IFeedEntity {
  const { trip, startSec, delaySec } = instance;
  const id = getVehicleId(instance);
  const { current, status, alongM } = getProgress(
    trip.stopTimes,
    nowSec - startSec - delaySec
  );
  const { lat, lon } = convertToCoordinates(getPointAlong(trip.shape, alongM));
  return {
    id,
    vehicle: {
      trip: createTripDescriptor(instance),
      vehicle: { id },
      timestamp: nowSec,
      position: { latitude: lat, longitude: lon },
      stopId: current.stop.id,
      currentStopSequence: current.stopSequence,
      currentStatus: status,
    },
  };
}

function createAlert(): Realtime.IFeedEntity {
  const { lineName, header, description } = SERVICE_ALERT;
  return {
    id: 'service-alert',
    alert: {
      informedEntity: [{ routeId: lineName }],
      cause: Alert.Cause.MAINTENANCE,
      effect: Alert.Effect.ACCESSIBILITY_ISSUE,
      headerText: { translation: [{ text: header, language: 'en' }] },
      descriptionText: { translation: [{ text: description, language: 'en' }] },
    },
  };
}

export const FEED_NAMES = [
  'trip-updates',
  'vehicle-positions',
  'alerts',
] as const;
export type FeedName = (typeof FEED_NAMES)[number];

function listEntities(
  feedName: FeedName,
  nowSec: number
): Realtime.IFeedEntity[] {
  const instances = TRIPS.flatMap(trip => listLiveInstances(trip, nowSec));
  switch (feedName) {
    case 'trip-updates':
      return instances.map(instance => createTripUpdate(instance, nowSec));
    case 'vehicle-positions':
      return instances.map(instance => createVehiclePosition(instance, nowSec));
    case 'alerts':
      return [createAlert()];
  }
}

export function encodeFeed(feedName: FeedName, nowMs: number): Uint8Array {
  const nowSec = Math.floor(nowMs / 1000);
  return FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: nowSec },
    entity: listEntities(feedName, nowSec),
  }).finish();
}
