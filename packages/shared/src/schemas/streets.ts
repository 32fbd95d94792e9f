import { z } from 'zod';
import { coordinatesSchema } from './primitives';

/** A street as it leaves an intersection. The carriageways of a divided street are one arm. */
const intersectionArmSchema = z.object({
  name: z.string().nullable(),
  bearingDeg: z.int(),
});
export type IntersectionArm = z.infer<typeof intersectionArmSchema>;

const intersectionSchema = coordinatesSchema.extend({
  /** The estimated distance from the center to the farthest curb. */
  radiusM: z.int(),
  arms: z.array(intersectionArmSchema),
  isRoundabout: z.boolean(),
  /** False means only that none are mapped. */
  hasTrafficLights: z.boolean(),
});
export type Intersection = z.infer<typeof intersectionSchema>;

/** An index into `intersections` and one into its `arms`, as a pair to keep a stored area small. Null at a dead end. */
const blockEndSchema = z.tuple([z.int(), z.int()]).nullable();
export type BlockEnd = z.infer<typeof blockEndSchema>;

/** The centerline of a street from one intersection to the next. */
const streetBlockSchema = z.object({
  /** Null when the block has no name, or several. */
  name: z.string().nullable(),
  polyline: z.string(),
  widthM: z.int(),
  start: blockEndSchema,
  end: blockEndSchema,
});
export type StreetBlock = z.infer<typeof streetBlockSchema>;

export const streetMapSchema = z.object({
  intersections: z.array(intersectionSchema),
  /** The mapped pedestrian crossings. The only arm of each is the street that it crosses. */
  crossings: z.array(intersectionSchema).optional(),
  blocks: z.array(streetBlockSchema),
});
export type StreetMap = z.infer<typeof streetMapSchema>;
