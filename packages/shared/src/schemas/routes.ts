import { z } from 'zod';
import { COMPASS_DIRECTIONS } from '../geo/directions';
import {
  crossingControlSchema,
  doorTypeSchema,
  featureSchema,
} from './features';
import { placeIdSchema } from './places';
import {
  coordinatesSchema,
  createTextSchema,
  sideSchema,
  timestampSchema,
} from './primitives';
import { routePreferencesSchema } from './settings';
import { departureTimeSchema, rideLegSchema, timeZoneSchema } from './transit';

/** Maximum straight-line distance between the endpoints of a walking route. */
export const MAX_WALKING_DISTANCE_M = 10_000;

export const maneuverSchema = z.enum([
  'straight',
  'left',
  'right',
  'slight_left',
  'slight_right',
  'u_turn',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

/** What a cane can find at a step point. */
export const landmarkSchema = z.enum([
  'corner',
  'crossing',
  'far_curb',
  'island',
  'stairs',
  'stairs_end',
  'junction',
  'path_end',
  'bend',
  'roundabout',
]);
export type Landmark = z.infer<typeof landmarkSchema>;

const wayDescriptionSchema = z.object({
  wayType: z.enum(['sidewalk', 'road', 'path', 'crossing', 'stairs']),
  name: z.string().nullable(),
  /** How the walked way relates to `name`: along a street, across it, through a park, or toward a landmark. */
  nameRelation: z.enum(['along', 'across', 'through', 'toward']),
  /** The walker's side that the road is on. Null when it is not mapped. */
  roadSide: sideSchema.nullable(),
});
export type WayDescription = z.infer<typeof wayDescriptionSchema>;

/** A maneuver at `lat`/`lon` and the walk after it. The first step is `straight` and the last is `arrive`. */
export const stepSchema = coordinatesSchema.extend({
  index: z.int(),
  /** English text derived from the structured fields. */
  instruction: z.string(),
  maneuver: maneuverSchema,
  /** Distance along the route polyline to the step point. */
  offsetM: z.number(),
  /** Distance from this step point to the next. */
  distanceM: z.int(),
  /** Direction of travel after the maneuver, clockwise from true north. */
  bearingDeg: z.number(),
  ...wayDescriptionSchema.shape,
  /** Later points of the step where the way is renamed or leaves the road, with no maneuver. */
  wayChanges: z
    .array(wayDescriptionSchema.extend({ offsetM: z.number() }))
    .optional(),
  /** The street whose corner is at the step point, if any. */
  cornerStreetName: z.string().nullable(),
  /** Present on a turn or a change of side. */
  landmark: landmarkSchema.optional(),
  /** Positive is to the right. Absent on the first and last steps. */
  turnAngleDeg: z.int().optional(),
  /** A street that is crossed right after the maneuver, before the walk along `name`. */
  crossedStreetName: z.string().optional(),
  /** Present when the maneuver is a change to the other side of the street, which lies on this side before it. */
  crossingSide: sideSchema.optional(),
  /** Present on a turn in a park: the offsets of the paths that branch off on the same side since the previous step. */
  passedBranchOffsetsM: z.array(z.number()).optional(),
  /** Features from this step point to the next, in order. */
  features: z.array(featureSchema),
});
export type Step = z.infer<typeof stepSchema>;

/** Returns the way that `step` follows at `offsetM` along the route. */
export function getWayAtOffset(step: Step, offsetM: number): WayDescription {
  const passedChanges = step.wayChanges?.filter(
    change => change.offsetM <= offsetM
  );
  return passedChanges?.pop() ?? step;
}

/** What the straight line to or from an end of a route passes through, the most dangerous first. */
export const obstacleSchema = z.enum([
  'water',
  'drop',
  'bridge_edge',
  'building',
  'wall',
  'fence',
  'hedge',
  'barrier',
]);
export type Obstacle = z.infer<typeof obstacleSchema>;

export function isFallHazard(obstacle: Obstacle): boolean {
  return ['water', 'drop', 'bridge_edge'].includes(obstacle);
}

/** Where a route ends when it does not end at a mapped building. */
export const arrivalSiteSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'outdoor',
      'approximate_address',
      'grounds',
      'park_entrance',
      'park',
      'water',
      'street',
      'roadside',
      'intersection',
      'neighborhood',
    ]),
  }),
  z.object({
    type: z.literal('corner'),
    direction: z.enum(COMPASS_DIRECTIONS),
    streetNames: z.array(z.string()),
  }),
]);
export type ArrivalSite = z.infer<typeof arrivalSiteSchema>;

/**
 * The entrance, or else the destination point, relative to the end of the polyline.
 * With an `obstacle` or a `site` other than `outdoor`, its coordinates are those of the end of the polyline.
 */
export const arrivalSchema = coordinatesSchema.extend({
  /** Null when it is straight ahead, at the end point, or behind water or a drop. */
  side: sideSchema.nullable(),
  distanceM: z.int(),
  isEntranceMapped: z.boolean(),
  doorType: doorTypeSchema.nullable(),
  site: arrivalSiteSchema.optional(),
  obstacle: obstacleSchema.optional(),
  /** Present when the mapped entrance is on another street than that of the address. */
  entranceStreetName: z.string().optional(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

/** True when nothing is to be walked beyond the polyline, where a road or water can lie. */
export function endsAtSite({
  site,
  obstacle,
}: Pick<Arrival, 'site' | 'obstacle'>): boolean {
  return (
    obstacle !== undefined || (site !== undefined && site.type !== 'outdoor')
  );
}

/** The cost model that produced a route. A re-route sends it back to get the same kind. */
export const routeProfileSchema = z.enum([
  'easiest_crossings',
  'shortest',
  'no_stairs',
  'fewest_turns',
]);
export type RouteProfile = z.infer<typeof routeProfileSchema>;

export const routeLabelSchema = z.enum([
  ...routeProfileSchema.options,
  'least_walking',
  'fastest',
  'no_changes',
  'fewest_changes',
  'earliest_arrival',
  'latest_departure',
  'recommended',
]);
export type RouteLabel = z.infer<typeof routeLabelSchema>;

export const walkingRouteSchema = z.object({
  id: z.string(),
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  destPlaceId: z.string().nullable(),
  durationSec: z.int(),
  /** Distance on foot. */
  distanceM: z.int(),
  /** Precision 6. It starts and ends on the walking network. */
  polyline: z.string(),
  steps: z.array(stepSchema),
  /** Lies between `origin` and the start of the polyline. */
  startObstacle: obstacleSchema.optional(),
  arrival: arrivalSchema,
  hasTransit: z.boolean(),
  crossingCount: z.int(),
  crossingCountByControl: z.record(crossingControlSchema, z.int()),
  stairsCount: z.int(),
  turnCount: z.int(),
  /** The name that the route follows farthest beyond the routes returned with it. */
  viaName: z.string().nullable(),
  profile: routeProfileSchema,
  /** What is true of this route among those returned with it, most important first. May be empty. */
  labels: z.array(routeLabelSchema),
});
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;

export const legSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('walk'), route: walkingRouteSchema }),
  rideLegSchema,
]);
export type Leg = z.infer<typeof legSchema>;

export const routeSchema = walkingRouteSchema.extend({
  /** Present when `hasTransit` is true. The other fields then cover all legs. */
  legs: z.array(legSchema).optional(),
  /** When to leave the origin. For a journey, it is the latest time that catches the first ride. */
  departAt: timestampSchema.optional(),
  arriveAt: timestampSchema.optional(),
  /** Present with `includeTransit` where the region has an agency. */
  timeZone: timeZoneSchema.optional(),
});
export type Route = z.infer<typeof routeSchema>;

/** The side of a street that the walker is known to be on, which GPS cannot measure. */
export const streetSideSchema = z.object({
  streetName: createTextSchema(300),
  /** Direction from the walker to the road's centerline. */
  bearingToRoadDeg: z.number().min(0).max(360),
});
export type StreetSide = z.infer<typeof streetSideSchema>;

export const routeRequestSchema = z
  .object({
    origin: coordinatesSchema,
    /** The place at `origin`. The route then starts at its entrance. */
    originPlaceId: placeIdSchema.nullish(),
    destPlaceId: placeIdSchema.nullish(),
    /** Used when `destPlaceId` is absent or no longer in the region. */
    destination: coordinatesSchema.optional(),
    includeTransit: z.boolean().default(false),
    departAt: departureTimeSchema.optional(),
    arriveBy: departureTimeSchema.optional(),
    preferences: routePreferencesSchema.prefault({}),
    /** Requests a single route of this kind instead of alternatives. */
    profile: routeProfileSchema.optional(),
    originSide: streetSideSchema.optional(),
  })
  .refine(request => request.destPlaceId ?? request.destination, {
    message: 'destPlaceId or destination is required',
  })
  .refine(request => !request.departAt || !request.arriveBy, {
    message: 'departAt and arriveBy are mutually exclusive',
  });
export type RouteRequest = z.input<typeof routeRequestSchema>;

export const routesResponseSchema = z.object({ routes: z.array(routeSchema) });
export type RoutesResponse = z.infer<typeof routesResponseSchema>;
