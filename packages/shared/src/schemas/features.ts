// Features along a route. Null means that the value is not mapped.

import { z } from 'zod';
import { coordinatesSchema } from './primitives';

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

const baseFeatureSchema = coordinatesSchema.extend({
  /** Distance along the route polyline to where the feature begins. For a crossing, that is the near curb. */
  offsetM: z.number(),
  /** English text derived from the structured fields. */
  note: z.string(),
});

export const featureSchema = z.discriminatedUnion('type', [
  baseFeatureSchema.extend({
    type: z.literal('crossing'),
    crossedWayType: z.enum(['road', 'service_road', 'rail', 'tram']),
    streetNames: z.array(z.string()),
    control: crossingControlSchema,
    /** True for a tertiary or larger road. */
    isMajorRoad: z.boolean().optional(),
    /** True when a signal is mapped at the junction, whatever the crossing's own tags say. It ranks routes and is never spoken. */
    isNearSignal: z.boolean().optional(),
    /** Distance from the near curb to the far curb. */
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
]);
export type Feature = z.infer<typeof featureSchema>;
export type CrossingFeature = Extract<Feature, { type: 'crossing' }>;
export type StairsFeature = Extract<Feature, { type: 'stairs' }>;
