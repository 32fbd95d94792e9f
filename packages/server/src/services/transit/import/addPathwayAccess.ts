// Some doors are exit-only, and some lead to the platform of one direction only.
// pathways.txt is the directed graph that distinguishes them.

import type { StopRecord } from '../../../db/tables/feedRecords';
import { appendValue } from '../../../multimap';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsFile } from './parseRows';

const PATHWAYS_FILE: GtfsFile = {
  name: 'pathways.txt',
  requiredColumns: [],
  presence: 'supplementary',
};
const WALKWAY_PATHWAY_MODE = 1;

type AdjacencyList = Map<string, string[]>;

/** Returns the entrances of `platform`'s station that `graph` reaches without passing another entrance. */
function findConnectedEntranceIds(
  graph: AdjacencyList,
  platform: StopRecord,
  stopById: Map<string, StopRecord>
): string[] {
  const entranceIds: string[] = [];
  const reachedIds = new Set([platform.id]);
  for (const id of reachedIds) {
    const stop = stopById.get(id);
    if (stop?.kind !== 'entrance') {
      graph.get(id)?.forEach(nextId => reachedIds.add(nextId));
    } else if (stop.parentId === platform.parentId) {
      entranceIds.push(id);
    }
  }
  return entranceIds;
}

/** Sets `pathwayAccess` on each platform that pathways connect to an entrance and an exit. */
export async function addPathwayAccess(
  archive: GtfsArchive,
  stopById: Map<string, StopRecord>,
  platformIdByBoardingAreaId: Map<string, string>
): Promise<void> {
  const forwardGraph: AdjacencyList = new Map();
  const reverseGraph: AdjacencyList = new Map();
  const reverseWalkwayGraph: AdjacencyList = new Map();

  function addEdge(fromId: string, toId: string, isWalkway: boolean) {
    appendValue(forwardGraph, fromId, toId);
    appendValue(reverseGraph, toId, fromId);
    if (isWalkway) appendValue(reverseWalkwayGraph, toId, fromId);
  }

  await archive.readRows(PATHWAYS_FILE, row => {
    const [fromId, toId] = ['from_stop_id', 'to_stop_id']
      .map(column => row.getText(column))
      .map(id => platformIdByBoardingAreaId.get(id) ?? id);
    const isWalkway =
      row.getOptionalInteger('pathway_mode') === WALKWAY_PATHWAY_MODE;
    addEdge(fromId, toId, isWalkway);
    if (row.getOptionalInteger('is_bidirectional') === 1) {
      addEdge(toId, fromId, isWalkway);
    }
  });

  for (const stop of stopById.values()) {
    if (stop.kind !== 'stop' || !stop.parentId) continue;
    const findEntranceIds = (graph: AdjacencyList) =>
      findConnectedEntranceIds(graph, stop, stopById);
    const entranceIds = findEntranceIds(reverseGraph);
    const exitIds = findEntranceIds(forwardGraph);
    if (entranceIds.length === 0 || exitIds.length === 0) continue;
    const isStreetLevel = findEntranceIds(reverseWalkwayGraph).length > 0;
    stop.pathwayAccess = { entranceIds, exitIds, isStreetLevel };
  }
}
