import {
  findBlocks,
  findComponents,
  isAlwaysOpen,
  type Blocks,
} from './graph/edgeGroups';
import { getArmEdge, getEdgeWay } from './graph/edges';
import { findOverpasses, type Overpasses } from './graph/overpasses';
import type { StreetGraph } from './graph/streetGraph';
import {
  computePotentials,
  selectAnchors,
  type Potential,
} from './search/anchors';
import { createArcs, type Arcs } from './search/arcs';
import {
  allocateBuffers,
  createPathFinder,
  type PathFinder,
} from './search/pathFinder';
import { groupBySchedule, type ScheduleGroup } from './search/schedules';
import { createTransitions, type Transitions } from './search/transitions';

/** Everything that a process keeps in memory to route within one region. */
export interface WalkingNetwork extends Blocks, Overpasses {
  graph: StreetGraph;
  arcs: Arcs;
  transitions: Transitions;
  componentByEdge: Int32Array;
  alwaysOpenComponentByEdge: Int32Array;
  /** Of the ways that are always open. */
  stairFreeComponentByEdge: Int32Array;
  blockByArc: Uint32Array;
  groupByScheduleKey: Map<string, ScheduleGroup>;
  pathFinder: PathFinder;
  potentials: Potential[];
}

/** Takes seconds for a large region, so the API calls it through networkWorker.ts. */
export function createWalkingNetwork(graph: StreetGraph): WalkingNetwork {
  const { blockByEdge, junctions, junctionsByBlock } = findBlocks(graph);
  const componentByEdge = findComponents(graph);
  const arcs = createArcs(graph);
  const transitions = createTransitions(graph, arcs);
  const blockByArc = arcs.armByArc.map(arm => blockByEdge[getArmEdge(arm)]);
  const pathFinder = createPathFinder(
    arcs,
    transitions,
    blockByArc,
    allocateBuffers(arcs, graph.edgeCount)
  );
  return {
    blockByEdge,
    blockByArc,
    junctions,
    junctionsByBlock,
    graph,
    arcs,
    transitions,
    componentByEdge,
    alwaysOpenComponentByEdge: findComponents(graph, edge =>
      isAlwaysOpen(graph, edge)
    ),
    stairFreeComponentByEdge: findComponents(
      graph,
      edge => isAlwaysOpen(graph, edge) && !getEdgeWay(graph, edge).stairs
    ),
    groupByScheduleKey: groupBySchedule(graph, arcs),
    ...findOverpasses(graph),
    pathFinder,
    potentials: computePotentials(
      arcs,
      transitions,
      selectAnchors(arcs, componentByEdge)
    ),
  };
}
