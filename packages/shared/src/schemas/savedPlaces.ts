import { z } from 'zod';
import { placeIdSchema, placeSchema } from './places';
import { createTextSchema, timestampSchema } from './primitives';

export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_RECENT_DESTINATION_COUNT = 20;

export const savedPlaceSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  placeId: placeIdSchema,
  /** A copy, so that the record works offline and outlives a region import. */
  place: placeSchema,
  label: createTextSchema(MAX_LABEL_LENGTH).min(1),
  note: createTextSchema(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
