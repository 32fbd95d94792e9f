import { categoryGroupSchema, placeCategorySchema } from '@shoreline/shared';

const knownCategorySchema = placeCategorySchema.catch('building');

/** A `JSON.parse` reviver for the categories of a newer API, for which this build has no name or icon. */
export function reviveCategories(key: string, value: unknown): unknown {
  if (key === 'category') return knownCategorySchema.parse(value);
  if (key === 'exploreCategories' && Array.isArray(value))
    return value.filter(group => categoryGroupSchema.options.includes(group));
  return value;
}
