// Access to decoded GTFS-realtime messages. See https://gtfs.org/documentation/realtime/reference/.

import bindings, {
  type transit_realtime as GtfsRealtime,
} from 'gtfs-realtime-bindings';

export type { GtfsRealtime };

export const { Alert, FeedHeader, FeedMessage, TripUpdate, VehiclePosition } =
  bindings.transit_realtime;

/** DELETED and NEW are in the reference, but newer than the bindings. */
export const TRIP_RELATIONSHIP = {
  ...bindings.transit_realtime.TripDescriptor.ScheduleRelationship,
  DELETED: 7,
  NEW: 8,
} as const;

/**
 * Returns a numeric field, or null when the message omits it. A decoded message
 * inherits 0 for an omitted field, and holds a 64-bit field as a Long object.
 */
export function getNumberField<Message extends object>(
  message: Message | null | undefined,
  fieldName: keyof Message
): number | null {
  return message && Object.hasOwn(message, fieldName)
    ? Number(message[fieldName])
    : null;
}

/** Returns the absolute time of `event`. Some producers write 0 for an unknown time. */
export function getEventTimeSec(
  event: GtfsRealtime.TripUpdate.IStopTimeEvent | null | undefined
): number | null {
  return getNumberField(event, 'time') || null;
}
