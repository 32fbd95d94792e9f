// The way through a station, and the surroundings of a stop on the street.
// An optional field is absent when the data does not state it.

import { z } from 'zod';
import { sideSchema } from './primitives';

const stationStepSchema = z.object({
  type: z.enum([
    'walkway',
    'ramp',
    'stairs',
    'moving_walkway',
    'escalator',
    'elevator',
    'fare_gate',
    'exit_gate',
  ]),
  distanceM: z.number().optional(),
  direction: z.enum(['up', 'down']).optional(),
  stairCount: z.int().optional(),
  /** The level at which an elevator is left. */
  levelName: z.string().optional(),
  sign: z.string().optional(),
  endsOnPlatform: z.boolean().optional(),
  /** The header of an alert about an elevator or escalator of the platform, which can be this one. */
  outageHeader: z.string().optional(),
});
export type StationStep = z.infer<typeof stationStepSchema>;

/** True for the steps that `avoidStairs` excludes. */
export function isStairway({ type }: StationStep): boolean {
  return type === 'stairs' || type === 'escalator';
}

export const stationPathSchema = z.object({
  type: z.enum(['enter', 'change', 'leave']),
  /** The station in which the path starts. */
  station: z.object({ name: z.string(), spokenName: z.string().optional() }),
  /** The `stopId` of the ride's platform. The steps do not apply once the call has another. */
  platformId: z.string(),
  /** Empty when the station is not mapped. */
  steps: z.array(stationStepSchema),
  durationSec: z.int(),
});
export type StationPath = z.infer<typeof stationPathSchema>;

export function isPathMapped(path: StationPath | undefined): boolean {
  return path !== undefined && path.steps.length > 0;
}

export const stopFactsSchema = z
  .object({
    /** The `stop_code` that riders see. */
    code: z.string(),
    hasShelter: z.boolean(),
    hasPole: z.boolean(),
    hasBench: z.boolean(),
    hasTactilePaving: z.boolean(),
    /** The direction in which buses travel at the stop. */
    travelBearingDeg: z.int(),
    /** The side of a bus on which the stop lies. */
    curbSide: sideSchema,
  })
  .partial();
export type StopFacts = z.infer<typeof stopFactsSchema>;
