// A patch names single preferences and categories, so that it never overwrites an unchanged value.

import { z } from 'zod';
import {
  categoryGroupSchema,
  type CategoryGroup,
} from '../schemas/placeCategories';
import {
  accountSettingsSchema,
  routePreferencesSchema,
  type AccountSettings,
  type RoutePreferences,
} from '../schemas/settings';

const { avoidStairs, preferSignals, walkingPace } =
  routePreferencesSchema.shape;

export const settingsPatchSchema = accountSettingsSchema
  .extend({
    // `unwrap` removes the defaults, which would fill in omitted preferences.
    routePreferences: z
      .object({
        avoidStairs: avoidStairs.unwrap(),
        preferSignals: preferSignals.unwrap(),
        walkingPace: walkingPace.unwrap(),
      } satisfies Record<keyof RoutePreferences, z.ZodType>)
      .partial(),
    exploreCategories: z.partialRecord(categoryGroupSchema, z.boolean()),
  })
  .partial();
export type SettingsPatch = z.infer<typeof settingsPatchSchema>;

/** Returns the fields of `next` that differ from `previous`, or undefined when none does. */
function pickChangedFields<Fields extends object>(
  previous: Partial<Fields>,
  next: Fields
): Partial<Fields> | undefined {
  const changedEntries = Object.entries(next).filter(
    ([name, value]) => value !== previous[name as keyof Fields]
  );
  return changedEntries.length > 0
    ? (Object.fromEntries(changedEntries) as Partial<Fields>)
    : undefined;
}

function toCategoryFlags(groups: CategoryGroup[]) {
  return Object.fromEntries(
    categoryGroupSchema.options.map(group => [group, groups.includes(group)])
  );
}

/** Returns undefined when `previous` and `next` are equal. */
export function createSettingsPatch(
  previous: AccountSettings,
  next: AccountSettings
): SettingsPatch | undefined {
  const { routePreferences, exploreCategories, ...previousScalars } = previous;
  return pickChangedFields<SettingsPatch>(previousScalars, {
    ...next,
    routePreferences: pickChangedFields(
      routePreferences,
      next.routePreferences
    ),
    exploreCategories: pickChangedFields(
      toCategoryFlags(exploreCategories),
      toCategoryFlags(next.exploreCategories)
    ),
  });
}

/** A nested value that the patch omits keeps its identity. */
export function applySettingsPatch(
  settings: AccountSettings,
  { routePreferences, exploreCategories, ...scalars }: SettingsPatch
): AccountSettings {
  const patchedSettings = { ...settings, ...scalars };
  if (routePreferences) {
    patchedSettings.routePreferences = {
      ...settings.routePreferences,
      ...routePreferences,
    };
  }
  if (exploreCategories) {
    patchedSettings.exploreCategories = categoryGroupSchema.options.filter(
      group =>
        exploreCategories[group] ?? settings.exploreCategories.includes(group)
    );
  }
  return patchedSettings;
}
