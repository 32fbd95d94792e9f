import { z } from 'zod';
import { coordinatesSchema, timestampSchema } from './primitives';

export const transitModeSchema = z.enum([
  'bus',
  'tram',
  'subway',
  'train',
  'ferry',
  'other',
]);
export type TransitMode = z.infer<typeof transitModeSchema>;

export const transitLineSchema = z.object({
  line: z.string(),
  mode: transitModeSchema,
  /** `#RRGGBB` from the feed. */
  color: z.string().nullable(),
});
export type TransitLine = z.infer<typeof transitLineSchema>;

export const transitStopSchema = coordinatesSchema.extend({
  /** `FEED:STOP_ID`. The stop's place id is `stop:FEED:STOP_ID`. */
  gtfsId: z.string(),
  name: z.string(),
  distanceM: z.int(),
  mode: transitModeSchema,
  lines: z.array(transitLineSchema),
  /** The most frequent headsigns, which distinguish two stops of one name. */
  headsigns: z.array(z.string()),
});
export type TransitStop = z.infer<typeof transitStopSchema>;

export const transitStopsResponseSchema = z.object({
  stops: z.array(transitStopSchema),
  isTimetableExpired: z.boolean(),
});
export type TransitStopsResponse = z.infer<typeof transitStopsResponseSchema>;

export const serviceAlertSchema = z.object({
  id: z.string(),
  header: z.string(),
  description: z.string(),
});
export type ServiceAlert = z.infer<typeof serviceAlertSchema>;

export const departureSchema = transitLineSchema.extend({
  /** The `gtfsId` of the stop or platform. */
  stopId: z.string(),
  /** Opaque id of one run of a trip on one service date. */
  tripId: z.string(),
  stopSequence: z.int(),
  headsign: z.string(),
  platform: z.string().nullable(),
  scheduledAt: timestampSchema,
  expectedAt: timestampSchema,
  realtime: z.boolean(),
  /** True when the trip is cancelled or skips this stop. */
  isCancelled: z.boolean(),
});
export type Departure = z.infer<typeof departureSchema>;

export const departuresResponseSchema = z.object({
  departures: z.array(departureSchema),
  alerts: z.array(serviceAlertSchema),
  isTimetableExpired: z.boolean(),
});
export type DeparturesResponse = z.infer<typeof departuresResponseSchema>;

/** One call of a trip at a stop. `stopSequence` is its key, since a loop calls at a stop twice. */
export const stopCallSchema = coordinatesSchema.extend({
  stopId: z.string(),
  stopSequence: z.int(),
  name: z.string(),
  platform: z.string().nullable(),
  scheduledArrivalAt: timestampSchema,
  expectedArrivalAt: timestampSchema,
  expectedDepartureAt: timestampSchema,
  realtime: z.boolean(),
  isSkipped: z.boolean(),
  allowsDropOff: z.boolean(),
});
export type StopCall = z.infer<typeof stopCallSchema>;

export const vehiclePositionSchema = coordinatesSchema.extend({
  measuredAt: timestampSchema,
  /** The call that the vehicle is at or traveling to, when the feed reports it. */
  stopSequence: z.int().nullable(),
  isAtStop: z.boolean(),
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;

/** The response of `GET /transit/trips/{tripId}`. */
export const tripSchema = transitLineSchema.extend({
  tripId: z.string(),
  headsign: z.string(),
  isCancelled: z.boolean(),
  calls: z.array(stopCallSchema),
  vehicle: vehiclePositionSchema.nullable(),
  alerts: z.array(serviceAlertSchema),
});
export type Trip = z.infer<typeof tripSchema>;

export const rideLegSchema = z.object({
  type: z.literal('ride'),
  /** The whole trip, so that the leg can start offline. */
  trip: tripSchema,
  fromStopSequence: z.int(),
  toStopSequence: z.int(),
});
export type RideLeg = z.infer<typeof rideLegSchema>;
