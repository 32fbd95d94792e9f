import { z } from 'zod';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Parses a query parameter as a number. Unlike `z.coerce`, it rejects a blank value instead of reading 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber) {
  return z.string().trim().min(1).transform(Number).pipe(numberSchema);
}

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

/** Trimmed user text. PostgreSQL can store neither U+0000 nor an unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(
      /^[^\0\ud800-\udfff]*$/u,
      'must not contain U+0000 or an unpaired surrogate'
    );
}

export const timestampSchema = z.iso.datetime({ offset: true });

export const sideSchema = z.enum(['left', 'right']);
export type Side = z.infer<typeof sideSchema>;
