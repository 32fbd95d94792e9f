import type { OsmElement, OsmGeometry, OsmTags } from '../../osm/types';
import { getBoundsAround } from '../../regions/boundingBox';
import { createBoundsSearch } from '../../regions/spatialIndex';
import {
  containsPoint,
  getAreaM2,
  listNodeIdSequences,
  listPoints,
  resolveOutline,
  type MappedObject,
} from './mappedObject';

export interface Building {
  tags: OsmTags;
  nodeIds: number[];
  areaM2: number;
  /** The places inside the outline, and the building itself when it is a place. */
  places: MappedObject[];
  /** The same for objects that have a house number. */
  addresses: MappedObject[];
}

export type FindBuilding = (object: MappedObject) => Building | undefined;

/** Assigns each of `occupants` to the smallest building that contains it. */
export function createBuildingLookup(
  buildingElements: OsmElement[],
  occupants: Pick<Building, 'places' | 'addresses'>,
  geometry: OsmGeometry
): FindBuilding {
  const listOutlinePoints = (element: OsmElement) =>
    listPoints(listNodeIdSequences(element, geometry).flat(), geometry);
  const searchElements = createBoundsSearch(
    buildingElements.filter(element => listOutlinePoints(element).length > 0),
    element => getBoundsAround(listOutlinePoints(element), 0)
  );
  const buildingByElement = new Map<OsmElement, Building>();
  const buildingByObject = new Map<MappedObject, Building>();

  function assignBuilding(object: MappedObject): Building | undefined {
    const objectAreaM2 = getAreaM2(object.rings);
    const [container] = searchElements(getBoundsAround([object], 0))
      .map(element => {
        const outline = resolveOutline(element, geometry);
        return { element, outline, areaM2: getAreaM2(outline.rings) };
      })
      .filter(
        ({ outline, areaM2 }) =>
          areaM2 >= objectAreaM2 && containsPoint(outline, object)
      )
      .sort((first, second) => first.areaM2 - second.areaM2);
    if (!container) return undefined;

    const { element, outline, areaM2 } = container;
    const building = buildingByElement.get(element) ?? {
      tags: element.tags,
      nodeIds: outline.nodeIds,
      areaM2,
      places: [],
      addresses: [],
    };
    buildingByElement.set(element, building);
    buildingByObject.set(object, building);
    return building;
  }

  for (const place of occupants.places)
    assignBuilding(place)?.places.push(place);
  for (const address of occupants.addresses) {
    assignBuilding(address)?.addresses.push(address);
  }
  return object => buildingByObject.get(object);
}
