// Resolves a node, way or multipolygon to the geometry that places and addresses need.

import type { Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import isPointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';
import type { OsmElement, OsmGeometry, OsmTags } from '../../osm/types';

/** About 2 m. */
const INTERIOR_POINT_PRECISION_DEG = 0.00002;

/** A closed ring of `[lon, lat]` points. */
type Ring = [number, number][];

interface Outline {
  /** The node itself, or the nodes of the way or the outer rings. */
  nodeIds: number[];
  /** Empty for a node or an unclosed way. */
  rings: Ring[];
}

export interface MappedObject extends Outline, Coordinates {
  /** For example `way:123`. */
  id: string;
  tags: OsmTags;
}

export function getObjectId({
  type,
  id,
}: Pick<OsmElement, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

export function listNodeIdSequences(
  element: OsmElement,
  geometry: OsmGeometry
): number[][] {
  if (element.type === 'node') return [[element.id]];
  return element.type === 'way'
    ? [element.nodeIds]
    : geometry.getOuterRings(element);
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
  element: OsmElement,
  geometry: OsmGeometry
): Outline {
  if (element.type === 'node') return { nodeIds: [element.id], rings: [] };
  const sequences = listNodeIdSequences(element, geometry);
  const rings = sequences
    .filter(
      nodeIds => element.type === 'relation' || nodeIds[0] === nodeIds.at(-1)
    )
    .map(nodeIds => listPoints(nodeIds, geometry))
    .filter(points => points.length >= 3)
    .map((points): Ring =>
      [...points, points[0]].map(({ lat, lon }) => [lon, lat])
    );
  return { nodeIds: sequences.flat(), rings };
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
  element: OsmElement,
  geometry: OsmGeometry
): MappedObject | null {
  const outline = resolveOutline(element, geometry);
  const position = findPosition(outline, geometry);
  if (!position) return null;
  return {
    id: getObjectId(element),
    tags: element.tags,
    nodeIds: outline.nodeIds,
    rings: outline.rings,
    lat: position.lat,
    lon: position.lon,
  };
}
