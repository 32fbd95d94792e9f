// A target at a junction can lie on a centerline, and so in the road that the route crosses last.

import {
  createMeasuredPath,
  findSegmentIndex,
  getPointAtOffset,
} from '@shoreline/shared';
import { max } from 'd3-array';
import { getArmSegment, isForwardArm, listArmPoints } from '../graph/edges';
import type { Path, Terminal } from '../search/PathFinder';
import type { WalkingNetwork } from '../walkingNetwork';
import { createWalkedPath } from './createWalkedPath';
import { findCrossings } from './findCrossings';

/** Moves at most halfway to the end of the arc, where another road can be. */
function advanceTerminal(
  { graph, arcs }: WalkingNetwork,
  terminal: Terminal,
  distanceM: number
): Terminal {
  const arm = arcs.armByArc[terminal.arc];
  const edgePath = createMeasuredPath(listArmPoints(graph, arm));
  const fraction = Math.min(
    terminal.fraction + distanceM / edgePath.lengthM,
    (terminal.fraction + 1) / 2
  );
  const offsetM = fraction * edgePath.lengthM;
  const direction = isForwardArm(arm) ? 1 : -1;
  return {
    ...terminal,
    fraction,
    segment:
      getArmSegment(graph, arm) +
      direction * findSegmentIndex(edgePath, offsetM),
    point: getPointAtOffset(edgePath, offsetM),
  };
}

/**
 * Returns the walked path, extended toward the last far curb, and its crossings.
 * When the last arc is too short to reach that curb, the crossing is clamped to the path.
 */
export function tracePathToFarCurb(network: WalkingNetwork, arcPath: Path) {
  let path = createWalkedPath(network, arcPath);
  let crossings = findCrossings(path);
  const shortfallM =
    (max(crossings, ({ endOffsetM }) => endOffsetM) ?? 0) - path.lengthM;
  if (shortfallM > 0) {
    const target = advanceTerminal(network, arcPath.target, shortfallM);
    path = createWalkedPath(network, { ...arcPath, target });
    crossings = findCrossings(path);
    for (const crossing of crossings) {
      crossing.startOffsetM = Math.min(crossing.startOffsetM, path.lengthM);
      crossing.endOffsetM = Math.min(crossing.endOffsetM, path.lengthM);
    }
  }
  return { path, crossings };
}
