import { z } from 'zod';
import {
  categoryGroupSchema,
  placeCategorySchema,
} from '../schemas/placeCategories';
import { coordinatesSchema, createTextSchema } from '../schemas/primitives';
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
  'refine',
  'spell',
  'dismiss',
  'help',
  'open_screen',
  'subscription_status',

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
  'describe_crossing',
  'describe_intersection',
  'next_intersection',
  'arrived',
  'not_arrived',

  'other_direction',
  'list_lines',
  'follow_departure',
  'stops_left',
  'describe_ride',
  'on_board',
  'not_on_board',
  'at_stop',
  'later_vehicle',
  'got_off',
  'missed_ride',
  'describe_stop',

  'next_step',
  'previous_step',
  'end_station_steps',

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
  'set_voice',
  'set_headset',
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

export const CARDINAL_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

/** Text slots are normalized, except `label`, `note` and `remark`. */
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
    /** The boarding stop for `next_departure`. For a ride, the stop that the command is about. */
    stop: z.string(),
    isLastStop: z.boolean(),
    /** A 1-based position in the last list. -1 is its last item. */
    ordinal: z.int(),
    routeLabel: routeLabelSchema,
    label: z.string(),
    note: z.string(),
    /** The new value of a setting, or the variant of the intent that its templates name. */
    value: z.string(),
    groups: z.array(categoryGroupSchema),
    screen: voiceScreenSchema,

    origin: z.string(),
    /** The place at the center of a search. */
    near: z.string(),
    /** `HH:MM`. With `isTimeAmbiguous`, it can also mean 12 hours later. */
    time: z.string(),
    isTimeAmbiguous: z.boolean(),
    isArrivalTime: z.boolean(),
    delayMinutes: z.int(),
    /** 0 is today. */
    dayOffset: z.int(),
    /** 0 is Sunday. */
    weekday: z.int(),
    dayPeriod: z.enum(['morning', 'afternoon', 'evening']),
    departureOrder: z.enum(['first', 'last']),
    direction: z.enum([...CARDINAL_DIRECTIONS, 'inbound', 'outbound']),
    isOpenNow: z.boolean(),
    detail: z.enum(['hours', 'phone', 'website']),
    /** Examples: "best", "cheapest". */
    ranking: z.string(),
    /** Example: "2 miles". */
    radius: z.string(),
    /** A condition on a place, such as "outdoor seating". */
    requirement: z.string(),
    /** The person to share with. */
    recipient: z.string(),
    privateVehicle: z.string(),
    /** Words that were not understood, in a request that otherwise was. */
    remark: z.string(),
  })
  .partial();
export type VoiceSlots = z.infer<typeof voiceSlotsSchema>;
export type VoiceSlotName = keyof VoiceSlots;

export const voiceCommandSchema = z.object({
  intent: voiceIntentSchema,
  slots: voiceSlotsSchema,
});
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;

export const resolveVoiceRequestSchema = z.object({
  transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH),
  position: coordinatesSchema.optional(),
});
