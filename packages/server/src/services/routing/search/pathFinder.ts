// A* whose states are arcs, because the cost of a turn or a crossing depends on the arc before it.

import type { Coordinates, PlanePoint } from '@shoreline/shared';
import { minIndex } from 'd3-array';
import FlatQueue from 'flatqueue';
import { NO_INDEX } from '../graph/streetData';
import { getArcCostM, type Arcs } from './arcs';
import type { CostWeights } from './costModel';
import { estimateCostM, getPotentialScale, type Goal } from './heuristic';
import { getTransitionCostM, type Transitions } from './transitions';

const MAX_EXPANDED_ARC_COUNT = 500_000;
const EXCLUDED_ARC_COST_PER_M = 10;

/** A point on an arc at which a path can start or end. */
export interface Terminal {
  arc: number;
  segment: number;
  /** Position along the arc, from 0 to 1. */
  fraction: number;
  point: PlanePoint;
  /** Cost of the connector between `point` and the origin or destination. */
  costM: number;
  /** The one of `originDoors` that a source belongs to. */
  door?: Coordinates;
}

export interface PathQuery<Target extends Terminal> {
  sources: Terminal[];
  targets: Target[];
  weights: CostWeights;
  /** Null searches in all directions. */
  goal: Goal | null;
  /** Multiplies the heuristic. Above 1, the search also drops dominated arcs, and its path can cost about this multiple of the optimum. */
  inflationFactor: number;
  earlierPaths: Path[];
  /** Extra cost of each meter in a block that one of `earlierPaths` uses. */
  penaltyPerM: number;
}

export interface Path<Target extends Terminal = Terminal> {
  arcs: number[];
  source: Terminal;
  target: Target;
}

/** A path never enters these, and leaves the excluded arcs that it starts on as soon as it can. */
interface Exclusions {
  arcs: Iterable<number>;
  nodes: Iterable<number>;
}

/** Returns the length of the walked part of the arc at `index` of the path. */
export function getWalkedLengthM(
  arcs: Arcs,
  path: Path,
  index: number
): number {
  const startFraction = index === 0 ? path.source.fraction : 0;
  const endFraction = index === path.arcs.length - 1 ? path.target.fraction : 1;
  return arcs.lengthMByArc[path.arcs[index]] * (endFraction - startFraction);
}

interface Search<Target extends Terminal = Terminal> {
  query: PathQuery<Target>;
  potentialScale: number;
  bestCostM: number;
  bestPath: Path<Target> | null;
}

function createSearch<Target extends Terminal>(
  query: PathQuery<Target>
): Search<Target> {
  return {
    query,
    potentialScale: getPotentialScale(query.weights),
    bestCostM: Infinity,
    bestPath: null,
  };
}

export function allocateBuffers(arcs: Arcs, edgeCount: number) {
  const { arcCount } = arcs;
  return {
    /** Cost of the best known path to the end of each arc. */
    costMByArc: new Float32Array(arcCount).fill(Infinity),
    /** The lowest cost of an arrival at each sector, plus a turn. */
    maxCostMBySectorId: new Float32Array(arcCount).fill(Infinity),
    previousArcByArc: new Int32Array(arcCount),
    isExpandedByArc: new Uint8Array(arcCount),
    isTargetByArc: new Uint8Array(arcCount),
    isExcludedByArc: new Uint8Array(arcCount),
    isExcludedByNode: new Uint8Array(arcs.costMByNode.length),
    isPenalizedByBlock: new Uint8Array(edgeCount),
    reachedArcs: new Uint32Array(arcCount),
  };
}

export type PathFinder = ReturnType<typeof createPathFinder>;

/** Reuses `buffers` between searches, which is safe because a search is synchronous. */
export function createPathFinder(
  arcs: Arcs,
  transitions: Transitions,
  blockByArc: Uint32Array,
  buffers: ReturnType<typeof allocateBuffers>
) {
  // A search queues each source and follows each transition at most once.
  const queueCapacity = arcs.arcCount + transitions.turnCostsM.length;
  const queue = new FlatQueue<number>(queueCapacity, Float32Array);
  const { costMByArc, maxCostMBySectorId, previousArcByArc } = buffers;
  const { isExpandedByArc, isTargetByArc, isPenalizedByBlock } = buffers;
  const { isExcludedByArc, isExcludedByNode, reachedArcs } = buffers;
  let reachedArcCount = 0;

  /** Returns null when no target is reached within MAX_EXPANDED_ARC_COUNT expansions. */
  function findPath<Target extends Terminal>(
    query: PathQuery<Target>,
    exclusions: Exclusions = { arcs: [], nodes: [] }
  ): Path<Target> | null {
    const search = createSearch(query);
    setQueryFlags(query, exclusions, 1);
    for (const source of query.sources) addSource(search, source);
    runSearch(search);
    setQueryFlags(query, exclusions, 0);
    resetBuffers();
    return search.bestPath;
  }

  function setQueryFlags(
    query: PathQuery<Terminal>,
    exclusions: Exclusions,
    value: 0 | 1
  ): void {
    for (const arc of exclusions.arcs) isExcludedByArc[arc] = value;
    for (const node of exclusions.nodes) isExcludedByNode[node] = value;
    for (const { arc } of query.targets) isTargetByArc[arc] = value;
    for (const path of query.earlierPaths) {
      for (const arc of path.arcs) {
        isPenalizedByBlock[blockByArc[arc]] = value;
      }
    }
  }

  function resetBuffers(): void {
    for (let index = 0; index < reachedArcCount; index += 1) {
      const arc = reachedArcs[index];
      costMByArc[arc] = Infinity;
      maxCostMBySectorId[arcs.endSectorIdByArc[arc]] = Infinity;
      isExpandedByArc[arc] = 0;
    }
    reachedArcCount = 0;
    queue.clear();
  }

  function addSource(search: Search, source: Terminal): void {
    const { arc, fraction, costM } = source;
    const arcCostM = getPenalizedCostM(search.query, arc);
    if (arcCostM === Infinity) return;
    relaxArc(search, arc, NO_INDEX, costM + (1 - fraction) * arcCostM);
    for (const target of search.query.targets) {
      if (target.arc !== arc || target.fraction < fraction) continue;
      const totalCostM =
        costM + (target.fraction - fraction) * arcCostM + target.costM;
      if (totalCostM < search.bestCostM) {
        search.bestCostM = totalCostM;
        search.bestPath = { arcs: [arc], source, target };
      }
    }
  }

  function runSearch(search: Search): void {
    let expandedArcCount = 0;
    while (expandedArcCount < MAX_EXPANDED_ARC_COUNT) {
      const estimateM = queue.peekValue() ?? Infinity;
      const arc = queue.pop();
      if (arc === undefined || estimateM >= search.bestCostM) return;
      if (isExpandedByArc[arc]) continue;
      isExpandedByArc[arc] = 1;
      expandArc(search, arc);
      expandedArcCount += 1;
    }
  }

  function expandArc(search: Search, arc: number): void {
    const { query } = search;
    const node = arcs.endNodeByArc[arc];
    if (isExcludedByNode[node]) return;
    const reverseArc = arcs.reverseArcByArc[arc];
    const nodeCostM = costMByArc[arc] + arcs.costMByNode[node];
    const endArc = arcs.firstArcByNode[node + 1];
    for (
      let nextArc = arcs.firstArcByNode[node];
      nextArc < endArc;
      nextArc += 1
    ) {
      const isTarget = isTargetByArc[nextArc];
      if (nextArc === reverseArc) continue;
      if (isExcludedByArc[nextArc] && !isExcludedByArc[arc]) continue;
      if (isExpandedByArc[nextArc] && !isTarget) continue;
      const entryCostM =
        nodeCostM +
        getTransitionCostM(transitions, query.weights, arc, nextArc);
      if (isTarget) reachTargets(search, arc, nextArc, entryCostM);
      const costM = entryCostM + getPenalizedCostM(query, nextArc);
      relaxArc(search, nextArc, arc, costM);
    }
  }

  function getPenalizedCostM(
    { weights, penaltyPerM }: PathQuery<Terminal>,
    arc: number
  ): number {
    const costM = getArcCostM(arcs, weights, arc);
    if (isExcludedByArc[arc]) {
      return costM + arcs.lengthMByArc[arc] * EXCLUDED_ARC_COST_PER_M;
    }
    return isPenalizedByBlock[blockByArc[arc]]
      ? costM + arcs.lengthMByArc[arc] * penaltyPerM
      : costM;
  }

  /** Returns false when `arc` is dominated: another arc reaches the same sector for over a turn less. */
  function recordArrival(
    weights: CostWeights,
    arc: number,
    costM: number
  ): boolean {
    const sectorId = arcs.endSectorIdByArc[arc];
    const maxCostM = maxCostMBySectorId[sectorId];
    if (costM > maxCostM) return false;
    maxCostMBySectorId[sectorId] = Math.min(
      maxCostM,
      costM + arcs.turnCostMByArc[arc] * weights.turn
    );
    return true;
  }

  function relaxArc(
    { query, potentialScale }: Search,
    arc: number,
    previousArc: number,
    costM: number
  ): void {
    const knownCostM = costMByArc[arc];
    if (costM >= knownCostM || isExpandedByArc[arc]) return;
    const { goal, inflationFactor, weights } = query;
    // Only an excluded arc can continue onto another, so no open arc dominates it.
    const canBeDominated = inflationFactor > 1 && !isExcludedByArc[arc];
    if (canBeDominated && !recordArrival(weights, arc, costM)) return;
    if (knownCostM === Infinity) reachedArcs[reachedArcCount++] = arc;
    costMByArc[arc] = costM;
    previousArcByArc[arc] = previousArc;
    const remainingCostM = goal
      ? estimateCostM(arcs, goal, potentialScale, arc) * inflationFactor +
        goal.connectorCostM
      : 0;
    queue.push(arc, Math.floor(costM + remainingCostM));
  }

  function reachTargets(
    search: Search,
    previousArc: number,
    arc: number,
    entryCostM: number
  ): void {
    const arcCostM = getPenalizedCostM(search.query, arc);
    for (const target of search.query.targets) {
      const costM = entryCostM + target.fraction * arcCostM + target.costM;
      if (target.arc === arc && costM < search.bestCostM) {
        const pathArcs = [...traceArcs(previousArc), arc];
        const source = findSource(search.query, pathArcs[0]);
        search.bestCostM = costM;
        search.bestPath = { arcs: pathArcs, source, target };
      }
    }
  }

  /** Returns the source with the least cost to the end of `arc`. */
  function findSource(query: PathQuery<Terminal>, arc: number): Terminal {
    const arcCostM = getPenalizedCostM(query, arc);
    const sources = query.sources.filter(source => source.arc === arc);
    return sources[
      minIndex(sources, ({ costM, fraction }) => costM - fraction * arcCostM)
    ];
  }

  function traceArcs(lastArc: number): number[] {
    const pathArcs: number[] = [];
    for (let arc = lastArc; arc !== NO_INDEX; arc = previousArcByArc[arc]) {
      pathArcs.push(arc);
    }
    return pathArcs.reverse();
  }

  return { findPath, buffers };
}
