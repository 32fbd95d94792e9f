import {
  formatSpokenDistance,
  type FormatContext,
  type Place,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import { getSpokenPlaceName } from '../transit/stops';

/** Returns the address of `place`, or an empty string when it only repeats the name. */
export function getDistinctAddress({ name, address }: Place): string {
  return address === name ? '' : address;
}

/** Example: "Market Drugs, Pharmacy, 410 meters, 5 Market Square". A null `distanceM` is omitted. */
export function formatSpokenPlace(
  place: Place,
  distanceM: number | null,
  context: FormatContext
): string {
  return [
    getSpokenPlaceName(place),
    context.t(`categories.names.${place.category}`),
    distanceM !== null && formatSpokenDistance(distanceM, context),
    getDistinctAddress(place),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns null unless the response offers a street in place of an unmapped house number. */
export function formatHouseNumberNotice(
  { unmatchedHouseNumber }: Pick<PlaceSearchResponse, 'unmatchedHouseNumber'>,
  { t }: FormatContext
): string | null {
  return (
    unmatchedHouseNumber &&
    t('navigate.search.unknownHouseNumber', {
      houseNumber: unmatchedHouseNumber,
    })
  );
}
