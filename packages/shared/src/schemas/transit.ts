// Phones cache these responses, so a field that an earlier release did not send is optional.

import { z } from 'zod';
import type { PlaceCategory } from './placeCategories';
import {
  coordinatesQuerySchema,
  coordinatesSchema,
  createQueryNumberSchema,
  createTextSchema,
  timestampSchema,
} from './primitives';
import { stationPathSchema, stopFactsSchema } from './stations';

const MAX_STOP_RADIUS_M = 2000;
const MAX_DEPARTURE_COUNT = 100;
const MAX_TRANSIT_ID_LENGTH = 500;
const MAX_LINE_QUERY_LENGTH = 100;

export const transitModeSchema = z.enum([
  'bus',
  'tram',
  'subway',
  'train',
  'ferry',
  'other',
]);
export type TransitMode = z.infer<typeof transitModeSchema>;

export const STOP_CATEGORY_BY_MODE: Record<TransitMode, PlaceCategory> = {
  train: 'train_station',
  subway: 'subway_station',
  ferry: 'ferry_terminal',
  tram: 'tram_stop',
  bus: 'bus_stop',
  other: 'bus_stop',
};

/** An agency's time zone with its UTC offsets, so that a phone needs no time zone database. */
export const timeZoneSchema = z.object({
  /** The IANA name. */
  name: z.string(),
  utcOffsetMinutes: z.int(),
  /** Present when the clocks change in the weeks that follow. */
  nextChange: z
    .object({ at: timestampSchema, utcOffsetMinutes: z.int() })
    .optional(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const transitLineSchema = z.object({
  line: z.string(),
  /** The name that riders use, when `line` is only a part of it: "Green Line E" for "E". */
  fullLineName: z.string().optional(),
  mode: transitModeSchema,
  /** `#RRGGBB` from the feed. */
  color: z.string().nullable(),
});
export type TransitLine = z.infer<typeof transitLineSchema>;

export const transitStopSchema = coordinatesSchema.extend({
  /** `FEED:STOP_ID`. The stop's place id is `stop:FEED:STOP_ID`. */
  gtfsId: z.string(),
  name: z.string(),
  /** The feed's `tts_stop_name`. */
  spokenName: z.string().optional(),
  distanceM: z.int(),
  mode: transitModeSchema,
  lines: z.array(transitLineSchema),
  /** The most frequent headsigns, which distinguish two stops of one name. Empty when the stop is drop-off only. */
  headsigns: z.array(z.string()),
  /** True when no vehicle calls in the next 7 days. */
  isOutOfService: z.boolean().optional(),
  /** Absent for a station. */
  facts: stopFactsSchema.optional(),
});
export type TransitStop = z.infer<typeof transitStopSchema>;

export const transitStopsQuerySchema = coordinatesQuerySchema.extend({
  radius: createQueryNumberSchema(
    z.number().positive().max(MAX_STOP_RADIUS_M)
  ).default(500),
});

const alertEffectSchema = z.enum([
  'no_service',
  'reduced_service',
  'significant_delays',
  'detour',
  'stop_moved',
  'accessibility_issue',
  'other',
]);
export type AlertEffect = z.infer<typeof alertEffectSchema>;

export const serviceAlertSchema = z.object({
  id: z.string(),
  header: z.string(),
  description: z.string(),
  effect: alertEffectSchema.optional(),
  /** The `stopId` of each call of the response that the alert names. Empty when it names no stop. */
  stopIds: z.array(z.string()).optional(),
  /** The `tripId` of each trip of the response that the alert names. Empty when it names no trip. */
  tripIds: z.array(z.string()).optional(),
});
export type ServiceAlert = z.infer<typeof serviceAlertSchema>;

/** How a passenger makes the vehicle stop: `phone` is a booking with the agency, and `request` a signal to the driver. */
const stopServiceTypeSchema = z.enum(['regular', 'phone', 'request']);
export type StopServiceType = z.infer<typeof stopServiceTypeSchema>;

/** How to book a call of type `phone`. A field is null when the feed omits it. */
const bookingSchema = z.object({
  phone: z.string().nullable(),
  /** The minimum time from the booking to the departure. */
  noticeMinutes: z.int().nullable(),
  /** The minimum number of days from the booking to the day of travel. */
  noticeDays: z.int().nullish(),
  message: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const departureSchema = transitLineSchema.extend({
  /** The `gtfsId` of the stop or platform. */
  stopId: z.string(),
  /** Identifies one run of a trip: `FEED:YYYYMMDD:TRIP_ID`. The date has a suffix when the trip is frequency-based. */
  tripId: z.string(),
  stopSequence: z.int(),
  headsign: z.string(),
  /** The `tts_stop_name` of the stop that `headsign` names. */
  spokenHeadsign: z.string().optional(),
  platform: z.string().nullable(),
  scheduledAt: timestampSchema,
  expectedAt: timestampSchema,
  realtime: z.boolean(),
  /** The last prediction of a feed that has since failed. `expectedAt` is then the scheduled time. */
  lastKnownAt: timestampSchema.optional(),
  /** True when the trip is cancelled or skips this stop. */
  isCancelled: z.boolean(),
  /** True when the trip runs and skips this stop. */
  isSkipped: z.boolean().optional(),
  pickupType: stopServiceTypeSchema.optional(),
  booking: bookingSchema.optional(),
  /** With `edge`: true when the line has no break in that night, so the departure is neither first nor last. */
  runsAllNight: z.boolean().optional(),
});
export type Departure = z.infer<typeof departureSchema>;

const nearbyStopSchema = transitStopSchema.extend({
  /** The next departure of each of the first few lines and headsigns. Absent for the far stops of a long list. */
  departures: z.array(departureSchema).optional(),
});
export type NearbyStop = z.infer<typeof nearbyStopSchema>;

export const transitStopsResponseSchema = z.object({
  stops: z.array(nearbyStopSchema),
  isTimetableExpired: z.boolean(),
  timeZone: timeZoneSchema.optional(),
});
export type TransitStopsResponse = z.infer<typeof transitStopsResponseSchema>;

const transitIdSchema = createTextSchema(MAX_TRANSIT_ID_LENGTH).min(1);

/** Also accepts a time without seconds, an offset without a colon, and the space that an unescaped `+` becomes in a URL. */
export const departureTimeSchema = z
  .string()
  .trim()
  .transform(text =>
    text
      .replace(/ (?=\d\d:?\d\d$)/, '+')
      .replace(/(?<=T\d\d:\d\d)(?!:)/, ':00')
      .replace(/(?<=[+-]\d\d)(?=\d\d$)/, ':')
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error:
        'must be an ISO 8601 time with a UTC offset, such as 2030-05-01T08:00:00Z',
    })
  );

export const departuresParamsSchema = z.object({ gtfsId: transitIdSchema });

export const departuresQuerySchema = z.object({
  limit: createQueryNumberSchema(
    z.int().min(1).max(MAX_DEPARTURE_COUNT)
  ).default(10),
  /** Defaults to the current time. */
  from: departureTimeSchema.optional(),
  /** Lists only the first or last departure of each line and headsign on the day of `from`. */
  edge: z.enum(['first', 'last']).optional(),
  /** A line name as typed or spoken, for example "14", "bus 14" or "red". */
  line: createTextSchema(MAX_LINE_QUERY_LENGTH).optional(),
  /** Repeatable. The departures of these trips are also returned when they are beyond `limit`. */
  includeTripId: z
    .union([transitIdSchema, z.array(transitIdSchema).max(MAX_DEPARTURE_COUNT)])
    .optional(),
});
export type DeparturesQuery = z.infer<typeof departuresQuerySchema>;

export const departuresResponseSchema = z.object({
  departures: z.array(departureSchema),
  alerts: z.array(serviceAlertSchema),
  isTimetableExpired: z.boolean(),
  timeZone: timeZoneSchema.optional(),
});
export type DeparturesResponse = z.infer<typeof departuresResponseSchema>;

/** One call of a trip at a stop. `stopSequence` is its key, since a loop calls at a stop twice. */
export const stopCallSchema = coordinatesSchema.extend({
  /** Changes when the feed moves the call to another platform. */
  stopId: z.string(),
  /** The `gtfsId` of the parent station, or else of the stop. A platform change keeps it. */
  stationId: z.string().optional(),
  stopSequence: z.int(),
  name: z.string(),
  /** The feed's `tts_stop_name`. */
  spokenName: z.string().optional(),
  platform: z.string().nullable(),
  scheduledArrivalAt: timestampSchema,
  expectedArrivalAt: timestampSchema,
  expectedDepartureAt: timestampSchema,
  realtime: z.boolean(),
  /** True when the expected times are a prediction that the feed no longer confirms. */
  isLastKnown: z.boolean().optional(),
  isSkipped: z.boolean(),
  allowsDropOff: z.boolean(),
  pickupType: stopServiceTypeSchema.optional(),
  dropOffType: stopServiceTypeSchema.optional(),
  booking: bookingSchema.optional(),
  /** True when the vehicle makes a stop before this call that the importer could not read. */
  followsOmittedCall: z.boolean().optional(),
  /** Present on the call `fromStopSequence` when its stop is on the street. */
  facts: stopFactsSchema.optional(),
});
export type StopCall = z.infer<typeof stopCallSchema>;

export const vehiclePositionSchema = coordinatesSchema.extend({
  measuredAt: timestampSchema,
  /** The call that the vehicle is at or traveling to, when the feed reports it. */
  stopSequence: z.int().nullable(),
  isAtStop: z.boolean(),
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;

export const tripParamsSchema = z.object({ tripId: transitIdSchema });

/**
 * The part of a trip that a passenger rides, which selects the trip's `headsign` and `alerts`.
 * A `toStopSequence` beyond the last call appends the trips that the vehicle continues as.
 */
export const tripSegmentSchema = z.object({
  fromStopSequence: createQueryNumberSchema(z.int()).optional(),
  toStopSequence: createQueryNumberSchema(z.int()).optional(),
});
export type TripSegment = z.infer<typeof tripSegmentSchema>;

/** The line of a trip from its first call to its last. */
const tripShapeSchema = z.object({
  /** Precision 6. */
  polyline: z.string(),
  /** True when the line is straight between stops, because the feed has no usable shape. */
  isApproximate: z.boolean(),
  /** The vertex of `polyline` at each of the trip's calls, and its distance along the line. Neither decreases. */
  calls: z.array(
    z.object({ stopSequence: z.int(), pointIndex: z.int(), offsetM: z.int() })
  ),
});
export type TripShape = z.infer<typeof tripShapeSchema>;

/** The response of `GET /transit/trips/{tripId}`. */
export const tripSchema = transitLineSchema.extend({
  tripId: z.string(),
  headsign: z.string(),
  /** The `tts_stop_name` of the stop that `headsign` names. */
  spokenHeadsign: z.string().optional(),
  /** Stays true while the feed fails, so a change to false means that the trip is reinstated. */
  isCancelled: z.boolean(),
  /** A trip that exists only in the realtime feed omits the calls that it has passed. */
  calls: z.array(stopCallSchema),
  shape: tripShapeSchema.optional(),
  vehicle: vehiclePositionSchema.nullable(),
  /** Those that name the trip or an end of the segment come first. */
  alerts: z.array(serviceAlertSchema),
  /** The calls at which the vehicle starts another trip while passengers stay on board. */
  continuations: z
    .array(
      transitLineSchema.extend({
        stopSequence: z.int(),
        headsign: z.string(),
        spokenHeadsign: z.string().optional(),
      })
    )
    .optional(),
  timeZone: timeZoneSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const rideLegSchema = z.object({
  type: z.literal('ride'),
  /** The whole trip, so that the leg can start offline. */
  trip: tripSchema,
  fromStopSequence: z.int(),
  toStopSequence: z.int(),
  /** The time from the start of the preceding walk until the passenger is ready to board. */
  accessDurationSec: z.int().optional(),
  /** The straight-line distance to the boarding stop, when no streets are mapped there and so no walk leg leads to it. */
  unguidedAccessM: z.int().optional(),
  /** Present on a last ride that ends where no streets are mapped: the straight-line distance that remains. */
  unguidedEndM: z.int().optional(),
  /** The station entrance at which the preceding walk ends, when it has a name. */
  entranceName: z.string().optional(),
  /** The station exit at which the following walk starts, when it has a name. */
  exitName: z.string().optional(),
  /** The way to the boarding platform, from the entrance or the previous ride. Absent on the street. */
  accessPath: stationPathSchema.optional(),
  /** The way from the last platform to the exit. Absent on the street and before a change inside the station. */
  exitPath: stationPathSchema.optional(),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

export const transitAgencySchema = z.object({
  name: z.string(),
  url: z.string(),
});
export type TransitAgency = z.infer<typeof transitAgencySchema>;

export const transitAgenciesResponseSchema = z.object({
  agencies: z.array(transitAgencySchema),
  /** Absent where there is no agency. */
  timeZone: timeZoneSchema.optional(),
});
export type TransitAgenciesResponse = z.infer<
  typeof transitAgenciesResponseSchema
>;
