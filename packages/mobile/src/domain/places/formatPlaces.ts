import {
  capitalizeText,
  formatSpokenDistance,
  type FormatContext,
  type Place,
  type PlaceDetails,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { joinSentences } from '../speech/speechText';
import { getSpokenPlaceName } from '../transit/stops';
import { isOpenResult } from './openingStatus';
import type { ContactType } from './types';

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

/** Says which parts of an address the results do not match. Returns null when they match all. */
export function formatAddressNotice(
  {
    unmatchedHouseNumber: houseNumber,
    unmatchedLocality: text,
  }: Omit<PlaceSearchResponse, 'places'>,
  { t }: FormatContext
): string | null {
  return (
    joinSentences([
      text && t('navigate.search.unknownLocality', { text }),
      houseNumber && t('navigate.search.unknownHouseNumber', { houseNumber }),
    ]) || null
  );
}

/** Says what "open now" omitted, and how many of its results may be closed. */
export function formatOpenNowNotice(
  { hasClosedMatches, places }: PlaceSearchResponse,
  { t }: FormatContext
): string {
  const count = places.filter(place => !isOpenResult(place)).length;
  return joinSentences([
    hasClosedMatches && t('place.openNow.omitted'),
    count > 0 && t('place.openNow.unknownCount', { count }),
  ]);
}

/** Returns a phone number as it is mapped, and the host of a website. */
export function formatContact(type: ContactType, value: string): string {
  return type === 'phone'
    ? value
    : value.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*/, '');
}

export function formatEntrance({ entrance }: PlaceDetails, t: TFunction) {
  if (!entrance) return { title: t('place.entrance.none') };
  const { doorType, isMain, streetName } = entrance;
  return {
    title: streetName
      ? t('place.entrance.onStreet', { name: streetName })
      : t(`place.entrance.${isMain ? 'main' : 'other'}`),
    subtitle: doorType
      ? capitalizeText(t(`instructions.door.${doorType}`))
      : undefined,
  };
}
