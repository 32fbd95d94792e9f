import { findBlocks, findComponents, type Blocks } from './graph/edgeGroups';
import type { StreetGraph } from './graph/streetGraph';
import {
  computePotentials,
  selectAnchors,
  type Potential,
} from './search/anchors';
import { createArcs, type Arcs } from './search/arcs';

import { PathFinder } from './search/PathFinder';

/** Everything that a process keeps in memory to route within one region. */
export interface WalkingNetwork extends Blocks {
  graph: StreetGraph;
  arcs: Arcs;
  componentByEdge: Int32Array;
  pathFinder: PathFinder;
  potentials: Potential[];
}

export function createWalkingNetwork(graph: StreetGraph): WalkingNetwork {
  const arcs = createArcs(graph);
  const blocks = findBlocks(graph);
  const componentByEdge = findComponents(graph);
  const pathFinder = new PathFinder(arcs, blocks.blockByEdge);
  const potentials = selectAnchors(arcs, componentByEdge).flatMap(anchor =>
    computePotentials(arcs, pathFinder, anchor)
  );
  return { ...blocks, graph, arcs, componentByEdge, pathFinder, potentials };
}
