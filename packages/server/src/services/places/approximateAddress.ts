// An address with an estimated position. It has no row, so its id holds all of its data.

import {
  coordinatesSchema,
  normalizeSearchText,
  type Coordinates,
} from '@shoreline/shared';
import { createEntry } from './placeEntries';
import type { PlaceEntry } from './types';

const ID_PATTERN =
  /^approximate:(?<lat>[-\d.]+),(?<lon>[-\d.]+):(?<order>first|last):(?<number>\d+):(?<street>.+)$/;
/** Keeps the id within the length limit of `Place.id`. */
const MAX_STREET_NAME_LENGTH = 140;

interface ApproximateAddress extends Coordinates {
  number: number;
  street: string;
  isNumberFirst: boolean;
}

/** The name has the qualifier, so that every screen, announcement and shared message states it. */
export function createApproximateEntry(
  address: ApproximateAddress,
  locality: string
): PlaceEntry {
  const { number, isNumberFirst } = address;
  const [lat, lon] = [address.lat, address.lon].map(value => value.toFixed(6));
  const street = address.street.slice(0, MAX_STREET_NAME_LENGTH);
  const text = isNumberFirst ? `${number} ${street}` : `${street} ${number}`;
  const order = isNumberFirst ? 'first' : 'last';
  const place = {
    id: `approximate:${lat},${lon}:${order}:${number}:${street}`,
    providerPlaceId: '',
    name: `${text} (approximate)`,
    category: 'address' as const,
    lat: Number(lat),
    lon: Number(lon),
    address: locality,
  };
  return {
    ...createEntry(place),
    locality: normalizeSearchText(locality),
    site: {
      type: 'approximate_address',
      streetNames: [street],
      outlinePolylines: [],
    },
  };
}

/** Returns null unless `placeId` is from createApproximateEntry. */
export function parseApproximateId(placeId: string): PlaceEntry | null {
  const groups = ID_PATTERN.exec(placeId)?.groups;
  if (!groups) return null;
  const { data: position } = coordinatesSchema.safeParse({
    lat: Number(groups.lat),
    lon: Number(groups.lon),
  });
  if (!position) return null;
  return createApproximateEntry(
    {
      ...position,
      number: Number(groups.number),
      street: groups.street,
      isNumberFirst: groups.order === 'first',
    },
    ''
  );
}
