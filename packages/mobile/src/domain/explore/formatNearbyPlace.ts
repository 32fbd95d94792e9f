import {
  formatDirection,
  formatSpokenDistance,
  formatWrittenDistance,
  normalizeSearchText,
  type FormatContext,
} from '@shoreline/shared';
import type { NearbyPlace } from './nearbyPlaces';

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
  return [
    category,
    formatWrittenDistance(place.distanceM, context),
    direction,
  ].join(' · ');
}

/** Example: "Juniper Café, Café, 25 meters, 2 o'clock". */
export function formatSpokenNearbyPlace(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  return [
    place.name,
    category,
    formatSpokenDistance(place.distanceM, context),
    direction,
  ].join(', ');
}

/** Omits a category that the name already states, and the distance at brief verbosity. */
export function formatPlaceAnnouncement(
  place: NearbyPlace,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { category, direction } = formatParts(place, headingDeg, context);
  const parts = [
    place.name,
    !containsWords(place.name, category) && category,
    context.verbosity !== 'brief' &&
      formatSpokenDistance(place.distanceM, context),
    direction,
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}
