import { z } from 'zod';
import { placeIdSchema, placeSchema } from '../schemas/places';
import { createTextSchema, timestampSchema } from '../schemas/primitives';
import { accountSettingsSchema } from '../schemas/settings';

export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_RECENT_DESTINATION_COUNT = 20;
/** The app refuses a further save at this count. */
export const MAX_SAVED_PLACE_COUNT = 500;
/** Above the app's limit, so that two offline phones that each reach it lose nothing. */
export const MAX_MERGED_PLACE_COUNT = 2 * MAX_SAVED_PLACE_COUNT;
export const MAX_TOMBSTONE_COUNT = 20;
/** Per saved place. */
export const MAX_CONFLICT_COUNT = 6;

const placeRecordSchema = z.object({
  id: z.uuid().toLowerCase(),
  userId: z.uuid(),
  placeId: placeIdSchema,
  /** A copy, so that the record works offline and outlives a region import. */
  place: placeSchema,
});

/** The fields that the user edits. */
export const savedPlaceDetailsSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH).min(1),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
export type SavedPlaceDetails = z.infer<typeof savedPlaceDetailsSchema>;

/** A concurrent change that is kept until the user decides: a second label, a second note or an overruled deletion. */
export const conflictSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('label'),
    text: savedPlaceDetailsSchema.shape.label,
  }),
  z.object({
    type: z.literal('note'),
    text: savedPlaceDetailsSchema.shape.note,
  }),
  z.object({ type: z.literal('deletion'), text: z.literal('') }),
]);
export type SyncConflict = z.infer<typeof conflictSchema>;

export const savedPlaceSchema = placeRecordSchema.extend({
  ...savedPlaceDetailsSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** Omitted when there is none. */
  conflicts: z.array(conflictSchema).max(MAX_CONFLICT_COUNT).optional(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlacesResponseSchema = z.object({
  savedPlaces: z.array(savedPlaceSchema),
});

const recentDestinationSchema = placeRecordSchema.extend({
  usedAt: timestampSchema,
});
export type RecentDestination = z.infer<typeof recentDestinationSchema>;

/** Everything that follows an account from phone to phone. */
const accountSnapshotSchema = z.object({
  /** At most one record per `placeId`. Includes tombstones. */
  savedPlaces: z.array(savedPlaceSchema),
  /** Newest first. */
  recentDestinations: z.array(recentDestinationSchema),
  settings: accountSettingsSchema,
});
export type AccountSnapshot = z.infer<typeof accountSnapshotSchema>;

export const syncResponseSchema = accountSnapshotSchema.extend({
  /** The changes of the request that were not applied, because they exceed a limit. */
  rejectedChangeIds: z.array(z.uuid()),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
