import { getNameKey, type PlaceDetails } from '@shoreline/shared';
import type { StreetLocation } from '../routing/types';
import { describeTimeZone } from '../transit/describeTimeZone';
import { getSchedule, type LocalTime } from './openingSchedule';
import { toPlaceResult } from './placeEntries';
import type { PlaceEntry } from './types';

const MAX_CORNER_DISTANCE_M = 80;

export function selectEntrance({ entrances }: PlaceEntry) {
  return entrances.find(({ isMain }) => isMain) ?? entrances.at(0);
}

/** `location` is that of the entrance. It is used only on the street of the address, since the nearest street can be behind the building. */
export function toPlaceDetails(
  entry: PlaceEntry,
  location: StreetLocation | null,
  now: LocalTime
): PlaceDetails {
  const { distanceM, ...place } = toPlaceResult(entry, entry);
  const { openingHours, phone, site, website } = entry;
  const nearestStreetName = location?.streetName ?? '';
  const isOnAddressStreet =
    site?.type === 'building' &&
    site.streetNames.some(
      name => getNameKey(name) === getNameKey(nearestStreetName)
    );
  const crossStreet = location?.crossStreets.find(
    street => street.distanceM <= MAX_CORNER_DISTANCE_M
  );
  const entrance = selectEntrance(entry);
  const schedule = getSchedule(entry, now);
  return {
    ...place,
    phone,
    website,
    openingHours,
    schedule,
    timeZone: schedule && describeTimeZone(now.zoneName, now.epochMs / 1000),
    crossStreetName: isOnAddressStreet ? crossStreet?.name : undefined,
    entrance: entrance && {
      isMain: entrance.isMain,
      doorType: entrance.doorType,
      streetName: isOnAddressStreet ? nearestStreetName : undefined,
    },
  };
}
