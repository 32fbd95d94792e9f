// Features along a route. A null or absent value is not mapped.

import { z } from 'zod';
import { coordinatesSchema, sideSchema } from './primitives';

export const crossingControlSchema = z.enum([
  'audible_signal',
  'vibrating_signal',
  'signal',
  'marked',
  'unmarked',
  'unknown',
]);
export type CrossingControl = z.infer<typeof crossingControlSchema>;

export const SIGNAL_CONTROLS: readonly CrossingControl[] = [
  'audible_signal',
  'vibrating_signal',
  'signal',
];

export const doorTypeSchema = z.enum([
  'automatic',
  'revolving',
  'sliding',
  'hinged',
]);
export type DoorType = z.infer<typeof doorTypeSchema>;

const curbSchema = z.object({
  /** A cane cannot detect a flush curb. */
  height: z.enum(['flush', 'lowered', 'raised']).optional(),
  hasTactilePaving: z.boolean().optional(),
});
export type Curb = z.infer<typeof curbSchema>;

export const barrierTypeSchema = z.enum([
  'gate',
  'kissing_gate',
  'lift_gate',
  'cycle_barrier',
  'chain',
  'stile',
  'turnstile',
  'cattle_grid',
  'bollard',
  'block',
  'other',
]);
export type BarrierType = z.infer<typeof barrierTypeSchema>;

/** A continuous edge that a cane can follow. */
export const guideEdgeSchema = z.object({
  type: z.enum(['building', 'wall', 'fence', 'hedge', 'curb', 'grass']),
  side: sideSchema,
});
export type GuideEdge = z.infer<typeof guideEdgeSchema>;

const baseFeatureSchema = coordinatesSchema.extend({
  /** Distance along the route polyline to where the feature begins. For a crossing, that is the near curb. */
  offsetM: z.number(),
  /** English text derived from the structured fields. */
  note: z.string(),
});

/** A feature that continues for `lengthM` along the route. */
const sectionFeatureSchema = baseFeatureSchema.extend({ lengthM: z.number() });

export const featureSchema = z.discriminatedUnion('type', [
  baseFeatureSchema.extend({
    type: z.literal('crossing'),
    crossedWayType: z.enum(['road', 'service_road', 'rail', 'tram']),
    streetNames: z.array(z.string()),
    control: crossingControlSchema,
    /** True for a tertiary or larger road. */
    isMajorRoad: z.boolean().optional(),
    /** True when any signal is mapped nearby and no tag of the crossing denies a signal. It ranks routes and is never spoken. */
    isNearSignal: z.boolean().optional(),
    /** True when the junction has traffic lights and the crossing's own tags neither state nor deny a signal. */
    isAtSignalJunction: z.boolean().optional(),
    hasPushButton: z.boolean().optional(),
    isBusway: z.boolean().optional(),
    isSlipLane: z.boolean().optional(),
    /** The curbs of this stage. Between stages they are the edges of the island. */
    nearCurb: curbSchema.optional(),
    farCurb: curbSchema.optional(),
    /** The ends of this stage at which a cycleway is also crossed. */
    cyclewayPosition: z.enum(['near', 'far', 'both']).optional(),
    laneCount: z.int().optional(),
    /** The distance between two mapped curbs, or else the road's mapped width. */
    widthM: z.number().optional(),
    /** The walker's side that one-way traffic comes from. */
    trafficSide: sideSchema.optional(),
    /** True when bicycles may also ride against one-way traffic. */
    hasContraflowBicycles: z.boolean().optional(),
    /** Distance from the near curb to the far curb, estimated where they are not mapped. */
    lengthM: z.number(),
    hasTactilePaving: z.boolean().nullable(),
    hasIsland: z.boolean().nullable(),
    /** True when tram tracks run in the crossed road. */
    hasTramTracks: z.boolean().optional(),
    /** Position within a multi-stage crossing, counted from 1. */
    stageNumber: z.int(),
    stageCount: z.int(),
  }),
  baseFeatureSchema.extend({
    type: z.literal('intersection'),
    streetNames: z.array(z.string()),
  }),
  baseFeatureSchema.extend({
    type: z.literal('stairs'),
    /** In the direction of travel. */
    incline: z.enum(['up', 'down']).nullable(),
    stepCount: z.int().nullable(),
    hasHandrail: z.boolean().nullable(),
    isEscalator: z.boolean(),
  }),
  baseFeatureSchema.extend({ type: z.literal('elevator') }),
  baseFeatureSchema.extend({
    type: z.literal('entrance'),
    doorType: doorTypeSchema.nullable(),
  }),
  // A cycleway or a flush curb at a road crossing is a field of that crossing instead.
  baseFeatureSchema.extend({ type: z.literal('cycleway_crossing') }),
  baseFeatureSchema.extend({ type: z.literal('flush_curb') }),
  baseFeatureSchema.extend({
    type: z.literal('barrier'),
    barrierType: barrierTypeSchema,
  }),
  sectionFeatureSchema.extend({
    type: z.literal('shared_path'),
    /** True when walkers and cyclists have separate lanes throughout. */
    isSegregated: z.boolean(),
  }),
  sectionFeatureSchema.extend({
    type: z.literal('underpass'),
    /** True when it is inferred from a bridge overhead. `lengthM` is then an estimate. */
    isUnderBridge: z.boolean().optional(),
  }),
  sectionFeatureSchema.extend({ type: z.literal('bridge') }),
  sectionFeatureSchema.extend({
    type: z.literal('open_square'),
    guideEdge: guideEdgeSchema.nullable(),
  }),
  // Only `note` describes it. The app reads a type of a newer API as this one.
  baseFeatureSchema.extend({ type: z.literal('other') }),
]);
export type Feature = z.infer<typeof featureSchema>;
export type CrossingFeature = Extract<Feature, { type: 'crossing' }>;
export type StairsFeature = Extract<Feature, { type: 'stairs' }>;

export function hasSignal({ control }: CrossingFeature): boolean {
  return SIGNAL_CONTROLS.includes(control);
}

/** True for a major road with no signal mapped on the crossing or at its junction. */
export function isUnsignalizedMainRoad(crossing: CrossingFeature): boolean {
  return (
    crossing.isMajorRoad === true &&
    !hasSignal(crossing) &&
    !crossing.isAtSignalJunction
  );
}
