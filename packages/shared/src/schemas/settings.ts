import { z } from 'zod';
import { categoryGroupSchema } from './placeCategories';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

export const verbositySchema = z.enum(['brief', 'normal', 'detailed']);
export type Verbosity = z.infer<typeof verbositySchema>;

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const walkingPaceSchema = z.enum(['slow', 'normal', 'fast']);
export type WalkingPace = z.infer<typeof walkingPaceSchema>;

export const WALKING_SPEED_MPS: Record<WalkingPace, number> = {
  slow: 0.8,
  normal: 1.15,
  fast: 1.45,
};

export const routePreferencesSchema = z.object({
  avoidStairs: z.boolean().default(false),
  preferSignals: z.boolean().default(true),
  walkingPace: walkingPaceSchema.default('normal'),
});
export type RoutePreferences = z.infer<typeof routePreferencesSchema>;

/** The settings that follow an account from phone to phone. */
export const accountSettingsSchema = z.object({
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  verbosity: verbositySchema,
  units: unitsSchema,
  routePreferences: routePreferencesSchema,
  exploreCategories: z
    .array(categoryGroupSchema)
    .max(categoryGroupSchema.options.length),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

const IMPERIAL_LOCALE_PATTERN = /[-_](US|LR|MM)\b/i;

export function getDefaultAccountSettings(locale: string): AccountSettings {
  return {
    speechRate: 1,
    verbosity: 'normal',
    units: IMPERIAL_LOCALE_PATTERN.test(locale) ? 'imperial' : 'metric',
    routePreferences: routePreferencesSchema.parse({}),
    exploreCategories: [...categoryGroupSchema.options],
  };
}
