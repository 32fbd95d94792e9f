// The blocks of a street map as measured paths on a local plane.

import {
  createMeasuredPath,
  createPlaneProjection,
  decodePolyline,
  getPlaneDistanceM,
  getPointAtOffset,
  projectCoordinates,
  type Coordinates,
  type MeasuredPath,
  type PlanePoint,
  type PlaneProjection,
  type StreetBlock,
  type StreetMap,
} from '@shoreline/shared';

export interface MeasuredBlock extends StreetBlock {
  path: MeasuredPath;
  midpoint: PlanePoint;
}

interface StreetGeometry {
  projection: PlaneProjection;
  blocks: MeasuredBlock[];
}

const geometryByMap = new WeakMap<StreetMap, StreetGeometry>();

function createGeometry(map: StreetMap, center: Coordinates): StreetGeometry {
  const projection = createPlaneProjection(center);
  const blocks = map.blocks.map(block => {
    const path = createMeasuredPath(
      decodePolyline(block.polyline).map(vertex =>
        projectCoordinates(projection, vertex)
      )
    );
    const midpoint = getPointAtOffset(path, path.lengthM / 2);
    return { ...block, path, midpoint };
  });
  return { projection, blocks };
}

/** Returns the blocks that can reach within `radiusM` of `position`, and `position` as a point on their plane. */
export function findNearbyBlocks(
  map: StreetMap,
  position: Coordinates,
  radiusM: number
): { point: PlanePoint; blocks: MeasuredBlock[] } {
  const geometry =
    geometryByMap.get(map) ??
    createGeometry(map, map.intersections[0] ?? position);
  geometryByMap.set(map, geometry);
  const point = projectCoordinates(geometry.projection, position);
  const blocks = geometry.blocks.filter(
    ({ midpoint, path }) =>
      getPlaneDistanceM(point, midpoint) <= radiusM + path.lengthM / 2
  );
  return { point, blocks };
}
