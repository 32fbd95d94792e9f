import { findBlocks, findComponents, type Blocks } from './graph/edgeGroups';
import type { StreetGraph } from './graph/streetGraph';
import { createArcs, type Arcs } from './search/arcs';
import { PathFinder } from './search/PathFinder';

/** Everything that a process keeps in memory to route within one region. */
export interface WalkingNetwork extends Blocks {
  graph: StreetGraph;
  arcs: Arcs;
  componentByEdge: Int32Array;
  pathFinder: PathFinder;
}

export function createWalkingNetwork(graph: StreetGraph): WalkingNetwork {
  const arcs = createArcs(graph);
  const blocks = findBlocks(graph);
  return {
    ...blocks,
    graph,
    arcs,
    componentByEdge: findComponents(graph),
    pathFinder: new PathFinder(arcs, blocks.blockByEdge),
  };
}
