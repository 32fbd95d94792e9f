// A* whose states are arcs, because the cost of a turn or a crossing depends on the arc before it.

import FlatQueue from 'flatqueue';
import { getArmEdge } from '../graph/edges';
import { getPlanarDistanceM, type Point } from '../graph/planarGeometry';
import { NO_INDEX } from '../graph/streetData';
import type { Arcs } from './arcs';
import { getTurnCostM, TURN_COST_M, type CostWeights } from './costModel';

const MAX_EXPANDED_ARC_COUNT = 1_000_000;

/** A point on an arc at which a path can start or end. */
export interface Terminal {
  arc: number;
  segment: number;
  /** Position along the arc, from 0 to 1. */
  fraction: number;
  point: Point;
  /** Cost of the connector between `point` and the origin or destination. */
  costM: number;
}

export interface PathQuery<Target extends Terminal> {
  sources: Terminal[];
  targets: Target[];
  weights: CostWeights;
  /** Above 1, the search is faster and its path can cost up to this multiple of the optimum. */
  heuristicWeight: number;
  /** Blocks whose length is multiplied by `penaltyFactor`. */
  penalizedBlocks: number[];
  penaltyFactor: number;
}

export interface Path<Target extends Terminal = Terminal> {
  arcs: number[];
  source: Terminal;
  target: Target;
}

interface Search<Target extends Terminal> {
  query: PathQuery<Target>;
  /** The heuristic is the distance to a circle that contains every target. */
  goalCenter: Point;
  goalRadiusM: number;
  bestCostM: number;
  bestPath: Path<Target> | null;
}

/** Reuses its buffers between searches, which is safe because a search is synchronous. */
export class PathFinder {
  private readonly queue = new FlatQueue<number>();
  /** Cost of the best known path to the end of each arc. */
  private readonly costMByArc: Float32Array;
  private readonly previousArcByArc: Int32Array;
  private readonly isExpandedByArc: Uint8Array;
  private readonly isTargetByArc: Uint8Array;
  private readonly blockByArc: Uint32Array;
  private readonly isPenalizedByBlock: Uint8Array;
  private readonly reachedArcs: Uint32Array;
  private reachedArcCount = 0;

  constructor(
    private readonly arcs: Arcs,
    blockByEdge: Int32Array
  ) {
    this.costMByArc = new Float32Array(arcs.arcCount).fill(Infinity);
    this.previousArcByArc = new Int32Array(arcs.arcCount);
    this.isExpandedByArc = new Uint8Array(arcs.arcCount);
    this.isTargetByArc = new Uint8Array(arcs.arcCount);
    this.reachedArcs = new Uint32Array(arcs.arcCount);
    this.blockByArc = arcs.armByArc.map(arm => blockByEdge[getArmEdge(arm)]);
    this.isPenalizedByBlock = new Uint8Array(blockByEdge.length);
  }

  /** Returns null when no target is reached within MAX_EXPANDED_ARC_COUNT expansions. */
  findPath<Target extends Terminal>(
    query: PathQuery<Target>
  ): Path<Target> | null {
    const goalCenter = query.targets[0].point;
    const goalRadiusM = Math.max(
      ...query.targets.map(({ point }) => getPlanarDistanceM(goalCenter, point))
    );
    const search: Search<Target> = {
      query,
      goalCenter,
      goalRadiusM,
      bestCostM: Infinity,
      bestPath: null,
    };
    try {
      this.setQueryFlags(query, 1);
      for (const source of query.sources) this.addSource(search, source);
      this.runSearch(search);
      return search.bestPath;
    } finally {
      this.setQueryFlags(query, 0);
      this.resetBuffers();
    }
  }

  private setQueryFlags(query: PathQuery<Terminal>, value: 0 | 1): void {
    for (const { arc } of query.targets) this.isTargetByArc[arc] = value;
    for (const block of query.penalizedBlocks) {
      this.isPenalizedByBlock[block] = value;
    }
  }

  private resetBuffers(): void {
    for (let index = 0; index < this.reachedArcCount; index += 1) {
      this.costMByArc[this.reachedArcs[index]] = Infinity;
      this.isExpandedByArc[this.reachedArcs[index]] = 0;
    }
    this.reachedArcCount = 0;
    this.queue.clear();
  }

  private addSource(search: Search<Terminal>, source: Terminal): void {
    const { arc, fraction, costM } = source;
    const arcCostM = this.getArcCostM(search.query, arc);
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

  private runSearch(search: Search<Terminal>): void {
    const minTargetCostM = Math.min(
      ...search.query.targets.map(target => target.costM)
    );
    let expandedArcCount = 0;
    while (expandedArcCount < MAX_EXPANDED_ARC_COUNT) {
      const estimateM = (this.queue.peekValue() ?? Infinity) + minTargetCostM;
      const arc = this.queue.pop();
      if (arc === undefined || estimateM >= search.bestCostM) return;
      if (this.isExpandedByArc[arc]) continue;
      this.isExpandedByArc[arc] = 1;
      this.expandArc(search, arc);
      expandedArcCount += 1;
    }
  }

  private expandArc(search: Search<Terminal>, arc: number): void {
    const { arcs } = this;
    const { weights } = search.query;
    const node = arcs.endNodeByArc[arc];
    const reverseArc = arcs.reverseArcByArc[arc];
    const nodeCostM = this.costMByArc[arc] + arcs.costMByNode[node];
    const circuitCostM = arcs.circuitCostMByNode[node];
    const sectorCostM = arcs.sectorCostMByArc[reverseArc];
    const endArc = arcs.firstArcByNode[node + 1];
    for (
      let nextArc = arcs.firstArcByNode[node];
      nextArc < endArc;
      nextArc += 1
    ) {
      const isTarget = this.isTargetByArc[nextArc];
      if (nextArc === reverseArc) continue;
      if (this.isExpandedByArc[nextArc] && !isTarget) continue;
      const oneWayRoundM = Math.abs(
        arcs.sectorCostMByArc[nextArc] - sectorCostM
      );
      const entryCostM =
        nodeCostM +
        weights.crossing * Math.min(oneWayRoundM, circuitCostM - oneWayRoundM) +
        weights.turn * this.getManeuverCostM(arc, nextArc);
      if (isTarget) this.reachTargets(search, arc, nextArc, entryCostM);
      const costM = entryCostM + this.getArcCostM(search.query, nextArc);
      this.relaxArc(search, nextArc, arc, costM);
    }
  }

  private getManeuverCostM(arc: number, nextArc: number): number {
    const { roadSideByArc, endBearingDegByArc, startBearingDegByArc } =
      this.arcs;
    const roadSide = roadSideByArc[arc];
    const nextRoadSide = roadSideByArc[nextArc];
    const changesSide = roadSide && nextRoadSide && roadSide !== nextRoadSide;
    const turnCostM = getTurnCostM(
      endBearingDegByArc[arc],
      startBearingDegByArc[nextArc]
    );
    // Changing sides takes one turn at a corner, and two on a straight road.
    return changesSide ? 2 * TURN_COST_M - turnCostM : turnCostM;
  }

  private getArcCostM(
    { weights, penaltyFactor }: PathQuery<Terminal>,
    arc: number
  ): number {
    const { arcs } = this;
    const isPenalized = this.isPenalizedByBlock[this.blockByArc[arc]];
    return (
      arcs.lengthMByArc[arc] * (isPenalized ? penaltyFactor : 1) +
      arcs.wayCostMByArc[arc] * weights.way +
      arcs.bendCostMByArc[arc] * weights.turn +
      arcs.stairsCostMByArc[arc] * weights.stairs
    );
  }

  private relaxArc(
    { query, goalCenter, goalRadiusM }: Search<Terminal>,
    arc: number,
    previousArc: number,
    costM: number
  ): void {
    const knownCostM = this.costMByArc[arc];
    if (!(costM < knownCostM)) return;
    if (knownCostM === Infinity) this.reachedArcs[this.reachedArcCount++] = arc;
    this.costMByArc[arc] = costM;
    this.previousArcByArc[arc] = previousArc;
    const node = this.arcs.endNodeByArc[arc];
    const deltaX = this.arcs.xByNode[node] - goalCenter.x;
    const deltaY = this.arcs.yByNode[node] - goalCenter.y;
    const remainingM =
      Math.sqrt(deltaX * deltaX + deltaY * deltaY) - goalRadiusM;
    this.queue.push(
      arc,
      costM + query.heuristicWeight * Math.max(0, remainingM)
    );
  }

  private reachTargets(
    search: Search<Terminal>,
    previousArc: number,
    arc: number,
    entryCostM: number
  ): void {
    const arcCostM = this.getArcCostM(search.query, arc);
    for (const target of search.query.targets) {
      const costM = entryCostM + target.fraction * arcCostM + target.costM;
      if (target.arc === arc && costM < search.bestCostM) {
        const arcs = [...this.traceArcs(previousArc), arc];
        const [source] = search.query.sources.filter(
          terminal => terminal.arc === arcs[0]
        );
        search.bestCostM = costM;
        search.bestPath = { arcs, source, target };
      }
    }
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
