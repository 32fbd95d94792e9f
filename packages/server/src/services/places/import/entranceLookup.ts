// Selects the mapped entrances of a destination. An entrance whose ownership is
// ambiguous is omitted, because the user cannot verify an incorrect one.

import { getDistanceM } from '@shoreline/shared';
import type { Entrance } from '../../../db/tables/places';
import { appendValue } from '../../../multimap';
import { listTagValues, parseDoorType } from '../../osm/tagValues';
import type { OsmNode, OsmRelation, OsmTags } from '../../osm/types';
import { findNearestPoint } from '../../regions/spatialIndex';
import { parseFootAccess } from '../../routing/import/accessTags';
import { isOneOf } from '../../routing/import/commonTags';
import type { Building, FindBuilding } from './buildingLookup';
import { getObjectId, type MappedObject } from './mappedObject';

/** The only place in a building up to this size is taken to occupy its ground floor. */
const MAX_SINGLE_TENANT_AREA_M2 = 400;
const MAX_SHOP_DOOR_DISTANCE_M = 12;

const GENERAL_DOOR_KINDS = ['yes', 'main', 'secondary', 'entrance'];
const SHOP_DOOR_KINDS = ['shop', 'restaurant'];
const RESIDENT_DOOR_KINDS = ['home', 'staircase'];
const STATION_DOOR_KINDS = ['subway_entrance', 'train_station_entrance'];

export function isPublicEntrance(tags: OsmTags): boolean {
  const isEntrance = tags.entrance
    ? [
        ...GENERAL_DOOR_KINDS,
        ...SHOP_DOOR_KINDS,
        ...RESIDENT_DOOR_KINDS,
      ].includes(tags.entrance)
    : isOneOf(tags.railway, STATION_DOOR_KINDS);
  return (
    isEntrance && isAtStreetLevel(tags) && parseFootAccess(tags) !== 'denied'
  );
}

function isAtStreetLevel(tags: OsmTags): boolean {
  return !tags.level || listTagValues(tags, ['level']).includes('0');
}

function isShopDoor({ tags }: OsmNode): boolean {
  return isOneOf(tags.entrance, SHOP_DOOR_KINDS);
}

/** Excludes residents' doors, and a door that is itself mapped as a business. */
function canServeAnyPlace({ tags }: OsmNode): boolean {
  return (
    !isOneOf(tags.entrance, RESIDENT_DOOR_KINDS) && !tags.shop && !tags.amenity
  );
}

function hasOtherHouseNumber(
  { tags }: { tags: OsmTags },
  object: MappedObject
): boolean {
  const houseNumbers = [tags, object.tags].map(
    ({ 'addr:housenumber': houseNumber }) => houseNumber
  );
  return houseNumbers.every(Boolean) && houseNumbers[0] !== houseNumbers[1];
}

function toEntrance({ lat, lon, tags }: OsmNode): Entrance {
  return {
    lat,
    lon,
    isMain: tags.entrance === 'main',
    doorType: parseDoorType(tags),
  };
}

function occupiesBuilding(place: MappedObject, building: Building): boolean {
  if (place.tags.name && place.tags.name === building.tags.name) return true;
  const isSingleUse =
    building.areaM2 <= MAX_SINGLE_TENANT_AREA_M2 ||
    building.tags.building === 'supermarket';
  return (
    isSingleUse && building.places.length === 1 && place.tags.amenity !== 'atm'
  );
}

/** Selects from a building's `doors` those of `place`, which is inside it. */
function selectTenantDoors(
  place: MappedObject,
  building: Building,
  doors: OsmNode[]
): OsmNode[] {
  const namedDoors = doors.filter(
    ({ tags }) => tags.name && tags.name === place.tags.name
  );
  if (namedDoors.length > 0) return namedDoors;
  if (occupiesBuilding(place, building)) return doors;
  if (!isAtStreetLevel(place.tags)) return [];
  const tenants = building.places.filter(
    ({ tags }) => !tags.building && isAtStreetLevel(tags)
  );
  return doors.filter(
    door =>
      isShopDoor(door) &&
      getDistanceM(door, place) <= MAX_SHOP_DOOR_DISTANCE_M &&
      findNearestPoint(tenants, door) === place
  );
}

export function createEntranceLookup(
  doorByNodeId: Map<number, OsmNode>,
  stopAreas: OsmRelation[],
  findBuilding: FindBuilding
) {
  const stopAreasByMemberId = new Map<string, OsmRelation[]>();
  for (const stopArea of stopAreas) {
    for (const member of stopArea.members) {
      appendValue(stopAreasByMemberId, getObjectId(member), stopArea);
    }
  }

  function listDoors(nodeIds: number[]): OsmNode[] {
    return nodeIds
      .map(id => doorByNodeId.get(id))
      .filter(door => door !== undefined)
      .filter((door, index, doors) => doors.indexOf(door) === index);
  }

  function listStationDoors(place: MappedObject): OsmNode[] {
    if (place.tags.railway !== 'station') return [];
    const members = (stopAreasByMemberId.get(getObjectId(place)) ?? []).flatMap(
      stopArea => stopArea.members
    );
    return listDoors(
      members.filter(({ type }) => type === 'node').map(member => member.id)
    );
  }

  function listPlaceDoors(place: MappedObject): OsmNode[] {
    if (place.tags.entrance) return listDoors(place.nodeIds);
    if (place.tags.highway === 'bus_stop') return [];
    const stationDoors = listStationDoors(place);
    const building = findBuilding(place);
    const hasOtherTenants = building && building.places.length > 1;
    const outlineDoors = listDoors(place.nodeIds).filter(
      door =>
        canServeAnyPlace(door) &&
        !(place.tags.building && hasOtherTenants && isShopDoor(door))
    );
    const ownDoors = [...new Set([...stationDoors, ...outlineDoors])];
    if (ownDoors.length > 0 || !building) return ownDoors;
    const buildingDoors = listDoors(building.nodeIds).filter(
      door => canServeAnyPlace(door) && !hasOtherHouseNumber(door, place)
    );
    return selectTenantDoors(place, building, buildingDoors);
  }

  function listAddressDoors(address: MappedObject): OsmNode[] {
    const building = findBuilding(address);
    const isOnlyAddress = building?.addresses.every(
      other => !hasOtherHouseNumber(other, address)
    );
    const { nodeIds } = building && isOnlyAddress ? building : address;
    return listDoors(nodeIds).filter(
      door => !isShopDoor(door) && !hasOtherHouseNumber(door, address)
    );
  }

  return {
    listPlaceEntrances: (place: MappedObject) =>
      listPlaceDoors(place).map(toEntrance),
    listAddressEntrances: (address: MappedObject) =>
      listAddressDoors(address).map(toEntrance),
  };
}
