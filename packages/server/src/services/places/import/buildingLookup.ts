import { least, range } from 'd3-array';
import type { ElementList } from '../../osm/ElementList';
import type { OsmGeometry, OsmTags } from '../../osm/types';
import { getBoundsAround } from '../../regions/boundingBox';
import { createBoundsSearch } from '../../regions/spatialIndex';
import {
  containsPoint,
  getAreaM2,
  listNodeIds,
  listPoints,
  resolveOutline,
  type MappedObject,
  type Outline,
} from './mappedObject';

export interface Building extends Outline {
  /** In the list of building elements. */
  index: number;
  tags: OsmTags;
  areaM2: number;
  /** The places inside the outline, and the building itself when it is a place. */
  places: MappedObject[];
  /** The same for objects that have a house number. */
  addresses: MappedObject[];
}

export type FindBuilding = (object: MappedObject) => Building | undefined;

/**
 * Assigns each of `occupants` to the smallest building that contains it. Only
 * a building with a place or a door adds facts to an address, so the others are omitted.
 */
export function createBuildingLookup(
  elements: ElementList,
  occupants: { places: MappedObject[]; addresses: Iterable<MappedObject> },
  isDoor: (nodeId: number) => boolean,
  geometry: OsmGeometry
): FindBuilding {
  const listOutlineNodeIds = (index: number) =>
    listNodeIds(elements.get(index, geometry), geometry);
  const getBounds = (nodeIds: number[]) =>
    getBoundsAround(listPoints(nodeIds, geometry), 0);

  const retainedBuildingByIndex = new Map<number, Building>();

  function resolveBuilding(index: number): Building {
    const retainedBuilding = retainedBuildingByIndex.get(index);
    if (retainedBuilding) return retainedBuilding;
    const element = elements.get(index, geometry);
    const { nodeIds, rings } = resolveOutline(element, geometry);
    const areaM2 = getAreaM2(rings);
    return {
      index,
      tags: element.tags,
      nodeIds,
      rings,
      areaM2,
      places: [],
      addresses: [],
    };
  }

  // A building with no node in the extract has empty bounds, which no search finds.
  const searchAllBuildings = createBoundsSearch(
    range(elements.length),
    index => {
      const nodeIds = listOutlineNodeIds(index);
      if (nodeIds.some(isDoor))
        retainedBuildingByIndex.set(index, resolveBuilding(index));
      return getBounds(nodeIds);
    }
  );

  function findContainer(object: MappedObject) {
    const objectAreaM2 = getAreaM2(object.rings);
    const containers = searchAllBuildings(getBoundsAround([object], 0))
      .map(resolveBuilding)
      .filter(
        building =>
          building.areaM2 >= objectAreaM2 && containsPoint(building, object)
      );
    return least(containers, ({ areaM2 }) => areaM2);
  }

  const buildingByOccupantId = {
    node: new Map<number, Building>(),
    way: new Map<number, Building>(),
    relation: new Map<number, Building>(),
  };
  for (const place of occupants.places) {
    const container = findContainer(place);
    if (!container) continue;
    container.places.push(place);
    buildingByOccupantId[place.type].set(place.id, container);
    retainedBuildingByIndex.set(container.index, container);
  }
  const searchRetainedBuildings = createBoundsSearch(
    [...retainedBuildingByIndex.keys()],
    index => getBounds(listOutlineNodeIds(index))
  );

  for (const address of occupants.addresses) {
    const bounds = getBoundsAround([address], 0);
    if (searchRetainedBuildings(bounds).length === 0) continue;
    const container = findContainer(address);
    const building = container && retainedBuildingByIndex.get(container.index);
    if (!building) continue;
    building.addresses.push(address);
    buildingByOccupantId[address.type].set(address.id, building);
  }
  return ({ type, id }) => buildingByOccupantId[type].get(id);
}
