import { z } from 'zod';
import { placeIdSchema, placeSchema } from '../schemas/places';
import { savedPlaceDetailsSchema, savedPlaceSchema } from './recordSchemas';
import { settingsPatchSchema } from './settingsPatch';

/** This many changes of the largest size fit in the API's 256 KiB body limit. */
export const MAX_SYNC_BATCH_SIZE = 25;

export const operationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('savePlace'),
    /** The id of a deleted record restores that record. */
    savedPlace: savedPlaceSchema.pick({
      id: true,
      place: true,
      label: true,
      note: true,
    }),
  }),
  z.object({
    type: z.literal('editPlace'),
    /** Unlike the record id, it is the same on two phones that each saved the place. */
    placeId: placeIdSchema,
    details: savedPlaceDetailsSchema.partial(),
  }),
  z.object({
    type: z.literal('deletePlace'),
    /** Unlike `placeId`, it cannot match a record that the phone has never seen. */
    savedPlaceId: savedPlaceSchema.shape.id,
  }),
  z.object({ type: z.literal('addRecent'), place: placeSchema }),
  z.object({ type: z.literal('changeSettings'), patch: settingsPatchSchema }),
]);
export type Operation = z.infer<typeof operationSchema>;

const changeSchema = z.object({
  /** The idempotency key. */
  id: z.uuid().toLowerCase(),
  operation: operationSchema,
});
export type Change = z.infer<typeof changeSchema>;

/** A change with the owner and time for the records that it writes. The server supplies its own. */
export interface AttributedChange extends Change {
  userId: string;
  changedAt: string;
}

export const syncRequestSchema = z.object({
  /** Oldest first. */
  changes: z.array(changeSchema).max(MAX_SYNC_BATCH_SIZE),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;
