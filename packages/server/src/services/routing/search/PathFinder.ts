// A* whose states are arcs, because the cost of a turn or a crossing depends on the arc before it.

import type { Coordinates, PlanePoint } from '@shoreline/shared';
import { minIndex } from 'd3-array';
import FlatQueue from 'flatqueue';
import { NO_INDEX } from '../graph/streetData';
import { getArcCostM, listNodeArcs, type Arcs } from './arcs';
import { BASE_WEIGHTS, type CostWeights } from './costModel';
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
  allowsReversal: boolean;
  potentialScale: number;
  bestCostM: number;
  bestPath: Path<Target> | null;
}

function createSearch<Target extends Terminal>(
  query: PathQuery<Target>,
  allowsReversal: boolean
): Search<Target> {
  return {
    query,
    allowsReversal,
    potentialScale: getPotentialScale(query.weights),
    bestCostM: Infinity,
    bestPath: null,
  };
}

/** Reuses its buffers between searches, which is safe because a search is synchronous. */
export class PathFinder {
  private readonly queue: FlatQueue<number>;
  /** Cost of the best known path to the end of each arc. */
  private readonly costMByArc: Float32Array;
  /** The lowest cost of an arrival at each sector, plus a turn. */
  private readonly maxCostMBySectorId: Float32Array;
  private readonly previousArcByArc: Int32Array;
  private readonly isExpandedByArc: Uint8Array;
  private readonly isTargetByArc: Uint8Array;
  private readonly isExcludedByArc: Uint8Array;
  private readonly isExcludedByNode: Uint8Array;
  private readonly isPenalizedByBlock: Uint8Array;
  private readonly reachedArcs: Uint32Array;
  private reachedArcCount = 0;

  constructor(
    private readonly arcs: Arcs,
    private readonly transitions: Transitions,
    private readonly blockByArc: Uint32Array,
    edgeCount: number
  ) {
    // A search queues each source and follows each transition at most once.
    const queueCapacity = arcs.arcCount + transitions.turnCostsM.length;
    this.queue = new FlatQueue(queueCapacity, Float32Array);
    this.costMByArc = new Float32Array(arcs.arcCount).fill(Infinity);
    this.maxCostMBySectorId = new Float32Array(arcs.arcCount).fill(Infinity);
    this.previousArcByArc = new Int32Array(arcs.arcCount);
    this.isExpandedByArc = new Uint8Array(arcs.arcCount);
    this.isTargetByArc = new Uint8Array(arcs.arcCount);
    this.isExcludedByArc = new Uint8Array(arcs.arcCount);
    this.isExcludedByNode = new Uint8Array(arcs.costMByNode.length);
    this.reachedArcs = new Uint32Array(arcs.arcCount);
    this.isPenalizedByBlock = new Uint8Array(edgeCount);
  }

  /** Returns null when no target is reached within MAX_EXPANDED_ARC_COUNT expansions. */
  findPath<Target extends Terminal>(
    query: PathQuery<Target>,
    exclusions: Exclusions = { arcs: [], nodes: [] }
  ): Path<Target> | null {
    const search = createSearch(query, false);
    this.setQueryFlags(query, exclusions, 1);
    for (const source of query.sources) this.addSource(search, source);
    this.runSearch(search, MAX_EXPANDED_ARC_COUNT);
    this.setQueryFlags(query, exclusions, 0);
    this.resetBuffers();
    return search.bestPath;
  }

  /** Returns the cost from `node` to the end of every arc. Turning back is allowed, so that dead ends have a cost in both directions. */
  computeCostsFrom(node: number): Float32Array {
    const query = {
      sources: [],
      targets: [],
      weights: BASE_WEIGHTS,
      goal: null,
      inflationFactor: 1,
      earlierPaths: [],
      penaltyPerM: 0,
    };
    const search = createSearch(query, true);
    for (const arc of listNodeArcs(this.arcs, node)) {
      this.relaxArc(search, arc, NO_INDEX, this.getPenalizedCostM(query, arc));
    }
    this.runSearch(search, this.arcs.arcCount);
    const costMByArc = this.costMByArc.slice();
    this.resetBuffers();
    return costMByArc;
  }

  private setQueryFlags(
    query: PathQuery<Terminal>,
    exclusions: Exclusions,
    value: 0 | 1
  ): void {
    for (const arc of exclusions.arcs) this.isExcludedByArc[arc] = value;
    for (const node of exclusions.nodes) this.isExcludedByNode[node] = value;
    for (const { arc } of query.targets) this.isTargetByArc[arc] = value;
    for (const path of query.earlierPaths) {
      for (const arc of path.arcs) {
        this.isPenalizedByBlock[this.blockByArc[arc]] = value;
      }
    }
  }

  private resetBuffers(): void {
    for (let index = 0; index < this.reachedArcCount; index += 1) {
      const arc = this.reachedArcs[index];
      this.costMByArc[arc] = Infinity;
      this.maxCostMBySectorId[this.arcs.endSectorIdByArc[arc]] = Infinity;
      this.isExpandedByArc[arc] = 0;
    }
    this.reachedArcCount = 0;
    this.queue.clear();
  }

  private addSource(search: Search, source: Terminal): void {
    const { arc, fraction, costM } = source;
    const arcCostM = this.getPenalizedCostM(search.query, arc);
    if (arcCostM === Infinity) return;
    this.relaxArc(search, arc, NO_INDEX, costM + (1 - fraction) * arcCostM);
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

  private runSearch(search: Search, maxExpandedArcCount: number): void {
    let expandedArcCount = 0;
    while (expandedArcCount < maxExpandedArcCount) {
      const estimateM = this.queue.peekValue() ?? Infinity;
      const arc = this.queue.pop();
      if (arc === undefined || estimateM >= search.bestCostM) return;
      if (this.isExpandedByArc[arc]) continue;
      this.isExpandedByArc[arc] = 1;
      this.expandArc(search, arc);
      expandedArcCount += 1;
    }
  }

  private expandArc(search: Search, arc: number): void {
    const { arcs, transitions } = this;
    const { query, allowsReversal } = search;
    const node = arcs.endNodeByArc[arc];
    if (this.isExcludedByNode[node]) return;
    const reverseArc = allowsReversal ? NO_INDEX : arcs.reverseArcByArc[arc];
    const nodeCostM = this.costMByArc[arc] + arcs.costMByNode[node];
    const endArc = arcs.firstArcByNode[node + 1];
    for (
      let nextArc = arcs.firstArcByNode[node];
      nextArc < endArc;
      nextArc += 1
    ) {
      const isTarget = this.isTargetByArc[nextArc];
      if (nextArc === reverseArc) continue;
      if (this.isExcludedByArc[nextArc] && !this.isExcludedByArc[arc]) continue;
      if (this.isExpandedByArc[nextArc] && !isTarget) continue;
      const entryCostM =
        nodeCostM +
        getTransitionCostM(transitions, query.weights, arc, nextArc);
      if (isTarget) this.reachTargets(search, arc, nextArc, entryCostM);
      const costM = entryCostM + this.getPenalizedCostM(query, nextArc);
      this.relaxArc(search, nextArc, arc, costM);
    }
  }

  private getPenalizedCostM(
    { weights, penaltyPerM }: PathQuery<Terminal>,
    arc: number
  ): number {
    const costM = getArcCostM(this.arcs, weights, arc);
    if (this.isExcludedByArc[arc]) {
      return costM + this.arcs.lengthMByArc[arc] * EXCLUDED_ARC_COST_PER_M;
    }
    return this.isPenalizedByBlock[this.blockByArc[arc]]
      ? costM + this.arcs.lengthMByArc[arc] * penaltyPerM
      : costM;
  }

  /** Returns false when `arc` is dominated: another arc reaches the same sector for over a turn less. */
  private recordArrival(
    weights: CostWeights,
    arc: number,
    costM: number
  ): boolean {
    const sectorId = this.arcs.endSectorIdByArc[arc];
    const maxCostM = this.maxCostMBySectorId[sectorId];
    if (costM > maxCostM) return false;
    this.maxCostMBySectorId[sectorId] = Math.min(
      maxCostM,
      costM + this.arcs.turnCostMByArc[arc] * weights.turn
    );
    return true;
  }

  private relaxArc(
    { query, potentialScale }: Search,
    arc: number,
    previousArc: number,
    costM: number
  ): void {
    const knownCostM = this.costMByArc[arc];
    if (costM >= knownCostM || this.isExpandedByArc[arc]) return;
    const { goal, inflationFactor, weights } = query;
    // Only an excluded arc can continue onto another, so no open arc dominates it.
    const canBeDominated = inflationFactor > 1 && !this.isExcludedByArc[arc];
    if (canBeDominated && !this.recordArrival(weights, arc, costM)) return;
    if (knownCostM === Infinity) this.reachedArcs[this.reachedArcCount++] = arc;
    this.costMByArc[arc] = costM;
    this.previousArcByArc[arc] = previousArc;
    const remainingCostM = goal
      ? estimateCostM(this.arcs, goal, potentialScale, arc) * inflationFactor +
        goal.connectorCostM
      : 0;
    this.queue.push(arc, Math.floor(costM + remainingCostM));
  }

  private reachTargets(
    search: Search,
    previousArc: number,
    arc: number,
    entryCostM: number
  ): void {
    const arcCostM = this.getPenalizedCostM(search.query, arc);
    for (const target of search.query.targets) {
      const costM = entryCostM + target.fraction * arcCostM + target.costM;
      if (target.arc === arc && costM < search.bestCostM) {
        const arcs = [...this.traceArcs(previousArc), arc];
        const source = this.findSource(search.query, arcs[0]);
        search.bestCostM = costM;
        search.bestPath = { arcs, source, target };
      }
    }
  }

  /** Returns the source with the least cost to the end of `arc`. */
  private findSource(query: PathQuery<Terminal>, arc: number): Terminal {
    const arcCostM = this.getPenalizedCostM(query, arc);
    const sources = query.sources.filter(source => source.arc === arc);
    return sources[
      minIndex(sources, ({ costM, fraction }) => costM - fraction * arcCostM)
    ];
  }

  private traceArcs(lastArc: number): number[] {
    const arcs: number[] = [];
    for (
      let arc = lastArc;
      arc !== NO_INDEX;
      arc = this.previousArcByArc[arc]
    ) {
      arcs.push(arc);
    }
    return arcs.reverse();
  }
}
