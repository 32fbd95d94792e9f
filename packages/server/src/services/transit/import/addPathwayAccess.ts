// Some doors are exit-only, and some lead to the platform of one direction only.
// pathways.txt is the directed graph that distinguishes them.

import type { PathwayRecord, StopRecord } from '../../../db/tables/feedRecords';
import { appendValue } from '../../../multimap';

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
export function addPathwayAccess(
  pathways: PathwayRecord[],
  stopById: Map<string, StopRecord>
): void {
  const forwardGraph: AdjacencyList = new Map();
  const reverseGraph: AdjacencyList = new Map();
  const reverseWalkwayGraph: AdjacencyList = new Map();
  for (const { fromId, toId, step } of pathways) {
    appendValue(forwardGraph, fromId, toId);
    appendValue(reverseGraph, toId, fromId);
    if (step.type === 'walkway' || step.type === 'ramp') {
      appendValue(reverseWalkwayGraph, toId, fromId);
    }
  }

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
