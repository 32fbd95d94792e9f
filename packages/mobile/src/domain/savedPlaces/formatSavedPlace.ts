import {
  formatSpokenDistance,
  type FormatContext,
  type SavedPlace,
} from '@shoreline/shared';
import { COORDINATE_DECIMAL_COUNT } from './destinations';

const MAP_LINK_ZOOM_LEVEL = 19;

/** Example: "Home, 1.2 kilometers, Gate on the left". A null `distanceM` is omitted. */
export function formatSpokenSavedPlace(
  { label, note }: SavedPlace,
  distanceM: number | null,
  context: FormatContext
): string {
  return [
    label,
    distanceM !== null && formatSpokenDistance(distanceM, context),
    note,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the label, name, address and a map link. It omits the note, which can hold a door code. */
export function formatShareText({ label, place }: SavedPlace): string {
  const lat = place.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = place.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  const mapUrl = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${MAP_LINK_ZOOM_LEVEL}/${lat}/${lon}`;
  return [...new Set([label, place.name, place.address, mapUrl])]
    .filter(Boolean)
    .join('\n');
}
