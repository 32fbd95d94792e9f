import type { Coordinates } from '@shoreline/shared';
import type { OsmGeometry } from '../../osm/types';
import { createRadiusSearch } from '../../regions/spatialIndex';
import { createBuildingLookup } from './buildingLookup';
import { createEntranceLookup } from './entranceLookup';
import type { MappedObject, ObjectList } from './mappedObject';
import type { PlaceElements } from './placeElements';
import { cleanName } from './placeNames';
import { createAddressReader } from './streetAddress';

const LOCALITY_RADIUS_M = 400;
/** A grid cell of about 200 m. */
const LOCALITY_CELLS_PER_DEGREE = 500;

function getCellId({ lat, lon }: Coordinates): number {
  const row = Math.round(lat * LOCALITY_CELLS_PER_DEGREE);
  const column = Math.round(lon * LOCALITY_CELLS_PER_DEGREE);
  return row * 360 * LOCALITY_CELLS_PER_DEGREE + column;
}

/** Returns a lookup of the `addr:city` of nearby addresses, of which it keeps one for each grid cell. */
function createLocalityLookup(addresses: ObjectList) {
  const addressByCell = new Map<number, MappedObject>();
  for (const address of addresses) {
    if (address.tags['addr:city'])
      addressByCell.set(getCellId(address), address);
  }
  const searchAddresses = createRadiusSearch([...addressByCell.values()]);
  function findNearbyCity(point: Coordinates): string | undefined {
    const address =
      addressByCell.get(getCellId(point)) ??
      searchAddresses(point, LOCALITY_RADIUS_M).at(0);
    return address?.tags['addr:city'];
  }
  return (object: MappedObject) =>
    cleanName(object.tags['addr:city'] ?? findNearbyCity(object) ?? '');
}

/** Returns lookups of the facts about an object that come from the objects around it. */
export function createPlaceLookups(
  elements: PlaceElements,
  objects: { places: MappedObject[]; addresses: ObjectList },
  geometry: OsmGeometry
) {
  const doorByNodeId = new Map(elements.doors.map(door => [door.id, door]));
  const findBuilding = createBuildingLookup(
    elements.buildings,
    objects,
    nodeId => doorByNodeId.has(nodeId),
    geometry
  );
  return {
    findBuilding,
    findLocality: createLocalityLookup(objects.addresses),
    ...createAddressReader(objects.addresses, elements.streetRelations),
    ...createEntranceLookup(doorByNodeId, elements.stopAreas, findBuilding),
  };
}

export type PlaceLookups = ReturnType<typeof createPlaceLookups>;
