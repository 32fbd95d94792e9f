import { z } from 'zod';
import { placeIdSchema, placeSchema } from '../schemas/places';
import {
  conflictSchema,
  savedPlaceDetailsSchema,
  savedPlaceSchema,
} from './recordSchemas';
import { settingsPatchSchema } from './settingsPatch';

export const MAX_SYNC_BATCH_SIZE = 25;

const recordVersionSchema = savedPlaceSchema.pick({
  id: true,
  place: true,
  label: true,
  note: true,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** `base` is the version of the record that the user saw. A change without it applies unconditionally. */
export const operationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('savePlace'),
    /** The id of a deleted record restores that record. */
    savedPlace: recordVersionSchema,
  }),
  z.object({
    type: z.literal('editPlace'),
    /** Unlike the record id, it is the same on two phones that each saved the place. */
    placeId: placeIdSchema,
    details: savedPlaceDetailsSchema.partial(),
    base: recordVersionSchema.optional(),
  }),
  z.object({
    type: z.literal('deletePlace'),
    /** Unlike `placeId`, it cannot match a record that the phone has never seen. */
    savedPlaceId: savedPlaceSchema.shape.id,
    base: savedPlaceSchema
      .pick({ label: true, note: true, conflicts: true })
      .optional(),
  }),
  z.object({
    type: z.literal('dismissConflict'),
    placeId: placeIdSchema,
    conflict: conflictSchema,
  }),
  /** Replaces the record's copy of `place`, as when its address becomes known. */
  z.object({ type: z.literal('updatePlace'), place: placeSchema }),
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
