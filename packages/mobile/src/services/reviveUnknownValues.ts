import {
  arrivalSiteSchema,
  barrierTypeSchema,
  categoryGroupSchema,
  featureSchema,
  obstacleSchema,
  placeCategorySchema,
  routeLabelSchema,
} from '@shoreline/shared';

const FEATURE_TYPES = featureSchema.options.map(
  ({ shape }) => shape.type.value
);
const knownCategorySchema = placeCategorySchema.catch('building');
const knownBarrierTypeSchema = barrierTypeSchema.catch('other');
const knownObstacleSchema = obstacleSchema.catch('barrier');

/** A `JSON.parse` reviver for the enum values of a newer API, for which this build has no wording or icon. */
export function reviveUnknownValues(key: string, value: unknown): unknown {
  if (key === 'category') return knownCategorySchema.parse(value);
  if (key === 'barrierType') return knownBarrierTypeSchema.parse(value);
  if (key === 'obstacle' || key === 'startObstacle')
    return knownObstacleSchema.parse(value);
  if (key === 'site') return arrivalSiteSchema.safeParse(value).data;
  if (!Array.isArray(value)) return value;
  if (key === 'exploreCategories')
    return value.filter(group => categoryGroupSchema.options.includes(group));
  if (key === 'labels')
    return value.filter(label => routeLabelSchema.options.includes(label));
  if (key === 'features')
    return value.map(feature =>
      FEATURE_TYPES.includes(feature.type)
        ? feature
        : { ...feature, type: 'other' }
    );
  return value;
}
