import { createQueryNumberSchema } from '@shoreline/shared';
import { z } from 'zod';

const numberSchema = createQueryNumberSchema(z.number());

/** The query parameters of the preview's URL. */
export const launchOptionsSchema = z.object({
  os: z.enum(['ios', 'android']).default('ios'),
  locale: z.string().optional(),
  /** Simulated seconds per real second. 0 stops the clock. */
  speed: numberSchema.default(1),
  nowMs: numberSchema.optional(),
  lat: numberSchema.optional(),
  lon: numberSchema.optional(),
  /** `plain` is the map of a phone build without a Maps key. */
  map: z.enum(['streets', 'plain']).default('streets'),
  /** The status of every permission on a fresh install. */
  permissionStatus: z.enum(['granted', 'denied', 'blocked']).default('denied'),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;
