import { setImmediate } from 'node:timers/promises';
import {
  findBlocks,
  findComponents,
  findStairFreeComponents,
  isAlwaysOpen,
  type Blocks,
} from './graph/edgeGroups';
import type { StreetGraph } from './graph/streetGraph';
import {
  computePotentials,
  selectAnchors,
  type Potential,
} from './search/anchors';
import { createArcs, type Arcs } from './search/arcs';
import { PathFinder } from './search/PathFinder';
import { createTransitions, type Transitions } from './search/transitions';

/** Everything that a process keeps in memory to route within one region. */
export interface WalkingNetwork extends Blocks {
  graph: StreetGraph;
  arcs: Arcs;
  transitions: Transitions;
  componentByEdge: Int32Array;
  alwaysOpenComponentByEdge: Int32Array;
  stairFreeComponentByEdge: Int32Array;
  pathFinder: PathFinder;
  potentials: Potential[];
}

/** Yields to the event loop between stages, because a large region takes seconds. */
export async function createWalkingNetwork(
  graph: StreetGraph
): Promise<WalkingNetwork> {
  const { blockByEdge, junctions, junctionsByBlock } = findBlocks(graph);
  await setImmediate();
  const componentByEdge = findComponents(graph);
  await setImmediate();
  const arcs = createArcs(graph);
  const transitions = createTransitions(graph, arcs);
  const pathFinder = new PathFinder(arcs, transitions, blockByEdge);
  const potentials: Potential[] = [];
  for (const anchor of selectAnchors(arcs, componentByEdge)) {
    await setImmediate();
    potentials.push(...computePotentials(arcs, pathFinder, anchor));
  }
  return {
    blockByEdge,
    junctions,
    junctionsByBlock,
    graph,
    arcs,
    transitions,
    componentByEdge,
    alwaysOpenComponentByEdge: findComponents(graph, edge =>
      isAlwaysOpen(graph, edge)
    ),
    stairFreeComponentByEdge: findStairFreeComponents(graph),
    pathFinder,
    potentials,
  };
}
