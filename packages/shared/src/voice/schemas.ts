import { z } from 'zod';
import {
  categoryGroupSchema,
  placeCategorySchema,
} from '../schemas/placeCategories';
import { createTextSchema } from '../schemas/primitives';
import { routeLabelSchema } from '../schemas/routes';
import { transitModeSchema } from '../schemas/transit';

/** More than can be said within the 15 s cap on an utterance. */
export const MAX_TRANSCRIPT_LENGTH = 500;

export const voiceIntentSchema = z.enum([
  'navigate_to',
  'where_am_i',
  'nearby',
  'next_departure',
  'repeat',
  'stop',
  'unknown',

  'yes',
  'no',
  'choose',
  'next_result',
  'dismiss',
  'help',
  'open_screen',

  'compare_routes',
  'start_route',
  'describe_route',
  'read_steps',
  'pause',
  'resume',
  'how_far',
  'whats_next',
  'other_side',
  'describe_entrance',

  'other_direction',
  'follow_departure',
  'stops_left',
  'on_board',
  'later_vehicle',
  'got_off',
  'missed_ride',

  'describe_place',
  'save_place',
  'list_saved_places',
  'list_recent_places',
  'rename_place',
  'annotate_place',
  'delete_place',
  'share_place',
  'undo',

  'cane_status',
  'pair_cane',
  'unpair_cane',
  'test_vibration',
  'set_cane_strength',
  'set_cane_sensitivity',
  'set_cane_standby',

  'set_explore',
  'set_explore_categories',

  'set_speech_rate',
  'set_verbosity',
  'set_units',
  'set_speech_channel',
  'set_appearance',
  'set_avoid_stairs',
  'set_prefer_signals',
  'set_walking_pace',
]);
export type VoiceIntent = z.infer<typeof voiceIntentSchema>;

export const voiceScreenSchema = z.enum([
  'home',
  'search',
  'explore',
  'transit',
  'saved',
  'settings',
  'journey',
  'cane',
  'route_preferences',
  'explore_categories',
  'permissions',
  'subscription',
  'account',
  'delete_account',
  'help',
  'about',
  'previous',
]);
export type VoiceScreen = z.infer<typeof voiceScreenSchema>;

/** Text slots are normalized, except `label` and `note`, which keep the transcript's spelling. */
export const voiceSlotsSchema = z
  .object({
    /** The place that the command is about. It is absent for "it" and "there", and is "here" for the user's location. */
    destination: z.string(),
    /** What `nearby` looks for. */
    query: z.string(),
    /** Set when the whole of `destination` or `query` names a category. */
    category: placeCategorySchema,
    isNearest: z.boolean(),
    line: z.string(),
    /** `train` is any rail vehicle, and `rail` excludes subways and trams. */
    mode: z.enum([...transitModeSchema.options, 'rail', 'transit', 'walk']),
    /** Where to board for `next_departure`, and where to alight for `follow_departure`. */
    stop: z.string(),
    /** A 1-based position in the last list. -1 is its last item. */
    ordinal: z.int(),
    routeLabel: routeLabelSchema,
    label: z.string(),
    note: z.string(),
    /**
     * For a setting: its new value, or `increase`, `decrease`, `minimum` or `maximum`.
     * For `stop`: `journey` when the journey is named. For `navigate_to`: `new` when the destination
     * is left open. For `whats_next`: `crossing` when the user asks whether to cross.
     */
    value: z.string(),
    groups: z.array(categoryGroupSchema),
    screen: voiceScreenSchema,
  })
  .partial();
export type VoiceSlots = z.infer<typeof voiceSlotsSchema>;

export const voiceCommandSchema = z.object({
  intent: voiceIntentSchema,
  slots: voiceSlotsSchema,
});
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;

export const resolveVoiceRequestSchema = z.object({
  transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH),
});
