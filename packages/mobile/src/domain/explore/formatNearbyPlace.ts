import {
  formatDirection,
  formatSpokenDistance,
  formatWrittenDistance,
  GROUP_BY_CATEGORY,
  normalizeSearchText,
  type FormatContext,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { getSpokenPlaceName } from '../transit/stops';
import type { NearbyPlace } from './nearbyPlaces';

/** GPS error makes the direction of a nearer place arbitrary. */
export const MIN_DIRECTION_DISTANCE_M = 3;

function formatParts(
  place: NearbyPlace,
  headingDeg: number | null,
  { t }: FormatContext
) {
  return {
    category: t(`categories.names.${place.category}`),
    direction: formatDirection(place.bearingDeg, headingDeg, t),
  };
}

function listPositionParts(
  { distanceM }: NearbyPlace,
  measuredParts: string[],
  { t }: FormatContext
): string[] {
  return distanceM < MIN_DIRECTION_DISTANCE_M
    ? [t('explore.rightHere')]
    : measuredParts;
}

function containsWords(text: string, words: string): boolean {
  return ` ${normalizeSearchText(text)} `.includes(
    ` ${normalizeSearchText(words)} `
  );
}

/** The name for a list without categories. A stop keeps its own, because it is often named like a street. */
export function formatListedName(place: NearbyPlace, t: TFunction): string {
  const name = getSpokenPlaceName(place);
  const category = t(`categories.names.${place.category}`).toLowerCase();
  return GROUP_BY_CATEGORY[place.category] === 'transit' &&
    !containsWords(name, category)
    ? t('explore.namedStop', { name, category })
    : name;
}

/** Example: "Café · 25 m · 2 o'clock". A `label` replaces the category. */
export function formatNearbyPlaceDetails(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext,
  label?: string
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const distance = formatWrittenDistance(place.distanceM, context);
  // Non-breaking spaces keep each number on the line of its unit.
  const position = listPositionParts(place, [distance, direction], context).map(
    text => text.replace(' ', '\u00A0')
  );
  return [label ?? category, ...position].join(' · ');
}

/** Example: "Juniper Café, Café, 25 meters, 2 o'clock". */
export function formatSpokenNearbyPlace(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const distance = formatSpokenDistance(place.distanceM, context);
  const position = listPositionParts(place, [distance, direction], context);
  return [getSpokenPlaceName(place), category, ...position].join(', ');
}

/** Omits a category that is generic or that the name states, and the distance at brief verbosity. */
export function formatPlaceAnnouncement(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const position =
    context.verbosity === 'brief'
      ? [direction]
      : [formatSpokenDistance(place.distanceM, context), direction];
  const parts = [
    getSpokenPlaceName(place),
    place.category !== 'service' &&
      !containsWords(place.name, category) &&
      category,
    ...listPositionParts(place, position, context),
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}
