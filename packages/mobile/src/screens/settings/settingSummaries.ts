// The current values that the Settings rows show.

import {
  categoryGroupSchema,
  type CategoryGroup,
  type RoutePreferences,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { PERMISSION_NAMES } from '../../platform/permissions';
import { selectPermissionStatus } from '../../store/core/permissions/slice';
import type { RootState } from '../../store/types';

export function formatRoutePreferences(
  { avoidStairs, preferSignals, walkingPace }: RoutePreferences,
  t: TFunction
): string {
  const name = t(`settings.routePreferences.pace.names.${walkingPace}`);
  return [
    avoidStairs && t('settings.routePreferences.avoidStairs.title'),
    preferSignals && t('settings.routePreferences.preferSignals.title'),
    t('settings.routePreferences.pace.summary', { name }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatExploreCategories(
  groups: CategoryGroup[],
  t: TFunction
): string {
  if (groups.length === 0) return t('settings.exploreCategories.none');
  if (groups.length === categoryGroupSchema.options.length)
    return t('settings.exploreCategories.all');
  return groups.map(group => t(`categories.groups.${group}`)).join(', ');
}

export function formatMissingPermissions(
  state: RootState,
  t: TFunction
): string {
  const { length: count } = PERMISSION_NAMES.map(name =>
    selectPermissionStatus(state, name)
  ).filter(status => status !== 'granted' && status !== 'unsupported');
  return t('settings.permissions.missing', { count });
}
