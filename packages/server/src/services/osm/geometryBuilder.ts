// Stores every node's coordinates and every way's node ids in typed arrays.

import { containsCoordinates } from '../regions/boundingBox';
import type { BoundingBox } from '../regions/types';
import { assembleRings } from './assembleRings';
import { NumberList } from './NumberList';
import type { OsmGeometry, OsmNode, OsmWay } from './types';

/** Returns a binary search for the index of an id in `ids`, which can be in any order. */
function createIdLookup(ids: Float64Array): (id: number) => number | undefined {
  const sortedIndexes = new Uint32Array(ids.length).map((_, index) => index);
  const isSorted = ids.every(
    (id, index) => index === 0 || ids[index - 1] <= id
  );
  if (!isSorted)
    sortedIndexes.sort((first, second) => ids[first] - ids[second]);

  return id => {
    let low = 0;
    let high = ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const index = sortedIndexes[middle];
      if (ids[index] === id) return index;
      if (ids[index] < id) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  };
}

export function createGeometryBuilder(clipBounds: BoundingBox | null) {
  const nodeIds = new NumberList();
  const nodeLats = new NumberList();
  const nodeLons = new NumberList();
  const wayIds = new NumberList();
  const wayNodeIds = new NumberList();
  /** For each way, the index of its first entry in `wayNodeIds`. */
  const wayOffsets = new NumberList();

  function addNode(node: OsmNode): void {
    if (clipBounds && !containsCoordinates(clipBounds, node)) return;
    nodeIds.push(node.id);
    nodeLats.push(node.lat);
    nodeLons.push(node.lon);
  }

  function addWay(way: OsmWay): void {
    wayIds.push(way.id);
    wayOffsets.push(wayNodeIds.length);
    for (const nodeId of way.nodeIds) wayNodeIds.push(nodeId);
  }

  function buildGeometry(): OsmGeometry {
    const findNodeIndex = createIdLookup(nodeIds.getValues());
    const findWayIndex = createIdLookup(wayIds.getValues());
    const lats = nodeLats.getValues();
    const lons = nodeLons.getValues();
    const offsets = wayOffsets.getValues();

    function getWayNodeIds(wayId: number): number[] {
      const index = findWayIndex(wayId);
      if (index === undefined) return [];
      return Array.from(
        wayNodeIds.getValues().subarray(offsets[index], offsets.at(index + 1))
      );
    }

    return {
      getNodeCoordinates(nodeId) {
        const index = findNodeIndex(nodeId);
        if (index === undefined) return undefined;
        return { lat: lats[index], lon: lons[index] };
      },
      getOuterRings: ({ members }) =>
        assembleRings(
          members
            .filter(
              ({ type, role }) => type === 'way' && ['outer', ''].includes(role)
            )
            .map(({ id }) => getWayNodeIds(id))
        ),
    };
  }

  return { addNode, addWay, buildGeometry };
}
