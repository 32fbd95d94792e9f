import {
  formatDirection,
  formatSpokenDistance,
  formatWrittenDistance,
  normalizeSearchText,
  type FormatContext,
} from '@shoreline/shared';
import { getSpokenPlaceName } from '../transit/stops';
import type { NearbyPlace } from './nearbyPlaces';

/** GPS error makes the direction of a nearer place arbitrary. */
const MIN_DIRECTION_DISTANCE_M = 3;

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

function containsWords(text: string, words: string): boolean {
  return ` ${normalizeSearchText(text)} `.includes(
    ` ${normalizeSearchText(words)} `
  );
}

/** Example: "Café · 25 m · 2 o'clock". */
export function formatNearbyPlaceDetails(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const distance = formatWrittenDistance(place.distanceM, context);
  // Non-breaking spaces keep each number on the line of its unit.
  const position = [distance, direction].map(text =>
    text.replace(' ', '\u00A0')
  );
  return [category, ...position].join(' · ');
}

/** Example: "Juniper Café, Café, 25 meters, 2 o'clock". */
export function formatSpokenNearbyPlace(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const position =
    place.distanceM < MIN_DIRECTION_DISTANCE_M
      ? [context.t('explore.rightHere')]
      : [formatSpokenDistance(place.distanceM, context), direction];
  return [getSpokenPlaceName(place), category, ...position].join(', ');
}

/** Omits a category that is generic or that the name states, and the distance at brief verbosity. */
export function formatPlaceAnnouncement(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const parts = [
    getSpokenPlaceName(place),
    place.category !== 'service' &&
      !containsWords(place.name, category) &&
      category,
    context.verbosity !== 'brief' &&
      formatSpokenDistance(place.distanceM, context),
    direction,
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}
