// Resolves a node, way or multipolygon to the geometry that places and addresses need.

import type { Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import isPointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';
import type { ElementList, ListedElement } from '../../osm/ElementList';
import { NumberList } from '../../osm/NumberList';
import type { OsmGeometry, OsmTags } from '../../osm/types';

/** About 2 m. */
const INTERIOR_POINT_PRECISION_DEG = 0.00002;

/** A closed ring of `[lon, lat]` points. */
type Ring = [number, number][];

export interface Outline {
  /** The node itself, or the nodes of the way or the outer rings. */
  nodeIds: number[];
  /** Empty for a node or an unclosed way. */
  rings: Ring[];
}

export interface MappedObject extends Outline, Coordinates {
  type: ListedElement['type'];
  id: number;
  tags: OsmTags;
}

/** Returns for example `way:123`. */
export function getObjectId({
  type,
  id,
}: Pick<ListedElement, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

/** Returns the node itself, or the nodes of the way or the outer rings. */
export function listNodeIds(
  element: ListedElement,
  geometry: OsmGeometry
): number[] {
  if (element.type === 'node') return [element.id];
  return element.type === 'way'
    ? element.nodeIds
    : geometry.getOuterRings(element).flat();
}

export function listPoints(
  nodeIds: number[],
  geometry: OsmGeometry
): Coordinates[] {
  return nodeIds
    .map(geometry.getNodeCoordinates)
    .filter(point => point !== undefined);
}

/** An area that the edge of the extract cuts is closed over its remaining nodes. */
export function resolveOutline(
  element: ListedElement,
  geometry: OsmGeometry
): Outline {
  if (element.type === 'node') return { nodeIds: [element.id], rings: [] };
  const sequences =
    element.type === 'way'
      ? [element.nodeIds]
      : geometry.getOuterRings(element);
  const rings = sequences
    .filter(
      nodeIds => element.type === 'relation' || nodeIds[0] === nodeIds.at(-1)
    )
    .map(nodeIds => listPoints(nodeIds, geometry))
    .filter(points => points.length >= 3)
    .map((points): Ring =>
      [...points, points[0]].map(({ lat, lon }) => [lon, lat])
    );
  return { nodeIds: listNodeIds(element, geometry), rings };
}

export function getAreaM2(rings: Ring[]): number {
  return rings.reduce(
    (totalM2, ring) =>
      totalM2 + new CheapRuler(ring[0][1], 'meters').area([ring]),
    0
  );
}

/** A point on the boundary is contained. */
export function containsPoint(
  { rings }: Outline,
  { lat, lon }: Coordinates
): boolean {
  return rings.some(ring => isPointInPolygon([lon, lat], [ring]) !== false);
}

/** Unlike a centroid, the result lies inside a concave area. */
function findInteriorPoint(rings: Ring[]): Coordinates {
  const largestRing = rings.reduce((largest, ring) =>
    getAreaM2([ring]) > getAreaM2([largest]) ? ring : largest
  );
  const [lon, lat] = polylabel([largestRing], INTERIOR_POINT_PRECISION_DEG);
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

function findPosition(
  { nodeIds, rings }: Outline,
  geometry: OsmGeometry
): Coordinates | undefined {
  if (rings.length > 0) return findInteriorPoint(rings);
  const points = listPoints(nodeIds, geometry);
  return points[Math.floor(points.length / 2)];
}

/** Returns null when none of the element's nodes is in the extract. */
export function resolveObject(
  element: ListedElement,
  geometry: OsmGeometry
): MappedObject | null {
  const outline = resolveOutline(element, geometry);
  const position = findPosition(outline, geometry);
  if (!position) return null;
  const { type, id, tags } = element;
  const { nodeIds, rings } = outline;
  return {
    type,
    id,
    tags,
    nodeIds,
    rings,
    lat: position.lat,
    lon: position.lon,
  };
}

/** Creates an object each time that it is read, so that a list of millions takes little memory. */
export interface ObjectList extends Iterable<MappedObject> {
  length: number;
  get(index: number): MappedObject;
}

/** Omits the elements that have no node in the extract. */
export function resolveObjectList(
  elements: ElementList,
  geometry: OsmGeometry
): ObjectList {
  const elementIndexes = new NumberList(Int32Array);
  const lats = new NumberList(Float64Array);
  const lons = new NumberList(Float64Array);
  for (let index = 0; index < elements.length; index++) {
    const outline = resolveOutline(elements.get(index, geometry), geometry);
    const position = findPosition(outline, geometry);
    if (!position) continue;
    elementIndexes.push(index);
    lats.push(position.lat);
    lons.push(position.lon);
  }

  return {
    length: elementIndexes.length,
    get(index) {
      const element = elements.get(elementIndexes.get(index), geometry);
      const { type, id, tags } = element;
      // No literal is shared with resolveObject. Its objects last, so V8 allocates them in the old generation.
      const { nodeIds, rings } =
        type === 'node'
          ? { nodeIds: [id], rings: [] }
          : resolveOutline(element, geometry);
      return {
        type,
        id,
        tags,
        nodeIds,
        rings,
        lat: lats.get(index),
        lon: lons.get(index),
      };
    },
    *[Symbol.iterator]() {
      for (let index = 0; index < this.length; index++) yield this.get(index);
    },
  };
}
