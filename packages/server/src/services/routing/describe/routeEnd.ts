// A terminal at a junction can lie in a road that the route crosses. The path is then
// extended, so that it starts before its first near curb and ends beyond its last far curb.

import {
  createMeasuredPath,
  findSegmentIndex,
  getPointAtOffset,
} from '@shoreline/shared';
import { least, max, min } from 'd3-array';
import { getArmSegment, isForwardArm, listArmPoints } from '../graph/edges';
import { listNodeArcs } from '../search/arcs';
import { BASE_WEIGHTS } from '../search/costModel';
import type { Path, Terminal } from '../search/pathFinder';
import { getTransitionCostM } from '../search/transitions';
import type { WalkingNetwork } from '../walkingNetwork';
import { createWalkedPath } from './createWalkedPath';
import { findCrossings, type Crossing } from './findCrossings';
import type { WalkedPath } from './walkedPath';

/** Covers the rounding of offsets, and the difference between the planes of the graph and of the route. */
const CURB_CLEARANCE_M = 0.2;
/** An extension can itself cross a track or a driveway, and then needs another. */
const MAX_EXTENSION_COUNT = 8;

/** Returns the arc after `arc` that crosses no road and turns least. */
function findContinuation(
  { arcs, transitions }: WalkingNetwork,
  arc: number
): number | undefined {
  const node = arcs.endNodeByArc[arc];
  if (arcs.costMByNode[node] === Infinity) return undefined;
  return least(
    listNodeArcs(arcs, node).filter(
      nextArc =>
        nextArc !== arcs.reverseArcByArc[arc] &&
        arcs.startSectorCostMByArc[nextArc] === arcs.endSectorCostMByArc[arc] &&
        arcs.lengthMByArc[nextArc] > 0 &&
        arcs.wayCostMByArc[nextArc] < Infinity &&
        arcs.stairsCostMByArc[nextArc] === 0 &&
        !arcs.isConditionalByArc[nextArc]
    ),
    nextArc => getTransitionCostM(transitions, BASE_WEIGHTS, arc, nextArc)
  );
}

/** An `offsetM` beyond the end of `arc` continues its last segment in a straight line. */
function createTerminal(
  { graph, arcs }: WalkingNetwork,
  arc: number,
  offsetM: number
): Terminal {
  const arm = arcs.armByArc[arc];
  const edgePath = createMeasuredPath(listArmPoints(graph, arm));
  const index = findSegmentIndex(edgePath, offsetM);
  return {
    arc,
    segment: getArmSegment(graph, arm) + (isForwardArm(arm) ? index : -index),
    fraction: offsetM / edgePath.lengthM,
    point: getPointAtOffset(edgePath, offsetM),
    costM: 0,
  };
}

function extendEnd(
  network: WalkingNetwork,
  { arcs, source, target }: Path,
  distanceM: number
): Path {
  const { lengthMByArc } = network.arcs;
  const extendedArcs = [...arcs];
  let { arc } = target;
  let offsetM =
    target.fraction * lengthMByArc[arc] + distanceM + CURB_CLEARANCE_M;
  while (offsetM > lengthMByArc[arc]) {
    const nextArc = findContinuation(network, arc);
    if (nextArc === undefined) break;
    offsetM -= lengthMByArc[arc];
    arc = nextArc;
    extendedArcs.push(arc);
  }
  return {
    arcs: extendedArcs,
    source,
    target: createTerminal(network, arc, offsetM),
  };
}

function reversePath({ arcs }: WalkingNetwork, path: Path): Path {
  const reverseTerminal = (terminal: Terminal): Terminal => ({
    ...terminal,
    arc: arcs.reverseArcByArc[terminal.arc],
    fraction: 1 - terminal.fraction,
  });
  return {
    arcs: path.arcs.map(arc => arcs.reverseArcByArc[arc]).reverse(),
    source: reverseTerminal(path.target),
    target: reverseTerminal(path.source),
  };
}

/** Returns the walked path and its crossings, each of which lies wholly on it. */
export function tracePathToFarCurb(
  network: WalkingNetwork,
  arcPath: Path,
  extensionCount = 0
): { path: WalkedPath; crossings: Crossing[] } {
  const path = createWalkedPath(network, arcPath);
  const crossings = findCrossings(path);
  const startGapM = -(min(crossings, span => span.startOffsetM) ?? 0);
  const endGapM = (max(crossings, span => span.endOffsetM) ?? 0) - path.lengthM;
  const isComplete = startGapM <= 0 && endGapM <= 0;
  if (isComplete || extensionCount === MAX_EXTENSION_COUNT) {
    return { path, crossings };
  }
  const extendedPath =
    endGapM > 0
      ? extendEnd(network, arcPath, endGapM)
      : reversePath(
          network,
          extendEnd(network, reversePath(network, arcPath), startGapM)
        );
  return tracePathToFarCurb(network, extendedPath, extensionCount + 1);
}
