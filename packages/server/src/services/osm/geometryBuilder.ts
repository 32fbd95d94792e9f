// Stores every node's coordinates and every way's node ids in typed arrays.

import { RegionImportError } from '../regions/types';
import { assembleRings } from './assembleRings';
import { IdList, NOT_FOUND } from './IdList';
import { NumberList } from './NumberList';
import type { OsmGeometry, OsmNode, OsmWay } from './types';

/** OSM stores 7 decimal places. */
const UNITS_PER_DEGREE = 1e7;
const MAX_NODE_COUNT = 40_000_000;

/** `geometry` answers for the nodes and ways that have been added so far. */
export function createGeometryBuilder() {
  const nodeIds = new IdList();
  const nodeLats = new NumberList(Int32Array);
  const nodeLons = new NumberList(Int32Array);
  const wayIds = new IdList();
  const wayNodeIds = new NumberList(Float64Array);
  /** For each way, the index after its last entry in `wayNodeIds`. */
  const wayEndOffsets = new NumberList(Int32Array);

  function addNode({ id, lat, lon }: OsmNode): void {
    if (nodeIds.length === MAX_NODE_COUNT) {
      throw new RegionImportError(
        `the area has more than ${MAX_NODE_COUNT.toLocaleString('en-US')} nodes. Import a smaller one with --bbox.`
      );
    }
    nodeIds.push(id);
    nodeLats.push(Math.round(lat * UNITS_PER_DEGREE));
    nodeLons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  function addWay(way: OsmWay): void {
    wayIds.push(way.id);
    for (const nodeId of way.nodeIds) wayNodeIds.push(nodeId);
    wayEndOffsets.push(wayNodeIds.length);
  }

  function getWayNodeIds(wayId: number): number[] {
    const index = wayIds.findIndex(wayId);
    if (index === NOT_FOUND) return [];
    const ids = [];
    const endOffset = wayEndOffsets.get(index);
    let offset = index === 0 ? 0 : wayEndOffsets.get(index - 1);
    while (offset < endOffset) ids.push(wayNodeIds.get(offset++));
    return ids;
  }

  const geometry: OsmGeometry = {
    getNodeCoordinates(nodeId) {
      const index = nodeIds.findIndex(nodeId);
      if (index === NOT_FOUND) return undefined;
      return {
        lat: nodeLats.get(index) / UNITS_PER_DEGREE,
        lon: nodeLons.get(index) / UNITS_PER_DEGREE,
      };
    },
    getWayNodeIds,
    getOuterRings: ({ members }) =>
      assembleRings(
        members
          .filter(
            ({ type, role }) => type === 'way' && ['outer', ''].includes(role)
          )
          .map(({ id }) => getWayNodeIds(id))
      ),
  };

  return { addNode, addWay, geometry };
}
