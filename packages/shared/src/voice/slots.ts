import { z } from 'zod';
import {
  categoryGroupSchema,
  placeCategorySchema,
} from '../schemas/placeCategories';
import { routeLabelSchema } from '../schemas/routes';
import { transitModeSchema } from '../schemas/transit';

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

/** Text slots are normalized, except `label`, `note`, `remark` and `suggestion`. */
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
    /** Three conditions on a place: "cheapest", "2 miles", "outdoor seating". */
    ranking: z.string(),
    radius: z.string(),
    requirement: z.string(),
    /** The person to share with. */
    recipient: z.string(),
    privateVehicle: z.string(),
    /** Words that were not understood, in a request that otherwise was. */
    remark: z.string(),
    /** The sentence that the command was parsed from, when that is not the transcript. */
    suggestion: z.string(),
  })
  .partial();
export type VoiceSlots = z.infer<typeof voiceSlotsSchema>;
export type VoiceSlotName = keyof VoiceSlots;
